import {type ReactElement, useState} from 'react';

import {SettingsRow, SettingsSection} from '../../components/SettingsSection';
import {selectPrinter} from '../../features/preferencesSlice';
import {useAppSelector} from '../../hooks/storeHooks';
import {PaperWidthControl} from './PaperWidthControl';
import {PrinterSheet} from './PrinterSheet';

export function PrinterSection(): ReactElement {
  const printer = useAppSelector(selectPrinter);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsSection title="Printing">
        <SettingsRow
          icon="print-outline"
          title="Receipt printer"
          description={printer?.name ?? 'Choose a Bluetooth printer'}
          onPress={() => setIsSheetOpen(true)}
        />
        <SettingsRow
          icon="receipt-outline"
          title="Paper"
          description="Roll width"
          control={<PaperWidthControl />}
        />
      </SettingsSection>
      {isSheetOpen && <PrinterSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
