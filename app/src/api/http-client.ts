import { type ApiClient, type CallOptions, Unreachable } from "@gratweg/core/contract/client";
import { type AnswerOf, type Endpoint, fillPath, hasBody, type InputOf } from "@gratweg/core/contract/endpoint";
import { Refusal, refusalSchema } from "@gratweg/core/contract/refusal";
import { type AxiosRequestConfig, type AxiosResponse, create, isCancel } from "axios";
import { CALL_TIMEOUT_MS, FILE_TIMEOUT_MS } from "@/constants/timing";
import { uploadBody } from "./upload-body";

function readJson({ data }: AxiosResponse<string | ArrayBuffer>): unknown {
  try {
    return JSON.parse(typeof data === "string" ? data : new TextDecoder().decode(data));
  } catch (error) {
    // Not our server's voice: a proxy's error page, or the sign-in page of a hut's Wi-Fi.
    throw new Unreachable(error);
  }
}

function readAnswer(endpoint: Endpoint, response: AxiosResponse<string | ArrayBuffer>): unknown {
  if (response.status === 204) return undefined;
  if (response.status < 300)
    return endpoint.produces ? new Uint8Array(response.data as ArrayBuffer) : readJson(response);
  const { code = "unknown", message = "", ...details } = refusalSchema.safeParse(readJson(response)).data ?? {};
  throw new Refusal(response.status, code, message, details);
}

export function createHttpClient(baseUrl: string): ApiClient {
  const http = create({
    baseURL: baseUrl,
    validateStatus: null,
    paramsSerializer: { indexes: null },
  });
  let sessionToken: string | null = null;

  return {
    baseUrl,
    setToken(token) {
      sessionToken = token;
    },
    async call<E extends Endpoint>(endpoint: E, input: InputOf<E>, options: CallOptions = {}) {
      const { path, fields } = fillPath(endpoint, input);
      const token = options.token ?? sessionToken;
      const request: AxiosRequestConfig = {
        method: endpoint.method,
        url: path,
        signal: options.signal,
        timeout: options.file || endpoint.produces ? FILE_TIMEOUT_MS : CALL_TIMEOUT_MS,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        responseType: endpoint.produces ? "arraybuffer" : "text",
        ...(hasBody(endpoint) ? { data: fields } : { params: fields }),
        ...(options.file && { data: await uploadBody(options.file, fields) }),
      };
      const response = await http.request(request).catch((error: unknown) => {
        throw isCancel(error) ? error : new Unreachable(error);
      });
      return readAnswer(endpoint, response) as AnswerOf<E>;
    },
  };
}
