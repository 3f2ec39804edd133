import { useTheme } from '../../src/theme';

function InlinePicker({ label, mode, value, minimumDate, onChange }) {
  const { scheme, colors } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={minimumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: 16,
        border: 0,
        background: 'none',
        color: colors.textPrimary,
        colorScheme: scheme,
        font: '24px Manrope-Bold, sans-serif',
      }}
    />
  );
}

export const fakeDateTimePicker = { InlinePicker };
