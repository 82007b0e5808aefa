import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {COLOR_BY_TONE, radii, sizes, spacing} from '../theme/theme';
import {Button, type ButtonProps} from './Button';
import {Icon, ICON_BY_TONE, type IconName} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

interface NoticeProps {
  /** Nothing is rendered without a message. */
  message: string | null | undefined;
  tone?: 'info' | 'success' | 'warning' | 'error';
  icon?: IconName;
  action?: ButtonProps;
}

export function Notice({
  message,
  tone = 'info',
  icon,
  action,
}: NoticeProps): ReactElement | null {
  const {tints} = useTheme();
  if (!message) {
    return null;
  }
  const themeTone = tone === 'info' ? 'accent' : tone;
  const color = COLOR_BY_TONE[themeTone];
  return (
    <Row style={[styles.notice, {backgroundColor: tints[themeTone]}]}>
      <Icon name={icon ?? ICON_BY_TONE[themeTone]} size={20} color={color} />
      <Text
        role={tone === 'error' ? 'alert' : undefined}
        variant="captionStrong"
        color={color}
        style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  message: {flex: 1, paddingVertical: spacing.md, fontSize: 14},
});
