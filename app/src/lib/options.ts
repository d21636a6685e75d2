export type Option<Value> = { value: Value; label: string; detail?: string };

/** One option for each named value, in the order of the names. */
export function optionsFrom<Value extends string>(names: Record<Value, string>): Option<Value>[] {
  return (Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] }));
}
