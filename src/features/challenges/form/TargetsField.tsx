import { memo, useDeferredValue, useState } from 'react';
import { StampWords } from '@/components/shared/StampWords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { useRowsFromFirstFrame } from '@/components/ui/List';
import { RoundButton } from '@/components/ui/RoundButton';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { RouteStamp } from '@/domain/routes';
import { joinFacts } from '@/lib/format';
import { RoutePicker } from './RoutePicker';

/** Under the form's other fields. */
const IN_SIGHT = 4;

interface Toggling {
  onToggle(route: RouteStamp): void;
}

const TargetCard = memo(function TargetCard({ route, onToggle }: Toggling & { route: RouteStamp }) {
  const label = `Remove ${route.routeName}`;
  return (
    <Card testID="target">
      <StampWords
        route={route}
        end={<RoundButton variant="soft" icon="remove" label={label} onPress={() => onToggle(route)} />}
      />
    </Card>
  );
});

export function TargetsField({ value, error, onToggle }: Toggling & { value: RouteStamp[]; error?: string }) {
  const [picking, setPicking] = useState(false);
  return (
    <Column gap={6}>
      <Txt variant="label">{joinFacts('Target routes', value.length > 0 && String(value.length))}</Txt>
      <Button icon="add" label="Pick routes" onPress={() => setPicking(true)} />
      <FieldError message={error} />
      {useRowsFromFirstFrame(useDeferredValue(value), IN_SIGHT).map((route) => (
        <TargetCard key={route.routeId} route={route} onToggle={onToggle} />
      ))}
      {picking && <RoutePicker picked={value} onToggle={onToggle} onClose={() => setPicking(false)} />}
    </Column>
  );
}
