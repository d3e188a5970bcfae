import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { RADIUS, themedStyles, useTheme } from '@/lib/theme';
import { useServices } from '@/services/context';
import { type PhotoSource, pickPhoto } from '@/services/photos/picking';
import { Button } from '../ui/Button';
import { useControlFill } from '../ui/Card';
import { Labelled } from '../ui/Field';
import { Locked } from '../ui/Locked';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Stack';
import { Photo } from './Photo';
import type { PhotoDraft } from './usePhotoDraft';

interface PhotoFieldProps {
  label: string;
  hint?: string;
  draft: PhotoDraft;
}

function Preview({ label, draft: { key, localUri, incoming, clear } }: PhotoFieldProps) {
  const styles = useStyles();
  const uri = incoming?.uri ?? localUri;
  if (!uri && !key) return null;
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          style={[StyleSheet.absoluteFill, incoming && styles.faint]}
        />
      ) : (
        <Photo
          photoKey={key}
          seed={label}
          label={label}
          contentFit="contain"
          missingNote="This photo can’t be shown now"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!incoming && (
        <RoundButton
          variant="floating"
          icon="trash-outline"
          label="Remove photo"
          onPress={clear}
          style={styles.remove}
        />
      )}
    </View>
  );
}

/** Picks or takes one photo and uploads it. Draws nothing when the app has no media store. */
export function PhotoField({ label, hint, draft }: PhotoFieldProps) {
  const { media } = useServices();
  const styles = useStyles();
  const control = [styles.button, { backgroundColor: useTheme().colors[useControlFill()] }];
  if (!media) return null;

  const { incoming, refusal } = draft;
  const problem = incoming?.failed
    ? 'The photo wasn’t uploaded. Retry, or drop it and go on without.'
    : refusal;
  const addFrom = (source: PhotoSource) => () => draft.add(() => pickPhoto(source));
  return (
    <View role="group" aria-label={label}>
      <Labelled label={label} hint={hint} error={problem}>
        <Preview label={label} draft={draft} />
        {incoming ? (
          <Row wrap gap={6}>
            <Button
              variant="solid"
              icon="refresh"
              label={incoming.failed ? 'Retry' : 'Uploading'}
              busy={!incoming.failed}
              onPress={draft.retry}
              style={styles.button}
            />
            {/* A save that waits for the upload can go on without it. */}
            <Locked value={false}>
              <Button icon="close" label="Drop" onPress={draft.drop} style={control} />
            </Locked>
          </Row>
        ) : (
          <Row wrap gap={6}>
            <Button
              icon="images-outline"
              label="Pick photo"
              accessibilityHint={label}
              onPress={addFrom('library')}
              style={control}
            />
            <Button
              icon="camera-outline"
              label="Take photo"
              accessibilityHint={label}
              onPress={addFrom('camera')}
              style={control}
            />
          </Row>
        )}
      </Labelled>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { aspectRatio: 3 / 2, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.inset },
  faint: { opacity: 0.45 },
  remove: { position: 'absolute', top: 10, right: 10 },
  button: { flexGrow: 1, minHeight: 48 },
}));
