import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

export async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Sends the app to the `background`, or makes it `active` again. */
export const setAppState = (state) => act(async () => AppState.change(state));

/** The element and those that hold it, as far as they fit, from the inside out. */
export function around(element, fits) {
  const outer = element.parent ? around(element.parent, fits) : [];
  return fits(element) ? [element, ...outer] : outer;
}

/** Raises the keyboard under a `KeyboardAvoidingView` that fills a phone, and gives the view that makes room. */
export async function raiseKeyboard(avoiding, height) {
  const room = avoiding.findByType('View');
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(async () => room.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () =>
    DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 844 - height, height } }),
  );
  return room;
}

/** A test of what only one system has. */
export const testOn = (system) => (Platform.OS === system ? test : () => undefined);
