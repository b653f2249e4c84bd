import {mapPage} from '../../../storage/read-page';
import {TOTALS} from '../../../storage/totals';
import {readPaymentRows} from '../../book-ledger.service';
import {listPaymentMethods} from '../../payment-method.service';
import {defineReport} from '../report-builder';
import type {ReportFigure} from '../report.types';
import {createBookRowBuilder} from './book-row';

/** Payments and refunds on the day the money moved, under their corrected method. */
export const paymentsReport = defineReport({
  id: 'payments',
  permission: 'salesReports',
  filters: ['methodId'],
  initialDates: 'today',
  async open(context, query, locale) {
    const totals = await context.view.readTotals(TOTALS.payments, query);
    const {paid, refunded, paymentCount} = query.methodId
      ? totals.getRow(query.methodId)
      : totals.sumRows();
    const methodFigures = listPaymentMethods(context).flatMap<ReportFigure>(
      ({id, name}) => {
        const row = totals.getRow(id);
        return !query.methodId && row.paid + row.refunded > 0
          ? {
              id: `method:${id}`,
              label: name,
              type: 'money',
              value: row.paid - row.refunded,
            }
          : [];
      },
    );
    const createRow = createBookRowBuilder(context, locale);
    return {
      figures: [
        {id: 'received', type: 'money', value: paid - refunded},
        ...methodFigures,
        refunded > 0 && {id: 'refunded', type: 'money', value: refunded},
        {id: 'paymentCount', type: 'count', value: paymentCount},
      ],
      columns: [
        {id: 'description', type: 'text', placement: 'title'},
        {id: 'time', type: 'dateTime', placement: 'subtitle'},
        {id: 'method', type: 'text', placement: 'subtitle'},
        {id: 'amount', type: 'money', total: paid - refunded},
        {id: 'type', type: 'text'},
        {id: 'employee', type: 'text'},
      ],
      readRows: async request =>
        mapPage(await readPaymentRows(context, query, request), createRow),
    };
  },
});
