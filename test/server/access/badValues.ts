import { z } from 'zod';
import { formOf } from '../../../dev/apiClient';

const cursorOf = (...values) => Buffer.from(JSON.stringify(values)).toString('base64url');
const NIL = '00000000-0000-0000-0000-000000000000';

/** Values that a schema may well take, and that a handler is unlikely to expect. */
// prettier-ignore
const ODD_VALUES = [
  undefined, null, true, false, [], 0, -1, 0.001, 1e-7, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308,
  ' ', `'"\\%_ {x} $1 & | ! :* <b>`, '🚚\u202e',
];
// prettier-ignore
const ODD_FORMS = [
  NIL, '2000-01-01', '2099-12-31', '2028-02-29', '2027-03-14', '00:00', '02:30', '23:59',
  '2000-01-01T00:00:00+23:59', '2099-12-31T23:59:59.999999999-23:59', '0000-01-01T00:00:00+01:00',
  '9999-12-31T23:59:59-23:59',
];

const BAD_CURSORS = [cursorOf('\0'), cursorOf('x', 'y'), cursorOf(1e308, 0.5), cursorOf('x', 'y', 'z'), '%'];
const BAD_TIMES = ['2027-02-30', '2027-02-30T09:00:00Z', '2027-06-01T09:00:00', '24:00', '1e3'];

/** Values that must be refused, by the field's declared type. A query or a form carries only text. */
function wrongValuesFor(path, { type: types, format, pattern }, route) {
  const [type] = [types].flat();
  const isJson = path[0] === 'body' && !route.upload;
  return [
    'x'.repeat(path[0] === 'query' ? 20_000 : 250_000),
    // A customer's text is never refused for what it holds.
    ...(route.path === '/sms/incoming' && path.at(-1) === 'text' ? [] : ['a\0b']),
    ...(isJson ? [type === 'string' ? 7 : '7', [[{}]], '\ud800'] : []),
    ...(['number', 'integer'].includes(type) ? [1e300, -1e300] : []),
    ...(format || pattern ? BAD_TIMES : []),
    ...(path.at(-1) === 'cursor' ? BAD_CURSORS : []),
  ];
}

export function withValue(holder, [key, ...rest], value) {
  const copy = typeof key === 'number' ? [...(holder ?? [])] : { ...holder };
  copy[key] = rest.length > 0 ? withValue(copy[key], rest, value) : value;
  return copy;
}

function* walk({ anyOf, ...plain }, path) {
  const schema = anyOf?.[0] ?? plain;
  if (path.length > 1) yield { path, schema };
  if (schema.items) yield* walk(schema.items, [...path, 0]);
  for (const [name, inner] of Object.entries(schema.properties ?? {})) yield* walk(inner, [...path, name]);
}

/** Every field that a route declares, nested ones too, with its wrong values and the odd ones that it takes. */
export function fieldsOf(route, valid) {
  return Object.entries({ query: route.query, body: route.body ?? route.upload }).flatMap(([part, rules]) => {
    const declared = rules ? z.toJSONSchema(rules, { io: 'input', unrepresentable: 'any' }) : {};
    return [...walk(declared, [part])].map(({ path, schema }) => {
      const { minimum, maximum, maxLength = 0, pattern, enum: choices = [] } = schema;
      const longest = Array.from({ length: maxLength }, (_, at) =>
        String.fromCharCode(0x4e00 + ((at * at) % 9973)),
      ).join('');
      const edges = new Set([
        ...ODD_VALUES,
        ...(pattern ? ODD_FORMS : []),
        minimum,
        maximum,
        longest,
        ...choices,
      ]);
      return {
        path,
        isId: schema.format === 'uuid',
        wrong: wrongValuesFor(path, schema, route),
        odd: [...edges].filter((value) => rules.safeParse(withValue(valid, path, value)[part]).success),
      };
    });
  });
}

export const BROKEN_JSON = [
  ...['{"name":', '[]', '7', '{"__proto__":{"role":"owner"}}', '\0', '['.repeat(50_000) + ']'.repeat(50_000)]
    .concat(JSON.stringify({ padding: 'x'.repeat(1_100_000) }))
    .map((content) => ({ type: 'application/json', content })),
  { type: 'text/plain', content: '{}' },
  { type: 'application/x-www-form-urlencoded', content: 'name=x' },
  { content: formOf({ name: 'x' }, new Blob(['x'])) },
];

export async function brokenUploads({ body, file }) {
  const whole = new Response(formOf(body, file));
  const type = whole.headers.get('content-type');
  const bytes = Buffer.from(await whole.arrayBuffer());
  const twoFiles = formOf(body, file);
  twoFiles.append('file', file, 'second');
  const manyFields = Object.fromEntries(Array.from({ length: 50 }, (_, at) => [`field${at}`, 'x']));
  return [
    { type: 'application/json', content: JSON.stringify(body) },
    { type: 'multipart/form-data', content: bytes },
    { type: 'multipart/form-data; boundary=other', content: bytes },
    ...[0, 60, bytes.length - 200, bytes.length - 10].map((end) => ({
      type,
      content: bytes.subarray(0, end),
    })),
    { content: new FormData() },
    { content: twoFiles },
    { content: formOf({ ...body, ...manyFields }, file) },
    ...[new Blob([]), new Blob(['<svg/>']), file.slice(0, 100)].map((bad) => ({
      content: formOf(body, bad),
    })),
  ];
}
