import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useResponsive} from '../../hooks/useResponsive';
import {createStyleHook} from '../../theme/createStyleHook';
import {sizes, spacing} from '../../theme/theme';
import {SetupProgressBar} from './SetupProgressBar';
import {findNextSetupStep, type SetupStepsProps} from './setupSteps';

/** Offers the next step that is not done, or renders nothing. */
export function SetupStrip({
  steps,
  onStartStep,
}: SetupStepsProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isPhone} = useResponsive();
  const nextStep = findNextSetupStep(steps);
  if (!nextStep) {
    return null;
  }
  const gutters = {
    paddingLeft: spacing.lg + insets.left,
    paddingRight: spacing.lg + insets.right,
  };
  return (
    <Touchable
      aria-label={nextStep.title}
      onPress={() => onStartStep(nextStep.id)}
      style={[styles.strip, gutters]}>
      <Icon name={nextStep.icon} size={20} color="accentText" />
      <Text variant="strong" color="accentText" style={styles.title}>
        Next: {nextStep.title}
      </Text>
      {!isPhone && (
        <View style={styles.progress}>
          <SetupProgressBar steps={steps} />
        </View>
      )}
      <Icon name="chevron-forward" size={18} color="accentText" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: {flex: 1},
  progress: {width: 240},
}));
