import type {ReactElement} from 'react';

import {Notice} from '../../../components/Notice';
import {KeyboardScanner} from '../../../components/scanning/KeyboardScanner';
import {ScanButton} from '../../../components/scanning/ScanButton';
import {SearchField} from '../../../components/SearchField';
import {Column} from '../../../components/Stack';
import type {OrderSearch} from '../useOrderSearch';

export function OrderSearchField({
  search,
}: {
  search: OrderSearch;
}): ReactElement {
  return (
    <Column>
      <SearchField
        placeholder="Order number, name or phone"
        value={search.text}
        onChangeText={search.setText}
        onSubmit={search.submitCode}
        trailing={<ScanButton onScan={search.submitCode} />}
      />
      <KeyboardScanner onScan={search.submitCode} />
      <Notice
        icon="barcode-outline"
        message={search.item && `Orders with ${search.item.name}`}
        action={{label: 'Show all', onPress: search.clear}}
      />
    </Column>
  );
}
