import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { PROFILE_WORDS } from '../constants/playerWords';
import { confirm } from '../stores/overlays';

/** Asks before typed text is lost. Call the returned function once it has been saved. */
export function useDiscardGuard(hasUnsavedText) {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (isSaved.current || (await confirm(PROFILE_WORDS.discard))) navigation.dispatch(data.action);
  });
  return () => {
    isSaved.current = true;
  };
}
