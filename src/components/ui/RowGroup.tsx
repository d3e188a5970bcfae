import { Children, Fragment, type ReactNode, use } from 'react';
import { ActivityIndicator, Pressable, Switch, View } from 'react-native';
import { SPACE, themedStyles, useTheme } from '@/lib/theme';
import { Card } from './Card';
import { Hairline } from './Hairline';
import { Icon, type IconName, RowChevron } from './Icon';
import { Locked } from './Locked';
import { Segments, type SegmentsProps } from './Segments';
import { Column, Row } from './Stack';
import { Tappable } from './Tappable';
import { Txt, useIsCramped, useTextScale } from './Txt';

/** Rows in one card, with hairlines between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  const indent = useIsCramped() ? SPACE.cardPad : 56;
  return (
    <Column>
      {title && (
        <Txt role="heading" aria-level={2} variant="label">
          {title}
        </Txt>
      )}
      <Card gap={0} style={styles.group}>
        {Children.map(Children.toArray(children), (row, at) => (
          <Fragment>
            {at > 0 && <Hairline indent={indent} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

interface GroupRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  destructive?: boolean;
  /** Its action is under way, and it cannot be pressed again. */
  busy?: boolean;
  /** Shown at the end, before the chevron of a row that can be pressed. */
  children?: ReactNode;
  onPress?: () => void;
}

/** Gives way to large text. */
function IconTile({ icon, destructive }: Pick<GroupRowProps, 'icon' | 'destructive'>) {
  const styles = useStyles();
  if (useIsCramped()) return null;
  return (
    <View style={[styles.tile, destructive && styles.dangerTile]}>
      <Icon name={icon} size={18} color={destructive ? 'danger' : 'accent'} />
    </View>
  );
}

export function GroupRow({ icon, title, detail, destructive, busy, children, onPress }: GroupRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const cramped = useIsCramped();
  const content = (
    <Row gap={12} style={styles.row}>
      <IconTile icon={icon} destructive={destructive} />
      <Column fill gap={0} style={styles.words}>
        <Txt color={destructive ? 'danger' : 'text'}>{title}</Txt>
        {Boolean(detail) && <Txt variant="small">{detail}</Txt>}
        {cramped && <Row>{children}</Row>}
      </Column>
      {!cramped && children}
      {busy && <ActivityIndicator aria-hidden color={colors.muted} />}
      {onPress && !destructive && !busy && <RowChevron />}
    </Row>
  );
  return onPress ? (
    <Tappable aria-busy={busy} onPress={busy ? undefined : () => onPress()}>
      {content}
    </Tappable>
  ) : (
    content
  );
}

interface SwitchRowProps extends Pick<GroupRowProps, 'icon' | 'title' | 'detail'> {
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** The whole row flips the switch. A screen reader meets only the switch, which says all that the row does. */
export function SwitchRow({ value, disabled: isOff, onChange, ...row }: SwitchRowProps) {
  const disabled = use(Locked) || isOff;
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap={0} style={styles.switchRow}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.fill}
      >
        <GroupRow {...row} />
      </Pressable>
      <Switch
        // On a phone, only views, text and inputs understand `aria-label`.
        accessibilityLabel={row.title}
        accessibilityHint={row.detail}
        style={styles.switch}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ false: colors.outline, true: colors.accentFill }}
        thumbColor={colors.onAccent}
      />
    </Row>
  );
}

/** A row with two segments, which move below its title when large text leaves no room. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  ...segments
}: Pick<GroupRowProps, 'icon' | 'title'> & SegmentsProps<Value>) {
  const styles = useStyles();
  const scale = useTextScale();
  return (
    <Row wrap gap={4} style={styles.row}>
      <Row gap={12} style={[styles.part, { flexBasis: 106 * scale }]}>
        <IconTile icon={icon} />
        <Txt>{title}</Txt>
      </Row>
      <View style={[styles.part, { flexBasis: 140 * scale }]}>
        <Segments compact {...segments} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { padding: 0 },
  row: { minHeight: 56, paddingHorizontal: SPACE.cardPad, paddingVertical: 6 },
  switchRow: { paddingRight: SPACE.cardPad },
  switch: { alignSelf: 'center' },
  fill: { flex: 1 },
  words: { paddingVertical: 3 },
  part: { flexGrow: 1, flexShrink: 1 },
  tile: {
    width: 32,
    height: 32,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentWash,
  },
  dangerTile: { backgroundColor: colors.dangerWash },
}));
