import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Smaller differences come from latency and the one-second resolution of the Date header. */
const CLOCK_OFFSET_TOLERANCE_MS = 3000;

export interface ConnectivityState {
  isNetworkConnected: boolean;
  isServerReachable: boolean;
  /** The server's clock minus the device's clock. */
  clockOffsetMs: number;
}

const initialState: ConnectivityState = {
  isNetworkConnected: true,
  isServerReachable: true,
  clockOffsetMs: 0,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    networkChanged(state, {payload}: PayloadAction<{isConnected: boolean}>) {
      state.isNetworkConnected = payload.isConnected;
    },
    serverReached(
      state,
      {payload: {clockOffsetMs}}: PayloadAction<{clockOffsetMs: number | null}>,
    ) {
      state.isServerReachable = true;
      if (
        clockOffsetMs !== null &&
        Math.abs(clockOffsetMs - state.clockOffsetMs) >
          CLOCK_OFFSET_TOLERANCE_MS
      ) {
        state.clockOffsetMs = clockOffsetMs;
      }
    },
    serverConnectionFailed(state) {
      state.isServerReachable = false;
    },
  },
  selectors: {
    selectIsOffline: state =>
      !state.isNetworkConnected || !state.isServerReachable,
    selectIsNetworkConnected: state => state.isNetworkConnected,
    selectClockOffsetMs: state => state.clockOffsetMs,
  },
});

export const {networkChanged, serverReached, serverConnectionFailed} =
  connectivitySlice.actions;

export const {selectIsOffline, selectIsNetworkConnected, selectClockOffsetMs} =
  connectivitySlice.selectors;
