import {dateRangeSchema} from '@dueback/domain/api/reports';
import {
  type DateRange,
  getPresetRange,
  type PeriodPreset,
} from '@dueback/domain/reports/dateRanges';
import {type ReactElement, useState} from 'react';

import {ChipRow} from '../../../components/Chip';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {FieldRow} from '../../../components/form/FieldRow';
import {FormSheet} from '../../../components/form/FormSheet';
import {useApiForm} from '../../../components/form/useApiForm';
import type {Option} from '../../../components/options';

export type Period = PeriodPreset | DateRange;

function listPeriodOptions(today: string): Option<PeriodPreset | 'custom'>[] {
  const getYearLabel = (preset: PeriodPreset): string =>
    getPresetRange(preset, today).from.slice(0, 4);
  return [
    {value: 'today', label: 'Today'},
    {value: 'yesterday', label: 'Yesterday'},
    {value: 'last7Days', label: '7 days'},
    {value: 'last30Days', label: '30 days'},
    {value: 'thisMonth', label: 'This month'},
    {value: 'lastMonth', label: 'Last month'},
    {value: 'thisYear', label: getYearLabel('thisYear')},
    {value: 'lastYear', label: getYearLabel('lastYear')},
    {value: 'custom', label: 'Custom'},
  ];
}

interface DateRangeSheetProps {
  range: DateRange;
  onChange(range: DateRange): void;
  onClose(): void;
}

function DateRangeSheet({
  range,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const form = useApiForm({
    schema: dateRangeSchema,
    defaultValues: range,
    async onSubmit(values) {
      onChange(values);
      onClose();
    },
  });
  return (
    <FormSheet
      title="Custom dates"
      submitLabel="Show report"
      form={form}
      onClose={onClose}>
      <FieldRow>
        <DateTimeField form={form} name="from" label="First day" mode="date" />
        <DateTimeField form={form} name="to" label="Last day" mode="date" />
      </FieldRow>
    </FormSheet>
  );
}

interface PeriodChipsProps {
  value: Period;
  today: string;
  /** The dates that `value` resolves to today. */
  range: DateRange;
  onChange(value: Period): void;
}

export function PeriodChips({
  value,
  today,
  range,
  onChange,
}: PeriodChipsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ChipRow<PeriodPreset | 'custom'>
        options={listPeriodOptions(today)}
        value={typeof value === 'string' ? value : 'custom'}
        onChange={choice =>
          choice === 'custom' ? setIsSheetOpen(true) : onChange(choice)
        }
      />
      {isSheetOpen && (
        <DateRangeSheet
          range={range}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
