import type {ImportResource} from '@dueback/domain/api/imports';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import type {IconName} from '../../components/Icon';
import {SettingsRow, SettingsSection} from '../../components/SettingsSection';
import {useBusiness, useIsAdmin} from '../../hooks/sessionHooks';
import {useCsvExport} from '../../hooks/useCsvExport';

type ExportResource = ImportResource | 'orders';

const ROW_BY_RESOURCE: Record<
  ExportResource,
  {icon: IconName; title: string; description: string}
> = {
  items: {
    icon: 'cube-outline',
    title: 'Items',
    description:
      'With each location’s units and prices. Edit the file and import it again.',
  },
  customers: {
    icon: 'people-outline',
    title: 'Customers',
    description:
      'With contact details and notes. Edit the file and import it again.',
  },
  orders: {
    icon: 'receipt-outline',
    title: 'Orders',
    description: 'Every location’s orders, with their totals and balances.',
  },
};

function ExportRow({resource}: {resource: ExportResource}): ReactElement {
  const business = useBusiness();
  const csvExport = useCsvExport();
  return (
    <SettingsRow
      {...ROW_BY_RESOURCE[resource]}
      control={
        <Button
          label="Export"
          accessibilityLabel={`Export ${resource}`}
          variant="tinted"
          size="small"
          isLoading={csvExport.isRunning}
          onPress={() =>
            csvExport.run({
              url: `/exports/${resource}.csv`,
              params: {},
              nameParts: [business.name, resource],
            })
          }
        />
      }
    />
  );
}

export function ExportSection({
  resources = ['items', 'customers', 'orders'],
}: {
  resources?: readonly ExportResource[];
}): ReactElement | null {
  const isAdmin = useIsAdmin();
  if (!isAdmin) {
    return null;
  }
  return (
    <SettingsSection title="Export as CSV">
      {resources.map(resource => (
        <ExportRow key={resource} resource={resource} />
      ))}
    </SettingsSection>
  );
}
