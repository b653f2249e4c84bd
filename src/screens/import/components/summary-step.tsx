import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Button,
  Card,
  IconTile,
  List,
  ListRow,
  Screen,
  Section,
  SummaryRow,
} from '../../../components';
import {useAnnouncement} from '../../../hooks/use-announcement';
import type {ImportSummary} from '../../../models/import.model';
import {describeProblems} from '../../../services/import/describe-problems';

interface SummaryStepProps {
  summary: ImportSummary;
  onImportAnother(): void;
  onDone(): void;
}

function SummaryHeader({summary}: Pick<SummaryStepProps, 'summary'>) {
  const {t} = useTranslation('import');
  const skippedCount = summary.invalidRows.length;
  useAnnouncement(t('summary.title'));
  return (
    <>
      <View className="items-center gap-3 py-3">
        <IconTile name="checkmark" tone="positive" size="hero" />
        <AppText role="heading" variant="title" className="text-center">
          {t('summary.title')}
        </AppText>
      </View>
      <Card>
        <SummaryRow
          testID="import-created"
          label={t('summary.created')}
          value={String(summary.createdCount)}
        />
        <SummaryRow
          testID="import-updated"
          label={t('summary.updated')}
          value={String(summary.updatedCount)}
        />
        <SummaryRow
          label={t('status.unchanged')}
          value={String(summary.unchangedCount)}
        />
        <SummaryRow
          label={t('summary.skipped')}
          value={String(skippedCount)}
          tone={skippedCount > 0 ? 'negative' : 'neutral'}
        />
      </Card>
      {skippedCount > 0 && (
        <Section title={t('summary.skippedTitle')}>
          <AppText tone="muted">{t('summary.skippedHint')}</AppText>
        </Section>
      )}
    </>
  );
}

export function SummaryStep({
  summary,
  onImportAnother,
  onDone,
}: SummaryStepProps) {
  const {t} = useTranslation('import');
  return (
    <Screen
      footer={
        <>
          <Button label={t('actions.done', {ns: 'common'})} onPress={onDone} />
          <Button
            variant="plain"
            size="small"
            label={t('summary.importAnother')}
            onPress={onImportAnother}
          />
        </>
      }>
      <List
        header={<SummaryHeader summary={summary} />}
        items={summary.invalidRows}
        getKey={row => String(row.rowNumber)}
        renderItem={({rowNumber, errors}) => (
          <ListRow
            testID={`import-row-${rowNumber}`}
            icon="alert-circle-outline"
            tone="negative"
            title={t('rows.number', {rowNumber})}
            subtitle={describeProblems(errors, t)}
          />
        )}
        empty={null}
      />
    </Screen>
  );
}
