import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {COLOR_BY_TONE, radii, sizes, type Tone} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface AvatarProps {
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

function Avatar({
  tone = 'accent',
  size = sizes.touchTarget,
  isRound,
  children,
}: PropsWithChildren<AvatarProps>): ReactElement {
  const {tints} = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? radii.round : radii.input,
    backgroundColor: tints[tone],
  };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      {children}
    </View>
  );
}

export function IconAvatar({
  icon,
  tone = 'accent',
  size = sizes.touchTarget,
  isRound,
}: AvatarProps & {icon: IconName}): ReactElement {
  return (
    <Avatar tone={tone} size={size} isRound={isRound}>
      <Icon name={icon} size={size / 2} color={COLOR_BY_TONE[tone]} />
    </Avatar>
  );
}

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

export function InitialsAvatar({
  name,
  tone = 'accent',
  ...avatarProps
}: AvatarProps & {name: string}): ReactElement {
  return (
    <Avatar tone={tone} {...avatarProps}>
      <Text
        variant="strong"
        color={COLOR_BY_TONE[tone]}
        allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Avatar>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center'},
});
