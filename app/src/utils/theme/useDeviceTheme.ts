import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { Device } from '../device/Device';
import { createTheme, type Theme } from './createTheme';

/** Follows the wallpaper and the light or dark setting while the app runs. */
export function useDeviceTheme(device: Device): Theme {
  const wallpaperColour = useStore(device.wallpaperColour);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useMemo(() => createTheme(wallpaperColour, scheme), [wallpaperColour, scheme]);
}
