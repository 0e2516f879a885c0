import { act } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

export function dragCard(translationX: number) {
  return act(() =>
    fireGestureHandler(getByGestureTestId("current-card-pan"), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: translationX / 2 },
      { translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

/** Swipes one card per letter of `choices`. */
export async function swipeCards(choices: string) {
  for (const choice of choices) await dragCard(choice === "A" ? -600 : 600);
}
