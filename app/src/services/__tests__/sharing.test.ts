import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { deviceFiles } from "../files";
import { deviceSharing } from "../sharing";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("the share sheet gets a file with the newest content, which is cleared later", async () => {
  const gpx = { name: "Horn.gpx", type: "application/gpx+xml" };
  await deviceSharing.shareFile({ ...gpx, content: "an older, longer text" });
  await deviceSharing.shareFile({ ...gpx, content: "<gpx/>" });
  const [uri, options] = shareAsync.mock.lastCall;
  expect([uri.split("/").pop(), options, await new File(uri).text()]).toEqual([
    "Horn.gpx",
    { mimeType: gpx.type },
    "<gpx/>",
  ]);

  deviceFiles.clearCopies();
  expect(new File(uri).exists).toBe(false);
});

test("a picked file can be read until its copy is cleared, and cancelling picks none", async () => {
  const copy = new File(Paths.cache, "DocumentPicker", "1.gpx");
  copy.create({ intermediates: true });
  copy.write("Hütte");
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri, name: "Tour.gpx", size: 6 }] });
  const [picked] = await deviceFiles.pick();
  expect([picked.name, await picked.text()]).toEqual(["Tour.gpx", "Hütte"]);
  deviceFiles.clearCopies();
  expect(copy.exists).toBe(false);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await deviceFiles.pick()).toEqual([]);
});

test.each([
  ["ios", "url"],
  ["android", "message"],
])("on %s a link is shared as the %s", async (system, field) => {
  jest.replaceProperty(Platform, "OS", system);
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await deviceSharing.shareLink({ url: "https://gratweg.example/app/shared/a", title: "Horn" });
  expect(share.mock.lastCall[0][field]).toBe("https://gratweg.example/app/shared/a");
});
