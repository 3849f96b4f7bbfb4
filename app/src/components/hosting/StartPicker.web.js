import { fonts, radius, scalable, space, useTheme } from '../../theme';

/** The browser's own picker. Its value has no zone, which is just what a venue's clock needs. */
export default function StartPicker({ ref, label, value, isInvalid, noteId, onChange }) {
  const { colors, dark } = useTheme();
  return (
    <input
      ref={ref}
      type="datetime-local"
      max="9999-12-31T23:59"
      aria-label={label}
      aria-invalid={isInvalid}
      aria-describedby={noteId}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={{
        ...box,
        color: colors.text,
        backgroundColor: colors.field,
        borderColor: isInvalid ? colors.error : colors.outline,
        outlineColor: colors.accent,
        colorScheme: dark ? 'dark' : 'light',
      }}
    />
  );
}

const box = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 50,
  paddingInline: space.md,
  borderRadius: radius.field,
  borderStyle: 'solid',
  borderWidth: 1,
  // The date and time cannot wrap, and must fit a phone's width.
  ...scalable({ fontFamily: fonts.regular, fontSize: 16 }, 1.5),
};
