import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  Badge,
  Button,
  Card,
  Divider,
  SummaryRow,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useStoreContext} from '../../../context/store.context';
import {calculateLineAmount} from '../../../domain/sale-totals';
import type {Quantity} from '../../../models/common.model';
import type {Sale, SaleLine} from '../../../models/sale.model';
import {listTotalRows} from '../../../services/receipts/receipt.service';

const COLLAPSED_LINE_COUNT = 20;

interface LineRowProps {
  line: SaleLine;
  employeeName: string;
  returnedQty: Quantity;
}

function LineRow({line, employeeName: name, returnedQty}: LineRowProps) {
  const {t} = useTranslation('sales');
  const {formatMoney, formatQuantity} = useFormat();
  const details = [
    `${formatQuantity(line.qty, line.unit)} × ${formatMoney(line.price)}`,
    line.unitFactor &&
      t('detail.unitContent', {
        quantity: formatQuantity(line.unitFactor),
        unit: line.unit,
      }),
    line.fixedAmount && t('detail.soldByAmount'),
  ];
  return (
    <View accessible className="gap-1">
      <View className="flex-row gap-3">
        <AppText variant="rowTitle" className="flex-1">
          {line.name}
        </AppText>
        <Amount value={calculateLineAmount(line)} className="max-w-[60%]" />
      </View>
      <AppText variant="caption" tone="muted">
        {details.filter(Boolean).join(' · ')}
      </AppText>
      {!!line.note && <AppText variant="caption">{line.note}</AppText>}
      {line.productId === null && (
        <Badge
          tone="caution"
          icon="create-outline"
          label={t('detail.typedLine', {name})}
        />
      )}
      {line.listPrice !== undefined && (
        <Badge
          tone="caution"
          icon="create-outline"
          label={t('detail.priceChanged', {
            amount: formatMoney(line.listPrice),
            name,
          })}
        />
      )}
      {line.discount > 0 && (
        <Badge
          tone="caution"
          icon="pricetag-outline"
          label={t('detail.lineDiscount', {
            amount: formatMoney(line.discount),
            name,
          })}
        />
      )}
      {returnedQty > 0 && (
        <Badge
          icon="arrow-undo"
          label={t('detail.lineReturned', {
            quantity: formatQuantity(returnedQty, line.unit),
          })}
        />
      )}
    </View>
  );
}

interface SaleLinesCardProps {
  sale: Sale;
  returnedQuantities: readonly Quantity[];
}

export function SaleLinesCard({sale, returnedQuantities}: SaleLinesCardProps) {
  const {t} = useTranslation(['sales', 'receipts']);
  const {language, formatMoney} = useFormat();
  const totalRows = listTotalRows(useStoreContext(), sale, language);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLines = isExpanded
    ? sale.lines
    : sale.lines.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <Card className="gap-3.5">
      {visibleLines.map((line, index) => (
        <LineRow
          key={index}
          line={line}
          employeeName={sale.employeeName}
          returnedQty={returnedQuantities[index] ?? 0}
        />
      ))}
      {visibleLines.length < sale.lines.length && (
        <Button
          size="small"
          variant="tinted"
          label={t('receipts:showAllLines', {lineCount: sale.lines.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Divider />
      <View className="-my-1.5">
        {totalRows.map(({label, amount, emphasis}, index) => (
          <SummaryRow
            key={index}
            label={label}
            value={amount}
            isTotal={!!emphasis}
          />
        ))}
      </View>
      {sale.discount > 0 && (
        <Badge
          tone="caution"
          icon="pricetag-outline"
          label={t('detail.saleDiscount', {
            amount: formatMoney(sale.discount),
            name: sale.employeeName,
          })}
        />
      )}
    </Card>
  );
}
