import * as Type from 'typebox/type';

import { aFinding, anAnswer, anAudit, anInspection } from '../fixtures.ts';
import {
  Answer,
  AnswerPayload,
  Audit,
  checked,
  Finding,
  FindingPayload,
  Id,
  Day,
  Inspection,
  InspectionPayload,
  isJpeg,
  matches,
  PulledRecords,
  PushRequest,
  Timestamp,
} from '../index.ts';

test.each([
  ['2028-02-29', true],
  ['2027-12-31', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-13-01', false],
  ['2027-1-5', false],
  ['2027-01-05T00:00:00Z', false],
])('%s as a day: %s', (text, isDay) => {
  expect(matches(Day, text)).toBe(isDay);
});

test.each([
  ['2027-01-05T12:00:00.000Z', true],
  ['2027-01-05T12:00:00Z', true],
  ['2027-01-05T12:00:00.123456+05:30', true],
  ['9999-12-31T23:59:59Z', true],
  ['9999-12-31T23:59:59-05:00', false],
  ['0000-01-01T00:00:00+05:00', false],
  ['2027-01-05T12:00:00', false],
  ['2027-02-30T12:00:00Z', false],
  ['2027-01-05T24:00:00Z', false],
  ['2027-01-05', false],
])('%s as a time: %s', (text, isTime) => {
  expect(matches(Timestamp, text)).toBe(isTime);
});

test('an id is any short text that both databases can store', () => {
  const ids = ['hangar:item 1/ü😀', '', 'a\0b', 'half\ud83d', 'x'.repeat(201)];
  expect(ids.filter((id) => matches(Id, id))).toEqual([ids[0]]);
});

test('a whole record passes as itself and as a payload', () => {
  expect(matches(Audit, anAudit())).toBe(true);
  for (const [record, schemas] of [
    [anAnswer(), [Answer, AnswerPayload]],
    [aFinding(), [Finding, FindingPayload]],
    [anInspection(), [Inspection, InspectionPayload]],
  ] as const) {
    for (const schema of schemas) expect(checked(schema, record, 'record')).toBe(record);
  }
});

test('a pulled list holds whole records and tombstones, and nothing between', () => {
  const tombstone = { id: 'gone', rev: 2, deleted: true };
  expect(matches(PulledRecords, { finding: [aFinding(), tombstone] })).toBe(true);
  expect(matches(PulledRecords, { finding: [{ id: 'half', rev: 2 }] })).toBe(false);
});

test.each([
  [{ title: undefined }, 'payload.title is missing.'],
  [{ title: null }, 'payload.title must be string.'],
  [{ level: 'major' }, 'payload.level must be one of: level1, level2, observation.'],
  [{ photoIds: ['one', 2] }, 'payload.photoIds.1 must be string.'],
  [
    { proposedDue: '31/01/2027' },
    'payload.proposedDue must be a day of the calendar, such as 2027-01-31.',
  ],
])('a refusal names the field at fault in %j', (fields, message) => {
  const check = () => checked(FindingPayload, { ...aFinding(), ...fields }, 'payload', 'invalid');
  expect(check).toThrow(expect.objectContaining({ code: 'invalid', status: 422, message }));
});

test('a blank optional field is left out, unless it may be blank', () => {
  const schema = Type.Object({
    day: Type.Optional(Day),
    text: Type.Optional(Type.String()),
    list: Type.Optional(Type.Array(Id)),
  });
  const sent = Object.freeze({ day: '', text: '', list: null, extra: null });
  expect(checked(schema, sent, 'body')).toEqual({ text: '', extra: null });
});

test('a push is taken whatever its payloads hold', () => {
  const change = { id: 'c', entity: 'answer', entityId: 'a', op: 'upsert', baseRev: 0 };
  const changes = [null, 7, { result: null }].map((payload) => ({ ...change, payload }));
  const sent = { deviceId: 'd', changes: changes.map((one) => ({ ...one, createdAt: null })) };
  expect(checked(PushRequest, sent, 'body')).toEqual({ deviceId: 'd', changes });
});

test('a JPEG is told by its first bytes', () => {
  expect(isJpeg(Uint8Array.of(0xff, 0xd8, 0xff, 0xe1))).toBe(true);
  expect(isJpeg(Uint8Array.of(0x89, 0x50, 0x4e, 0x47))).toBe(false);
  expect(isJpeg(new Uint8Array())).toBe(false);
});
