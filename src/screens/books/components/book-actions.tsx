import {useTranslation} from 'react-i18next';
import {Button, Grid} from '../../../components';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {ENTRY_TYPES} from '../../../services/cash-entry-list.service';
import {MOVEMENT_STYLES} from '../movement-styles';
import {CapitalSheet} from './capital-sheet';
import {TransferSheet} from './transfer-sheet';

/** The ways to move money by hand. Each form starts on `cashBookId`. */
export function BookActions({cashBookId}: {cashBookId?: string}) {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  const transferSheet = useDisclosure();
  const capitalSheet = useDisclosure();
  const actions = [
    ...ENTRY_TYPES.map(type => ({
      ...MOVEMENT_STYLES[type],
      label: t(`types.${type}`),
      onPress: () => navigation.navigate('CashEntryForm', {type, cashBookId}),
    })),
    {
      ...MOVEMENT_STYLES.transfer,
      label: t('types.transfer'),
      onPress: transferSheet.open,
    },
    {
      ...MOVEMENT_STYLES.capital_in,
      label: t('capital.title'),
      onPress: capitalSheet.open,
    },
  ];
  return (
    <>
      <Grid>
        {actions.map(action => (
          <Button
            key={action.label}
            variant="tinted"
            size="small"
            {...action}
          />
        ))}
      </Grid>
      {transferSheet.isOpen && (
        <TransferSheet cashBookId={cashBookId} onClose={transferSheet.close} />
      )}
      {capitalSheet.isOpen && (
        <CapitalSheet cashBookId={cashBookId} onClose={capitalSheet.close} />
      )}
    </>
  );
}
