import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { FloatingBar, useFloatingBar } from '@/components/shared/FloatingBar';
import { SaveButton } from '@/components/shared/SaveButton';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Bone } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { isWorthNaming } from '@/domain/guideRows';
import { stampOf } from '@/domain/routes';
import { joinFacts } from '@/lib/format';
import { SPACE } from '@/lib/theme';
import { useAccount } from '@/services/context';
import { openLogSheet } from '@/store/logSheet';
import { useIsSaved } from '@/store/standing';
import { AbsentPage } from './components/AbsentPage';
import { HERO_HEIGHT } from './components/CragHero';
import { MyAscents } from './components/MyAscents';
import { Notices } from './components/Notices';
import { Projecting } from './components/Projecting';
import { ReviewBanner } from './components/ReviewBanner';
import { RouteFigures } from './components/RouteFigures';
import { RouteHeading } from './components/RouteHeading';
import { TopoPreview } from './components/TopoPreview';
import { useRoutePage } from './useRoutePage';

export function RouteScreen({ route: { params } }: StaticScreenProps<{ cragId: string; routeId: string }>) {
  const { cragId, routeId } = params;
  const navigation = useNavigation();
  const { userId } = useAccount();
  const bar = useFloatingBar(HERO_HEIGHT);
  const { crag, place, route, ...loading } = useRoutePage(cragId, routeId);
  const target = { targetType: 'route', targetId: routeId, cragId } as const;
  const isSaved = useIsSaved(target);
  if (!crag || !route) {
    return (
      <AbsentPage subject="route" {...loading}>
        <MyAscents routeId={routeId} />
      </AbsentPage>
    );
  }

  const isPublished = route.status === 'published';
  const isRemoved = route.status === 'archived';
  const isSteward = crag.stewardIds.includes(userId);
  const isMySuggestion =
    route.createdBy === userId && (route.status === 'pending' || route.status === 'rejected');
  const canLog = isPublished || isMySuggestion;
  const logAscent = () => openLogSheet({ route: stampOf(route, crag.name) });

  return (
    <Screen
      scroll={false}
      footer={canLog && <Button variant="main" icon="add" label="Log ascent" onPress={logAscent} />}
    >
      <FloatingBar title={route.name} solid={bar.solid}>
        {(isMySuggestion || (isSteward && !isRemoved)) && (
          <RoundButton
            variant="floating"
            icon="pencil"
            label="Edit route"
            onPress={() => navigation.navigate('RouteForm', { cragId, routeId })}
          />
        )}
        {(!isRemoved || isSaved) && <SaveButton variant="floating" name={route.name} target={target} />}
      </FloatingBar>
      <ScrollView onScroll={bar.onScroll} scrollEventThrottle={32}>
        <RouteHeading crag={crag} route={route} />
        <Column gap={SPACE.section} style={styles.body}>
          <Column>
            <ReviewBanner cragId={cragId} review={route} isSteward={isSteward} />
            <Notices notices={crag.notices} />
            <RouteFigures route={route} canLog={canLog} />
          </Column>
          {route.description !== null ? (
            route.description !== '' && <Txt selectable>{route.description}</Txt>
          ) : loading.isPending ? (
            <Bone height={60} />
          ) : (
            <Txt color="muted">This route’s description needs a connection.</Txt>
          )}
          <MyAscents routeId={routeId} />
          {isPublished && <Projecting cragId={cragId} routeId={routeId} />}
          <Section
            title="Where it is"
            aside={place?.number && <Txt variant="label">No. {place.number} on the topo</Txt>}
          >
            {place?.wall.topoPhotoKey && <TopoPreview cragId={cragId} wall={place.wall} />}
            <RowGroup>
              <GroupRow
                icon="location"
                title={crag.name}
                detail={
                  place &&
                  joinFacts(
                    place.wall.name !== crag.name && place.wall.name,
                    isWorthNaming(place.sector, place.wall) && place.sector.name,
                  )
                }
                onPress={() => navigation.navigate('Crag', { cragId }, { pop: true })}
              />
            </RowGroup>
          </Section>
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { padding: SPACE.gutter, paddingTop: 14 } });
