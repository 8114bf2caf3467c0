import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

import { createServer, openDatabase, type Server } from '../application/server.ts';
import { CHEAP_PASSWORDS } from './standIn.ts';

export type TestLocation = { dataDir: string } | { url: string };

const cleanUps: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export function afterThisTest(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp);
}

/** An empty database: on PostgreSQL when TEST_DATABASE_URL is set, and else a SQLite folder. */
export async function testLocation(): Promise<TestLocation> {
  const cluster = process.env.TEST_DATABASE_URL;
  if (!cluster) {
    const dataDir = mkdtempSync(join(tmpdir(), 'audit-test-'));
    afterThisTest(() => rmSync(dataDir, { recursive: true, force: true }));
    return { dataDir };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(cluster);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return { url: new URL(name, cluster).href };
}

/** Closed when the test ends. */
export async function testServer(
  options: Partial<Omit<Server, 'db'>> = {},
  location?: TestLocation,
): Promise<Server> {
  const db = await openDatabase(location ?? (await testLocation()));
  afterThisTest(() => db.destroy());
  return createServer(db, { passwordCost: CHEAP_PASSWORDS, ...options });
}
