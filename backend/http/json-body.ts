import { promisify } from "node:util";
import express, { type Request, type Response } from "express";

const SMALL_BODY_BYTES = 100_000;
const MAX_BYTES_ARRIVING = 256e6;

const parse = promisify(express.json({ limit: "10mb" }));
let bytesArriving = 0;

/** Fills `request.body`. A body is held until it is whole, so large ones are cut off once too much is held. */
export async function readJsonBody(request: Request, response: Response): Promise<void> {
  const { "content-length": length, "transfer-encoding": encoding } = request.headers;
  if (!encoding && Number(length ?? 0) <= SMALL_BODY_BYTES) return parse(request, response);
  let bytes = 0;
  const count = ({ length: more }: Buffer): void => {
    bytes += more;
    bytesArriving += more;
    if (bytesArriving > MAX_BYTES_ARRIVING && bytes > SMALL_BODY_BYTES) request.destroy();
  };
  if (request.is("json")) request.on("data", count);
  try {
    await parse(request, response);
  } finally {
    request.off("data", count);
    bytesArriving -= bytes;
  }
}
