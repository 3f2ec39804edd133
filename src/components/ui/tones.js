import { useTheme } from '../../theme';

const TOKEN_BY_TONE = {
  primary: 'textPrimary',
  secondary: 'textSecondary',
  accent: 'accentText',
  highlight: 'accent',
  onAccent: 'textOnAccent',
  onInverse: 'textOnInverse',
  onInverseSecondary: 'textOnInverseSecondary',
  onSelected: 'background',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
};

/** Each fill's background class, with the foreground tone that is legible on it. */
export const FILLS = {
  accent: { className: 'bg-accent', tone: 'onAccent' },
  soft: { className: 'bg-accentSoft', tone: 'accent' },
  surface: { className: 'bg-surface', tone: 'primary' },
  muted: { className: 'bg-surfaceMuted', tone: 'primary' },
  selected: { className: 'bg-textPrimary', tone: 'onSelected' },
  inverse: { className: 'bg-surfaceInverse', tone: 'onInverse' },
  onInverse: { className: 'bg-textOnInverse/15', tone: 'onInverse' },
  plain: { className: 'bg-transparent', tone: 'primary' },
  success: { className: 'bg-successSoft', tone: 'success' },
  warning: { className: 'bg-warningSoft', tone: 'warning' },
  danger: { className: 'bg-dangerSoft', tone: 'danger' },
};

export function useToneColor(tone) {
  return useTheme().colors[TOKEN_BY_TONE[tone]];
}
