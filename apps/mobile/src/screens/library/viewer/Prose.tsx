import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon.tsx';
import { radius, space } from '../../../theme/metrics.ts';
import { fonts } from '../../../theme/typography.ts';
import { usePalette } from '../../../theme/usePalette.tsx';
import type { Reading } from './reading.ts';
import type { ProseBlock } from './textBlocks.ts';
import { Words } from './Words.tsx';

type Props = Readonly<{ block: ProseBlock; paragraph: string | undefined; reading: Reading }>;

const VARIANTS = { text: 'body', heading: 'strong', note: 'small', image: 'small' } as const;

export function Prose({ block, paragraph, reading }: Props): ReactElement {
  const { kind, marker, body, line } = block;
  const { onChoose } = reading;
  const { outline } = usePalette();
  // A screen reader cannot tap the paragraph itself without losing the links inside it.
  const choice =
    onChoose && paragraph && marker?.text
      ? ({
          role: 'button',
          'aria-label': `Choose paragraph ${paragraph}`,
          onPress: () => onChoose(line),
        } as const)
      : null;
  return (
    <View style={[styles.row, kind === 'image' && [styles.image, { borderColor: outline }]]}>
      {kind === 'image' && <Icon name="image-off-outline" size={20} tone="quiet" />}
      {marker && (
        <Words
          piece={marker}
          reading={reading}
          {...choice}
          variant={VARIANTS[kind]}
          style={styles.marker}
        />
      )}
      <Words
        piece={body}
        reading={reading}
        role={kind === 'heading' ? 'heading' : undefined}
        aria-level={kind === 'heading' ? 3 : undefined}
        variant={VARIANTS[kind]}
        tone={kind === 'note' || kind === 'image' ? 'quiet' : undefined}
        style={styles.body}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  marker: { minWidth: 28, fontFamily: fonts.semibold },
  body: { flex: 1 },
  image: {
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.field,
  },
});
