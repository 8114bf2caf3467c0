import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useReportFailure } from './Toast.tsx';

/** While a returned promise is pending, more taps are ignored; if it fails, the user is told. */
export type OnPress = () => unknown;

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> &
  Readonly<{
    onPress: OnPress;
    style?: StyleProp<ViewStyle>;
    children: ReactNode | ((busy: boolean) => ReactNode);
  }>;

/** Everything that can be tapped is built on this. */
export function Tappable({
  onPress,
  style,
  children,
  role = 'button',
  ...rest
}: Props): ReactElement {
  const reportFailure = useReportFailure();
  // A ref as well as state, because a second tap can land before the next render.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function press(): void {
    if (running.current) return;
    let result: unknown;
    try {
      result = onPress();
    } catch (error) {
      // Left uncaught, it would close the app on a phone.
      return reportFailure(error);
    }
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    result.catch(reportFailure).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return (
    <Pressable
      {...rest}
      role={role}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
