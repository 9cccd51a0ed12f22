// The router hides a covered screen with `display: none`. Its list then has no height, so it loses
// its scroll position and loads every page. On a phone, a covered screen keeps its layout.
const COVERED_SCREEN_RULE = `
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
`;

export function installBrowserStyles(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(COVERED_SCREEN_RULE);
  document.adoptedStyleSheets.push(styleSheet);
}
