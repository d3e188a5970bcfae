import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { expectPhotoWithinLimit, shrunkSize } from '@/domain/photos';
import { Refusal } from '@/domain/refusal';

const JPEG_QUALITY = 0.8;
const UNREADABLE = 'That file can’t be opened as a photo. Pick another.';

const refuse = (message: string) => () => Promise.reject(new Refusal(message));

const SOURCES = {
  library: () => launchImageLibraryAsync({ mediaTypes: 'images' }).catch(refuse(UNREADABLE)),

  async camera() {
    if (!(await requestCameraPermissionsAsync()).granted)
      throw new Refusal('Allow the camera in your phone’s settings, or pick a photo instead.');
    // At full quality an iPhone's own shot can be over the size limit.
    return launchCameraAsync({ mediaTypes: 'images', quality: JPEG_QUALITY }).catch(
      refuse('The camera didn’t open. Pick a photo instead.'),
    );
  },
};
export type PhotoSource = keyof typeof SOURCES;

/** The photo's local URI, or `null` when the user backs out. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  const photo = (await SOURCES[source]()).assets?.[0];
  if (!photo) return null;
  expectPhotoWithinLimit(photo.fileSize ?? 0, photo.fileName);
  return photo.uri;
}

/** A small photo is encoded afresh too, since that is what drops its location tags. */
export async function prepareJpeg(uri: string): Promise<{ uri: string }> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Measured once decoded and upright: the picker's own size may be missing.
    const upright = await context.renderAsync();
    const size = shrunkSize(upright);
    const image = size ? await context.resize(size).renderAsync() : upright;
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    for (const bitmap of new Set([upright, image])) bitmap.release();
    return { uri: jpeg.uri };
  } catch {
    throw new Refusal(UNREADABLE);
  } finally {
    context.release();
  }
}
