import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BareRow } from '@/components/shared/BareRow';
import { BesidePicture } from '@/components/shared/BesidePicture';
import { CragPhoto } from '@/components/shared/CragPhoto';
import { NamePicker } from '@/components/shared/NamePicker';
import { useCragSearch } from '@/components/shared/useCragSearch';
import { Button } from '@/components/ui/Button';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { formatDistance } from '@/lib/format';
import { RADIUS } from '@/lib/theme';
import { useUnits } from '@/store/standing';
import { useCragFacts } from '../api';

const MOST_SHOWN = 12;

function CragChoices({ onPick }: { onPick(cragId: string): void }) {
  const [text, setText] = useState('');
  const units = useUnits();
  const { crags, ...search } = useCragSearch(text, MOST_SHOWN);
  return (
    <NamePicker of="crags" text={text} onChangeText={setText} search={search}>
      {crags.map(({ id, name, heroPhotoKey, tallies, km }) => (
        <BareRow key={id} onPress={() => onPick(id)}>
          <BesidePicture
            picture={<CragPhoto crag={{ id, heroPhotoKey, tallies }} style={styles.picture} />}
            end={
              km !== null && (
                <Txt variant="mono" color="muted">
                  {formatDistance(km, units)}
                </Txt>
              )
            }
          >
            <Txt variant="strong" numberOfLines={2}>
              {name}
            </Txt>
          </BesidePicture>
        </BareRow>
      ))}
    </NamePicker>
  );
}

export function HomeCragField({
  value,
  onChange,
}: {
  value: string | null;
  onChange(cragId: string | null): void;
}) {
  const [picking, setPicking] = useState(false);
  const name = useCragFacts(value)?.name ?? 'A crag is chosen';
  function pick(cragId: string | null) {
    onChange(cragId);
    setPicking(false);
  }
  return (
    <>
      <RowGroup title="Home crag (optional)">
        <GroupRow
          icon="location"
          title={value ? name : 'Choose a home crag'}
          detail="Climbers there can find your crew."
          onPress={() => setPicking(true)}
        />
      </RowGroup>
      {picking && (
        <Sheet
          title="Home crag"
          onClose={() => setPicking(false)}
          footer={value !== null && <Button label="No home crag" onPress={() => pick(null)} />}
        >
          <CragChoices onPick={pick} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picture: { width: 48, height: 48, borderRadius: RADIUS.control } });
