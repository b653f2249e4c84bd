import {expect, type Locator} from '@playwright/test';
import type {ReportId} from '../../../src/services/reports/report.types';
import type {BrowserPhone} from './browser-phone';

export async function openReport(
  phone: BrowserPhone,
  reportId: ReportId,
): Promise<void> {
  await phone.openTab('Reports');
  await phone.page.getByTestId(`report-${reportId}`).click();
  await expect(phone.getButton('Share as CSV')).toBeVisible();
}

/** The value of a figure above the topmost report's table. */
export function getFigure(phone: BrowserPhone, figureId: string): Locator {
  return phone.page
    .getByTestId(`figure-${figureId}`)
    .last()
    .locator('> *')
    .last();
}

export function getReportRows(phone: BrowserPhone): Locator {
  return phone.page.getByTestId('report-table').last().getByRole('button');
}
