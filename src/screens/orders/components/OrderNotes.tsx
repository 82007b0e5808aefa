import {Button} from '../../../components/Button';
import {NotesSheet} from '../sheets/NotesSheet';
import {Notice} from '../../../components/Notice';
import type {Order} from '@dueback/domain/api/orders';
import {type ReactElement, useState} from 'react';
import {useIsOffline} from '../../../hooks/useIsOffline';

export function OrderNotes({order}: {order: Order}): ReactElement {
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const buttonProps = {
    isDisabled: isOffline,
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      {order.notes ? (
        <Notice
          icon="document-text-outline"
          message={order.notes}
          action={{label: 'Edit note', ...buttonProps}}
        />
      ) : (
        <Button
          label="Add note"
          icon="document-text-outline"
          variant="tinted"
          size="small"
          {...buttonProps}
        />
      )}
      {isSheetOpen && (
        <NotesSheet order={order} onSaved={closeSheet} onClose={closeSheet} />
      )}
    </>
  );
}
