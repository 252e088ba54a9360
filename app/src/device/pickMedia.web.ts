import { takenAtIn } from '@walkboard/domain/exif';
import { LARGEST_BYTES, PHOTO_SIDE, type MediaType } from '@walkboard/domain/media';
import { PALETTES } from '@/constants/theme';
import type { MediaSource, PickedFile } from './pickedFile';

const ACCEPTED: Record<MediaSource, string> = {
  camera: 'image/*',
  videoCamera: 'video/*',
  library: 'image/*,video/*,.heic,.heif,.mov',
};

/** Only the browsers of phones and tablets open a camera from a file input. */
export const hasCamera = () => matchMedia('(pointer: coarse)').matches;

/** A first guess. Desktops give a HEIC no type at all, so what is unknown goes to the server, which reads it. */
function typeOf({ type, name }: File): MediaType | null {
  if (type.startsWith('video/') || /\.(mov|mkv|3gp)$/i.test(name)) return 'video';
  return /^(image\/|application\/octet-stream|$)/.test(type) ? 'photo' : null;
}

async function resized(file: File): Promise<Blob> {
  const picture = await createImageBitmap(file);
  try {
    const scale = PHOTO_SIDE / Math.max(picture.width, picture.height);
    if (scale >= 1) return file;
    const canvas = new OffscreenCanvas(Math.round(picture.width * scale), Math.round(picture.height * scale));
    const pen = canvas.getContext('2d');
    if (!pen) return file;
    pen.fillStyle = PALETTES.light.white;
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  } finally {
    picture.close();
  }
}

export function pickedFileOf(file: File): PickedFile {
  return {
    name: file.name,
    async prepare() {
      const type = typeOf(file);
      if (!type || file.size === 0) return null;
      // What this browser cannot decode, such as a HEIC, goes as it is.
      const content = type === 'photo' ? await resized(file).catch(() => file) : file;
      const takenAt =
        type === 'photo' ? takenAtIn(await file.slice(0, LARGEST_BYTES.photo).arrayBuffer()) : undefined;
      const uri = URL.createObjectURL(content);
      return { uri, type, bytes: content.size, takenAt, release: () => URL.revokeObjectURL(uri) };
    },
  };
}

/** Not expo-image-picker, whose browser side fails a whole selection over one file with no type. */
export function pickMedia(source: MediaSource): Promise<PickedFile[] | 'denied'> {
  const input = document.body.appendChild(document.createElement('input'));
  Object.assign(input, {
    type: 'file',
    hidden: true,
    accept: ACCEPTED[source],
    multiple: source === 'library',
  });
  if (source !== 'library') input.setAttribute('capture', 'environment');
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], pickedFileOf));
      input.remove();
    };
    input.click();
  });
}
