import {getPosition} from '../../../domain/position';
import {
  derivePurchaseState,
  type PurchaseState,
} from '../../../domain/purchase-state';
import {GROUPS} from '../../../storage/record-groups';
import {TOTALS} from '../../../storage/totals';
import {defineReport, describeLines} from '../report-builder';
import type {ReportRow} from '../report.types';

export const purchasesReport = defineReport({
  id: 'purchases',
  permission: 'owner',
  async open({view}, {range, employeeId}, {t, language}) {
    const totals = (
      await view.readTotals(TOTALS.purchases, {range, employeeId})
    ).sumRows();
    const statusLabels = t('purchases:status', {returnObjects: true});
    const noSupplierLabel = t('rows.noSupplier');

    function createRow({
      purchase,
      status,
      paid,
      owed,
      cancellation,
    }: PurchaseState): ReportRow {
      return {
        id: purchase.id,
        link: {
          type: 'record',
          source: {...getPosition(purchase), group: 'purchases'},
        },
        style: cancellation ? 'excluded' : undefined,
        cells: {
          supplier: purchase.supplierName ?? noSupplierLabel,
          day: purchase.day,
          status: statusLabels[status],
          employee: purchase.employeeName,
          items: describeLines(purchase.lines, language),
          note: purchase.note,
          ...(!cancellation && {total: purchase.total, paid, owed}),
        },
      };
    }

    return {
      figures: [
        {id: 'total', type: 'money', value: totals.total},
        {id: 'owed', type: 'money', value: totals.owed},
        {id: 'purchaseCount', type: 'count', value: totals.purchaseCount},
      ],
      columns: [
        {id: 'supplier', type: 'text', placement: 'title'},
        {id: 'day', type: 'day', placement: 'subtitle'},
        {id: 'status', type: 'text', placement: 'subtitle'},
        {id: 'total', type: 'money', total: totals.total},
        {id: 'paid', type: 'money', total: totals.paid},
        {id: 'owed', type: 'money', total: totals.owed},
        {id: 'employee', type: 'text'},
        {id: 'items', type: 'text', placement: 'file'},
        {id: 'note', type: 'text', placement: 'file'},
      ],
      async readRows(request) {
        // Most employees never buy, and finding that out would scan every purchase.
        if (employeeId && totals.purchaseCount === 0) {
          return {rows: [], nextCursor: null};
        }
        const {rows, nextCursor} = await view.readPage(GROUPS.purchases, {
          ...request,
          range,
          filter: ({records}) =>
            records.some(
              record =>
                record.kind === 'purchase' &&
                (!employeeId || record.employeeId === employeeId),
            ),
        });
        const states = rows.flatMap(
          ({records}) => derivePurchaseState(records) ?? [],
        );
        return {rows: states.map(createRow), nextCursor};
      },
    };
  },
});
