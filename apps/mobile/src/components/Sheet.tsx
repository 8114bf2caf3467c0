import { BottomSheet, BottomSheetView } from '@expo/ui/community/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, space } from '../theme/metrics.ts';
import type { Tone } from '../theme/palette.ts';
import { usePalette } from '../theme/usePalette.tsx';
import { Button } from './Button.tsx';
import type { Choice } from './Choices.tsx';
import { ListRow } from './ListRow.tsx';
import type { OnPress } from './Tappable.tsx';
import { Text } from './Text.tsx';

type SheetProps = Readonly<{ visible: boolean; title: string; message?: string; onClose(): void }>;

const TALLEST_SHARE = 0.8;

export function Sheet({
  visible,
  title,
  message,
  onClose,
  children,
}: SheetProps & Readonly<{ children: ReactNode }>): ReactElement | null {
  const { ground } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (!visible) return null;
  return (
    <BottomSheet
      enableDynamicSizing
      enablePanDownToClose
      onClose={onClose}
      backgroundStyle={{ backgroundColor: ground, paddingHorizontal: 0 }}
    >
      <BottomSheetView>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: height * TALLEST_SHARE }}
          contentContainerStyle={[column, styles.content, { paddingBottom: bottom + space.lg }]}
        >
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {message ? <Text tone="quiet">{message}</Text> : null}
          {children}
        </ScrollView>
      </BottomSheetView>
    </BottomSheet>
  );
}

type ChoiceSheetProps<Value> = SheetProps &
  Readonly<{
    choices: readonly Choice<Value>[];
    /** The current choice. Without it, the rows are actions. */
    value?: Value;
    onChoose(value: Value): unknown;
  }>;

export function ChoiceSheet<Value>({
  choices,
  value,
  onChoose,
  ...sheet
}: ChoiceSheetProps<Value>): ReactElement {
  const isChoice = value !== undefined;
  return (
    <Sheet {...sheet}>
      <View
        role={isChoice ? 'radiogroup' : undefined}
        aria-label={isChoice ? sheet.title : undefined}
        style={styles.rows}
      >
        {choices.map((choice) => (
          <ListRow
            key={String(choice.value)}
            title={choice.label}
            detail={choice.detail}
            icon={choice.icon}
            tone={choice.tone}
            role={isChoice ? 'radio' : 'button'}
            checked={isChoice ? choice.value === value : undefined}
            onPress={() => {
              sheet.onClose();
              return onChoose(choice.value);
            }}
          />
        ))}
      </View>
      <Button variant="outlined" label="Cancel" onPress={sheet.onClose} />
    </Sheet>
  );
}

type ConfirmSheetProps = SheetProps &
  Readonly<{ confirmLabel: string; cancelLabel?: string; tone?: Tone; onConfirm: OnPress }>;

/** It closes as the action starts, because a failure's toast could not be seen behind it. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  tone,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  function confirm(): unknown {
    sheet.onClose();
    return onConfirm();
  }
  return (
    <Sheet {...sheet}>
      <Button label={confirmLabel} tone={tone} onPress={confirm} />
      <Button variant="outlined" label={cancelLabel} onPress={sheet.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.lg },
  rows: { marginHorizontal: -space.lg },
});
