import type { Answer } from '@audit/contracts';

export type PhotoFields = Pick<Answer, 'photoIds' | 'photoNotes'>;

/** The photo fields as a record stores them: each photo once, and notes for those alone. */
export function photoFieldsOf(source: Partial<PhotoFields>): PhotoFields {
  if (!source.photoIds?.length) return { photoIds: [] };
  const photoIds = [...new Set(source.photoIds)];
  const notes = new Map(source.photoNotes?.map((note) => [note.id, note]));
  const photoNotes = photoIds.flatMap((id) => {
    const note = notes.get(id);
    return note ? [{ id, takenAt: note.takenAt, caption: note.caption }] : [];
  });
  return photoNotes.length > 0 ? { photoIds, photoNotes } : { photoIds };
}
