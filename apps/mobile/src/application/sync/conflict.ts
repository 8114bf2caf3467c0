import type { Finding } from '@audit/contracts';
import { FINDING_STATE_WORDS, findingFacts, formatTime, referenceList } from '@audit/domain';

import { pendingChanges, type PendingChange } from '../../db/repositories/queue.ts';
import { serverCopy } from '../../db/repositories/records.ts';
import { auditFindings, type DescribedFinding } from '../findings/auditFindings.ts';
import type { Reader } from '../workspace.ts';

export type ComparedField = Readonly<{
  name: string;
  mine: string;
  theirs: string;
  differs: boolean;
}>;

export type Conflict = Readonly<{
  change: PendingChange;
  /** The rev of the server's version that is shown. */
  serverRev: number;
  deletedBy: 'me' | 'server' | null;
  /** Those that differ come first. */
  fields: readonly ComparedField[];
}>;

function fieldsOf(described: DescribedFinding): Map<string, string> {
  const { finding, level, itemNumbers } = described;
  const photos = finding.photoIds.map((id, index) => {
    const note = finding.photoNotes?.find((candidate) => candidate.id === id);
    return [`Photo ${index + 1}`, note && formatTime(note.takenAt), note?.caption]
      .filter(Boolean)
      .join(' · ');
  });
  return new Map([
    ['Title', finding.title],
    ['Level', level ?? ''],
    ['References', referenceList(finding.citations)],
    ['Requirement', finding.requirement],
    ['Evidence', finding.evidence],
    ['Statement', finding.description],
    ['Photos', photos.join('\n')],
    ['State', FINDING_STATE_WORDS[finding.state]],
    // One name for one item and for several, so that the two sides line up.
    ['Items', itemNumbers.join(', ')],
    ...findingFacts({ ...described, itemNumbers: [] }),
  ]);
}

/** Null once it is settled. */
export async function findingConflict(
  db: Reader,
  findingId: string,
  today: string,
): Promise<Conflict | null> {
  const changes = (await pendingChanges(db)).filter(
    ({ entity, entityId }) => entity === 'finding' && entityId === findingId,
  );
  const change = changes.find(({ status }) => status === 'conflict');
  if (!change) return null;
  const { describe } = await auditFindings(db, change.parentId, today);
  const mine = (changes.at(-1)?.payload ?? null) as Finding | null;
  const { record: theirs, rev: serverRev } = await serverCopy(db, 'finding', findingId);
  const [left, right] = [mine, theirs].map((finding) =>
    finding ? fieldsOf(describe(finding)) : null,
  );
  const otherPhotos = `${mine?.photoIds}` !== `${theirs?.photoIds}`;
  const fields = [...new Set([...(left?.keys() ?? []), ...(right?.keys() ?? [])])]
    .map((name) => ({ name, mine: left?.get(name) ?? '', theirs: right?.get(name) ?? '' }))
    .filter((field) => field.mine || field.theirs)
    .map((field) => ({
      ...field,
      differs:
        Boolean(mine && theirs) &&
        (field.mine !== field.theirs || (field.name === 'Photos' && otherPhotos)),
    }));
  return {
    change,
    serverRev,
    deletedBy: mine ? (theirs ? null : 'server') : 'me',
    fields: [
      ...fields.filter(({ differs }) => differs),
      ...fields.filter(({ differs }) => !differs),
    ],
  };
}
