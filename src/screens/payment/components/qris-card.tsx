import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Amount, AppText} from '../../../components';
import type {QrisCode} from '../../../domain/qris';
import type {Money} from '../../../models/common.model';
import {QrCode} from './qr-code';

const MIN_CODE_SIZE = 200;
const MAX_CODE_SIZE = 300;
const CODE_HEIGHT_RATIO = 0.34;

/** The shop's code exactly as it was scanned. The customer types `amount` in their wallet. */
export function QrisCard({code, amount}: {code: QrisCode; amount?: Money}) {
  const {t} = useTranslation('till');
  const preferredSize = useWindowDimensions().height * CODE_HEIGHT_RATIO;
  return (
    <View
      testID="qris-card"
      className="items-center rounded-stat border border-hairline bg-paper p-3">
      <AppText variant="title" tone="onPaper" className="text-center">
        {code.merchantName}
      </AppText>
      <QrCode
        payload={code.payload}
        label={t('qris.codeLabel', {name: code.merchantName})}
        maxSize={Math.min(
          MAX_CODE_SIZE,
          Math.max(MIN_CODE_SIZE, preferredSize),
        )}
      />
      {amount === undefined ? (
        <AppText variant="label" tone="onPaper">
          {code.merchantCity}
        </AppText>
      ) : (
        <Amount value={amount} variant="display" tone="onPaper" />
      )}
    </View>
  );
}
