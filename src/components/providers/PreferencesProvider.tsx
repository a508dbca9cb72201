import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import {
  FormattersContext,
  useIsAppActive,
  useServices,
  useSettings,
} from '../../hooks';
import { createFormatters, createI18n, resolveLanguage } from '../../i18n';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../../themes';

interface PreferencesProviderProps {
  children: ReactNode;
}

/** Provides the theme, translations and formats that the settings select. */
export function PreferencesProvider({
  children,
}: PreferencesProviderProps): ReactElement {
  const { system } = useServices();
  const settings = useSettings();
  const systemScheme = useColorScheme();
  // Renders again on return from the phone's language and clock settings.
  useIsAppActive();

  const scheme =
    settings.appearance === 'system' ? systemScheme : settings.appearance;
  const language = resolveLanguage(settings.language, system.getLanguageTags());
  const uses24HourClock = system.uses24HourClock();
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () => createFormatters(language, uses24HourClock),
    [language, uses24HourClock],
  );

  return (
    <ThemeContext value={scheme === 'light' ? LIGHT_THEME : DARK_THEME}>
      <I18nextProvider i18n={i18n}>
        <FormattersContext value={formatters}>{children}</FormattersContext>
      </I18nextProvider>
    </ThemeContext>
  );
}
