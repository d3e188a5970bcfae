import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOW, TARGET, themedStyles } from '@/lib/theme';
import { hideToast, useToast } from '@/store/toast';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const SHOWN_MS = 6000;
/** Clears the tab bar, and the main action of a screen without one. */
const LIFT = 84;

export function ToastHost() {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + LIFT;
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(`${toast.message} ${toast.figure ?? ''}`);
    const hiding = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(hiding);
  }, [toast]);

  if (!toast) return null;
  const { message, figure, action, tone } = toast;
  return (
    <View style={[styles.layer, { bottom }]}>
      <Animated.View key={message} role="status" entering={FadeInDown.duration(180)} style={styles.toast}>
        <Icon
          name={tone === 'problem' ? 'alert-circle' : 'checkmark-circle'}
          color={tone === 'problem' ? 'onNight' : 'onNightAccent'}
        />
        <Row fill wrap gap={0} style={styles.words}>
          <Txt variant="control" color="onNight" numberOfLines={4} style={styles.message}>
            {message}
          </Txt>
          {figure && (
            <Txt variant="mono" color="onNightAccent">
              {figure}
            </Txt>
          )}
        </Row>
        {action && (
          <Tappable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Txt variant="strong" color="onNight">
              {action.label}
            </Txt>
          </Tappable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { position: 'absolute', left: 16, right: 16, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.night,
    boxShadow: SHADOW.floating,
  },
  words: { paddingVertical: 15, columnGap: 8 },
  message: { flexShrink: 1 },
  action: { minHeight: TARGET, minWidth: TARGET, alignItems: 'center', justifyContent: 'center' },
}));
