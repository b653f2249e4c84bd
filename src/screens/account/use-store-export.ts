import {useEffect, useRef, useState} from 'react';
import {useDevices} from '../../context/devices.context';
import {useFormat} from '../../context/format.context';
import {useStoreContext} from '../../context/store.context';
import type {TemporaryFile} from '../../devices/share';
import {exportStore} from '../../services/store-export/store-export.service';

/** Runs one export and opens the share sheet on it. Unmounting cancels the export. */
export function useStoreExport() {
  const context = useStoreContext();
  const {language} = useFormat();
  const {share} = useDevices();
  const controllerRef = useRef<AbortController>(null);
  const [percent, setPercent] = useState<number>();
  // Kept until it is shared, so that a dismissed share sheet costs no second export.
  const [unsharedFile, setUnsharedFile] = useState<TemporaryFile>();

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareFile(file: TemporaryFile) {
    setUnsharedFile(file);
    if ((await file.openShareSheet()) === 'shared') {
      setUnsharedFile(undefined);
    }
  }

  async function createFile(
    signal: AbortSignal,
  ): Promise<TemporaryFile | null> {
    setPercent(0);
    try {
      return await exportStore(context, share, {
        language,
        signal,
        onProgress: progress => setPercent(Math.floor(progress * 100)),
      });
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      setPercent(undefined);
    }
  }

  async function startExport() {
    controllerRef.current = new AbortController();
    const file = await createFile(controllerRef.current.signal);
    if (file) {
      await shareFile(file);
    }
  }

  return {
    percent,
    unsharedFile,
    startExport,
    shareFile,
    cancelExport: () => controllerRef.current?.abort(),
  };
}
