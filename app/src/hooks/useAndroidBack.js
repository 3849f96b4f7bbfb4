import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives the system's Back to a step that no navigator holds, where it would close the app. */
export function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
