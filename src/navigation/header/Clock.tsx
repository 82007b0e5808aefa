import {formatTime} from '@dueback/domain/time/format';
import type {ReactElement} from 'react';

import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';

export function Clock({timezone}: {timezone: string}): ReactElement {
  return (
    <Text variant="strong" color="onAccent">
      {formatTime(useNow(), timezone)}
    </Text>
  );
}
