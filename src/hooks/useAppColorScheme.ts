import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { type ColorScheme, PALETTES } from '@/theme';

import { useAppData, useServices } from './useAppStore';

/** Resolves the theme setting, and applies it to what the OS draws. */
export function useAppColorScheme(): ColorScheme {
  const { device } = useServices();
  const theme = useAppData((state) => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => device.setColorScheme(theme, PALETTES[scheme].background), [device, theme, scheme]);
  return scheme;
}
