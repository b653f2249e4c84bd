import {memo, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components';
import type {PrintBlock, PrintDocument} from '../../../domain/print-document';
import {DocumentBlock} from './document-block';

const COLLAPSED_ITEM_COUNT = 20;
/** Enough teeth for the paper's maximum width. */
const TOOTH_INDEXES = Array.from({length: 24}, (_, index) => index);

const styles = StyleSheet.create({
  tooth: {
    width: 12,
    height: 12,
    marginTop: -6,
    marginHorizontal: 2.5,
    transform: [{rotate: '45deg'}],
  },
});

function TornEdge() {
  return (
    <View className="h-2.5 flex-row justify-center overflow-hidden">
      {TOOTH_INDEXES.map(index => (
        <View key={index} className="bg-paper" style={styles.tooth} />
      ))}
    </View>
  );
}

interface DocumentPaperProps {
  document: PrintDocument;
  /** Hides all but the first items behind a button. Never set it on a paper that is captured. */
  isCollapsible?: boolean;
  /** The view to capture as an image. */
  ref?: Ref<View>;
}

/** A PrintDocument on paper, which stays white in dark mode. */
export const DocumentPaper = memo(function DocumentPaper({
  document,
  isCollapsible,
  ref,
}: DocumentPaperProps) {
  const {t} = useTranslation('receipts');
  const [isExpanded, setIsExpanded] = useState(false);
  const items = document.blocks.filter(block => block.type === 'item');
  const hiddenItems = new Set<PrintBlock>(
    isCollapsible && !isExpanded ? items.slice(COLLAPSED_ITEM_COUNT) : [],
  );

  function renderBlock(block: PrintBlock, index: number) {
    if (!hiddenItems.has(block)) {
      return <DocumentBlock key={index} block={block} />;
    }
    return (
      block === items.at(-1) && (
        <Button
          key={index}
          size="small"
          variant="tinted"
          className="my-2"
          label={t('showAllLines', {lineCount: items.length})}
          onPress={() => setIsExpanded(true)}
        />
      )
    );
  }

  return (
    <View className="items-center rounded-card bg-track p-2.5">
      <View className="w-full max-w-[400px]">
        <View
          ref={ref}
          collapsable={false}
          testID="document-paper"
          className="gap-0.5 bg-paper px-4 py-5">
          {document.blocks.map(renderBlock)}
        </View>
        <TornEdge />
      </View>
    </View>
  );
});
