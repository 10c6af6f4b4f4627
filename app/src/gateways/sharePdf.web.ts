export const PDF_ACTION = 'Print or save as PDF';

const FRAME_ID = 'printed-page';

/** Opens the browser's print dialog on a page of its own, in a frame that can run no script. */
export async function sharePdf({ name, html }: { name: string; html: string }): Promise<void> {
  // Some browsers are still printing when `print` returns, so a frame stays until the next.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: name });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
