import type {Money, Quantity} from '../models/common.model';
import type {Product} from '../models/product.model';
import type {Sale, SaleLine} from '../models/sale.model';
import {sumBy, type Lookup} from '../utils/collections';
import {calculateQuantityForAmount} from './arithmetic';
import {
  exceedsLineLimits,
  sumProductQuantities,
  type Cart,
  type CartItem,
  type CartLine,
} from './cart';
import {
  calculateLineAmount,
  calculateLineGross,
  calculateSaleAmounts,
  resolveDiscount,
} from './sale-totals';

type Products = Lookup<Product>;
type TaxSettings = Pick<Sale, 'taxRate' | 'taxIncluded'>;

/** What happened to a line's product after it was added. Only `unavailable` blocks the sale. */
export type CatalogueChange = 'repriced' | 'archived' | 'unavailable';

export interface PricedLine extends Omit<SaleLine, 'tracked' | 'components'> {
  cartLine: CartLine;
  hasQuantityPrice?: boolean;
  catalogueChange?: CatalogueChange;
}

export interface CartTotals extends Pick<
  Sale,
  'subtotal' | 'discount' | 'tax' | 'total'
> {
  lines: PricedLine[];
}

/** The unit that `item` is sold in, as the catalogue has it now. */
function findSaleUnit(
  item: CartItem,
  product: Product | undefined,
): Pick<SaleLine, 'unit' | 'unitFactor' | 'price'> | undefined {
  if (item.productId === null) {
    return {unit: item.unit, price: item.initialPrice};
  }
  if (item.unitFactor === undefined) {
    return product && {unit: product.unit, price: product.sellPrice};
  }
  const extraUnit = product?.extraUnits.find(({name}) => name === item.unit);
  return (
    extraUnit && {
      unit: extraUnit.name,
      unitFactor: extraUnit.factor,
      price: extraUnit.price,
    }
  );
}

function calculateQuantity(item: CartItem, price: Money): Quantity {
  if (item.fixedAmount === undefined) {
    return item.qty;
  }
  return price === 0 ? 0 : calculateQuantityForAmount(item.fixedAmount, price);
}

/** The price of the highest tier reached. An amount reaches a tier if it buys that much at the tier's price. */
function findQuantityPrice(
  item: CartItem,
  product: Product | undefined,
  pooledQty: Quantity,
): Money | undefined {
  if (!product || item.unitFactor !== undefined) {
    return undefined;
  }
  return product.quantityPrices
    .filter(
      ({minQty, price}) =>
        minQty <=
        (item.fixedAmount === undefined
          ? pooledQty
          : calculateQuantity(item, price)),
    )
    .sort((a, b) => b.minQty - a.minQty)[0]?.price;
}

function findCatalogueChange(
  item: CartItem,
  product: Product | undefined,
  unitPrice: Money,
): CatalogueChange | undefined {
  if (product?.archived) {
    return 'archived';
  }
  return unitPrice !== item.initialPrice && item.changedPrice === undefined
    ? 'repriced'
    : undefined;
}

function createUnavailableLine(cartLine: CartLine): PricedLine {
  const {productId, name, unit, qty} = cartLine;
  return {
    cartLine,
    productId,
    name,
    unit,
    qty,
    price: 0,
    discount: 0,
    catalogueChange: 'unavailable',
  };
}

function priceLine(
  cartLine: CartLine,
  product: Product | undefined,
  pooledQty: Quantity,
): PricedLine {
  const saleUnit = findSaleUnit(cartLine, product);
  if (!saleUnit) {
    return createUnavailableLine(cartLine);
  }
  const {unit, unitFactor} = saleUnit;
  const listPrice =
    findQuantityPrice(cartLine, product, pooledQty) ?? saleUnit.price;
  const price = cartLine.changedPrice ?? listPrice;
  const qty = calculateQuantity(cartLine, price);
  if (qty === 0 || exceedsLineLimits({qty, unitFactor}, price)) {
    return createUnavailableLine(cartLine);
  }
  const {productId, fixedAmount, note} = cartLine;
  return {
    cartLine,
    productId,
    name: product?.name ?? cartLine.name,
    unit,
    unitFactor,
    qty,
    price,
    listPrice: price === listPrice ? undefined : listPrice,
    fixedAmount,
    discount: resolveDiscount(
      cartLine.discount,
      calculateLineGross({qty, price, fixedAmount}),
    ),
    taxExempt: product?.taxExempt,
    note,
    hasQuantityPrice: price === listPrice && listPrice !== saleUnit.price,
    catalogueChange: findCatalogueChange(cartLine, product, saleUnit.price),
  };
}

/** A product's base-unit lines count together towards its quantity prices; packs and cartons do not. */
export function priceLines(
  lines: readonly CartLine[],
  products: Products,
): PricedLine[] {
  const pooledQuantities = sumProductQuantities(
    lines.filter(
      line => line.unitFactor === undefined && line.fixedAmount === undefined,
    ),
  );
  return lines.map(line =>
    line.productId === null
      ? priceLine(line, undefined, 0)
      : priceLine(
          line,
          products.get(line.productId),
          pooledQuantities.get(line.productId) ?? 0,
        ),
  );
}

export function calculateCartTotals(
  cart: Cart,
  products: Products,
  {taxRate, taxIncluded}: TaxSettings,
): CartTotals {
  const lines = priceLines(cart.lines, products);
  const discount = resolveDiscount(
    cart.discount,
    sumBy(lines, calculateLineAmount),
  );
  const {subtotal, tax, total} = calculateSaleAmounts({
    lines,
    discount,
    taxRate,
    taxIncluded,
  });
  return {lines, subtotal, discount, tax, total};
}
