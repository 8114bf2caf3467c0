import * as Type from 'typebox/type';

/** No control characters or half surrogates: PostgreSQL cannot store them, and an id also travels in URLs. */
export const Id = Type.String({
  minLength: 1,
  maxLength: 200,
  pattern: '^[^\\x00-\\x1f\\ud800-\\udfff]+$',
});

/** ISO 8601 with a zone. The server stores and returns UTC with milliseconds. */
export const Timestamp = Type.String({ format: 'date-time' });

/** A calendar day with no zone, so it is the same day everywhere. */
export const Day = Type.String({ format: 'date' });

export const Count = Type.Integer({ minimum: 0, maximum: 2 ** 31 - 1 });

export function Nullable<Schema extends Type.TSchema>(
  schema: Schema,
): Type.TUnion<[Schema, Type.TNull]> {
  return Type.Union([schema, Type.Null()]);
}
