import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError, FormField } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Stack';
import { useTextScale } from '@/components/ui/Txt';
import type { RouteType } from '@/domain/routes';
import { LENGTH_UNITS } from '@/lib/format';
import type { RouteForm } from './useRouteForm';

const LEAST_WIDTH = 84;
const ROPED_FIGURES = [
  { name: 'pitches', label: 'Pitches', placeholder: '1' },
  { name: 'bolts', label: 'Bolts' },
] as const;

type FigureFieldsProps = Pick<RouteForm, 'form' | 'units'> & { type: RouteType };

/** Length, pitches and bolts side by side. Their errors go under the row, since a column is too narrow for one. */
export function FigureFields({ form: { control }, units, type }: FigureFieldsProps) {
  const length = { name: 'lengthM', label: `Length (${LENGTH_UNITS[units]})` } as const;
  const figures = type === 'boulder' ? [length] : [length, ...ROPED_FIGURES];
  const { errors } = useFormState({ control });
  const flexBasis = LEAST_WIDTH * useTextScale();
  return (
    <Column gap={6}>
      <Row wrap align="flex-start">
        {figures.map((figure) => (
          <View key={figure.name} style={{ flexGrow: 1, flexBasis }}>
            <FormField
              {...figure}
              control={control}
              inputMode="numeric"
              error={undefined}
              invalid={figure.name in errors}
            />
          </View>
        ))}
      </Row>
      {figures.map(({ name }) => (
        <FieldError key={name} message={errors[name]?.message} />
      ))}
    </Column>
  );
}
