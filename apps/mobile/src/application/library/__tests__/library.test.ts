import { LIMITS } from '@audit/contracts';
import { citationOf } from '@audit/domain';

import { auditor, type Auditor } from '../../../test-utils/auditor.ts';
import {
  addYardAudit,
  regulationOf,
  yardRules,
  yardStandIn,
} from '../../../test-utils/yardRules.ts';
import { clearDownload, downloadAudit } from '../../sync/download.ts';
import { citedText } from '../citedText.ts';
import { holdingsOf, shelvesOf, type LibraryScope } from '../holdings.ts';
import { openSearch } from '../openSearch.ts';
import { mayCite, regulationView } from '../regulationView.ts';

const INTERVAL = citationOf(yardRules()[0]!, '(b)(1)');

const holdings = (me: Auditor, scope: LibraryScope) => me.store.read((db) => holdingsOf(db, scope));
const editions = async (me: Auditor, scope: LibraryScope) =>
  (await holdings(me, scope)).editions.map(({ documentId, version }) => `${documentId}@${version}`);

/** `yard` is pinned to the first edition, and `dock` to the second. */
async function withTwoEditions() {
  const standIn = await yardStandIn();
  const me = await auditor(standIn, 'lead', { download: ['hangar', 'vessel', 'yard'] });
  await addYardAudit(standIn, 'dock', yardRules('three months'), 2);
  await me.engine.sync();
  await downloadAudit(me, 'dock');
  return me;
}

test('an organisation sees the newest edition of public documents, and only its own manual', async () => {
  const me = await withTwoEditions();
  expect(await editions(me, { orgId: 'mro' })).toEqual(['mro-moe@1', 'yard@2']);
  expect(await editions(me, { orgId: 'sea' })).toEqual(['sea-moe@1', 'yard@2']);
});

test('an audit sees its pinned edition, with its own standard first', async () => {
  const me = await withTwoEditions();
  expect(await editions(me, { auditId: 'yard' })).toEqual(['mro-moe@1', 'yard@1']);
  const shelves = shelvesOf(await holdings(me, { auditId: 'yard' }));
  expect(shelves.map(({ standard }) => standard.code)).toEqual(['YARD', 'MOE']);
});

test('another edition never stands in for a pinned one that was cleared', async () => {
  const me = await withTwoEditions();
  await clearDownload(me, 'yard');
  expect(await editions(me, { auditId: 'yard' })).toEqual(['mro-moe@1']);
  expect(
    await me.store.read((db) => regulationView(db, { auditId: 'yard' }, 'YARD 2.5')),
  ).toBeNull();
  expect(await me.store.read((db) => mayCite(db, { auditId: 'yard' }))).toBe(false);
});

test('cited text is that of the pinned edition, with the words that lead into it', async () => {
  const me = await withTwoEditions();
  const cited = (auditId: string) => me.store.read((db) => citedText(db, auditId, INTERVAL));
  expect(await cited('yard')).toBe('(b) The yard examines each crane:\n(1) every six months; and');
  expect(await cited('dock')).toContain('every three months');
});

test.each([
  ['a typed reference', null],
  ['a reference-only entry', 'YARD 3.1'],
  ["another organisation's manual", 'sea-tools'],
])('%s has no cited text', async (_, regulationId) => {
  const me = await withTwoEditions();
  const citation = { ...INTERVAL, regulationId, paragraph: null };
  expect(await me.store.read((db) => citedText(db, 'yard', citation))).toBe('');
});

test('cited text stays within the limit of its field', async () => {
  const long = regulationOf('YARD 1.1', 'Long', [['word '.repeat(10_000)]]);
  const me = await auditor(await yardStandIn([long]), 'lead', { download: ['yard'] });
  const text = await me.store.read((db) => citedText(db, 'yard', citationOf(long)));
  expect(text).toHaveLength(LIMITS.requirement);
});

test('a search is built once for a set of editions', async () => {
  const me = await withTwoEditions();
  const search = async (scope: LibraryScope) => openSearch(me, await holdings(me, scope));
  const [newest, pinned] = [await search({ orgId: 'mro' }), await search({ auditId: 'yard' })];
  expect(await search({ auditId: 'dock' })).toBe(newest);
  expect(await search({ auditId: 'yard' })).toBe(pinned);
  expect(newest.search('"three months"').hits).toHaveLength(1);
  expect(pinned.search('"three months"').hits).toHaveLength(0);
});

test('a write commits while a large library is still being read for search', async () => {
  const many = Array.from({ length: 950 }, (_, at) =>
    regulationOf(`YARD 1.${at + 1}`, 'Rule', [[`Berth number${at + 1}`]]),
  );
  const me = await auditor(await yardStandIn(many), 'lead', { download: ['yard'] });
  const ended: string[] = [];
  const opening = openSearch(me, await holdings(me, { orgId: 'mro' })).finally(() =>
    ended.push('search'),
  );
  await me.store.write(async () => undefined).then(() => ended.push('write'));
  const search = await opening;
  expect(ended).toEqual(['write', 'search']);
  expect(search.search('number950').hits.map(({ regulation }) => regulation.id)).toEqual([
    'YARD 1.950',
  ]);
});

test('a search that failed to open is tried afresh', async () => {
  const me = await auditor(await yardStandIn(), 'lead', { download: ['yard'] });
  const held = await holdings(me, { orgId: 'mro' });
  await clearDownload(me, 'yard');
  await expect(openSearch(me, held)).rejects.toThrow('Yard rules was removed from this device.');
  await downloadAudit(me, 'yard');
  expect((await openSearch(me, held)).search('crane').hits).not.toHaveLength(0);
});
