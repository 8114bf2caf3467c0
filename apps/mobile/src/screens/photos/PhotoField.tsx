import type { PhotoNote } from '@audit/contracts';
import { photoFieldsOf, type PhotoFields } from '@audit/domain';
import type { ReactElement } from 'react';

import type { Shot } from '../../application/device.ts';
import { keepPhoto, photoUri } from '../../application/fieldwork/photos.ts';
import { PhotoStrip, type PhotoEditing } from '../../components/photos/PhotoStrip.tsx';
import { useWorkspace } from '../../hooks/services.ts';

/** Gives the record's new photo fields from the ones that it has by then. */
export type PhotoChange = (current: PhotoFields) => PhotoFields;

type Props = Readonly<{
  auditId: string;
  photos: PhotoFields;
  /** Without it, the photos can only be looked at. */
  onChange?: ((change: PhotoChange) => unknown) | null;
  /** Photos are on their way into the record, so a form should not be saved yet. */
  onBusy?(busy: boolean): void;
  error?: string | null;
}>;

/** Both fields are always named, so that spreading the result over a record clears old notes. */
function settled(photoIds: readonly string[], photoNotes: readonly PhotoNote[] = []): PhotoFields {
  const fields = photoFieldsOf({ photoIds: [...photoIds], photoNotes: [...photoNotes] });
  return { photoIds: fields.photoIds, photoNotes: fields.photoNotes ?? [] };
}

export function PhotoField({ auditId, photos, onChange, onBusy, error }: Props): ReactElement {
  const workspace = useWorkspace();
  const { device } = workspace;

  async function add(shots: readonly Shot[]): Promise<void> {
    onBusy?.(true);
    try {
      for (const shot of shots) {
        const note = await keepPhoto(workspace, auditId, shot);
        await onChange?.(({ photoIds, photoNotes = [] }) =>
          settled([...photoIds, note.id], [...photoNotes, note]),
        );
      }
    } finally {
      onBusy?.(false);
    }
  }

  const editing: PhotoEditing | undefined = onChange
    ? {
        onShot: (shot) => add([shot]),
        async onPickFromLibrary(limit) {
          const shots = await device.photos.pickFromLibrary(limit);
          return shots === 'denied' ? shots : add(shots);
        },
        onCaption: (id, caption) =>
          onChange(({ photoIds, photoNotes = [] }) => {
            const known = photoNotes.find((note) => note.id === id);
            const takenAt = known?.takenAt ?? new Date(device.clock.now()).toISOString();
            const others = photoNotes.filter((note) => note !== known);
            return settled(photoIds, [...others, { id, takenAt, caption }]);
          }),
        onRemove: (id) =>
          onChange(({ photoIds, photoNotes }) =>
            settled(
              photoIds.filter((other) => other !== id),
              photoNotes,
            ),
          ),
        onOpenSettings: device.openSystemSettings,
      }
    : undefined;

  const notes = photos.photoIds.map(
    (id) => photos.photoNotes?.find((note) => note.id === id) ?? { id, takenAt: '', caption: '' },
  );
  return (
    <PhotoStrip
      photos={notes}
      loadPhoto={(id) => photoUri(workspace, auditId, id)}
      editing={editing}
      error={error}
    />
  );
}
