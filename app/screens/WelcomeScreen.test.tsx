import { act, fireEvent, screen } from "@testing-library/react-native";

import { accessRevoked } from "@/store/authSlice";
import { renderScreen } from "@/test/renderScreen";

import { WelcomeScreen } from "./WelcomeScreen";

it("switches to Turkish at once", async () => {
  await renderScreen(WelcomeScreen);
  await fireEvent.press(screen.getByRole("radio", { name: "Türkçe" }));
  expect(screen.getByRole("button", { name: "E-postayla devam et" })).toBeOnTheScreen();
});

it("opens e-mail sign-in", async () => {
  const { onNavigate } = await renderScreen(WelcomeScreen);
  await fireEvent.press(screen.getByRole("button", { name: "Continue with e-mail" }));
  expect(onNavigate).toHaveBeenCalledWith("EmailSignIn");
});

it("explains a sign-out that the server caused", async () => {
  const { store } = await renderScreen(WelcomeScreen);
  await act(() => store.dispatch(accessRevoked()));
  expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
});
