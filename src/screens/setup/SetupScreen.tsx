import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useLayoutEffect} from 'react';

import {IconAvatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useBusiness, useOptionalActiveLocation} from '../../hooks/sessionHooks';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {SetupProgressBar} from './SetupProgressBar';
import {
  findNextSetupStep,
  type SetupStep,
  type SetupStepsProps,
} from './setupSteps';

export function SetupScreen({
  steps,
  onStartStep,
}: SetupStepsProps): ReactElement {
  const business = useBusiness();
  const hasLocation = useOptionalActiveLocation() !== null;
  const {navigate} = useAppNavigation();
  const navigation = useNavigation();
  const nextStep = findNextSetupStep(steps);

  // The checklist shares its route with the Register, so the default title must be restored.
  useLayoutEffect(() => {
    navigation.setOptions({title: 'Setup'});
    return () => navigation.setOptions({title: undefined});
  }, [navigation]);

  function renderStep(step: SetupStep): ReactElement {
    const textProps = {title: step.title, subtitle: step.description};
    return step.isDone ? (
      <ListRow
        key={step.id}
        {...textProps}
        leading={<IconAvatar icon="checkmark" tone="success" />}
        trailing={
          <Row>
            <Badge label="Done" tone="success" />
          </Row>
        }
      />
    ) : (
      <ListRow
        key={step.id}
        {...textProps}
        leading={<IconAvatar icon={step.icon} />}
        hasChevron
        isSelected={step === nextStep}
        isDisabled={step.isBlocked}
        onPress={() => onStartStep(step.id)}
      />
    );
  }

  return (
    <Screen isScrollable maxWidth={640}>
      <Column flex={1} gap="lg" justify="center">
        <Column gap="xs">
          <Text variant="label" color="accentText">
            {business.name}
          </Text>
          <Text role="heading" variant="headline">
            Get ready for your first rental
          </Text>
          <Text color="textSecondary">
            It takes a few minutes, and you can change everything later.
          </Text>
        </Column>
        <SetupProgressBar steps={steps} />
        <Column>{steps.map(renderStep)}</Column>
        <Button
          label="Import items from a spreadsheet"
          icon="cloud-upload-outline"
          variant="text"
          isDisabled={!hasLocation}
          onPress={() => navigate('Import', {resource: 'items'})}
        />
      </Column>
    </Screen>
  );
}
