import type { mapRoutes } from '@walkboard/domain/api/maps';
import escapeHtml from 'escape-html';
import type { Handlers } from '../http/handlers';
import { pageShell } from '../http/pageShell';

const YANDEX =
  'https://api-maps.yandex.ru https://*.api-maps.yandex.ru https://*.maps.yandex.net https://yastatic.net';

export const mapHandlers: Handlers<typeof mapRoutes> = {
  getMapPage({ services: { settings }, reply }) {
    // Only this page may reach Yandex, whose vector engine needs eval and workers.
    const policy = [
      `default-src 'self' data: blob: ${YANDEX}`,
      `script-src 'self' 'unsafe-eval' ${YANDEX}`,
      `style-src 'self' 'unsafe-inline' blob: ${YANDEX}`,
      `worker-src data: blob: ${YANDEX}`,
      `frame-ancestors 'self' ${new URL(settings.PUBLIC_URL).hostname}:*`,
    ];
    reply.header('content-security-policy', policy.join('; '));
    return Promise.resolve(
      pageShell('map', 'en', 'Map', `<main data-key="${escapeHtml(settings.YANDEX_MAPS_KEY ?? '')}"></main>`),
    );
  },
};
