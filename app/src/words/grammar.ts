export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Like `joinDetails`, for a screen reader, which pauses at commas. */
export function spoken(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
