import { use, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { PositionPicker } from '@/components/shared/map/PositionPicker';
import { Field } from '@/components/ui/Field';
import { Locked } from '@/components/ui/Locked';
import { RoundButton } from '@/components/ui/RoundButton';
import { Column } from '@/components/ui/Stack';
import { typedPositionSchema, writePosition } from '@/domain/coordinates';
import { kmBetween } from '@/domain/geo';
import { formatDistance, formatPoint, joinFacts } from '@/lib/format';
import { TARGET, useTheme } from '@/lib/theme';
import { failureOf } from '@/services/failure';
import { useDevicePosition } from '@/store/position';
import { useUnits } from '@/store/standing';
import type { CragForm } from './useCragForm';

/** One position, set by the phone, the keyboard or the map. */
export function PositionField({ form, locating }: Pick<CragForm, 'form' | 'locating'>) {
  const { colors } = useTheme();
  const locked = use(Locked);
  const units = useUnits();
  const here = useDevicePosition(({ position }) => position);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'position' });
  const point = useMemo(() => typedPositionSchema.safeParse(value).data ?? null, [value]);

  // The distance gives away a latitude and a longitude that changed places.
  function hint() {
    if (locating.isPending) return 'Finding where you are…';
    if (locating.error) return failureOf(locating.error).message;
    if (!point) return 'Latitude, then longitude.';
    return joinFacts(
      formatPoint(point, 4),
      here && `${formatDistance(kmBetween(here, point), units)} from you`,
    );
  }

  function change(text: string) {
    locating.reset();
    onChange(text);
  }

  return (
    <Column>
      <Field
        ref={ref}
        label="Position"
        placeholder="48.40, 2.62"
        // Both coordinates have to fit.
        maxFontSizeMultiplier={1.3}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        value={value}
        onChangeText={change}
        onBlur={() => value !== '' && form.trigger('position')}
        hint={hint()}
        error={fieldState.error?.message}
        after={
          locating.isPending ? (
            <ActivityIndicator
              aria-label="Finding where you are"
              color={colors.accent}
              style={styles.spinner}
            />
          ) : (
            <RoundButton
              variant="plain"
              icon="navigate"
              color="accent"
              label="Use my location"
              onPress={() => locating.mutate({ asked: true })}
            />
          )
        }
      />
      <PositionPicker value={point} onChange={(tapped) => !locked && change(writePosition(tapped))} />
    </Column>
  );
}

const styles = StyleSheet.create({ spinner: { width: TARGET } });
