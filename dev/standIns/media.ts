import type { MediaStore } from '@/services/ports';

/** Keeps photos in the desk server's memory, where every local user can see them. */
export function deskMedia(deskUrl: string): MediaStore {
  const urlFor = (key: string) => `${deskUrl}/media/${key}`;
  async function send(key: string, init: RequestInit) {
    const response = await fetch(urlFor(key), init);
    if (!response.ok) throw new Error(`The media store answered ${response.status}.`);
  }
  return {
    async upload({ uri }, key) {
      await send(key, { method: 'PUT', body: await (await fetch(uri)).blob() });
      return key;
    },
    urlFor: async (key) => urlFor(key),
    remove: (key) => send(key, { method: 'DELETE' }),
  };
}
