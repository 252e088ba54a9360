/* eslint-disable react-hooks/purity -- The rule takes a gesture's callbacks for part of rendering. */
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Less than a scroll view's own slop, so that a drag is recognised first. */
const DRAG_SLOP = 5;
/** A finger rests this long on a block to lift it. A mouse needs no rest. */
const HOLD_MS = 250;
const SWIPE_SLOP = 20;
const SWIPE_DISTANCE = 64;
const FLICK_SPEED = 500;
/** A browser sends a click this soon after the gesture that the same press made. */
const CLICK_MS = 100;

interface Handlers {
  width: number;
  onTurn: (weeks: number) => void;
  onLift: () => void;
  onAim: (x: number, y: number) => void;
  onDrop: (x: number, y: number, wasReleased: boolean) => void;
}

/** The swipe and the drag. Both belong to the whole grid, since a block's own row may be recycled in mid-drag. */
export function useGridGestures({ width, onTurn, onLift, onAim, onDrop }: Handlers) {
  const isOnBlock = useSharedValue(false);
  const down = useSharedValue({ x: 0, y: 0, at: 0 });
  const pointer = useSharedValue({ x: 0, y: 0 });
  const slide = useSharedValue(0);
  const isActive = useSharedValue(false);
  const endedAt = useSharedValue(0);

  function end() {
    'worklet';
    isActive.set(false);
    endedAt.set(Date.now());
  }

  const drag = Gesture.Pan()
    .withTestId('block-drag')
    .manualActivation(true)
    .onTouchesDown(({ allTouches: [touch] }) => {
      if (touch) down.set({ x: touch.absoluteX, y: touch.absoluteY, at: Date.now() });
    })
    .onTouchesMove(({ allTouches: [touch], pointerType }, state) => {
      const { x, y, at } = down.get();
      if (!touch || isActive.get() || Math.hypot(touch.absoluteX - x, touch.absoluteY - y) < DRAG_SLOP)
        return;
      if (isOnBlock.get() && (pointerType === PointerType.MOUSE || Date.now() - at >= HOLD_MS))
        state.activate();
      else state.fail();
    })
    .onStart(({ x, y }) => {
      isActive.set(true);
      pointer.set({ x, y });
      scheduleOnRN(onLift);
    })
    .onUpdate(({ x, y }) => {
      pointer.set({ x, y });
      scheduleOnRN(onAim, x, y);
    })
    .onEnd(({ x, y }, wasReleased) => {
      end();
      scheduleOnRN(onDrop, x, y, wasReleased);
    });

  const swipe = Gesture.Pan()
    .withTestId('week-swipe')
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onStart(() => isActive.set(true))
    .onUpdate(({ translationX }) => slide.set(translationX))
    .onEnd(({ translationX, velocityX }, wasReleased) => {
      end();
      const weeks = -Math.sign(translationX);
      const isFlick = -weeks * velocityX > FLICK_SPEED;
      if (wasReleased && (isFlick || Math.abs(translationX) > SWIPE_DISTANCE)) {
        slide.set(weeks * width);
        scheduleOnRN(onTurn, weeks);
      }
      slide.set(withTiming(0, { duration: 220 }));
    });

  return {
    gesture: Gesture.Race(drag, swipe),
    weekStyle: useAnimatedStyle(() => ({ transform: [{ translateX: slide.get() }] })),
    ghostStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: pointer.get().x }, { translateY: pointer.get().y }],
    })),
    /** Tells whether the press that is beginning is on a block that can be dragged. */
    arm: (isArmed: boolean) => isOnBlock.set(isArmed),
    holdsBlock: () => isOnBlock.get() && Date.now() - down.get().at >= HOLD_MS,
    followsGesture: () => isActive.get() || Date.now() - endedAt.get() < CLICK_MS,
  };
}
