import { useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, TextInput } from 'react-native';

import { useTheme } from '../../theme';
import { joinClassNames } from '../../lib/class-names';
import { EMPTY_VALUE, useIsReadOnly } from './read-only';
import { ModalShownContext } from './ThemedModal';

// `onShow` precedes the window's focus, for which a Modal has no event.
const WINDOW_FOCUS_DELAY_MS = 150;

/** A TextInput in the theme's font and colours, without a frame. */
export function Input({ ref, autoFocus = false, className, ...inputProps }) {
  const { colors } = useTheme();
  const isReadOnly = useIsReadOnly();
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);

  // Android mounts a Modal's content in a window that is not focusable yet, where `autoFocus`
  // focuses the field but does not show the keyboard.
  const isModalShown = useContext(ModalShownContext);
  const isFocusDeferred = autoFocus && isModalShown !== null && Platform.OS === 'android';
  useEffect(() => {
    if (!isFocusDeferred || !isModalShown) return undefined;
    const timer = setTimeout(() => inputRef.current.focus(), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocusDeferred, isModalShown]);

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDeferred}
      readOnly={isReadOnly}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      className={joinClassNames(
        'min-w-0 px-0 font-medium text-input text-textPrimary outline-none',
        className,
      )}
      {...inputProps}
      placeholder={isReadOnly ? EMPTY_VALUE : inputProps.placeholder}
    />
  );
}
