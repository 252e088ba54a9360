const escaped = (text: string) => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

/** A signed contract as a page to print. */
export function contractPage(
  parts: Record<'title' | 'bodyText' | 'signatureUrl' | 'signedBy', string>,
): string {
  return `<!doctype html>
<meta charset="utf-8">
<title>${escaped(parts.title)}</title>
<style>
  @page { margin: 20mm; }
  body { font: 11pt/1.5 system-ui, sans-serif; }
  h1 { font-size: 15pt; }
  main { white-space: pre-wrap; overflow-wrap: anywhere; }
  figure { margin: 10mm 0 0; break-inside: avoid; }
  img { display: block; max-width: 100%; height: 35mm; object-fit: contain; border-bottom: 1px solid; }
</style>
<h1>${escaped(parts.title)}</h1>
<main>${escaped(parts.bodyText)}</main>
<figure><img alt="" src="${escaped(parts.signatureUrl)}"><figcaption>${escaped(parts.signedBy)}</figcaption></figure>`;
}
