import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useServices } from '@/services/context';
import { CragScenery } from '../art/CragScenery';

/** Where to load a photo from: the device's own copy when there is one. */
export function usePhotoUri(photoKey: string | null): string | null {
  const { media, photoCopies } = useServices();
  const { data } = useQuery({
    queryKey: ['photo', photoKey],
    queryFn: async () =>
      photoKey && ((await photoCopies.find(photoKey)) ?? (await media?.urlFor(photoKey)) ?? null),
    enabled: photoKey !== null,
  });
  return data ?? null;
}

interface PhotoProps extends Pick<ImageProps, 'contentFit'> {
  photoKey: string | null;
  /** Picks the drawn scenery that stands in while there is no picture. */
  seed: string;
  /** Left out for a picture that only decorates. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Photo({ photoKey, seed, label = '', contentFit, style }: PhotoProps) {
  const uri = usePhotoUri(photoKey);
  const [shownUri, setShownUri] = useState<string>();
  return (
    <View style={[styles.frame, style]}>
      {shownUri !== uri && <CragScenery seed={seed} />}
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          alt={label}
          contentFit={contentFit}
          onLoad={() => setShownUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
