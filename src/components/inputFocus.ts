import {useEffect, useState} from 'react';

let focusedInputCount = 0;

export function hasFocusedInput(): boolean {
  return focusedInputCount > 0;
}

/** Holds the focus state of a visible text input, and reports it to `hasFocusedInput`. */
export function useInputFocus(): {
  isFocused: boolean;
  setIsFocused(isFocused: boolean): void;
} {
  const [isFocused, setIsFocused] = useState(false);
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    focusedInputCount += 1;
    return () => {
      focusedInputCount -= 1;
    };
  }, [isFocused]);
  return {isFocused, setIsFocused};
}
