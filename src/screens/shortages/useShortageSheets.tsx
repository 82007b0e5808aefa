import {type ReactNode, useState} from 'react';

import {useAppNavigation} from '../../navigation/useAppNavigation';
import {ShortageFixSheet, type ShortageSelection} from './ShortageFixSheet';
import {ShortageListSheet} from './ShortageListSheet';

export interface ShortageSheets {
  openList(): void;
  openFixes(selection: ShortageSelection): void;
  /** The caller must render it. */
  element: ReactNode;
}

export function useShortageSheets(): ShortageSheets {
  const navigation = useAppNavigation();
  const [isListOpen, setIsListOpen] = useState(false);
  const [selection, setSelection] = useState<ShortageSelection>();

  function editOrder(orderId: string): void {
    setSelection(undefined);
    setIsListOpen(false);
    navigation.navigate('EditOrder', {orderId});
  }

  return {
    openList: () => setIsListOpen(true),
    openFixes: setSelection,
    element: (
      <>
        {isListOpen && (
          <ShortageListSheet
            onSelect={setSelection}
            onClose={() => setIsListOpen(false)}
          />
        )}
        {selection && (
          <ShortageFixSheet
            {...selection}
            onEditOrder={() => editOrder(selection.order.id)}
            onClose={() => setSelection(undefined)}
          />
        )}
      </>
    ),
  };
}
