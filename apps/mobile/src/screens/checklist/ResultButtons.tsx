import { ANSWER_RESULTS, type AnswerResult } from '@audit/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon.tsx';
import { RESULT_LOOKS } from '../../components/looks.ts';
import { Tappable } from '../../components/Tappable.tsx';
import { Text } from '../../components/Text.tsx';
import { radius, space, TARGET } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.tsx';

type Props = Readonly<{
  itemNumber: string;
  result: AnswerResult | null;
  onChoose(result: AnswerResult): unknown;
  /** On a list's card: one line where the screen is wide enough. */
  compact?: boolean;
  disabled?: boolean;
}>;

/** What four labels side by side need, at the usual text size. */
const ONE_LINE_WIDTH = 375;

export function ResultButtons(props: Props): ReactElement {
  const { itemNumber, result, onChoose, compact, disabled } = props;
  const { tones, raised, text } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const inOneLine = compact && width / fontScale >= ONE_LINE_WIDTH;
  return (
    <View role="radiogroup" aria-label={`Result of item ${itemNumber}`} style={styles.group}>
      {ANSWER_RESULTS.map((value) => {
        const { label, icon, tone } = RESULT_LOOKS[value];
        const { ink, tint, onInk } = tones[tone];
        const chosen = value === result;
        const resting = compact ? raised : tint;
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={chosen}
            aria-label={compact ? `${label}, item ${itemNumber}` : label}
            disabled={disabled}
            onPress={() => onChoose(value)}
            style={[
              styles.button,
              inOneLine ? styles.quarter : styles.half,
              !compact && styles.large,
              { backgroundColor: chosen ? ink : resting },
            ]}
          >
            <Icon name={icon} size={20} colour={chosen ? onInk : ink} />
            <Text
              variant={compact ? 'caption' : 'label'}
              maxFontSizeMultiplier={1.3}
              style={{ color: chosen ? onInk : text }}
            >
              {inOneLine && value === 'na' ? 'N/A' : label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    flexGrow: 1,
    minHeight: TARGET + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.field,
  },
  quarter: { minWidth: TARGET, gap: 2 },
  half: {
    flexBasis: '40%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 6,
  },
  large: { minHeight: TARGET + space.md, borderRadius: radius.card },
});
