import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../test/native/press-button';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {getBookBalance, saveCashBook} from '../../services/cash-book.service';
import {listCashEntries} from '../../services/cash-entry-list.service';
import {recordCashEntry} from '../../services/cash-entry.service';
import {getProfitAndLoss} from '../../services/profit.service';

const EXPENSE = {
  type: 'expense',
  category: 'Listrik',
  cashBookId: 'cash',
  amount: 25_000,
};

/** The cash book opens at 100,000 and has one expense of 25,000. */
async function createShopWithExpense() {
  const shop = await createTestShop();
  await saveCashBook(shop.owner.context, {openingBalance: 100_000}, 'cash');
  await recordCashEntry(shop.owner.context, EXPENSE);
  return shop;
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function selectOption(name) {
  await act(async () => fireEvent.press(screen.getByRole('radio', {name})));
}

function waitForText(testId, text) {
  return waitFor(() =>
    expect(screen.getByTestId(testId)).toHaveTextContent(text, {exact: false}),
  );
}

test("a new book's opening balance joins the total", async () => {
  await renderScreen((await createShopWithExpense()).owner, 'CashBooks');
  await pressButton('Add cash book');
  await fillField('Name', 'Brankas');
  await fillField('Opening balance', '1.000.000');

  await pressButton('Save');

  await waitForText('total-balance', 'Rp1.075.000');
});

test('a second book with the same name is refused', async () => {
  await renderScreen((await createShopWithExpense()).owner, 'CashBooks');
  await pressButton('Add cash book');
  await fillField('Name', 'bank');

  await pressButton('Save');

  expect(
    await screen.findByText('Another cash book has this name.'),
  ).toBeOnTheScreen();
});

test('a transfer into its own book is refused', async () => {
  await renderScreen((await createShopWithExpense()).owner, 'CashBooks');
  await pressButton('Transfer');
  await fillField('Amount', '5000');
  await pressButton(/^To/);
  await selectOption('Cash');

  await pressButton('Save');

  expect(
    await screen.findByText('Choose two different cash books.'),
  ).toBeOnTheScreen();
});

test("the owner's own money moves cash and not profit", async () => {
  const {owner} = await createShopWithExpense();
  await renderScreen(owner, 'CashBooks');
  await pressButton('Own money');
  await selectOption('Take out');
  await fillField('Amount', '5000');

  await pressButton('Save');

  await waitForText('total-balance', 'Rp70.000');
  expect(await getProfitAndLoss(owner.context)).toMatchObject({
    profit: -25_000,
  });
});

test('a book lists each entry with the balance after it', async () => {
  await renderScreen((await createShopWithExpense()).owner, 'CashBookDetail', {
    cashBookId: 'cash',
  });

  await waitForText('ledger-row', '-Rp25.000Rp75.000');
  await waitForText('opening-balance', 'Rp100.000');
});

describe('the entry form', () => {
  async function fillExpense(phone, category = 'Sewa') {
    await renderScreen(phone, 'CashEntryForm', {type: 'expense'});
    await fillField('Amount', '10.000');
    await fillField('Category', category);
  }

  test('keeps the spelling of a category that is in use', async () => {
    const {owner} = await createShopWithExpense();
    await fillExpense(owner, 'listrik');
    await screen.findByText('Listrik');

    await pressButton('Save');

    await screen.findByText('Expense saved.');
    expect(
      (await listCashEntries(owner.context, {category: 'Listrik'})).rows,
    ).toHaveLength(2);
  });

  test('records once on a double tap', async () => {
    const {owner} = await createShopWithExpense();
    await fillExpense(owner);
    const saveButton = screen.getByRole('button', {name: 'Save'});

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByText('Expense saved.');
    expect(getBookBalance(owner.context, 'cash')).toBe(65_000);
  });

  test('shows a cashier no balance', async () => {
    const shop = await createShopWithExpense();

    await fillExpense(await shop.addCashierPhone({grants: ['cashEntries']}));

    expect(screen.queryByText(/Balance/)).toBeNull();
  });
});

test('cancelling an entry says who did it, and restores the balance', async () => {
  const {owner} = await createShopWithExpense();
  await renderScreen(owner, 'CashEntries');
  await pressButton(/Listrik/);
  await pressButton('Cancel this entry');
  await pressButton('Entered twice');

  await pressButton('Cancel entry');

  expect(await screen.findByText(/^Cancelled by Owner/)).toBeOnTheScreen();
  expect(getBookBalance(owner.context, 'cash')).toBe(100_000);
});
