export const PDF_ACTION = 'Print or save as PDF';

const PAGE_ID = 'printed-page';

const PRINT_ALONE = `
  #${PAGE_ID} { display: none }
  @page { margin: 0 }
  @media print {
    html, body { height: auto; overflow: visible; background: none; color-scheme: light }
    body > * { display: none !important }
    #${PAGE_ID} { display: block !important }
  }`;

/**
 * Opens the browser's print dialog. Phone browsers print the page even when a frame asks, so the
 * report joins the page, with its styles kept in a shadow root. No parsed script can run.
 */
export async function sharePdf({ html }: { name: string; html: string }): Promise<void> {
  const report = new DOMParser().parseFromString(html, 'text/html');
  const { title } = document;
  // It names the saved file.
  document.title = report.title;
  const page = Object.assign(document.createElement('div'), { id: PAGE_ID });
  page.append(Object.assign(document.createElement('style'), { textContent: PRINT_ALONE }));
  page.attachShadow({ mode: 'open' }).append(report.documentElement);
  document.getElementById(PAGE_ID)?.remove();
  document.body.append(page);
  print();

  // A phone is still printing after `afterprint`, so the report stays until the app is used again.
  const waiting = new AbortController();
  const remove = () => {
    waiting.abort();
    page.remove();
    document.title = title;
  };
  for (const event of ['pointerdown', 'keydown']) {
    addEventListener(event, remove, { signal: waiting.signal, capture: true });
  }
}
