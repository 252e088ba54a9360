import escapeHtml from 'escape-html';

const STYLE = `:root { color-scheme: light dark } body { font: 16px/1.5 system-ui; max-width: 40rem; margin: 1rem auto; padding: 0 1rem }
  article { border: 1px solid #8886; border-radius: 12px; padding: .5rem 1rem; margin: 1rem 0; overflow-wrap: anywhere }
  p { white-space: pre-wrap; margin: .25rem 0 } label { display: grid; flex: 1 1 9rem } input { min-width: 0 }
  form { display: flex; flex-wrap: wrap; align-items: end; gap: .5rem; margin: .5rem 0 }
  input, button { font: inherit; padding: .4rem .6rem } iframe { width: calc(100% + 2rem); height: 60vh; margin: 0 -1rem; border: 0 }`;

/** A page of one of the stand-ins. With `live`, it reloads itself. */
export function devPage(title: string, body: string, live = false): string {
  const refresh = live ? '<meta http-equiv="refresh" content="3">' : '';
  return `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">${refresh}
    <title>${title}</title><style>${STYLE}</style>${body}`;
}

/** One mail or text, with links that can be followed. */
export function devCard(title: string, address: string, text: string): string {
  const linked = escapeHtml(text).replace(/https?:\/\/\S+/g, '<a href="$&" target="_blank">$&</a>');
  return `<article><b>${escapeHtml(title)}</b><br><small>${escapeHtml(address)}</small><p>${linked}</p></article>`;
}
