import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { type Ascent, isSend, STYLE_NAMES } from '@/domain/ascents';
import { labelAt } from '@/domain/grades';
import { kindOf } from '@/domain/routes';
import { countOf, formatDay, joinFacts } from '@/lib/format';
import { openLogSheet } from '@/store/logSheet';
import { useAscentsOn, useGradeSystems, useStanding } from '@/store/standing';
import { opening } from '../words';

const AT_FIRST = 3;
const AT_A_TIME = 20;

function EarlierAscent({ ascent }: { ascent: Ascent }) {
  const { id, style, date, attempts, rating, feltGradeIndex, notes, routeType, xpAwarded } = ascent;
  const system = useGradeSystems()[kindOf(routeType)];
  const isPending = useStanding(({ isAscentPending }) => isAscentPending(id));
  return (
    <GroupRow
      icon={isPending ? 'cloud-upload-outline' : isSend(style) ? 'checkmark' : 'repeat'}
      title={joinFacts(STYLE_NAMES[style], formatDay(date))}
      detail={joinFacts(
        isPending && 'Pending',
        attempts > 1 && countOf(attempts, 'try', 'tries'),
        rating !== null && `★\u00a0${rating}`,
        feltGradeIndex !== null && `felt ${labelAt(feltGradeIndex, system)}`,
        opening(notes, 120),
      )}
      onPress={() => openLogSheet({ route: ascent, ascent })}
    >
      {xpAwarded > 0 && (
        <Txt variant="mono" color="accent">
          +{xpAwarded}
        </Txt>
      )}
    </GroupRow>
  );
}

export function MyAscents({ routeId }: { routeId: string }) {
  const ascents = useAscentsOn(routeId);
  const [shown, setShown] = useState(AT_FIRST);
  if (ascents.length === 0) return null;
  return (
    <Section title="Your ascents">
      <RowGroup>
        {ascents.slice(0, shown).map((ascent) => (
          <EarlierAscent key={ascent.id} ascent={ascent} />
        ))}
      </RowGroup>
      {ascents.length > shown && (
        <Button variant="plain" label="Show earlier ascents" onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </Section>
  );
}
