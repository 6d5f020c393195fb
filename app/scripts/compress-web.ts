import { readFile, writeFile } from "node:fs/promises";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { glob } from "tinyglobby";

// The two levels above it are many times slower.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

// Once here, since compressing the bundle would cost the server a third of a second for each new visitor.
for (const path of await glob("dist/**/*.{js,mjs,css,ttf}")) {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, brotliCompressSync(bytes, BROTLI));
  await writeFile(`${path}.gz`, gzipSync(bytes));
}
