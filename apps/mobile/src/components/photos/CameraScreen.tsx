import { Camera, CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, space } from '../../theme/metrics.ts';
import { DARK } from '../../theme/palette.ts';
import { Button, IconButton } from '../Button.tsx';
import { Page } from '../Page.tsx';
import { EmptyState } from '../States.tsx';
import { Tappable } from '../Tappable.tsx';
import { Text } from '../Text.tsx';
import { Darkroom } from './Darkroom.tsx';

/** At an address that may not last. */
export type CameraShot = Readonly<{ uri: string }>;

/** The system asks only once, and afterwards repeats the answer. */
export async function cameraAllowed(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

type Props = Readonly<{
  /** How many more photos the record takes. */
  room: number;
  onShot(shot: CameraShot): Promise<unknown>;
  onClose(): void;
}>;

export function CameraScreen({ room, onShot, onClose }: Props): ReactElement {
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [torch, setTorch] = useState(false);
  const [taken, setTaken] = useState(0);
  // Counted here too, because the record may show a shot later than the shutter is free again.
  const [roomAtStart] = useState(room);
  const left = Math.min(room, roomAtStart - taken);
  const canShoot = state === 'ready' && left > 0;

  async function shoot(): Promise<void> {
    const picture = await camera.current?.takePictureAsync({ quality: 0.9, imageType: 'jpg' });
    if (!picture) return;
    await onShot({ uri: picture.uri });
    setTaken((count) => count + 1);
    if (left <= 1) onClose();
  }

  const controls = (
    <View style={styles.controls}>
      <Text aria-live="polite" variant="label" style={styles.side}>
        {taken > 0 ? `${taken} added` : ''}
      </Text>
      <Tappable
        aria-label="Take photo"
        disabled={!canShoot}
        onPress={shoot}
        style={[styles.ring, !canShoot && styles.faded]}
      >
        {(busy) => (
          <View style={styles.disc}>
            {busy && <ActivityIndicator aria-hidden color={DARK.ground} />}
          </View>
        )}
      </Tappable>
      <Button variant="tonal" label="Done" onPress={onClose} style={styles.side} />
    </View>
  );

  return (
    <Darkroom label="Camera" onClose={onClose}>
      <Page
        bare
        title="Camera"
        subtitle={`Room for ${left} more`}
        onClose={onClose}
        actions={
          <IconButton
            icon={torch ? 'flashlight' : 'flashlight-off'}
            label={torch ? 'Turn the light off' : 'Turn the light on'}
            tone={torch ? 'warning' : undefined}
            onPress={() => setTorch(!torch)}
          />
        }
        footer={controls}
      >
        {state === 'failed' ? (
          <EmptyState
            icon="camera-off-outline"
            title="The camera did not start"
            message="Close any other app that is using it, or add a photo from the library."
            action={{ label: 'Try again', onPress: () => setState('starting') }}
          />
        ) : (
          <CameraView
            ref={camera}
            facing="back"
            enableTorch={torch}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setState('ready')}
            onMountError={() => setState('failed')}
            style={styles.preview}
          />
        )}
      </Page>
    </Darkroom>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, minHeight: 120 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  side: { flex: 1, textAlign: 'center' },
  ring: { padding: space.xs, borderRadius: radius.round, borderWidth: 4, borderColor: DARK.text },
  disc: {
    width: 64,
    height: 64,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: DARK.text,
  },
  faded: { opacity: 0.35 },
});
