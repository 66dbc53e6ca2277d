import type { Files } from '../../services/Services';

export type Content = string | Uint8Array;

/** A phone's documents folder, held in memory. `onChange` lets the preview keep it across reloads. */
export class Disk {
  isFull = false;

  constructor(
    readonly contents = new Map<string, Content>(),
    private readonly onChange: (path: string, content?: Content) => void = () => {},
  ) {}

  refuseIfFull() {
    if (this.isFull) throw new Error('The disk is full');
  }

  get(path: string) {
    const content = this.contents.get(path);
    if (content === undefined) throw new Error(`No file at ${path}`);
    return content;
  }

  put(path: string, content: Content) {
    this.contents.set(path, content);
    this.onChange(path, content);
  }

  /** Deleting a file makes room on a full disk. */
  delete(path: string) {
    if (!this.contents.delete(path)) return;
    this.isFull = false;
    this.onChange(path);
  }

  pathsIn = (folder: string) =>
    [...this.contents.keys()].filter(path => path.startsWith(`${folder}/`));

  readonly files: Files = {
    write: async (path, content) => {
      this.refuseIfFull();
      this.put(path, content);
    },
    read: async path => this.get(path).toString(),
    exists: async path => this.contents.has(path),
    // This disk keeps no dates.
    readModifiedTime: async () => new Date(),
    move: async (from, to) => {
      this.put(to, this.get(from));
      this.delete(from);
    },
    list: async folder => this.pathsIn(folder).map(path => path.slice(folder.length + 1)),
    remove: async path => {
      // As on a phone, the database writes made before this call land first.
      await Promise.resolve();
      [path, ...this.pathsIn(path)].forEach(each => this.delete(each));
    },
    // The stand-ins for audio and photos make no files.
    clearTemporary: async () => {},
    getUri: path => `data:image/jpeg;base64,${this.contents.get(path)}`,
  };
}
