import type { Regulation } from '@audit/contracts';

import type { Reader } from '../store.ts';
import { topics } from '../topics.ts';

/** What a table of contents needs of a regulation. */
export type RegulationHeading = Omit<Regulation, 'text' | 'outline'> &
  Readonly<{ hasText: boolean }>;

/** `position` counts from 0 within its edition. */
export type PlacedRegulation = Regulation & Readonly<{ position: number }>;

const IN_EDITIONS = 'edition_key IN (SELECT value FROM json_each(?))';

async function selectRegulations(
  db: Reader,
  condition: string,
  values: (string | number)[],
): Promise<PlacedRegulation[]> {
  db.watch(topics.downloads);
  const rows = await db.all<{ position: number; heading: string; outline: string; text: string }>(
    `SELECT position, heading, outline, text FROM regulation WHERE ${condition} ORDER BY position`,
    values,
  );
  return rows.map(({ position, heading, outline, text }) => ({
    ...JSON.parse(heading),
    position,
    outline: JSON.parse(outline),
    text,
  }));
}

async function selectHeadings(
  db: Reader,
  condition: string,
  values: (string | number)[],
): Promise<RegulationHeading[]> {
  db.watch(topics.downloads);
  // `octet_length` is answered from the row's header, so the text itself is never read.
  const rows = await db.all<{ heading: string; bytes: number }>(
    `SELECT heading, octet_length(text) AS bytes FROM regulation
     WHERE ${condition} ORDER BY edition_key, position`,
    values,
  );
  return rows.map(({ heading, bytes }) => ({ ...JSON.parse(heading), hasText: bytes > 0 }));
}

export async function regulationIn(
  db: Reader,
  editionKeys: readonly string[],
  id: string,
): Promise<PlacedRegulation | null> {
  const values = [id, JSON.stringify(editionKeys)];
  const [regulation] = await selectRegulations(db, `id = ? AND +${IN_EDITIONS}`, values);
  return regulation ?? null;
}

/** Those from position `start` up to, but without, `end`. */
export function regulationsBetween(
  db: Reader,
  editionKey: string,
  start: number,
  end: number,
): Promise<PlacedRegulation[]> {
  const condition = 'edition_key = ? AND position >= ? AND position < ?';
  return selectRegulations(db, condition, [editionKey, start, end]);
}

export function headingsOf(db: Reader, editionKey: string): Promise<RegulationHeading[]> {
  return selectHeadings(db, 'edition_key = ?', [editionKey]);
}

export async function headingAt(
  db: Reader,
  editionKey: string,
  position: number,
): Promise<RegulationHeading | null> {
  const condition = 'edition_key = ? AND position = ?';
  const [heading] = await selectHeadings(db, condition, [editionKey, position]);
  return heading ?? null;
}

/** A rule with its acceptable means and guidance. */
export function familyOf(
  db: Reader,
  editionKeys: readonly string[],
  ruleId: string,
): Promise<RegulationHeading[]> {
  const condition = `${IN_EDITIONS} AND ? IN (id, heading ->> 'ruleId')`;
  return selectHeadings(db, condition, [JSON.stringify(editionKeys), ruleId]);
}
