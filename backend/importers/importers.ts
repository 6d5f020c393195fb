import { hutListImporter } from "./hut-list/hut-list-importer";
import type { Importer } from "./importer";

/** In the order in which they run: each may read what those before it wrote. The first to recognise a file takes it. */
export const importers: Importer[] = [hutListImporter];
