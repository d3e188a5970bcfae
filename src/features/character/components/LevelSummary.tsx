import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { fullGearName, gearBetween } from '@/domain/gear';
import { levelProgress } from '@/domain/levelling';
import { inWords } from '@/domain/limits';

export function LevelSummary({ xp }: { xp: number }) {
  const { level, nextAt, missing, share } = levelProgress(xp);
  const [prize] = gearBetween(level, level + 1);
  return (
    <Column gap={6}>
      <Row wrap gap={0} justify="space-between" align="baseline">
        <Txt variant="hero">Level {level}</Txt>
        <Txt variant="mono" maxFontSizeMultiplier={1.7}>
          {inWords(xp)} / {inWords(nextAt)} XP
        </Txt>
      </Row>
      <ProgressBar label={`Progress to level ${level + 1}`} fraction={share} />
      <Txt variant="small">
        {inWords(missing)} XP to level {level + 1}
        {prize && ` and the ${fullGearName(prize)}`}
      </Txt>
    </Column>
  );
}
