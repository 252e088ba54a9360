import { useNavigationState } from '@react-navigation/native';
import { useLayout } from '@/hooks/useLayout';
import { useLinkParams } from './useLinkParams';

/** The params that open a pane of a split tab. A later one lies over an earlier one. */
const PANE_PARAMS = ['list', 'customerId', 'personId', 'truckId', 'jobId'];

/** The params that go with a pane when it closes. */
const PARAMS_WITHIN: Record<string, string | undefined> = { list: 'month', jobId: 'section' };

const closing = (panes: string[]) =>
  Object.fromEntries(
    [...panes, ...panes.flatMap((pane) => PARAMS_WITHIN[pane] ?? [])].map((name) => [name, undefined]),
  );

export const NO_PANES = closing(PANE_PARAMS);

export function panesOpenIn(params: object = {}): string[] {
  const filled = Object.entries(params).filter(([, value]) => value);
  return PANE_PARAMS.filter((pane) => filled.some(([name]) => name === pane));
}

/** Whether what is picked here opens beside its list, and not on a screen of its own. */
export function useHasPanes(): boolean {
  const isTab = useNavigationState((state) => state.type) === 'tab';
  return useLayout().isSplit && isTab;
}

/** Closes the pane on top, if one is open. */
export function useClosePane(): () => void {
  const [params, setParams] = useLinkParams();
  const top = panesOpenIn(params).slice(-1);
  return () => void (top.length > 0 && setParams(closing(top)));
}
