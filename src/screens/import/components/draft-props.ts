import type {ImportDraft} from '../../../domain/import/import-preview';

export interface DraftProps {
  draft: ImportDraft;
  onChange(draft: ImportDraft): void;
}
