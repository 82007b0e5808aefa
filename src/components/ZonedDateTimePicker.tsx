import {getLocalDateTime, parseLocalDateTime} from '@dueback/domain/time/zones';
import {type ReactElement, useState} from 'react';

import {useDeviceServices} from '../context/DeviceServicesContext';
import {useFormatters} from '../hooks/useFormatters';
import {useNow} from '../hooks/useNow';

interface ZonedDateTimePickerProps {
  title: string;
  /** Values are ISO 8601 instants in `datetime` mode, and `YYYY-MM-DD` in `date` mode. */
  mode?: 'date' | 'datetime';
  /** The picker starts at the current time when null. */
  value: string | null;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** The device's picker on the active location's wall clock. It is open while mounted. */
export function ZonedDateTimePicker({
  title,
  mode = 'datetime',
  value,
  onConfirm,
  onCancel,
}: ZonedDateTimePickerProps): ReactElement {
  const {DateTimePicker} = useDeviceServices();
  const {timezone} = useFormatters();
  // A minute tick must not move the picker while it is open.
  const [openedAt] = useState(useNow());
  const isDateOnly = mode === 'date';
  return (
    <DateTimePicker
      title={title}
      mode={mode}
      value={
        isDateOnly && value
          ? `${value}T12:00`
          : getLocalDateTime(value ?? openedAt, timezone)
      }
      onConfirm={localDateTime =>
        onConfirm(
          isDateOnly
            ? localDateTime.slice(0, 10)
            : parseLocalDateTime(localDateTime, timezone).toISOString(),
        )
      }
      onCancel={onCancel}
    />
  );
}
