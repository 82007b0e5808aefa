import type {ReactElement} from 'react';

import {Button, type ButtonProps} from '../Button';

/** The last control of an edit form. */
export function DeleteButton(
  props: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>,
): ReactElement {
  return (
    <Button
      {...props}
      icon="trash-outline"
      variant="dangerOutline"
      size="small"
    />
  );
}
