import {useFlashListContext} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import {type LayoutChangeEvent, View, type ViewProps} from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/**
 * FlashList's cell container. A layout event is asynchronous, so it can arrive
 * after the data has shrunk, and FlashList throws for an `index` without a layout.
 */
export function ListCell({
  index,
  onLayout,
  ...viewProps
}: ListCellProps): ReactElement {
  const list = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
