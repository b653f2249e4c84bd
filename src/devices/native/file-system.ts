import {FileSystem} from 'react-native-file-access';

export async function ensureDirectory(path: string): Promise<void> {
  try {
    await FileSystem.mkdir(path);
  } catch (error) {
    // On Android, mkdir rejects if the directory exists.
    if (!(await FileSystem.exists(path))) {
      throw error;
    }
  }
}

/** If `path` is a directory, its contents are removed too. */
export async function removeFile(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}
