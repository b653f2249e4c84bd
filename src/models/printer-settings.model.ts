import * as z from 'zod';

/** Kept on the phone and never synced. */
export const printerSettingsSchema = z.object({
  printer: z
    .object({address: z.string(), name: z.string()})
    .nullable()
    .default(null),
  /** In millimetres. */
  paperWidth: z.literal([58, 80]).default(58),
  // Most portable printers have neither a cutter nor a drawer port.
  autoCut: z.boolean().default(false),
  drawerKick: z.boolean().default(false),
  autoPrint: z.boolean().default(false),
});

export type PrinterSettings = z.infer<typeof printerSettingsSchema>;
