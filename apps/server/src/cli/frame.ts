import type { Command } from 'commander';

import type { DatabaseLocation, Server } from '../application/server.ts';
import { printable, type Terminal } from './terminal.ts';

export const DEFAULT_DATA_DIR = 'audit-data';

/** What a command did: `json` is printed with `--json`, and `text` without. */
export type Outcome = Readonly<{ json: unknown; text: string }>;

/**
 * What every command shares. Command files import their use cases inside the action, with
 * `await import()`, so that a call loads only what it runs.
 */
export type Frame = Readonly<{
  terminal: Terminal;
  /** The command with this name, such as `import`, to add subcommands to. */
  group(name: keyof typeof GROUPS): Command;
  /** Opens the database for the work, and closes it whatever happens. */
  withServer(work: (server: Server) => Promise<void>): Promise<void>;
  /** `withServer`, then `report`. To fail, throw: the error's message is the cause shown. */
  perform(work: (server: Server) => Promise<Outcome>): Promise<void>;
  report(outcome: Outcome): void;
  /** Progress and warnings. They go to standard error, which leaves the result alone on output. */
  note(line: string): void;
}>;

const GROUPS = {
  org: 'add and list organisations',
  user: 'add users, and say what they may do',
  import: 'load regulations, checklists, taxonomy, standards or rescued work',
  checklist: 'generate and list checklists',
  audit: 'plan audits and choose their teams',
  taxonomy: 'list categories, departments and locations, and accept proposed ones',
  export: 'write findings or a whole audit to files',
  epoch: 'tell devices that the database was restored by other means',
};

export function createFrame(program: Command, terminal: Terminal): Frame {
  const options = (): { data?: string; json?: boolean } => program.opts();

  function location(): DatabaseLocation {
    const { data } = options();
    const url = terminal.env.DATABASE_URL;
    return data === undefined && url ? { url } : { dataDir: data ?? DEFAULT_DATA_DIR };
  }

  async function withServer(work: (server: Server) => Promise<void>): Promise<void> {
    const { createServer, openDatabase } = await import('../application/server.ts');
    const db = await openDatabase(location()).catch((cause: unknown) => {
      throw new Error(`The database could not be opened. ${causeOf(cause)}`, { cause });
    });
    try {
      await work(createServer(db));
    } finally {
      await db.destroy();
    }
  }

  function report({ json, text }: Outcome): void {
    terminal.stdout.write(`${options().json ? JSON.stringify(json) : printable(text)}\n`);
  }

  return {
    terminal,
    withServer,
    report,
    perform: (work) => withServer(async (server) => report(await work(server))),
    note: (line) => void terminal.stderr.write(`${printable(line)}\n`),
    group: (name) =>
      program.commands.find((command) => command.name() === name) ??
      program.command(name).description(GROUPS[name]),
  };
}

/** A connection that fails on several addresses has no message of its own. */
export function causeOf(error: unknown): string {
  const { message, errors } = error as Partial<AggregateError>;
  return message || errors?.map(causeOf).join('; ') || String(error);
}
