import { z } from 'zod';
import { idSchema, nameSchema } from './limits';

/** Crags and crews are both teams, with one mechanism for members, roles and the gate. */
export const teamSchema = z.object({ teamKind: z.enum(['crag', 'crew']), teamId: idSchema });
export type Team = z.infer<typeof teamSchema>;

export const gateModeSchema = z.enum(['open', 'approval']);
export type GateMode = z.infer<typeof gateModeSchema>;

const roleSchema = z.enum(['steward', 'member']);
export type Role = z.infer<typeof roleSchema>;

export type MembershipStatus = 'requested' | 'active' | 'removed';

export const teamChangeSchema = z.discriminatedUnion('action', [
  // By the climber. `leave` also withdraws a request.
  z.object({ action: z.enum(['join', 'leave']) }),
  // By a steward.
  z.object({ action: z.enum(['approve', 'refuse', 'remove']), userId: idSchema }),
  z.object({ action: z.literal('setRole'), userId: idSchema, role: roleSchema }),
  z.object({ action: z.literal('setGate'), gateMode: gateModeSchema }),
]);
export type TeamChange = z.infer<typeof teamChangeSchema>;

export const crewInputSchema = z.object({
  name: nameSchema,
  cragId: idSchema.nullable(),
  gateMode: gateModeSchema,
});
export type CrewInput = z.infer<typeof crewInputSchema>;
