import fc from 'fast-check';
import { raw } from './requests';

const wrongTypes = [
  undefined,
  null,
  true,
  7,
  'sept',
  [],
  [null],
  { toString: 1, length: 1e9 },
  raw('['.repeat(50_000) + ']'.repeat(50_000)),
];
const numbers = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308, raw('1e999')];
const texts = [
  '',
  ' ',
  'a\0b',
  'a\ud800',
  '__proto__',
  `'"\\%_&|!:*(<$1`,
  '🙂\u202e\r\n',
  'ß'.repeat(40),
];
const escapes = ['%', '%ff', '%ed%a0%80'].map(raw);
const numerals = ['0', '-1', '1,5', '2147483648', '9'.repeat(15), '9'.repeat(400), 'NaN'];
const dates = [
  '0000-01-01',
  '2999-02-30',
  '2999-12-31',
  '31/12/99999',
  'infinity',
  '0000-01-01T00:00:00Z',
  '2999-06-30T23:59:60Z',
  '9999-12-31T23:59:59Z',
  '9999-12-31T23:59:59-23:59',
];
const byName = [
  [/date|deadline|until|startsAt|year/i, dates],
  [/cursor|after|grade|amount|minutes|credits|msisdn|identifier|mark|scale|rank/, numerals],
  [/country/, ['ZZ', 'AQ']],
  [/identifier|email/, ['@', 'a@xn--.example', 'é@é.é', '+800 1234 5678']],
];

const branchesOf = schema => (schema.anyOf ?? schema.oneOf)?.flatMap(branchesOf) ?? [schema];
const tagsOf = ({ const: tag, enum: tags = tag ? [tag] : [] }) => tags;
const around = bound => (bound === undefined ? [] : [bound - 1, bound, bound + 1]);

/** What the schema allows at its edges, and what lies just beyond them. */
function edgesOf(schema, valid) {
  const { minimum, maximum, maxLength, maxItems, pattern, format, type } = schema;
  return [
    ...tagsOf(schema),
    ...(/number|integer/.test(type) ? [...numbers, ...around(minimum), ...around(maximum)] : []),
    ...around(maxLength).map(length => '€'.repeat(length)),
    ...around(maxItems)
      .slice(1)
      .map(length => Array(length).fill(valid?.[0])),
    ...(pattern && !format ? fc.sample(fc.stringMatching(new RegExp(pattern)), 3) : []),
    ...(maxLength ? fc.sample(fc.string({ unit: 'binary', maxLength }), 2) : []),
  ];
}

const filesLike = file => [
  'not a file',
  new File([], ''),
  new File([file.slice(0, 300)], file.name),
  ...['a\0.jpg', '../..', 'a'.repeat(5000)].map(name => new File([file], name)),
];

function oddValues(schema, valid, path, ids) {
  if (valid instanceof File) return [undefined, ...filesLike(valid)];
  const branches = branchesOf(schema);
  const inJson = path[0] === 'body';
  const named = byName.flatMap(([name, values]) => (name.test(path.at(-1)) ? values : []));
  return new Set([
    ...(inJson ? wrongTypes : [undefined, ...escapes]),
    ...branches.flatMap(branch => edgesOf(branch, valid)),
    ...(branches.some(({ type = 'string' }) => type.includes('string'))
      ? [...texts, ...named]
      : []),
    ...(path[1] !== 'items' && /^[\da-f-]{36}$/.test(valid) ? ids : []),
  ]);
}

/** Of a union's objects, the one whose first field has this value's tag. */
function branchFor(schema, value) {
  const branches = branchesOf(schema);
  const isTagged = ({ properties = {} }) =>
    Object.entries(properties)
      .slice(0, 1)
      .some(([name, tag]) => tagsOf(tag).includes(value[name]));
  return branches.find(isTagged) ?? branches[0];
}

/**
 * Copies of `valid` that differ from it in one place, for each place that the schema describes.
 * Each is `{ changed, path, value }`. An id is also swapped for each of `ids`, and a field that is
 * in `swept` was tried in another form of the request.
 */
export function* mutationsOf(schema, valid, { ids, swept }, parents = []) {
  const { properties = {}, items } = branchFor(schema, valid);
  for (const [key, field] of items ? [[0, items]] : Object.entries(properties)) {
    const path = [...parents, key];
    const put = value => Object.assign(items ? [] : {}, valid, { [key]: value });
    if (!swept.has(field) && !/^(query|form)$/.test(path.join()))
      for (const value of oddValues(field, valid[key], path, ids))
        yield { changed: put(value), path, value };
    swept.add(field);
    if (valid[key] instanceof Object)
      for (const inner of mutationsOf(field, valid[key], { ids, swept }, path))
        yield { ...inner, changed: put(inner.changed) };
  }
}

/** The tags of the unions under a schema, such as the kinds of sync work. */
export function unionTags(schema) {
  const branches = branchesOf(schema);
  const objects = branches.flatMap(({ properties }) =>
    properties ? [Object.values(properties)] : [],
  );
  const inner = [...objects.flat(), ...branches.flatMap(({ items }) => items ?? [])];
  return [
    ...(objects.length > 1 ? objects.flatMap(([tag]) => tagsOf(tag)) : []),
    ...inner.flatMap(unionTags),
  ];
}
