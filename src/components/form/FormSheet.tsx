import type {ReactElement} from 'react';

import {Button} from '../Button';
import {Notice} from '../Notice';
import {Sheet, type SheetProps} from '../Sheet';
import {Row} from '../Stack';
import type {FormSubmission} from './useApiForm';
import {useDiscardConfirmation} from './useDiscardConfirmation';

interface FormSheetProps extends SheetProps {
  form: FormSubmission;
  submitLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
}

/** A sheet with Cancel and Save that asks before discarding changes. `footer` goes above the buttons. */
export function FormSheet({
  form,
  submitLabel = 'Save',
  cancelLabel = 'Cancel',
  isDestructive,
  isSubmitDisabled,
  onClose,
  footer,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const confirmDiscard = useDiscardConfirmation();

  async function requestClose(): Promise<void> {
    if (!form.isSubmitting && (!form.isDirty || (await confirmDiscard()))) {
      onClose();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      footer={
        <>
          {footer}
          <Notice tone="error" message={form.errorMessage} />
          <Row align="stretch">
            <Button
              label={cancelLabel}
              variant="outline"
              flex={1}
              isDisabled={form.isSubmitting}
              onPress={requestClose}
            />
            <Button
              label={submitLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              flex={2}
              isLoading={form.isSubmitting}
              isDisabled={isSubmitDisabled}
              onPress={form.submit}
            />
          </Row>
        </>
      }
    />
  );
}
