import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TARGET, useTheme } from '@/lib/theme';
import { failureOf } from '@/services/failure';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './Pill';
import { Column, Row } from './Stack';
import { Tappable } from './Tappable';
import { Txt, useIsCramped } from './Txt';

interface BannerProps {
  icon: IconName;
  title?: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, title, message, tone = 'plain', action }: BannerProps) {
  const { fill, text } = TONES[tone];
  const cramped = useIsCramped();
  const button = action && (
    <Tappable onPress={() => action.onPress()} style={[styles.action, cramped && styles.underWords]}>
      <Txt variant="strong" color={text}>
        {action.label}
      </Txt>
    </Tappable>
  );
  return (
    <Row gap={10} style={[styles.banner, { backgroundColor: useTheme().colors[fill] }]}>
      {!cramped && <Icon name={icon} color={text} />}
      <Column fill gap={1} style={styles.words}>
        {title && (
          <Txt variant="strong" color={text}>
            {title}
          </Txt>
        )}
        <Txt variant="control" color={text}>
          {message}
        </Txt>
        {cramped && button}
      </Column>
      {!cramped && button}
    </Row>
  );
}

/** Says why something failed, and offers Retry when that may help. Draws nothing without an error. */
export function FailureBanner({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  if (!error) return null;
  const { message, temporary } = failureOf(error);
  return (
    <Column role="alert">
      <Banner
        tone="danger"
        icon={temporary ? 'cloud-offline-outline' : 'alert-circle-outline'}
        message={message}
        action={temporary && onRetry ? { label: 'Retry', onPress: onRetry } : undefined}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.cardPad, borderRadius: RADIUS.control },
  words: { paddingVertical: SPACE.cardPad },
  action: { minHeight: TARGET, minWidth: TARGET, alignItems: 'center', justifyContent: 'center' },
  underWords: { alignSelf: 'flex-start', marginBottom: -8 },
});
