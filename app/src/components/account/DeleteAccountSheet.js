import { useState } from 'react';
import { myDataWords as words } from '../../constants/accountWords';
import { useAccountDeletion } from '../../hooks/useMyData';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

export default function DeleteAccountSheet({ onClose }) {
  const [typed, setTyped] = useState('');
  const { mutate: deleteAccount, isPending, error } = useAccountDeletion();
  const button = (
    <Button
      variant="danger"
      label={words.deleteForGood}
      disabled={typed.trim() !== words.deleteWord}
      busy={isPending}
      onPress={() => deleteAccount()}
    />
  );
  return (
    <Sheet title={words.deleteTitle} onClose={onClose} footer={button}>
      <AppText>{words.deleteWarning}</AppText>
      <TextField
        label={words.typeToConfirm}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Banner tone="error" message={error?.message} />
    </Sheet>
  );
}
