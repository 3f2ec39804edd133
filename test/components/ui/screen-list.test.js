import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button, ScreenList, Text } from '../../../src/components/ui';
import { pressButton, renderInApp } from '../../support';

const getKey = (item) => item;
const renderItem = ({ item, index }) => <Text>{`${item} at ${index}`}</Text>;

function ReversibleList() {
  const [items, setItems] = useState(['Ana', 'Tom']);
  return (
    <>
      <Button label="Reverse" onPress={() => setItems([...items].reverse())} />
      <ScreenList data={items} keyExtractor={getKey} renderItem={renderItem} />
    </>
  );
}

test('renders an unchanged item with its new index after a reorder', async () => {
  await renderInApp(<ReversibleList />);

  await pressButton('Reverse');

  expect(screen.getByText('Tom at 0')).toBeOnTheScreen();
});
