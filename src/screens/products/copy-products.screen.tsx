import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  Icon,
  List,
  ListRow,
  NoResultsState,
  Screen,
  SearchBar,
  SectionLabel,
  SelectInput,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {useNotice} from '../../context/notice.context';
import {useRuntime} from '../../context/runtime.context';
import {useStoreContext} from '../../context/store.context';
import type {Product} from '../../models/product.model';
import type {ScreenProps} from '../../navigation/types';
import {copyProducts} from '../../services/product-copy.service';
import {getProduct} from '../../services/product.service';
import {HistoryGate} from '../startup/history-gate';
import {ProductAvatar} from './components/product-avatar';
import {useOtherStores} from './use-other-stores';
import {useProductList} from './use-product-list';

export function CopyProductsScreen({
  navigation,
  route,
}: ScreenProps<'CopyProducts'>) {
  const productId = route.params?.productId;
  const {t} = useTranslation('products');
  const {formatMoney} = useFormat();
  const {showSuccess} = useNotice();
  const runtime = useRuntime();
  const context = useStoreContext();
  const {storeOptions, defaultStoreId} = useOtherStores();
  const [targetStoreId, setTargetStoreId] = useState(defaultStoreId);
  const [text, setText] = useState(() =>
    productId ? getProduct(context, productId).name : '',
  );
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(productId ? [productId] : []),
  );
  const products = useProductList({text});
  const areAllSelected = products.every(product => selectedIds.has(product.id));

  function setSelected(
    changedProducts: readonly Product[],
    isSelected: boolean,
  ) {
    const nextIds = new Set(selectedIds);
    changedProducts.forEach(({id}) =>
      isSelected ? nextIds.add(id) : nextIds.delete(id),
    );
    setSelectedIds(nextIds);
  }

  async function copySelection(storeId: string) {
    const target = await runtime.openStore(storeId);
    const {copiedCount, existingCount} = await copyProducts(
      context,
      target,
      Array.from(selectedIds),
    );
    const messages = [
      copiedCount > 0 && t('copy.copied', {count: copiedCount}),
      existingCount > 0 && t('copy.existing', {count: existingCount}),
    ];
    showSuccess(messages.filter(Boolean).join(' '));
    navigation.goBack();
  }

  return (
    <HistoryGate isScreen>
      <Screen
        toolbar={
          <>
            <SelectInput
              label={t('copy.targetStore')}
              options={storeOptions}
              value={targetStoreId}
              onChange={setTargetStoreId}
            />
            <SearchBar
              placeholder={t('list.search')}
              value={text}
              onChange={setText}
            />
          </>
        }
        footer={
          <>
            <AppText variant="caption" tone="muted">
              {t('copy.hint')}
            </AppText>
            <Button
              icon="copy-outline"
              label={
                targetStoreId
                  ? t('copy.submit', {count: selectedIds.size})
                  : t('copy.chooseStore')
              }
              isDisabled={!targetStoreId || selectedIds.size === 0}
              onPress={() => targetStoreId && copySelection(targetStoreId)}
            />
          </>
        }>
        <List
          items={products}
          getKey={product => product.id}
          header={
            products.length > 0 && (
              <SectionLabel
                title={t('list.count', {count: products.length})}
                className="-my-3"
                action={{
                  label: areAllSelected
                    ? t('copy.selectNone')
                    : t('copy.selectAll'),
                  onPress: () => setSelected(products, !areAllSelected),
                }}
              />
            )
          }
          renderItem={product => {
            const isSelected = selectedIds.has(product.id);
            return (
              <ListRow
                role="checkbox"
                aria-checked={isSelected}
                isSelected={isSelected}
                title={product.name}
                subtitle={formatMoney(product.sellPrice)}
                leading={<ProductAvatar product={product} />}
                trailing={
                  <Icon
                    name={isSelected ? 'checkbox' : 'square-outline'}
                    size={24}
                    tone={isSelected ? 'brand' : 'muted'}
                  />
                }
                onPress={() => setSelected([product], !isSelected)}
              />
            );
          }}
          empty={<NoResultsState />}
        />
      </Screen>
    </HistoryGate>
  );
}
