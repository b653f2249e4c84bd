import {mapPage} from '../../../storage/read-page';
import {readLedgerRows, readLedgerSummary} from '../../book-ledger.service';
import {defineReport} from '../report-builder';
import {createBookRowBuilder} from './book-row';

export const cashBookReport = defineReport({
  id: 'cashBook',
  permission: 'owner',
  filters: ['methodId', 'cashBookId'],
  async open(context, query, locale) {
    const {moneyIn, moneyOut, balances} = await readLedgerSummary(
      context,
      query,
    );
    const hasBalances = balances !== null;
    const createRow = createBookRowBuilder(context, locale);
    return {
      figures: [
        hasBalances && {
          id: 'closingBalance',
          type: 'money',
          value: balances.closing,
        },
        {id: 'moneyIn', type: 'money', value: moneyIn},
        {id: 'moneyOut', type: 'money', value: moneyOut},
        hasBalances && {
          id: 'openingBalance',
          type: 'money',
          value: balances.opening,
        },
      ],
      columns: [
        {id: 'description', type: 'text', placement: 'title'},
        {id: 'time', type: 'dateTime', placement: 'subtitle'},
        {id: 'cashBook', type: 'text', placement: 'subtitle'},
        {id: 'moneyIn', type: 'money', total: moneyIn, placement: 'file'},
        {id: 'moneyOut', type: 'money', total: moneyOut, placement: 'file'},
        {id: 'amount', type: 'money', total: moneyIn - moneyOut},
        hasBalances && {id: 'balance', type: 'money'},
        {id: 'type', type: 'text'},
        {id: 'method', type: 'text', placement: 'file'},
        {id: 'employee', type: 'text'},
      ],
      readRows: async request =>
        mapPage(await readLedgerRows(context, query, request), createRow),
    };
  },
});
