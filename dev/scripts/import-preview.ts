import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {createTooManyRowsError} from '../../src/domain/import/import-errors';
import {
  createDraft,
  previewDraft,
} from '../../src/domain/import/import-preview';
import {i18n} from '../../src/locales';
import {getErrorMessage} from '../../src/locales/error-message';
import {CURRENCIES} from '../../src/models/common.model';
import {describeProblems} from '../../src/services/import/describe-problems';
import {toQuantityCell} from '../../src/services/spreadsheet/number-cells';
import {AppError} from '../../src/utils/app-error';

const LANGUAGE = 'en';
const USAGE = `Usage: npm run -s import:preview -- [--currency ${CURRENCIES.join('|')}] FILE`;

const t = i18n.getFixedT(LANGUAGE, 'import');

function parseArguments() {
  const {values, positionals} = parseArgs({
    options: {currency: {type: 'string', default: 'IDR'}},
    allowPositionals: true,
  });
  const [path, ...extraPaths] = positionals;
  const currency = CURRENCIES.find(
    code => code === values.currency.toUpperCase(),
  );
  if (!path || extraPaths.length > 0 || !currency) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project root, and records the caller's directory.
  return {path: resolve(process.env.INIT_CWD ?? '', path), currency};
}

async function previewFile() {
  const {path, currency} = parseArguments();
  const draft = await createDraft(await readFile(path), currency);
  const preview = previewDraft(draft, []);
  if (preview.status === 'tooManyRows') {
    throw createTooManyRowsError(preview.rowCount);
  }
  if (preview.status === 'needsColumns') {
    const fields = preview.fields.map(field => t(`fields.${field}`)).join(', ');
    const headers = draft.table.headers.filter(Boolean).join(', ') || 'none';
    return {refused: `Choose the column for: ${fields}. Headers: ${headers}.`};
  }
  return {
    products: preview.plan
      .filter(({status}) => status !== 'invalid')
      .map(({rowNumber, values}) => ({
        row: rowNumber,
        name: values.name,
        sellPrice: values.sellPrice,
        costPrice: values.costPrice ?? null,
        sku: values.sku ?? null,
        barcode: values.barcode ?? null,
        stockQty:
          values.stockQty === undefined
            ? null
            : toQuantityCell(values.stockQty),
      })),
    errors: preview.plan
      .filter(({status}) => status === 'invalid')
      .map(({rowNumber, errors}) => ({
        row: rowNumber,
        message: describeProblems(errors, t),
      })),
  };
}

previewFile()
  .catch((error: Error) => ({
    refused:
      error instanceof AppError
        ? getErrorMessage(error, LANGUAGE)
        : error.message,
  }))
  .then(result => console.log(JSON.stringify(result)));
