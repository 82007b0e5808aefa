import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createStyleHook} from '../theme/createStyleHook';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(({colors}) => ({
  divider: {height: 1, backgroundColor: colors.border},
}));
