import { groupBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { AlertDoc, CrewLogDoc } from '@/domain/documents';
import type { Preferences } from '@/domain/people';
import type { Team } from '@/domain/teams';
import type { PushMessage } from '@/services/ports';

const topicSchema = z.enum(['joinRequests', 'routeDecisions', 'crewSends']);
type Topic = z.infer<typeof topicSchema>;

export const SWITCH_OF = {
  joinRequests: 'notifyJoinRequests',
  routeDecisions: 'notifyRouteDecisions',
  crewSends: 'notifyCrewSends',
} as const satisfies Record<Topic, keyof Preferences>;

export type Destination =
  | { name: 'Team'; params: Team }
  | { name: 'CrewPage'; params: { crewId: string } }
  | { name: 'RouteInbox'; params: { cragId: string } }
  | { name: 'Route'; params: { cragId: string; routeId: string } }
  | { path: string };

/** One event to tell the user of, wherever it came from. */
export interface News {
  id: string;
  topic: Topic;
  /** A climber, whose name then leads into `body`, or a ready title. */
  from: { userId: string } | { title: string };
  body: string;
  destination: Destination;
  /** Called once it has been shown, or turned away by its switch. */
  onDone?: () => void;
}

/** News that leads to one screen: the oldest, which is told, and the rest. */
export type Story = [told: News, ...rest: News[]];

export const storiesOf = (waiting: News[]): Story[] =>
  Object.values(groupBy(waiting, ({ destination }) => JSON.stringify(destination))).flatMap(
    ([told, ...rest]): Story[] => (told ? [[told, ...rest]] : []),
  );

function tell(alert: AlertDoc): Pick<News, 'topic' | 'body' | 'destination'> {
  if ('teamId' in alert) {
    const { kind, teamKind, teamId, teamName } = alert;
    return {
      topic: 'joinRequests',
      body: kind === 'joinRequested' ? `asks to join ${teamName}` : `welcomed you to ${teamName}`,
      destination:
        kind === 'joinApproved' && teamKind === 'crew'
          ? { name: 'CrewPage', params: { crewId: teamId } }
          : { name: 'Team', params: { teamKind, teamId } },
    };
  }
  const { cragId, cragName, routeId, routeName } = alert.route;
  const topic = 'routeDecisions';
  if (alert.kind === 'routeSubmitted') {
    return {
      topic,
      body: `submitted ${routeName} at ${cragName}`,
      destination: { name: 'RouteInbox', params: { cragId } },
    };
  }
  return {
    topic,
    body: `${alert.kind === 'routeApproved' ? 'approved' : 'turned down'} your route ${routeName}`,
    destination: { name: 'Route', params: { cragId, routeId } },
  };
}

export const newsOfAlert = (id: string, alert: AlertDoc): News => ({
  id,
  from: { userId: alert.actorId },
  ...tell(alert),
});

export const newsOfSend = (crewId: string, { id, userId, routeName, cragName }: CrewLogDoc): News => ({
  id,
  topic: 'crewSends',
  from: { userId },
  body: `sent ${routeName} at ${cragName}`,
  destination: { name: 'CrewPage', params: { crewId } },
});

/** A push comes from outside, so it may open only these pages, none of which acts by itself. */
const PUSH_PATHS = /^(crews|crew\/[\w-]{1,64}|crag\/[\w-]{1,64}(\/route\/[\w-]{1,64})?)$/;
const pushDataSchema = z.object({ topic: topicSchema, path: z.string().regex(PUSH_PATHS) });

/** `null` for a message that is not one of ours. */
export function newsOfPush(id: string, { title, body, data }: PushMessage): News | null {
  const parsed = pushDataSchema.safeParse(data).data;
  return parsed
    ? { id, topic: parsed.topic, from: { title }, body, destination: { path: `/${parsed.path}` } }
    : null;
}
