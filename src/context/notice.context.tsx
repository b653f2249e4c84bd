import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {i18n} from '../locales';
import {getErrorMessage} from '../locales/error-message';
import {AppError} from '../utils/app-error';
import {createRequiredContext} from './required-context';

export interface ToastOptions {
  kind: 'success' | 'error' | 'warning' | 'info';
  message: string;
  action?: {label: string; onPress(): unknown};
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type ShowToast = (message: string, action?: ToastOptions['action']) => void;

interface NoticeActions {
  showSuccess: ShowToast;
  showWarning: ShowToast;
  showInfo: ShowToast;
  /** `error` is a thrown value or an error code, not translated text. */
  showError(error: unknown, action?: ToastOptions['action']): void;
  dismissToast(): void;
  confirm(options: ConfirmOptions): Promise<boolean>;
  resolveConfirmation(isConfirmed: boolean): void;
  /** Puts `modalId` on top of the modal stack until the result is called. */
  registerModal(modalId: string): () => void;
}

interface NoticeState {
  toast?: ToastOptions;
  confirmation?: ConfirmOptions;
  topModalId?: string;
}

const [NoticeActionsProvider, useNotice] =
  createRequiredContext<NoticeActions>('NoticeProvider');
const NoticeStateContext = createContext<NoticeState>({});

interface NoticeProviderProps extends PropsWithChildren {
  /** Receives each shown Error that is not an AppError. */
  onUnexpectedError?(error: Error): void;
}

export function NoticeProvider({
  onUnexpectedError,
  children,
}: NoticeProviderProps) {
  const [toast, setToast] = useState<ToastOptions>();
  const [confirmation, setConfirmation] = useState<ConfirmOptions>();
  const [modalIds, setModalIds] = useState<string[]>([]);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const actions = useMemo<NoticeActions>(
    () => ({
      showSuccess: (message, action) =>
        setToast({kind: 'success', message, action}),
      showWarning: (message, action) =>
        setToast({kind: 'warning', message, action}),
      showInfo: (message, action) => setToast({kind: 'info', message, action}),
      showError(error, action) {
        if (error instanceof Error && !(error instanceof AppError)) {
          onUnexpectedError?.(error);
        }
        const message = getErrorMessage(error, i18n.language);
        setToast({kind: 'error', message, action});
      },
      dismissToast: () => setToast(undefined),
      confirm(options) {
        // A new request cancels an unanswered one.
        resolveRef.current?.(false);
        setConfirmation(options);
        return new Promise(resolve => {
          resolveRef.current = resolve;
        });
      },
      resolveConfirmation(isConfirmed) {
        setConfirmation(undefined);
        resolveRef.current?.(isConfirmed);
      },
      registerModal(modalId) {
        setModalIds(ids => [...ids, modalId]);
        return () => setModalIds(ids => ids.filter(id => id !== modalId));
      },
    }),
    [onUnexpectedError],
  );

  return (
    <NoticeActionsProvider value={actions}>
      <NoticeStateContext
        value={{toast, confirmation, topModalId: modalIds.at(-1)}}>
        {children}
      </NoticeStateContext>
    </NoticeActionsProvider>
  );
}

export {useNotice};

/** Returns a function that asks a question and resolves to the answer. */
export function useConfirm() {
  return useNotice().confirm;
}

export function useNoticeState(): NoticeState {
  return useContext(NoticeStateContext);
}
