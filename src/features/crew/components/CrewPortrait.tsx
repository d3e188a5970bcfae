import { StyleSheet, View } from 'react-native';
import { GatheringScenery } from '@/components/art/GatheringScenery';
import { ClimberFigure } from '@/components/shared/ClimberFigure';
import { usePortraitMembers } from '../team/roster/api';

/** The longest-standing member is in the middle, and the others a step further back on each side. */
const PLACES = [
  { step: 0, stance: 'proud' },
  { step: 1, stance: 'resting' },
  { step: -1, stance: 'resting' },
  { step: 2, stance: 'waving' },
  { step: -2, stance: 'cheering' },
] as const;

interface CrewPortraitProps {
  crewId: string;
  /** Anyone else sees the camp empty. */
  isMember: boolean;
  figureHeight: number;
  /** How far above the picture's lower edge they stand. */
  ground: number;
}

/** A group photo at the crew's camp. It fills its parent. */
export function CrewPortrait({ crewId, isMember, figureHeight, ground }: CrewPortraitProps) {
  const members = usePortraitMembers(crewId, isMember) ?? [];
  const middle = members.length % 2 === 0 ? 0.5 : 0;
  return (
    <View style={styles.frame}>
      <GatheringScenery of="crew" seed={crewId} />
      {PLACES.map(({ step, stance }, at) => {
        const userId = members[at]?.userId;
        const depth = Math.abs(step);
        const spot = {
          zIndex: PLACES.length - depth,
          bottom: ground + depth * figureHeight * 0.03,
          transform: [{ translateX: (step - middle) * figureHeight * 0.35 }],
        };
        return (
          userId && (
            <View key={userId} style={[styles.place, spot]}>
              <ClimberFigure userId={userId} height={figureHeight * (1 - depth * 0.06)} stance={stance} />
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  place: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
