import type { AnswerOf, Endpoint, InputOf } from "./endpoint";

/** A file on the device: a `file:` or `content:` address on a phone, a `blob:` or `data:` one in a browser. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface CallOptions {
  signal?: { readonly aborted: boolean };
  /** For an endpoint that takes an upload. */
  file?: LocalFile;
  /** Sent in place of the session's token. */
  token?: string;
}

/** All that the app knows of the server. A call rejects with a `Refusal`, or with `Unreachable`. */
export interface ApiClient {
  readonly baseUrl: string;
  /** Sent as the bearer header of every later call. */
  setToken(token: string | null): void;
  call<E extends Endpoint>(endpoint: E, input: InputOf<E>, options?: CallOptions): Promise<AnswerOf<E>>;
}

/** No answer came, so the server may or may not have acted on the call. */
export class Unreachable extends Error {
  constructor(cause?: unknown) {
    super("The server cannot be reached.", { cause });
    this.name = "Unreachable";
  }
}
