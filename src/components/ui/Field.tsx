import { type ComponentType, createContext, type ReactNode, use, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { FONTS, RADIUS, themedStyles, useTheme } from '@/lib/theme';
import type { InputProps } from '@/services/ports';
import { useControlFill } from './Card';
import { Icon } from './Icon';
import { Locked } from './Locked';
import { RoundButton } from './RoundButton';
import { Column, Row } from './Stack';
import { Txt, useIsNarrow, useScaleCeiling, useTextScale } from './Txt';

/** A sheet hands in the input that lifts it above the keyboard. */
export const InputKind = createContext<{ Input: ComponentType<InputProps> }>({ Input: TextInput });

const SEVERAL_LINES_HEIGHT = 76;

interface InputBoxProps extends InputProps {
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

function InputBox({ invalid, before, after, style, onFocus, onBlur, ...props }: InputBoxProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { Input } = use(InputKind);
  const [focused, setFocused] = useState(false);
  const fill = useControlFill();
  const minHeight = SEVERAL_LINES_HEIGHT * useTextScale();
  const borderColor = colors[invalid ? 'danger' : focused ? 'accent' : fill];
  return (
    <Row style={[styles.box, { backgroundColor: colors[fill], borderColor }, !after && styles.boxEnd]}>
      {before}
      <Input
        readOnly={use(Locked)}
        maxFontSizeMultiplier={useScaleCeiling()}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        style={[styles.input, props.multiline && [styles.multiline, { minHeight }], style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {after}
    </Row>
  );
}

export function FieldError({ message }: { message?: string }) {
  return message ? (
    <Txt role="alert" variant="small" color="danger">
      {message}
    </Txt>
  ) : null;
}

interface Labelling {
  label: string;
  hint?: string;
  error?: string;
}

/** A control between its label and its hint or error. The control says its own name to a screen reader. */
export function Labelled({ label, hint, error, children }: Labelling & { children: ReactNode }) {
  return (
    <Column gap={6}>
      <Txt variant="label" aria-hidden>
        {label}
      </Txt>
      {children}
      {hint && !error ? <Txt variant="small">{hint}</Txt> : <FieldError message={error} />}
    </Column>
  );
}

export type FieldProps = Labelling & InputBoxProps;

export function Field({ label, hint, error, ...props }: FieldProps) {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <InputBox aria-label={label} invalid={Boolean(error)} {...props} />
    </Labelled>
  );
}

interface FormFieldProps<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
}

/** A text field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface SearchFieldProps extends TextInputProps {
  label: string;
  /** A few words, since it cannot wrap. */
  placeholder: string;
  /** Takes its place on a line that has room for more. */
  roomyPlaceholder?: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  placeholder,
  roomyPlaceholder = placeholder,
  ...props
}: SearchFieldProps) {
  return (
    <InputBox
      aria-label={label}
      placeholder={useIsNarrow() ? placeholder : roomyPlaceholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search" size={18} color="muted" />}
      after={
        props.value !== '' && (
          <RoundButton
            variant="plain"
            icon="close-circle"
            color="muted"
            label="Clear"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  box: { borderRadius: RADIUS.control, borderWidth: 1.5, paddingLeft: 13 },
  boxEnd: { paddingRight: 13 },
  // The box shows the focus, so the input's own outline goes.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 45,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { maxHeight: 180, paddingVertical: 11, textAlignVertical: 'top' },
}));
