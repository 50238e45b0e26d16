const PHONE_STYLES = `
  /* Korean lines break between words, as lineBreakStrategyIOS makes them on an iPhone. */
  body { word-break: keep-all; }

  /* A covered screen keeps its layout. With display: none its list would measure every row as 0 and mount them all. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
`;

/** Corrects two ways in which the browser's layout differs from a phone's. */
export function applyPhoneStyles(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PHONE_STYLES }));
}
