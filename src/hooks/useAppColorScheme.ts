import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemePreference } from '@/domain/preferences';
import { type ColorScheme, PALETTES } from '@/theme';

import { useAppData, useServices } from './useAppStore';

export function useResolvedColorScheme(theme: ThemePreference): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? systemScheme : theme;
}

/** Resolves the theme setting, and applies it to what the OS draws. */
export function useAppColorScheme(): ColorScheme {
  const { device } = useServices();
  const theme = useAppData((state) => state.preferences.theme);
  const scheme = useResolvedColorScheme(theme);

  useEffect(() => device.setColorScheme(theme, PALETTES[scheme].background), [device, theme, scheme]);
  return scheme;
}
