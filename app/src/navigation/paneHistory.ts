import type { NavigationAction, ParamListBase, Router, TabNavigationState } from '@react-navigation/native';

/** The params that open something in a tab's right pane. */
const PANE_PARAMS = ['customerId', 'jobId'];

function panesOpen({ routes, index }: TabNavigationState<ParamListBase>): number {
  const params = Object.entries(routes[index]?.params ?? {});
  return params.filter(([name, value]) => value && PANE_PARAMS.includes(name)).length;
}

/** Makes opening a pane a step in the history, so that Back closes it, as it closes the same thing on a phone. */
export function paneHistory<State extends TabNavigationState<ParamListBase>, Action extends NavigationAction>(
  tabs: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(before, action, options) {
      const after = tabs.getStateForAction(before, action, options);
      if (action.type !== 'SET_PARAMS' || after?.stale !== false) return after;
      const opened = panesOpen(after) - panesOpen(before);
      const latest = after.history.slice(-1);
      if (opened > 0) return { ...after, history: [...before.history, ...latest] };
      const wasOpenedHere = after.history.at(-2)?.key === latest[0]?.key;
      if (opened < 0 && wasOpenedHere)
        return { ...after, history: [...after.history.slice(0, -2), ...latest] };
      return after;
    },
  };
}
