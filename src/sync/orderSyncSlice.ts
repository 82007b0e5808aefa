import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Persisted, so that a restart still announces the orders that arrived in the meantime. */
interface OrderSyncState {
  locationId: string | null;
  /** The last event received at `locationId`; null before the first response. */
  sequence: number | null;
  unseenOrderCount: number;
  isStreamOpen: boolean;
  lastSyncedAt: string | null;
}

const initialState: OrderSyncState = {
  locationId: null,
  sequence: null,
  unseenOrderCount: 0,
  isStreamOpen: false,
  lastSyncedAt: null,
};

export const orderSyncSlice = createSlice({
  name: 'orderSync',
  initialState,
  reducers: {
    syncStarted: (state, {payload: locationId}: PayloadAction<string>) => ({
      ...(locationId === state.locationId ? state : initialState),
      locationId,
      isStreamOpen: false,
    }),
    streamChanged(state, {payload}: PayloadAction<{isOpen: boolean}>) {
      state.isStreamOpen = payload.isOpen;
    },
    eventsReceived(
      state,
      {
        payload,
      }: PayloadAction<{
        sequence: number;
        newOrderCount: number;
        syncedAt: string;
      }>,
    ) {
      state.sequence = payload.sequence;
      state.unseenOrderCount += payload.newOrderCount;
      state.lastSyncedAt = payload.syncedAt;
    },
    ordersSeen(state) {
      state.unseenOrderCount = 0;
    },
  },
  selectors: {
    selectSequence: state => state.sequence,
    selectUnseenOrderCount: state => state.unseenOrderCount,
    selectIsStreamOpen: state => state.isStreamOpen,
    selectLastSyncedAt: state => state.lastSyncedAt,
  },
});

export const {syncStarted, streamChanged, eventsReceived, ordersSeen} =
  orderSyncSlice.actions;

export const {
  selectSequence,
  selectUnseenOrderCount,
  selectIsStreamOpen,
  selectLastSyncedAt,
} = orderSyncSlice.selectors;
