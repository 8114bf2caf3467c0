import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export type StackOptions = Readonly<{
  screenOptions: NativeStackNavigationOptions;
  screenLayout?: (props: Readonly<{ children: ReactElement }>) => ReactElement;
}>;

export const STACK_OPTIONS: StackOptions = { screenOptions: { headerShown: false } };
