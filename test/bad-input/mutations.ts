import { unique } from '@huoyuan/domain/collections';
import fc from 'fast-check';
import { z } from 'zod';

const WRONG_TYPES = [undefined, null, true, 1, 'x', [], {}];

const ODD_TEXTS = [
  '',
  ' \n\u3000',
  'a\0b',
  '\ud83d',
  '__proto__',
  `'"<%_\\{$1😀\u202e`,
  '9'.repeat(20),
];

const ODD_BY_FORMAT = {
  uuid: [
    '',
    'a\0b',
    '00000000-0000-0000-0000-000000000000',
    '0190A1B2-C3D4-7E5F-8A9B-0C1D2E3F4A5B',
  ],
  date: ['0000-01-01', '2027-02-30', '9999-12-31'],
  'date-time': ['0000-01-01T00:00:00+23:59', '2027-02-30T24:00:00Z', '9999-12-31T23:59:59-23:59'],
};

/** The last two are too large for PostgreSQL's `integer`. */
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, 1e308];

const SAMPLES_PER_PATTERN = 8;

/** Longer lists take seconds, and each feature tests its own limit. */
const LONGEST_LIST = 300;

const optionsOf = (schema) => schema.anyOf ?? schema.oneOf;
const choicesOf = (schema) => ('const' in schema ? [schema.const] : schema.enum);

/** Texts that pass a pattern, so that they reach the handler: a cursor that no page gave, say. */
function matching({ pattern, format }) {
  if (!pattern || format) return [];
  return fc.sample(fc.stringMatching(new RegExp(pattern), { size: 'medium' }), SAMPLES_PER_PATTERN);
}

/** The known value where it fits the schema, and otherwise the least that does. */
function exampleOf(schema, known?) {
  const choices = choicesOf(schema);
  if (choices) return choices.includes(known) ? known : choices[0];
  if (schema.properties) {
    const fields = Object.keys(schema.properties)
      .filter((field) => schema.required?.includes(field) || known?.[field] !== undefined)
      .map((field) => [field, exampleOf(schema.properties[field], known?.[field])]);
    return Object.fromEntries(fields);
  }
  if (known !== undefined) return known;
  if (optionsOf(schema)) return exampleOf(optionsOf(schema)[0]);
  if (schema.type === 'array') return [exampleOf(schema.items)];
  if (schema.type === 'boolean') return false;
  if (schema.type !== 'string') return Math.max(schema.minimum ?? 1, 1);
  return ODD_BY_FORMAT[schema.format]?.at(-1) ?? matching(schema)[0] ?? 'AAAA';
}

function oddTexts(schema) {
  const { format, maxLength = Infinity } = schema;
  const longest = maxLength > 10_000 ? [] : ['字'.repeat(maxLength), '字'.repeat(maxLength + 1)];
  return ODD_BY_FORMAT[format] ?? [...ODD_TEXTS, ...longest, ...matching(schema)];
}

function oddNumbers({ minimum = 0, maximum = 0 }) {
  return [...ODD_NUMBERS, minimum - 1, minimum, maximum, maximum + 1];
}

function oddLists({ items, maxItems = Infinity }, known) {
  const item = exampleOf(items, known?.[0]);
  const lengths = [2, Math.min(maxItems + 1, LONGEST_LIST)];
  return [
    ...lengths.map((length) => Array(length).fill(item)),
    ...mutate(items, item).map((odd) => [odd]),
  ];
}

function oddRecords({ propertyNames = {}, additionalProperties: values }) {
  return [
    ...oddTexts(propertyNames).map((key) => ({ [key]: exampleOf(values) })),
    ...mutate(values).map((odd) => ({ key: odd })),
  ];
}

function oddObjects(schema, known) {
  const example = exampleOf(schema, known);
  return Object.entries(schema.properties).flatMap(([field, inner]) =>
    mutate(inner, example[field]).map((odd) => ({ ...example, [field]: odd })),
  );
}

function oddValues(schema, known): unknown[] {
  if (optionsOf(schema)) return optionsOf(schema).flatMap((option) => oddValues(option, known));
  if (choicesOf(schema)) return [...choicesOf(schema), 'constructor'];
  switch (schema.type) {
    case 'string':
      return oddTexts(schema);
    case 'integer':
    case 'number':
      return oddNumbers(schema);
    case 'array':
      return oddLists(schema, known);
    case 'object':
      return schema.properties ? oddObjects(schema, known) : oddRecords(schema);
    case 'boolean':
    case 'null':
      return [];
    default:
      throw new Error(`There are no bad values for ${JSON.stringify(schema)}`);
  }
}

function mutate(schema, known?): unknown[] {
  return [...WRONG_TYPES, ...oddValues(schema, known)];
}

/**
 * Copies of a valid input, as JSON, with one thing wrong or extreme in each. It walks the schema,
 * so fields and alternatives that the input leaves out are tried too. Some copies are still valid.
 */
export function mutationsOf(schema: z.ZodType, valid: unknown) {
  const mutations = mutate(z.toJSONSchema(schema, { io: 'input' }), valid);
  return unique(mutations.map((mutation) => JSON.stringify(mutation ?? null)));
}
