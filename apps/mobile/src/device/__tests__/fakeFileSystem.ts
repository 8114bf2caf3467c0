import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

type Part = string | { uri: string };

/** expo-file-system over a real folder. Like the native module, it creates and replaces nothing unasked. */
export function fakeFileSystem(root: string) {
  class Entry {
    path: string;
    constructor(first: Part, ...names: string[]) {
      this.path = join(fileURLToPath(typeof first === 'string' ? first : first.uri), ...names);
    }
    get uri() {
      return pathToFileURL(this.path).href;
    }
    get exists() {
      return fs.existsSync(this.path);
    }
  }

  class Directory extends Entry {
    create({ idempotent = false } = {}) {
      if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
    }
  }

  class File extends Entry {
    get size() {
      return fs.statSync(this.path).size;
    }
    create({ overwrite = false } = {}) {
      fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    }
    async bytes() {
      return Uint8Array.from(fs.readFileSync(this.path));
    }
    async write(content: string | Uint8Array, { append = false } = {}) {
      fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
    }
    async move(to: File, { overwrite = false } = {}) {
      if (to.exists && !overwrite) throw new Error(`${basename(to.path)} already exists`);
      fs.renameSync(this.path, to.path);
      this.path = to.path;
    }
    delete() {
      fs.unlinkSync(this.path);
    }
  }

  function folder(name: string) {
    const directory = new Directory(pathToFileURL(root).href, name);
    directory.create({ idempotent: true });
    return directory;
  }

  const Paths = { cache: folder('cache'), document: folder('documents'), availableDiskSpace: 5e9 };
  return { File, Directory, Paths };
}
