/** The index of a value of type `Value` in a `PageDictionary`. */
export type Shared<Value> = number & {readonly __value?: Value};

/** The values that the rows of one page have in common. Each is stored once, and parsed at its first use. */
export class PageDictionary {
  private indexesByText: Map<string, number> | undefined;
  private readonly values = new Map<number, unknown>();

  constructor(readonly texts: string[] = []) {}

  add<const Value extends object>(value: Value): Shared<Value> {
    const text = JSON.stringify(value);
    const indexes = (this.indexesByText ??= this.indexTexts());
    let index = indexes.get(text);
    if (index === undefined) {
      index = this.texts.push(text) - 1;
      indexes.set(text, index);
    }
    return index;
  }

  /** Every call returns the same object, so it must not be mutated. */
  get<Value>(index: Shared<Value>): Value {
    let value = this.values.get(index);
    if (value === undefined) {
      value = JSON.parse(this.texts[index] as string);
      this.values.set(index, value);
    }
    return value as Value;
  }

  private indexTexts(): Map<string, number> {
    const indexes = new Map<string, number>();
    this.texts.forEach((text, index) => indexes.set(text, index));
    return indexes;
  }
}
