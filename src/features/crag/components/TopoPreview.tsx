import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/shared/Photo';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import type { GuideWall } from '@/domain/guide';
import { RADIUS, SHADOW, themedStyles } from '@/lib/theme';

export const TOPO_ASPECT = 3 / 2;

type TopoPhotoProps = { wall: GuideWall } & Pick<
  ComponentProps<typeof Photo>,
  'allowDownscaling' | 'onLoad' | 'onError'
>;

/** The whole topo, fitted into its parent: a crop could cut off the start of a route. */
export function TopoPhoto({ wall, ...props }: TopoPhotoProps) {
  return (
    <Photo
      photoKey={wall.topoPhotoKey}
      seed={wall.id}
      label={`Topo of ${wall.name}`}
      missingNote="The topo could not be loaded"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}

export function TopoPreview({ cragId, wall }: { cragId: string; wall: GuideWall }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Tappable
      aria-label={`Open the topo of ${wall.name}`}
      style={styles.frame}
      onPress={() => navigation.navigate('Topo', { cragId, wallId: wall.id })}
    >
      <TopoPhoto wall={wall} />
      <View style={styles.hint}>
        <Icon name="expand" size={16} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    aspectRatio: TOPO_ASPECT,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  hint: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    boxShadow: SHADOW.floating,
  },
}));
