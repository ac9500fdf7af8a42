import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { ListCell } from '../ListCell';

jest.useFakeTimers();

const listOf = (...data) => (
  <FlashList
    data={data}
    keyExtractor={String}
    renderItem={() => null}
    CellRendererComponent={ListCell}
  />
);

test.each(['a', 'b'])('a size may arrive after the list has shrunk to %s', (kept) => {
  render(listOf('a', 'b'));
  const cell = screen.UNSAFE_getAllByType(ListCell)[1];
  const [unguarded, guarded] = [cell, cell.findByType(View)].map(({ props }) => props.onLayout);
  screen.rerender(listOf(kept));

  const event = { nativeEvent: { layout: { width: 0, height: 0 } } };
  expect(() => unguarded(event)).toThrow('index out of bounds');
  expect(() => guarded(event)).not.toThrow();
});
