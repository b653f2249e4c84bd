import type {Share, TemporaryFile} from '../../devices/share';
import {assertPermission} from '../../domain/permissions';
import type {Language} from '../../models/common.model';
import {AppError} from '../../utils/app-error';
import {sumBy} from '../../utils/collections';
import {createTimeSlicer} from '../../utils/time-slicing';
import {getSettings} from '../settings.service';
import {writeTemporaryFile} from '../share.service';
import {BYTE_ORDER_MARK, formatCsvRows} from '../spreadsheet/csv';
import {getToday, type StoreContext} from '../store-context';
import {createCashSections} from './cash-sections';
import {createCatalogueSections} from './catalogue-sections';
import {createExportFormat} from './export-format';
import type {FileName} from './export-section';
import {createSalesSection} from './sales-section';
import {createStockSections} from './stock-sections';
import {ZipWriter} from './zip-writer';

export interface StoreExportOptions {
  language: Language;
  signal?: AbortSignal;
  /** `progress` rises from 0 to 1. */
  onProgress?(progress: number): void;
}

function createArchiveName(context: StoreContext): string {
  const nameWords =
    getSettings(context)
      .name.toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return `${['lacinota', ...nameWords, getToday(context)].join('-')}.zip`;
}

async function writeCsvFiles(
  context: StoreContext,
  writer: ZipWriter,
  {language, onProgress}: StoreExportOptions,
): Promise<void> {
  const format = createExportFormat(context, language);
  const sections = [
    ...createCatalogueSections(context, format),
    createSalesSection(context, format),
    ...createStockSections(context, format),
    ...createCashSections(context, format),
  ];
  const appendText = (name: FileName, text: string) =>
    writer.appendText(`${format.t(`export.files.${name}`)}.csv`, text);

  for (const {name, columnNames} of sections.flatMap(({files}) => files)) {
    const headers = columnNames.map(column =>
      format.t(`export.columns.${column}`),
    );
    await appendText(
      name,
      BYTE_ORDER_MARK + formatCsvRows([headers], language),
    );
  }

  const totalWeight = sumBy(sections, section => section.weight);
  let finishedWeight = 0;
  for (const {weight, writeFiles} of sections) {
    await writeFiles({
      appendRows: (name, rows) =>
        appendText(name, formatCsvRows(rows, language)),
      reportProgress: progress =>
        onProgress?.((finishedWeight + weight * progress) / totalWeight),
    });
    finishedWeight += weight;
  }
}

/**
 * Writes all of the store's data on this phone as a ZIP of CSV files. Rejects
 * once `options.signal` aborts. A rejected export leaves no file behind.
 */
export async function exportStore(
  context: StoreContext,
  share: Share,
  options: StoreExportOptions,
): Promise<TemporaryFile> {
  assertPermission(context.access, 'owner');
  await context.view.flush();
  const yieldIfBusy = createTimeSlicer();
  const writer = new ZipWriter(share, async () => {
    await yieldIfBusy();
    if (options.signal?.aborted) {
      throw new AppError('exportAborted', 'signal aborted the export');
    }
  });
  try {
    await writeCsvFiles(context, writer, options);
    return await writeTemporaryFile(
      share,
      {fileName: createArchiveName(context), mimeType: 'application/zip'},
      file => writer.writeArchive(file),
    );
  } finally {
    await writer.removeSpoolFiles();
  }
}
