// What the users did and saw, written down apart from anything that the app or the server stores.

/** One user's database on one phone, such as `phone1/lead`. */
export type Holder = string;

export type Edit = {
  holder: Holder;
  /** The record, such as `finding/f1`. Closing and reopening are one subject; each share another. */
  subject: string;
  op: 'upsert' | 'delete';
  /** Texts by which its payload is known. */
  signs: readonly string[];
  /** The user chose "Keep server" or "Discard" while it was waiting. */
  dropped?: true;
};

/** A change, wherever it was found: in a device's queue or in the server's log. */
export type Found = Readonly<{ op: string; payload: string }>;

export function carries({ op, payload }: Found, edit: Edit): boolean {
  return op === edit.op && edit.signs.every((sign) => payload.includes(sign));
}

export function marksIn(text: string): string[] {
  return text.match(/#\d+#/g) ?? [];
}

export const deletionMark = (findingId: string): string => `the deletion of ${findingId}`;

export type Ledger = ReturnType<typeof createLedger>;

export function createLedger() {
  let marks = 0;
  const edits: Edit[] = [];
  const replacedBy = new Map<string, Set<Holder>>();
  return {
    edits,
    /** Photos that a saved record named, and that whoever took them has not removed. */
    photos: new Map<string, Holder>(),
    /** A text that no other edit has. */
    newMark: () => `#${(marks += 1)}#`,
    /** The holder wrote over these versions with them on the screen. */
    replacedKnowingly(holder: Holder, seen: readonly string[]): void {
      for (const mark of seen)
        replacedBy.set(mark, (replacedBy.get(mark) ?? new Set()).add(holder));
    },
    wasSeenByAnother: (mark: string, holder: Holder): boolean =>
      [...(replacedBy.get(mark) ?? [])].some((other) => other !== holder),
    drop(holder: Holder, subject: string, waiting: readonly Found[]): void {
      for (const edit of edits) {
        if (edit.holder !== holder || edit.subject !== subject) continue;
        if (waiting.some((change) => carries(change, edit))) edit.dropped = true;
      }
    },
  };
}
