import { isDeepStrictEqual } from 'node:util';

import type { Db } from '../../db/tables.ts';
import { inSnapshot } from '../../db/transactions.ts';
import { change, type Server, type Write } from '../server.ts';

export type ImportOptions = Readonly<{
  /** Makes the content that organisation's alone. */
  orgId?: string | null;
  dryRun?: boolean;
}>;

export type Step = (write: Write) => Promise<unknown>;

/** What an import would report, and the writes that would make it so. */
export type Plan<Figures> = Readonly<{
  figures: Figures;
  notes: readonly string[];
  steps: readonly Step[];
}>;

export type ImportResult<Figures> = Figures &
  Readonly<{ changed: boolean; dryRun: boolean; notes: readonly string[] }>;

/** A dry run makes the same plan as a real one, and only leaves out its writes. */
export async function carryOut<Figures>(
  server: Server,
  { dryRun = false }: ImportOptions,
  plan: (db: Db) => Promise<Plan<Figures>>,
): Promise<ImportResult<Figures>> {
  const { figures, notes, steps } = dryRun
    ? await inSnapshot(server.db, plan)
    : await change(server, 'all', async (write) => {
        const planned = await plan(write.db);
        for (const step of planned.steps) await step(write);
        return planned;
      });
  return { ...figures, changed: steps.length > 0, dryRun, notes };
}

const MOST_LISTED = 10;

export function listed(names: readonly string[]): string {
  const more = names.length - MOST_LISTED;
  return names.slice(0, MOST_LISTED).join('; ') + (more > 0 ? `; and ${more} more` : '');
}

/** Whether two values would be stored alike. PostgreSQL may reorder keys, so their text cannot say. */
export function isSameJson(a: unknown, b: unknown): boolean {
  return isDeepStrictEqual(JSON.parse(JSON.stringify(a)), JSON.parse(JSON.stringify(b)));
}
