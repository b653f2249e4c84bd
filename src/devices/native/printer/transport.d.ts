import type {PrinterTransport} from '../../printer-transport';

/** Bluetooth Classic on Android, Bluetooth Low Energy on iOS. */
export const transport: Omit<PrinterTransport, 'requiresSystemPairing'>;
