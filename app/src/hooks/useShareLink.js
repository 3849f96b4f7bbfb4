import { PROFILE_WORDS as words } from '../constants/playerWords';
import { shareLink } from '../services/shareLink';
import { toast } from '../stores/overlays';
import { useAppLink } from './useAppLink';

/** Gives a function that hands one of the app's own paths to the system's share sheet. */
export function useShareLink() {
  const linkTo = useAppLink();
  return async (text, path) => {
    const url = linkTo(path);
    try {
      if (await shareLink({ text, url })) toast(words.linkCopied);
    } catch {
      toast(words.shareFailed(url));
    }
  };
}

export function useShareProfile(player) {
  const share = useShareLink();
  return () => share(words.shareTitle(player.displayName), `/p/${player.id}`);
}
