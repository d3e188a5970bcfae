import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { pleasantLook } from '@/domain/look';
import { characterSchema, FIRST_PREFERENCES, preferencesSchema, saveTargetSchema } from '@/domain/people';
import type { UserShelf } from './base';

const profileSchema = z.object({
  email: z.string(),
  preferences: preferencesSchema,
  character: characterSchema,
  saves: saveTargetSchema.array(),
});
export type Profile = z.infer<typeof profileSchema>;

/** Stands in until the server's first answer, so that logging never has to wait for it. */
export const UNKNOWN_PROFILE: Profile = {
  email: '',
  preferences: FIRST_PREFERENCES,
  character: { displayName: 'Climber', look: pleasantLook(() => 0.4), equipped: [], xp: 0, level: 1 },
  saves: [],
};

/** The address comes with the server's first answer, and is kept on the device from then on. */
export const isProfileKnown = ({ email }: Pick<Profile, 'email'>) => email !== UNKNOWN_PROFILE.email;

/** The device's copy of the user's small documents, as the server last had them. */
export async function openProfile({ shelf, keys }: UserShelf) {
  const [stored = UNKNOWN_PROFILE] = await shelf.read([keys.profile], profileSchema);
  const state = createStore<Profile>(() => stored);
  state.subscribe((profile) => void shelf.cache({ [keys.profile]: profile }));
  return state;
}
export type ProfileStore = Awaited<ReturnType<typeof openProfile>>;
