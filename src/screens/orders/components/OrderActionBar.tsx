import type {Order} from '@dueback/domain/api/orders';
import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {SelectSheet} from '../../../components/SelectSheet';
import {Row} from '../../../components/Stack';
import {useCurrentUser} from '../../../hooks/sessionHooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useNow} from '../../../hooks/useNow';
import {useResponsive} from '../../../hooks/useResponsive';
import {getOrderActions} from '../orderActions';
import {useOrderActions} from '../useOrderActions';

/** Below this window width, the detail pane beside the list is about as narrow as a phone. */
const MIN_WIDTH_FOR_FULL_PANE = 1240;
const MAX_INLINE_ACTION_COUNT = 3;

export function OrderActionBar({order}: {order: Order}): ReactElement {
  const user = useCurrentUser();
  const now = useNow();
  const isOffline = useIsOffline();
  const {timezone} = useFormatters();
  const {width, isPhone, isWide} = useResponsive();
  const {runAction, isRunning, sheets} = useOrderActions(order);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {primary, secondary} = getOrderActions(order, {user, now, timezone});
  const isCompact = isPhone || (isWide && width < MIN_WIDTH_FOR_FULL_PANE);
  const inlineCount = isCompact ? 1 : MAX_INLINE_ACTION_COUNT;
  const menuOptions = secondary.slice(inlineCount);
  const isDisabled = isOffline || isRunning;

  return (
    <Row gap="sm">
      {menuOptions.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          label="More actions"
          isDisabled={isDisabled}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {secondary.slice(0, inlineCount).map(({value, label}) => (
        <Button
          key={value}
          label={label}
          variant={value === 'cancel' ? 'dangerOutline' : 'outline'}
          flex={primary ? undefined : 1}
          isDisabled={isDisabled}
          onPress={() => runAction(value)}
        />
      ))}
      {primary && (
        <Button
          label={primary.label}
          flex={1}
          isDisabled={isOffline}
          isLoading={isRunning}
          onPress={() => runAction(primary.value)}
        />
      )}
      {isMenuOpen && (
        <SelectSheet
          title={`Order #${order.number}`}
          options={menuOptions}
          onSelect={runAction}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {sheets}
    </Row>
  );
}
