import { startTestServer } from "@gratweg/test/support/test-server";
import { expect, onTestFinished, test } from "vitest";

const FINGERPRINTS = ["AB", "0C"].map((byte) => Array(32).fill(byte).join(":"));

test("both systems learn which app opens the links under /app/", async () => {
  const settings = {
    IOS_APP_ID: "A1B2C3D4E5.app.gratweg",
    ANDROID_CERTIFICATES: FINGERPRINTS.join(", ").toLowerCase(),
  };
  const server = await startTestServer({ settings });
  onTestFinished(() => server.close());
  const read = async (name) =>
    (
      await server.http
        .get(`/.well-known/${name}`)
        .expect(200)
        .expect("Content-Type", /^application\/json/)
    ).body;

  expect((await read("apple-app-site-association")).applinks.details).toEqual([
    { appIDs: [settings.IOS_APP_ID], components: [{ "/": "/app/*" }] },
  ]);
  expect(await read("assetlinks.json")).toMatchObject([
    { target: { package_name: "app.gratweg", sha256_cert_fingerprints: FINGERPRINTS } },
  ]);
});
