import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Handles Android's back button while mounted. The most recently mounted caller takes precedence. */
export function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
