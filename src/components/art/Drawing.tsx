import { useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { HORIZON, type Scene, type Shape } from './shapes';

function Paths({ shapes }: { shapes: Shape[] }) {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {shapes.map((shape, layer) => (
        <Path key={layer} {...shape} />
      ))}
    </G>
  );
}

interface DrawingProps {
  shapes: Shape[];
  viewBox: string;
  width: number;
  height: number;
}

/** Decoration of a fixed size. */
export function Drawing({ shapes, ...frame }: DrawingProps) {
  return (
    <View aria-hidden>
      <Svg {...frame}>
        <Paths shapes={shapes} />
      </Svg>
    </View>
  );
}

/** Decoration that covers its parent, cropped like a photo. */
export function SceneDrawing({ scene, style }: { scene: Scene; style?: StyleProp<ViewStyle> }) {
  const { width, height, sky, shapes } = scene;
  // A browser shares gradient ids across the page, and paints nothing when their first holder is hidden.
  const skyId = useId();
  return (
    <View aria-hidden style={[styles.cover, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={sky[0]} />
            <Stop offset={HORIZON} stopColor={sky[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${skyId})`} />
        <Paths shapes={shapes} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ cover: { width: '100%', height: '100%', overflow: 'hidden' } });
