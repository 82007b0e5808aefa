import {getLocalDateTime, parseLocalDateTime} from '@dueback/domain/time/zones';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';

import type {DateTimePickerProps} from '../DeviceServices';

/** Every wall-clock time exists in UTC, including those that the device's zone skips. */
const PICKER_TIMEZONE = 'UTC';

interface DialogState {
  mode: 'date' | 'time';
  value: Date;
}

/** Android has no combined dialog, so `datetime` opens the date dialog, then the time dialog. */
export function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const [dialog, setDialog] = useState<DialogState>(() => ({
    mode: 'date',
    value: parseLocalDateTime(value, PICKER_TIMEZONE),
  }));

  const handleResult = useEffectEvent((selectedDate: Date | null) => {
    if (!selectedDate) {
      onCancel();
    } else if (mode === 'datetime' && dialog.mode === 'date') {
      setDialog({mode: 'time', value: selectedDate});
    } else {
      onConfirm(getLocalDateTime(selectedDate, PICKER_TIMEZONE));
    }
  });

  useEffect(() => {
    let isOpen = true;

    function closeDialog(selectedDate: Date | null): void {
      if (isOpen) {
        isOpen = false;
        handleResult(selectedDate);
      }
    }

    DateTimePickerAndroid.open({
      ...dialog,
      timeZoneName: PICKER_TIMEZONE,
      onValueChange: (_event, selectedDate) => closeDialog(selectedDate),
      onDismiss: () => closeDialog(null),
      onError: () => closeDialog(null),
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        void DateTimePickerAndroid.dismiss(dialog.mode);
      }
    };
  }, [dialog]);

  return null;
}
