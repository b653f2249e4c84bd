import {View} from 'react-native';
import {AppText, type TextVariant} from '../../../components';
import type {
  ItemBlock,
  PrintBlock,
  PrintEmphasis,
} from '../../../domain/print-document';

const EMPHASIS_VARIANTS: Record<PrintEmphasis, TextVariant> = {
  strong: 'bodyStrong',
  title: 'stat',
};

function getVariant(emphasis: PrintEmphasis | undefined): TextVariant {
  return emphasis ? EMPHASIS_VARIANTS[emphasis] : 'body';
}

interface AmountRowProps {
  label: string;
  amount: string;
  variant?: TextVariant;
}

/** An amount that does not fit beside its label moves below it, whole. */
function AmountRow({label, amount, variant}: AmountRowProps) {
  return (
    <View accessible className="flex-row flex-wrap items-end justify-end">
      <AppText tone="onPaper" variant={variant} className="grow basis-1/3 pr-3">
        {label}
      </AppText>
      <AppText
        tone="onPaper"
        variant={variant}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit>
        {amount}
      </AppText>
    </View>
  );
}

function Item({item}: {item: ItemBlock}) {
  return (
    <View className="py-0.5">
      <AppText tone="onPaper" variant="bodyStrong">
        {item.name}
      </AppText>
      <View className="pl-3">
        <AmountRow
          label={`${item.quantity} × ${item.unitPrice}`}
          amount={item.amount}
        />
        {item.adjustments?.map(adjustment => (
          <AmountRow key={adjustment.label} {...adjustment} />
        ))}
        {!!item.note && (
          <AppText tone="onPaper" variant="caption">
            {item.note}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** iOS dashes only a border on all four sides, so this shows one side of such a box. */
function DashedRule() {
  return (
    <View className="my-2 h-px overflow-hidden">
      <View className="h-2 border border-dashed border-outline" />
    </View>
  );
}

export function DocumentBlock({block}: {block: PrintBlock}) {
  switch (block.type) {
    case 'rule':
      return <DashedRule />;
    case 'item':
      return <Item item={block} />;
    case 'amount':
      return (
        <AmountRow
          label={block.label}
          amount={block.amount}
          variant={getVariant(block.emphasis)}
        />
      );
    case 'field':
      return (
        <View accessible className="flex-row gap-3">
          <AppText tone="onPaper" className="max-w-[60%]">
            {block.label}
          </AppText>
          <AppText tone="onPaper" className="flex-1 text-right">
            {block.value}
          </AppText>
        </View>
      );
    case 'text':
      return block.text.trim() === '' ? null : (
        <AppText
          tone="onPaper"
          variant={getVariant(block.emphasis)}
          className={block.align === 'center' ? 'text-center' : undefined}>
          {block.text}
        </AppText>
      );
  }
}
