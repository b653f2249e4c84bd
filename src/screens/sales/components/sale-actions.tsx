import {useTranslation} from 'react-i18next';
import {SettingsGroup, SettingsRow} from '../../../components';
import {useStoreContext} from '../../../context/store.context';
import {getPosition} from '../../../domain/position';
import type {SaleState} from '../../../domain/sale-state';
import {isFullyReturned} from '../../../domain/sale-timeline';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {usePermission} from '../../../hooks/use-permission';
import {writeOffDebt} from '../../../services/debt.service';
import {VoidSheet} from './void-sheet';
import {WriteOffSheet} from './write-off-sheet';

/** Return, write-off and void, each where the sale and the person's rights allow it. */
export function SaleActions({state}: {state: SaleState}) {
  const {t} = useTranslation('sales');
  const context = useStoreContext();
  const navigation = useAppNavigation();
  const voidSheet = useDisclosure();
  const writeOffSheet = useDisclosure();
  const sale = getPosition(state.root);
  const isSale = state.root.kind === 'sale';
  const isOwner = usePermission('owner');
  const canReturn =
    usePermission('returns') && isSale && !isFullyReturned(state);
  const openReturn = () => navigation.navigate('SaleReturn', {sale});
  if (state.voidRecord || !(isOwner || canReturn)) {
    return null;
  }
  return (
    <>
      <SettingsGroup title={t('detail.manage')}>
        {canReturn && (
          <SettingsRow
            icon="arrow-undo-outline"
            title={t('return.title')}
            subtitle={t('return.hint')}
            onPress={openReturn}
          />
        )}
        {isOwner && state.owed > 0 && (
          <SettingsRow
            icon="remove-circle-outline"
            tone="caution"
            title={t('writeOff.open')}
            subtitle={t('writeOff.hint')}
            onPress={writeOffSheet.open}
          />
        )}
        {isOwner && (
          <SettingsRow
            icon="ban-outline"
            tone="negative"
            title={t(isSale ? 'void.open' : 'void.openDebt')}
            subtitle={t(isSale ? 'void.hint' : 'void.debtHint')}
            onPress={voidSheet.open}
          />
        )}
      </SettingsGroup>
      {voidSheet.isOpen && (
        <VoidSheet state={state} onClose={voidSheet.close} />
      )}
      {writeOffSheet.isOpen && (
        <WriteOffSheet
          amount={state.owed}
          onWriteOff={reason => writeOffDebt(context, sale, reason)}
          onClose={writeOffSheet.close}
        />
      )}
    </>
  );
}
