import AppText from './AppText';

/** The line under a field: its error, or else its hint. */
export default function FieldNote({ error, hint, ...rest }) {
  if (!error && !hint) return null;
  return (
    <AppText
      key={error ? 'error' : 'hint'}
      role={error ? 'alert' : undefined}
      aria-live={error ? 'polite' : undefined}
      variant="small"
      tone={error ? 'error' : 'muted'}
      {...rest}
    >
      {error || hint}
    </AppText>
  );
}
