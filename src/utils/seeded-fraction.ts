/** A number from 0 up to 1 that depends only on `seed`. Similar seeds, such as consecutive days, give unrelated numbers. */
export function getSeededFraction(seed: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) {
    hash = Math.imul(hash ^ seed.charCodeAt(index), 0x85ebca6b);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0) / 2 ** 32;
}

export function getSeededIndex(seed: string, length: number): number {
  return Math.floor(getSeededFraction(seed) * length);
}
