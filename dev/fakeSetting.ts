/** A behaviour of a fake that the development menu can switch. */
export interface FakeSetting<Value extends string = string> {
  label: string;
  options: readonly Value[];
  value: Value;
}

/** The first option is the default. */
export function createFakeSetting<const Value extends string>(
  label: string,
  options: readonly [Value, ...Value[]],
): FakeSetting<Value> {
  return { label, options, value: options[0] };
}

export function updateFakeSetting(setting: FakeSetting, value: string): void {
  setting.value = value;
}
