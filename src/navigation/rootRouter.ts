import type { NavigationAction, ParamListBase, Router, StackNavigationState } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';

type Stack<Action extends NavigationAction> = Router<StackNavigationState<ParamListBase>, Action>;

const LEAVING = ['GO_BACK', 'POP', 'REPLACE'];

/** Where the root stack differs from the library's. */
export const rootRouter = <Action extends NavigationAction>(
  stack: Stack<Action>,
): Partial<Stack<Action>> => ({
  // A held link would otherwise open with nothing beneath it for Back to go to.
  getRehydratedState(state, options) {
    if (!options.routeNames.includes('Tabs') || state.stale === false || state.routes[0]?.name === 'Tabs') {
      return stack.getRehydratedState(state, options);
    }
    return stack.getRehydratedState({ routes: [{ name: 'Tabs' }, ...state.routes] }, options);
  },

  getStateForAction(state, action, options) {
    // After a slow save a form leaves itself, and not a screen that has since been opened over it.
    if (LEAVING.includes(action.type) && state.routes.some(({ key }) => key === action.source)) {
      return stack.getStateForAction(state, { ...action, target: state.key }, options);
    }
    // A link to another crag opens over this one, which may hold an unsent report.
    const top = state.routes[state.index];
    const { name, params }: { name?: string; params?: object } = action.payload ?? {};
    if (
      action.type === 'NAVIGATE' &&
      state.index > 0 &&
      name === top?.name &&
      !isEqual(params, top?.params)
    ) {
      return stack.getStateForAction(state, { ...action, type: 'PUSH' }, options);
    }
    return stack.getStateForAction(state, action, options);
  },
});
