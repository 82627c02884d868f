import { render, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { PagedList, Text } from '../src/components/ui';
import { settle } from './support/app';

jest.useFakeTimers();

const renderRow = ({ id }) => <Text>{id}</Text>;
const fifty = (name) => ({ items: Array.from({ length: 50 }, (_, n) => ({ id: name + n })) });

test('a screenful of rows stays while a search loads, and then all that it found are listed', async () => {
  async function rowsOf(query) {
    screen.rerender(<PagedList query={query} renderRow={renderRow} />);
    await settle();
    return screen.UNSAFE_getByType(FlatList).props.data;
  }
  const [everyone, found] = [fifty('Ana'), fifty('Radu')];
  render(<PagedList query={{ readKey: '', data: everyone }} renderRow={renderRow} />);

  const loading = { readKey: 'r', data: everyone, isPlaceholderData: true };
  expect(await rowsOf(loading)).toEqual(everyone.items.slice(0, 10));
  expect(await rowsOf({ readKey: 'r', data: found })).toEqual(found.items);
});
