import type { StaticScreenProps } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FloatingBar, useFloatingBar } from '@/components/shared/FloatingBar';
import { RouteRow } from '@/components/shared/RouteRow';
import { SaveButton } from '@/components/shared/SaveButton';
import { List, useRowsFromFirstFrame } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Column } from '@/components/ui/Stack';
import type { GuideRow } from '@/domain/guideRows';
import { SPACE } from '@/lib/theme';
import type { LoadedGuide } from '@/services/catalogue/catalogue';
import { useGuide } from '@/store/catalogue';
import { useStarsFollow } from './api';
import { AbsentPage } from './components/AbsentPage';
import { Approach } from './components/Approach';
import { HERO_HEIGHT } from './components/CragHero';
import { ForecastAndReports } from './components/ForecastAndReports';
import { GuideEnd } from './components/GuideEnd';
import { RouteFilters } from './components/RouteFilters';
import { VisitorBriefing } from './components/VisitorBriefing';
import { SectorHeading, WallHeading } from './components/WallHeading';
import { useRouteFinder } from './useRouteFinder';

const keyOf = ({ key }: GuideRow) => key;
const shapeOf = (row: GuideRow) => (row.kind === 'wall' && row.wall.topoPhotoKey ? 'topo' : row.kind);
const LEAST_FILTERS_HEIGHT = 140;
const ROWS_UNDER_HEAD = 3;
const PARTS = { routes: 'Routes', conditions: 'Conditions', approach: 'Approach' };

function CragGuide({ guide }: { guide: LoadedGuide }) {
  const { id: cragId, name } = guide.crag;
  const finder = useRouteFinder(guide);
  const bar = useFloatingBar(HERO_HEIGHT);
  const { height } = useWindowDimensions();
  const list = useRef<FlashListRef<GuideRow>>(null);
  const briefingHeight = useRef(0);
  const [part, setPart] = useState<keyof typeof PARTS>('routes');
  const showsRoutes = part === 'routes';
  const rows = useRowsFromFirstFrame(finder.rows, ROWS_UNDER_HEAD);
  const narrowed = finder.matchCount !== undefined;
  useStarsFollow(cragId);

  const scrollToRoutes = () =>
    list.current?.scrollToOffset({ offset: briefingHeight.current - bar.height, animated: true });

  // A short page has the room to scroll that far only once it is narrowed, and typing interrupts a scroll.
  const showMatches = useEffectEvent(scrollToRoutes);
  useEffect(() => {
    if (narrowed) showMatches();
  }, [narrowed, finder.text, finder.band]);

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<GuideRow>) => (
      <View style={styles.row}>
        {item.kind === 'wall' && <WallHeading cragId={cragId} wall={item.wall} compact={narrowed} />}
        {item.kind === 'sector' && <SectorHeading name={item.name} />}
        {item.kind === 'route' && <RouteRow route={item.route} cragName={name} number={item.number} />}
      </View>
    ),
    [cragId, name, narrowed],
  );

  return (
    <Screen scroll={false}>
      <FloatingBar title={name} solid={bar.solid}>
        <SaveButton
          variant="floating"
          name={name}
          target={{ targetType: 'crag', targetId: cragId, cragId }}
        />
      </FloatingBar>
      <List
        ref={list}
        testID="crag-page"
        data={showsRoutes ? rows : null}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={shapeOf}
        onScroll={bar.onScroll}
        ListHeaderComponent={
          <>
            <View onLayout={({ nativeEvent }) => (briefingHeight.current = nativeEvent.layout.height)}>
              <VisitorBriefing guide={guide} />
            </View>
            <Column style={styles.parts}>
              <Segments label="Part of the page" options={PARTS} value={part} onChange={setPart} />
              {part === 'conditions' && <ForecastAndReports cragId={cragId} />}
              {part === 'approach' && <Approach crag={guide.crag} />}
            </Column>
            {showsRoutes && <RouteFilters guide={guide} finder={finder} onSearch={scrollToRoutes} />}
          </>
        }
        ListFooterComponent={
          showsRoutes && rows === finder.rows ? <GuideEnd guide={guide} finder={finder} /> : null
        }
        // Without room below a few matches, the page would slide down under the typing thumb.
        ListFooterComponentStyle={narrowed && { minHeight: height - bar.height - LEAST_FILTERS_HEIGHT }}
      />
    </Screen>
  );
}

export function CragScreen({ route }: StaticScreenProps<{ cragId: string }>) {
  const { guide, error, isPending, refetch } = useGuide(route.params.cragId);
  if (guide) return <CragGuide key={guide.crag.id} guide={guide} />;
  return <AbsentPage subject="crag" isPending={isPending} error={error} retry={refetch} />;
}

const styles = StyleSheet.create({
  parts: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.cardGap },
  row: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.cardGap },
});
