/** True when `text` contains every word of `query`, in any order and any case. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const lowerCaseText = text.toLowerCase();
  return query
    .toLowerCase()
    .split(/\s+/)
    .every((word) => lowerCaseText.includes(word));
}
