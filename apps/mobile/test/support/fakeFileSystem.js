/** File contents by URI. */
export const files = new Map();

export const Paths = { cache: 'file:///cache' };

class FileSystemEntry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  listFileUris() {
    return [...files.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.listFileUris().length > 0;
  }

  create() {}

  delete() {
    if (!this.exists) throw new Error(`Cannot delete uri=${this.uri}: it does not exist`);
    this.listFileUris().forEach((uri) => files.delete(uri));
  }
}

export class Directory extends FileSystemEntry {}

export class File extends FileSystemEntry {
  async bytes() {
    return files.get(this.uri);
  }

  write(bytes) {
    files.set(this.uri, bytes);
  }
}
