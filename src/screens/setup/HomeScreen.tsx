import {type ReactElement, useState} from 'react';

import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {SkeletonList} from '../../components/Skeleton';
import {
  useBusiness,
  useIsAdmin,
  useOptionalActiveLocation,
} from '../../hooks/sessionHooks';
import {useGetSetupProgressQuery} from '../../services/catalogueAdminApi';
import {CategorySheet} from '../catalogue/categories/CategorySheet';
import {ItemSheet} from '../catalogue/itemForm/ItemSheet';
import {useItemSelection} from '../catalogue/useItemSelection';
import {LocationSheet} from '../locations/LocationSheet';
import {MerchantAccountSheet} from '../merchantAccount/MerchantAccountSheet';
import {PairReaderSheet} from '../merchantAccount/PairReaderSheet';
import {PricingSheet} from '../pricing/PricingSheet';
import {RegisterScreen} from '../register/RegisterScreen';
import {SetupScreen} from './SetupScreen';
import {listSetupSteps, type SetupStepId} from './setupSteps';
import {SetupStrip} from './SetupStrip';

/** The step sheets are mounted here, so that they stay open when the Register replaces the checklist. */
function AdminHome(): ReactElement {
  const location = useOptionalActiveLocation();
  const hasLocation = location !== null;
  const hasMerchantAccount = useBusiness().merchantAccountId !== null;
  const progressQuery = useGetSetupProgressQuery();
  const selection = useItemSelection();
  const [openStepId, setOpenStepId] = useState<SetupStepId | 'reader' | null>(
    null,
  );
  const closeStep = (): void => setOpenStepId(null);

  const progress = progressQuery.data;
  const steps = progress
    ? listSetupSteps({...progress, hasLocation, hasMerchantAccount})
    : [];
  // The Register does not wait for the progress, so that it also opens offline.
  const isRegisterVisible = hasLocation && progress?.firstItemId !== null;

  function startStep(stepId: SetupStepId): void {
    if (stepId === 'price' && progress?.firstItemId) {
      selection.selectItem(progress.firstItemId);
    } else {
      setOpenStepId(stepId);
    }
  }

  // Pairing is not a checklist step, because a location that takes only cash would never complete it.
  function offerReaderPairing(): void {
    if (location?.readerId === null) {
      setOpenStepId('reader');
    }
  }

  return (
    <>
      {isRegisterVisible ? (
        <>
          <SetupStrip steps={steps} onStartStep={startStep} />
          <RegisterScreen />
        </>
      ) : (
        <QueryState
          query={progressQuery}
          skeleton={
            <Screen maxWidth={640}>
              <SkeletonList />
            </Screen>
          }>
          {() => <SetupScreen steps={steps} onStartStep={startStep} />}
        </QueryState>
      )}
      {openStepId === 'location' && <LocationSheet onClose={closeStep} />}
      {openStepId === 'category' && <CategorySheet onClose={closeStep} />}
      {openStepId === 'item' && <ItemSheet onClose={closeStep} />}
      {openStepId === 'merchantAccount' && (
        <MerchantAccountSheet
          onSaved={offerReaderPairing}
          onClose={closeStep}
        />
      )}
      {openStepId === 'reader' && location && (
        <PairReaderSheet location={location} onClose={closeStep} />
      )}
      {selection.item && (
        <PricingSheet item={selection.item} onClose={selection.clearItem} />
      )}
    </>
  );
}

/** The content of the Register route. */
export function HomeScreen(): ReactElement {
  return useIsAdmin() ? <AdminHome /> : <RegisterScreen />;
}
