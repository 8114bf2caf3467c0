import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon.tsx';
import { Tappable } from '../../../components/Tappable.tsx';
import { radius, space, TARGET } from '../../../theme/metrics.ts';
import { usePalette } from '../../../theme/usePalette.tsx';

type Props = Readonly<{
  icon: IconName;
  label: string;
  /** Undefined at either end of the checklist. */
  target: number | undefined;
  onGoTo(position: number): void;
}>;

export function StepButton({ icon, label, target, onGoTo }: Props): ReactElement {
  const { outline, divider } = usePalette();
  const atEnd = target === undefined;
  return (
    <Tappable
      aria-label={label}
      disabled={atEnd}
      onPress={() => atEnd || onGoTo(target)}
      style={[styles.step, { borderColor: atEnd ? divider : outline }]}
    >
      <Icon name={icon} size={28} colour={atEnd ? outline : undefined} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  step: {
    width: '18%',
    minHeight: TARGET + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
