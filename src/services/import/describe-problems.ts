import type {TFunction} from 'i18next';
import type {RowProblem} from '../../models/import.model';

/** Returns one sentence per problem, in the language of `t`. */
export function describeProblems(
  problems: readonly RowProblem[],
  t: TFunction<'import'>,
): string {
  return problems
    .map(({code, field, params}) =>
      t(`problems.${code}`, {
        replace: {...params, field: field && t(`fields.${field}`)},
      }),
    )
    .join(' ');
}
