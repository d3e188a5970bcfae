import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { TAB_HEIGHT, themedStyles, useTheme } from '@/lib/theme';

const ICONS: Partial<Record<string, 'journal' | 'people' | 'flag' | 'person'>> = {
  Logbook: 'journal',
  Crew: 'people',
  Challenges: 'flag',
  Character: 'person',
};

function TabIcon({ name, selected }: { name: string; selected: boolean }) {
  const color = selected ? 'accent' : 'muted';
  const ink = useTheme().colors[color];
  const icon = ICONS[name];
  if (icon) return <Icon name={selected ? icon : `${icon}-outline`} size={23} color={color} />;
  // The icon font has no mountain.
  return (
    <Svg aria-hidden width={26} height={23} viewBox="0 0 26 23">
      <Path
        d="M1.5 20 10 3.5l5 9.5 3-4.5L24.5 20Z"
        stroke={ink}
        strokeWidth={1.5}
        strokeLinejoin="round"
        fill={selected ? ink : 'none'}
      />
    </Svg>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, at) => {
        const selected = at === state.index;
        function onPress() {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!selected) navigation.navigate(name);
        }
        return (
          <Tappable key={key} role="tab" aria-selected={selected} onPress={onPress} style={styles.tab}>
            <View style={styles.icon}>
              <TabIcon name={name} selected={selected} />
            </View>
            <Txt
              variant="control"
              color={selected ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {name}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.inset,
  },
  tab: { flex: 1, minHeight: TAB_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: { height: 26, justifyContent: 'center' },
  label: { fontSize: 11, lineHeight: 14 },
}));
