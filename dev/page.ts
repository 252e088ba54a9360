const STYLE = `:root { color-scheme: light dark } body { font: 16px/1.5 system-ui; max-width: 40rem; margin: 1rem auto; padding: 0 1rem }
  article { border: 1px solid #8886; border-radius: 12px; padding: .5rem 1rem; margin: 1rem 0 } p { white-space: pre-wrap; margin: .25rem 0 }
  input, button { font: inherit; padding: .4rem .6rem; margin: .25rem 0 } iframe { width: 100%; height: 60vh; border: 0 }`;

/** A page of one of the stand-ins. With `live`, it reloads itself. */
export function devPage(title: string, body: string, live = false): string {
  const refresh = live ? '<meta http-equiv="refresh" content="3">' : '';
  return `<!doctype html><meta charset="utf-8">${refresh}<title>${title}</title><style>${STYLE}</style>${body}`;
}
