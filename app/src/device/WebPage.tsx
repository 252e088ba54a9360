import { useImperativeHandle, useRef, type Ref } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

export interface WebPageProps {
  url: string;
  title: string;
  /** `post` hands data to the page, as a `message` event. */
  ref: Ref<{ post: (data: object) => void }>;
  onMessage: (data: unknown) => void;
  onError: () => void;
}

/** One of our server's pages, inside a screen. Links in it open in the phone's browser. */
export function WebPage({ url, title, ref, onMessage, onError }: WebPageProps) {
  const view = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    post: (data) => view.current?.injectJavaScript(`postMessage(${JSON.stringify(data)}, '/'); true;`),
  }));
  return (
    <WebView
      ref={view}
      aria-label={title}
      source={{ uri: url }}
      nestedScrollEnabled
      onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
      onError={onError}
      onHttpError={onError}
      // The system may end the page's process in the background. Only iOS can use the same view again.
      onContentProcessDidTerminate={() => view.current?.reload()}
      onRenderProcessGone={onError}
      onOpenWindow={({ nativeEvent }) => void Linking.openURL(nativeEvent.targetUrl)}
    />
  );
}
