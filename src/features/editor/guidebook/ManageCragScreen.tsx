import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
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
  const list = useRef<FlashListRef<EditorRow>>(null);
  const [addingWall, setAddingWall] = useState(false);
  /** `null` until the search box is used, which gives the guidebook the whole screen. */
  const [text, setText] = useState<string | null>(null);
  const sought = text?.trim();
  const search = useMemo(() => rowSearch(guide), [guide]);
  const rows = useMemo(() => (sought ? search(sought) : wallRows(guide)), [guide, search, sought]);
  // A wall picked up among search results needs the other walls in view.
  const move = useMove(cragId, () => setText(text && ''));
  useGuideFollowing(cragId);

  const openWall = (wallId: string) => navigation.navigate('ManageWall', { cragId, wallId });

  function startSearch() {
    setText(text ?? '');
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function endSearch() {
    Keyboard.dismiss();
    setText(null);
  }

  return (
    <Screen
      title={TITLE}
      scroll={false}
      footer={
        move.part ? (
          <MoveBar guide={guide} move={move} part={move.part} />
        ) : (
          <ActionBar
            other={{ label: 'Add wall', onPress: () => setAddingWall(true) }}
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
        onOpen={(kind, id) =>
          kind === 'wall' ? openWall(id) : navigation.navigate('RouteForm', { cragId, routeId: id })
        }
        ListHeaderComponent={
          <Column gap={SPACE.section}>
            <View style={text !== null && styles.hidden}>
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
              <Row>
                <Column fill>
                  <SearchField
                    label="Find a wall or route"
                    placeholder="Wall or route"
                    roomyPlaceholder="Find a wall or route"
                    value={text ?? ''}
                    onChangeText={setText}
                    onFocus={startSearch}
                  />
                </Column>
                {text !== null && (
                  <Button variant="plain" label="Done" onPress={endSearch} style={styles.done} />
                )}
              </Row>
            </Section>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            drawing="search"
            title="Nothing here matches"
            message="Try the start of a name, or a grade."
          />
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

const styles = StyleSheet.create({ hidden: { display: 'none' }, done: { paddingHorizontal: 4 } });
