import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {useResponsive} from '../../hooks/useResponsive';
import {AccountSection} from '../account/AccountSection';
import {RentalTermsSection} from '../agreement/RentalTermsSection';
import {ExportSection} from '../imports/ExportSection';
import {PaymentsSection} from '../merchantAccount/PaymentsSection';
import {PrinterSection} from '../printer/PrinterSection';
import {StorefrontSection} from '../storefront/StorefrontSection';
import {SyncStatusSection} from '../syncStatus/SyncStatusSection';
import {AppearanceSection} from './AppearanceSection';
import {BusinessSection} from './BusinessSection';

export function SettingsScreen(): ReactElement {
  const {isWide} = useResponsive();
  const columnFlex = isWide ? 1 : undefined;
  return (
    <Screen isScrollable maxWidth={1280}>
      <Column gap="xl" style={isWide && styles.columns}>
        <Column gap="xl" flex={columnFlex}>
          <BusinessSection />
          <PaymentsSection />
          <PrinterSection />
          <RentalTermsSection />
          <StorefrontSection />
        </Column>
        <Column gap="xl" flex={columnFlex}>
          <AppearanceSection />
          <SyncStatusSection />
          <ExportSection />
          <AccountSection />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({columns: {flexDirection: 'row'}});
