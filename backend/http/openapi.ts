import { noAnswer } from "@gratweg/core/contract/common";
import { hasBody, PATH_PARAMETER, type Access, type Endpoint } from "@gratweg/core/contract/endpoint";
import { refusalSchema } from "@gratweg/core/contract/refusal";
import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from "zod-openapi";

const SECURITY: Record<Access, ZodOpenApiOperationObject["security"]> = {
  public: [],
  optional: [{}, { bearer: [] }],
  user: [{ bearer: [] }],
};

export function describeApi(endpoints: Endpoint[], publicUrl: string): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(PATH_PARAMETER, "{$1}");
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: describeOperation(endpoint) };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Gratweg", version: "1" },
    servers: [{ url: publicUrl }],
    components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    paths,
  });
}

function describeOperation(endpoint: Endpoint): ZodOpenApiOperationObject {
  const pathNames = new Set(Array.from(endpoint.path.matchAll(PATH_PARAMETER), ([, name]) => name));
  const fieldsWhere = (inPath: boolean): z.ZodObject =>
    z.object(
      Object.fromEntries(Object.entries(endpoint.input.shape).filter(([name]) => pathNames.has(name) === inPath)),
    );
  const fields = fieldsWhere(false);
  const content = endpoint.maxUploadBytes
    ? { "multipart/form-data": { schema: fields.extend({ file: z.file() }) } }
    : { "application/json": { schema: fields } };
  return {
    summary: endpoint.summary,
    security: SECURITY[endpoint.access],
    requestParams: { path: fieldsWhere(true), ...(!hasBody(endpoint) && { query: fields }) },
    requestBody: hasBody(endpoint) ? { content } : undefined,
    responses: {
      ...describeAnswer(endpoint),
      "4XX": { description: "Refused", content: { "application/json": { schema: refusalSchema } } },
    },
  };
}

function describeAnswer({ answer, produces, status = 200 }: Endpoint): ZodOpenApiResponsesObject {
  if (answer === noAnswer) return { 204: { description: "Done" } };
  const content = produces ? { [produces]: {} } : { "application/json": { schema: answer } };
  return { [status]: { description: "The answer", content } };
}
