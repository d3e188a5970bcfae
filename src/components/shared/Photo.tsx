import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { GradeKind } from '@/domain/grades';
import { SPACE } from '@/lib/theme';
import { useServices } from '@/services/context';
import { useIsOffline } from '@/store/connection';
import { CragScenery } from '../art/CragScenery';
import { Pill } from '../ui/Pill';

/** Where to load a photo from: the device's own copy when there is one. `undefined` until that is known. */
function usePhotoUri(photoKey: string | null): string | null | undefined {
  const { media, photoCopies } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['photo', photoKey],
    queryFn: async () =>
      photoKey && ((await photoCopies.find(photoKey)) ?? (await media?.urlFor(photoKey)) ?? null),
    enabled: photoKey !== null,
  });
  return data ?? (photoKey === null || isError ? null : data);
}

interface PhotoProps extends Pick<ImageProps, 'contentFit' | 'allowDownscaling' | 'onLoad' | 'onError'> {
  photoKey: string | null;
  /** Picks the drawn scenery that stands in while there is no picture. */
  seed: string;
  kind?: GradeKind;
  /** Left out for a picture that only decorates. */
  label?: string;
  /** For a picture that scenery must not be mistaken for: the scenery then shows only with these words. */
  missingNote?: string;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  photoKey,
  seed,
  kind = 'route',
  label = '',
  missingNote,
  style,
  onLoad,
  onError,
  ...image
}: PhotoProps) {
  const uri = usePhotoUri(photoKey);
  // A picture that failed is tried again when the connection changes.
  const attempt = `${uri} ${useIsOffline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const [shownUri, setShownUri] = useState('');
  const missing = uri === null || failedAttempt === attempt;
  return (
    <View style={[styles.frame, style]}>
      {(missing || (!missingNote && shownUri !== uri)) && (
        <CragScenery seed={seed} kind={kind} style={StyleSheet.absoluteFill} />
      )}
      {missing && missingNote && (
        <View style={styles.note}>
          <Pill icon="image-outline" label={missingNote} />
        </View>
      )}
      {uri && !missing && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessible={label !== ''}
          accessibilityLabel={label}
          onLoad={(event) => {
            setShownUri(uri);
            setFailedAttempt(undefined);
            onLoad?.(event);
          }}
          onError={(event) => {
            setFailedAttempt(attempt);
            onError?.(event);
          }}
          style={StyleSheet.absoluteFill}
          {...image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  note: { position: 'absolute', inset: SPACE.cardPad, alignItems: 'center', justifyContent: 'center' },
});
