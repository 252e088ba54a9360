/** An element that the server's HTML for this page always holds. */
export function find<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, within: ParentNode = document) {
  const found = within.querySelector(tag);
  if (!found) throw new Error(`The page has no <${tag}>.`);
  return found;
}

/** Text goes in through properties, so it can never become markup. */
export function create<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
) {
  return Object.assign(document.createElement(tag), properties);
}
