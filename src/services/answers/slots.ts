import { z } from 'zod';
import { challengeInputSchema } from '@/domain/challenges';
import { crewLogSchema } from '@/domain/crewFeed';
import type { ChallengeDoc, MembershipDoc } from '@/domain/documents';
import { characterSchema } from '@/domain/people';
import type { Score } from '@/domain/placings';
import { routeStampSchema } from '@/domain/routes';
import {
  type CrewFacts,
  crewInputSchema,
  membershipStatusSchema,
  roleSchema,
  teamSchema,
} from '@/domain/teams';

const memberships: z.ZodType<MembershipDoc[]> = z.array(
  teamSchema.extend({
    userId: z.string(),
    role: roleSchema,
    status: membershipStatusSchema,
    createdAt: z.number(),
    needsApproval: z.boolean(),
  }),
);

const crew: z.ZodType<CrewFacts> = crewInputSchema.extend({ id: z.string(), memberCount: z.int() });

const challenge: z.ZodType<ChallengeDoc> = challengeInputSchema.safeExtend({
  id: z.string(),
  organizerId: z.string().nullable(),
  code: z.string(),
  routes: z.array(routeStampSchema),
  entrantCount: z.int(),
  createdAt: z.number(),
});

const score: z.ZodType<Score> = z.object({ userId: z.string(), completedCount: z.int() });

/** The user has one answer of each of these kinds. */
export const OWN_KINDS = {
  memberships,
  challenges: z.array(z.object({ challenge, joined: z.boolean() })),
};

/** What the device keeps of the server's answers. A kind's name is the end of its storage key. */
export const KINDS = {
  ...OWN_KINDS,
  // By crew id.
  crews: crew.nullable(),
  portraits: memberships,
  rosters: memberships,
  feeds: z.array(crewLogSchema),
  projects: z.array(crewLogSchema),
  // By challenge id.
  leaders: z.array(score),
  // By user id.
  characters: characterSchema.nullable(),
};
export type Kind = keyof typeof KINDS;

/** What only a crew's members may see. */
export const MEMBERS_ONLY: Kind[] = ['portraits', 'rosters', 'feeds', 'projects'];

/** The place of one answer. */
export interface Slot<Value> {
  kind: Kind;
  id: string;
  schema: z.ZodType<Value>;
}

export const OWN = '';

const SCHEMAS: { [Named in Kind]: z.ZodType<z.infer<(typeof KINDS)[Named]>> } = KINDS;

export const slotOf = <Named extends Kind>(kind: Named, id = OWN): Slot<z.infer<(typeof KINDS)[Named]>> => ({
  kind,
  id,
  schema: SCHEMAS[kind],
});
