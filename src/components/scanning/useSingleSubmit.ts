import {useRef} from 'react';
import type {TextInputProps} from 'react-native';

/**
 * Returns input handlers that submit once for each typed text. Android reports a
 * hardware Enter on key down and again on key up, which would double every scan.
 */
export function useSingleSubmit(
  onChangeText: (text: string) => void,
  onSubmit?: (text: string) => void,
): Required<Pick<TextInputProps, 'onChangeText' | 'onSubmitEditing'>> {
  const isSubmittedRef = useRef(false);
  return {
    onChangeText(text) {
      isSubmittedRef.current = false;
      onChangeText(text);
    },
    onSubmitEditing(event) {
      if (!isSubmittedRef.current) {
        isSubmittedRef.current = true;
        onSubmit?.(event.nativeEvent.text.trim());
      }
    },
  };
}
