import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, space } from '../theme/metrics.ts';
import { usePalette } from '../theme/usePalette.tsx';
import { TitleBar, type TitleBarProps } from './TitleBar.tsx';
import { useToaster } from './Toast.tsx';

export type PageScroller = KeyboardAwareScrollViewRef;

type Props = TitleBarProps &
  Readonly<{
    children: ReactNode;
    /** The page does not scroll or pad, because its child is a list that does. */
    bare?: boolean;
    /** Stays under the title: a search field, filters or progress. */
    toolbar?: ReactNode;
    /** The main action, in thumb reach and above the keyboard. */
    footer?: ReactNode;
    scrollRef?: Ref<PageScroller>;
  }>;

function useToastClearance(height: number): void {
  const { keepClear } = useToaster();
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (navigation?.isFocused() ?? true) keepClear(height);
    return navigation?.addListener('focus', () => keepClear(height));
  }, [height, keepClear, navigation]);
}

export function Page({
  children,
  bare,
  toolbar,
  footer,
  scrollRef,
  ...titleBar
}: Props): ReactElement {
  const { ground, divider } = usePalette();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [measured, setMeasured] = useState(0);
  const footerHeight = footer ? measured : 0;
  // A tab bar already keeps clear of the home bar.
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;
  useToastClearance(footerHeight + (tabBarHeight ?? insets.bottom));

  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom,
  };
  return (
    <View style={[styles.fill, safeArea, { backgroundColor: ground }]}>
      <TitleBar {...titleBar} />
      {toolbar ? <View style={[column, styles.toolbar]}>{toolbar}</View> : null}
      {bare ? (
        <View style={[column, styles.fill]}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + space.xl}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          style={styles.fill}
          contentContainerStyle={[column, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.height)}
            style={[styles.footerEdge, { backgroundColor: ground, borderTopColor: divider }]}
          >
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** The padding of a list on a bare page. */
export const LIST_PADDING = {
  paddingHorizontal: space.lg,
  paddingTop: space.xs,
  paddingBottom: space.xl,
} as const;

export function ListGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { ...LIST_PADDING, flexGrow: 1, gap: space.lg },
  footerEdge: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  gap: { height: space.md },
});
