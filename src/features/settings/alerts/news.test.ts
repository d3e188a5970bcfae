import { newsOfAlert, newsOfPush } from './news';

const crew = { teamKind: 'crew', teamId: 'owls' };
const crag = { teamKind: 'crag', teamId: 'heron' };
const route = { cragId: 'heron', routeId: 'dipper' };

test.each([
  [{ kind: 'joinRequested', ...crew }, 'joinRequests', 'Team', crew],
  [{ kind: 'joinApproved', ...crew }, 'joinRequests', 'CrewPage', { crewId: 'owls' }],
  [{ kind: 'joinApproved', ...crag }, 'joinRequests', 'Team', crag],
  [{ kind: 'routeSubmitted', route }, 'routeDecisions', 'RouteInbox', { cragId: 'heron' }],
  [{ kind: 'routeApproved', route }, 'routeDecisions', 'Route', route],
  [{ kind: 'routeRejected', route }, 'routeDecisions', 'Route', route],
])('%j obeys %s and opens %s', (alert, topic, name, params) => {
  expect(newsOfAlert('id', alert)).toMatchObject({ topic, destination: { name, params } });
});

const pushed = (data) => newsOfPush('id', { title: '', body: '', data, tapped: true });

test.each(['crews', 'crew/owls', 'crag/heron', 'crag/heron/route/dipper'])('a push can open %s', (path) => {
  expect(pushed({ topic: 'crewSends', path }).destination).toEqual({ path: `/${path}` });
});

test.each([
  'https://example.com/crews',
  '//example.com',
  'crew/../settings',
  'settings/delete-account',
  'crews?x=1',
  '',
])('a push cannot open “%s”', (path) => {
  expect(pushed({ topic: 'crewSends', path })).toBeNull();
});

test.each([null, 'crews', { path: 'crews' }, { topic: 'offers', path: 'crews' }])(
  'a push with the data %j is dropped',
  (data) => {
    expect(pushed(data)).toBeNull();
  },
);
