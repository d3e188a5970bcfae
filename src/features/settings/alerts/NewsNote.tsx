import { StyleSheet } from 'react-native';
import { FloatingNote } from '@/components/ui/FloatingNote';
import { RoundButton } from '@/components/ui/RoundButton';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { News } from './news';
import { Sender } from './Sender';

interface NewsNoteProps {
  /** It tells the first and counts the others. Its time starts again when more arrives. */
  waiting: News[];
  onOpen(): void;
  onDismiss(): void;
  onTimeUp(): void;
}

export function NewsNote({ waiting, onOpen, onDismiss, onTimeUp }: NewsNoteProps) {
  const [news, ...others] = waiting;
  if (!news) return null;
  const more = others.length > 0 ? `and ${others.length} more` : '';
  return (
    <Sender from={news.from}>
      {(name, picture) => (
        <FloatingNote
          role="log"
          aria-label="Notification"
          subject={waiting}
          spoken={`${name} ${news.body} ${more}`}
          onTimeUp={onTimeUp}
        >
          <Tappable style={styles.target} onPress={onOpen}>
            {picture}
            <Column fill gap={0}>
              <Txt variant="strong" color="onNight" numberOfLines={1}>
                {name}
              </Txt>
              <Txt variant="small" color="onNightMuted" numberOfLines={2}>
                {news.body}
              </Txt>
              {more !== '' && (
                <Txt variant="small" color="onNightAccent">
                  {more}
                </Txt>
              )}
            </Column>
          </Tappable>
          <RoundButton
            variant="plain"
            icon="close"
            color="onNightMuted"
            label="Dismiss"
            onPress={onDismiss}
          />
        </FloatingNote>
      )}
    </Sender>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
});
