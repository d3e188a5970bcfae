import { partition } from 'es-toolkit/array';
import type { MembershipDoc } from '@/domain/documents';
import { countOf } from '@/lib/format';

type Member = Pick<MembershipDoc, 'userId' | 'role'>;

export type RosterLine = { key: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'request'; request: MembershipDoc }
  | { kind: 'member'; member: Member }
);

const headed = (noun: string, lines: RosterLine[], title = countOf(lines.length, noun)): RosterLine[] =>
  lines.length > 0 ? [{ kind: 'heading', key: noun, title }, ...lines] : [];

const memberLine = (member: Member): RosterLine => ({
  kind: 'member',
  key: `member ${member.userId}`,
  member,
});
const requestLine = (request: MembershipDoc): RosterLine => ({
  kind: 'request',
  key: `request ${request.userId}`,
  request,
});

/** Requests, stewards and the other members, each under a heading. */
export function rosterLines(requests: MembershipDoc[], members: Member[], hasMore: boolean): RosterLine[] {
  const [stewards, others] = partition(members, ({ role }) => role === 'steward');
  return [
    ...headed('request', requests.map(requestLine)),
    ...headed('steward', stewards.map(memberLine)),
    ...headed('other member', others.map(memberLine), hasMore ? 'The other members' : undefined),
  ];
}

/** The head of a roster, which cannot be counted or sorted by role until the rest arrives. */
export const firstLines = (members: Member[]): RosterLine[] => [
  { kind: 'heading', key: 'first', title: 'Members' },
  ...members.map(memberLine),
];
