import { act, fireEvent, screen } from '@testing-library/react-native';

import { createConnectionError } from '@/api/ApiError';
import { SLOW_LOADING_DELAY_MS } from '@/components/feedback/LoadingState';
import { QueryState } from '@/components/feedback/QueryState';
import { DataList } from '@/components/layout/DataList';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { setOnline } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

const timeoutError = createConnectionError('timeout', '/events');

async function renderQueryState(overrides: { data?: string; error?: Error; isFetching?: boolean }) {
  const query = {
    data: undefined,
    error: null,
    isFetching: false,
    refetch: jest.fn(),
    ...overrides,
  };
  await renderScreen(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);
  return query;
}

test('a first load shows the skeleton', async () => {
  await renderQueryState({ isFetching: true });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a slow load adds a spinner', async () => {
  jest.useFakeTimers();
  await renderQueryState({ isFetching: true });
  act(() => jest.advanceTimersByTime(SLOW_LOADING_DELAY_MS));
  expect(screen.getByText('Still loading…')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const query = await renderQueryState({ error: timeoutError });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('cached data stays on screen after a failed refetch', async () => {
  await renderQueryState({ data: 'Chess Club', error: timeoutError });
  expect(screen.getByText('Chess Club')).toBeOnTheScreen();
});

test('a query without cached data shows the offline state', async () => {
  await renderQueryState({ isFetching: true });
  setOnline(false);
  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

test('an offline screen shows when data last arrived', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 8, 12) });
  await renderScreen(<Screen>{null}</Screen>);
  jest.setSystemTime(new Date(2027, 0, 11, 9, 0));
  setOnline(false);
  expect(screen.getByText('Offline · updated 08:12')).toBeOnTheScreen();
});

test('a failed next page is fetched again only on request', async () => {
  jest.useFakeTimers();
  const pagination = {
    hasNextPage: true,
    isFetching: false,
    isFetchingNextPage: false,
    isFetchNextPageError: true,
    fetchNextPage: jest.fn(),
  };
  await renderScreen(
    <DataList
      data={['Hall']}
      renderItem={({ item }) => <Text>{item}</Text>}
      pagination={pagination}
    />,
  );
  fireEvent(screen.getByText('Hall'), 'endReached');
  fireEvent.press(screen.getByRole('button', { name: 'Couldn’t load more. Try again' }));
  expect(pagination.fetchNextPage).toHaveBeenCalledTimes(1);
});
