import { LARGEST_BYTES, megabytesOf } from '@walkboard/domain/media';
import { earlierOf, type Instant } from '@walkboard/domain/time';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/Dialog';
import type { IconName } from '@/components/Icon';
import { showFailure } from '@/components/Toast';
import { useActionMenu } from '@/device/ActionMenu';
import { saveCopy } from '@/device/download';
import type { MediaSource, PickedFile, ReadyFile } from '@/device/pickedFile';
import { hasCamera, pickMedia } from '@/device/pickMedia';
import { useServerClock } from '@/hooks/api/media';
import { useFormats } from '@/hooks/useFormats';
import { useLayout } from '@/hooks/useLayout';

const SOURCES: { source: MediaSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'videoCamera', icon: 'videocam-outline' },
  { source: 'library', icon: 'images-outline' },
];

function useChooseSource(): () => Promise<MediaSource | undefined> {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const isDesktop = useLayout().isSplit && !hasCamera();
  const choices = SOURCES.map((each) => ({ ...each, label: t(`media.source.${each.source}`) }));
  return async () => (isDesktop ? 'library' : (await showMenu(t('media.add'), choices))?.source);
}

/** Gets photos and videos from the person, and hands each one that is within the limits to `keep`. */
export function useCapture() {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useServerClock();
  const chooseSource = useChooseSource();

  type Keep = (file: ReadyFile, capturedAt: Instant) => Promise<void>;

  /** Gives the reason if the file is not kept. */
  async function takeOne(picked: PickedFile, keep: Keep) {
    const file = await picked.prepare();
    if (!file) return t('media.wrongType');
    const limit = LARGEST_BYTES[file.type];
    if (file.bytes > limit)
      return t(`media.tooLarge.${file.type}`, {
        size: formats.number(megabytesOf(file.bytes)),
        limit: megabytesOf(limit),
      });
    await keep(file, earlierOf(file.takenAt ?? now(), now())).finally(file.release);
    return undefined;
  }

  /** What the camera has just made is in no library, so it is gone unless it is saved now. */
  async function explain(refusals: string[], onlyCopy: PickedFile | undefined) {
    const file = await onlyCopy?.prepare().catch(() => null);
    const buttons = file
      ? { confirmLabel: t('media.saveCopy'), cancelLabel: t('common.discard'), needsButton: true }
      : { confirmLabel: t('common.ok'), cancelLabel: null };
    const title = t('media.refused', { count: refusals.length });
    const agrees = await confirm({ title, message: refusals.join('\n\n'), ...buttons });
    if (file && agrees) await saveCopy(file.uri, t(`media.${file.type}`));
  }

  /** One bad file does not stop the others. Gives the number that were kept. */
  async function take(files: PickedFile[], keep: Keep, { fromCamera = false } = {}): Promise<number> {
    const refusals: string[] = [];
    for (const file of files) {
      const reason = await takeOne(file, keep).catch(() => t('media.notKept'));
      if (reason) refusals.push([file.name, reason].filter(Boolean).join('\n'));
    }
    if (refusals.length > 0) explain(refusals, fromCamera ? files[0] : undefined).catch(showFailure);
    return files.length - refusals.length;
  }

  async function pick(keep: Keep): Promise<number> {
    const source = await chooseSource();
    const picked = source ? await pickMedia(source) : [];
    // What was just taken is dated by the server's clock: its own stamp is the device's, which may be wrong.
    if (picked !== 'denied')
      return source === 'library'
        ? take(picked, keep)
        : take(picked, (file) => keep(file, now()), { fromCamera: true });
    const agrees = await confirm({
      title: t(source === 'library' ? 'media.denied.library' : 'media.denied.camera'),
      message: t('media.denied.why'),
      confirmLabel: t('media.denied.settings'),
    });
    if (agrees) await openSettings();
    return 0;
  }

  return { pick, take };
}
