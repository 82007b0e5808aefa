import type {ControlEventName} from '@dueback/domain/api/orderEvents';
import {createEventBuffer, type EventBuffer, type Session} from 'better-sse';
import type {Response} from 'express';

import {
  type EventCursor,
  isOrderEvent,
  type StoredEvent,
} from './orderEventRepository';

/** A client that leaves this much unread is disconnected, and resumes when it reconnects. */
const MAX_BUFFERED_BYTES = 512 * 1024;

export interface StreamSubscription extends EventCursor {
  sessionId: string;
  hasControlEvents: boolean;
}

/** One client's connection. `subscription.sequence` advances as events are sent. */
export class OrderStream {
  constructor(
    readonly subscription: StreamSubscription,
    private readonly session: Session,
    private readonly response: Response,
  ) {}

  /** Skips the events that the client already has. */
  sendEvents(events: readonly StoredEvent[]): void {
    const buffer = createEventBuffer();
    for (const event of events) {
      if (event.sequence <= this.subscription.sequence) {
        continue;
      }
      this.subscription.sequence = event.sequence;
      if (isOrderEvent(event)) {
        buffer.push(event, 'message', String(event.sequence));
      } else {
        this.appendControlEvent(buffer, 'heartbeat');
      }
    }
    this.writeBuffer(buffer);
  }

  sendControlEvent(name: ControlEventName): void {
    this.writeBuffer(this.appendControlEvent(createEventBuffer(), name));
  }

  close(): void {
    this.sendControlEvent('end');
    this.response.end();
  }

  private appendControlEvent(
    buffer: EventBuffer,
    name: ControlEventName,
  ): EventBuffer {
    const {sequence, hasControlEvents} = this.subscription;
    return hasControlEvents
      ? buffer.push({sequence}, name, String(sequence))
      : buffer.comment(name).dispatch();
  }

  private writeBuffer(buffer: EventBuffer): void {
    if (this.response.writableLength > MAX_BUFFERED_BYTES) {
      this.response.destroy();
    } else if (!this.response.writableEnded) {
      void this.session.batch(buffer);
    }
  }
}
