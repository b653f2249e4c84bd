import {memo, useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipRow, IconButton, SearchBar} from '../../../components';
import {useStoreContext} from '../../../context/store.context';
import {
  createScanDetector,
  findTrailingBarcode,
} from '../../../domain/scanner-keys';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {usePermission} from '../../../hooks/use-permission';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {findByCode, listCategories} from '../../../services/catalogue.service';
import {ShiftBanner} from '../../shifts/components/shift-banner';
import {HeldCartsButton} from './held-carts-button';
import {LineSheet} from './line-sheet';
import {ProductGrid} from './product-grid';

interface CatalogueProps {
  onSubmitCode(code: string): void;
  onOpenCamera(): void;
}

interface CategoryChipsProps {
  categories: readonly string[];
  value: string | null;
  onChange(category: string | null): void;
}

const CategoryChips = memo(function CategoryChips({
  categories,
  ...chipRowProps
}: CategoryChipsProps) {
  const {t} = useTranslation();
  return (
    <ChipRow
      options={[
        {value: null, label: t('labels.all')},
        ...categories.map(name => ({value: name, label: name})),
      ]}
      {...chipRowProps}
    />
  );
});

/** The search box, the category chips and the grid. */
export function Catalogue({onSubmitCode, onOpenCamera}: CatalogueProps) {
  const {t} = useTranslation('till');
  const context = useStoreContext();
  const canTypeItems = usePermission('priceChanges');
  const categories = useStoreSelector(listCategories, ['products']);
  const typedItemSheet = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null);
  const [scanDetector] = useState(createScanDetector);
  const category = categories.find(name => name === selectedCategory) ?? null;

  function changeSearchText(text: string) {
    scanDetector.trackKey(searchText, Date.now());
    if (searchText === '') {
      // A new search covers every category.
      setSelectedCategory(null);
    }
    setSearchText(text);
  }

  // While the box has the focus, a hardware scanner types into it, after any search text.
  function submitSearchText(text: string) {
    const textBeforeScan = scanDetector.getTextBeforeScan(Date.now());
    const burstText =
      textBeforeScan === undefined
        ? undefined
        : text.replace(textBeforeScan, '');
    const trailingBarcode = findTrailingBarcode(text);
    const knownCode = [text, burstText, trailingBarcode].find(
      candidate => candidate && findByCode(context, candidate).length > 0,
    );
    const code = knownCode ?? trailingBarcode ?? burstText;
    if (code) {
      setSearchText('');
      onSubmitCode(code);
    }
  }

  return (
    <View className="flex-1">
      <View className="gap-1 px-4 pt-3">
        <ShiftBanner />
        <SearchBar
          placeholder={t('search')}
          value={searchText}
          onChange={changeSearchText}
          onSubmitEditing={event => submitSearchText(event.nativeEvent.text)}
          trailing={
            <>
              <HeldCartsButton />
              {canTypeItems && (
                <IconButton
                  icon="create-outline"
                  variant="tinted"
                  label={t('typedLine.title')}
                  onPress={typedItemSheet.open}
                />
              )}
              <IconButton
                icon="barcode-outline"
                variant="filled"
                label={t('scan.camera')}
                onPress={onOpenCamera}
              />
            </>
          }
        />
        {categories.length > 0 && (
          <CategoryChips
            categories={categories}
            value={category}
            onChange={setSelectedCategory}
          />
        )}
      </View>
      <ProductGrid
        searchText={deferredSearchText}
        category={category}
        onTypeItem={canTypeItems ? typedItemSheet.open : undefined}
      />
      {typedItemSheet.isOpen && <LineSheet onClose={typedItemSheet.close} />}
    </View>
  );
}
