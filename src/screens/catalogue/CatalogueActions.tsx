import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import type {Option} from '../../components/options';
import {SelectSheet} from '../../components/SelectSheet';
import {useOptionalActiveLocation} from '../../hooks/sessionHooks';
import {useResponsive} from '../../hooks/useResponsive';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {CategoryListSheet} from './categories/CategoryListSheet';

type CatalogueAction = 'Categories' | 'Import' | 'Transfers' | 'Downtime';

const BUSINESS_ACTIONS: Option<CatalogueAction>[] = [
  {value: 'Categories', label: 'Categories', icon: 'albums-outline'},
  {value: 'Import', label: 'Import', icon: 'cloud-upload-outline'},
];

/** Their routes exist only while a location is active. */
const LOCATION_ACTIONS: Option<CatalogueAction>[] = [
  {value: 'Transfers', label: 'Transfers', icon: 'swap-horizontal-outline'},
  {value: 'Downtime', label: 'Out of service', icon: 'build-outline'},
];

/** A row of buttons on a wide screen, and a menu on a narrow one. */
export function CatalogueActions(): ReactElement {
  const {isWide} = useResponsive();
  const {navigate} = useAppNavigation();
  const location = useOptionalActiveLocation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isCategoryListOpen, setIsCategoryListOpen] = useState(false);
  const options = location
    ? [...BUSINESS_ACTIONS, ...LOCATION_ACTIONS]
    : BUSINESS_ACTIONS;

  function runAction(action: CatalogueAction): void {
    if (action === 'Categories') {
      setIsCategoryListOpen(true);
    } else if (action === 'Import') {
      navigate('Import', {resource: 'items'});
    } else {
      navigate(action);
    }
  }

  return (
    <>
      {isWide ? (
        options.map(({value, label, icon}) => (
          <Button
            key={value}
            label={label}
            icon={icon}
            variant="tinted"
            size="small"
            onPress={() => runAction(value)}
          />
        ))
      ) : (
        <IconButton
          icon="ellipsis-horizontal-circle-outline"
          label="Catalogue actions"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && (
        <SelectSheet
          title="Catalogue"
          options={options}
          onSelect={runAction}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isCategoryListOpen && (
        <CategoryListSheet onClose={() => setIsCategoryListOpen(false)} />
      )}
    </>
  );
}
