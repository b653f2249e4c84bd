import {act, fireEvent, screen} from '@testing-library/react-native';
import {readOutboxRecords} from '../support/local-shop';
import {createTillProducts} from '../support/till-products';
import {createTestShop} from './render-app';

/** A test shop that has the till's sample products. */
export async function createTillShop() {
  const shop = await createTestShop();
  const productIds = await createTillProducts(shop.owner.context);
  await shop.owner.push();
  return {...shop, productIds};
}

/** Types `code` and Enter into the scanner input, which keeps the text of earlier scans. */
export function createScanner() {
  let text = '';
  return async (code: string) => {
    text += code;
    const input = screen.getByTestId('hardware-scanner-input', {
      includeHiddenElements: true,
    });
    await act(async () =>
      fireEvent(input, 'submitEditing', {nativeEvent: {text}}),
    );
  };
}

export async function readUnsentSales(phone) {
  return (await readOutboxRecords(phone.context)).filter(
    record => record.kind === 'sale',
  );
}
