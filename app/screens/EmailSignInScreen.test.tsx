import { fireEvent, screen } from "@testing-library/react-native";

import { buildErrorBody, getRequestBodies, mockApi } from "@/test/mockApi";
import { pressButton } from "@/test/pressButton";
import { flushUpdates, renderScreen } from "@/test/renderScreen";

import { EmailSignInScreen } from "./EmailSignInScreen";

async function submitEmail(text) {
  const result = await renderScreen(EmailSignInScreen);
  await fireEvent.changeText(screen.getByLabelText("E-mail address"), text);
  await fireEvent.press(screen.getByRole("button", { name: "Send my code" }));
  await flushUpdates();
  return result;
}

it("requests a code for the trimmed address", async () => {
  mockApi.onPost("/auth/code").reply(200, { resendAfterSeconds: 30 });
  const { onNavigate } = await submitEmail(" maya@example.com ");
  expect(getRequestBodies("post")).toEqual([{ email: "maya@example.com", language: "en" }]);
  expect(onNavigate).toHaveBeenCalledWith(
    "VerificationCode",
    expect.objectContaining({ email: "maya@example.com" }),
  );
});

it("explains an invalid address", async () => {
  mockApi.onPost("/auth/code").reply(422, buildErrorBody("validation_failed"));
  await submitEmail("maya");
  expect(await screen.findByRole("alert")).toHaveTextContent(
    "Enter an address like you@example.com.",
  );
});

it("shows the wait time of a rate limit", async () => {
  mockApi
    .onPost("/auth/code")
    .reply(429, buildErrorBody("rate_limited", { retryAfterSeconds: 1200 }));
  await submitEmail("maya@example.com");
  expect(await screen.findByRole("alert")).toHaveTextContent(
    "Too many tries. Try again in 20 minutes.",
  );
});

it("keeps the address and offers Retry when the server is unreachable", async () => {
  mockApi.onPost("/auth/code").networkError();
  await submitEmail("maya@example.com");
  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.getByDisplayValue("maya@example.com")).toBeOnTheScreen();
});

describe("at the resend limit, after going back from the code screen", () => {
  async function submitSecondEmail(text) {
    mockApi.onPost("/auth/code").reply(200, { resendAfterSeconds: 30 });
    const { onNavigate } = await submitEmail("maya@example.com");
    onNavigate.mockClear();
    mockApi
      .onPost("/auth/code")
      .reply(429, buildErrorBody("rate_limited", { retryAfterSeconds: 20 }));
    await fireEvent.changeText(screen.getByLabelText("E-mail address"), text);
    await pressButton("Send my code");
    return onNavigate;
  }

  it("reopens the code screen for the same address", async () => {
    expect(await submitSecondEmail("Maya@example.com")).toHaveBeenCalledWith(
      "VerificationCode",
      expect.anything(),
    );
  });

  it("does not open it for an address that was sent no code", async () => {
    expect(await submitSecondEmail("deniz@example.com")).not.toHaveBeenCalled();
  });
});
