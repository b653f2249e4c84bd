import * as z from 'zod';
import {
  parsePercent,
  parseQuantity,
  type ParseResult,
} from '../../src/domain/parse-number';
import {CASH_ROUNDING_STEPS} from '../../src/models/settings.model';

/** Reads a JSON number through one of the app's own parsers. */
function createDecimalSchema(parse: (text: string) => ParseResult<number>) {
  return z.number().transform((value, context) => {
    const result = parse(String(value));
    if (result.ok) {
      return result.value;
    }
    context.addIssue(result.code);
    return z.NEVER;
  });
}

const quantity = createDecimalSchema(text =>
  parseQuantity(text, {allowNegative: true}),
);
const percent = createDecimalSchema(parsePercent);
const money = z.int();
const product = z.string();
const sale = z.string();
const components = z.record(product, quantity).optional();
const tender = {method: z.string(), amount: money};

const PHONE_NAMES = ['owner', 'owner2', 'cashier', 'cashier2'] as const;
export type PhoneName = (typeof PHONE_NAMES)[number];

function defineStep<const Name extends string, Shape extends z.ZodRawShape>(
  name: Name,
  shape: Shape,
) {
  return z.object({
    do: z.literal(name),
    at: z.string().transform(Date.parse).pipe(z.number()).optional(),
    phone: z.enum(PHONE_NAMES).default('owner'),
    ...shape,
  });
}

const stepSchema = z.discriminatedUnion('do', [
  defineStep('product', {
    product,
    price: money,
    cost: money.optional(),
    stock: quantity.optional(),
    components,
  }),
  defineStep('edit', {
    product,
    price: money.optional(),
    cost: money.optional(),
    components,
  }),
  defineStep('store', {taxRatePct: percent}),
  defineStep('sell', {
    sale,
    lines: z.array(
      z.object({
        product,
        qty: quantity,
        price: money.optional(),
        discount: money.default(0),
      }),
    ),
    discount: money.default(0),
    customer: z.string().optional(),
    pay: z.array(z.object(tender)).optional(),
  }),
  defineStep('pay', {sale, ...tender}),
  defineStep('repay', {customer: z.string(), ...tender}),
  defineStep('void', {sale}),
  defineStep('return', {
    sale,
    lines: z.array(z.object({product, qty: quantity})),
  }),
  defineStep('purchase', {
    lines: z.array(z.object({product, qty: quantity, unitCost: money})),
    date: z.iso.date().optional(),
    paid: z.boolean().optional(),
  }),
  defineStep('adjust', {product, qty: quantity}),
  defineStep('count', {product, qty: quantity}),
  defineStep('income', {amount: money}),
  defineStep('expense', {amount: money}),
  defineStep('offline', {}),
  defineStep('online', {}),
]);
export type Step = z.infer<typeof stepSchema>;
export type StepOf<Name extends Step['do']> = Extract<Step, {do: Name}>;

/** After parsing, quantities are in thousandths and `taxRatePct` is in basis points. */
export const scenarioSchema = z.object({
  store: z
    .object({
      taxRatePct: percent.default(0),
      utcOffset: z.number().default(7),
      taxIncluded: z.boolean().default(false),
      cashRounding: z.literal(CASH_ROUNDING_STEPS).default(0),
    })
    .prefault({}),
  steps: z.array(stepSchema),
});
export type Scenario = z.infer<typeof scenarioSchema>;
