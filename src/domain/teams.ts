import { z } from 'zod';
import { idSchema, nameSchema } from './limits';
import { Refusal } from './refusal';

/** Crags and crews are both teams, with one mechanism for members, roles and the gate. */
export const teamSchema = z.object({ teamKind: z.enum(['crag', 'crew']), teamId: idSchema });
export type Team = z.infer<typeof teamSchema>;

export const gateModeSchema = z.enum(['open', 'approval']);
export type GateMode = z.infer<typeof gateModeSchema>;

export const roleSchema = z.enum(['steward', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const membershipStatusSchema = z.enum(['requested', 'active', 'removed']);
export type MembershipStatus = z.infer<typeof membershipStatusSchema>;

export const crewInputSchema = z.object({
  name: nameSchema,
  cragId: idSchema.nullable(),
  gateMode: gateModeSchema,
});
export type CrewInput = z.infer<typeof crewInputSchema>;

/** What screens know of a crew. */
export interface CrewFacts extends CrewInput {
  id: string;
  memberCount: number;
}

export const teamChangeSchema = z.discriminatedUnion('action', [
  // By the climber. `leave` also withdraws a request.
  z.object({ action: z.enum(['join', 'leave']) }),
  // By a steward.
  z.object({ action: z.enum(['approve', 'refuse', 'remove']), userId: idSchema }),
  z.object({ action: z.literal('setRole'), userId: idSchema, role: roleSchema }),
  z.object({ action: z.literal('setGate'), gateMode: gateModeSchema }),
  crewInputSchema.omit({ gateMode: true }).extend({ action: z.literal('editCrew') }),
  // By a crew's only member, who as its last steward cannot leave.
  z.object({ action: z.literal('dissolve') }),
]);
export type TeamChange = z.infer<typeof teamChangeSchema>;

/** Where a climber stands with a team. A stranger has no standing: `undefined`. */
export interface TeamStanding {
  role: Role;
  status: MembershipStatus;
  needsApproval: boolean;
}
export type StandingChange = Exclude<TeamChange, { action: 'setGate' | 'editCrew' | 'dissolve' }>;

export const admittedAs = (role: Role): TeamStanding => ({ role, status: 'active', needsApproval: false });

export const isActiveSteward = (standing: TeamStanding | null | undefined) =>
  standing?.status === 'active' && standing.role === 'steward';

const REMOVED: TeamStanding = { role: 'member', status: 'removed', needsApproval: true };

/** What a change does to the climber whom it is about. Making the same change again does nothing more. */
export function standingAfter(
  change: StandingChange,
  standing: TeamStanding | undefined,
  gateMode: GateMode,
): TeamStanding | undefined {
  const status = standing?.status;
  const needsApproval = standing?.needsApproval ?? false;
  // Asking and withdrawing must not wipe out a removal.
  const outside = needsApproval ? REMOVED : undefined;

  switch (change.action) {
    case 'join':
      if (status === 'active') return standing;
      if (gateMode === 'open' && !needsApproval) return admittedAs('member');
      return { role: 'member', status: 'requested', needsApproval };
    case 'leave':
      return outside;
    case 'approve':
      if (status === 'active') return standing;
      if (status !== 'requested') throw new Refusal('That request is no longer waiting.');
      return admittedAs('member');
    case 'refuse':
      if (status === 'active') throw new Refusal('That request has already been approved.');
      return outside;
    case 'remove':
      return standing && REMOVED;
    case 'setRole':
      if (status !== 'active') throw new Refusal('Only a member can be given a role.');
      return admittedAs(change.role);
  }
}
