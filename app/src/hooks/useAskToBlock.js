import { BLOCK_WORDS as words } from '../constants/safetyWords';
import { confirm, toast } from '../stores/overlays';
import { useBlock } from './useSafety';

/** Gives a function that asks, blocks, and resolves to whether the player is now blocked. */
export function useAskToBlock({ id, displayName: name }) {
  const block = useBlock();
  return async () => {
    const isSure = await confirm({
      title: words.question(name),
      message: words.effect,
      confirmLabel: words.block,
      destructive: true,
    });
    if (!isSure) return false;
    try {
      await block.mutateAsync(id);
      toast(words.done(name));
      return true;
    } catch (error) {
      toast(error.message);
      return false;
    }
  };
}
