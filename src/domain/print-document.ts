/** `title` is printed bold at double height; `strong` is bold. */
export type PrintEmphasis = 'strong' | 'title';

/** Wraps at word boundaries. A line feed in `text` starts a new line. */
export interface TextBlock {
  type: 'text';
  text: string;
  align: 'left' | 'center';
  emphasis?: PrintEmphasis;
}

/** A dashed line across the paper. */
export interface RuleBlock {
  type: 'rule';
}

/** `label` at the left and `amount` flush right. Only `label` wraps. */
export interface AmountBlock {
  type: 'amount';
  label: string;
  amount: string;
  emphasis?: PrintEmphasis;
}

/** `label` at the left and free text, such as a name, flush right. */
export interface FieldBlock {
  type: 'field';
  label: string;
  value: string;
}

/** `name`, then "`quantity` x `unitPrice`" with `amount` flush right. */
export interface ItemBlock {
  type: 'item';
  name: string;
  quantity: string;
  unitPrice: string;
  amount: string;
  /** Indented rows under the item, such as its discount. */
  adjustments?: {label: string; amount: string}[];
  note?: string;
}

export type PrintBlock =
  TextBlock | RuleBlock | AmountBlock | FieldBlock | ItemBlock;

/**
 * A receipt or summary whose strings are already translated and formatted.
 * One document feeds the screen, the shared image, the shared text and the
 * printer. A text block with blank text is left out.
 */
export interface PrintDocument {
  blocks: PrintBlock[];
}
