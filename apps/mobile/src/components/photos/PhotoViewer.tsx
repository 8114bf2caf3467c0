import type { PhotoNote } from '@audit/contracts';
import { formatTime } from '@audit/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '../Button.tsx';
import { Page } from '../Page.tsx';
import { Row } from '../Row.tsx';
import { Text } from '../Text.tsx';
import { CaptionField } from './CaptionField.tsx';
import { Darkroom } from './Darkroom.tsx';
import { Picture } from './Picture.tsx';
import type { LoadPhoto } from './usePhotoSource.ts';

export type PhotoEdits = Readonly<{
  onCaption(id: string, caption: string): unknown;
  onRemove(id: string): unknown;
}>;

type Props = Readonly<{
  photos: readonly PhotoNote[];
  /** Null closes the viewer. */
  viewedId: string | null;
  onView(id: string | null): void;
  loadPhoto: LoadPhoto;
  edits?: PhotoEdits | null;
}>;

export function PhotoViewer(props: Props): ReactElement | null {
  const { photos, viewedId, onView, loadPhoto, edits } = props;
  const [doubtedId, setDoubtedId] = useState<string | null>(null);
  const index = photos.findIndex(({ id }) => id === viewedId);
  const photo = photos[index];
  if (!photo) return null;
  const [previous, next] = [photos[index - 1], photos[index + 1]];

  function show(other?: PhotoNote): void {
    setDoubtedId(null);
    onView(other?.id ?? null);
  }

  function remove(id: string): unknown {
    // Moving on first keeps the viewer open while the photo leaves its record.
    show(next ?? previous);
    return edits?.onRemove(id);
  }

  const question = (
    <>
      <Text role="alert" variant="heading">
        Remove this photo?
      </Text>
      <Row>
        <Button
          variant="outlined"
          label="Keep"
          onPress={() => setDoubtedId(null)}
          style={styles.half}
        />
        <Button tone="danger" label="Remove" onPress={() => remove(photo.id)} style={styles.half} />
      </Row>
    </>
  );

  const details = (
    <>
      {edits ? (
        <CaptionField
          key={photo.id}
          caption={photo.caption}
          onCaption={(caption) => edits.onCaption(photo.id, caption)}
        />
      ) : (
        photo.caption !== '' && <Text>{photo.caption}</Text>
      )}
      {photos.length > 1 && (
        <Row>
          <Button
            variant="outlined"
            label="Previous"
            spokenLabel="Previous photo"
            disabled={!previous}
            onPress={() => show(previous)}
            style={styles.half}
          />
          <Button
            variant="outlined"
            label="Next"
            spokenLabel="Next photo"
            disabled={!next}
            onPress={() => show(next)}
            style={styles.half}
          />
        </Row>
      )}
    </>
  );
  const hasDetails = edits || photo.caption !== '' || photos.length > 1;

  return (
    <Darkroom label="Photo" onClose={() => show()}>
      <Page
        bare
        title={`Photo ${index + 1} of ${photos.length}`}
        subtitle={photo.takenAt && formatTime(photo.takenAt)}
        onClose={() => show()}
        actions={
          edits && (
            <IconButton
              icon="trash-can-outline"
              label="Remove photo"
              onPress={() => setDoubtedId(photo.id)}
            />
          )
        }
        footer={doubtedId === photo.id ? question : hasDetails && details}
      >
        <Picture key={photo.id} id={photo.id} loadPhoto={loadPhoto} />
      </Page>
    </Darkroom>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
