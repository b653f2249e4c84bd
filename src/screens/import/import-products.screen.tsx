import {useDiscardGuard} from '../../hooks/use-discard-guard';
import type {ScreenProps} from '../../navigation/types';
import {PreviewStep} from './components/preview-step';
import {StartStep} from './components/start-step';
import {SummaryStep} from './components/summary-step';
import {useImportFlow} from './use-import-flow';

export function ImportProductsScreen({
  navigation,
}: ScreenProps<'ImportProducts'>) {
  const flow = useImportFlow();
  const {file, preview, summary} = flow;
  useDiscardGuard(preview?.status === 'ready');

  if (summary) {
    return (
      <SummaryStep
        summary={summary}
        onImportAnother={flow.resetFlow}
        onDone={() => navigation.goBack()}
      />
    );
  }
  return file && preview ? (
    <PreviewStep flow={flow} file={file} preview={preview} />
  ) : (
    <StartStep flow={flow} />
  );
}
