import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { Icon } from './Icon';
import { EMPTY_VALUE, useIsReadOnly } from './read-only';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function useFieldFrameClassName({ hasError, isFocused = false, isDisabled = false }) {
  const isReadOnly = useIsReadOnly();
  const validBorderClassName = isFocused ? 'border-textPrimary' : 'border-border';
  const borderClassName = hasError ? 'border-danger' : validBorderClassName;
  return joinClassNames(
    'min-h-12 flex-row items-center gap-2.5 rounded-field border px-3.5',
    isReadOnly || isDisabled ? 'border-background bg-background' : `${borderClassName} bg-surface`,
  );
}

export function FieldError({ message }) {
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="caption" tone="danger">
      {message}
    </Text>
  );
}

/** Lays out a label, an input, and under it the error or else the hint. */
export function Field({ label, error, hint, className, children }) {
  return (
    <View className={joinClassNames('gap-2', className)}>
      {label ? (
        <Text variant="overline" tone="accent">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** A button in the shape of a field, which shows `value` and opens a picker. */
export function PickerField({
  label,
  hideLabel = false,
  value,
  placeholder,
  icon,
  error,
  hint,
  className,
  ...touchableProps
}) {
  const frameClassName = useFieldFrameClassName({
    hasError: Boolean(error),
    isDisabled: touchableProps.disabled,
  });
  const isReadOnly = useIsReadOnly();
  const shownText = value || (isReadOnly ? EMPTY_VALUE : placeholder);
  return (
    <Field label={hideLabel ? null : label} error={error} hint={hint} className={className}>
      <Touchable
        aria-label={[label, shownText].filter(Boolean).join(', ')}
        isDimmable={false}
        className={frameClassName}
        {...touchableProps}
      >
        {icon ? <Icon name={icon} size={18} /> : null}
        <Text tone={value ? 'primary' : 'secondary'} numberOfLines={2} className="my-2 shrink">
          {shownText}
        </Text>
      </Touchable>
    </Field>
  );
}
