import { takenAtOf } from '@walkboard/domain/exif';
import { PHOTO_SIDE } from '@walkboard/domain/media';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { failedWith } from './nativeError';
import type { MediaSource, PickedFile, ReadyFile } from './pickedFile';

/** Keeps a recording in full HD under the limit. It is in no library, so a refused one would be gone. */
const LONGEST_RECORDING_SECONDS = 80;

export const hasCamera = () => true;

/** Unasked, iOS hands over HEIC and HEVC, which most browsers cannot show. */
const COMPATIBLE: Picker.ImagePickerOptions = {
  exif: true,
  preferredAssetRepresentationMode: Picker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  videoExportPreset: Picker.VideoExportPreset.H264_1920x1080,
};

async function resized(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured once it is upright: the picker's width and height may be those of a photo lying on its side.
  const whole = await context.renderAsync();
  context.resize(whole.width > whole.height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  const small = await context.renderAsync();
  const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  for (const held of [whole, small, context]) held.release();
  return saved.uri;
}

async function prepare(asset: Picker.ImagePickerAsset): Promise<ReadyFile> {
  const type = asset.type === 'video' ? 'video' : 'photo';
  const isLarge = type === 'photo' && Math.max(asset.width, asset.height) > PHOTO_SIDE;
  // A photo that cannot be resized here still goes, and the server resizes it.
  const uri = isLarge ? await resized(asset.uri).catch(() => asset.uri) : asset.uri;
  // The picker's own `fileSize` can be missing.
  return { uri, type, bytes: new File(uri).size, takenAt: takenAtOf(asset.exif ?? {}) };
}

function launch(source: MediaSource) {
  return source === 'library'
    ? Picker.launchImageLibraryAsync({
        ...COMPATIBLE,
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        orderedSelection: true,
      })
    : Picker.launchCameraAsync({
        ...COMPATIBLE,
        mediaTypes: [source === 'camera' ? 'images' : 'videos'],
        videoMaxDuration: LONGEST_RECORDING_SECONDS,
      });
}

export async function pickMedia(source: MediaSource): Promise<PickedFile[] | 'denied'> {
  const permission =
    source === 'library'
      ? await Picker.requestMediaLibraryPermissionsAsync()
      : await Picker.requestCameraPermissionsAsync();
  if (!permission.granted) return 'denied';

  try {
    const { assets } = await launch(source);
    return (assets ?? []).map((asset) => ({ name: asset.fileName ?? '', prepare: () => prepare(asset) }));
  } catch (error) {
    // Before Android 10 the camera also asks for storage as it opens.
    if (failedWith(error, 'ERR_USER_REJECTED_PERMISSIONS')) return 'denied';
    throw error;
  }
}
