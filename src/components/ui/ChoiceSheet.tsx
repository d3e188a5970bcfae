import { StyleSheet } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import { Column } from './Stack';

interface ChoiceSheetProps<Value> {
  title: string;
  options: { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** Offers a few options, and closes once one is chosen. */
export function ChoiceSheet<Value extends string>({
  title,
  options,
  value: chosen,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column role="radiogroup" aria-label={title}>
        {options.map(({ value, label, icon }) => (
          <Button
            key={value}
            role="radio"
            aria-checked={value === chosen}
            variant={value === chosen ? 'solid' : 'soft'}
            icon={icon}
            label={label}
            style={styles.option}
            onPress={() => {
              onChange(value);
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { minHeight: 52, justifyContent: 'flex-start' } });
