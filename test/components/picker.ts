import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import { ActionSheetIOS, Platform } from 'react-native';
import { press } from './phone';

/** Puts a file where the picker leaves its own, and gives its address. */
export function cachedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

/** Presses a button that adds files, and chooses `source` in the sheet that it opens. */
export async function chooseSource(button, source) {
  if (Platform.OS === 'android') {
    await press(button);
    return act(async () => fireEvent.press(screen.getByText(source)));
  }
  const sheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
  await press(button);
  const [{ options }, answer] = sheet.mock.lastCall;
  await act(async () => answer(options.indexOf(source)));
}

/** As `chooseSource`, with the system's picker then handing over `assets`. */
export async function addFiles(button, source, assets) {
  const picker = source === 'Choose from library' ? Picker.launchImageLibraryAsync : Picker.launchCameraAsync;
  picker.mockResolvedValueOnce({ assets });
  await chooseSource(button, source);
}
