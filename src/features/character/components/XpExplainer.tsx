import { memo } from 'react';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { isSend, STYLE_NAMES } from '@/domain/ascents';
import { labelAt } from '@/domain/grades';
import { ASCENT_STYLES, STYLE_FACTORS, xpFor } from '@/domain/xp';
import { useGradeSystems } from '@/store/standing';

const EXAMPLE_GRADES = [10, 17];

export const XpExplainer = memo(function XpExplainer() {
  const { route } = useGradeSystems();
  const examples = EXAMPLE_GRADES.map(
    (index) => `${xpFor(index, 'redpoint')} XP at ${labelAt(index, route)}`,
  );
  return (
    <Section title="How XP works">
      <Card gap={12}>
        <Txt>Harder climbs earn more: {examples.join(', ')}. Your style multiplies that.</Txt>
        <Row wrap gap={6}>
          {ASCENT_STYLES.map((style) => (
            <Pill
              key={style}
              label={`${STYLE_NAMES[style]} ×${STYLE_FACTORS[style]}`}
              tone={isSend(style) ? 'accent' : 'plain'}
            />
          ))}
        </Row>
        <Txt variant="small">
          Editing or deleting an ascent changes your total. If you drop a level, its gear locks again.
        </Txt>
      </Card>
    </Section>
  );
});
