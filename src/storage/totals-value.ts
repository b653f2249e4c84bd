import {getOrInsert} from '../utils/collections';
import type {TotalsDefinition} from './definitions';
import {parseTotals, serializeTotals} from './totals-format';
import type {TotalsTable} from './totals-table';
import type {Serializable} from './transaction';

// A stored value alternates employee ids and their tables.

/** ASCII's unit separator, which JSON text never holds unescaped. */
const SEPARATOR = '\x1f';

/** Returns the table of `employeeId` in a stored value. */
export function findTableText(
  valueText: string | null | undefined,
  employeeId: string,
): string | undefined {
  const parts = valueText?.split(SEPARATOR) ?? [];
  const idIndex = parts.indexOf(employeeId);
  return idIndex === -1 ? undefined : parts[idIndex + 1];
}

/** The tables of totals under one storage key. Only those that change are parsed. */
export class TotalsValue implements Serializable {
  private readonly textsByEmployee = new Map<string, string | undefined>();
  private readonly tablesByEmployee = new Map<string, TotalsTable<string>>();

  constructor(
    private readonly totals: TotalsDefinition<string>,
    text: string | null,
  ) {
    const parts = text?.split(SEPARATOR) ?? [];
    for (let index = 0; index < parts.length; index += 2) {
      this.textsByEmployee.set(parts[index] as string, parts[index + 1]);
    }
  }

  getTable(employeeId: string): TotalsTable<string> {
    return getOrInsert(this.tablesByEmployee, employeeId, () =>
      parseTotals(this.totals, [this.textsByEmployee.get(employeeId)]),
    );
  }

  serialize(): string {
    this.tablesByEmployee.forEach((table, employeeId) =>
      this.textsByEmployee.set(employeeId, serializeTotals(this.totals, table)),
    );
    return Array.from(this.textsByEmployee).flat().join(SEPARATOR);
  }
}
