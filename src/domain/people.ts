import { z } from 'zod';
import { GEAR } from './gear';
import { BOULDER_SYSTEMS, ROUTE_SYSTEMS } from './grades';
import { idSchema, longText, nameSchema, photoKeySchema } from './limits';
import { lookSchema } from './look';

/** The part of `users/{userId}` that its owner writes. */
export const preferencesSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  gradeSystemRoute: z.enum(ROUTE_SYSTEMS),
  gradeSystemBoulder: z.enum(BOULDER_SYSTEMS),
  notifyJoinRequests: z.boolean(),
  notifyRouteDecisions: z.boolean(),
  notifyCrewSends: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type Units = Preferences['units'];

export const FIRST_PREFERENCES: Preferences = {
  units: 'metric',
  gradeSystemRoute: 'french',
  gradeSystemBoulder: 'font',
  notifyJoinRequests: true,
  notifyRouteDecisions: true,
  notifyCrewSends: true,
};

/** The part of `characters/{userId}` that its owner writes. */
export const appearanceSchema = z.object({
  displayName: nameSchema,
  look: lookSchema,
  equipped: z.array(z.enum(GEAR.map((piece) => piece.id))),
});
export type Appearance = z.infer<typeof appearanceSchema>;

/** `characters/{userId}`: all that other climbers can see of a user. */
export const characterSchema = appearanceSchema.extend({ xp: z.int(), level: z.int() });
export type Character = z.infer<typeof characterSchema>;

export const saveTargetSchema = z.object({
  targetType: z.enum(['crag', 'route']),
  targetId: idSchema,
  /** The crag whose guide holds the target, so that it can be kept offline. */
  cragId: idSchema,
});
export type SaveTarget = z.infer<typeof saveTargetSchema>;

export const saveKeyOf = ({ targetType, targetId }: Omit<SaveTarget, 'cragId'>) =>
  `${targetType}_${targetId}`;

export const feedbackSchema = z.object({
  text: longText('Feedback').trim().min(1, 'Write a few words first.'),
  screenshotKey: photoKeySchema.nullable(),
});
