// The part of expo-file-system that the app uses, in memory. A folder exists while it holds a file.

export const disk = {
  files: new Map<string, Uint8Array>(),
  openHandles: 0,
  /** Says which files and folders cannot be written or deleted. */
  refuses: (_uri: string): boolean => false,
};

export const FileMode = { ReadOnly: "r" };

function uriOf(parent: string | Directory, name = ""): string {
  const base = typeof parent === "string" ? parent : parent.uri;
  return name ? `${base.replace(/\/$/, "")}/${name}` : base;
}

function throwIfRefused(uri: string): void {
  if (disk.refuses(uri)) throw new Error(`Refused: ${uri}`);
}

export class File {
  uri: string;

  constructor(parent: string | Directory, name?: string) {
    this.uri = uriOf(parent, name);
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf("/") + 1);
  }

  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  get size(): number {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  private get content(): Uint8Array {
    const content = disk.files.get(this.uri);
    if (!content) throw new Error(`No such file: ${this.uri}`);
    return content;
  }

  async bytes(): Promise<Uint8Array> {
    return this.content;
  }

  create(): void {
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array): void {
    throwIfRefused(this.uri);
    disk.files.set(this.uri, bytes);
  }

  delete(): void {
    throwIfRefused(this.uri);
    if (!disk.files.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }

  rename(name: string): void {
    this.relocate(this.uri.slice(0, -this.name.length) + name);
  }

  async move(to: File): Promise<void> {
    this.relocate(to.uri);
  }

  private relocate(uri: string): void {
    disk.files.set(uri, this.content);
    disk.files.delete(this.uri);
    this.uri = uri;
  }

  open() {
    const handle = {
      offset: 0,
      readBytes: (length: number) => this.content.slice(handle.offset, (handle.offset += length)),
      writeBytes: (bytes: Uint8Array) => this.write(Uint8Array.of(...this.content, ...bytes)),
      close: () => void disk.openHandles--,
    };
    disk.openHandles++;
    return handle;
  }
}

export class Directory {
  readonly uri: string;

  constructor(parent: string | Directory, name?: string) {
    this.uri = uriOf(parent, name).replace(/\/?$/, "/");
  }

  private get heldUris(): string[] {
    return [...disk.files.keys()].filter((uri) => uri.startsWith(this.uri));
  }

  get exists(): boolean {
    return this.heldUris.length > 0;
  }

  create(): void {}

  list(): (File | Directory)[] {
    const names = this.heldUris.map((uri) => uri.slice(this.uri.length).replace(/\/.*/, "/"));
    return [...new Set(names)].map((name) =>
      name.endsWith("/") ? new Directory(this, name) : new File(this, name),
    );
  }

  delete(): void {
    throwIfRefused(this.uri);
    for (const uri of this.heldUris) disk.files.delete(uri);
  }
}

export const Paths = {
  cache: new Directory("file:///cache"),
  document: new Directory("file:///documents"),
};
