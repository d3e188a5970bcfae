import { clamp } from 'es-toolkit/math';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { inWords } from '@/domain/limits';
import { indexByName } from '@/domain/search';
import type { Named } from '../places';

const MOST_SHOWN = 12;

interface PlaceChoice {
  places: Named[];
  chosenId: string;
  onChoose(id: string): void;
}

function PlaceList({ places, chosenId, onChoose }: PlaceChoice) {
  const [text, setText] = useState('');
  const search = useMemo(() => indexByName(places), [places]);
  const found = text.trim() ? search(text) : places;
  // Without a search, the neighbours of the present place are the likeliest choices.
  const middle = found === places ? places.findIndex(({ id }) => id === chosenId) : 0;
  const start = clamp(middle - MOST_SHOWN / 2, 0, Math.max(found.length - MOST_SHOWN, 0));
  return (
    <>
      {places.length > MOST_SHOWN && (
        <SearchField label="Find by name" placeholder="Find by name" value={text} onChangeText={setText} />
      )}
      <Column gap={0} role="radiogroup" aria-label="Places in this crag">
        {found.slice(start, start + MOST_SHOWN).map(({ id, name }) => (
          <Tappable
            key={id}
            role="radio"
            aria-checked={id === chosenId}
            style={styles.place}
            onPress={() => onChoose(id)}
          >
            <Icon
              name={id === chosenId ? 'radio-button-on' : 'radio-button-off'}
              color={id === chosenId ? 'accent' : 'outline'}
              size={22}
            />
            <Txt style={styles.name}>{name}</Txt>
          </Tappable>
        ))}
      </Column>
      {found.length === 0 && <Txt color="muted">Nothing in this crag has that name.</Txt>}
      {found.length > MOST_SHOWN && (
        <Txt variant="small">Type a name to find one of the other {inWords(found.length - MOST_SHOWN)}.</Txt>
      )}
    </>
  );
}

/** Picks one of a crag's walls or sectors, of which there may be hundreds. */
export function PlaceSheet({
  title,
  onChoose,
  onClose,
  ...choice
}: PlaceChoice & { title: string; onClose(): void }) {
  function choose(id: string) {
    if (id !== choice.chosenId) onChoose(id);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <PlaceList {...choice} onChoose={choose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 46, paddingVertical: 4 },
  name: { flex: 1 },
});
