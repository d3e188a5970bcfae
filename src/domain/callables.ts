import { z } from 'zod';
import { type Ascent, ascentInputSchema } from './ascents';
import { challengeInputSchema } from './challenges';
import { codeSchema, emailSchema } from './codes';
import { cragEditSchema, cragInputSchema } from './crags';
import type { ChallengeDoc, GuideDoc } from './documents';
import { idSchema, LIMITS } from './limits';
import type { Character } from './people';
import { crewInputSchema, type MembershipStatus, teamChangeSchema, teamSchema } from './teams';
import type { Forecast } from './weather';

/** What each Cloud Function takes. The app and the server both check their input against this table. */
export const CALLABLE_INPUTS = {
  requestCode: z.object({ email: emailSchema }),
  // A used code works again only with the same `retryKey`, a secret that the device makes up.
  verifyCode: z.object({ email: emailSchema, code: codeSchema, retryKey: z.uuid().optional() }),
  changeAscent: z.discriminatedUnion('action', [
    z.object({ action: z.literal('put'), userId: idSchema, ascent: ascentInputSchema }),
    z.object({ action: z.literal('delete'), userId: idSchema, ascentId: idSchema }),
  ]),
  createCrag: z.object({ cragId: idSchema, crag: cragInputSchema }),
  editCrag: z.object({ cragId: idSchema, edit: cragEditSchema }),
  createCrew: z.object({ crewId: idSchema, crew: crewInputSchema }),
  changeTeam: z.object({ team: teamSchema, change: teamChangeSchema }),
  saveChallenge: z.object({ challengeId: idSchema, challenge: challengeInputSchema }),
  findChallenge: z.object({ code: codeSchema }),
  joinChallenge: z.object({ code: codeSchema }),
  getWeather: z.object({ cragIds: z.array(idSchema).min(1).max(LIMITS.idsPerQuery) }),
  claimPushToken: z.object({ tokenId: idSchema }),
  deleteAccount: z.object({}),
} satisfies Record<keyof CallableResults, z.ZodType>;

export interface AscentOutcome {
  /** The ascent as it now stands, or `null` when it is deleted, here or on another device. */
  ascent: Ascent | null;
  character: Character;
  /** The logbook's revision that this call made, or `null` for a replay that changed nothing. */
  revision: number | null;
}

export interface Invitation {
  challenge: ChallengeDoc;
  /** The leading few, for their avatars. */
  entrantIds: string[];
  joined: boolean;
}

export interface CallableResults {
  requestCode: null;
  verifyCode: { token: string };
  changeAscent: AscentOutcome;
  createCrag: { guide: GuideDoc };
  editCrag: { guide: GuideDoc };
  createCrew: null;
  /** The caller's own standing afterwards. */
  changeTeam: { status: MembershipStatus | null };
  saveChallenge: { challenge: ChallengeDoc };
  findChallenge: Invitation;
  joinChallenge: Invitation;
  /** By crag id: the newest forecast there is, however old. A crag that never had one is left out. */
  getWeather: Record<string, Forecast>;
  claimPushToken: null;
  /** The feedback screenshots, which only the device's `MediaStore` can remove. */
  deleteAccount: { photoKeys: string[] };
}

export type CallableName = keyof CallableResults;
export type CallableInput<Name extends CallableName> = z.infer<(typeof CALLABLE_INPUTS)[Name]>;

/** The `details` of a callable's error when it is a definite refusal. Any other error is temporary. */
export const refusalDetailsSchema = z.object({ refusal: z.string() });
