import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back while the caller is mounted. */
export const useBackButton = (onBack: () => void): void => {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
};
