// All that needs Reanimated or Gesture Handler, which are a quarter of the app's code. It is one module, since
// Metro would put what two lazy modules share into a bundle that loads at the start.
export { SwipeableRow } from '@/components/SwipeableRow';
export { WeekGrid } from '@/screens/calendar/WeekGrid';
export { Slides } from '@/screens/media/viewer/Slides';
