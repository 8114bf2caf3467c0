import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';

import { organisationChoice } from '../application/organisations.ts';
import { preferences } from '../application/preferences.ts';
import { OrganisationContext } from '../hooks/services.ts';
import { useLive } from '../hooks/useLive.ts';
import { StartingScreen } from '../screens/entry/StartingScreen.tsx';
import { WithSyncBadge } from '../screens/sync/SyncBadge.tsx';
import { usePalette, type ThemeMode } from '../theme/usePalette.tsx';
import { MainStack } from './MainStack.tsx';

function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(() => {
    const { isDark, ground, bar, text, divider, tones } = palette;
    const base = isDark ? DarkTheme : DefaultTheme;
    const colors = {
      background: ground,
      card: bar,
      text,
      border: divider,
      primary: tones.accent.ink,
    };
    return { ...base, colors: { ...base.colors, ...colors } };
  }, [palette]);
}

export function SignedIn({
  onThemeMode,
}: Readonly<{ onThemeMode(mode: ThemeMode): void }>): ReactElement {
  const theme = useNavigationTheme();
  const choice = useLive(organisationChoice);
  const themeMode = useLive(preferences).value?.themeMode;

  useEffect(() => {
    if (themeMode) onThemeMode(themeMode);
  }, [themeMode, onThemeMode]);

  if (!choice.value) return <StartingScreen error={choice.error} onRetry={choice.retry} />;
  const { chosen } = choice.value;
  return (
    <OrganisationContext value={chosen}>
      <WithSyncBadge>
        <NavigationContainer key={chosen?.id} theme={theme} documentTitle={{ enabled: false }}>
          <MainStack hasOrganisation={chosen !== null} />
        </NavigationContainer>
      </WithSyncBadge>
    </OrganisationContext>
  );
}
