/** 60 code points take at most 240 bytes, within the 255 that file systems allow for a name. */
const MAX_NAME_CODE_POINTS = 60;
/** expo-file-system leaves `[`, `]` and `^` unencoded, and Android's `URI.create` rejects them. */
const RESERVED_CHARACTERS = /[\p{Cc}/\\:*?"<>|#%[\]^]+/gu;

/** Names an exported file after a trip's `title`, without the characters that paths and file URIs reserve. */
export function getExportFileName(title: string, extension: string): string {
  const cleanTitle = title.replace(RESERVED_CHARACTERS, ' ').replace(/^[.\s]+/, '');
  const name = [...cleanTitle].slice(0, MAX_NAME_CODE_POINTS).join('').trim();
  return `${name || 'Trip'}.${extension}`;
}
