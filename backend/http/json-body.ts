import { promisify } from "node:util";
import express, { type Request, type Response } from "express";

const SMALL_BODY_BYTES = 100_000;
const MAX_BYTES_ARRIVING = 256e6;

const parse = promisify(express.json({ limit: "10mb" }));
let bytesArriving = 0;

/** Fills `request.body`. */
export function readJsonBody(request: Request, response: Response): Promise<void> {
  const { "content-length": length, "transfer-encoding": encoding } = request.headers;
  const mayBeLarge = encoding !== undefined || Number(length) > SMALL_BODY_BYTES;
  if (mayBeLarge && request.is("json") && !request.destroyed) countWhileArriving(request);
  return parse(request, response);
}

/** A body is held until it is whole, so large ones are cut off once too much is held. */
function countWhileArriving(request: Request): void {
  let bytes = 0;
  const count = ({ length }: Buffer): void => {
    bytes += length;
    bytesArriving += length;
    if (bytesArriving > MAX_BYTES_ARRIVING && bytes > SMALL_BODY_BYTES) request.destroy();
  };
  request.on("data", count).once("close", () => {
    request.off("data", count);
    bytesArriving -= bytes;
  });
}
