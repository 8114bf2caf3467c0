import { counted } from '@audit/domain';

import type { Frame } from '../frame.ts';
import { table } from '../terminal.ts';

function addTaxonomyCommands({ group, perform }: Frame): void {
  group('taxonomy')
    .command('list')
    .description("list an organisation's entries, marking those that auditors proposed")
    .requiredOption('--org <id>', 'the organisation')
    .option('--proposed', 'only those that wait to be accepted')
    .action(({ org, proposed }: { org: string; proposed?: boolean }) =>
      perform(async (server) => {
        const { listTaxonomy } = await import('../../application/operations/taxonomy.ts');
        const json = (await listTaxonomy(server, org)).filter((node) => node.proposed || !proposed);
        const rows = json.map((node) => ({
          ID: node.id,
          KIND: node.kind,
          STATE: node.proposed ? 'proposed' : 'accepted',
          LABEL: node.path,
        }));
        const none = proposed ? 'Nothing is proposed.' : 'No entries yet. Use "import taxonomy".';
        return { json, text: table(rows, none) };
      }),
    );

  group('taxonomy')
    .command('accept')
    .description('accept an entry that an auditor proposed')
    .argument('<id>', 'as "taxonomy list" shows it')
    .action((id: string) =>
      perform(async (server) => {
        const { acceptTaxonomy } = await import('../../application/operations/taxonomy.ts');
        const json = await acceptTaxonomy(server, id);
        return { json, text: `Accepted the ${json.kind} "${json.label}".` };
      }),
    );
}

function addExportCommands({ group, perform, note }: Frame): void {
  group('export')
    .command('findings')
    .description("write an organisation's submitted findings, with workflow ids and citations")
    .requiredOption('--org <id>', 'the organisation')
    .requiredOption('--out <file>', 'a name that ends in .csv (for Excel) or .json')
    .action(({ org, out }: { org: string; out: string }) =>
      perform(async (server) => {
        const { exportFindings } = await import('../../application/operations/exportFindings.ts');
        const findings = await exportFindings(server, org, out);
        const text = `Wrote ${counted(findings, 'submitted finding')} to ${out}.`;
        return { json: { findings, file: out }, text };
      }),
    );

  group('export')
    .command('audit')
    .description('write one audit whole: answers, findings, inspections, history and photos')
    .argument('<id>', 'the audit')
    .requiredOption('--out <dir>', 'a folder; made if absent')
    .action((id: string, { out }: { out: string }) =>
      perform(async (server) => {
        const { exportAudit } = await import('../../application/operations/exportAudit.ts');
        const written = await exportAudit(server, id, out);
        const { answers, findings, inspections, photos, missingPhotoIds } = written;
        for (const photoId of missingPhotoIds) note(`Photo ${photoId} has not reached the server.`);
        const counts = Object.entries({
          answer: answers,
          finding: findings,
          inspection: inspections,
          photo: photos,
        }).map(([noun, count]) => counted(count, noun));
        return { json: { ...written, dir: out }, text: `Wrote ${counts.join(', ')} to ${out}.` };
      }),
    );
}

/** What comes back from the auditors. */
export function addResultCommands(frame: Frame): void {
  addTaxonomyCommands(frame);
  addExportCommands(frame);
}
