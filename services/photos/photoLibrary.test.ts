import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { devicePhotoLibrary } from "./photoLibrary";

const mockDeleteFile = jest.fn();
const mockDeleteDirectory = jest.fn();

jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: jest.fn((...segments) => ({
    exists: true,
    delete: () => mockDeleteDirectory(segments.join("/")),
  })),
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function mockPickedHeic(width = 800, height = 600) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/converted.${format}` });
  const context = { resize: jest.fn(), renderAsync: async () => ({ width, height, saveAsync }) };
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///cache/picked.heic" }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => jest.clearAllMocks());

it("converts a HEIC from the picker to JPEG", async () => {
  mockPickedHeic();
  const photo = await devicePhotoLibrary.pickPhoto();
  expect(photo.file).toMatchObject({ uri: "file:///cache/converted.jpeg", type: "image/jpeg" });
});

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])("limits the longer side of %i×%i", async (width, height, expectedSize) => {
  const { resize } = mockPickedHeic(width, height);
  await devicePhotoLibrary.pickPhoto();
  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it("does not enlarge a small photo", async () => {
  const { resize } = mockPickedHeic();
  await devicePhotoLibrary.pickPhoto();
  expect(resize).not.toHaveBeenCalled();
});

it("deletes the picker's copy and the converted file", async () => {
  mockPickedHeic();
  (await devicePhotoLibrary.pickPhoto()).deleteTemporaryFile();
  expect(mockDeleteFile.mock.calls.flat()).toEqual([
    "file:///cache/picked.heic",
    "file:///cache/converted.jpeg",
  ]);
});

it("deletes the directory in which Android's crop step leaves a copy", async () => {
  mockPickedHeic();
  await devicePhotoLibrary.pickPhoto();
  expect(mockDeleteDirectory).toHaveBeenCalledWith("file:///cache/ImagePicker");
});

it("resolves to null when the picker is cancelled", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await devicePhotoLibrary.pickPhoto()).toBeNull();
});
