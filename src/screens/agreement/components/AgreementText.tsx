import type {Order} from '@dueback/domain/api/orders';
import {listAgreementSections} from '@dueback/domain/documents/agreement';
import {buildRentalSummary} from '@dueback/domain/documents/rentalSummary';
import {Fragment, type ReactElement} from 'react';

import {AmountRow} from '../../../components/AmountRow';
import {Divider} from '../../../components/Divider';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useActiveLocation, useBusiness} from '../../../hooks/sessionHooks';
import {useFormatters} from '../../../hooks/useFormatters';

function LabelledTime({
  label,
  instant,
}: {
  label: string;
  instant: string;
}): ReactElement {
  const {formatDateTime} = useFormatters();
  return (
    <Column gap="xs" flex={1}>
      <Text variant="label">{label}</Text>
      <Text variant="strong">{formatDateTime(instant)}</Text>
    </Column>
  );
}

/** Shows the same rows and terms that the signed PDF will hold. */
export function AgreementText({order}: {order: Order}): ReactElement {
  const business = useBusiness();
  const location = useActiveLocation();
  const sections = listAgreementSections(
    buildRentalSummary(order, {business, location}),
  );
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {business.name}
        </Text>
        <Text color="textSecondary">
          Order #{order.number} · {location.name}
        </Text>
      </Column>
      <Row align="flex-start">
        <LabelledTime label="From" instant={order.startAt} />
        <LabelledTime label="Due back" instant={order.endAt} />
      </Row>
      {sections.map(({rows}, sectionIndex) => (
        <Fragment key={sectionIndex}>
          <Divider />
          <Column gap="sm">
            {rows.map(({label, amount}, rowIndex) => (
              <AmountRow key={rowIndex} label={label} amount={amount} />
            ))}
          </Column>
        </Fragment>
      ))}
      {business.rentalTerms !== null && (
        <>
          <Divider />
          <Text role="heading" variant="label">
            Rental terms
          </Text>
          <Text>{business.rentalTerms}</Text>
        </>
      )}
    </>
  );
}
