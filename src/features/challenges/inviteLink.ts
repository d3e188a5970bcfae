import { codeSchema } from '@/domain/codes';
import { linkTo } from '@/lib/links';

const PREFIX = linkTo('challenge/');

export const inviteLinkFor = (code: string) => PREFIX + code;

/** The code in a scanned or pasted link, or `null` when the text is anything but one of our invitations. */
export const codeInLink = (text: string): string | null =>
  text.startsWith(PREFIX) ? (codeSchema.safeParse(text.slice(PREFIX.length)).data ?? null) : null;
