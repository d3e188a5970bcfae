import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { STYLE_NAMES } from '@/domain/ascents';
import { STYLE_MEANINGS } from '../wording';
import type { InAscentForm } from './FieldLine';

export function StyleChoice({ control }: InAscentForm) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'style', rules: { deps: 'attempts' } });
  return (
    <Column style={styles.choice}>
      <Segments label="Style" options={STYLE_NAMES} value={value} onChange={onChange} />
      {error ? <FieldError message={error.message} /> : <Txt variant="small">{STYLE_MEANINGS[value]}</Txt>}
    </Column>
  );
}

const styles = StyleSheet.create({ choice: { marginBottom: 6 } });
