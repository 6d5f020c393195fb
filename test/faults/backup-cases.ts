import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { createScratchStorage } from "@gratweg/dev/server/scratch-storage";
import { expect, onTestFinished, test } from "vitest";
import { madeRecording } from "../support/made-activities";
import { madeRoute } from "../support/made-routes";
import { cameraPhoto } from "../support/photo-spots";
import { scratchFolder } from "../support/scratch-folder";
import { exportedFiles } from "./exported-files";
import { stallImport } from "./work-under-way";

const MANUAL = readFileSync(new URL("../../docs/operating.md", import.meta.url), "utf8");

function runCommandsUnder(heading, settings) {
  const [, commands] = /```sh\n(.*?)```/s.exec(MANUAL.split(`# ${heading}\n`)[1]);
  return promisify(execFile)("sh", ["-ec", commands], { env: { ...process.env, ...settings } });
}

export function backupCases(site) {
  test("a backup made as the manual says, while a server works, is restored and opens", async () => {
    const [server] = await site.servers(1);
    const account = await site.newAccount();
    const { http } = server.as(account);
    await http.put("/routes").send(madeRoute()).expect(200);
    const { id } = (await http.put("/activities").send(madeRecording()).expect(200)).body;
    await http.post(`/activities/${id}/photos`).attach("file", await cameraPhoto(), "a.jpg");
    const before = await exportedFiles({ http });
    expect(Object.keys(before).join()).toMatch(/routes\/.*photos\/.*activities\//);
    const importing = await stallImport(site, server, await site.newAccount());

    const BACKUP = join(scratchFolder(), "today");
    await runCommandsUnder("Backing up", { ...site.config, BACKUP }).finally(importing.release);
    const { config, remove } = await createScratchStorage();
    onTestFinished(remove);
    await runCommandsUnder("Restoring", { ...config, BACKUP });

    const restored = await site.start(config);
    onTestFinished(() => restored.signal("SIGKILL"));
    await restored.as().http.get("/readyz").expect(200);
    expect(await exportedFiles(restored.as(account))).toEqual(before);
    await importing.expectEachFileOnce(restored);
  });
}
