import { memo } from 'react';
import { View } from 'react-native';
import { BesideGrade } from '@/components/shared/BesideGrade';
import { Photo } from '@/components/shared/Photo';
import { Icon } from '@/components/ui/Icon';
import { InlineIcon } from '@/components/ui/InlineIcon';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Txt, useIsCramped } from '@/components/ui/Txt';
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
      <Icon name="image-outline" color="accent" />
    </View>
  );
}

interface PartSummaryProps {
  row: Exclude<EditorRow, { kind: 'end' }>;
  /** The part that is picked up can be put above this one. */
  isTarget: boolean;
}

/** What a row says of its wall, sector or route. */
export const PartSummary = memo(function PartSummary({ row, isTarget }: PartSummaryProps) {
  const units = useUnits();
  const cramped = useIsCramped();
  const offer = isTarget && <Pill tone="accent" icon="arrow-up" label="Above" />;
  if (row.kind === 'route') {
    return (
      <BesideGrade graded={row.part} end={offer}>
        <Txt variant="strong" numberOfLines={2}>
          {row.number && <Txt variant="mono" color="muted">{`${row.number} `}</Txt>}
          {row.part.name}
        </Txt>
        <Txt variant="small" numberOfLines={2}>
          {row.place ?? routeFigures(row.part, units)}
        </Txt>
      </BesideGrade>
    );
  }
  return (
    <Row gap={12}>
      {row.kind === 'wall' && !cramped && <WallPicture wall={row.part} />}
      <Column fill gap={0}>
        {row.kind === 'wall' ? (
          <>
            <Txt variant="strong" numberOfLines={2}>
              {row.part.name}
            </Txt>
            <Txt variant="small" numberOfLines={2}>
              {wallContents(row.part)}
            </Txt>
          </>
        ) : (
          <Txt variant="section" numberOfLines={2}>
            {row.part.name} <InlineIcon name="pencil" size={14} color="muted" />
          </Txt>
        )}
        {cramped && <Row>{offer}</Row>}
      </Column>
      {!cramped && offer}
    </Row>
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
