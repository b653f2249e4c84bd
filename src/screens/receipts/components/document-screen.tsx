import {useMemo, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ActionTile,
  Button,
  HardwareScannerInput,
  ScrollScreen,
  type Action,
} from '../../../components';
import {useDevices} from '../../../context/devices.context';
import type {PrintDocument} from '../../../domain/print-document';
import {useIsJustMounted} from '../../../hooks/use-is-just-mounted';
import {
  canShareAsImage,
  sendDocumentToWhatsApp,
  shareDocumentAsText,
} from '../../../services/share.service';
import {usePrinting, type Checkout} from '../use-printing';
import {DocumentPaper} from './document-paper';
import {PrintStatus} from './print-status';

interface DocumentScreenProps {
  document: PrintDocument;
  /** The shared image's name, without an extension. */
  fileName: string;
  /** The number that WhatsApp opens on. Without it, the user picks a chat. */
  phone?: string | null;
  /** Shown above the paper. */
  header?: ReactNode;
  /** The main button, under the print and share actions. */
  action?: Action;
  checkout?: Checkout;
  onScan?(code: string): unknown;
}

/** A whole screen: `document` on paper, with its print and share actions. */
export function DocumentScreen({
  document,
  fileName,
  phone,
  header,
  action,
  checkout,
  onScan,
}: DocumentScreenProps) {
  const {t} = useTranslation('receipts');
  const devices = useDevices();
  const printing = usePrinting(document, checkout);
  const isJustMounted = useIsJustMounted();
  const paperRef = useRef<View>(null);
  const fitsImage = useMemo(() => canShareAsImage(document), [document]);
  const shareImage = () =>
    devices.share.shareViewAsImage(paperRef, `${fileName}.png`);

  const footer = (
    <>
      <HardwareScannerInput onScan={onScan} />
      <PrintStatus printing={printing} />
      <View className="flex-row gap-2">
        {printing.isAvailable && (
          <ActionTile
            icon="print-outline"
            label={t('actions.print')}
            isBusy={printing.isPrinting}
            onPress={printing.print}
          />
        )}
        <ActionTile
          icon="logo-whatsapp"
          tone="positive"
          label={t('actions.whatsApp')}
          accessibilityLabel={t('actions.whatsAppLabel')}
          onPress={() => sendDocumentToWhatsApp(devices, document, phone)}
        />
        {fitsImage && (
          <ActionTile
            icon="image-outline"
            label={t('actions.image')}
            accessibilityLabel={t('actions.imageLabel')}
            onPress={shareImage}
          />
        )}
        <ActionTile
          icon="share-social-outline"
          label={t('actions.text')}
          accessibilityLabel={t('actions.textLabel')}
          onPress={() => shareDocumentAsText(devices, document)}
        />
      </View>
      {action && (
        <Button
          size="large"
          isDisabled={!!checkout && isJustMounted}
          {...action}
        />
      )}
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      {header}
      <DocumentPaper
        ref={paperRef}
        document={document}
        isCollapsible={!fitsImage}
      />
    </ScrollScreen>
  );
}
