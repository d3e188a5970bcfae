import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/shared/Photo';
import { Screen } from '@/components/ui/Screen';
import type { Guide, GuideSector } from '@/domain/guide';
import { joinFacts } from '@/lib/format';
import { useServices } from '@/services/context';
import { ActionBar } from '../components/ActionBar';
import { CragGate } from '../components/CragGate';
import { Unavailable } from '../components/Unavailable';
import { useLastKnown } from '../useLastKnown';
import { CoverCard } from './CoverCard';
import { MoveBar } from './MoveBar';
import { PartList } from './PartList';
import { wallContents } from './PartSummary';
import { rowsOnWall } from './rows';
import { SectorSheet } from './SectorSheet';
import { useMove } from './useMove';
import { WallSheet } from './WallSheet';

const TITLE = 'Wall';

type OpenSheet = { of: 'wall' } | { of: 'sector'; sector?: GuideSector };

function ManageWall({ guide, wallId }: { guide: Guide; wallId: string }) {
  const cragId = guide.crag.id;
  const navigation = useNavigation();
  const { media } = useServices();
  const move = useMove(cragId);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const listed = guide.walls.find(({ id }) => id === wallId);
  const wall = useLastKnown(listed);
  const rows = useMemo(() => wall && rowsOnWall(wall), [wall]);
  // An open sheet outlasts the wall, to finish removing it or to keep what was typed.
  if (!wall || !(listed || sheet)) return <Unavailable title={TITLE} subject="wall" />;

  const addRoute = (sectorId?: string) => navigation.navigate('RouteForm', { cragId, sectorId });
  const closeSheet = () => setSheet(null);

  return (
    <Screen
      title={wall.name}
      scroll={false}
      footer={
        move.part ? (
          <MoveBar guide={guide} move={move} part={move.part} />
        ) : (
          <ActionBar
            main={{ icon: 'add', label: 'Add route', onPress: () => addRoute(wall.sectors.at(-1)?.id) }}
          />
        )
      }
    >
      <PartList
        data={rows}
        move={move}
        movable={{ sector: wall.sectors.length > 1, route: true }}
        onAdd={({ kind, parent }) => (kind === 'route' ? addRoute(parent.id) : setSheet({ of: 'sector' }))}
        onOpen={(kind, id) =>
          kind === 'route'
            ? navigation.navigate('RouteForm', { cragId, routeId: id })
            : setSheet({ of: 'sector', sector: wall.sectors.find((sector) => sector.id === id) })
        }
        ListHeaderComponent={
          <CoverCard
            action="Edit the wall"
            picture={
              wall.topoPhotoKey && (
                <Photo
                  photoKey={wall.topoPhotoKey}
                  seed={wall.id}
                  missingNote="The topo can’t be shown now"
                  style={styles.topo}
                />
              )
            }
            name={wall.name}
            detail={joinFacts(wallContents(wall), media && !wall.topoPhotoKey && 'no topo yet')}
            onPress={() => setSheet({ of: 'wall' })}
          />
        }
      />
      {sheet?.of === 'wall' && (
        <WallSheet guide={guide} wall={wall} onRemoved={() => navigation.goBack()} onClose={closeSheet} />
      )}
      {sheet?.of === 'sector' && (
        <SectorSheet cragId={cragId} wall={wall} sector={sheet.sector} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export function ManageWallScreen({ route }: StaticScreenProps<{ cragId: string; wallId: string }>) {
  const { cragId, wallId } = route.params;
  return (
    <CragGate cragId={cragId} title={TITLE}>
      {(guide) => <ManageWall key={wallId} guide={guide} wallId={wallId} />}
    </CragGate>
  );
}

const styles = StyleSheet.create({ topo: { aspectRatio: 3 / 2 } });
