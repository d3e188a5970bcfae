/** What Firestore holds. Times are epoch milliseconds, except where the rules need a server timestamp. */
import type { Ascent } from './ascents';
import type { ChallengeInput } from './challenges';
import type { Day } from './days';
import type { Point } from './geo';
import type { GuideCrag } from './guide';
import { type Character, type Preferences, saveKeyOf, type SaveTarget } from './people';
import type { ReportInput } from './reports';
import type { RouteFacts, RouteStamp, RouteStatus } from './routes';
import type { NameSearchFields } from './search';
import type { CrewFacts, MembershipStatus, Role, Team } from './teams';

interface ServerTime {
  toMillis(): number;
}

export interface UserDoc extends Preferences {
  email: string;
  createdAt: number;
  /** Counts changes to the logbook, so that a device reads only what it has not seen. */
  logRevision: number;
  /** Once set, the account can do nothing but finish its deletion. */
  deleting: boolean;
}

export interface PushTokenDoc {
  token: string;
  createdAt: number;
}

/** Something that happened which the user may want to hear of. Crew sends come from the feeds instead. */
export type AlertDoc = { actorId: string; createdAt: number } & (
  | ({ kind: 'joinRequested' | 'joinApproved'; teamName: string } & Team)
  | { kind: 'routeSubmitted' | 'routeApproved' | 'routeRejected'; route: RouteStamp }
);

export interface AscentDoc extends Ascent {
  userId: string;
  revision: number;
}

/** Tells other devices of a deletion, and stops a late replay from bringing the ascent back. */
export interface DeletedAscentDoc {
  revision: number;
}

export interface SaveDoc extends SaveTarget {
  userId: string;
  createdAt: number;
}

export interface CragDoc extends GuideCrag, NameSearchFields {
  createdBy: string | null;
  createdAt: number;
}

export interface WallDoc {
  id: string;
  cragId: string;
  name: string;
  topoPhotoKey: string | null;
  order: number;
}

export interface SectorDoc {
  id: string;
  wallId: string;
  name: string;
  order: number;
}

export interface RouteDoc extends RouteFacts, NameSearchFields {
  description: string;
  order: number;
  status: RouteStatus;
  rejectionReason: string | null;
  ratingSum: number;
  ratingCount: number;
  createdBy: string | null;
  createdAt: number;
}

/** A climber's latest rating of a route. */
export interface RatingDoc {
  userId: string;
  rating: number;
}

/** A climber's open project. Whether it is recent enough is judged on reading. */
export interface ProjectingDoc {
  userId: string;
  date: Day;
}

export interface AreaDoc {
  /** Packed digests by crag id, so that one crag is written without reading the others. */
  crags: Record<string, string>;
}

export interface GuideDoc {
  /** A hash of `packed`. */
  version: string;
  packed: string;
}

export interface PlaceDoc extends Point, NameSearchFields {
  id: string;
  name: string;
  /** Tells namesakes apart. May be empty. */
  region: string;
}

export interface MembershipDoc extends Team {
  userId: string;
  role: Role;
  status: MembershipStatus;
  /** When the request was made or, once active, when it was granted. */
  createdAt: number;
  /** Set for someone who was removed and has not been approved since: an open gate stays shut to them. */
  needsApproval: boolean;
}

export interface CrewDoc extends CrewFacts, NameSearchFields {
  createdAt: number;
}

/** What a crew sees of an ascent. */
export interface CrewLogDoc extends RouteStamp, Pick<Ascent, 'id' | 'style' | 'date' | 'createdAt'> {
  userId: string;
}

export interface ReportDoc extends ReportInput {
  cragId: string;
  userId: string;
  createdAt: ServerTime;
}

export interface ChallengeDoc extends ChallengeInput {
  id: string;
  organizerId: string | null;
  code: string;
  routes: RouteStamp[];
  entrantCount: number;
  createdAt: number;
}

export interface EntryDoc {
  challengeId: string;
  userId: string;
  joinedAt: number;
  completedRouteIds: string[];
  /** The length of `completedRouteIds`, which the standings are ordered by. */
  completedCount: number;
}

export interface FeedbackDoc {
  userId: string;
  text: string;
  screenshotKey: string | null;
  createdAt: ServerTime;
}

/** The collections that the app can reach. Each `*` stands for a parent's id. */
export interface Collections {
  users: UserDoc;
  'users/*/pushTokens': PushTokenDoc;
  'users/*/alerts': AlertDoc;
  /** By ascent id. */
  'users/*/deletedAscents': DeletedAscentDoc;
  /** By user id. */
  characters: Character;
  ascents: AscentDoc;
  saves: SaveDoc;
  crags: CragDoc;
  'crags/*/walls': WallDoc;
  'crags/*/sectors': SectorDoc;
  routes: RouteDoc;
  /** By user id. Only the server reads them. */
  'routes/*/ratings': RatingDoc;
  /** By user id. */
  'routes/*/projecting': ProjectingDoc;
  /** By three-character geohash. */
  areas: AreaDoc;
  /** By crag id. */
  guides: GuideDoc;
  places: PlaceDoc;
  memberships: MembershipDoc;
  crews: CrewDoc;
  /** By ascent id. */
  'crews/*/feed': CrewLogDoc;
  /** Each member's open projects. */
  'crews/*/projects': CrewLogDoc;
  reports: ReportDoc;
  challenges: ChallengeDoc;
  entries: EntryDoc;
  feedback: FeedbackDoc;
}

export type ParentId<Path> = Path extends `${string}/*/${string}` ? [parentId: string] : [];

export const collectionPath = (path: string, parentId = '') => path.replace('*', parentId);

/** Ids made of their parts, so that a document is unique and the rules can find it without a query. */
export const docIds = {
  save: (userId: string, target: SaveTarget) => `${userId}_${saveKeyOf(target)}`,
  membership: ({ teamKind, teamId }: Team, userId: string) => `${teamKind}_${teamId}_${userId}`,
  /** One per climber and crag, overwritten: that is how the rules hold the 30 minutes. */
  report: (cragId: string, userId: string) => `${cragId}_${userId}`,
  entry: (challengeId: string, userId: string) => `${challengeId}_${userId}`,
  crewProject: (routeId: string, userId: string) => `${routeId}_${userId}`,
};
