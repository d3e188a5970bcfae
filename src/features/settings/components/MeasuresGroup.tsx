import { pick } from 'es-toolkit/object';
import { ChoiceRow, RowGroup } from '@/components/ui/RowGroup';
import { BOULDER_SYSTEMS, ROUTE_SYSTEMS, SYSTEM_NAMES } from '@/domain/grades';
import type { Units } from '@/domain/people';
import { usePreferenceEditing } from '../usePreferenceEditing';

const UNIT_NAMES: Record<Units, string> = { metric: 'Metric', imperial: 'Imperial' };

export function MeasuresGroup() {
  const [preferences, prefer] = usePreferenceEditing();
  return (
    <RowGroup title="Grades and units">
      <ChoiceRow
        icon="analytics-outline"
        title="Routes"
        label="Route grades"
        options={pick(SYSTEM_NAMES, ROUTE_SYSTEMS)}
        value={preferences.gradeSystemRoute}
        onChange={(gradeSystemRoute) => prefer({ gradeSystemRoute })}
      />
      <ChoiceRow
        icon="cube-outline"
        title="Boulders"
        label="Boulder grades"
        options={pick(SYSTEM_NAMES, BOULDER_SYSTEMS)}
        value={preferences.gradeSystemBoulder}
        onChange={(gradeSystemBoulder) => prefer({ gradeSystemBoulder })}
      />
      <ChoiceRow
        icon="speedometer-outline"
        title="Units"
        label="Units"
        options={UNIT_NAMES}
        value={preferences.units}
        onChange={(units) => prefer({ units })}
      />
    </RowGroup>
  );
}
