import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecyclerList } from './RecyclerList';

const buildList = (data) => <RecyclerList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;

test('ignores the layout event of a cell that arrives after the list has shrunk', async () => {
  render(buildList(['first', 'second', 'third']));
  await screen.findByText('third');
  const lastCell = screen.UNSAFE_root.find((node) => node.type === 'View' && node.props.index === 2);
  const { onLayout } = lastCell.props;

  await screen.rerenderAsync(buildList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 10 } } })).not.toThrow();
});
