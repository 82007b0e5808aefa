import {MINUTE_MS} from '@dueback/domain/time/constants';
import {truncateToMinute} from '@dueback/domain/time/zones';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import type {Unsubscribe} from '../device/DeviceServices';
import {selectClockOffsetMs} from '../features/connectivitySlice';
import {useAppSelector} from './storeHooks';

function subscribeToMinutes(
  clockOffsetMs: number,
  listener: () => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function handleTick(): void {
    clearTimeout(timer);
    timer = setTimeout(
      handleTick,
      MINUTE_MS - ((Date.now() + clockOffsetMs) % MINUTE_MS),
    );
    listener();
  }
  handleTick();
  // Timers are suspended in the background.
  const appStateSubscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

/** Returns the server's current minute, and re-renders the caller when it changes. */
export function useNow(): Date {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const subscribe = useCallback(
    (listener: () => void) => subscribeToMinutes(clockOffsetMs, listener),
    [clockOffsetMs],
  );
  const minuteMs = useSyncExternalStore(subscribe, () =>
    truncateToMinute(Date.now() + clockOffsetMs).getTime(),
  );
  return useMemo(() => new Date(minuteMs), [minuteMs]);
}
