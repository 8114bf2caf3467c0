import { answerId } from '@audit/contracts';

import { answerItem, type AnswerContent } from '../fieldwork/answers.ts';
import type { Workspace } from '../workspace.ts';

export type UnsavedComment = Readonly<{ text: string; error: unknown }>;

type Waiting = { text: string; outcome?: Promise<UnsavedComment | null> };

type Comments = Readonly<{
  /** Saves that have not had their turn yet, by answer. */
  waiting: Map<string, Waiting>;
  /** In memory, because the disk is what refused them. They outlive the screen, but not the app. */
  unsaved: Map<string, UnsavedComment>;
}>;

const byWorkspace = new WeakMap<Workspace, Comments>();

function commentsOf(workspace: Workspace): Comments {
  const comments = byWorkspace.get(workspace) ?? { waiting: new Map(), unsaved: new Map() };
  byWorkspace.set(workspace, comments);
  return comments;
}

export function unsavedComment(workspace: Workspace, id: string): UnsavedComment | undefined {
  return commentsOf(workspace).unsaved.get(id);
}

type CommentEdit = Readonly<{ auditId: string; itemId: string; text: string; seenRev: number }>;

/**
 * Made for every keystroke: a save that is still waiting takes the newer text, so that typing never
 * outruns the disk. Null once the text is stored; a text that was refused is kept.
 */
export function saveComment(
  workspace: Workspace,
  { text, ...item }: CommentEdit,
): Promise<UnsavedComment | null> {
  const id = answerId(item.auditId, item.itemId);
  const { waiting, unsaved } = commentsOf(workspace);
  const save = waiting.get(id) ?? { text };
  save.text = text;
  waiting.set(id, save);

  function takeText(): Pick<AnswerContent, 'comment'> {
    if (waiting.get(id) === save) waiting.delete(id);
    return { comment: save.text };
  }

  save.outcome ??= answerItem(workspace, { ...item, change: takeText }).then(
    () => {
      unsaved.delete(id);
      return null;
    },
    (error: unknown) => {
      const kept = { text: takeText().comment, error };
      unsaved.set(id, kept);
      return kept;
    },
  );
  return save.outcome;
}
