import { useWindowDimensions } from 'react-native';

const RAIL_FROM = 900;
const TABLET_SHORT_SIDE = 600;

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const hasRail = width >= RAIL_FROM;
  return { hasRail, isSplit: hasRail || Math.min(width, height) >= TABLET_SHORT_SIDE };
}
