import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Opens a date or time field and answers for the phone's own picker, which runs in UTC. */
export async function pickDateTime(label, instant) {
  fireEvent.press(await screen.findByRole('button', { name: label }));
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(instant)));
    return;
  }
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(instant));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
