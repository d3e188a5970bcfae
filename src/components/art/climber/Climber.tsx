import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { wornIn } from '@/domain/gear';
import { Drawing } from '../Drawing';
import { fill, oval, type Shape } from '../shapes';
import { BUILDS, GROUND_Y, HEAD_Y, NECK_Y, SHOULDER_Y, UPPER_ARM } from './body';
import { BURSTS } from './bursts';
import { drawHead } from './head';
import type { Frame } from './layout';
import { SHADOW } from './palette';
import { drawBody, type Outfit } from './parts';
import { type ArmBend, armBends, type Pose } from './poses';

/** From the tip of the tallest helmet to the soles. */
const TOP_Y = -202;
const SPAN = 210;
const GROUND_SHADOW = [fill(oval(0, GROUND_Y - 1, 66, 8), SHADOW, 0.2)];

const FRAMES = {
  shadow: [-66, GROUND_Y - 9, 132, 16],
  head: [-78, -96, 156, 182],
  trunk: [-68, -82, 136, 198],
  upperArm: [-13, -13, 26, 53],
  forearm: [-16, -10, 32, 54],
  chalkBag: [14, -10, 68, 64],
  burst: [-108, -108, 216, 216],
} satisfies Record<string, Frame>;

interface PartProps {
  shapes: Shape[];
  frame: Frame;
  /** Points per unit of the drawing. */
  unit: number;
  y?: number;
}

/** A drawing whose origin lies on the middle of the joint that holds it. */
const Part = memo(function Part({ shapes, frame, unit, y = 0 }: PartProps) {
  const [left, top, width, height] = frame;
  return (
    <View style={[styles.part, { marginLeft: left * unit, marginTop: (top + y) * unit }]}>
      <Drawing shapes={shapes} viewBox={frame.join(' ')} width={width * unit} height={height * unit} />
    </View>
  );
});

interface Props extends Outfit {
  height: number;
  pose: Pose;
  breathing: boolean;
}

/** A jointed puppet: each part is drawn once, and moving only turns the views that hold the parts. */
export function Climber({ look, equipped, height, pose, breathing }: Props) {
  const unit = height / (GROUND_Y - TOP_Y);
  const build = BUILDS[look.bodyStyle];
  const bends = armBends(build);
  const helmet = wornIn(equipped, 'helmet')?.id;
  const body = useMemo(() => drawBody({ look, equipped }), [look, equipped]);
  const head = useMemo(() => drawHead(look, helmet, pose.face), [look, helmet, pose.face]);
  const burst = pose.burst && BURSTS[pose.burst];

  const joint = ({ x = 0, y = 0, turn = 0, jump = 0 }, children: ReactNode) => (
    <Animated.View
      style={[
        motions.joint,
        {
          left: x * unit,
          top: y * unit,
          transform: [{ translateY: -jump * unit }, { rotate: `${turn}deg` }],
          transitionDuration: pose.ms,
        },
      ]}
    >
      {children}
    </Animated.View>
  );
  const neck = (shapes: Shape[]) =>
    joint(
      { y: NECK_Y, turn: pose.headTilt },
      <Part shapes={shapes} frame={FRAMES.head} unit={unit} y={HEAD_Y - NECK_Y} />,
    );
  const arm = ({ shoulder, elbow }: ArmBend) =>
    joint(
      { x: build.shoulder, y: SHOULDER_Y, turn: shoulder },
      <>
        <Part shapes={body.upperArm} frame={FRAMES.upperArm} unit={unit} />
        {joint(
          { y: UPPER_ARM, turn: elbow },
          <Part shapes={body.forearm} frame={FRAMES.forearm} unit={unit} />,
        )}
      </>,
    );
  const breath = [StyleSheet.absoluteFill, breathing && motions.breath];
  const waistY = -(TOP_Y + GROUND_Y) / 2;

  return (
    <View style={[styles.climber, { width: SPAN * unit, height }]}>
      <Part shapes={GROUND_SHADOW} frame={FRAMES.shadow} unit={unit} y={waistY} />
      {joint(
        { y: waistY, jump: pose.jump },
        <>
          <Animated.View style={breath}>{neck(head.behind)}</Animated.View>
          <Part shapes={body.trunk} frame={FRAMES.trunk} unit={unit} />
          <Animated.View style={breath}>
            <View style={styles.mirror}>{arm(bends[pose.arms[0]])}</View>
            {arm(bends[pose.arms[1]])}
            {neck(head.front)}
          </Animated.View>
          <Part shapes={body.chalkBag} frame={FRAMES.chalkBag} unit={unit} />
        </>,
      )}
      {burst &&
        joint(
          { y: waistY + burst.y },
          <Animated.View key={pose.burst} style={[motions.burst, { animationDuration: burst.ms }]}>
            <Part shapes={burst.shapes} frame={FRAMES.burst} unit={unit} />
          </Animated.View>,
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  climber: { pointerEvents: 'none' },
  part: { position: 'absolute', left: '50%', top: '50%' },
  mirror: { position: 'absolute', inset: 0, transform: [{ scaleX: -1 }] },
});

const motions = css.create({
  joint: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transitionProperty: 'transform',
    transitionTimingFunction: 'ease-in-out',
  },
  breath: {
    animationName: { to: { transform: [{ translateY: '0.5%' }] } },
    animationDuration: 1700,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
  burst: {
    position: 'absolute',
    inset: 0,
    animationName: {
      from: { opacity: 1, transform: [{ scale: 0.25 }] },
      '55%': { opacity: 1, transform: [{ scale: 1 }] },
      to: { opacity: 0, transform: [{ scale: 1.15 }] },
    },
    animationFillMode: 'forwards',
    animationTimingFunction: 'ease-out',
  },
});
