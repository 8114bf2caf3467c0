import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { StackOptions } from './stackOptions.tsx';

function HiddenWhenCovered({ children }: Readonly<{ children: ReactElement }>): ReactElement {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, visibility }}>
      {children}
    </div>
  );
}

/**
 * The stack would take a covered screen out of the layout. Its list then measures every row as
 * empty, draws them all and loses its place. Beneath a "transparent" screen it keeps its layout.
 */
export const STACK_OPTIONS: StackOptions = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>,
};
