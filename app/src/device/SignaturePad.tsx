import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { useColors } from '@/hooks/useColors';

export interface SignaturePadProps {
  /** After each stroke, all that is drawn as a PNG data URL. Empty if the pad has lost its drawing. */
  onChange: (picture: string) => void;
  /** While a finger is down, so that the page can hold still. */
  onDrawing: (drawing: boolean) => void;
}

const ONLY_THE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

/** Fills its parent. To clear it, give it a new key. */
export function SignaturePad({ onChange, onDrawing }: SignaturePadProps) {
  const { black, white } = useColors();
  const pad = useRef<SignatureViewRef>(null);

  function endStroke() {
    onDrawing(false);
    pad.current?.readSignature();
  }

  return (
    <SignatureCanvas
      ref={pad}
      penColor={black}
      backgroundColor={white}
      webStyle={ONLY_THE_CANVAS}
      nestedScrollEnabled
      onBegin={() => onDrawing(true)}
      onEnd={endStroke}
      onOK={onChange}
      // iOS may end the web view's process in the background, and it then loads again, blank.
      onLoadEnd={() => onChange('')}
    />
  );
}

/** An address from which the outbox can take the picture. */
export function signatureUri(picture: string): string {
  const file = new File(Paths.cache, `${randomUUID()}.png`);
  file.create();
  file.write(picture.slice(picture.indexOf(',') + 1), { encoding: 'base64' });
  return file.uri;
}
