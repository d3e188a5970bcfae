import { z } from 'zod';
import type { Choice } from '@/services/account/choices';

const schema = z.object({
  enabled: z.boolean(),
  /** Names this phone's token document for as long as the server may hold one. */
  tokenId: z.string().nullable(),
});

/** Push is chosen for each phone, since each has its own permission and token. */
export const PUSH_CHOICE: Choice<z.infer<typeof schema>> = {
  name: 'push',
  schema,
  initial: { enabled: false, tokenId: null },
};
