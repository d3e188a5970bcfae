import { memo } from 'react';
import { View } from 'react-native';
import { GradeBadge } from '@/components/shared/GradeBadge';
import { Photo } from '@/components/shared/Photo';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { GuideWall } from '@/domain/guide';
import { routesOnWall } from '@/domain/guideRows';
import { countOf, joinFacts } from '@/lib/format';
import { RADIUS, themedStyles } from '@/lib/theme';
import { useUnits } from '@/store/standing';
import { routeFigures } from '../words';
import type { EditorRow } from './rows';

export const wallContents = (wall: GuideWall) =>
  joinFacts(
    countOf(routesOnWall(wall).length, 'route'),
    wall.sectors.length > 1 && countOf(wall.sectors.length, 'sector'),
  );

function WallPicture({ wall }: { wall: GuideWall }) {
  const styles = useStyles();
  return wall.topoPhotoKey ? (
    <Photo photoKey={wall.topoPhotoKey} seed={wall.id} style={styles.picture} />
  ) : (
    <View style={styles.picture}>
      <Icon name="albums-outline" color="accent" />
    </View>
  );
}

/** What a row says of its wall, sector or route. */
export const PartSummary = memo(function PartSummary({ row }: { row: Exclude<EditorRow, { kind: 'end' }> }) {
  const units = useUnits();
  if (row.kind === 'sector') {
    return (
      <Column fill>
        <Txt variant="section" numberOfLines={2}>
          {row.part.name} <Icon name="pencil" size={14} color="muted" />
        </Txt>
      </Column>
    );
  }
  return (
    <>
      {row.kind === 'wall' ? <WallPicture wall={row.part} /> : <GradeBadge graded={row.part} />}
      <Column fill gap={0}>
        <Txt variant="strong" numberOfLines={2}>
          {row.kind === 'route' && row.number && <Txt variant="mono" color="muted">{`${row.number} `}</Txt>}
          {row.part.name}
        </Txt>
        <Txt variant="small" numberOfLines={1}>
          {row.kind === 'wall' ? wallContents(row.part) : (row.place ?? routeFigures(row.part, units))}
        </Txt>
      </Column>
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  picture: {
    width: 46,
    height: 46,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentWash,
  },
}));
