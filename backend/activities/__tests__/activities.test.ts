import { hasRealData } from "@gratweg/test/support/real-data";
import { startTestServer } from "@gratweg/test/support/test-server";
import { afterAll, describe } from "vitest";
import { liveCases } from "../../live/__tests__/live-cases";
import { archiveCases } from "./archive-cases";
import { editCases } from "./edit-cases";
import { feedCases } from "./feed-cases";
import { fileCases } from "./file-cases";
import { formatCases } from "./format-cases";
import { jobCases } from "./job-cases";
import { realFileCases } from "./real-file-cases";
import { sourceCases } from "./source-cases";

const server = await startTestServer();
afterAll(() => server.close());

describe("files", () => fileCases(server));
describe("formats", () => formatCases(server));
describe("archives", () => archiveCases(server));
describe("sources", () => sourceCases(server));
describe("jobs", () => jobCases(server));
describe("live links", () => liveCases(server));
describe("the Feed", () => feedCases(server));
describe("an activity", () => editCases(server));
describe.runIf(hasRealData)("real files", () => realFileCases(server));
