import Svg, { G, Path } from 'react-native-svg';
import type { Frame, Mark } from './marks';

const paint = (marks: Mark[]) =>
  marks.map((mark, index) =>
    'marks' in mark ? (
      <G key={index} transform={mark.transform}>
        {paint(mark.marks)}
      </G>
    ) : (
      <Path key={index} {...mark} />
    ),
  );

interface Props {
  marks: Mark[];
  frame: Frame;
  width: number;
  height?: number;
}

/** Decorative: whatever holds a drawing gives it its label. */
export function Drawing({ marks, frame, width, height = width }: Props) {
  return (
    <Svg
      width={width}
      height={height}
      viewBox={frame.join(' ')}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      {paint(marks)}
    </Svg>
  );
}
