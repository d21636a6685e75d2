/** Like `joinDetails`, for a screen reader, which pauses at commas. */
export function spoken(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
