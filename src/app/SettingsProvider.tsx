import {type ReactElement, type ReactNode, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';

import {useSettings} from '@features/settings';
import {createTheme, ThemeContext} from '@ui/theme';
import {createI18n} from '@core/i18n';

/** Applies the theme, mode, font scale and interface language to everything below it. */
export function SettingsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {
    theme: themeName,
    mode,
    fontScale,
    uiLanguage,
  } = useSettings(state => state);
  const isSystemNight = useColorScheme() === 'dark';
  const isNight = mode === 'system' ? isSystemNight : mode === 'night';
  const theme = useMemo(
    () => createTheme(themeName, isNight, fontScale),
    [themeName, isNight, fontScale],
  );
  const i18n = useMemo(() => createI18n(uiLanguage), [uiLanguage]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={isNight ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
