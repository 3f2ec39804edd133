import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { Field, useFieldFrameClassName } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function TextField({
  label,
  error,
  hint,
  icon,
  secureTextEntry = false,
  multiline = false,
  onBlur,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const frameClassName = useFieldFrameClassName({ hasError: Boolean(error), isFocused });

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <View className={frameClassName}>
        {icon ? <Icon name={icon} size={18} /> : null}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          // A revealed password would otherwise be capitalized and corrected like prose.
          autoCapitalize={secureTextEntry ? 'none' : 'sentences'}
          autoCorrect={!secureTextEntry}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          className={joinClassNames(
            'flex-1 py-3',
            multiline ? 'max-h-48 min-h-24' : 'min-h-[46px]',
          )}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            size={40}
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'password.hide' : 'password.show')}
            onPress={() => setIsRevealed(!isRevealed)}
            className="-mr-3"
          />
        )}
      </View>
    </Field>
  );
}

/** A TextField bound to the react-hook-form field `name`. */
export function FormTextField({ control, name, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
