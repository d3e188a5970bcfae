import { memo } from 'react';
import { Card } from '@/components/ui/Card';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { STYLE_NAMES } from '@/domain/ascents';
import { fullGearName, GEAR, gearBetween } from '@/domain/gear';
import { type GradeSystems, labelAt } from '@/domain/grades';
import { climbToNextLevel, type Suggestion } from '@/domain/levelling';
import { inWords } from '@/domain/limits';
import { TERRAINS } from '@/domain/terrain';
import { levelFor, xpAtLevel } from '@/domain/xp';
import { useGradeSystems, useStanding } from '@/store/standing';
import { GearMedallion } from './GearMedallion';

/** "Redpoint one route at 6b", "Flash 3 boulders at V2". */
const suggestionInWords = ({ count, style, kind, gradeIndex }: Suggestion, systems: GradeSystems) =>
  `${STYLE_NAMES[style]} ${count === 1 ? `one ${kind}` : `${count} ${kind}s`} at ${labelAt(gradeIndex, systems[kind])}`;

export const WayAhead = memo(function WayAhead({ xp }: { xp: number }) {
  const ascents = useStanding((standing) => standing.ascents);
  const systems = useGradeSystems();
  const level = levelFor(xp);
  const [piece] = gearBetween(level, Infinity);
  const terrain = TERRAINS.find(({ fromLevel }) => fromLevel > level);
  return (
    <Section
      title="Up next"
      aside={
        <Txt variant="mono" color="muted">
          {gearBetween(0, level).length} / {GEAR.length} unlocked
        </Txt>
      }
    >
      {piece && (
        <Card>
          <Row gap={12}>
            <GearMedallion piece={piece} xp={xp} />
            <Column fill gap={1}>
              <Txt variant="label">Next unlock</Txt>
              <Txt variant="strong">{fullGearName(piece)}</Txt>
              <Txt variant="small">
                Level {piece.unlockLevel} · {inWords(xpAtLevel(piece.unlockLevel) - xp)} XP to go
              </Txt>
            </Column>
          </Row>
        </Card>
      )}
      <RowGroup>
        <GroupRow
          icon="trending-up"
          title={suggestionInWords(climbToNextLevel(xp, ascents, systems), systems)}
          detail={`That would take you to level ${level + 1}`}
        />
        {terrain && (
          <GroupRow
            icon="trail-sign-outline"
            title={terrain.name}
            detail={`Your view from level ${terrain.fromLevel}`}
          />
        )}
      </RowGroup>
    </Section>
  );
});
