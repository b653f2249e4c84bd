import type {importMessages as indonesian} from '../id/import';

export const importMessages: typeof indonesian = {
  title: 'Import Products',
  picker: {
    choose: 'Choose a file',
    hint: 'Excel (.xlsx, .xls) or CSV, up to {{maxRowCount}} products',
    reading: 'Reading the file…',
    change: 'Change',
    changeLabel: 'Change file',
    intro:
      'Use your price list as it is, or an export from another cashier app. It only needs a name and a sell price column. You check it before anything is saved.',
  },
  files: {
    title: 'No file yet?',
    template: 'Save a template',
    templateHint: 'An empty Excel file to fill in',
    templateName: 'product-template',
    export: 'Export your products',
    exportHint: 'Change many prices in Excel, then import again',
    exportName: 'products-{{day}}',
    sheetName: 'Products',
    yes: 'Yes',
    no: 'No',
    partsTitle: 'Save {{fileCount}} files',
    partsHint: 'Save each file, then import them one by one.',
    part: 'File {{number}}',
    partRange: 'Products {{first}} to {{last}}',
    partShared: 'Shared',
  },
  tooManyRows: {
    title: 'This list is too long',
    split: 'Save as files of {{maxRowCount}}',
  },
  fields: {
    name: 'Product name',
    sellPrice: 'Sell price',
    costPrice: 'Cost',
    stockQty: 'Stock',
    minStock: 'Minimum stock',
    sku: 'SKU',
    barcode: 'Barcode',
    category: 'Category',
    unit: 'Unit',
    trackStock: 'Track stock',
    variant: 'Variant',
    variant2: 'Variant 2',
    variant3: 'Variant 3',
  },
  columns: {
    title: 'Columns',
    sheet: 'Sheet',
    sheetHint: 'This file has several sheets. Import them one by one.',
    edit: 'Change columns',
    editHint: 'Choose the file’s column for each field.',
    none: 'Not imported',
    byUnit: 'By each row’s unit',
    byUnitHint: 'A row sold by kg takes the kg price column, and so on',
    unnamed: 'Column {{letter}}',
    named: '{{header}} ({{letter}})',
    question: 'Which column should be used?',
    questionHint:
      'The heading was not recognised, or several columns fit. Choose below.',
  },
  numbers: {
    title: 'How numbers are read',
    question: '{{field}}: “{{example}}” is read as',
  },
  existing: {
    title: 'Products you already have',
    updateStock: 'Replace their stock with the file’s',
    updateStockHint:
      'Recorded as a stock count now. Sales since the file was made are not deducted.',
    updateCost: 'Replace their cost with the file’s',
    updateCostHint: 'Applies from now on. Past profit stays the same.',
  },
  rows: {
    title: 'Preview',
    number: 'Row {{rowNumber}}',
    unnamed: '(no name)',
    filter: '{{label}} ({{rowCount}})',
    value: '{{field}} {{value}}',
    change: '{{field}}: {{before}} → {{after}}',
    restored: 'Restored from the archive',
    lowPrices_one:
      '{{count}} product has a price of 0 or nearly 0. Check the sell price column.',
    lowPrices_other:
      '{{count}} products have a price of 0 or nearly 0. Check the sell price column.',
    totalsSkipped: 'Rows of totals left out: {{rowNumbers}}.',
    empty: 'No products in these columns',
    emptyHint: 'Change the columns, or choose another file.',
  },
  status: {
    all: 'All',
    new: 'New',
    update: 'Update',
    unchanged: 'Unchanged',
    invalid: 'Has errors',
    warning: 'To check',
  },
  submit: {
    label_one: 'Import {{count}} product',
    label_other: 'Import {{count}} products',
    nothing: 'Nothing to import',
    skipped_one: '{{count}} row with errors will be skipped.',
    skipped_other: '{{count}} rows with errors will be skipped.',
    offline:
      'No connection. Your preview is kept; import when you are back online.',
  },
  summary: {
    title: 'Import finished',
    created: 'New products',
    updated: 'Products updated',
    skipped: 'Rows skipped',
    skippedTitle: 'Rows to correct',
    skippedHint:
      'Correct these rows and import the file again. Products already imported are not doubled.',
    importAnother: 'Import another file',
  },
  problems: {
    required: '{{field}} is empty.',
    tooLong: '{{field}} is longer than {{maxLength}} characters.',
    numberInvalid: '{{field}} “{{value}}” cannot be read as a number.',
    numberNegative: '{{field}} “{{value}}” is less than 0.',
    numberTooPrecise: '{{field}} “{{value}}” has too many decimals.',
    numberTooLarge: '{{field}} “{{value}}” is too large.',
    otherCurrency: '{{field}} “{{value}}” is not in this store’s currency.',
    thousandsLost:
      '{{field}} “{{value}}” seems to have lost its thousands. Write it in full with no dot, such as 15000.',
    codeDigitsLost:
      '{{field}} “{{value}}” was shortened by Excel. Format the column as Text and type it again.',
    flagInvalid: '{{field}} “{{value}}” must be Yes or No.',
    formulaError: '{{field}} holds a formula with no result.',
    skuRepeated: 'SKU “{{value}}” is already on row {{rowNumber}}.',
    extraCells:
      'The row has more cells than the headings. Put quotes around a name or price that contains a comma.',
    rounded: '{{field}} “{{value}}” is rounded.',
    priceVeryLow: '{{field}} is only {{value}}. Check that this is right.',
  },
  errors: {
    importFileTooLarge:
      'The file is over {{maxMegabytes}} MB. Remove pictures and other sheets, or save it as CSV.',
    importUnpacksTooLarge:
      'The file unpacks to over {{maxMegabytes}} MB. Copy the list to a new file, or save it as CSV.',
    importFileBroken:
      'The file is damaged or incomplete. Download it again, or save it again from Excel.',
    importFileUnsupported:
      'This is not an Excel or CSV file. Save the list as .xlsx, .xls or .csv.',
    importFileEncrypted:
      'The file is locked with a password. Save a copy without one.',
    importFileEmpty: 'There are no product rows in this file.',
    importFileUnreadable:
      'The file could not be opened. Download it to the phone, then choose it again.',
    importQuoteUnclosed:
      'A quotation mark on row {{rowNumber}} is not closed properly. Correct it and choose the file again.',
    importTooManyRows:
      'The file has {{rowCount}} product rows. One import takes at most {{maxRowCount}}, so nothing was imported.',
    importProductsUnsent:
      'Product changes on this phone have not been sent yet. Send them first, so that no product is doubled.',
    importNothingToExport: 'This store has no products to export yet.',
  },
};
