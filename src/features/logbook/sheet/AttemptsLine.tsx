import { use } from 'react';
import { useController } from 'react-hook-form';
import { InputKind } from '@/components/ui/Field';
import { useScaleCeiling } from '@/components/ui/Txt';
import { LIMITS } from '@/domain/limits';
import { FONTS, RADIUS, TARGET, themedStyles } from '@/lib/theme';
import { BetweenSteps, FieldLine, type InAscentForm, STEP_VALUE_WIDTH } from './FieldLine';

export function AttemptsLine({ control }: InAscentForm) {
  const { Input } = use(InputKind);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'attempts' });
  return (
    <FieldLine label="Attempts" error={error?.message}>
      <BetweenSteps
        down={{ label: 'Fewer attempts', icon: 'remove', to: value > 1 ? value - 1 : null }}
        up={{ label: 'More attempts', icon: 'add', to: value < LIMITS.maxAttempts ? value + 1 : null }}
        onStep={onChange}
      >
        <Input
          aria-label="Attempts"
          inputMode="numeric"
          selectTextOnFocus
          maxLength={4}
          maxFontSizeMultiplier={useScaleCeiling()}
          value={value === 0 ? '' : String(value)}
          onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
          style={useStyles().count}
        />
      </BetweenSteps>
    </FieldLine>
  );
}

const useStyles = themedStyles((colors) => ({
  count: {
    width: STEP_VALUE_WIDTH,
    minHeight: TARGET,
    padding: 0,
    borderRadius: RADIUS.control,
    textAlign: 'center',
    fontFamily: FONTS.mono,
    fontSize: 20,
    color: colors.text,
  },
}));
