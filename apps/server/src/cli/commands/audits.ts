import type { Frame } from '../frame.ts';
import { commaList } from '../options.ts';
import { table } from '../terminal.ts';

type AuditOptions = Record<'org' | 'checklist' | 'title' | 'site' | 'date' | 'lead', string> & {
  team?: string[];
  scope?: string;
};

const TEAM_CHANGES = [
  { action: 'share', description: "add a user to an audit's team", state: 'is on' },
  { action: 'unshare', description: "take a user off an audit's team", state: 'is off' },
] as const;

function addListCommands({ group, perform }: Frame): void {
  group('audit')
    .command('list')
    .description('list the audits')
    .option('--org <id>', "only this organisation's")
    .action(({ org }: { org?: string }) =>
      perform(async (server) => {
        const { listAudits } = await import('../../application/operations/lists.ts');
        const json = await listAudits(server, org);
        const rows = json.map((audit) => ({
          ID: audit.id,
          ORG: audit.orgId,
          DATE: audit.plannedDate,
          STATE: audit.state,
          LEAD: audit.leadEmail,
          TITLE: audit.title,
        }));
        return { json, text: table(rows, 'No audits yet. Add one with "audit add".') };
      }),
    );

  group('checklist')
    .command('list')
    .description('list the newest version of each checklist')
    .action(() =>
      perform(async (server) => {
        const { listChecklists } = await import('../../application/operations/lists.ts');
        const json = await listChecklists(server);
        const rows = json.map((checklist) => ({
          ID: checklist.id,
          VERSION: checklist.version,
          STANDARD: checklist.standardId,
          ORG: checklist.orgId ?? 'all',
          ITEMS: checklist.items,
          TITLE: checklist.title,
        }));
        return { json, text: table(rows, 'No checklists yet. Add one with "import checklist".') };
      }),
    );
}

export function addAuditCommands(frame: Frame): void {
  const { group, perform } = frame;
  group('audit')
    .command('add')
    .description('plan an audit, and assign it to its team')
    .argument('<id>', 'its short name in other commands, such as hangar-2027')
    .requiredOption('--org <id>', 'the organisation')
    .requiredOption('--checklist <id>', 'the checklist')
    .requiredOption('--title <title>', 'its name in the app')
    .requiredOption('--site <site>', 'where; the same checklist and site as before show repeats')
    .requiredOption('--date <YYYY-MM-DD>', 'the planned day')
    .requiredOption('--lead <email>', 'the lead auditor')
    .option('--team <email,...>', 'the other auditors', commaList)
    .option('--scope <text>', 'what it covers')
    .action((id: string, { org, checklist, date, lead, team, ...words }: AuditOptions) =>
      perform(async (server) => {
        const { addAudit } = await import('../../application/setup/audits.ts');
        const json = await addAudit(server, {
          ...words,
          id,
          orgId: org,
          checklistId: checklist,
          plannedDate: date,
          leadEmail: lead,
          teamEmails: team,
        });
        return { json, text: `Added the audit ${id}. Its team gets it at their next sync.` };
      }),
    );

  for (const { action, description, state } of TEAM_CHANGES) {
    group('audit')
      .command(action)
      .description(description)
      .argument('<id>', 'the audit')
      .argument('<email>')
      .action((id: string, email: string) =>
        perform(async (server) => {
          const { changeTeam } = await import('../../application/setup/audits.ts');
          const json = await changeTeam(server, id, action, email);
          return { json, text: `${email} ${state} the team of ${id}.` };
        }),
      );
  }

  addListCommands(frame);
}
