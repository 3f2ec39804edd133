import { vars } from 'nativewind';
import { createContext, useContext } from 'react';

import palettes from './colors.json';

export const ANIMATION_DURATION_MS = 200;
export const GUTTER = 16;
export const FLOATING_SHADOW = '0 8px 20px rgba(0, 0, 0, 0.12)';

function toRgbChannels(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function buildTheme(scheme) {
  const colors = palettes[scheme];
  const variableEntries = Object.entries(colors).map(([token, hexColor]) => [
    `--${token}`,
    toRgbChannels(hexColor),
  ]);
  return { scheme, colors, variables: vars(Object.fromEntries(variableEntries)) };
}

export const themes = { light: buildTheme('light'), dark: buildTheme('dark') };

export const ThemeContext = createContext(themes.light);

/** Return `{ scheme, colors, variables }` of the active theme. */
export function useTheme() {
  return useContext(ThemeContext);
}
