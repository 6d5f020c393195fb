import { BadFile, reading, type InputFile } from "../importer";
import { listBlobs, readBlobs, type BlobPlace } from "./pbf-blobs";
import { PbfBlock } from "./pbf-block";
import { decodeHeader, unsupportedFeature, type PbfHeader } from "./pbf-header";

/** A PBF file whose frame and header have been checked. */
export interface Extract {
  file: InputFile;
  header: PbfHeader;
  blocks: BlobPlace[];
}

export function openExtract(file: InputFile): Promise<Extract> {
  return reading(file, async () => {
    const places = await listBlobs(file);
    const headerPlaces = places.filter(({ isHeader }) => isHeader);
    const headers: PbfHeader[] = [];
    for await (const [header] of readBlobs(file, headerPlaces, decodeHeader)) {
      const cause = unsupportedFeature(header);
      if (cause) throw new BadFile(file, cause);
      headers.push(header);
    }
    return { file, header: headers[0]!, blocks: places.filter(({ isHeader }) => !isHeader) };
  });
}

export function readBlocks({ file }: Extract, places: BlobPlace[]): AsyncGenerator<[PbfBlock, BlobPlace]> {
  return readBlobs(file, places, (bytes) => new PbfBlock(bytes));
}

/**
 * Oldest first, since a later copy of an element wins. An earlier edition of the same region is left out, as it would
 * only bring back what has been deleted since.
 */
export function inReadingOrder(extracts: Extract[]): Extract[] {
  return extracts
    .filter((extract) => !extracts.some((other) => isSameRegion(extract, other) && timeOf(other) > timeOf(extract)))
    .sort((a, b) => timeOf(a) - timeOf(b));
}

function timeOf({ header }: Extract): number {
  return header.dataAt?.getTime() ?? 0;
}

function isSameRegion({ header: a }: Extract, { header: b }: Extract): boolean {
  return Boolean(a.updatesUrl && a.bounds) && a.updatesUrl === b.updatesUrl && String(a.bounds) === String(b.bounds);
}
