import type {Order} from '@dueback/domain/api/orders';
import {type ReactElement, useState} from 'react';

import {IconButton} from '../../../components/IconButton';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {NotesSheet} from '../sheets/NotesSheet';

export function OrderNoteButton({order}: {order: Order}): ReactElement {
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <IconButton
        icon="document-text-outline"
        label={order.notes ? 'Edit note' : 'Add note'}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NotesSheet order={order} onSaved={closeSheet} onClose={closeSheet} />
      )}
    </>
  );
}
