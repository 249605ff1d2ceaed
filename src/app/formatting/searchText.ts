/** The result is true for a text that contains every word of `query`, in any order and any case. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = query.toLowerCase().split(/\s+/);
  return (text) => {
    const lowerCaseText = text.toLowerCase();
    return words.every((word) => lowerCaseText.includes(word));
  };
}
