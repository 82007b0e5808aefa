import type {ReactElement} from 'react';
import {createPortal} from 'react-dom';

import type {DateTimePickerProps} from '../../src/device/DeviceServices';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const isDateOnly = mode === 'date';
  const [date, time] = value.split('T');
  return createPortal(
    <dialog ref={showDialog} aria-label="Date picker" onCancel={onCancel}>
      <form
        className="device-form"
        onSubmit={event => {
          event.preventDefault();
          const input = String(new FormData(event.currentTarget).get('value'));
          onConfirm(isDateOnly ? `${input}T${time}` : input);
        }}>
        <label>
          {title}
          <input
            name="value"
            type={isDateOnly ? 'date' : 'datetime-local'}
            defaultValue={isDateOnly ? date : value}
            required
          />
        </label>
        <footer>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">Done</button>
        </footer>
      </form>
    </dialog>,
    document.body,
  );
}
