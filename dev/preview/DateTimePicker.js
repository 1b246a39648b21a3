import { InputDialog } from '@/common';
import { colors, fontFamilies, radii, spacing } from '@/theme';

const inputStyle = {
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.control,
  fontFamily: fontFamilies.regular,
  fontSize: 18,
  padding: spacing.md,
};

export default function DateTimePicker({ mode, maxDate, ...dialogProps }) {
  return (
    <InputDialog
      {...dialogProps}
      renderInput={(value, onChange) => (
        <input
          required
          aria-label={dialogProps.title}
          type={mode}
          min={mode === 'date' ? '2000-01-01' : undefined}
          max={maxDate}
          defaultValue={value}
          style={inputStyle}
          onChange={({ target }) =>
            target.validity.valid && onChange(target.value)
          }
        />
      )}
    />
  );
}
