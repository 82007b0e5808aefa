import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';

import {useHasOverlay} from '../../context/OverlayContext';
import {hasFocusedInput} from '../inputFocus';
import {useSingleSubmit} from './useSingleSubmit';

const FOCUS_INTERVAL_MS = 150;
/** A scanner sends a code in one burst, so older text is a stray keystroke. */
const KEYSTROKE_TIMEOUT_MS = 2000;

interface KeyboardScannerProps {
  onScan(code: string): void;
}

/** Takes the focus whenever no visible input has it, without opening the on-screen keyboard. */
function HiddenInput({onScan}: KeyboardScannerProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const [isTabNavigating, setIsTabNavigating] = useState(false);
  const textHandlers = useSingleSubmit(setText, submitCode);

  useEffect(() => {
    if (isFocused || isTabNavigating) {
      return;
    }
    const timer = setInterval(() => {
      if (!hasFocusedInput()) {
        inputRef.current?.focus();
      }
    }, FOCUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused, isTabNavigating]);

  useEffect(() => {
    const timer = setTimeout(() => setText(''), KEYSTROKE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function submitCode(code: string): void {
    setText('');
    if (code) {
      onScan(code);
    }
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label="Scanner input"
      value={text}
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      caretHidden
      contextMenuHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      blurOnSubmit={false}
      {...textHandlers}
      onKeyPress={event => setIsTabNavigating(event.nativeEvent.key === 'Tab')}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={styles.input}
    />
  );
}

/** Receives a keyboard-style scanner's codes while its screen is on top. */
export function KeyboardScanner(
  props: KeyboardScannerProps,
): ReactElement | null {
  const isScreenFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  return isScreenFocused && !hasOverlay ? <HiddenInput {...props} /> : null;
}

const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
  },
});
