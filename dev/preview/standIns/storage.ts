import { createStore, del, delMany, entries, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { DeviceStorage, PhotoCopies } from '@/services/ports';

// In a browser AsyncStorage is localStorage, whose 5 MB is far less than a phone gives the app.
const values = createStore('device-storage', 'values');
const photos = createStore('photo-copies', 'photos');

export const browserStorage: DeviceStorage = {
  getAllKeys: () => keys<string>(values),
  async multiGet(wanted) {
    const found = await getMany<string | undefined>(wanted, values);
    return wanted.map((key, at) => [key, found[at] ?? null]);
  },
  multiSet: (pairs) => setMany(pairs, values),
  multiRemove: (unwanted) => delMany(unwanted, values),
};

const photoUris = new Map<string, string>();

export const browserPhotoCopies: PhotoCopies = {
  async find(key) {
    const copy = await get<Blob>(key, photos);
    if (!copy) return null;
    const uri = photoUris.get(key) ?? URL.createObjectURL(copy);
    photoUris.set(key, uri);
    return uri;
  },
  async keep(key, url) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`The photo's address answered ${response.status}.`);
    await set(key, await response.blob(), photos);
  },
  list: async () => (await entries<string, Blob>(photos)).map(([key, copy]) => ({ key, bytes: copy.size })),
  remove: (key) => del(key, photos),
};
