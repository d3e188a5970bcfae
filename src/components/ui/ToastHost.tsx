import { StyleSheet, View } from 'react-native';
import { TARGET } from '@/lib/theme';
import { hideToast, useToast } from '@/store/toast';
import { FloatingNote } from './FloatingNote';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

export function ToastHost() {
  const { toast } = useToast();
  if (!toast) return null;
  const { message, figure, action, tone } = toast;
  return (
    <FloatingNote
      key={message}
      role="status"
      subject={toast}
      spoken={`${message} ${figure ?? ''}`}
      onTimeUp={hideToast}
    >
      <Icon
        name={tone === 'problem' ? 'alert-circle' : 'checkmark-circle'}
        color={tone === 'problem' ? 'onNight' : 'onNightAccent'}
      />
      <View style={styles.words}>
        <Txt
          variant="control"
          color="onNight"
          numberOfLines={tone === 'problem' ? undefined : 3}
          style={styles.message}
        >
          {message}
        </Txt>
        {figure && (
          <Txt variant="mono" color="onNightAccent">
            {figure}
          </Txt>
        )}
      </View>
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
    </FloatingNote>
  );
}

const styles = StyleSheet.create({
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 15,
    paddingHorizontal: 10,
  },
  message: { flexShrink: 1 },
  action: { minHeight: TARGET, minWidth: TARGET, paddingHorizontal: 10, justifyContent: 'center' },
});
