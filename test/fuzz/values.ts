import fc from 'fast-check';
import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

const numbers = fc.constantFrom(
  0,
  1,
  -1,
  2,
  50,
  100,
  0.5,
  32_768,
  1e8,
  2 ** 31,
  1e10,
  2 ** 53 - 1,
  1e21,
  1e308,
  5e-324,
);
const dates = fc.constantFrom(
  ...['0000-01-01', '0001-01-01', '1900-01-01', '2028-02-29', '2027-02-30', '2099-12-31', '2199-12-31', '9999-12-31'],
  ...['2000-01', '2199-12', '0000-01-01T00:00:00Z', '2999-12-31T23:59:59Z', '2999-12-31T23:59:59-23:59', '24:00'],
);
const texts = fc.constantFrom(
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u200b', '\u202e', '\u0301', '\u0007\u001b', '\uffff', 'a\r\nBcc: b'],
  ...['%', '_', '\\', "'", '"', '{', '(', ':*', '!&|', '$1', '=1+1', '<b>', '${a}', '__proto__', 'constructor'],
  ...['مكة Makkah', '😀', '漢', 'İß', '\ufdfa', 'null', 'true', 'NaN', '1e999', '1.250.000', '9'.repeat(30), '+62'],
);
const wrongTypes = fc.constantFrom<unknown>(null, undefined, true, false, [], {}, [[]], [null], { length: 1e9 });
const unknownId = fc.uuid();

/** Shaped like the server's own: a sort key, or a few of them, in base64. */
const sortKey = fc.oneof(numbers, dates, texts, unknownId, wrongTypes);
const cursors = fc
  .oneof(numbers, sortKey, fc.tuple(sortKey, unknownId), fc.tuple(sortKey, sortKey, unknownId))
  .map((key) => Buffer.from(JSON.stringify(key ?? null)).toString('base64url'));

function fieldsOf({ properties = {} }: Schema, ids: fc.Arbitrary<string>) {
  return Object.fromEntries(
    Object.entries(properties).map(([name, field]) => [
      name,
      name === 'cursor' ? cursors : valuesFor(field as Schema, ids),
    ]),
  );
}

/** What is of the field's own type, and as awkward as that type allows. */
function ofItsType(schema: Schema, ids: fc.Arbitrary<string>): fc.Arbitrary<unknown> {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => ofItsType(option, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.oneof(ids, ids, unknownId);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'number' || schema.type === 'integer') return numbers;
  if (schema.type === 'object')
    return fc.record(fieldsOf(schema, ids), {
      requiredKeys: schema.properties ? (schema.required ?? []) : [],
      noNullPrototype: true,
    });
  if (schema.type === 'array') return fc.array(valuesFor(schema.items as Schema, ids), { maxLength: 3 });
  return fc.oneof(
    texts,
    dates,
    texts.map((text) => ''.padEnd(schema.maxLength ?? 1000, text)),
  );
}

function valuesFor(schema: Schema, ids: fc.Arbitrary<string>): fc.Arbitrary<unknown> {
  return fc.oneof({ arbitrary: ofItsType(schema, ids), weight: 12 }, numbers, texts, wrongTypes);
}

/** Changes to the fields that an input declares. `knownIds` are of real records, of any kind. */
export function changesTo(input: z.ZodType, knownIds: string[]) {
  const schema = z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' });
  const fields = Object.entries(fieldsOf(schema, fc.constantFrom(...knownIds)));
  const change = fc.oneof(...fields.map(([name, values]) => values.map((value) => ({ [name]: value }))));
  return fc.array(change, { minLength: 1, maxLength: 6 });
}
