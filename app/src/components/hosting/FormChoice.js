import { useController } from 'react-hook-form';
import ChoiceChips from '../common/ChoiceChips';

/** ChoiceChips bound to a form field. Unless given a hint, it shows that of the chosen option. */
export default function FormChoice({ control, name, options, onChosen, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceChips
      options={options}
      value={field.value}
      hint={options.find(({ value }) => value === field.value)?.hint}
      error={fieldState.error?.message}
      onChange={(value) => {
        field.onChange(value);
        onChosen?.(value);
      }}
      {...rest}
    />
  );
}
