import { act, screen, waitFor } from "@testing-library/react-native";

import { setAccessToken } from "@/services/api/apiClient";
import { buildHome, buildLinkedHome, buildMe } from "@/test/factories";
import { buildErrorBody, getRequestBodies, mockApi } from "@/test/mockApi";
import { buildBadge } from "@/test/premiumFactories";
import { pressButton } from "@/test/pressButton";
import { flushUpdates, renderScreen } from "@/test/renderScreen";

import { CoupleProfileScreen } from "./CoupleProfileScreen";

const me = buildMe({ isPremium: true });
const EMPTY_PROFILE = { id: "couple", startDate: null, daysTogether: null, photoUrl: null };
const PHOTO_URL = "/couple/photo?version=1";
const BADGES = [
  buildBadge("Spark", { progress: 2, threshold: 3 }),
  buildBadge("Telepathy", { progress: 1, unlockedAt: new Date(2027, 0, 5).toISOString() }),
];

beforeEach(() => {
  mockApi.onGet("/badges").reply(200, { items: BADGES });
});

function renderProfile(overrides = {}) {
  mockApi.onGet("/couple").reply(200, { ...EMPTY_PROFILE, ...overrides });
  return renderScreen(CoupleProfileScreen, { home: buildLinkedHome({ me }) });
}

async function addPhoto() {
  const photo = { file: new Blob(["jpeg"]), deleteTemporaryFile: jest.fn() };
  const { services } = await renderProfile();
  services.photoLibrary.pickPhoto.mockResolvedValue(photo);
  await pressButton("Add your photo");
  return photo;
}

it("shows the paywall to a free user", async () => {
  await renderScreen(CoupleProfileScreen, { home: buildLinkedHome() });
  expect(screen.getByRole("heading", { name: "Twosay Premium" })).toBeOnTheScreen();
});

it("leads an unlinked user to the invitation", async () => {
  const { onNavigate } = await renderScreen(CoupleProfileScreen, { home: buildHome({ me }) });
  await pressButton("Invite your partner");
  expect(onNavigate).toHaveBeenCalledWith("Invitation");
});

it("loads the profile on Retry after a failure", async () => {
  mockApi.onGet("/badges").networkError();
  await renderProfile();
  await screen.findByRole("button", { name: "Retry" });
  mockApi.onGet("/badges").reply(200, { items: BADGES });
  await pressButton("Retry");
  expect(await screen.findByRole("heading", { name: "Maya & Deniz" })).toBeOnTheScreen();
});

describe("start date", () => {
  async function confirmDate(date) {
    const { services } = await renderProfile();
    await pressButton("Set start date");
    await act(() => services.DatePicker.mock.lastCall[0].onConfirm(date));
    await flushUpdates();
  }

  it("shows the days together since the calendar date", async () => {
    await renderProfile({ startDate: "2026-09-30", daysTogether: 100 });
    expect(
      await screen.findByRole("button", { name: /^100 days together, since 30 September 2026/ }),
    ).toBeOnTheScreen();
  });

  it.each([0, 23])("saves a date picked at %i:30 as picked", async (hour) => {
    mockApi.onPatch("/couple").reply(200, EMPTY_PROFILE);
    await confirmDate(new Date(2024, 1, 29, hour, 30));
    expect(getRequestBodies("patch")).toEqual([{ startDate: "2024-02-29" }]);
  });

  it("names the cause when the server refuses the date", async () => {
    mockApi.onPatch("/couple").reply(422, buildErrorBody("start_date_in_future"));
    await confirmDate(new Date());
    expect(await screen.findByText("The start date can’t be in the future.")).toBeOnTheScreen();
  });
});

describe("photo", () => {
  it("is fetched with the access token", async () => {
    setAccessToken("token");
    await renderProfile({ photoUrl: PHOTO_URL });
    const photo = await screen.findByLabelText("Your couple photo");
    expect(photo).toHaveProp("source", [
      { uri: PHOTO_URL, headers: { Authorization: "Bearer token" } },
    ]);
  });

  it("is not cached on disk", async () => {
    await renderProfile({ photoUrl: PHOTO_URL });
    expect(await screen.findByLabelText("Your couple photo")).toHaveProp("cachePolicy", "memory");
  });

  it("shows the upload progress", async () => {
    let sendResponse;
    mockApi.onPut("/couple/photo").reply(({ onUploadProgress }) => {
      onUploadProgress({ progress: 0.4 });
      return new Promise((resolve) => (sendResponse = resolve));
    });
    await addPhoto();
    expect(
      await screen.findByRole("progressbar", { name: "Uploading", value: { now: 40 } }),
    ).toBeOnTheScreen();
    sendResponse([200]);
    await screen.findByText("Photo saved.");
  });

  it("names the cause of a failed upload", async () => {
    mockApi.onPut("/couple/photo").reply(413, buildErrorBody("photo_too_large"));
    await addPhoto();
    expect(await screen.findByText(/^That photo is too large/)).toBeOnTheScreen();
  });

  it.each([200, 503])("deletes the temporary file after status %i", async (status) => {
    mockApi.onPut("/couple/photo").reply(status);
    const photo = await addPhoto();
    await waitFor(() => expect(photo.deleteTemporaryFile).toHaveBeenCalledTimes(1));
  });

  it("uploads nothing when the picker is cancelled", async () => {
    await renderProfile();
    await pressButton("Add your photo");
    expect(mockApi.history.put).toHaveLength(0);
  });

  it("offers Settings when the permission is denied", async () => {
    const { services } = await renderProfile();
    services.photoLibrary.requestPermission.mockResolvedValue(false);
    await pressButton("Add your photo");
    await pressButton("Open Settings");
    expect(services.photoLibrary.openPermissionSettings).toHaveBeenCalled();
  });

  it("is removed only after confirmation", async () => {
    mockApi.onDelete("/couple/photo").reply(204);
    await renderProfile({ photoUrl: PHOTO_URL });
    await pressButton("Remove photo");
    expect(mockApi.history.delete).toHaveLength(0);
    await pressButton("Remove");
    expect(mockApi.history.delete).toHaveLength(1);
  });
});

describe("badges", () => {
  it("lists unlocked badges first", async () => {
    await renderProfile();
    const [firstBadge] = await screen.findAllByRole("button", { name: /locked/ });
    expect(firstBadge).toHaveAccessibleName("Telepathy, unlocked");
  });

  it("shows the progress of a locked badge in its sheet", async () => {
    await renderProfile();
    await pressButton("Spark, locked, 2 of 3");
    expect(screen.getByRole("progressbar", { name: "Progress" })).toHaveAccessibilityValue({
      now: 67,
    });
  });

  it("shows the date of an unlocked badge in its sheet", async () => {
    await renderProfile();
    await pressButton("Telepathy, unlocked");
    expect(screen.getByText("Unlocked on 5 January 2027")).toBeOnTheScreen();
  });
});
