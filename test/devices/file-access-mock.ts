/** The files' base64 contents by path. */
export const files = new Map<string, string>();
const directories = new Set<string>();

function getFile(path: string): string {
  if (!files.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return files.get(path)!;
}

export const Dirs = {CacheDir: '/cache', DocumentDir: '/documents'};

/** react-native-file-access, failing where its Android module does. */
export const FileSystem = {
  df: async () => ({internal_free: 1_000_000_000}),
  exists: async (path: string) => files.has(path) || directories.has(path),
  readFile: async (path: string) => getFile(path),
  stat: async (path: string) => ({
    size: Buffer.byteLength(getFile(path), 'base64'),
  }),
  async mkdir(path: string) {
    if (directories.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    directories.add(path);
  },
  async writeFile(path: string, base64: string) {
    if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
      throw new Error(`ENOENT: ${path}`);
    }
    files.set(path, base64);
  },
  async appendFile(path: string, base64: string) {
    const parts = [files.get(path) ?? '', base64].map(part =>
      Buffer.from(part, 'base64'),
    );
    files.set(path, Buffer.concat(parts).toString('base64'));
  },
  readFileChunk: async (path: string, offset: number, length: number) =>
    Buffer.from(getFile(path), 'base64').toString(
      'base64',
      offset,
      offset + length,
    ),
  async mv(sourcePath: string, targetPath: string) {
    files.set(targetPath, getFile(sourcePath));
    files.delete(sourcePath);
  },
  async unlink(path: string) {
    if (directories.delete(path)) {
      [...files.keys()]
        .filter(filePath => filePath.startsWith(`${path}/`))
        .forEach(filePath => files.delete(filePath));
      return;
    }
    getFile(path);
    files.delete(path);
  },
};
