/** Compares by UTF-16 code unit. On Hermes, localeCompare builds a collator on every call. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
