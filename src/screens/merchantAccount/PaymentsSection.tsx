import type {Business} from '@dueback/domain/api/businesses';
import type {Location} from '@dueback/domain/api/locations';
import {type ReactElement, useState} from 'react';

import {Badge} from '../../components/Badge';
import {Notice} from '../../components/Notice';
import {SettingsRow, SettingsSection} from '../../components/SettingsSection';
import {
  useBusiness,
  useIsAdmin,
  useOptionalActiveLocation,
} from '../../hooks/sessionHooks';
import {useGetReaderStatusQuery} from '../../services/readersApi';
import {OPTION_BY_ACCOUNT_TYPE} from './accountTypes';
import {MerchantAccountSheet} from './MerchantAccountSheet';
import {PairReaderSheet} from './PairReaderSheet';

function describeAccount(business: Business): string {
  return business.merchantAccountType
    ? `${OPTION_BY_ACCOUNT_TYPE[business.merchantAccountType].label} · ${business.merchantAccountId}`
    : 'Connect it to start taking payments';
}

interface ReaderRowProps {
  location: Location;
  onPress(): void;
}

function ReaderRow({location, onPress}: ReaderRowProps): ReactElement {
  const isNexo = useBusiness().merchantAccountType === 'nexo';
  const query = useGetReaderStatusQuery(
    {locationId: location.id},
    {skip: !isNexo || !location.readerId},
  );
  const status = query.isError ? undefined : query.currentData;
  return (
    <SettingsRow
      icon="card-outline"
      title="Card reader"
      description={location.readerId ?? `Pair one for ${location.name}`}
      tone={location.readerId ? 'accent' : 'warning'}
      control={status?.isReady && <Badge label="Ready" tone="success" />}
      onPress={onPress}>
      {status?.isReady === false && (
        <Notice
          tone="warning"
          message={status.message}
          action={{
            label: 'Retry',
            isLoading: query.isFetching,
            onPress: query.refetch,
          }}
        />
      )}
    </SettingsRow>
  );
}

export function PaymentsSection(): ReactElement {
  const business = useBusiness();
  const isAdmin = useIsAdmin();
  const location = useOptionalActiveLocation();
  const [openSheet, setOpenSheet] = useState<'account' | 'reader' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <SettingsSection title="Payments">
        {isAdmin && (
          <SettingsRow
            icon="wallet-outline"
            title="Merchant account"
            description={describeAccount(business)}
            tone={business.merchantAccountType ? 'accent' : 'warning'}
            onPress={() => setOpenSheet('account')}
          />
        )}
        {location && (
          <ReaderRow
            location={location}
            onPress={() => setOpenSheet('reader')}
          />
        )}
      </SettingsSection>
      {openSheet === 'account' && <MerchantAccountSheet onClose={closeSheet} />}
      {openSheet === 'reader' && location && (
        <PairReaderSheet location={location} onClose={closeSheet} />
      )}
    </>
  );
}
