import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { devicePhotos } from "../photos";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

test.each([
  [6048, 8064, { height: 2560 }],
  [800, 600, { width: 800 }],
])("a HEIC of %i × %i becomes a JPEG, shrunk but never enlarged", async (width, height, size) => {
  const image = { width, height, release() {}, saveAsync: async ({ format }) => ({ uri: `file:///out.${format}` }) };
  const editor = { resize: jest.fn(() => editor), renderAsync: async () => image, release() {} };
  ImageManipulator.manipulate.mockReturnValue(editor);
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///in.heic" }] });

  expect(await devicePhotos.pick()).toEqual([{ uri: "file:///out.jpeg", name: "photo.jpg", type: "image/jpeg" }]);
  expect(editor.resize).toHaveBeenCalledWith(size);
});

test("cancelling picks nothing", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await devicePhotos.pick()).toEqual([]);
});
