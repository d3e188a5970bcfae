import { packDigest, digestOf } from '@/domain/area';
import { newGuideCrag } from '@/domain/crags';
import { areaIdOf } from '@/domain/geo';
import { packGuide } from '@/domain/guide';

/** AsyncStorage in memory. It is full when a write would take it past `capacity` characters. */
export function memoryStorage(entries = new Map<string, string>()) {
  const storage = {
    entries,
    capacity: Infinity,
    size: (all = entries) => [...all.values()].join('').length,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
    async multiSet(pairs) {
      if (storage.capacity < Infinity && storage.size(new Map([...entries, ...pairs])) > storage.capacity)
        throw new Error('database or disk is full');
      for (const [key, value] of pairs) entries.set(key, value);
    },
  };
  return storage;
}

export function memoryPhotoCopies(kept = new Set<string>()) {
  return {
    kept,
    find: async (key) => (kept.has(key) ? `file:///${key}` : null),
    keep: async (key) => void kept.add(key),
    list: async () => [...kept].map((key) => ({ key, bytes: 1 })),
    remove: async (key) => void kept.delete(key),
  };
}

export const anAscent = (id, changes = {}) => ({
  id,
  routeId: 'grey-heron',
  routeName: 'Grey Heron',
  routeType: 'sport',
  gradeIndex: 17,
  gradeLabel: '7a',
  cragId: 'heron-buttress',
  cragName: 'Heron Buttress',
  date: '2025-05-17',
  style: 'redpoint',
  attempts: 1,
  rating: null,
  feltGradeIndex: null,
  notes: '',
  createdAt: 1,
  editedAt: 1,
  xpAwarded: 95,
  ...changes,
});

/** The areas and guides of a server, which notes each guide that is read. */
export function memoryCatalogue() {
  const docs = { areas: new Map(), guides: new Map() };
  const server = {
    reachable: true,
    guidesRead: [],

    publish(id, at, version = '1') {
      const crag = { ...newGuideCrag(id, { name: id, ...at }), heroPhotoKey: `${id}-hero-${version}` };
      const guide = { crag, walls: [{ id: 'wall', name: 'Wall', topoPhotoKey: `${id}-topo`, sectors: [] }] };
      docs.guides.set(id, { version, packed: packGuide(guide) });
      const crags = { ...docs.areas.get(areaIdOf(at))?.crags, [id]: packDigest(digestOf(guide, version)) };
      docs.areas.set(areaIdOf(at), { crags });
      return docs.guides.get(id);
    },

    async readByIds({ path }, ids) {
      if (!server.reachable) throw new Error('unavailable');
      if (path === 'guides') server.guidesRead.push(...ids);
      return new Map(ids.filter((id) => docs[path].has(id)).map((id) => [id, docs[path].get(id)]));
    },

    readOne: async ({ parent, id }) => (await server.readByIds(parent, [id])).get(id) ?? null,
  };
  return server;
}
