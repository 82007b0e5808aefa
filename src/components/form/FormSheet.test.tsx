import {ApiError} from '@dueback/domain/api/errors';
import {instantSchema, nameSchema} from '@dueback/domain/api/fields';
import {screen} from '@testing-library/react-native';
import {z} from 'zod';

import {renderElement} from '../../../test/renderScreen';
import {enterText, pressButton} from '../../../test/userActions';
import {DateTimeField} from './DateTimeField';
import {FormSheet} from './FormSheet';
import {TextField} from './TextField';
import {useApiForm} from './useApiForm';

const schema = z
  .object({name: nameSchema, startsAt: instantSchema.nullable()})
  .refine(({name}) => name !== 'Reserved', 'This combination is not allowed');

function DiscountSheet({onSubmit = jest.fn(), onClose = jest.fn()}) {
  const form = useApiForm({
    schema,
    defaultValues: {name: 'Spring', startsAt: null},
    onSubmit,
  });
  return (
    <FormSheet title="Discount" form={form} onClose={onClose}>
      <TextField form={form} name="name" label="Name" />
      <DateTimeField form={form} name="startsAt" label="Starts" />
    </FormSheet>
  );
}

function createRefusal(field: string) {
  return jest
    .fn()
    .mockRejectedValue(
      new ApiError('duplicate_value', `${field}: Already in use`, {field}),
    );
}

it('closes an unchanged form without a question', async () => {
  const onClose = jest.fn();
  await renderElement(<DiscountSheet onClose={onClose} />);

  await pressButton('Cancel');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('stays open when discarding is declined', async () => {
  const onClose = jest.fn();
  await renderElement(<DiscountSheet onClose={onClose} />);
  await enterText('Name', 'Summer');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(onClose).not.toHaveBeenCalled();
});

it('closes when discarding is confirmed', async () => {
  const onClose = jest.fn();
  await renderElement(<DiscountSheet onClose={onClose} />);
  await enterText('Name', 'Summer');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each(['name', 'hiddenField'])(
  'shows a refusal of %s without the field path',
  async field => {
    await renderElement(<DiscountSheet onSubmit={createRefusal(field)} />);

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Already in use',
    );
  },
);

it('keeps typed text after a refusal', async () => {
  await renderElement(<DiscountSheet onSubmit={createRefusal('name')} />);
  await enterText('Name', 'Summer');

  await pressButton('Save');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Summer');
});

it('shows a validation error that belongs to no field', async () => {
  await renderElement(<DiscountSheet />);
  await enterText('Name', 'Reserved');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This combination is not allowed',
  );
});

it('reads a picked time in the time zone of the location', async () => {
  const onSubmit = jest.fn();
  await renderElement(<DiscountSheet onSubmit={onSubmit} />);
  await pressButton('Starts');
  await enterText('Date picker', '2027-07-01T09:00');

  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({
    name: 'Spring',
    startsAt: '2027-07-01T13:00:00.000Z',
  });
});
