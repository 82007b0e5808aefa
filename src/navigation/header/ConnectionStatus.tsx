import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useIsOffline} from '../../hooks/useIsOffline';
import {usePillStyles} from './usePillStyles';

export function ConnectionStatus(): ReactElement {
  const styles = usePillStyles();
  const isOffline = useIsOffline();
  return (
    <View style={styles.pill}>
      <Icon
        name="ellipse"
        size={13}
        color={isOffline ? 'onAccentWarning' : 'onAccentSuccess'}
      />
      <Text style={styles.text}>{isOffline ? 'Offline' : 'Online'}</Text>
    </View>
  );
}
