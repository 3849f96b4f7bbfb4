import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { threadWords as words } from '../../constants/chatWords';
import { BLOCK_WORDS, REPORT_WORDS } from '../../constants/safetyWords';
import { useAskToBlock } from '../../hooks/useAskToBlock';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import { messageReport } from './MessageSheet';

export default function StrangerPrompt({ stranger, message, onReply }) {
  const navigation = useNavigation();
  const askToBlock = useAskToBlock(stranger);
  const report = () => navigation.navigate(...messageReport(message, stranger));
  const button = { compact: true, style: styles.button };
  return (
    <>
      <AppText center variant="small" tone="muted">
        {words.stranger(stranger.displayName)}
      </AppText>
      <View style={styles.buttons}>
        <Button {...button} variant="neutral" label={REPORT_WORDS.title} onPress={report} />
        <Button
          {...button}
          variant="dangerOutline"
          label={BLOCK_WORDS.block}
          onPress={askToBlock}
        />
        <Button {...button} label={words.reply} onPress={onReply} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
