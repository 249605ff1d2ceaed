/**
 * In a row on a phone, a `Text` shrinks only with `flexShrink`, and then even below its longest word. A browser's
 * defaults are the opposite, which would hide text that overflows on a phone.
 */
export function applyNativeTextLayout(): void {
  const style = document.createElement('style');
  style.textContent = ':where(div[dir="auto"]) { flex-shrink: 0; min-width: 0; max-width: 100%; }';
  document.head.append(style);
}
