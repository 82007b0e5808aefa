import type {Downtime, DowntimeCause} from '@dueback/domain/api/stockChanges';
import {getDowntimePhase} from '@dueback/domain/availability/stockChanges';
import type {ReactElement} from 'react';

import {Badge} from '../../components/Badge';
import {CatalogueItemImage} from '../../components/CatalogueItemImage';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import type {Tone} from '../../theme/theme';

const BADGE_BY_CAUSE: Record<DowntimeCause, {label: string; tone: Tone}> = {
  damaged: {label: 'Damaged', tone: 'warning'},
  missing: {label: 'Missing', tone: 'error'},
  maintenance: {label: 'Maintenance', tone: 'accent'},
};

interface DowntimeRowProps {
  downtime: Downtime;
  onResolve(): void;
}

export function DowntimeRow({
  downtime,
  onResolve,
}: DowntimeRowProps): ReactElement {
  const {formatDateTime} = useFormatters();
  const phase = getDowntimePhase(downtime, useNow());
  const {startAt, endAt, orderNumber, note} = downtime;
  const isOpen = phase !== 'ended';
  const details = isOpen
    ? [
        `${phase === 'scheduled' ? 'From' : 'Since'} ${formatDateTime(startAt)}`,
        endAt && `Until ${formatDateTime(endAt)}`,
      ]
    : [endAt && `Ended ${formatDateTime(endAt)}`, downtime.resolvedByName];
  const isWrittenOff = downtime.resolution === 'written_off';
  return (
    <ListRow
      title={`${downtime.qty} × ${downtime.itemName}`}
      subtitle={details.filter(Boolean).join('\n')}
      leading={<CatalogueItemImage itemId={downtime.itemId} />}
      hasChevron={isOpen}
      onPress={isOpen ? onResolve : undefined}>
      <Badge {...BADGE_BY_CAUSE[downtime.cause]} />
      {phase === 'scheduled' && <Badge label="Scheduled" />}
      {isWrittenOff && <Badge label="Written off" tone="error" />}
      {!isOpen && !isWrittenOff && (
        <Badge label="Back in service" tone="success" />
      )}
      {orderNumber !== null && <Badge label={`Order #${orderNumber}`} />}
      {note !== null && (
        <Text variant="caption" color="textPrimary">
          {note}
        </Text>
      )}
    </ListRow>
  );
}
