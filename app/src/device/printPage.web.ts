let frame: HTMLIFrameElement | undefined;

/** From a frame of its own, so that the app around it stays off the paper. Its load event waits for its pictures. */
export async function printPage(html: string): Promise<void> {
  // Some browsers return from print() while still reading the frame, so it stays until the next one.
  frame?.remove();
  const added = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  added.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame = document.body.appendChild(added);
  await new Promise((resolve) => added.addEventListener('load', resolve));
  added.contentWindow?.print();
}
