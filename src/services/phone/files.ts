import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PhotoCopies, Services } from '../ports';

// Not the cache folder, which the system may empty the night before a trip.
const folder = () => new Directory(Paths.document, 'photos');

// A file's URI is decoded once on the way to the disk, so the escapes must not look like escapes.
const copyOf = (key: string) => new File(folder(), encodeURIComponent(key).replaceAll('%', '='));
const keyOf = (copy: { name: string }) => decodeURIComponent(copy.name.replaceAll('=', '%'));

export const phonePhotoCopies: PhotoCopies = {
  find: async (key) => (copyOf(key).exists ? copyOf(key).uri : null),

  async keep(key, url) {
    folder().create({ idempotent: true });
    // Android leaves half a file when a download breaks, so only a whole one is moved into place.
    const download = await File.downloadFileAsync(url, new File(Paths.cache, copyOf(key).name), {
      idempotent: true,
    });
    await download.move(copyOf(key), { overwrite: true });
  },

  list: async () =>
    (folder().exists ? folder().list() : []).map((copy) => ({ key: keyOf(copy), bytes: copy.size ?? 0 })),

  async remove(key) {
    if (copyOf(key).exists) copyOf(key).delete();
  },
};

// A shared file has to outlast the share sheet, since the receiving app may read it later.
const sharedFolder = () => new Directory(Paths.cache, 'shared');

export const sharePhoneFile: Services['shareFile'] = async ({ name, mimeType, text }) => {
  const file = new File(sharedFolder(), name);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};

export async function dropSharedPhoneFiles() {
  if (sharedFolder().exists) sharedFolder().delete();
}
