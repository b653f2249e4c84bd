import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Text} from 'react-native';
import {createTestShop, openScreen} from '../../test/native/render-app';
import {renderTestScreen} from '../../test/native/render-test-screen';
import {searchProducts} from '../services/catalogue.service';
import {saveCustomer} from '../services/customer.service';
import {createProduct} from '../services/product.service';
import {useStoreMutation} from './use-store-mutation';
import {useStoreInfiniteQuery, useStoreQuery} from './use-store-query';
import {useStoreSelector} from './use-store-selector';

const countProducts = context => searchProducts(context, '').length;
const addProduct = phone =>
  act(() => createProduct(phone.context, {name: 'Gula'}));

async function renderProductCount(read = jest.fn(countProducts)) {
  const {owner} = await createTestShop();
  await renderTestScreen(owner, function ProductCount() {
    const {data} = useStoreQuery({
      key: ['testProductCount'],
      topics: ['products'],
      read,
    });
    return <Text>count {data}</Text>;
  });
  return {owner, read};
}

describe('useStoreQuery', () => {
  test('re-reads only when its topic changes', async () => {
    const {owner, read} = await renderProductCount();
    await screen.findByText('count 0');

    await act(() => saveCustomer(owner.context, {name: 'Pelanggan'}));
    await addProduct(owner);

    await screen.findByText('count 1');
    expect(read).toHaveBeenCalledTimes(2);
  });

  test('re-reads a covered screen only when it regains the focus', async () => {
    const {owner, read} = await renderProductCount();
    await screen.findByText('count 0');

    await openScreen('StoreForm');
    await addProduct(owner);
    await addProduct(owner);
    expect(read).toHaveBeenCalledTimes(1);

    fireEvent.press(screen.getByRole('button', {name: 'Back'}));
    await screen.findByText('count 2');
    expect(read).toHaveBeenCalledTimes(2);
  });

  test('re-reads after a change during its first read', async () => {
    let finishFirstRead;
    const firstRead = new Promise(resolve => (finishFirstRead = resolve));
    const {owner} = await renderProductCount(
      jest.fn(countProducts).mockReturnValueOnce(firstRead),
    );

    await addProduct(owner);
    finishFirstRead(0);

    expect(await screen.findByText('count 1')).toBeVisible();
  });

  test("never shows one store's result in another", async () => {
    const {owner} = await renderProductCount();
    await addProduct(owner);
    await screen.findByText('count 1');

    await act(() =>
      owner.runtime.createStore({
        storeId: 'branch',
        settings: {name: 'Cabang'},
        utcOffsetMinutes: 420,
        language: 'en',
      }),
    );
    await act(() => owner.pull());
    expect(screen.queryByText(/^count/)).toBeNull();

    await openScreen('TestScreen');
    expect(await screen.findByText('count 0')).toBeVisible();
  });
});

test('useStoreInfiniteQuery joins the rows of its pages', async () => {
  const {owner} = await createTestShop();
  await renderTestScreen(owner, function Rows() {
    const {data, fetchNextPage} = useStoreInfiniteQuery({
      key: ['testRows'],
      topics: [],
      read: async (_context, cursor) =>
        cursor
          ? {rows: [cursor.id], nextCursor: null}
          : {rows: ['a', 'b'], nextCursor: {at: 1, id: 'c'}},
    });
    return <Text onPress={() => fetchNextPage()}>{data?.join()}</Text>;
  });

  fireEvent.press(await screen.findByText('a,b'));

  expect(await screen.findByText('a,b,c')).toBeVisible();
});

test('useStoreSelector follows a table that changes in place', async () => {
  const {owner} = await createTestShop();
  await renderTestScreen(owner, function ProductCount() {
    return <Text>count {useStoreSelector(countProducts)}</Text>;
  });

  await addProduct(owner);

  expect(screen.getByText('count 1')).toBeVisible();
});

describe('a screen with a query and a selector', () => {
  const onRender = jest.fn();
  let owner;

  beforeEach(async () => {
    ({owner} = await createTestShop());
    await renderTestScreen(owner, function ProductCounts() {
      const {data} = useStoreQuery({
        key: ['testProductCount'],
        topics: [],
        read: countProducts,
      });
      const selectedCount = useStoreSelector(countProducts);
      onRender();
      return <Text>{`read ${data}, selected ${selectedCount}`}</Text>;
    });
    await screen.findByText('read 0, selected 0');
    onRender.mockClear();
  });

  test('does not render while another screen covers it', async () => {
    await openScreen('StoreForm');
    await addProduct(owner);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('selects again when it regains the focus', async () => {
    await openScreen('StoreForm');
    await addProduct(owner);

    fireEvent.press(screen.getByRole('button', {name: 'Back'}));

    expect(await screen.findByText('read 0, selected 1')).toBeVisible();
  });
});

describe('useStoreMutation', () => {
  const onSuccess = jest.fn();

  function AddProduct() {
    const {mutate} = useStoreMutation(createProduct, {onSuccess});
    return <Text onPress={() => mutate({name: 'Gula'})}>add</Text>;
  }

  test('runs once for a double tap', async () => {
    const {owner} = await createTestShop();
    await renderTestScreen(owner, AddProduct);

    fireEvent.press(screen.getByText('add'));
    fireEvent.press(screen.getByText('add'));

    await waitFor(() => expect(onSuccess).toHaveBeenCalled());
    await act(() => owner.sync());
    expect(countProducts(owner.context)).toBe(1);
  });

  test('shows a refusal as a toast', async () => {
    const shop = await createTestShop();
    await renderTestScreen(await shop.addCashierPhone(), AddProduct);

    fireEvent.press(screen.getByText('add'));

    expect(await screen.findByText(/You do not have access/)).toBeOnTheScreen();
  });
});
