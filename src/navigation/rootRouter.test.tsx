import { CommonActions, StackActions, StackRouter } from '@react-navigation/native';
import { rootRouter } from './rootRouter';

const options = { routeNames: ['Tabs', 'Form', 'Inbox', 'Crag'], routeParamList: {}, routeGetIdList: {} };

function after(action, ...screens) {
  const routes = [{ name: 'Tabs' }, ...screens].map((route) => ({ ...route, key: route.name }));
  const router = rootRouter(StackRouter({}));
  return router
    .getStateForAction(router.getRehydratedState({ routes }, options), action, options)
    .routes.map(({ name, params }) => params?.cragId ?? name);
}

test.each([
  [CommonActions.goBack(), ['Tabs', 'Inbox']],
  [StackActions.pop(), ['Tabs', 'Inbox']],
  [StackActions.replace('Crag'), ['Tabs', 'Crag', 'Inbox']],
])('a covered form leaves itself by %j', (action, screens) => {
  expect(after({ ...action, source: 'Form' }, { name: 'Form' }, { name: 'Inbox' })).toEqual(screens);
});

test.each([
  ['another crag opens over it', 'owl', ['Tabs', 'heron', 'owl']],
  ['the same crag opens nothing', 'heron', ['Tabs', 'heron']],
])('at a crag, a link to %s', (_, cragId, screens) => {
  const heron = { name: 'Crag', params: { cragId: 'heron' } };
  expect(after(CommonActions.navigate('Crag', { cragId }), heron)).toEqual(screens);
});
