import {amountSchema, percentSchema} from '@dueback/domain/api/fields';
import {screen} from '@testing-library/react-native';
import {z} from 'zod';

import {BUSINESS} from '../../../test/fixtures';
import {renderElement} from '../../../test/renderScreen';
import {enterText, pressButton} from '../../../test/userActions';
import {Button} from '../Button';
import {MoneyField, PercentField} from './NumberField';
import {useApiForm} from './useApiForm';

const schema = z.object({
  amount: amountSchema.nullable(),
  taxRatePct: percentSchema,
});

function PriceForm({onSubmit}: {onSubmit: jest.Mock}) {
  const form = useApiForm({
    schema,
    defaultValues: {amount: 2000, taxRatePct: 0},
    onSubmit,
  });
  return (
    <>
      <MoneyField form={form} name="amount" label="Price" />
      <PercentField form={form} name="taxRatePct" label="Tax" />
      <Button label="Set price" onPress={() => form.setValue('amount', 550)} />
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

async function renderForm(currency = 'USD') {
  const onSubmit = jest.fn();
  await renderElement(<PriceForm onSubmit={onSubmit} />, {
    business: {...BUSINESS, currency},
  });
  return onSubmit;
}

it('shows minor units as major units', async () => {
  await renderForm();

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('20.00');
});

it.each([
  ['19.99', 'USD', 1999],
  ['12,5', 'EUR', 1250],
  ['1500', 'JPY', 1500],
  ['', 'USD', null],
])('submits "%s" %s as %s', async (text, currency, expectedAmount) => {
  const onSubmit = await renderForm(currency);

  await enterText('Price', text);
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({
    amount: expectedAmount,
    taxRatePct: 0,
  });
});

it('does not reformat text while it is typed', async () => {
  await renderForm();

  await enterText('Price', '7.');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('7.');
});

it('names the cause of an ambiguous amount', async () => {
  await renderForm();

  await enterText('Price', '1,200');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    '“1,200” could be thousands or decimals. Write 1200 or 1.2',
  );
});

it('does not submit invalid text as an empty amount', async () => {
  const onSubmit = await renderForm();

  await enterText('Price', 'twenty');
  await pressButton('Save');

  expect(onSubmit).not.toHaveBeenCalled();
});

it('replaces typed text with a value that the form sets', async () => {
  await renderForm();
  await enterText('Price', '7');

  await pressButton('Set price');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('5.50');
});

it('accepts a decimal comma in a percentage', async () => {
  const onSubmit = await renderForm();

  await enterText('Tax', '8,875');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({amount: 2000, taxRatePct: 8.875});
});
