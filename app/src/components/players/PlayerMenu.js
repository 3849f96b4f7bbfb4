import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PROFILE_WORDS } from '../../constants/playerWords';
import { BLOCK_WORDS, REPORT_WORDS } from '../../constants/safetyWords';
import { useAskToBlock } from '../../hooks/useAskToBlock';
import { useOnline } from '../../hooks/useOnline';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Sheet from '../common/Sheet';

export default function PlayerMenu({ player, onBlocked }) {
  const { id, displayName: name } = player;
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const askToBlock = useAskToBlock(player);
  const isOnline = useOnline();

  async function askAndBlock() {
    const isBlocked = await askToBlock();
    setOpen(false);
    if (isBlocked) onBlocked();
  }

  function report() {
    setOpen(false);
    navigation.navigate('Report', { targetType: 'user', targetId: id, name });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={PROFILE_WORDS.more}
        onPress={() => setOpen(true)}
      />
      <Sheet flush visible={isOpen} title={name} onClose={() => setOpen(false)}>
        <Row icon="flag-outline" label={REPORT_WORDS.title} onPress={report} />
        <Row
          icon="ban-outline"
          tone="error"
          label={BLOCK_WORDS.block}
          hint={isOnline ? null : PROFILE_WORDS.offline}
          disabled={!isOnline}
          right={null}
          onPress={askAndBlock}
        />
      </Sheet>
    </>
  );
}
