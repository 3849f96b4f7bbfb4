import { useController } from 'react-hook-form';
import SwitchRow from '../common/SwitchRow';

export default function FormSwitch({ control, name, rules, ...rest }) {
  const { field } = useController({ control, name, rules });
  return <SwitchRow bare value={field.value} onChange={field.onChange} {...rest} />;
}
