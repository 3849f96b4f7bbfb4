import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { threadWords as words } from '../../constants/chatWords';
import { toast } from '../../stores/overlays';
import Row from '../common/Row';
import Sheet from '../common/Sheet';

/** The arguments for `navigate` that report a message from `sender`. */
export const messageReport = (message, sender) => [
  'Report',
  {
    targetType: 'message',
    targetId: message.id,
    name: words.messageFrom(sender.displayName),
    userId: sender.id,
  },
];

export default function MessageSheet({ message, other, onClose }) {
  const navigation = useNavigation();

  async function copy() {
    const isCopied = await setStringAsync(message.text).catch(() => false);
    onClose();
    toast(isCopied ? words.copied : words.copyFailed);
  }

  function report() {
    onClose();
    navigation.navigate(...messageReport(message, other));
  }

  return (
    <Sheet flush title={words.messageOptions} onClose={onClose}>
      <Row icon="copy-outline" label={words.copy} right={null} onPress={copy} />
      {message.isMine ? null : (
        <Row icon="flag-outline" tone="error" label={words.reportMessage} onPress={report} />
      )}
    </Sheet>
  );
}
