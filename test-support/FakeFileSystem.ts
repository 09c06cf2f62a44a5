/** The part of react-native-blob-util's `fs` that the app uses. It fails where either platform does. */
export class FakeFileSystem {
  dirs = { DocumentDir: '/documents', CacheDir: '/cache' };
  /** The content of each file by its path. A directory has null. */
  entries = new Map();

  reset() {
    this.entries = new Map(Object.values(this.dirs).map(path => [path, null]));
  }

  addFile(path, content = 'content') {
    this.addDirectories(getParentPath(path));
    this.entries.set(path, content);
  }

  listFilePaths() {
    return [...this.entries.keys()].filter(path => this.entries.get(path) !== null);
  }

  async exists(path) {
    return this.entries.has(path);
  }

  async readFile(path) {
    this.assertExists(path);
    return this.entries.get(path);
  }

  async stat(path) {
    return { size: (await this.readFile(path)).length };
  }

  async ls(directory) {
    this.assertExists(directory);
    return [...this.entries.keys()]
      .filter(path => getParentPath(path) === directory)
      .map(path => path.slice(directory.length + 1));
  }

  async mkdir(path) {
    if (this.entries.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    this.addDirectories(path);
  }

  async cp(sourcePath, targetPath) {
    this.assertExists(getParentPath(targetPath));
    this.entries.set(targetPath, await this.readFile(sourcePath));
  }

  async mv(sourcePath, targetPath) {
    await this.cp(sourcePath, targetPath);
    this.entries.delete(sourcePath);
  }

  async unlink(rootPath) {
    this.assertExists(rootPath);
    [...this.entries.keys()]
      .filter(path => path === rootPath || path.startsWith(`${rootPath}/`))
      .forEach(path => this.entries.delete(path));
  }

  private addDirectories(path) {
    for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
      this.entries.set(directory, null);
    }
  }

  private assertExists(path) {
    if (!this.entries.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  }
}

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}
