import { readdir, realpath, stat } from "node:fs/promises";
import { basename, join, sep } from "node:path";
import { BadFile, reading, type Importer, type InputFile } from "./importer";

export interface SortedFiles {
  byImporter: Map<Importer, InputFile[]>;
  /** Files of no supported kind that were found in a folder, such as a licence. */
  passedOver: InputFile[];
}

export async function sortInputFiles(paths: string[], importers: Importer[]): Promise<SortedFiles> {
  const supported = `Supported: ${importers.map(({ title }) => title).join(", ")}.`;
  const found = new Map<string, { file: InputFile; importer?: Importer }>();
  for (const path of paths) {
    const isFolder = await stat(path).then(
      (stats) => stats.isDirectory(),
      () => Promise.reject(new BadFile({ name: path }, "there is no such file or folder.")),
    );
    let anyRecognised = false;
    for (const file of await listFiles(isFolder ? await pathsBelow(path) : [path])) {
      const importer = await findImporter(file, importers);
      found.set(await realpath(file.path), { file, importer });
      if (importer) anyRecognised = true;
    }
    if (!anyRecognised) {
      const cause = isFolder ? "holds no file of a supported kind" : "is not a supported kind of file";
      throw new BadFile({ name: basename(path) }, `${cause}. ${supported}`);
    }
  }
  const filesOf = (importer?: Importer): InputFile[] =>
    [...found.values()].filter((entry) => entry.importer === importer).map(({ file }) => file);
  const groups = importers.map((importer) => [importer, filesOf(importer)] as const);
  return { byImporter: new Map(groups.filter(([, files]) => files.length > 0)), passedOver: filesOf(undefined) };
}

async function pathsBelow(folder: string): Promise<string[]> {
  const isHidden = (path: string): boolean => path.split(sep).some((part) => part.startsWith("."));
  const entries = await readdir(folder, { recursive: true });
  return entries.filter((path) => !isHidden(path)).map((path) => join(folder, path));
}

async function listFiles(paths: string[]): Promise<InputFile[]> {
  const files: InputFile[] = [];
  for (const path of paths.toSorted()) {
    const stats = await reading({ name: basename(path) }, () => stat(path));
    if (stats.isFile()) files.push({ path, name: basename(path), bytes: stats.size });
  }
  return files;
}

async function findImporter(file: InputFile, importers: Importer[]): Promise<Importer | undefined> {
  for (const importer of importers) {
    if (await reading(file, () => importer.recognises(file))) return importer;
  }
  return undefined;
}
