import {TABLES} from '../../storage/tables';
import {getUnitCost} from '../product.service';
import {getAvailableStock} from '../stock-level.service';
import type {StoreContext} from '../store-context';
import type {ExportFormat} from './export-format';
import {
  createTableReader,
  defineSection,
  type ExportSection,
} from './export-section';

function createProductSection(
  context: StoreContext,
  format: ExportFormat,
): ExportSection {
  const {toMoney, toQuantity, toYesNo} = format;
  return defineSection(
    createTableReader(context, TABLES.products),
    defineFile => [
      defineFile('products', product => [product]).withColumns({
        id: product => product.id,
        name: product => product.name,
        sku: product => product.sku,
        barcode: product => product.barcode,
        category: product => product.category,
        unit: product => product.unit,
        price: product => toMoney(product.sellPrice),
        cost: product => toMoney(getUnitCost(context, product)),
        stock: product =>
          product.trackStock
            ? toQuantity(getAvailableStock(context, product)?.qty)
            : null,
        minStock: product => toQuantity(product.minStock),
        taxExempt: product => toYesNo(product.taxExempt),
        archived: product => toYesNo(product.archived),
      }),
      defineFile('bundleComponents', ({id, components}) =>
        components.map(component => ({productId: id, component})),
      ).withColumns({
        ...format.productColumns,
        component: ({component}) => format.getProductName(component.productId),
        quantity: ({component}) => toQuantity(component.qty),
      }),
      defineFile('productUnits', ({id, extraUnits}) =>
        extraUnits.map(unit => ({productId: id, unit})),
      ).withColumns({
        ...format.productColumns,
        unit: ({unit}) => unit.name,
        baseUnits: ({unit}) => toQuantity(unit.factor),
        price: ({unit}) => toMoney(unit.price),
        barcode: ({unit}) => unit.barcode,
      }),
      defineFile('quantityPrices', ({id, quantityPrices}) =>
        quantityPrices.map(tier => ({productId: id, tier})),
      ).withColumns({
        ...format.productColumns,
        minQuantity: ({tier}) => toQuantity(tier.minQty),
        price: ({tier}) => toMoney(tier.price),
      }),
    ],
  );
}

/** The store's settings, products and contacts as they are now. */
export function createCatalogueSections(
  context: StoreContext,
  format: ExportFormat,
): ExportSection[] {
  const {t, toMoney, toYesNo} = format;
  const customerDebts = context.view.getTable(TABLES.customerDebts);
  const supplierDebts = context.view.getTable(TABLES.supplierDebts);
  return [
    defineSection(createTableReader(context, TABLES.settings), defineFile => [
      defineFile('store', settings => [settings]).withColumns({
        name: settings => settings.name,
        address: settings => settings.address,
        phone: settings => settings.phone,
        receiptFooter: settings => settings.receiptFooter,
        currency: settings => settings.currency,
        taxName: settings => settings.taxName,
        taxRate: settings => format.toPercent(settings.taxRate),
        taxIncluded: settings => toYesNo(settings.taxIncluded),
        rounding: settings => toMoney(settings.cashRounding),
      }),
    ]),
    defineSection(
      createTableReader(context, TABLES.paymentMethods),
      defineFile => [
        defineFile('paymentMethods', method => [method]).withColumns({
          name: method => method.name,
          type: method => t(`settings:methods.types.${method.type}`),
          cashBook: method => format.getBookName(method.cashBookId),
          active: method => toYesNo(method.active),
        }),
      ],
    ),
    createProductSection(context, format),
    defineSection(createTableReader(context, TABLES.customers), defineFile => [
      defineFile('customers', customer => [customer]).withColumns({
        id: customer => customer.id,
        name: customer => customer.name,
        phone: customer => customer.phone,
        note: customer => customer.note,
        creditLimit: customer => toMoney(customer.creditLimit),
        owed: customer => toMoney(customerDebts.get(customer.id) ?? 0),
        archived: customer => toYesNo(customer.archived),
      }),
    ]),
    defineSection(createTableReader(context, TABLES.suppliers), defineFile => [
      defineFile('suppliers', supplier => [supplier]).withColumns({
        name: supplier => supplier.name,
        phone: supplier => supplier.phone,
        address: supplier => supplier.address,
        owed: supplier => toMoney(supplierDebts.get(supplier.id) ?? 0),
        archived: supplier => toYesNo(supplier.archived),
      }),
    ]),
    defineSection(createTableReader(context, TABLES.employees), defineFile => [
      defineFile('employees', employee => [employee]).withColumns({
        name: employee => employee.name,
        lastRecordDate: employee => format.toDate(employee.lastRecordAt),
      }),
    ]),
  ];
}
