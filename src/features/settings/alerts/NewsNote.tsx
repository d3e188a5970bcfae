import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '@/components/art/Logo';
import { Avatar } from '@/components/shared/Avatar';
import { FloatingNote } from '@/components/ui/FloatingNote';
import { RoundButton } from '@/components/ui/RoundButton';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { useClimber } from '@/store/climbers';
import type { News } from './news';

const PICTURE_SIZE = 40;

interface NewsNoteProps {
  news: News;
  /** How much other news leads to the same screen. */
  moreCount: number;
  onOpen(): void;
  onDismiss(): void;
}

function Note({
  title,
  picture,
  news,
  moreCount,
  onOpen,
  onDismiss,
}: NewsNoteProps & { title: string; picture: ReactNode }) {
  return (
    <FloatingNote
      role="log"
      aria-label="Notification"
      subject={news}
      spoken={`${title} ${news.body}`}
      onTimeUp={onDismiss}
    >
      <Tappable style={styles.target} onPress={onOpen}>
        {picture}
        <Column fill gap={0}>
          <Txt variant="strong" color="onNight" numberOfLines={1}>
            {title}
          </Txt>
          <Txt variant="small" color="onNightMuted" numberOfLines={2}>
            {news.body}
          </Txt>
          {moreCount > 0 && (
            <Txt variant="small" color="onNightAccent">
              and {moreCount} more
            </Txt>
          )}
        </Column>
      </Tappable>
      <RoundButton variant="plain" icon="close" color="onNightMuted" label="Dismiss" onPress={onDismiss} />
    </FloatingNote>
  );
}

function ClimberNote({ userId, ...note }: NewsNoteProps & { userId: string }) {
  const name = useClimber(userId)?.displayName ?? 'A climber';
  return <Note {...note} title={name} picture={<Avatar userId={userId} size={PICTURE_SIZE} />} />;
}

export function NewsNote(note: NewsNoteProps) {
  const { from } = note.news;
  return 'userId' in from ? (
    <ClimberNote {...note} userId={from.userId} />
  ) : (
    <Note {...note} title={from.title} picture={<Logo size={PICTURE_SIZE} />} />
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
});
