import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useDevices} from '../../context/devices.context';
import {useNotice} from '../../context/notice.context';
import type {PrintDocument} from '../../domain/print-document';
import {getPrinterSettings} from '../../services/printer-settings.service';
import {
  canPrint,
  openCashDrawer,
  printAfterSale,
  printDocument,
  type PrintResult,
} from '../../services/printer.service';

/** Money that was taken just before the document was shown. */
export interface Checkout {
  isCash: boolean;
}

interface PrintJob {
  kind: 'print' | 'drawer';
  /** Undefined while the job runs; null if there was nothing to send. */
  result?: PrintResult | null;
}

export type Printing = ReturnType<typeof usePrinting>;

/** With `checkout`, auto-print and the cash drawer run once. `print` never opens the drawer. */
export function usePrinting(document: PrintDocument, checkout?: Checkout) {
  const devices = useDevices();
  const {showError} = useNotice();
  const [isAvailable, setIsAvailable] = useState(false);
  const [job, setJob] = useState<PrintJob>();
  const isCheckoutHandledRef = useRef(false);

  const refreshAvailability = useCallback(() => {
    canPrint(devices).then(setIsAvailable, showError);
  }, [devices, showError]);
  useFocusEffect(refreshAvailability);

  const trackJob = useCallback(
    async (
      kind: PrintJob['kind'],
      pendingResult: Promise<PrintResult | null>,
    ) => {
      setJob({kind});
      setJob({kind, result: await pendingResult});
      refreshAvailability();
    },
    [refreshAvailability],
  );

  useEffect(() => {
    if (!checkout || isCheckoutHandledRef.current) {
      return;
    }
    isCheckoutHandledRef.current = true;
    getPrinterSettings(devices)
      .then(({autoPrint}) =>
        trackJob(
          autoPrint ? 'print' : 'drawer',
          printAfterSale(devices, document, {isCashSale: checkout.isCash}),
        ),
      )
      .catch(showError);
  }, [checkout, devices, document, showError, trackJob]);

  const print = () => trackJob('print', printDocument(devices, document));
  const openDrawer = () => trackJob('drawer', openCashDrawer(devices));
  return {
    isAvailable,
    isPrinting: job?.kind === 'print' && job.result === undefined,
    job,
    print,
    retry: job?.kind === 'drawer' ? openDrawer : print,
  };
}
