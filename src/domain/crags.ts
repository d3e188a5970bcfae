import { z } from 'zod';
import { type Point, pointSchema } from './geo';
import { readGrade, unreadableGrade } from './grades';
import type { GuideCrag } from './guide';
import { idSchema, inWords, LIMITS, longText, nameSchema, photoKeySchema, wholeNumber } from './limits';
import { noticeSchema } from './notices';
import { Refusal } from './refusal';
import { kindOf, type RouteInput, routeInputSchema } from './routes';

export const cragInputSchema = pointSchema.extend({
  name: nameSchema,
  approachText: longText('The approach'),
  approachMinutes: wholeNumber('The walk', 0, 6000).nullable(),
  heroPhotoKey: photoKeySchema.nullable(),
});
export type CragInput = z.infer<typeof cragInputSchema>;

export const FIRST_WALL_NAME = 'Main Wall';
export const FIRST_SECTOR_NAME = 'Main sector';

export const newGuideCrag = (
  id: string,
  input: Point & { name: string } & Partial<CragInput>,
  stewardId?: string,
): GuideCrag => ({
  id,
  approachText: '',
  approachMinutes: null,
  heroPhotoKey: null,
  ...input,
  gateMode: 'approval',
  stewardIds: stewardId ? [stewardId] : [],
  notices: [],
  credit: null,
});

/** A route as it was typed, with its grade placed on the scale. */
export function routeFieldsOf({ grade: typed, ...fields }: RouteInput) {
  const grade = readGrade(typed, kindOf(fields.type));
  if (!grade) throw new Refusal(unreadableGrade(typed, kindOf(fields.type)));
  return { ...fields, gradeIndex: grade.index, gradeLabel: grade.label };
}

/** Refuses, by name, to take a crag that has `count` of these parts past its limit. */
export function expectRoom(parts: 'walls' | 'sectors' | 'routes' | 'notices', count: number, more = 1) {
  const limit = LIMITS[`${parts}PerCrag`];
  if (count + more > limit) throw new Refusal(`A crag can have at most ${inWords(limit)} ${parts}.`);
}

export const wallInputSchema = z.object({ name: nameSchema, topoPhotoKey: photoKeySchema.nullable() });

export const rejectionReasonSchema = longText('A reason').trim().min(1, 'Tell the author why.');

/** The sibling to stand in front of, or `null` for last. */
const beforeId = idSchema.nullable();

const edit = <Action extends string, Shape extends z.ZodRawShape>(action: Action, shape: Shape) =>
  z.object({ action: z.literal(action), ...shape });

/**
 * One change to a crag's guidebook. Updates carry only the changed fields and moves name a neighbour,
 * so that two stewards working at once keep each other's changes. New ids come from the device, so
 * that a retry adds nothing twice.
 */
export const cragEditSchema = z.discriminatedUnion('action', [
  edit('updateCrag', { changes: cragInputSchema.partial() }),
  edit('addWall', { wallId: idSchema, firstSectorId: idSchema, wall: wallInputSchema }),
  edit('updateWall', { wallId: idSchema, changes: wallInputSchema.partial() }),
  edit('moveWall', { wallId: idSchema, beforeId }),
  edit('removeWall', { wallId: idSchema }),
  edit('addSector', { sectorId: idSchema, wallId: idSchema, name: nameSchema }),
  edit('renameSector', { sectorId: idSchema, name: nameSchema }),
  edit('moveSector', { sectorId: idSchema, wallId: idSchema, beforeId }),
  edit('removeSector', { sectorId: idSchema }),
  // The only edit open to everyone: it stays pending unless a steward makes it.
  edit('addRoute', { routeId: idSchema, sectorId: idSchema, route: routeInputSchema }),
  edit('updateRoute', { routeId: idSchema, changes: z.object(routeInputSchema.shape).partial() }),
  edit('moveRoute', { routeId: idSchema, sectorId: idSchema, beforeId }),
  edit('removeRoute', { routeId: idSchema }),
  edit('approveRoute', { routeId: idSchema }),
  edit('rejectRoute', { routeId: idSchema, reason: rejectionReasonSchema }),
  edit('putNotice', { notice: noticeSchema }),
  edit('removeNotice', { noticeId: idSchema }),
]);
export type CragEdit = z.infer<typeof cragEditSchema>;
export type EditOf<Action> = Omit<Extract<CragEdit, { action: Action }>, 'action'>;
