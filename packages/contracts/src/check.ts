import { Ajv, type ErrorObject, type ValidateFunction } from 'ajv';
import type { Static, TSchema } from 'typebox/type';

import { Refusal, type RefusalCode } from './errors.ts';

const DAY = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])/;
/** The year keeps its four digits in any zone. */
const TIME =
  /^(?!0|9999.*[^Z]$).{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

function startsWithDay(text: string): boolean {
  if (!DAY.test(text)) return false;
  // `Date` rolls 30 February into March, so the late days of a month are read back.
  const day = text.slice(0, 10);
  return day.slice(8) < '29' || new Date(day).getUTCDate() === Number(day.slice(8));
}

const ajv = new Ajv({
  // The schemas are TypeBox's own output, and checking them would slow every start.
  validateSchema: false,
  meta: false,
  formats: {
    date: (text: string) => text.length === 10 && startsWithDay(text),
    'date-time': (text: string) => TIME.test(text) && startsWithDay(text),
  },
});

const validators = new WeakMap<TSchema, ValidateFunction>();

function validatorOf(schema: TSchema): ValidateFunction {
  const validate = validators.get(schema) ?? ajv.compile(schema);
  validators.set(schema, validate);
  return validate;
}

const FORMAT_WORDS: Readonly<Record<string, string>> = {
  date: 'a day of the calendar, such as 2027-01-31',
  'date-time': 'a time with its zone, such as 2027-01-31T14:05:00.000Z',
};

function describe(error: ErrorObject, subject: string): string {
  const field = subject + error.instancePath.replaceAll('/', '.');
  if (error.keyword === 'required') return `${field}.${error.params.missingProperty} is missing.`;
  if (error.keyword === 'enum') {
    return `${field} must be one of: ${error.params.allowedValues.join(', ')}.`;
  }
  if (error.keyword === 'additionalProperties')
    return `${field}.${error.params.additionalProperty} is not a known field.`;
  if (error.keyword === 'format') return `${field} must be ${FORMAT_WORDS[error.params.format]}.`;
  return `${field} ${error.message}.`;
}

export function matches<Schema extends TSchema>(
  schema: Schema,
  value: unknown,
): value is Static<Schema> {
  return validatorOf(schema)(value);
}

type Shape = Readonly<{
  properties?: Readonly<Record<string, TSchema>>;
  required?: readonly string[];
  items?: TSchema;
}>;

/** Many clients write a field that they do not use as null or as an empty string. */
function withoutBlanks(schema: TSchema, value: unknown): unknown {
  const { properties, required = [], items } = schema as Shape;
  if (Array.isArray(value)) return items ? value.map((one) => withoutBlanks(items, one)) : value;
  if (!properties || typeof value !== 'object' || value === null) return value;
  const kept: Record<string, unknown> = { ...value };
  for (const [name, field] of Object.entries(properties)) {
    const isBlank = kept[name] === null || kept[name] === '';
    if (isBlank && !required.includes(name) && !matches(field, kept[name])) delete kept[name];
    else if (name in kept) kept[name] = withoutBlanks(field, kept[name]);
  }
  return kept;
}

/**
 * Returns the value as its type, or throws a refusal that names the field at fault. An optional
 * field that is blank, and may not be, counts as left out.
 */
export function checked<Schema extends TSchema>(
  schema: Schema,
  value: unknown,
  subject: string,
  code: RefusalCode = 'malformed',
): Static<Schema> {
  if (matches(schema, value)) return value;
  const tidied = withoutBlanks(schema, value);
  if (matches(schema, tidied)) return tidied;
  const [error] = validatorOf(schema).errors ?? [];
  throw new Refusal(code, error && describe(error, subject));
}

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;
}
