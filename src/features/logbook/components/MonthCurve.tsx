import { area, curveMonotoneX, line } from 'd3-shape';
import { minBy } from 'es-toolkit/array';
import { Fragment } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import type { Ascent } from '@/domain/ascents';
import type { Day } from '@/domain/days';
import type { GradeSystem } from '@/domain/grades';
import { FONTS, useTheme } from '@/lib/theme';
import { plotMonths } from '../monthPlot';

export const MONTH_CURVE_HEIGHT = 128;
const BASELINE = MONTH_CURVE_HEIGHT - 20;
/** More dots than this would hide the line. */
const MOST_DOTS = 26;

const curve = line().curve(curveMonotoneX);
const wash = area().curve(curveMonotoneX).y0(BASELINE);

interface MonthCurveProps {
  bests: Ascent[];
  today: Day;
  system: GradeSystem;
  width: number;
}

export function MonthCurve({ bests, today, system, width }: MonthCurveProps) {
  const { colors } = useTheme();
  const labelWidth = system === 'yds' ? 42 : 30;
  const frame = { left: labelWidth + 10, right: width - 16, top: 12, bottom: BASELINE - 10 };
  const { points, monthLabels, gradeLines } = plotMonths(bests, today, system, frame);
  const peak = minBy(points, ([, y]) => y);
  const lettering = { fontFamily: FONTS.mono, fontSize: 11, fill: colors.muted };
  const halo = { stroke: colors.card, strokeWidth: 2 };
  return (
    <Svg aria-hidden width={width} height={MONTH_CURVE_HEIGHT}>
      <Defs>
        <LinearGradient id="month-wash" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.26} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {gradeLines.map(({ y, label }) => (
        <Fragment key={label}>
          <Line x1={labelWidth} x2={width} y1={y} y2={y} stroke={colors.line} strokeDasharray="2 4" />
          <Text x={0} y={y + 4} {...lettering}>
            {label}
          </Text>
        </Fragment>
      ))}
      {monthLabels.map(({ x, label }) => (
        <Text key={x} x={x} y={MONTH_CURVE_HEIGHT - 4} textAnchor="middle" {...lettering}>
          {label}
        </Text>
      ))}
      <Path d={wash(points) ?? ''} fill="url(#month-wash)" />
      <Path
        d={curve(points) ?? ''}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {points.length <= MOST_DOTS &&
        points.map(([x, y]) => <Circle key={x} cx={x} cy={y} r={4} fill={colors.accent} {...halo} />)}
      {peak && (
        <>
          <Line
            x1={peak[0]}
            x2={peak[0]}
            y1={peak[1]}
            y2={BASELINE}
            stroke={colors.star}
            strokeDasharray="2 3"
          />
          <Circle cx={peak[0]} cy={peak[1]} r={11} fill={colors.star} opacity={0.2} />
          <Circle cx={peak[0]} cy={peak[1]} r={6} fill={colors.star} {...halo} />
        </>
      )}
    </Svg>
  );
}
