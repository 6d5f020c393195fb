import type { Readable } from "node:stream";
import type { AnswerOf, Endpoint, ParsedInputOf } from "@gratweg/core/contract/endpoint";
import type { Request, Response } from "express";
import type { SignedInUser } from "../account/sessions";
import type { Upload } from "./upload";

interface UserByAccess {
  public: null;
  optional: SignedInUser | null;
  user: SignedInUser;
}

export interface Call<E extends Endpoint> {
  input: ParsedInputOf<E>;
  user: UserByAccess[E["access"]];
  /** Given when the endpoint has `maxUploadBytes`. */
  upload?: Upload;
  request: Request;
  /** For headers only: the body is what the handler returns. */
  response: Response;
}

/** An answer that is already written out, such as by a worker thread. */
export class WrittenJson {
  constructor(readonly text: string | Uint8Array) {}
}

type Reply<E extends Endpoint> = AnswerOf<E> extends Uint8Array ? Uint8Array | Readable : AnswerOf<E> | WrittenJson;

export interface Handler {
  endpoint: Endpoint;
  respond(call: Call<Endpoint>): unknown;
}

/** Answers an endpoint of the contract. To refuse, throw a `Refusal`. */
export function handle<E extends Endpoint>(
  endpoint: E,
  respond: (call: Call<E>) => Reply<E> | Promise<Reply<E>>,
): Handler {
  return { endpoint, respond };
}
