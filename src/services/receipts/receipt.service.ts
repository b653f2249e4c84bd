import type {PrintDocument} from '../../domain/print-document';
import {formatReceiptNumber} from '../../domain/receipt-number';
import type {SaleState} from '../../domain/sale-state';
import {
  getDisplayStatus,
  isTillPayment,
  listTimelineEntries,
  type TimelineEntry,
} from '../../domain/sale-timeline';
import {calculateChange, calculateLineGross} from '../../domain/sale-totals';
import type {Language} from '../../models/common.model';
import type {OpeningDebt, Sale} from '../../models/sale.model';
import {sumBy} from '../../utils/collections';
import {getSettings} from '../settings.service';
import type {StoreContext} from '../store-context';
import {DocumentBuilder} from './document-builder';

function addSaleFields(builder: DocumentBuilder, sale: Sale): void {
  const {t, format} = builder;
  builder.addField(t('paper.number'), formatReceiptNumber(sale));
  builder.addField(t('paper.date'), format.formatDateTime(sale.at));
  builder.addField(t('paper.cashier'), sale.employeeName);
  if (sale.customerName) {
    builder.addField(t('paper.customer'), sale.customerName);
  }
}

function addLines({blocks, t, format}: DocumentBuilder, sale: Sale): void {
  for (const line of sale.lines) {
    const isExempt = line.taxExempt && sale.taxRate > 0;
    blocks.push({
      type: 'item',
      name: line.name,
      quantity: format.formatQuantity(line.qty, line.unit),
      unitPrice: format.formatMoney(line.price),
      amount: format.formatMoney(calculateLineGross(line)),
      adjustments:
        line.discount > 0
          ? [
              {
                label: t('paper.discount'),
                amount: format.formatMoney(-line.discount),
              },
            ]
          : [],
      note: [line.note, isExempt && t('paper.taxExempt')]
        .filter(Boolean)
        .join('\n'),
    });
  }
}

function addTotals(builder: DocumentBuilder, sale: Sale): void {
  const {t, format} = builder;
  const taxLabel = `${sale.taxName || t('paper.tax')} ${format.formatPercent(sale.taxRate)}`;
  const hasAddedTax = sale.taxRate > 0 && !sale.taxIncluded;
  if (sale.discount > 0 || hasAddedTax) {
    builder.addAmount(t('paper.subtotal'), sale.subtotal);
  }
  if (sale.discount > 0) {
    builder.addAmount(t('paper.discount'), -sale.discount);
  }
  if (hasAddedTax) {
    builder.addAmount(taxLabel, sale.tax);
  }
  builder.addAmount(t('paper.total'), sale.total, 'title');
  if (sale.taxRate > 0 && sale.taxIncluded) {
    builder.addAmount(t('paper.taxIncluded', {tax: taxLabel}), sale.tax);
  }
  if (sale.rounding !== 0) {
    builder.addAmount(t('paper.rounding'), sale.rounding);
    builder.addAmount(
      t('paper.roundedTotal'),
      sale.total + sale.rounding,
      'strong',
    );
  }
}

/** Cash is shown as it was handed over, unless a correction says that it was not cash. */
function addTillPayments(
  builder: DocumentBuilder,
  sale: Sale,
  state: SaleState,
): void {
  const {t} = builder;
  const payments = state.payments.filter(payment =>
    isTillPayment(state, payment),
  );
  const lastCashPayment = payments
    .filter(({methodType}) => methodType === 'cash')
    .at(-1);
  const change = calculateChange(sale);
  for (const payment of payments) {
    builder.addAmount(
      payment.methodName,
      payment.amount + (payment === lastCashPayment ? change : 0),
    );
  }
  if (lastCashPayment && change > 0) {
    builder.addAmount(t('paper.change'), change);
  }
  const unpaid =
    sale.total + sale.rounding - sumBy(payments, ({amount}) => amount);
  if (unpaid > 0) {
    builder.addAmount(t('paper.payLater'), unpaid, 'strong');
  }
}

