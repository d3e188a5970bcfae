import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SearchField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { countOf, joinFacts } from '@/lib/format';
import { SPACE } from '@/lib/theme';
import type { LoadedGuide } from '@/services/catalogue/catalogue';
import { useGuideFollowing } from '../api';
import { ActionBar } from '../components/ActionBar';
import { CragGate } from '../components/CragGate';
import { CragDuties } from './CragDuties';
import { MoveBar } from './MoveBar';
import { PartList } from './PartList';
import { type EditorRow, rowSearch, wallRows } from './rows';
import { useMove } from './useMove';
import { WallSheet } from './WallSheet';

const TITLE = 'Manage crag';

function ManageCrag({ guide }: { guide: LoadedGuide }) {
  const { crag, walls, routes } = guide;
  const cragId = crag.id;
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const move = useMove(cragId);
  const list = useRef<FlashListRef<EditorRow>>(null);
  const dutiesHeight = useRef(0);
  const [addingWall, setAddingWall] = useState(false);
  const [text, setText] = useState('');
  const sought = useDeferredValue(text.trim());
  const search = useMemo(() => rowSearch(guide), [guide]);
  const rows = useMemo(() => (sought ? search(sought) : wallRows(guide)), [guide, search, sought]);
  useGuideFollowing(cragId);

  const openWall = (wallId: string) => navigation.navigate('ManageWall', { cragId, wallId });

  return (
    <Screen
      title={TITLE}
      scroll={false}
      footer={
        move.part ? (
          <MoveBar guide={guide} move={move} part={move.part} />
        ) : (
          <ActionBar
            other={{ label: 'New wall', onPress: () => setAddingWall(true) }}
            main={{
              icon: 'add',
              label: 'Add route',
              onPress: () => navigation.navigate('RouteForm', { cragId }),
            }}
          />
        )
      }
    >
      <PartList
        ref={list}
        data={rows}
        move={move}
        movable={{ wall: walls.length > 1 }}
        onAdd={() => setAddingWall(true)}
        onOpen={(kind, id) =>
          kind === 'wall' ? openWall(id) : navigation.navigate('RouteForm', { cragId, routeId: id })
        }
        ListHeaderComponent={
          <Column gap={SPACE.section}>
            <View onLayout={({ nativeEvent }) => (dutiesHeight.current = nativeEvent.layout.height)}>
              <CragDuties crag={crag} />
            </View>
            <Section
              title="Guidebook"
              aside={
                <Txt variant="label">
                  {joinFacts(countOf(walls.length, 'wall'), countOf(routes.length, 'route'))}
                </Txt>
              }
            >
              <SearchField
                label="Find a wall or route"
                placeholder="Find a wall or route"
                value={text}
                onChangeText={setText}
                onFocus={() => list.current?.scrollToOffset({ offset: dutiesHeight.current, animated: true })}
              />
            </Section>
          </Column>
        }
        ListFooterComponent={
          // Without room below a few matches, the page would slide down under the typing thumb.
          sought === '' ? null : (
            <View style={{ minHeight: height / 2, paddingTop: SPACE.section }}>
              {rows.length === 0 && (
                <Txt color="muted" centred>
                  Nothing here matches. Try the start of a name, or a grade.
                </Txt>
              )}
            </View>
          )
        }
      />
      {addingWall && <WallSheet guide={guide} onAdded={openWall} onClose={() => setAddingWall(false)} />}
    </Screen>
  );
}

export function ManageCragScreen({ route }: StaticScreenProps<{ cragId: string }>) {
  return (
    <CragGate cragId={route.params.cragId} title={TITLE}>
      {(guide) => <ManageCrag guide={guide} />}
    </CragGate>
  );
}
