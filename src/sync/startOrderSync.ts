import type {
  OrderEventBatch,
  OrderEventQuery,
} from '@dueback/domain/api/orderEvents';
import {truncateToMinute} from '@dueback/domain/time/zones';

import type {Unsubscribe} from '../device/DeviceServices';
import {selectClockOffsetMs} from '../features/connectivitySlice';
import {api, ORDER_CHANGE_TAGS} from '../services/api';
import type {AppThunk} from '../store';
import {subscribeToOrderEvents} from './orderEventSubscription';
import {showOrderNotification} from './orderNotifications';
import {eventsReceived, selectSequence, streamChanged} from './orderSyncSlice';
import {createRefetchScheduler} from './refetchScheduler';

/** Keeps the cached queries current with `locationId`, and announces each online order once. */
export function startOrderSync(locationId: string): AppThunk<Unsubscribe> {
  return (dispatch, getState, services) => {
    const refetchScheduler = createRefetchScheduler(() =>
      dispatch(api.util.invalidateTags([...ORDER_CHANGE_TAGS])),
    );

    function applyBatch(
      batch: OrderEventBatch,
      {afterSequence = 0}: OrderEventQuery,
    ): void {
      const knownSequence = selectSequence(getState()) ?? -1;
      // The server's sequence goes back only when its database was restored from a backup.
      const sequence =
        batch.sequence < afterSequence
          ? batch.sequence
          : Math.max(batch.sequence, knownSequence);
      const newOrderEvents = batch.data.filter(
        event =>
          event.type === 'online_order_created' &&
          event.sequence > knownSequence,
      );
      const serverTimeMs = Date.now() + selectClockOffsetMs(getState());
      dispatch(
        eventsReceived({
          sequence,
          newOrderCount: newOrderEvents.length,
          // Whole minutes, so that most heartbeats change no persisted state.
          syncedAt: truncateToMinute(new Date(serverTimeMs)).toISOString(),
        }),
      );
      if (sequence !== knownSequence) {
        refetchScheduler.schedule();
      }
      for (const {orderId} of newOrderEvents) {
        void dispatch(showOrderNotification(orderId));
      }
    }

    const unsubscribe = subscribeToOrderEvents(services, {
      getQuery: () => ({
        locationId,
        afterSequence: selectSequence(getState()) ?? undefined,
      }),
      onBatch: applyBatch,
      onStreamChanged(isOpen) {
        dispatch(streamChanged({isOpen}));
        if (isOpen) {
          refetchScheduler.schedule();
        }
      },
    });

    return () => {
      unsubscribe();
      refetchScheduler.cancel();
      dispatch(streamChanged({isOpen: false}));
    };
  };
}
