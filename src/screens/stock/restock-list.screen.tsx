import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, EmptyState, List, QueryScreen, Screen} from '../../components';
import {COVERAGE_DAY_COUNT, LOOKAHEAD_DAY_COUNT} from '../../domain/restock';
import {useIsHistoryLoaded} from '../../hooks/use-session';
import {useStoreQuery} from '../../hooks/use-store-query';
import type {Quantity} from '../../models/common.model';
import {
  readRestockList,
  type RestockGroup,
  type RestockItem,
} from '../../services/restock.service';
import {COST_TOPICS} from '../../storage/record-groups';
import {HistoryGate} from '../startup/history-gate';
import {RestockGroupHeader} from './components/restock-group-header';
import {OrderQtySheet, RestockRow} from './components/restock-row';

function RestockGroups({groups}: {groups: readonly RestockGroup[]}) {
  const {t} = useTranslation('stock');
  const [editedQuantities, setEditedQuantities] = useState<
    Record<string, Quantity>
  >({});
  const [editedItem, setEditedItem] = useState<RestockItem>();
  const rows = groups.flatMap(group => {
    const items = group.items.map(item => ({
      ...item,
      qty: editedQuantities[item.product.id] ?? item.qty,
    }));
    return [{...group, items}, ...items];
  });

  function setOrderQty({product}: RestockItem, qty: Quantity) {
    setEditedQuantities({...editedQuantities, [product.id]: qty});
  }

  return (
    <Screen>
      <List<RestockGroup | RestockItem>
        items={rows}
        getKey={row =>
          'items' in row ? `supplier:${row.supplier?.id}` : row.product.id
        }
        getItemType={row => ('items' in row ? 'group' : 'item')}
        header={
          rows.length > 0 && (
            <AppText variant="caption" tone="muted" className="-mb-3">
              {t('restock.intro', {
                coverageDayCount: COVERAGE_DAY_COUNT,
              })}
            </AppText>
          )
        }
        renderItem={row =>
          'items' in row ? (
            <RestockGroupHeader group={row} />
          ) : (
            <RestockRow
              item={row}
              onChangeQty={qty => setOrderQty(row, qty)}
              onPressQty={() => setEditedItem(row)}
            />
          )
        }
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="positive"
            title={t('restock.empty')}
            message={t('restock.emptyHint', {dayCount: LOOKAHEAD_DAY_COUNT})}
          />
        }
      />
      {editedItem && (
        <OrderQtySheet
          item={editedItem}
          onChangeQty={qty => setOrderQty(editedItem, qty)}
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </Screen>
  );
}

export function RestockListScreen() {
  const query = useStoreQuery({
    key: ['restockList'],
    topics: [...COST_TOPICS, 'suppliers'],
    isEnabled: useIsHistoryLoaded(),
    read: readRestockList,
  });
  return (
    <HistoryGate isScreen>
      <QueryScreen query={query}>
        {groups => <RestockGroups groups={groups} />}
      </QueryScreen>
    </HistoryGate>
  );
}
