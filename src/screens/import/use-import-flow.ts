import {useMemo, useState} from 'react';
import {useDevices} from '../../context/devices.context';
import {useRuntime} from '../../context/runtime.context';
import {useStoreContext} from '../../context/store.context';
import {
  previewDraft,
  type ImportDraft,
  type ReadyPreview,
} from '../../domain/import/import-preview';
import {useAsyncAction} from '../../hooks/use-async-action';
import {useStoreSelector} from '../../hooks/use-store-selector';
import type {ImportSummary} from '../../models/import.model';
import {
  importProducts,
  listMatchableProducts,
  pickImportFile,
  type ImportAttempt,
  type ImportFile,
} from '../../services/import/import.service';

interface ImportState {
  file?: ImportFile;
  pickError?: unknown;
  /** Set from the first submit until the draft changes, so a retry repeats the same request. */
  attempt?: ImportAttempt;
  submitError?: unknown;
  summary?: ImportSummary;
}

export type ImportFlow = ReturnType<typeof useImportFlow>;

export function useImportFlow() {
  const context = useStoreContext();
  const runtime = useRuntime();
  const {filePicker} = useDevices();
  const catalogue = useStoreSelector(listMatchableProducts, ['products']);
  const [state, setState] = useState<ImportState>({});
  const {file, attempt} = state;

  const preview = useMemo(
    () => attempt?.preview ?? (file && previewDraft(file.draft, catalogue)),
    [attempt, file, catalogue],
  );

  const pickAction = useAsyncAction(
    async () => {
      const pickedFile = await pickImportFile(context, filePicker);
      if (pickedFile) {
        setState({file: pickedFile});
      }
    },
    pickError => setState(current => ({...current, pickError})),
  );

  const submitAction = useAsyncAction(
    async (readyPreview: ReadyPreview) => {
      const nextAttempt = attempt ?? {
        importId: context.createId(),
        preview: readyPreview,
      };
      setState({file, attempt: nextAttempt});
      setState({summary: await importProducts(context, runtime, nextAttempt)});
    },
    submitError => setState(current => ({...current, submitError})),
  );

  function setDraft(draft: ImportDraft) {
    if (file && !submitAction.isBusy) {
      setState({file: {...file, draft}});
    }
  }

  return {
    ...state,
    preview,
    pickAction,
    submitAction,
    setDraft,
    resetFlow: () => setState({}),
  };
}
