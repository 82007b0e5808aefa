import {DAYS_PER_WEEK} from '@dueback/domain/time/constants';
import {
  addRentalDuration,
  calculateRentalDuration,
  type RentalDuration,
} from '@dueback/domain/time/rentalPeriod';
import {getEpochMs} from '@dueback/domain/time/zones';
import type {ReactElement} from 'react';

import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {FieldRow} from '../../../components/form/FieldRow';
import {Row} from '../../../components/Stack';
import {useFormatters} from '../../../hooks/useFormatters';
import type {OrderEdit} from '../useOrderEdit';
import {InstantInput} from './InstantInput';

const EXTENSION_PRESETS: {label: string; duration: RentalDuration}[] = [
  {label: '+1 hour', duration: {days: 0, hours: 1}},
  {label: '+1 day', duration: {days: 1, hours: 0}},
  {label: '+1 week', duration: {days: DAYS_PER_WEEK, hours: 0}},
];

interface EditPeriodCardProps {
  edit: OrderEdit;
  isStartFixed: boolean;
}

export function EditPeriodCard({
  edit: {values, changeValues},
  isStartFixed,
}: EditPeriodCardProps): ReactElement {
  const {timezone} = useFormatters();

  /** A start at or after the end moves the end too, keeping the duration. */
  function changeStart(startAt: string): void {
    if (getEpochMs(startAt) < getEpochMs(values.endAt)) {
      changeValues({startAt});
      return;
    }
    const duration = calculateRentalDuration(
      values.startAt,
      values.endAt,
      timezone,
    );
    changeValues({
      startAt,
      endAt: addRentalDuration(startAt, duration, timezone).toISOString(),
    });
  }

  return (
    <Card>
      <FieldRow>
        <InstantInput
          label="From"
          value={values.startAt}
          isDisabled={isStartFixed}
          onChange={changeStart}
        />
        <InstantInput
          label="Due back"
          value={values.endAt}
          onChange={endAt => changeValues({endAt})}
        />
      </FieldRow>
      <Row gap="sm" justify="flex-end" isWrapping>
        {EXTENSION_PRESETS.map(({label, duration}) => (
          <Chip
            key={label}
            label={label}
            onPress={() =>
              changeValues({
                endAt: addRentalDuration(
                  values.endAt,
                  duration,
                  timezone,
                ).toISOString(),
              })
            }
          />
        ))}
      </Row>
    </Card>
  );
}
