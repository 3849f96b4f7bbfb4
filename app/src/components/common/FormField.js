import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to a react-hook-form field, which focuses it when it is at fault. */
export default function FormField({ control, name, ...rest }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
