import {FlashList} from '@shopify/flash-list';
import {QueryClient, useInfiniteQuery} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {AppText, QueryList, QueryTable} from '../../src/components';
import {pressButton, renderComponent} from './render-component';

const PAGES = [['First'], ['Second']];

const LIST_PROPS = {renderItem: row => <AppText>{row}</AppText>};
const TABLE_PROPS = {columns: [{title: 'Name', renderCell: row => row}]};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

async function scrollToEnd() {
  await act(async () =>
    screen.UNSAFE_getByType(FlashList.type).props.onEndReached(),
  );
  await flushUpdates();
}

describe.each([
  ['QueryList', QueryList, LIST_PROPS],
  ['QueryTable', QueryTable, TABLE_PROPS],
])('%s', (_name, Component, props) => {
  let secondPageReads;

  function readPage({pageParam}) {
    return pageParam === 0
      ? PAGES[0]
      : new Promise((resolve, reject) =>
          secondPageReads.push({resolve, reject}),
        );
  }

  function PagedRows({queryClient}) {
    const query = useInfiniteQuery(
      {
        queryKey: ['rows'],
        queryFn: readPage,
        initialPageParam: 0,
        getNextPageParam: (_page, pages) =>
          pages.length < PAGES.length ? pages.length : null,
        select: ({pages}) => pages.flat(),
        retry: false,
      },
      queryClient,
    );
    return (
      <Component query={query} getKey={row => row} empty={null} {...props} />
    );
  }

  async function resolveSecondPage() {
    secondPageReads.at(-1).resolve(PAGES[1]);
    await flushUpdates();
  }

  async function rejectSecondPage() {
    secondPageReads.at(-1).reject(new Error('Read failed'));
    await flushUpdates();
  }

  beforeEach(async () => {
    secondPageReads = [];
    renderComponent(<PagedRows queryClient={new QueryClient()} />);
    await flushUpdates();
    await scrollToEnd();
  });

  test('shows a spinner under the rows while the next page loads', () => {
    expect(screen.getByText('First')).toBeOnTheScreen();
    expect(screen.getByLabelText('Memuat')).toBeOnTheScreen();
  });

  test('appends the next page', async () => {
    await resolveSecondPage();

    expect(screen.getAllByText(/First|Second/)).toHaveLength(2);
    expect(screen.queryByLabelText('Memuat')).toBeNull();
  });

  test('reads each page once', async () => {
    await scrollToEnd();
    await resolveSecondPage();
    await scrollToEnd();

    expect(secondPageReads).toHaveLength(1);
  });

  test('hides the partial rows when a page fails', async () => {
    await rejectSecondPage();

    expect(screen.queryByText('First')).toBeNull();
  });

  test('shows the rows again after a retry', async () => {
    await rejectSecondPage();

    await pressButton('Coba lagi');
    await flushUpdates();

    expect(screen.getByText('First')).toBeOnTheScreen();
  });
});
