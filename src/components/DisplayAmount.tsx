import type {ReactElement} from 'react';

import {useFormatters} from '../hooks/useFormatters';
import {Text} from './Text';

const MAX_DISPLAY_TEXT_LENGTH = 9;

/** An amount large enough to read across the counter. A long one takes a smaller size. */
export function DisplayAmount({amount}: {amount: number}): ReactElement {
  const amountText = useFormatters().formatMoney(amount);
  return (
    <Text
      role="heading"
      variant={
        amountText.length > MAX_DISPLAY_TEXT_LENGTH ? 'headline' : 'display'
      }
      numberOfLines={1}
      adjustsFontSizeToFit>
      {amountText}
    </Text>
  );
}
