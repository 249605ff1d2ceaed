/**
 * On a phone, a screen keeps its layout while another covers it. In a browser the stack sets `display: none`,
 * so a virtualised list measures its rows as 0 high and mounts hundreds of them.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
