import { ThemeProvider } from '@shopify/restyle';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider, Portal, type ProviderProps } from 'react-native-paper';

import { useServices } from '../../hooks/useServices';
import { buildPaperTheme } from '../../theme/libraryThemes';
import { darkTheme, lightTheme } from '../../theme/theme';
import type { ThemePreference } from '../../types/api';
import { Glyph, type IconName } from '../ui';
import { ConfirmProvider } from './ConfirmProvider';
import { ToastProvider } from './ToastProvider';

/** The icons that Paper's date and time pickers ask for, by their Material Community names. */
const PAPER_ICONS: Record<string, IconName> = {
  'chevron-left': 'chevron-left',
  'chevron-right': 'chevron-right',
  'menu-down': 'arrow-drop-down',
  'menu-up': 'arrow-drop-up',
};

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Glyph name={PAPER_ICONS[name] ?? 'event'} size={size} color={color} />,
};

/** Provides the theme and the overlays that use it. It is the first thing drawn, so it hides the splash screen. */
export function ThemedRoot({
  preference,
  children,
}: {
  preference: ThemePreference;
  children: ReactNode;
}): ReactElement {
  const { splash } = useServices();
  const systemScheme = useColorScheme();
  const theme = (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  useEffect(() => splash.hide(), [splash]);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <ToastProvider>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <ConfirmProvider>
            <Portal.Host>{children}</Portal.Host>
          </ConfirmProvider>
        </PaperProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}
