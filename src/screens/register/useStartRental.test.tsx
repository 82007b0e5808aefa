import {HARBOR_LOCATION} from '../../../test/fixtures';
import {REGISTER_ROUTES} from '../../../test/registerFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';
import {Button} from '../../components/Button';
import {selectCart} from '../../features/cartSlice';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useCartActions} from './cartHooks';
import {useStartRental} from './useStartRental';

function RentalButtons() {
  const startRental = useStartRental();
  const {addUnit} = useCartActions();
  return (
    useCatalogue().items && (
      <>
        <Button
          label="Add helmet"
          onPress={() => addUnit({id: 'helmet', name: 'Helmet'})}
        />
        <Button
          label="Rent bike"
          onPress={() => startRental({itemId: 'bike'})}
        />
      </>
    )
  );
}

async function renderButtons() {
  const {store} = await renderScreen(RentalButtons, {routes: REGISTER_ROUTES});
  return {
    getLines: () => selectCart(store.getState(), HARBOR_LOCATION.id).lines,
  };
}

it('starts a cart with the item', async () => {
  const {getLines} = await renderButtons();

  await pressButton('Rent bike');

  expect(getLines()).toMatchObject([{name: 'City bike', qty: 1}]);
});

it('keeps an open cart when its replacement is declined', async () => {
  const {getLines} = await renderButtons();
  await pressButton('Add helmet');

  await pressButton('Rent bike');
  await pressButton('Cancel');

  expect(getLines()).toMatchObject([{name: 'Helmet'}]);
});
