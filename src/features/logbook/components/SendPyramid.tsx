import { sumBy } from 'es-toolkit/math';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Column, Row } from '@/components/ui/Stack';
import { GRID_TEXT_SCALE, Txt, useTextScale } from '@/components/ui/Txt';
import { STYLE_NAMES } from '@/domain/ascents';
import type { GradeSystem } from '@/domain/grades';
import { inWords } from '@/domain/limits';
import { type KindStatistics, SEND_STYLES, type SendTier, sendTiers } from '@/domain/statistics';
import type { AscentStyle } from '@/domain/xp';
import { useTheme } from '@/lib/theme';

const BAR_HEIGHT = 18;
const LABEL_WIDTH = 42;
/** In percent, so that one send beside hundreds can still be seen. */
const NARROWEST_BAR = 4;

const colorOf = (style: AscentStyle) => (style === 'onsight' ? 'ink' : style === 'flash' ? 'star' : 'accent');

const spokenTier = ({ label, parts }: SendTier) =>
  `${label}: ${parts.map(({ style, count }) => `${inWords(count)} ${style}`).join(', ')}`;

function Bar({ tier: { total, parts }, widest }: { tier: SendTier; widest: number }) {
  const { colors } = useTheme();
  const width = Math.max(NARROWEST_BAR, (100 * total) / widest);
  const perSend = width / total;
  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      {parts.map(({ style, count }, at) => (
        <Rect
          key={style}
          x={`${(100 - width) / 2 + perSend * sumBy(parts.slice(0, at), (part) => part.count)}%`}
          width={`${perSend * count}%`}
          height={BAR_HEIGHT}
          rx={5}
          fill={colors[colorOf(style)]}
          stroke={colors.card}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}

export function SendPyramid({ sent, system }: Pick<KindStatistics, 'sent'> & { system: GradeSystem }) {
  const { colors } = useTheme();
  const width = LABEL_WIDTH * Math.min(useTextScale(), GRID_TEXT_SCALE);
  const tiers = useMemo(() => sendTiers(sent, system), [sent, system]);
  const widest = Math.max(...tiers.map(({ total }) => total));
  return (
    <Column
      accessible
      role="img"
      aria-label={`Your pyramid. ${tiers.map(spokenTier).join('. ')}`}
      gap={10}
      style={styles.pyramid}
    >
      <Txt variant="label">Your pyramid</Txt>
      <Column gap={2}>
        {tiers.map((tier) => (
          <Row key={tier.label} gap={0}>
            <Txt variant="mono" maxFontSizeMultiplier={GRID_TEXT_SCALE} style={{ width }}>
              {tier.label}
            </Txt>
            <Column fill>
              <Bar tier={tier} widest={widest} />
            </Column>
            <Txt
              variant="mono"
              maxFontSizeMultiplier={GRID_TEXT_SCALE}
              color="muted"
              style={[styles.count, { width }]}
            >
              {inWords(tier.total)}
            </Txt>
          </Row>
        ))}
      </Column>
      <Row wrap gap={14} justify="center">
        {SEND_STYLES.map((style) => (
          <Row key={style} gap={5}>
            <View style={[styles.swatch, { backgroundColor: colors[colorOf(style)] }]} />
            <Txt variant="small">{STYLE_NAMES[style]}</Txt>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  pyramid: { marginTop: 20 },
  count: { textAlign: 'right' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
