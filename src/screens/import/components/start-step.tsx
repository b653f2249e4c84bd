import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  ErrorBanner,
  IconTile,
  ListRow,
  ScrollScreen,
  Section,
  Spinner,
  Touchable,
} from '../../../components';
import {useDevices} from '../../../context/devices.context';
import {useFormat} from '../../../context/format.context';
import {useStoreContext} from '../../../context/store.context';
import {useAsyncAction} from '../../../hooks/use-async-action';
import {IMPORT_LIMITS} from '../../../models/import.model';
import {
  createTemplateFile,
  type FilePart,
} from '../../../services/import/import-files.service';
import {exportCatalogue} from '../../../services/import/import.service';
import {HistoryGate} from '../../startup/history-gate';
import type {ImportFlow} from '../use-import-flow';
import {FilePartsSheet} from './file-parts-sheet';

function FileChooser({isBusy, run}: ImportFlow['pickAction']) {
  const {t} = useTranslation('import');
  return (
    <Touchable
      aria-label={t('picker.choose')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={run}
      className="min-h-40 items-center justify-center gap-2 rounded-stat border-2 border-dashed border-brand-fill bg-surface p-5">
      {isBusy ? (
        <Spinner size="large" className="h-12" />
      ) : (
        <IconTile name="document-attach-outline" size="large" />
      )}
      <AppText variant="heading" tone="brand" className="text-center">
        {isBusy ? t('picker.reading') : t('picker.choose')}
      </AppText>
      <AppText variant="caption" tone="muted" className="text-center">
        {t('picker.hint', {maxRowCount: IMPORT_LIMITS.rowCount})}
      </AppText>
    </Touchable>
  );
}

export function StartStep({flow}: {flow: ImportFlow}) {
  const {t} = useTranslation('import');
  const {language} = useFormat();
  const {share} = useDevices();
  const context = useStoreContext();
  const [exportParts, setExportParts] = useState<FilePart[]>();

  const templateAction = useAsyncAction(async () =>
    share.shareFile(await createTemplateFile(language)),
  );
  const exportAction = useAsyncAction(async () => {
    const parts = exportCatalogue(context, language);
    if (parts.length === 1 && parts[0]) {
      await share.shareFile(await parts[0].createFile());
    } else {
      setExportParts(parts);
    }
  });

  return (
    <ScrollScreen>
      <AppText tone="muted">{t('picker.intro')}</AppText>
      <FileChooser {...flow.pickAction} />
      <ErrorBanner error={flow.pickError} />
      <Section title={t('files.title')}>
        <ListRow
          icon="grid-outline"
          title={t('files.template')}
          subtitle={t('files.templateHint')}
          trailing={templateAction.isBusy && <Spinner />}
          onPress={templateAction.run}
        />
        <HistoryGate>
          <ListRow
            icon="download-outline"
            tone="positive"
            title={t('files.export')}
            subtitle={t('files.exportHint')}
            trailing={exportAction.isBusy && <Spinner />}
            onPress={exportAction.run}
          />
        </HistoryGate>
      </Section>
      {exportParts && (
        <FilePartsSheet
          parts={exportParts}
          onClose={() => setExportParts(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
