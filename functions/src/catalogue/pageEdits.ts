/** Edits to the crag's own document: its details and its notices. */
import { expectRoom } from '@/domain/crags';
import { kmBetween } from '@/domain/geo';
import type { GuideCrag } from '@/domain/guide';
import type { Notice } from '@/domain/notices';
import { nameSearchFields } from '@/domain/search';
import { collection } from '../core/database';
import { type Editing } from './editing';

const SAME_WEATHER_KM = 2;

export function updateCrag({ transaction, guide: { crag } }: Editing, changes: Partial<GuideCrag>) {
  const movedKm = kmBetween(crag, { ...crag, ...changes });
  if (movedKm > SAME_WEATHER_KM) transaction.delete(collection('weather').doc(crag.id));
  Object.assign(crag, changes);
  transaction.update(collection('crags').doc(crag.id), { ...changes, ...nameSearchFields(crag.name) });
}

export function putNotice(editing: Editing, notice: Notice) {
  const { notices } = editing.guide.crag;
  const index = notices.findIndex(({ id }) => id === notice.id);
  if (index < 0) expectRoom('notices', notices.length);
  updateCrag(editing, { notices: index < 0 ? [...notices, notice] : notices.with(index, notice) });
}

export function removeNotice(editing: Editing, noticeId: string) {
  updateCrag(editing, { notices: editing.guide.crag.notices.filter(({ id }) => id !== noticeId) });
}
