import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import type { IconName } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { Column, Row } from '@/components/ui/Stack';
import { Txt, useIsCramped } from '@/components/ui/Txt';
import type { AscentFields } from '@/domain/ascents';
import { buzz } from '@/lib/haptics';
import { themedStyles } from '@/lib/theme';

export interface InAscentForm {
  control: Control<AscentFields>;
}

interface FieldLineProps {
  label: string;
  detail?: string;
  error?: string;
  children: ReactNode;
}

/** A label with its control at the end of the line, or below it when large text leaves no room. */
export function FieldLine({ label, detail, error, children }: FieldLineProps) {
  return (
    <Column gap={2} style={useStyles().line}>
      <Row wrap gap={0} justify="space-between">
        <View>
          <Txt variant="control">{label}</Txt>
          {detail && <Txt variant="small">{detail}</Txt>}
        </View>
        {children}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

interface Step<Value> {
  label: string;
  icon: IconName;
  /** `null` at the end of the range. */
  to: Value | null;
}

interface BetweenStepsProps<Value> {
  down: Step<Value>;
  up: Step<Value>;
  onStep(value: Value): void;
  children: ReactNode;
}

/** A value between the two buttons that step it. */
export function BetweenSteps<Value>({ down, up, onStep, children }: BetweenStepsProps<Value>) {
  const styles = useStyles();
  const button = ({ label, icon, to }: Step<Value>) => (
    <RoundButton
      variant="soft"
      icon={icon}
      label={label}
      disabled={to === null}
      onPress={() => {
        buzz.selection();
        if (to !== null) onStep(to);
      }}
    />
  );
  return (
    <Row gap={4} justify="space-between" style={useIsCramped() && styles.ownLine}>
      {button(down)}
      <View style={styles.value}>{children}</View>
      {button(up)}
    </Row>
  );
}

export const STEP_VALUE_WIDTH = 104;

const useStyles = themedStyles((colors) => ({
  line: { paddingVertical: 5, borderBottomWidth: 1, borderBottomColor: colors.inset },
  ownLine: { width: '100%' },
  value: { minWidth: STEP_VALUE_WIDTH, flexShrink: 1 },
}));
