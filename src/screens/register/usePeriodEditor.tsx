import {type ReactNode, useState} from 'react';

import {ZonedDateTimePicker} from '../../components/ZonedDateTimePicker';
import {useToast} from '../../context/ToastContext';
import type {PeriodSelection} from '../../features/cart';
import {useCartActions} from './cartHooks';
import {
  getPeriodError,
  isPastStart,
  resolveRentalPeriod,
} from './periodSelection';
import {useConfirmPastStart} from './useConfirmPastStart';
import type {RegisterData} from './useRegisterData';

export interface PeriodEditor {
  setStart(startAt: string | null): Promise<void>;
  setEnd(end: PeriodSelection['end']): void;
  openPicker(field: 'startAt' | 'endAt'): void;
  /** The caller must render it. */
  picker: ReactNode;
}

export function usePeriodEditor({
  periodSelection,
  rentalPeriod,
  duration,
  now,
  location,
}: RegisterData): PeriodEditor {
  const toast = useToast();
  const confirmPastStart = useConfirmPastStart();
  const {updateCart} = useCartActions();
  const [pickerField, setPickerField] = useState<'startAt' | 'endAt' | null>(
    null,
  );

  function getSelectionError(selection: PeriodSelection): string | null {
    return getPeriodError(
      resolveRentalPeriod(selection, now, location.timezone),
    );
  }

  /** A start after a fixed end moves the end too, keeping the duration. */
  async function setStart(startAt: string | null): Promise<void> {
    const isPast = isPastStart(startAt, now);
    if (startAt && isPast && !(await confirmPastStart(startAt))) {
      return;
    }
    const selection = {
      ...periodSelection,
      startAt,
      isPastStartConfirmed: isPast,
    };
    updateCart({
      periodSelection: getSelectionError(selection)
        ? {...selection, end: duration}
        : selection,
    });
  }

  function setEnd(end: PeriodSelection['end']): void {
    const selection = {...periodSelection, end};
    const errorMessage = getSelectionError(selection);
    if (errorMessage) {
      toast.showError(errorMessage);
    } else {
      updateCart({periodSelection: selection});
    }
  }

  function handleConfirm(instant: string): void {
    setPickerField(null);
    if (pickerField === 'endAt') {
      setEnd(instant);
    } else {
      setStart(instant === now.toISOString() ? null : instant);
    }
  }

  return {
    setStart,
    setEnd,
    openPicker: setPickerField,
    picker: pickerField && (
      <ZonedDateTimePicker
        title={pickerField === 'startAt' ? 'From' : 'Due back'}
        value={rentalPeriod[pickerField]}
        onConfirm={handleConfirm}
        onCancel={() => setPickerField(null)}
      />
    ),
  };
}
