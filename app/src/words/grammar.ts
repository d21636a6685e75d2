/** Like `joinDetails`, for a screen reader, which pauses at commas. */
export function spoken(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Makes the spaces of `text` non-breaking, so that a number stays on the line of its unit. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
