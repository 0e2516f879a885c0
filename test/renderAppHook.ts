import { renderScreen } from "./renderScreen";

/** Runs `useHook` in a screen inside the app's providers. `getResult` returns its latest value. */
export async function renderAppHook<Value>(
  useHook: () => Value,
  options?: Parameters<typeof renderScreen>[1],
) {
  const onRender = jest.fn();
  function HookScreen() {
    onRender(useHook());
    return null;
  }
  return {
    ...(await renderScreen(HookScreen, options)),
    getResult: (): Value => onRender.mock.lastCall[0],
  };
}
