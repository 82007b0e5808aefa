import type {CategoryIcon} from '@dueback/domain/api/catalogue';
import {type ReactElement, useState} from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {useDeviceServices} from '../context/DeviceServicesContext';
import {createStyleHook} from '../theme/createStyleHook';
import {radii, sizes} from '../theme/theme';
import {Icon} from './Icon';

interface ItemImageProps {
  /** An absolute address, or a path on the API. */
  photoUrl: string | null;
  /** Shown while there is no photo to display. */
  icon: CategoryIcon | undefined;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function ItemImage({
  photoUrl,
  icon = 'cube',
  size = sizes.touchTarget,
  style,
}: ItemImageProps): ReactElement {
  const {apiUrl} = useDeviceServices();
  const styles = useStyles();
  const [loadedUri, setLoadedUri] = useState<string>();
  const uri = photoUrl?.startsWith('/') ? apiUrl + photoUrl : photoUrl;
  return (
    <View
      aria-hidden
      style={[styles.frame, {width: size, height: size}, style]}>
      {loadedUri !== uri && (
        <Icon
          name={`${icon}-outline`}
          size={Math.round(size * 0.55)}
          color="accentText"
        />
      )}
      {uri ? (
        <Image
          key={uri}
          source={{uri}}
          onLoad={() => setLoadedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({tints}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: tints.accent,
  },
}));
