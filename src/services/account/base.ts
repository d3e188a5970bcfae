import type { Server } from '../server';
import type { UserKeys } from '../storage/keys';
import type { Shelf } from '../storage/shelf';

export interface UserShelf {
  shelf: Shelf;
  keys: UserKeys;
}

/** What each part of an account is built on. */
export interface AccountBase extends UserShelf {
  userId: string;
  server: Server;
}
