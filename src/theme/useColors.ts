import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

/** Holds part of the app to one palette, whatever the system's setting. */
export const FixedColors = createContext<Colors | null>(null);

export function useColors(): Colors {
  const systemColors = useColorScheme() === 'light' ? lightColors : darkColors;
  return useContext(FixedColors) ?? systemColors;
}
