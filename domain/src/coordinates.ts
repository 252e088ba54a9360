export interface Coordinates {
  lat: number;
  lng: number;
}

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const DEGREES = String.raw`([-+]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*'(?:\s*(${NUMBER})\s*")?)?)?`;
const pairOf = (angle: string) => new RegExp(String.raw`^${angle}[\s,;]+${angle}$`, 'i');
/** Each angle gives six groups: a side before it, sign, degrees, minutes, seconds, and a side after. O is oeste. */
const PAIRS = [pairOf(String.raw`()${DEGREES}\s?([NSEWO]?)`), pairOf(String.raw`([NSEWO])\s?${DEGREES}()`)];

function angleOf([before = '', sign, degrees, minutes = '0', seconds = '0', after = '']: (
  string | undefined
)[]) {
  const side = (before + after).toUpperCase();
  const isValid = Number(minutes) < 60 && Number(seconds) < 60;
  const size = isValid ? Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600 : NaN;
  const rounded = Number(size.toFixed(7));
  return { side, value: sign === '-' || /[SWO]/.test(side) ? 0 - rounded : rounded };
}

function fromPair(text: string, isLngFirst = false): Coordinates | null {
  const bare = text.replace(/^[\s([]+|[\s)\]]+$/g, '');
  // "40,7128, -74,0060" has decimal commas, and "40,74" is two whole numbers.
  const dotted = /\.|^[^\s;]*$/.test(bare) ? bare : bare.replace(/(\d),(\d)/g, '$1.$2');
  const groups = PAIRS.map((pair) => pair.exec(dotted)).find(Boolean);
  if (!groups) return null;
  const [first, second] = [angleOf(groups.slice(1, 7)), angleOf(groups.slice(7))];
  const [lat, lng] = isLngFirst || /[EWO]/.test(first.side) ? [second, first] : [first, second];
  if (/[EWO]/.test(lat.side) || /[NS]/.test(lng.side)) return null;
  return Math.abs(lat.value) <= 90 && Math.abs(lng.value) <= 180 ? { lat: lat.value, lng: lng.value } : null;
}

const POINT = String.raw`(-?${NUMBER})[,+ ]+(-?${NUMBER})(?![+ ]*[a-z\d.])`;
/** Where links hold a point. The pin comes first, since the middle of the view can be streets away from it. */
const LINK_POINTS = [
  String.raw`.*!3d(-?${NUMBER})!4d(-?${NUMBER})`,
  String.raw`[?&](?:q|query|coordinate|destination|daddr|pt|\w+\[point\])=(?:loc:)?${POINT}`,
  `/(?:search|place)/${POINT}`,
  `(?:[?&]ll=|/@|^geo:(?!0,0))${POINT}`,
].map((source) => new RegExp(source, 'i'));

function fromLink(link: string): Coordinates | null {
  const decoded = link.replace(/%[2-5][\da-f]/gi, decodeURIComponent);
  const point = LINK_POINTS.map((pattern) => pattern.exec(decoded)).find(Boolean);
  const isYandex = /^https?:\/\/([\w-]+\.)*yandex\./i.test(link);
  return point ? fromPair(`${point[1]} ${point[2]}`, isYandex) : null;
}

/**
 * A point as people paste it: a decimal pair, degrees with minutes and seconds, or a Google, Apple, Yandex
 * or geo: link. Null if it holds none, as a shortened link does not.
 */
export function parseCoordinates(pasted: string): Coordinates | null {
  const link = /(?:https?:\/\/|geo:|www\.)\S+/i.exec(pasted)?.[0];
  if (link) return fromLink(link);
  return fromPair(
    pasted
      .replace(/\s+/g, ' ')
      .replace(/[−–]/g, '-')
      .replace(/[º˚]/g, '°')
      .replace(/[′’]/g, "'")
      .replace(/[″”]|''/g, '"'),
  );
}
