import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ErrorBanner,
  ListRow,
  ScrollScreen,
  SelectInput,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {createTooManyRowsError} from '../../../domain/import/import-errors';
import {
  selectTable,
  type ImportPreview,
} from '../../../domain/import/import-preview';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {IMPORT_LIMITS} from '../../../models/import.model';
import {
  splitDraft,
  type FilePart,
} from '../../../services/import/import-files.service';
import type {ImportFile} from '../../../services/import/import.service';
import type {ImportFlow} from '../use-import-flow';
import {ColumnSelect, MappingSheet, MappingSummary} from './column-mapping';
import {ExistingProductOptions, NumberReadings} from './draft-options';
import {FilePartsSheet} from './file-parts-sheet';
import {PlanScreen} from './plan-screen';

interface FileProps {
  flow: ImportFlow;
  file: ImportFile;
}

function FileHeader({flow, file: {fileName, draft}}: FileProps) {
  const {t} = useTranslation('import');
  return (
    <>
      <ListRow
        icon="document-text"
        tone="positive"
        title={fileName}
        accessory={
          <Button
            variant="plain"
            size="small"
            label={t('picker.change')}
            accessibilityLabel={t('picker.changeLabel')}
            isDisabled={flow.submitAction.isBusy}
            isBusy={flow.pickAction.isBusy}
            onPress={flow.pickAction.run}
          />
        }
      />
      <ErrorBanner error={flow.pickError} />
      {draft.tables.length > 1 && (
        <SelectInput
          label={t('columns.sheet')}
          hint={t('columns.sheetHint')}
          options={draft.tables.map((table, index) => ({
            value: index,
            label: table.sheetName,
          }))}
          value={draft.tables.indexOf(draft.table)}
          onChange={index =>
            flow.setDraft(
              selectTable(draft, draft.tables[index] ?? draft.table),
            )
          }
        />
      )}
    </>
  );
}

function TooManyRows({file, rowCount}: {file: ImportFile; rowCount: number}) {
  const {t} = useTranslation('import');
  const {language} = useFormat();
  const [parts, setParts] = useState<FilePart[]>();
  return (
    <>
      <ErrorBanner
        title={t('tooManyRows.title')}
        error={createTooManyRowsError(rowCount)}
      />
      <Button
        icon="documents-outline"
        label={t('tooManyRows.split', {maxRowCount: IMPORT_LIMITS.rowCount})}
        onPress={() =>
          setParts(splitDraft(file.draft, file.fileName, language))
        }
      />
      {parts && (
        <FilePartsSheet parts={parts} onClose={() => setParts(undefined)} />
      )}
    </>
  );
}

export function PreviewStep({
  flow,
  file,
  preview,
}: FileProps & {preview: ImportPreview}) {
  const {t} = useTranslation('import');
  const mappingSheet = useDisclosure();
  const draftProps = {draft: file.draft, onChange: flow.setDraft};
  const fileHeader = <FileHeader flow={flow} file={file} />;
  const mappingSummary = (
    <MappingSummary draft={file.draft} onEdit={mappingSheet.open} />
  );
  return (
    <>
      {preview.status === 'ready' ? (
        <PlanScreen
          flow={flow}
          preview={preview}
          totalRowNumbers={file.draft.table.totalRowNumbers}>
          {fileHeader}
          {mappingSummary}
          <NumberReadings columns={preview.ambiguousColumns} {...draftProps} />
          <ExistingProductOptions plan={preview.plan} {...draftProps} />
        </PlanScreen>
      ) : (
        <ScrollScreen>
          {fileHeader}
          {preview.status === 'tooManyRows' ? (
            <TooManyRows file={file} rowCount={preview.rowCount} />
          ) : (
            <>
              <Banner
                tone="caution"
                icon="help-circle"
                title={t('columns.question')}
                message={t('columns.questionHint')}
              />
              {preview.fields.map(field => (
                <ColumnSelect key={field} field={field} {...draftProps} />
              ))}
            </>
          )}
          {mappingSummary}
        </ScrollScreen>
      )}
      {mappingSheet.isOpen && (
        <MappingSheet onClose={mappingSheet.close} {...draftProps} />
      )}
    </>
  );
}
