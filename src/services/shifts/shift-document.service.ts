import type {TFunction} from 'i18next';
import type {PrintDocument} from '../../domain/print-document';
import {
  findReplacedCount,
  getDrawerResult,
  sumCashCount,
} from '../../domain/shift-state';
import {i18n} from '../../locales';
import type {Language} from '../../models/common.model';
import {
  CASH_FIGURES,
  NON_CASH_FIGURES,
  type ShiftClose,
  type ShiftFigures,
} from '../../models/shift.model';
import {DocumentBuilder} from '../receipts/document-builder';
import {getSettings} from '../settings.service';
import type {StoreContext} from '../store-context';
import type {ShiftSummary} from './shift-summary.service';

type Translate = TFunction<'shifts'>;

function addHeading(
  builder: DocumentBuilder,
  t: Translate,
  {opening, firstClosing}: ShiftSummary,
): void {
  const {formatDateTime} = builder.format;
  builder.addCenteredText(t('paper.title'), 'strong');
  builder.addField(t('fields.employee'), opening.employeeName);
  builder.addField(t('fields.device'), opening.deviceCode);
  builder.addField(t('fields.openedAt'), formatDateTime(opening.at));
  builder.addField(
    t('fields.closedAt'),
    firstClosing ? formatDateTime(firstClosing.closedAt) : t('status.open'),
  );
  if (firstClosing && firstClosing.employeeId !== opening.employeeId) {
    builder.addField(t('fields.closedBy'), firstClosing.employeeName);
  }
  builder.addRule();
}

function addCashFlow(
  builder: DocumentBuilder,
  t: Translate,
  {opening, movements, totals}: ShiftSummary,
): void {
  builder.addAmount(t('fields.openingFloat'), opening.openingFloat);
  for (const name of CASH_FIGURES) {
    if (totals?.figures[name]) {
      builder.addAmount(t(`fields.${name}`), totals.figures[name]);
    }
  }
  for (const {amount, note} of movements) {
    const direction = t(amount > 0 ? 'fields.cashIn' : 'fields.cashOut');
    builder.addAmount(`${direction}: ${note}`, amount);
  }
  builder.addRule();
}

function addResult(
  builder: DocumentBuilder,
  t: Translate,
  summary: ShiftSummary,
): void {
  const {closing, totals} = summary;
  if (!totals) {
    return;
  }
  const {expected, difference} = totals;
  builder.addAmount(t('fields.expected'), expected, 'strong');
  if (closing && difference !== null) {
    const result = t(`status.${getDrawerResult(difference)}`);
    builder.addAmount(t('fields.counted'), closing.counted, 'strong');
    builder.addAmount(t('paper.difference', {result}), difference, 'strong');
    if (closing.expected !== expected) {
      builder.addAmount(t('fields.expectedAtClose'), closing.expected);
    }
    const replacedCount = findReplacedCount(summary);
    if (replacedCount !== undefined) {
      builder.addAmount(t('fields.firstCount'), replacedCount);
    }
    builder.addText(closing.note && `${t('fields.note')}: ${closing.note}`);
  }
  builder.addRule();
}

function addCount(
  builder: DocumentBuilder,
  t: Translate,
  {denominations, counted}: ShiftClose,
): void {
  for (const {value, count} of denominations) {
    const label = `${count} x ${builder.format.formatMoney(value)}`;
    builder.addAmount(label, count * value);
  }
  const otherAmount = counted - sumCashCount({denominations});
  if (otherAmount !== 0) {
    builder.addAmount(t('count.otherAmount'), otherAmount);
  }
  builder.addRule();
}

function addSales(
  builder: DocumentBuilder,
  t: Translate,
  figures: ShiftFigures,
): void {
  builder.addAmount(
    `${t('fields.salesTotal')} (${figures.saleCount})`,
    figures.salesTotal,
  );
  for (const name of NON_CASH_FIGURES) {
    if (figures[name] !== 0) {
      builder.addAmount(t(`fields.${name}`), figures[name]);
    }
  }
  builder.addAmount(t('fields.discount'), figures.discount);
  builder.addAmount(
    `${t('fields.priceChange')} (${figures.priceChangeCount})`,
    figures.priceChange,
  );
  builder.addAmount(
    `${t('fields.returned')} (${figures.returnCount})`,
    figures.returned,
  );
}

export function createShiftDocument(
  context: StoreContext,
  summary: ShiftSummary,
  language: Language,
): PrintDocument {
  const builder = new DocumentBuilder(context, language);
  const t = i18n.getFixedT(language, 'shifts');
  builder.addStoreHeader(getSettings(context));
  addHeading(builder, t, summary);
  addCashFlow(builder, t, summary);
  addResult(builder, t, summary);
  if (summary.closing) {
    addCount(builder, t, summary.closing);
  }
  if (summary.totals) {
    addSales(builder, t, summary.totals.figures);
  }
  return {blocks: builder.blocks};
}
