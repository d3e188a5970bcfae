import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { countOf } from '@/lib/format';
import { buzz } from '@/lib/haptics';
import { TARGET } from '@/lib/theme';
import { FieldLine, type InAscentForm } from './FieldLine';

const RATINGS = [1, 2, 3, 4, 5];

/** Tapping the chosen star again takes the rating back. */
export function RatingLine({ control }: InAscentForm) {
  const { value, onChange } = useController({ control, name: 'rating' }).field;
  return (
    <FieldLine label="Rating">
      <Row role="radiogroup" aria-label="Rating" gap={0}>
        {RATINGS.map((stars) => {
          const lit = stars <= (value ?? 0);
          return (
            <Tappable
              key={stars}
              role="radio"
              aria-label={countOf(stars, 'star')}
              aria-checked={stars === value}
              style={styles.star}
              onPress={() => {
                buzz.selection();
                onChange(stars === value ? null : stars);
              }}
            >
              <Icon name={lit ? 'star' : 'star-outline'} size={28} color={lit ? 'star' : 'outline'} />
            </Tappable>
          );
        })}
      </Row>
    </FieldLine>
  );
}

const styles = StyleSheet.create({
  star: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
