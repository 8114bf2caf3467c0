import type { PhotoNote } from '@audit/contracts';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, space } from '../../theme/metrics.ts';
import type { Tone } from '../../theme/palette.ts';
import { usePalette } from '../../theme/usePalette.tsx';
import { Icon, type IconName } from '../Icon.tsx';
import { Tappable, type OnPress } from '../Tappable.tsx';
import { Text } from '../Text.tsx';
import { usePhotoSource, type LoadPhoto } from './usePhotoSource.ts';

const SIDE = 80;

type TileProps = Readonly<{
  icon: IconName;
  word: string;
  label: string;
  tone: Tone;
  onPress: OnPress;
}>;

/** A square of the strip that shows no picture. */
export function Tile({ icon, word, label, tone, onPress }: TileProps): ReactElement {
  const { tint, ink } = usePalette().tones[tone];
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.tile, { backgroundColor: tint }]}>
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden color={ink} size={24} />
          ) : (
            <Icon name={icon} tone={tone} />
          )}
          <Text variant="caption" tone={tone} style={styles.word}>
            {word}
          </Text>
        </>
      )}
    </Tappable>
  );
}

const ABSENT = {
  missing: { icon: 'image-broken-variant', word: 'Missing', tone: 'danger' },
  failed: { icon: 'cloud-download-outline', word: 'Not loaded', tone: 'neutral' },
} as const;

type Props = Readonly<{
  photo: PhotoNote;
  number: number;
  loadPhoto: LoadPhoto;
  attempt: number;
  onPress: OnPress;
}>;

export function Thumbnail({ photo, number, loadPhoto, attempt, onPress }: Props): ReactElement {
  const { tint, ink } = usePalette().tones.neutral;
  const source = usePhotoSource(photo.id, loadPhoto, attempt);
  const label = `Photo ${number}${photo.caption && `: ${photo.caption}`}`;
  if (source.state === 'missing' || source.state === 'failed') {
    const look = ABSENT[source.state];
    return <Tile {...look} label={`${label}, ${look.word.toLowerCase()}`} onPress={onPress} />;
  }
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.tile, { backgroundColor: tint }]}>
      {source.state === 'ready' ? (
        <Image
          source={source.uri}
          accessibilityLabel={label}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ActivityIndicator aria-hidden color={ink} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: SIDE,
    minHeight: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  word: { textAlign: 'center' },
});
