import { useEffect, useEffectEvent, useRef } from 'react';
import Pad from 'signature_pad';
import { useColors } from '@/hooks/useColors';
import type { SignaturePadProps } from './SignaturePad';

/** It has no use for `onDrawing`: signature_pad itself keeps touches on the canvas from scrolling the page. */
export function SignaturePad({ onChange }: SignaturePadProps) {
  const { black, white } = useColors();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const report = useEffectEvent(onChange);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const pad = new Pad(canvas, { penColor: black, backgroundColor: white });
    pad.addEventListener('endStroke', () => report(pad.toDataURL()));

    // Sizing a canvas wipes it, so the strokes are drawn again.
    const resizing = new ResizeObserver(() => {
      const strokes = pad.toData();
      canvas.width = canvas.offsetWidth * devicePixelRatio;
      canvas.height = canvas.offsetHeight * devicePixelRatio;
      canvas.getContext('2d')?.scale(devicePixelRatio, devicePixelRatio);
      pad.fromData(strokes);
    });
    resizing.observe(canvas);
    return () => {
      resizing.disconnect();
      pad.off();
    };
  }, [black, white]);

  return <canvas ref={canvasRef} style={{ width: '100%', height: '100%', cursor: 'crosshair' }} />;
}

export function signatureUri(picture: string): string {
  return picture;
}
