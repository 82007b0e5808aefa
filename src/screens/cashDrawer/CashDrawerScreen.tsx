import {type ReactElement, useState} from 'react';
import {ScrollView} from 'react-native';

import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {Column, Row} from '../../components/Stack';
import {useActiveLocation} from '../../hooks/sessionHooks';
import {useResponsive} from '../../hooks/useResponsive';
import {useGetCashDrawerQuery} from '../../services/cashDrawerApi';
import {radii} from '../../theme/theme';
import {CashCountList} from './components/CashCountList';
import {CashMovementSheet} from './components/CashMovementSheet';
import {CloseDrawerSheet} from './components/CloseDrawerSheet';
import {type DrawerAction, DrawerCard} from './components/DrawerCard';

export function CashDrawerScreen(): ReactElement {
  const location = useActiveLocation();
  const {isWide} = useResponsive();
  const query = useGetCashDrawerQuery({locationId: location.id});
  const [action, setAction] = useState<DrawerAction | null>(null);
  const closeSheet = (): void => setAction(null);

  const drawerCard = (
    <QueryState
      query={query}
      skeleton={<Skeleton height={380} radius={radii.panel} />}>
      {drawer => <DrawerCard drawer={drawer} onAction={setAction} />}
    </QueryState>
  );

  return (
    <Screen>
      <Row flex={1} gap="lg" align="stretch">
        {isWide && (
          <Column flex={3}>
            <ScrollView>{drawerCard}</ScrollView>
          </Column>
        )}
        <Column flex={2}>
          <CashCountList
            header={!isWide && drawerCard}
            onRefresh={query.refetch}
          />
        </Column>
      </Row>
      {action === 'count' && query.currentData && (
        <CloseDrawerSheet drawer={query.currentData} onClose={closeSheet} />
      )}
      {action && action !== 'count' && (
        <CashMovementSheet type={action} onClose={closeSheet} />
      )}
    </Screen>
  );
}
