import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle, setGestureState } from 'react-native-reanimated';
import { around } from './phone';

/** Gesture Handler's `TouchEventType`, which it does not export. */
const TOUCHES = { down: 1, move: 2 };

const viewsAround = (element, prop) =>
  around(element, ({ type, props }) => typeof type === 'string' && props[prop]);

/** A pan that has no test id, as in a library's own component. */
export const panAround = (element) =>
  around(element, ({ props }) => props.gesture?.handlerName === 'PanGestureHandler')[0].props.gesture;

export const perform = (gesture, events) => act(async () => fireGestureHandler(gesture, events));

/** A pan or pinch that begins, goes as far as `event` says, and is let go there. */
export const stroke = (gesture, event, start = {}) =>
  perform(gesture, [
    { ...start, state: State.BEGAN },
    { velocityX: 0, ...start, state: State.ACTIVE },
    { ...start, ...event, state: State.ACTIVE },
    { velocityX: 0, ...start, ...event, state: State.END },
  ]);

/** Reports a size to the nearest view around `element` that asks for one. */
export const layOut = (element, size) =>
  act(async () => fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } }));

/** How the nearest animated view around `element` is moved and scaled. */
export const transformOf = (element) =>
  Object.assign({}, ...getAnimatedStyle(viewsAround(element, 'jestAnimatedStyle')[0]).transform);

/** A finger comes down on `element`, rests, and moves off. Tells whether a manual gesture took it. */
export function restAndMove(gesture, element, restMs) {
  for (const view of viewsAround(element, 'onStartShouldSetResponderCapture').reverse())
    view.props.onStartShouldSetResponderCapture({ nativeEvent: { touches: [] } });
  const touch = (eventType, absoluteX) =>
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
      handlerTag: gesture.handlerTag,
      eventType,
      pointerType: PointerType.TOUCH,
      allTouches: [{ absoluteX, absoluteY: 0 }],
    });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  touch(TOUCHES.down, 0);
  clock.mockReturnValue(restMs);
  touch(TOUCHES.move, 10);
  clock.mockRestore();
  return setGestureState.mock.lastCall[1] === State.ACTIVE;
}

/** The plain functions that a worklet calls. Under Jest such a call works; on a phone it ends the app. */
export function plainCallsOf(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, held]) => {
    if (held?.__workletHash) return plainCallsOf(held);
    const isCalled = new RegExp(`(?<![\\w.])${name}(\\?\\.)?\\(`).test(worklet.__initData.code);
    return isCalled && name !== 'scheduleOnRN' ? [name] : [];
  });
}
