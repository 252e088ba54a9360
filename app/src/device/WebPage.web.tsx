import { useEffect, useImperativeHandle, useRef } from 'react';
import type { WebPageProps } from './WebPage';

export function WebPage({ url, title, ref, onMessage }: WebPageProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({ post: (data) => frame.current?.contentWindow?.postMessage(data, url) }));
  useEffect(() => {
    const hear = ({ source, data }: MessageEvent) =>
      source === frame.current?.contentWindow && onMessage(data);
    addEventListener('message', hear);
    return () => removeEventListener('message', hear);
  }, [onMessage]);
  return <iframe ref={frame} src={url} title={title} style={{ flex: 1, border: 0 }} />;
}
