import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PROFILE_WORDS } from '../../constants/playerWords';
import { BLOCK_WORDS, REPORT_WORDS } from '../../constants/safetyWords';
import { useOnline } from '../../hooks/useOnline';
import { useBlock } from '../../hooks/useSafety';
import { confirm, toast } from '../../stores/overlays';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Sheet from '../common/Sheet';

export default function PlayerMenu({ player: { id, displayName: name }, onBlocked }) {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const block = useBlock();
  const isOnline = useOnline();

  async function askAndBlock() {
    const isSure = await confirm({
      title: BLOCK_WORDS.question(name),
      message: BLOCK_WORDS.effect,
      confirmLabel: BLOCK_WORDS.block,
      destructive: true,
    });
    setOpen(false);
    if (!isSure) return;
    try {
      await block.mutateAsync(id);
      toast(BLOCK_WORDS.done(name));
      onBlocked();
    } catch (error) {
      toast(error.message);
    }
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
