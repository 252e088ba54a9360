import type { NavigationAction, ParamListBase, Router, TabNavigationState } from '@react-navigation/native';
import { panesOpenIn } from './panes';

const panesOpen = ({ routes, index }: TabNavigationState<ParamListBase>) =>
  panesOpenIn(routes[index]?.params).length;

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
      const earlier = after.history.slice(0, -1);
      // A pane that came with a link has no step to take back.
      for (let closed = -opened; closed > 0 && earlier.at(-1)?.key === latest[0]?.key; closed--)
        earlier.pop();
      return opened < 0 ? { ...after, history: [...earlier, ...latest] } : after;
    },
  };
}