function addSale(builder: DocumentBuilder, sale: Sale, state: SaleState): void {
  addSaleFields(builder, sale);
  builder.addRule();
  addLines(builder, sale);
  builder.addRule();
  addTotals(builder, sale);
  addTillPayments(builder, sale, state);
}

function addOpeningDebt(builder: DocumentBuilder, debt: OpeningDebt): void {
  const {t, format} = builder;
  builder.addField(t('paper.date'), format.formatDateTime(debt.at));
  builder.addField(t('paper.customer'), debt.customerName);
  builder.addRule();
  builder.addAmount(t('paper.openingDebt'), debt.total, 'strong');
  builder.addText(debt.note);
}

function addLaterEntry(builder: DocumentBuilder, entry: TimelineEntry): void {
  const {t, format} = builder;
  switch (entry.type) {
    case 'payment':
    case 'refund':
      builder.addAmount(
        t(`paper.${entry.type}`, {method: entry.methodName}),
        entry.amount,
      );
      break;
    case 'return':
      for (const {saleLine, qty, revenue, tax} of entry.lines) {
        const quantity = format.formatQuantity(qty, saleLine.unit);
        builder.addAmount(
          `${t('paper.return')} ${quantity} ${saleLine.name}`,
          -(revenue + tax),
        );
      }
      if (entry.rounding !== 0) {
        builder.addAmount(t('paper.rounding'), -entry.rounding);
      }
      break;
    case 'void':
      builder.addText(`${t('paper.void')}: ${entry.reason}`);
      break;
    case 'writeOff':
      builder.addAmount(t('paper.writeOff'), -entry.amount);
      break;
    case 'writeOffReversal':
      builder.addAmount(t('paper.writeOffReversal'), entry.amount);
      break;
  }
}

function addLaterEntries(builder: DocumentBuilder, state: SaleState): void {
  const {t, format} = builder;
  const entries = listTimelineEntries(state).filter(
    entry => !isTillPayment(state, entry),
  );
  if (entries.length === 0) {
    return;
  }
  builder.addRule();
  let previousTime = '';
  for (const entry of entries) {
    const time = format.formatDateTime(entry.at);
    if (time !== previousTime) {
      builder.addText(time, 'strong');
      previousTime = time;
    }
    addLaterEntry(builder, entry);
  }
  if (state.owed > 0) {
    builder.addAmount(t('paper.balanceDue'), state.owed, 'strong');
  }
  if (state.refundDue > 0) {
    builder.addAmount(t('paper.refundDue'), state.refundDue, 'strong');
  }
}

/**
 * The sale as it was rung up, followed by what happened to it since. The
 * screen, the shared image, the shared text and the printer all take this.
 */
export function createReceipt(
  context: StoreContext,
  state: SaleState,
  language: Language,
): PrintDocument {
  const {root} = state;
  const builder = new DocumentBuilder(context, language);
  const {t, format} = builder;
  const store = root.kind === 'sale' ? root.store : getSettings(context);
  const statusText = t(`paper.status.${getDisplayStatus(state)}`);
  builder.addStoreHeader(store);
  if (state.voidRecord) {
    builder.addCenteredText(statusText, 'title');
    builder.addRule();
  }
  if (root.kind === 'sale') {
    addSale(builder, root, state);
  } else {
    addOpeningDebt(builder, root);
  }
  if (root.dueDay) {
    builder.addField(t('paper.dueDate'), format.formatDay(root.dueDay));
  }
  if (root.kind === 'sale' && root.customerBalance) {
    builder.addRule();
    builder.addAmount(
      t('paper.customerBalance', {day: format.formatDay(root.day, 'd MMM')}),
      root.customerBalance,
    );
  }
  addLaterEntries(builder, state);
  builder.addRule();
  builder.addCenteredText(statusText, 'strong');
  builder.addCenteredText(store.receiptFooter);
  return {blocks: builder.blocks};
}

/** The receipt's rows from the subtotal to the rounding, for the sale's detail. */
export function listTotalRows(
  context: StoreContext,
  sale: Sale,
  language: Language,
) {
  const builder = new DocumentBuilder(context, language);
  addTotals(builder, sale);
  return builder.blocks.filter(block => block.type === 'amount');
}
