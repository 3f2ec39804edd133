import { TextInput } from 'react-native';

import { useTheme } from '../../theme';
import { joinClassNames } from '../../lib/class-names';

/** A TextInput in the theme's font and colours, without a frame. */
export function Input({ className, ...inputProps }) {
  const { colors } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      className={joinClassNames(
        'min-w-0 px-0 font-medium text-input text-textPrimary outline-none',
        className,
      )}
      {...inputProps}
    />
  );
}
