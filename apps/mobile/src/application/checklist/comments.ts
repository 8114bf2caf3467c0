import { answerId } from '@audit/contracts';

import { answerItem } from '../fieldwork/answers.ts';
import type { Workspace } from '../workspace.ts';

export type UnsavedComment = Readonly<{ text: string; error: unknown }>;

// In memory, because the disk is what refused them. They outlive the screen, though not the app.
const unsaved = new WeakMap<Workspace, Map<string, UnsavedComment>>();

export function unsavedComment(workspace: Workspace, id: string): UnsavedComment | undefined {
  return unsaved.get(workspace)?.get(id);
}

type CommentEdit = Readonly<{ auditId: string; itemId: string; text: string; seenRev: number }>;

/** Made for every keystroke. Null once the text is on disk; a text that was refused is kept. */
export async function saveComment(
  workspace: Workspace,
  { text, ...item }: CommentEdit,
): Promise<UnsavedComment | null> {
  const id = answerId(item.auditId, item.itemId);
  try {
    await answerItem(workspace, { ...item, change: { comment: text } });
    unsaved.get(workspace)?.delete(id);
    return null;
  } catch (error) {
    const kept = { text, error };
    unsaved.set(workspace, (unsaved.get(workspace) ?? new Map()).set(id, kept));
    return kept;
  }
}
