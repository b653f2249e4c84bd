import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Card,
  Checkbox,
  FieldError,
  Section,
  SegmentedField,
  SettingsGroup,
  SwitchRow,
} from '../../../components';
import {useErrorMessage} from '../../../hooks/use-error-message';
import {useSession} from '../../../hooks/use-session';
import {GRANTS, type Grant} from '../../../models/access.model';
import type {EmployeeFormValues} from '../employee-form';

interface FieldsProps {
  control: Control<EmployeeFormValues>;
}

const ROLE_ORDER = ['cashier', 'owner'] as const;
const GRANT_GROUPS = ['till', 'viewing', 'recording'] as const;
const GROUP_BY_GRANT: Record<Grant, (typeof GRANT_GROUPS)[number]> = {
  discounts: 'till',
  priceChanges: 'till',
  quickAdd: 'till',
  returns: 'till',
  dashboard: 'viewing',
  transactions: 'viewing',
  productList: 'viewing',
  salesReports: 'viewing',
  stockAdjustments: 'recording',
  suppliers: 'recording',
  cashEntries: 'recording',
};

function setIncluded<Item>(
  items: readonly Item[],
  item: Item,
  isIncluded: boolean,
): Item[] {
  const otherItems = items.filter(other => other !== item);
  return isIncluded ? [...otherItems, item] : otherItems;
}

/** Renders nothing for an owner of one store. */
function StoresField({control}: FieldsProps) {
  const {t} = useTranslation('employees');
  const getErrorMessage = useErrorMessage();
  const {field, fieldState} = useController({control, name: 'storeIds'});
  const ownedStores = useSession(session => session.memberships).filter(
    ({role}) => role === 'owner',
  );
  if (ownedStores.length < 2) {
    return null;
  }
  return (
    <Section title={t('fields.stores')}>
      <Card padding="small">
        {ownedStores.map(({storeId, storeName}) => (
          <Checkbox
            key={storeId}
            label={storeName}
            value={field.value.includes(storeId)}
            onChange={isChecked =>
              field.onChange(setIncluded(field.value, storeId, isChecked))
            }
          />
        ))}
      </Card>
      <FieldError
        message={fieldState.error && getErrorMessage(fieldState.error.message)}
      />
    </Section>
  );
}

function GrantsField({control}: FieldsProps) {
  const {t} = useTranslation('employees');
  const {field} = useController({control, name: 'grants'});
  return (
    <>
      {GRANT_GROUPS.map(group => (
        <SettingsGroup key={group} title={t(`grantGroups.${group}`)}>
          {GRANTS.filter(grant => GROUP_BY_GRANT[grant] === group).map(
            grant => (
              <SwitchRow
                key={grant}
                label={t(`grants.${grant}.label`)}
                hint={t(`grants.${grant}.hint`)}
                value={field.value.includes(grant)}
                onChange={isGranted =>
                  field.onChange(setIncluded(field.value, grant, isGranted))
                }
              />
            ),
          )}
        </SettingsGroup>
      ))}
      <Banner
        icon="lock-closed"
        title={t('ownerOnly.title')}
        message={t('ownerOnly.message')}
      />
    </>
  );
}

/** An employee's role, stores and grants. */
export function AccessFields({control}: FieldsProps) {
  const {t} = useTranslation(['employees', 'shell']);
  const role = useWatch({control, name: 'role'});
  return (
    <>
      <SegmentedField
        control={control}
        name="role"
        label={t('fields.role')}
        hint={t(`roleHints.${role}`)}
        options={ROLE_ORDER.map(value => ({
          value,
          label: t(`shell:roles.${value}`),
        }))}
      />
      <StoresField control={control} />
      {role === 'cashier' && <GrantsField control={control} />}
    </>
  );
}
