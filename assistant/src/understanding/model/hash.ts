const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const MIX_PRIME = 0x21f0aaad;
/** 30 bits, so that V8 stores every hash as an unboxed integer. */
const HASH_MASK = 0x3fffffff;

/** FNV-1a. */
export function hashText(text: string): number {
  let hash = FNV_OFFSET;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), FNV_PRIME);
  return hash & HASH_MASK;
}

/** The hash of an ordered pair. It is much cheaper than hashing a concatenated string. */
export function hashPair(first: number, second: number): number {
  const mixed = Math.imul(Math.imul(first, FNV_PRIME) ^ second, MIX_PRIME);
  return (mixed ^ (mixed >>> 15)) & HASH_MASK;
}
