import type { Server } from '../server';
import type { UserKeys } from '../storage/keys';
import type { Shelf } from '../storage/shelf';

/** What each part of an account is built on. */
export interface AccountBase {
  userId: string;
  server: Server;
  shelf: Shelf;
  keys: UserKeys;
}
