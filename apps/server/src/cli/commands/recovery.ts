import { counted } from '@audit/domain';
import type { Command } from 'commander';

import type { Frame } from '../frame.ts';

const DEVICES_CATCH_UP = 'At its next sync, each device sends its last 30 days of work again.';

function addRescueCommand({ group, perform }: Frame): void {
  group('import')
    .command('rescue')
    .description("apply a device's unsent work, as its own sync would")
    .argument('<file>', 'as shared from the Sync centre')
    .action(async (file: string) => {
      const { readRescue } = await import('../../importers/rescue.ts');
      const { importRescue } = await import('../../application/operations/rescue.ts');
      const rescue = await readRescue(file);
      await perform(async (server) => {
        const json = await importRescue(server, rescue);
        const { email, accepted, repeated, photos, notApplied } = json;
        const lines = [
          `Took ${counted(accepted, 'change')} and ${counted(photos, 'photo')} from ${email}.`,
          ...(repeated > 0 ? [`The server already had ${repeated} of the changes.`] : []),
          ...notApplied.map((one) => `Not applied: ${one.entity} ${one.entityId}: ${one.reason}`),
        ];
        return { json, text: lines.join('\n') };
      });
    });
}

export function addRecoveryCommands(frame: Frame, program: Command): void {
  const { group, perform } = frame;
  addRescueCommand(frame);

  program
    .command('backup')
    .description('write everything, photos included, to one file; the server can keep running')
    .argument('<file>', 'replaced if it exists')
    .action((file: string) =>
      perform(async (server) => {
        const { backUp } = await import('../../application/operations/backups.ts');
        const written = await backUp(server, file);
        const text = `Backed up the database, with ${counted(written.audits, 'audit')}, to ${file}.`;
        return { json: { file, ...written }, text };
      }),
    );

  program
    .command('restore')
    .description('replace everything in the database with a backup, and start a new epoch')
    .argument('<file>', 'as written by "backup"')
    .action((file: string) =>
      perform(async (server) => {
        const { restore } = await import('../../application/operations/backups.ts');
        const json = await restore(server, file);
        const restored = `Restored the database, with ${counted(json.audits, 'audit')}.`;
        return { json, text: `${restored} ${DEVICES_CATCH_UP}` };
      }),
    );

  group('epoch')
    .command('new')
    .description(
      'start a new epoch; run it after pg_restore, or after putting back a disk snapshot',
    )
    .action(() =>
      perform(async (server) => {
        const { newEpoch } = await import('../../application/operations/backups.ts');
        const epoch = await newEpoch(server);
        return { json: { epoch }, text: `Started a new epoch. ${DEVICES_CATCH_UP}` };
      }),
    );
}
