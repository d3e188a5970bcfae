import { View } from 'react-native';
import { buzz } from '@/lib/haptics';
import { RADIUS, TARGET, themedStyles } from '@/lib/theme';
import { Tappable } from './Tappable';
import { Txt, useIsCramped } from './Txt';

export interface SegmentsProps<Value extends string> {
  label: string;
  /** Each value with its name, in order. */
  options: Record<Value, string>;
  value: NoInfer<Value> | undefined;
  /** Equal segments with no spare room around their names, for a narrow place. */
  compact?: boolean;
  onChange(value: NoInfer<Value>): void;
}

/** One choice among a few. The segments wrap when large text leaves no room. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  compact,
  onChange,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  const values = Object.keys(options) as Value[];
  const roomy = !useIsCramped() && values.length < 4 && !compact;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          style={[styles.target, compact && styles.even]}
          onPress={() => {
            buzz.selection();
            onChange(option);
          }}
        >
          <View style={[styles.segment, roomy && styles.roomy, option === value && styles.chosen]}>
            <Txt
              variant="control"
              color={option === value ? 'onInk' : 'text'}
              style={values.length > 4 && styles.tight}
            >
              {options[option]}
            </Txt>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 3,
    backgroundColor: colors.inset,
    borderRadius: RADIUS.control,
  },
  target: { flexGrow: 1, minHeight: TARGET, minWidth: TARGET, paddingVertical: 3 },
  even: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    padding: 3,
    borderRadius: RADIUS.control - 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  roomy: { paddingHorizontal: 12 },
  chosen: { backgroundColor: colors.ink },
  tight: { fontSize: 13 },
}));
