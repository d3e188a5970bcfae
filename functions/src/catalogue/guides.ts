import { createHash } from 'node:crypto';
import { groupBy } from 'es-toolkit/array';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { digestOf, packDigest } from '@/domain/area';
import type { GuideDoc } from '@/domain/documents';
import { areaIdOf } from '@/domain/geo';
import { type Guide, packGuide, routesOf, unpackGuide } from '@/domain/guide';
import { Refusal } from '@/domain/refusal';
import { collection } from '../core/database';
import type { Writer } from './sources';

const VERSION_CHARS = 10;

/** The two packed copies of a crag: its guide document and its entry in its area. */
export function packedCopiesOf(guide: Guide) {
  const packed = packGuide(guide);
  const version = createHash('sha256').update(packed).digest('base64url').slice(0, VERSION_CHARS);
  return {
    cragId: guide.crag.id,
    guideDoc: { version, packed } satisfies GuideDoc,
    areaId: areaIdOf(guide.crag),
    entry: packDigest(digestOf(guide, version)),
  };
}
type PackedCopies = ReturnType<typeof packedCopiesOf>;

/** Writes single fields without reading the area, so that edits to neighbouring crags never conflict. */
function setAreaEntries(writer: Writer, areaId: string, crags: Record<string, string | FieldValue>) {
  writer.set(collection('areas').doc(areaId), { crags }, { merge: true });
}

export const leaveArea = (writer: Writer, areaId: string, cragId: string) =>
  setAreaEntries(writer, areaId, { [cragId]: FieldValue.delete() });

export function writePackedCopies(writer: Writer, copies: PackedCopies[]) {
  for (const { cragId, guideDoc } of copies) writer.set(collection('guides').doc(cragId), guideDoc);
  for (const [areaId, inArea] of Object.entries(groupBy(copies, (copy) => copy.areaId))) {
    setAreaEntries(writer, areaId, Object.fromEntries(inArea.map(({ cragId, entry }) => [cragId, entry])));
  }
}

/** A guide of over a megabyte leaves its long descriptions out, and a patch may make room for them again. */
async function restoreDescriptions(transaction: Transaction, guide: Guide) {
  const bare = routesOf(guide).filter(({ description }) => description === null);
  if (bare.length === 0) return;
  const stored = await transaction.getAll(...bare.map(({ id }) => collection('routes').doc(id)), {
    fieldMask: ['description'],
  });
  bare.forEach((route, index) => (route.description = stored[index]?.data()?.description ?? ''));
}

/**
 * Reads a crag's guide in a transaction. Change `guide` in place, make the same change to the source
 * documents, and call `save` after the transaction's last read. An unchanged guide is not written.
 */
export async function openGuide(transaction: Transaction, cragId: string) {
  const stored = (await transaction.get(collection('guides').doc(cragId))).data();
  if (!stored) throw new Refusal('This crag could not be found.');
  const guide = unpackGuide(stored.packed);
  const formerAreaId = areaIdOf(guide.crag);
  await restoreDescriptions(transaction, guide);

  const save = (): GuideDoc => {
    const copies = packedCopiesOf(guide);
    if (copies.guideDoc.version !== stored.version) writePackedCopies(transaction, [copies]);
    if (copies.areaId !== formerAreaId) leaveArea(transaction, formerAreaId, cragId);
    return copies.guideDoc;
  };
  return { guide, save };
}
