import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/lib/theme';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { RoundButton } from '../ui/RoundButton';
import { GroupRow } from '../ui/RowGroup';
import { Column, Row } from '../ui/Stack';

interface DownloadRowProps {
  icon: IconName;
  title: string;
  detail: string;
  /** Given while it is under way. */
  progress: { label: string; fraction: number } | null;
  /** The label of the button that cancels or deletes it. */
  removal: string;
  onRemove(): void;
  onRetry?: () => void;
}

/** Something that is being put on the phone, or has been: a trip or a map. */
export function DownloadRow({ progress, removal, onRemove, onRetry, ...words }: DownloadRowProps) {
  return (
    <View>
      <Row gap={0} style={styles.head}>
        <Column fill>
          <GroupRow {...words} />
        </Column>
        <RoundButton
          variant="soft"
          icon={progress ? 'close' : 'trash-outline'}
          label={removal}
          onPress={onRemove}
        />
      </Row>
      {(progress || onRetry) && (
        <View style={styles.foot}>
          {progress ? (
            <ProgressBar {...progress} />
          ) : (
            <Button icon="refresh" label="Retry" onPress={onRetry} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingRight: SPACE.cardPad },
  foot: { paddingHorizontal: SPACE.cardPad, paddingBottom: SPACE.cardPad },
});
