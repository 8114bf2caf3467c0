import { LIMITS, type PhotoNote } from '@audit/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/metrics.ts';
import { Field } from '../Field.tsx';
import { Notice } from '../Notice.tsx';
import { Text } from '../Text.tsx';
import { CameraScreen, cameraAllowed, type CameraShot } from './CameraScreen.tsx';
import { PhotoViewer, type PhotoEdits } from './PhotoViewer.tsx';
import { Thumbnail, Tile } from './Thumbnail.tsx';
import type { LoadPhoto } from './usePhotoSource.ts';

export type PhotoEditing = PhotoEdits &
  Readonly<{
    /** Called for each shot as it is taken. The shutter waits for it. */
    onShot(shot: CameraShot): Promise<unknown>;
    /** Adds at most `limit` photos, or resolves to `'denied'`. */
    onPickFromLibrary(limit: number): Promise<unknown>;
    /** Null where the app cannot open the system's settings. */
    onOpenSettings: (() => unknown) | null;
  }>;

type Props = Readonly<{
  photos: readonly PhotoNote[];
  loadPhoto: LoadPhoto;
  /** Without it, the photos can only be looked at. */
  editing?: PhotoEditing | null;
  error?: string | null;
}>;

type Refused = 'Camera' | 'Photo library';

function AccessNotice({
  refused,
  onOpenSettings,
}: Pick<PhotoEditing, 'onOpenSettings'> & Readonly<{ refused: Refused }>): ReactElement {
  const where = onOpenSettings ? 'your settings' : 'your browser’s settings for this site';
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      title={`${refused} access is off`}
      message={`Allow it in ${where} to add photos. You can still save without them.`}
      action={onOpenSettings && { label: 'Open settings', onPress: onOpenSettings }}
    />
  );
}

/** A record's photos, with the camera and the viewer behind them. */
export function PhotoStrip({ photos, loadPhoto, editing, error }: Props): ReactElement | null {
  const [shooting, setShooting] = useState(false);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const [refused, setRefused] = useState<Refused | null>(null);
  // The viewer may have fetched a photo that its thumbnail could not.
  const [visits, setVisits] = useState(0);
  const room = LIMITS.photosPerRecord - photos.length;

  async function openCamera(): Promise<void> {
    const allowed = await cameraAllowed();
    setRefused(allowed ? null : 'Camera');
    setShooting(allowed);
  }

  async function openLibrary(): Promise<void> {
    setRefused((await editing?.onPickFromLibrary(room)) === 'denied' ? 'Photo library' : null);
  }

  function view(id: string | null): void {
    setViewedId(id);
    if (id === null) setVisits(visits + 1);
  }

  if (!editing && photos.length === 0) return null;
  const count = editing && photos.length > 0 && (
    <Text variant="caption" tone="quiet">
      {photos.length} of {LIMITS.photosPerRecord}
    </Text>
  );
  const hint = editing && room <= 0 ? 'Remove a photo to add another.' : null;
  return (
    <Field label="Photos" aside={count} hint={hint} error={error}>
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <Thumbnail
            key={photo.id}
            photo={photo}
            number={index + 1}
            loadPhoto={loadPhoto}
            attempt={visits}
            onPress={() => view(photo.id)}
          />
        ))}
        {editing && room > 0 && (
          <>
            <Tile
              icon="camera-outline"
              word="Camera"
              label="Add photo from camera"
              tone="accent"
              onPress={openCamera}
            />
            <Tile
              icon="image-multiple-outline"
              word="Library"
              label="Add photo from library"
              tone="neutral"
              onPress={openLibrary}
            />
          </>
        )}
      </View>
      {editing && refused && (
        <AccessNotice refused={refused} onOpenSettings={editing.onOpenSettings} />
      )}
      {editing && shooting && (
        <CameraScreen room={room} onShot={editing.onShot} onClose={() => setShooting(false)} />
      )}
      <PhotoViewer
        photos={photos}
        viewedId={viewedId}
        onView={view}
        loadPhoto={loadPhoto}
        edits={editing}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
