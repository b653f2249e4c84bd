import {parseQris, type QrisCode} from '../domain/qris';
import {AppError} from '../utils/app-error';
import {getSettings, updateSettings} from './settings.service';
import type {StoreContext} from './store-context';

export function getQrisCode(context: StoreContext): QrisCode | null {
  const result = parseQris(getSettings(context).qrisPayload ?? '');
  return result.ok ? result.value : null;
}

export async function saveQrisCode(
  context: StoreContext,
  scannedText: string,
): Promise<void> {
  const result = parseQris(scannedText);
  if (!result.ok) {
    throw new AppError(
      result.code,
      `scannedText is not a static QRIS payload: ${result.code}`,
    );
  }
  await updateSettings(context, {qrisPayload: result.value.payload});
}

export function removeQrisCode(context: StoreContext): Promise<void> {
  return updateSettings(context, {qrisPayload: null});
}
