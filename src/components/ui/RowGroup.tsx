import { Children, Fragment, type ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { SPACE, themedStyles, useTheme } from '@/lib/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

/** Rows in one card, with hairlines between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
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
            {at > 0 && <View style={styles.hairline} />}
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
  /** Shown at the end, before the chevron of a row that can be pressed. */
  children?: ReactNode;
  onPress?: () => void;
}

export function GroupRow({ icon, title, detail, destructive, children, onPress }: GroupRowProps) {
  const styles = useStyles();
  const content = (
    <Row gap={12} style={styles.row}>
      <View style={[styles.tile, destructive && styles.dangerTile]}>
        <Icon name={icon} size={18} color={destructive ? 'danger' : 'accent'} />
      </View>
      <Column fill gap={0}>
        <Txt color={destructive ? 'danger' : 'text'}>{title}</Txt>
        {Boolean(detail) && <Txt variant="small">{detail}</Txt>}
      </Column>
      {children}
      {onPress && !destructive && <Icon name="chevron-forward" size={17} color="muted" />}
    </Row>
  );
  return onPress ? <Tappable onPress={() => onPress()}>{content}</Tappable> : content;
}

interface SwitchRowProps extends Pick<GroupRowProps, 'icon' | 'title' | 'detail'> {
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, disabled, onChange, ...row }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <GroupRow {...row}>
      <Switch
        aria-label={row.title}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ false: colors.outline, true: colors.accentFill }}
        thumbColor={colors.onAccent}
      />
    </GroupRow>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { padding: 0 },
  row: { minHeight: 56, paddingHorizontal: SPACE.cardPad, paddingVertical: 6 },
  hairline: { height: 1, marginLeft: 56, backgroundColor: colors.inset },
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
