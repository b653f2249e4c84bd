import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useDevices} from '../../context/devices.context';
import {useNotice} from '../../context/notice.context';
import type {PrinterSettings} from '../../models/printer-settings.model';
import {
  getPrinterSettings,
  updatePrinterSettings,
} from '../../services/printer-settings.service';
import {disconnectPrinter} from '../../services/printer.service';

const QUERY_KEY = ['printerSettings'];

/** This phone's printer settings. `saveSettings` shows its own failure. */
export function usePrinterSettings() {
  const devices = useDevices();
  const queryClient = useQueryClient();
  const {showError} = useNotice();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getPrinterSettings(devices),
  });

  async function saveSettings(changes: Partial<PrinterSettings>) {
    try {
      queryClient.setQueryData(
        QUERY_KEY,
        await updatePrinterSettings(devices, changes),
      );
      if ('printer' in changes) {
        await disconnectPrinter(devices);
      }
    } catch (error) {
      showError(error);
    }
  }

  return {query, saveSettings};
}
