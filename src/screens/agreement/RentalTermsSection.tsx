import {type ReactElement, useState} from 'react';

import {SettingsRow, SettingsSection} from '../../components/SettingsSection';
import {useBusiness, useIsAdmin} from '../../hooks/sessionHooks';
import {RentalTermsSheet} from './components/RentalTermsSheet';

export function RentalTermsSection(): ReactElement | null {
  const {rentalTerms} = useBusiness();
  const isAdmin = useIsAdmin();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isAdmin) {
    return null;
  }
  return (
    <>
      <SettingsSection title="Rental agreement">
        <SettingsRow
          icon="document-text-outline"
          title="Rental terms"
          description={
            rentalTerms
              ? 'Customers sign them at check-out'
              : 'Add terms for customers to sign at check-out'
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </SettingsSection>
      {isSheetOpen && (
        <RentalTermsSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
