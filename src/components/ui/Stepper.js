import clamp from 'lodash/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { FieldError } from './Field';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Text } from './Text';

const MAX_FONT_SCALE = 1.5;
const INPUT_WIDTH = 44;

/** Reports each keystroke, clamped, because a form can be submitted while the input has focus. */
function NumberInput({ label, value, min, max, onChange }) {
  const { fontScale } = useWindowDimensions();
  // A prefix such as "" or "1" may be under `min`; it is displayed while it clamps to `value`.
  const [draft, setDraft] = useState(null);
  const isDraftCurrent = draft !== null && Math.max(Number(draft), min) === value;

  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '');
    setDraft(digits);
    onChange(clamp(Number(digits), min, max));
  }

  return (
    <Input
      aria-label={label}
      inputMode="numeric"
      selectTextOnFocus
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      value={isDraftCurrent ? draft : String(value)}
      onChangeText={handleChangeText}
      onBlur={() => setDraft(null)}
      className="min-h-11 py-0"
      style={{
        width: INPUT_WIDTH * clamp(fontScale, 1, MAX_FONT_SCALE),
        textAlign: 'center',
        fontSize: 16,
      }}
    />
  );
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Number.MAX_SAFE_INTEGER,
  step = 1,
  editable = false,
}) {
  const { t } = useTranslation();
  return (
    <View className="-mr-1 flex-row items-center">
      <IconButton
        variant="muted"
        size={36}
        icon="minus"
        label={t('stepper.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      {editable ? (
        <NumberInput label={label} value={value} min={min} max={max} onChange={onChange} />
      ) : (
        <Text
          variant="subheading"
          tabular
          aria-live="polite"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="min-w-11 text-center"
        >
          {value}
        </Text>
      )}
      <IconButton
        variant="muted"
        size={36}
        icon="plus"
        label={t('stepper.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </View>
  );
}

/** A labelled Stepper. With large text the Stepper wraps under the label. */
export function StepperRow({ label, hint, error, className, ...stepperProps }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className={joinClassNames('py-2.5', className)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink grow py-0.5" style={{ flexBasis: 100 * fontScale }}>
          <Text variant="subheading">{label}</Text>
          {hint ? (
            <Text variant="caption" tone="secondary">
              {hint}
            </Text>
          ) : null}
        </View>
        <Stepper label={label} {...stepperProps} />
      </View>
      <FieldError message={error} />
    </View>
  );
}
