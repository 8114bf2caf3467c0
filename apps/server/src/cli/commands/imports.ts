import { InvalidArgumentError, type Command } from 'commander';

import type * as UseCases from '../../application/imports/index.ts';
import type { Server } from '../../application/server.ts';
import type * as Importers from '../../importers/index.ts';
import type { Frame } from '../frame.ts';

type FileOptions = Readonly<{ sheet?: string; encoding?: string; column?: Record<string, string> }>;
type Scope = Readonly<{ org?: string; dryRun?: boolean }>;
type Options = FileOptions &
  Scope &
  Readonly<{ standard: string; document?: string; title?: string }>;
type Result = UseCases.ImportResult<Partial<Record<keyof typeof NOUNS | 'version', number>>>;

const NOUNS = {
  regulations: 'regulation',
  items: 'item',
  sections: 'section',
  nodes: 'taxonomy node',
  standards: 'standard',
};
const PROGRESS_EVERY_MS = 1000;
const PRIVATE = ['--org <id>', "make it this organisation's alone"] as const;
const DRY_RUN = ['--dry-run', 'show what would happen, and store nothing'] as const;
const STANDARD = [
  '--standard <code>',
  'such as EASA or ISM; with --org, a new code is a company manual',
] as const;

function columnPair(value: string, earlier: Record<string, string> = {}): Record<string, string> {
  const [, field, heading = ''] = /^([^=]+)=(.*)$/s.exec(value) ?? [];
  if (!field) throw new InvalidArgumentError('Write it as FIELD=HEADING, such as question=Check.');
  return { ...earlier, [field.trim().toLowerCase()]: heading.trim() };
}

function summary(result: Result): string {
  const counts = Object.entries(NOUNS).flatMap(([field, noun]) => {
    const count = result[field as keyof typeof NOUNS];
    return count === undefined ? [] : `${count} ${noun}${count === 1 ? '' : 's'}`;
  });
  const name = 'document' in result ? ` of "${result.document}"` : '';
  const what = counts.join(' in ') + name + (result.version ? `, version ${result.version}` : '');
  if (!result.changed) return `Nothing to change: ${what}.`;
  return result.dryRun ? `Would store ${what}. Nothing was stored.` : `Stored ${what}.`;
}

export function addImportCommands({ group, perform, note }: Frame): void {
  function store(
    work: (useCases: typeof UseCases, server: Server) => Promise<Result>,
  ): Promise<void> {
    return perform(async (server) => {
      const json = await work(await import('../../application/imports/index.ts'), server);
      json.notes.forEach(note);
      return { json, text: summary(json) };
    });
  }

  /** A file is read before the database is opened, and so holds up no other writer. */
  async function read<Content>(
    { sheet, encoding, column }: FileOptions,
    work: (importers: typeof Importers, options: Importers.ReadOptions) => Promise<Content>,
  ): Promise<Content> {
    const importers = await import('../../importers/index.ts');
    let [lastShown, isLong] = [Date.now(), false];
    const onProgress = (share: number): void => {
      if (Date.now() - lastShown < PROGRESS_EVERY_MS) return;
      [lastShown, isLong] = [Date.now(), true];
      note(`Reading: ${Math.floor(share * 100)}%`);
    };
    const content = await work(importers, { sheet, encoding, columns: column, onProgress });
    if (isLong) note('Read. Now checking it against what is stored.');
    return content;
  }

  const scope = ({ org, dryRun }: Scope): { orgId?: string; dryRun?: boolean } => ({
    orgId: org,
    dryRun,
  });
  const importCommand = (name: string, description: string, fields: string): Command =>
    group('import')
      .command(`${name} <file>`)
      .description(description)
      .option(...DRY_RUN)
      .option('--sheet <name>', "the workbook's sheet to read")
      .option('--encoding <name>', "the text's encoding, such as windows-1252")
      .option(
        '--column <field=heading>',
        `a field's column; repeatable. Fields: ${fields}`,
        columnPair,
      );

  importCommand(
    'regulations',
    'load a document from eCFR XML, EASA eRules XML, CSV or xlsx',
    'reference, title, text, kind, group, rule',
  )
    .requiredOption(...STANDARD)
    .option(...PRIVATE)
    .option('--document <name>', "its name (default: the file's own title, else the file's name)")
    .action(async (file: string, options: Options) => {
      const { standard, document } = options;
      const content = await read(options, (from, how) =>
        from.readRegulations(file, { ...how, document }),
      );
      await store((to, server) =>
        to.importRegulations(server, content, { ...scope(options), standard }),
      );
    });

  importCommand(
    'checklist',
    'load a checklist from CSV or xlsx',
    'section, item, question, reference, guidance',
  )
    .requiredOption('--id <id>', 'the same id makes a new version')
    .requiredOption(...STANDARD)
    .option(...PRIVATE)
    .option('--title <title>', "default: its present title, else the file's title row or name")
    .action(async (file: string, options: Options & { id: string }) => {
      const { id, standard, title } = options;
      const content = await read(options, (from, how) => from.readChecklist(file, how));
      await store((to, server) =>
        to.importChecklist(server, content, { ...scope(options), id, standard, title }),
      );
    });

  importCommand(
    'taxonomy',
    'load categories, departments and locations from CSV or xlsx',
    'kind, label, parent',
  )
    .requiredOption('--org <id>', 'the organisation that they belong to')
    .action(async (file: string, options: FileOptions & Scope & { org: string }) => {
      const content = await read(options, (from, how) => from.readTaxonomy(file, how));
      await store((to, server) =>
        to.importTaxonomy(server, content, { ...scope(options), orgId: options.org }),
      );
    });

  importCommand(
    'standards',
    'set level words and due periods from CSV or xlsx, or all of a standard from JSON',
    'code, title, level1, level2, observation, due1, due2',
  )
    .option('--org <id>', "for this organisation's company manuals")
    .action(async (file: string, options: FileOptions & Scope) => {
      const content = await read(options, (from, how) => from.readStandards(file, how));
      await store((to, server) => to.importStandards(server, content, scope(options)));
    });

  group('checklist')
    .command('generate <id>')
    .description("make a checklist with an item for each top-level paragraph of a document's rules")
    .requiredOption('--standard <code>', "the document's standard")
    .requiredOption('--document <name>', 'its name, or words that only its name has')
    .option(...PRIVATE)
    .option('--title <title>', "default: the document's name")
    .option(...DRY_RUN)
    .action((id: string, options: Options & { document: string }) => {
      const { standard, document, title } = options;
      return store((to, server) =>
        to.generateChecklist(server, { ...scope(options), id, standard, document, title }),
      );
    });
}
