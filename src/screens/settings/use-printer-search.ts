import {useQuery} from '@tanstack/react-query';
import {useDevices} from '../../context/devices.context';
import {useNotice} from '../../context/notice.context';
import {useOnForeground} from '../../hooks/use-on-foreground';
import {findPrinters} from '../../services/printer.service';

/** Searches on mount, and again after a visit to the system settings. */
export function usePrinterSearch() {
  const devices = useDevices();
  const {showError} = useNotice();
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['printerSearch'],
    queryFn: () => findPrinters(devices),
    gcTime: 0,
  });

  // Closing a system prompt also foregrounds the app, so an unconditional search
  // would repeat a prompt that the user has just declined.
  async function searchIfReady() {
    if ((await devices.printer.getBluetoothState()) === 'ready') {
      await refetch({cancelRefetch: false});
    }
  }
  useOnForeground(() => searchIfReady().catch(showError));

  return {
    printers: data?.status === 'found' ? data.printers : [],
    failure: data?.status === 'failed' ? data.reason : null,
    error,
    isSearching: isFetching,
    searchAgain: () => refetch(),
  };
}
