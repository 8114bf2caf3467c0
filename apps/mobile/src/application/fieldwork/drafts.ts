import { draftsOf, putDraft, removeDraft, type Draft } from '../../db/repositories/drafts.ts';
import type { Workspace } from '../workspace.ts';

export { draftsOf, type Draft };

/** `latest` is asked when the write's turn comes, so that quick typing makes few writes. */
export function keepDraft<Body>(
  { store }: Workspace,
  latest: () => Draft<Body> | null,
): Promise<void> {
  return store.write(async (db) => {
    const draft = latest();
    if (draft) await putDraft(db, draft);
  });
}

/** Photos that only the draft held are swept when the app next starts. */
export function discardDraft({ store }: Workspace, id: string): Promise<void> {
  return store.write((db) => removeDraft(db, id));
}
