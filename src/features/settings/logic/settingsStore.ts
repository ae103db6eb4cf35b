import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

import {
  FONT_SCALES,
  type FontScale,
  THEME_NAMES,
  type ThemeName,
} from '@ui/theme';
import {UI_LANGUAGES, type UiLanguage} from '@core/i18n';
import {createStoreHook, defineSingleton, type Services} from '@core/services';
import {getInstallId, openStoredValue, type StoredValue} from '@core/storage';

export const COLOR_MODES = ['day', 'night', 'system'] as const;
export type ColorMode = (typeof COLOR_MODES)[number];

interface Settings {
  fontScale: FontScale;
  theme: ThemeName;
  mode: ColorMode;
  uiLanguage: UiLanguage;
  hasCompletedWelcome: boolean;
}

interface SettingsState extends Settings {
  installId: string;
  changeSetting<Name extends keyof Settings>(
    name: Name,
    value: Settings[Name],
  ): void;
}

const SCHEMAS: {[Name in keyof Settings]: z.ZodType<Settings[Name]>} = {
  fontScale: z.literal(FONT_SCALES),
  theme: z.enum(THEME_NAMES),
  mode: z.enum(COLOR_MODES),
  uiLanguage: z.enum(UI_LANGUAGES),
  hasCompletedWelcome: z.boolean(),
};

function isUiLanguage(code: string): code is UiLanguage {
  return SCHEMAS.uiLanguage.safeParse(code).success;
}

function createSettingsStore(services: Services): StoreApi<SettingsState> {
  // Each setting has its own key, so an unreadable one leaves the others intact.
  const openSetting = <Name extends keyof Settings>(
    name: Name,
  ): StoredValue<Settings[Name]> =>
    openStoredValue(services, {
      name: `settings/${name}`,
      version: 1,
      schema: SCHEMAS[name],
    });

  return createStore<SettingsState>(set => ({
    fontScale: openSetting('fontScale').read() ?? 1,
    theme: openSetting('theme').read() ?? 'jade',
    mode: openSetting('mode').read() ?? 'system',
    uiLanguage:
      openSetting('uiLanguage').read() ??
      services.deviceLanguageCodes.find(isUiLanguage) ??
      'en',
    hasCompletedWelcome: openSetting('hasCompletedWelcome').read() ?? false,
    installId: getInstallId(services),
    changeSetting(name, value) {
      openSetting(name).write(value);
      set({[name]: value});
    },
  }));
}

export const getSettingsStore = defineSingleton(createSettingsStore);
export const useSettings = createStoreHook(getSettingsStore);
