/** Ask before parsing, which takes forty times the size of a text made of brackets in memory. */
export function hasMoreValuesThan(json: string, most: number): boolean {
  const marks = /[[{,]/g;
  for (let count = 1; marks.test(json); count++) {
    if (count > most) return true;
  }
  return false;
}
