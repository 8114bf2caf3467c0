import type { Grants } from '@audit/domain';

import type { Frame } from '../frame.ts';
import { commaList } from '../options.ts';
import { readPassword } from '../password.ts';
import { table } from '../terminal.ts';

const GRANT_OF_WORD = {
  answer: 'canAnswer',
  raise: 'canRaiseFindings',
  close: 'canClose',
  submit: 'canSubmit',
} as const;

const GRANT_WORDS = Object.keys(GRANT_OF_WORD);

function grantsOf(words: readonly string[]): Grants {
  const unknown = words.find((word) => word !== 'read' && !GRANT_WORDS.includes(word));
  if (unknown !== undefined) {
    throw new Error(`--can takes ${GRANT_WORDS.join(', ')} or read, but not "${unknown}".`);
  }
  const entries = Object.entries(GRANT_OF_WORD).map(([word, key]) => [key, words.includes(word)]);
  return Object.fromEntries(entries);
}

function wordsOf(grants: Grants): string {
  const held = Object.entries(GRANT_OF_WORD).filter(([, key]) => grants[key]);
  return held.map(([word]) => word).join(',') || 'read';
}

function addOrganisationCommands({ group, perform }: Frame): void {
  group('org')
    .command('add')
    .description('add an organisation')
    .argument('<id>', 'its short name in other commands, such as acme-mro')
    .requiredOption('--name <name>', 'its name in the app')
    .requiredOption('--type <type>', 'airline, airport, maintenance, ship_operator or other')
    .action((id: string, options: { name: string; type: string }) =>
      perform(async (server) => {
        const { addOrganisation } = await import('../../application/setup/people.ts');
        const json = await addOrganisation(server, { id, ...options });
        return { json, text: `Added the organisation ${json.name} (${id}).` };
      }),
    );

  group('org')
    .command('list')
    .description('list the organisations')
    .action(() =>
      perform(async (server) => {
        const { listOrganisations } = await import('../../application/operations/lists.ts');
        const json = await listOrganisations(server);
        const rows = json.map(({ id, name, type }) => ({ ID: id, NAME: name, TYPE: type }));
        return { json, text: table(rows, 'No organisations yet. Add one with "org add".') };
      }),
    );
}

function addAccountCommands({ group, perform, terminal }: Frame): void {
  group('user')
    .command('add')
    .description('add a user; the password is asked for, or read from standard input')
    .argument('<email>')
    .requiredOption('--name <name>', 'their name, as colleagues and reports show it')
    .action((email: string, { name }: { name: string }) =>
      perform(async (server) => {
        const { addUser } = await import('../../application/setup/people.ts');
        const json = await addUser(server, { email, name, password: await readPassword(terminal) });
        return { json, text: `Added ${json.email}. Give them access with "user grant".` };
      }),
    );

  group('user')
    .command('password')
    .description("set a user's password, and end their sessions")
    .argument('<email>')
    .action((email: string) =>
      perform(async (server) => {
        const { requireAccount, setPassword } = await import('../../application/setup/people.ts');
        await requireAccount(server.db, email);
        await setPassword(server, email, await readPassword(terminal));
        return { json: { email }, text: `Set the password of ${email}, and signed them out.` };
      }),
    );

  group('user')
    .command('list')
    .description('list the users, and what each may do')
    .action(() =>
      perform(async (server) => {
        const { listUsers } = await import('../../application/operations/lists.ts');
        const json = await listUsers(server);
        const rows = json.map(({ email, displayName, permissions }) => ({
          EMAIL: email,
          NAME: displayName,
          ACCESS: permissions.map((held) => `${held.orgId}: ${wordsOf(held)}`).join('; ') || 'none',
        }));
        return { json, text: table(rows, 'No users yet. Add one with "user add".') };
      }),
    );
}

function addAccessCommands({ group, perform }: Frame): void {
  group('user')
    .command('grant')
    .description('say what a user may do in an organisation, replacing what they could before')
    .argument('<email>')
    .requiredOption('--org <id>', 'the organisation')
    .requiredOption('--can <list>', `any of ${GRANT_WORDS.join(',')}; or read alone`, commaList)
    .action((email: string, { org, can }: { org: string; can: string[] }) =>
      perform(async (server) => {
        const { grantAccess } = await import('../../application/setup/people.ts');
        const grants = grantsOf(can);
        await grantAccess(server, email, org, grants);
        const text = `In ${org}, ${email} can now: ${wordsOf(grants)}.`;
        return { json: { email, orgId: org, ...grants }, text };
      }),
    );

  group('user')
    .command('revoke')
    .description("end a user's access to an organisation; their work stays")
    .argument('<email>')
    .requiredOption('--org <id>', 'the organisation')
    .action((email: string, { org }: { org: string }) =>
      perform(async (server) => {
        const { revokeAccess } = await import('../../application/setup/people.ts');
        await revokeAccess(server, email, org);
        return { json: { email, orgId: org }, text: `${email} has no access to ${org} now.` };
      }),
    );
}

export function addPeopleCommands(frame: Frame): void {
  addOrganisationCommands(frame);
  addAccountCommands(frame);
  addAccessCommands(frame);
}
