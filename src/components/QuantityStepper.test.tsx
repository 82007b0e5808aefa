import {renderElement} from '../../test/renderScreen';
import {enterText} from '../../test/userActions';
import {QuantityStepper} from './QuantityStepper';

it('clamps a typed quantity to the maximum without a blur', async () => {
  const onChange = jest.fn();
  await renderElement(
    <QuantityStepper label="Helmet" value={1} max={5} onChange={onChange} />,
  );

  await enterText('Quantity of Helmet', '12');

  expect(onChange).toHaveBeenLastCalledWith(5);
});
