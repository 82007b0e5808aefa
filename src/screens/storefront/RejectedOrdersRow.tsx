import {type ReactElement, useState} from 'react';

import {CountBadge} from '../../components/Badge';
import {SettingsRow} from '../../components/SettingsSection';
import {
  RejectedOrdersSheet,
  type RejectedOrdersSheetProps,
} from './RejectedOrdersSheet';

export function RejectedOrdersRow({
  query,
}: Pick<RejectedOrdersSheetProps, 'query'>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const rejectionCount = query.currentData?.length ?? 0;
  return (
    <>
      <SettingsRow
        icon="alert-circle-outline"
        tone={rejectionCount > 0 ? 'error' : 'neutral'}
        title="Rejected orders"
        description="What your website sent that could not be accepted"
        control={<CountBadge count={rejectionCount} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RejectedOrdersSheet query={query} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
