import type { Citation } from '@audit/contracts';
import type { ReferenceLink, Span } from '@audit/domain';
import type { ComponentProps, ReactElement } from 'react';
import { Text as InlineText, StyleSheet } from 'react-native';

import { Text } from '../../components/Text.tsx';
import { usePalette } from '../../theme/usePalette.tsx';
import { textRuns } from './textRuns.ts';

type Props = Omit<ComponentProps<typeof Text>, 'children'> &
  Readonly<{
    text: string;
    marks: readonly Span[];
    /** The mark that a search inside the text has stepped to. */
    current?: Span;
    links?: readonly ReferenceLink[];
    onFollow?: (citation: Citation) => void;
  }>;

/** Text with its search matches marked and its references as links. */
export function MarkedText({
  text,
  marks,
  current,
  links = [],
  onFollow,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const { accent, warning } = palette.tones;
  const marked = { backgroundColor: palette.marker, color: palette.text };
  const stepped = { backgroundColor: warning.ink, color: warning.onInk };
  return (
    <Text {...rest}>
      {textRuns(text, marks, links).map(({ start, text: words, mark, link }) => {
        if (!mark && !link) return words;
        const isCurrent = mark !== undefined && mark.start === current?.start;
        return (
          <InlineText
            key={start}
            role={link && 'link'}
            testID={mark && (isCurrent ? 'current-match' : 'match')}
            onPress={link && (() => onFollow?.(link.citation))}
            style={[
              link && [styles.link, { color: accent.ink }],
              mark && (isCurrent ? stepped : marked),
            ]}
          >
            {words}
          </InlineText>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
