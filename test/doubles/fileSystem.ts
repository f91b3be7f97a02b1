/** expo-file-system on a map: `copy` and `move` are async, and no write is atomic. */
export const disk = {
  files: new Map<string, Buffer>(),
  folders: new Set<string>(),
  /** The next write stops halfway. */
  failNextWrite: false,
  reset() {
    disk.files.clear();
    disk.folders.clear();
    Paths.document = 'file:///app/Documents';
  },
};

export const Paths = { document: 'file:///app/Documents', cache: 'file:///app/Caches' };

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = new URL(parts.map((part) => part.uri ?? part).join('/')).href;
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder already exists');
    disk.folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error('No such folder');
    return [...disk.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
    disk.folders.delete(this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  async bytes() {
    return disk.files.get(this.uri) ?? Promise.reject(new Error('No such file'));
  }
  async text() {
    return (await this.bytes()).toString();
  }
  async base64() {
    return (await this.bytes()).toString('base64');
  }
  write(content, { encoding }: { encoding?: BufferEncoding } = {}) {
    const folder = this.uri.replace(/\/[^/]*$/, '');
    if (!disk.folders.has(folder) && !Object.values(Paths).includes(folder))
      throw new Error('No such folder');

    const bytes = Buffer.from(content, encoding);
    const fails = disk.failNextWrite;
    disk.failNextWrite = false;
    disk.files.set(this.uri, fails ? bytes.subarray(0, bytes.length / 2) : bytes);
    if (fails) throw new Error('No space left on device');
  }
  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('No such file');
  }
  async copy(destination: File, { overwrite = false } = {}) {
    const bytes = await this.bytes();
    if (destination.exists && !overwrite) throw new Error('The destination already exists');
    destination.write(bytes);
  }
  async move(destination: File, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
}
