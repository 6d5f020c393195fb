import type { z } from "zod";

/** `optional` serves visitors, and knows the user when a token is sent. */
export type Access = "public" | "optional" | "user";

/** One call of the API. The server's handlers, the app's client, the fake and `/openapi.json` all read these. */
export interface Endpoint<
  Input extends z.ZodObject = z.ZodObject,
  Answer extends z.ZodType = z.ZodType,
  Who extends Access = Access,
> {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Each `:name` is filled from the input. The other fields travel in the query (GET, DELETE) or the body. */
  path: string;
  summary: string;
  access: Who;
  input: Input;
  /** `noAnswer` gives 204. */
  answer: Answer;
  status?: 200 | 202;
  /** Makes the body multipart, with one file of at most this size in the field `file`. */
  maxUploadBytes?: number;
  /** Makes the answer a file of this media type; `answer` is then `fileAnswer`. */
  produces?: string;
}

export type InputOf<E extends Endpoint> = z.input<E["input"]>;
export type ParsedInputOf<E extends Endpoint> = z.output<E["input"]>;
export type AnswerOf<E extends Endpoint> = z.output<E["answer"]>;

export function defineEndpoint<Input extends z.ZodObject, Answer extends z.ZodType, Who extends Access>(
  endpoint: Endpoint<Input, Answer, Who>,
): Endpoint<Input, Answer, Who> {
  return endpoint;
}

export function hasBody({ method }: Endpoint): boolean {
  return method !== "GET" && method !== "DELETE";
}

export const PATH_PARAMETER = /:(\w+)/g;

/** Fills the path's parameters from the input, and returns the fields that are left. */
export function fillPath(endpoint: Endpoint, input: object): { path: string; fields: Record<string, unknown> } {
  const fields = new Map(Object.entries(input));
  const path = endpoint.path.replace(PATH_PARAMETER, (_, name: string) => {
    const value = encodeURIComponent(String(fields.get(name)));
    fields.delete(name);
    return value;
  });
  return { path, fields: Object.fromEntries(fields) };
}
