import { range } from 'es-toolkit/math';
import { type Control, useController } from 'react-hook-form';
import { Labelled } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { ReportInput } from '@/domain/reports';
import { buzz } from '@/lib/haptics';
import { RADIUS, themedStyles } from '@/lib/theme';

interface LevelFieldProps {
  control: Control<ReportInput>;
  name: 'crowd' | 'parking';
  label: string;
  /** Drawn once more for each level. */
  icon: IconName;
  looks: Record<string, { label: string }>;
}

/** How busy the crag or its parking is, in tiles large enough for a chalky thumb. */
export function LevelField({ control, name, label, icon, looks }: LevelFieldProps) {
  const styles = useStyles();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={label} gap={6} align="stretch">
        {Object.entries(looks).map(([level, look], at) => {
          const chosen = level === value;
          return (
            <Tappable
              key={level}
              role="radio"
              aria-checked={chosen}
              style={[styles.tile, chosen && styles.chosen]}
              onPress={() => {
                buzz.selection();
                onChange(level);
              }}
            >
              <Row gap={0}>
                {range(at + 1).map((nth) => (
                  <Icon key={nth} name={icon} size={19} color={chosen ? 'onAccent' : 'accent'} />
                ))}
              </Row>
              <Txt variant="control" color={chosen ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.8}>
                {look.label}
              </Txt>
            </Tappable>
          );
        })}
      </Row>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 9,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  chosen: { backgroundColor: colors.accentFill },
}));
