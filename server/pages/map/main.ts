import type { MapReport, MapScene } from '@walkboard/domain/api/maps';
import { create, find } from '../dom';
import './style.css';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

function report(news: MapReport) {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(news));
  else parent.postMessage(news, '*');
}

async function start() {
  const container = find('main');
  const apikey = container.dataset.key;
  if (!apikey) return report({ type: 'noKey' });
  const src = `https://api-maps.yandex.ru/v3/?${new URLSearchParams({ apikey, lang: 'en_US' })}`;
  await new Promise((onload, onerror) => document.head.append(create('script', { src, onload, onerror })));
  await ymaps3.ready;
  // The clusterer extends Yandex's classes as it loads, so it cannot load before them.
  const { sceneDrawer } = await import('./sceneDrawer');
  const draw = sceneDrawer(container, (ids) => report({ type: 'picked', ids }));
  addEventListener('message', ({ source, data }: MessageEvent<{ scene?: MapScene } | null>) => {
    if (source !== parent || !data?.scene) return;
    Promise.resolve(data.scene).then(draw).catch(fail);
  });
  report({ type: 'ready' });
}

const fail = () => report({ type: 'failed' });

start().catch(fail);
