import { Command, CommanderError } from 'commander';

import { addAuditCommands } from './commands/audits.ts';
import { addImportCommands } from './commands/imports.ts';
import { addPeopleCommands } from './commands/people.ts';
import { addRecoveryCommands } from './commands/recovery.ts';
import { addResultCommands } from './commands/results.ts';
import { addServeCommands } from './commands/serve.ts';
import { causeOf, createFrame, DEFAULT_DATA_DIR } from './frame.ts';
import type { Terminal } from './terminal.ts';

const COMMANDS = [
  addServeCommands,
  addPeopleCommands,
  addImportCommands,
  addAuditCommands,
  addResultCommands,
  addRecoveryCommands,
];

/** Runs one call of `audit-server`, and returns its exit code. */
export async function runCommand(args: readonly string[], terminal: Terminal): Promise<number> {
  const program = new Command('audit-server')
    .description('The server of the audit app, and the quality manager’s tools.')
    .option(
      '--data <dir>',
      `the SQLite database's folder (default: PostgreSQL if DATABASE_URL is set, else ./${DEFAULT_DATA_DIR})`,
    )
    .option('--json', 'print the result as one JSON value')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({
      writeOut: (text) => terminal.stdout.write(text),
      writeErr: (text) => terminal.stderr.write(text),
    })
    .showHelpAfterError('Add --help to see how this command is used.')
    .exitOverride();
  const frame = createFrame(program, terminal);
  for (const addCommands of COMMANDS) addCommands(frame, program);
  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    frame.note(`error: ${causeOf(error)}`);
    return 1;
  }
}
