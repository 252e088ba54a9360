import type { Language } from '@walkboard/domain/language';
import escapeHtml from 'escape-html';

/** The HTML around one of `server/pages`. `body` is markup: the caller escapes what goes into it. */
export function pageShell(name: 'chat' | 'map', language: Language, title: string, body: string): string {
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
<meta name="robots" content="noindex"><title>${escapeHtml(title)}</title><link rel="icon" href="data:,">
<link rel="stylesheet" href="/pages/${name}/main.css"><script type="module" src="/pages/${name}/main.js"></script>
</head><body>${body}</body></html>`;
}
