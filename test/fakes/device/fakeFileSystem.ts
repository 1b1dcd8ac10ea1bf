import { extname } from 'node:path';

// An in-memory replacement for the part of expo-file-system that the app uses.

export const fileContents = new Map<string, string | Uint8Array>();

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get exists() {
    return this.listFileUris().length > 0;
  }

  create() {}

  delete() {
    if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
    this.listFileUris().forEach((uri) => fileContents.delete(uri));
  }

  private listFileUris() {
    return [...fileContents.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export class Directory extends Entry {}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  create() {
    this.write('');
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  get extension() {
    return extname(this.uri);
  }

  get size() {
    return fileContents.get(this.uri)?.length ?? 0;
  }

  write(content: string | Uint8Array) {
    fileContents.set(this.uri, content);
  }

  moveSync(destination: File) {
    const content = fileContents.get(this.uri) ?? '';
    this.delete();
    destination.write(content);
  }
}

export const Paths = { cache: 'file:///cache', document: 'file:///document' };
