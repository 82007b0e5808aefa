import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type {ReactElement} from 'react';

import {useTheme} from '../context/ThemeContext';
import type {ColorName, Tone} from '../theme/theme';

export type IconName = IoniconsIconName;

export const ICON_BY_TONE: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({
  name,
  size = 22,
  color = 'textPrimary',
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
