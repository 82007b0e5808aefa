import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {createStyleHook} from '../../theme/createStyleHook';
import {radii} from '../../theme/theme';
import {describeSetupProgress, type SetupStep} from './setupSteps';

export function SetupProgressBar({steps}: {steps: SetupStep[]}): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <Row flex={1} gap="xs" aria-hidden>
        {steps.map(step => (
          <View
            key={step.id}
            style={[styles.segment, step.isDone && styles.done]}
          />
        ))}
      </Row>
      <Text variant="captionStrong" color="textSecondary" isTabular>
        {describeSetupProgress(steps)}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
  done: {backgroundColor: colors.success},
}));
