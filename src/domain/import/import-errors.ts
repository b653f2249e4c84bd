import {IMPORT_LIMITS, MEGABYTE} from '../../models/import.model';
import {AppError} from '../../utils/app-error';

export function createFileTooLargeError(byteCount: number): AppError {
  return new AppError(
    'importFileTooLarge',
    `byteCount=${byteCount} exceeds ${IMPORT_LIMITS.fileBytes}`,
    {maxMegabytes: IMPORT_LIMITS.fileBytes / MEGABYTE},
  );
}

export function createTooManyRowsError(rowCount: number): AppError {
  return new AppError(
    'importTooManyRows',
    `rowCount=${rowCount} exceeds ${IMPORT_LIMITS.rowCount}`,
    {rowCount, maxRowCount: IMPORT_LIMITS.rowCount},
  );
}
