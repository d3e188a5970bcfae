import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { RADIUS, SHADOW, SPACE, TARGET, themedStyles } from '@/lib/theme';
import { PartSummary } from './PartSummary';
import { type EditorRow, isOpenTo, type PartKind, type Spot } from './rows';
import type { Move } from './useMove';

interface PartActions {
  move: Move;
  /** The kinds that have anywhere else to go. */
  movable: Partial<Record<PartKind, boolean>>;
  onOpen(kind: PartKind, id: string): void;
  onAdd?: (spot: Spot) => void;
}

function PartRow({ row, move, movable, onOpen }: PartActions & { row: Exclude<EditorRow, { kind: 'end' }> }) {
  const styles = useStyles();
  const { kind, spot } = row;
  const { id, name } = row.part;
  const target = move.part && spot && isOpenTo(move.part, spot) ? spot : null;
  const isPickedUp = move.part?.kind === kind && move.part.id === id;
  const press = target
    ? { hint: `Moves ${move.part?.name} above it`, act: () => move.putDown(target.parent.id, id) }
    : isPickedUp
      ? { hint: 'Leaves it here', act: move.cancel }
      : { hint: `Edits this ${kind}`, act: () => onOpen(kind, id) };
  return (
    <Row
      gap={0}
      testID={`${kind}-part`}
      style={[styles.part, kind === 'sector' ? styles.heading : styles.card, isPickedUp && styles.pickedUp]}
    >
      <Tappable
        accessibilityHint={press.hint}
        disabled={move.part !== null && !target && !isPickedUp}
        style={[styles.summary, kind !== 'sector' && styles.padded]}
        onPress={() => press.act()}
      >
        <PartSummary row={row} isTarget={target !== null} />
      </Tappable>
      {spot && movable[kind] && !move.part && (
        <RoundButton
          variant="plain"
          icon="swap-vertical"
          color="muted"
          label={`Move ${name}`}
          onPress={() => move.pickUp({ kind, id, name, parentId: spot.parent.id })}
        />
      )}
    </Row>
  );
}

/** Closes a run of siblings: adds one more or, while one is picked up, takes it. */
function EndRow({ spot, move, onAdd }: PartActions & { spot: Spot }) {
  const styles = useStyles();
  const { kind, parent } = spot;
  const style = [styles.end, kind === 'sector' && styles.heading];
  return move.part && isOpenTo(move.part, spot) ? (
    <Button
      variant="plain"
      icon="arrow-down"
      label="Move to the end"
      aria-label={`Move to the end of ${parent.name}`}
      style={[style, styles.pickedUp]}
      onPress={() => move.putDown(parent.id, null)}
    />
  ) : (
    onAdd && (
      <Button
        variant="plain"
        icon="add"
        label={`Add ${kind}`}
        aria-label={kind === 'route' ? `Add route to ${parent.name}` : undefined}
        disabled={move.part !== null}
        style={style}
        onPress={() => onAdd(spot)}
      />
    )
  );
}

const keyOf = ({ key }: EditorRow) => key;
const kindOfRow = ({ kind }: EditorRow) => kind;

type PartListProps = PartActions & Omit<ComponentProps<typeof List<EditorRow>>, 'renderItem'>;

export function PartList({ move, movable, onOpen, onAdd, ...list }: PartListProps) {
  const styles = useStyles();
  const actions = { move, movable, onOpen, onAdd };
  return (
    <List
      keyExtractor={keyOf}
      getItemType={kindOfRow}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.row}>
          {item.kind === 'end' ? (
            <EndRow spot={item.spot} {...actions} />
          ) : (
            <PartRow row={item} {...actions} />
          )}
        </View>
      )}
      {...list}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section },
  row: { paddingTop: SPACE.cardGap },
  part: { borderRadius: RADIUS.card, borderWidth: 1.5, borderColor: colors.clear, paddingRight: 2 },
  card: { backgroundColor: colors.card, boxShadow: SHADOW.card },
  heading: { marginTop: 10 },
  pickedUp: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  summary: { flex: 1, justifyContent: 'center', minHeight: TARGET, paddingRight: 8 },
  padded: { paddingLeft: 10, paddingVertical: 8 },
  end: {
    minHeight: 48,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
