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

function ShrinkableList() {
  const [items, setItems] = useState(['Ana', 'Tom']);
  return (
    <>
      <Button label="Remove" onPress={() => setItems(items.slice(0, 1))} />
      <ScreenList data={items} keyExtractor={getKey} renderItem={renderItem} />
    </>
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores a late layout event of a removed item', async () => {
  await renderInApp(<ShrinkableList />);
  const handleLayout = findLayoutHandler(screen.getByText('Tom at 1'));

  await pressButton('Remove');

  expect(() => handleLayout({ nativeEvent: { layout: { width: 1, height: 1 } } })).not.toThrow();
});

test('does not anchor its scroll offset to the first visible item', async () => {
  await renderInApp(
    <ScreenList testID="list" data={['Ana']} keyExtractor={getKey} renderItem={renderItem} />,
  );

  expect(screen.getByTestId('list')).not.toHaveProp(
    'maintainVisibleContentPosition',
    expect.anything(),
  );
});
