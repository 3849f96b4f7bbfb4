import { useEffect } from 'react';
import { Alert } from 'react-native';
import { commonWords } from '../../constants/commonWords';

/** Phones ask with the system's alert, which also shows above an open sheet. */
export default function ConfirmDialog({ question }) {
  useEffect(() => {
    const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? commonWords.cancel, style: 'cancel', onPress: () => answer(false) },
        {
          text: confirmLabel ?? commonWords.confirm,
          style: destructive ? 'destructive' : 'default',
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  }, [question]);
  return null;
}
