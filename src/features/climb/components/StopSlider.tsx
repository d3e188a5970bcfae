import Slider from '@react-native-community/slider';
import { TARGET, useTheme } from '@/lib/theme';

interface StopSliderProps {
  label: string;
  /** Ascending. */
  stops: readonly number[];
  value: number;
  spokenValue: string;
  /** Fills the track above the thumb, as a lower bound does. */
  fillAbove?: boolean;
  onChange(value: number): void;
}

/** A slider over unevenly spaced values. */
export function StopSlider({ label, stops, value, spokenValue, fillAbove, onChange }: StopSliderProps) {
  const { colors } = useTheme();
  const position = stops.findLastIndex((stop) => stop <= value);
  return (
    <Slider
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stops.length - 1}
      aria-valuenow={position}
      aria-valuetext={spokenValue}
      // The native slider ignores `aria-*`.
      accessibilityLabel={label}
      accessibilityValue={{ text: spokenValue }}
      tapToSeek
      step={1}
      maximumValue={stops.length - 1}
      value={position}
      onValueChange={(moved) => moved !== position && onChange(stops[moved] ?? value)}
      minimumTrackTintColor={fillAbove ? colors.line : colors.accent}
      maximumTrackTintColor={fillAbove ? colors.accent : colors.line}
      thumbTintColor={colors.accent}
      style={{ flexGrow: 1, height: TARGET }}
    />
  );
}
