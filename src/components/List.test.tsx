import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {View} from 'react-native';

import {renderScreen} from '../../test/renderScreen';
import {pressButton} from '../../test/userActions';
import {Button} from './Button';
import {List} from './List';

function ShrinkingList() {
  const [items, setItems] = useState(['Bike', 'Helmet', 'Kayak']);
  return (
    <List
      items={items}
      getKey={String}
      emptyState={{icon: 'search', title: 'No items'}}
      renderItem={item => (
        <Button label={item} onPress={() => setItems([item])} />
      )}
    />
  );
}

it('ignores the late layout event of a removed row', async () => {
  await renderScreen(ShrinkingList);
  await screen.findByText('Kayak');
  const [lastCell] = screen.UNSAFE_getAllByProps({index: 2});
  const {onLayout} = lastCell.findAllByType(View)[0].props;

  await pressButton('Bike');

  expect(() =>
    onLayout({nativeEvent: {layout: {width: 400, height: 56}}}),
  ).not.toThrow();
});
