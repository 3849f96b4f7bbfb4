import { PROFILE_WORDS as words } from '../constants/playerWords';
import { webUrl } from '../services/http';
import { shareEventLink as shareLink } from '../services/shareEventLink';
import { toast } from '../stores/overlays';
import { useConfig } from './useConfig';

/** Gives a function that hands one of the app's own paths to the system's share sheet. */
export function useShareLink() {
  const publicUrl = useConfig().data?.publicUrl;
  return async (text, path) => {
    const url = publicUrl ? `${publicUrl.replace(/\/$/, '')}${path}` : webUrl(path);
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
