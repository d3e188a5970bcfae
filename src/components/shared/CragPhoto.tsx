import type { StyleProp, ViewStyle } from 'react-native';
import type { CragDigest } from '@/domain/area';
import { useCatalogue } from '@/store/catalogue';
import { Photo } from './Photo';

interface CragPhotoProps {
  crag: Pick<CragDigest, 'id'> & Partial<Pick<CragDigest, 'heroPhotoKey' | 'tallies'>>;
  style?: StyleProp<ViewStyle>;
}

/** A crag's photo, or else a drawing that suits what is climbed there. */
export function CragPhoto({ crag: { id, heroPhotoKey = null, tallies }, style }: CragPhotoProps) {
  const onlyBoulders = useCatalogue(({ guides }) => {
    const known = tallies ?? guides.get(id)?.digest.tallies ?? [];
    return known.length > 0 && known.every(({ type }) => type === 'boulder');
  });
  return <Photo photoKey={heroPhotoKey} seed={id} kind={onlyBoulders ? 'boulder' : 'route'} style={style} />;
}
