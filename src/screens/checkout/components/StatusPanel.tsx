import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {IconAvatar} from '../../../components/Avatar';
import {Panel} from '../../../components/Card';
import {FadeInView} from '../../../components/FadeInView';
import type {IconName} from '../../../components/Icon';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useResponsive} from '../../../hooks/useResponsive';
import {spacing, type Tone} from '../../../theme/theme';

export interface StatusPanelProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string | null;
}

/** The state of a payment, large enough to read across the counter. */
export function StatusPanel({
  icon,
  tone,
  title,
  message,
  children,
}: StatusPanelProps): ReactElement {
  const {isPhone} = useResponsive();
  return (
    <Panel style={styles.panel}>
      <FadeInView key={title} offsetY={spacing.md}>
        <IconAvatar icon={icon} tone={tone} size={isPhone ? 88 : 152} isRound />
      </FadeInView>
      <Column gap="sm" aria-live="polite" style={styles.text}>
        <Text
          role="heading"
          variant={isPhone ? 'title' : 'headline'}
          align="center">
          {title}
        </Text>
        {message ? (
          <Text
            variant={tone === 'error' ? 'heading' : 'body'}
            color={tone === 'error' ? 'error' : 'textSecondary'}
            align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  text: {alignSelf: 'stretch'},
});
