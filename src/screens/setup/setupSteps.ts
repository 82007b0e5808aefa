import type {SetupProgress} from '@dueback/domain/api/catalogue';

import type {IconName} from '../../components/Icon';

export type SetupStepId =
  'location' | 'category' | 'item' | 'price' | 'merchantAccount';

export interface SetupStep {
  id: SetupStepId;
  icon: IconName;
  title: string;
  description: string;
  isDone: boolean;
  /** True while the step depends on an earlier one that is not done. */
  isBlocked?: boolean;
}

export interface SetupStepsProps {
  steps: SetupStep[];
  onStartStep(stepId: SetupStepId): void;
}

interface SetupState extends SetupProgress {
  hasLocation: boolean;
  hasMerchantAccount: boolean;
}

export function listSetupSteps(state: SetupState): SetupStep[] {
  const hasItem = state.firstItemId !== null;
  return [
    {
      id: 'location',
      icon: 'storefront-outline',
      title: 'Add a location',
      description: 'Your store, with its time zone and tax rate.',
      isDone: state.hasLocation,
    },
    {
      id: 'category',
      icon: 'albums-outline',
      title: 'Add a category',
      description: 'A group of items, such as Bikes or Camping.',
      isDone: state.hasCategory,
    },
    {
      id: 'item',
      icon: 'cube-outline',
      title: 'Add an item',
      description: 'What you rent out, and how many you have.',
      isDone: hasItem,
      isBlocked: !state.hasLocation,
    },
    {
      id: 'price',
      icon: 'pricetags-outline',
      title: 'Set a price',
      description: 'By the hour, day or week.',
      isDone: state.hasPrice,
      isBlocked: !hasItem,
    },
    {
      id: 'merchantAccount',
      icon: 'card-outline',
      title: 'Connect your merchant account',
      description: 'Payments go through the account you already have.',
      isDone: state.hasMerchantAccount,
    },
  ];
}

/** Returns "2 of 5 done". */
export function describeSetupProgress(steps: readonly SetupStep[]): string {
  return `${steps.filter(step => step.isDone).length} of ${steps.length} done`;
}

export function findNextSetupStep(
  steps: readonly SetupStep[],
): SetupStep | undefined {
  return steps.find(step => !step.isDone);
}
