import type {PrintDocument} from '../../domain/print-document';
import {formatReceiptNumber} from '../../domain/receipt-number';
import type {SaleState} from '../../domain/sale-state';
import type {Language, Money} from '../../models/common.model';
import {sumBy} from '../../utils/collections';
import {getDebtStanding} from '../customer-list.service';
import {getCustomer} from '../customer.service';
import {listOpenDebts} from '../debt.service';
import {readSales} from '../sale-list.service';
import {getSettings} from '../settings.service';
import type {StoreContext} from '../store-context';
import {DocumentBuilder} from './document-builder';

/** A payment on a debt that was just taken. */
export interface TakenPayment {
  methodName: string;
  isCash: boolean;
  /** Change included. */
  tendered: Money;
  change: Money;
}

function addRepayment(
  builder: DocumentBuilder,
  {methodName, tendered, change}: TakenPayment,
  remainingDebt: Money,
): void {
  const {t} = builder;
  builder.addAmount(
    t('statement.previousDebt'),
    remainingDebt + tendered - change,
  );
  builder.addAmount(
    t('paper.payment', {method: methodName}),
    tendered,
    'strong',
  );
  if (change > 0) {
    builder.addAmount(t('paper.change'), change);
  }
  builder.addRule();
}

function addOpenDebt(
  builder: DocumentBuilder,
  {root, owed, paid, charge}: SaleState,
): void {
  const {t, format} = builder;
  const title =
    root.kind === 'sale' ? formatReceiptNumber(root) : t('paper.openingDebt');
  builder.addAmount(title, owed, 'strong');
  builder.addField(t('paper.date'), format.formatDay(root.day));
  if (root.dueDay) {
    builder.addField(t('paper.dueDate'), format.formatDay(root.dueDay));
  }
  if (paid > 0) {
    builder.addField(
      t('statement.paid'),
      t('statement.partOf', {
        part: format.formatMoney(paid),
        whole: format.formatMoney(charge),
      }),
    );
  }
  builder.addRule();
}

/** A customer's open debts, oldest first. With `repayment`, it is also that payment's receipt. */
export async function createStatement(
  context: StoreContext,
  customerId: string,
  language: Language,
  repayment?: TakenPayment,
): Promise<PrintDocument> {
  const debts = await readSales(
    context,
    await listOpenDebts(context, customerId),
  );
  const total = sumBy(debts, debt => debt.owed);
  const store = getSettings(context);
  const builder = new DocumentBuilder(context, language);
  const {t, format} = builder;
  builder.addStoreHeader(store);
  builder.addCenteredText(
    t(repayment ? 'statement.repaymentTitle' : 'statement.title'),
    'strong',
  );
  builder.addField(t('paper.date'), format.formatDateTime(context.clock.now()));
  builder.addField(t('paper.cashier'), context.userName);
  builder.addField(t('paper.customer'), getCustomer(context, customerId).name);
  builder.addRule();
  if (repayment) {
    addRepayment(builder, repayment, total);
  }
  debts.forEach(debt => addOpenDebt(builder, debt));
  builder.addAmount(t('statement.total'), total, 'title');
  builder.addRule();
  builder.addCenteredText(
    t(total > 0 ? 'paper.status.unpaid' : 'paper.status.paid'),
    'strong',
  );
  builder.addCenteredText(store.receiptFooter);
  return {blocks: builder.blocks};
}

/** A polite chat message with the customer's debt and its earliest due day. */
export function createReminderText(
  context: StoreContext,
  customerId: string,
  language: Language,
): string {
  const {t, format} = new DocumentBuilder(context, language);
  const customer = getCustomer(context, customerId);
  const {debt, dueDay} = getDebtStanding(context, customer);
  return [
    t('reminder.greeting', {name: customer.name}),
    t('reminder.debt', {
      store: getSettings(context).name,
      amount: format.formatMoney(debt),
    }),
    dueDay && t('reminder.dueDate', {day: format.formatDay(dueDay)}),
    t('reminder.closing'),
  ]
    .filter(Boolean)
    .join('\n');
}
