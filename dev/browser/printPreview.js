const PIXELS_PER_POINT = 4 / 3;

const PREVIEW_HTML = `
  <form method="dialog" style="display: flex; justify-content: space-between; padding: 12px; background: #1c2433">
    <button style="padding: 12px; font: 16px system-ui">Close</button>
    <button type="button" name="print" style="padding: 12px; font: 600 16px system-ui">Print / Save as PDF</button>
  </form>
  <iframe title="Document" sandbox="allow-same-origin allow-modals"
    style="box-sizing: border-box; width: 100%; height: calc(100% - 76px); padding: 16px; border: 0"></iframe>`;

/** A page cannot make a PDF file, so this shows the document and offers the browser's own print dialog. */
export const showPrintPreview = ({ html, width, margin }, fileName) =>
  new Promise((resolve) => {
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = fileName;
    dialog.style.cssText =
      'width: 1100px; max-width: 100%; height: 100%; max-height: 100%; padding: 0; border: 0; background: #fff';
    dialog.innerHTML = PREVIEW_HTML;
    const frame = dialog.querySelector('iframe');
    frame.srcdoc = html;
    frame.addEventListener('load', () => {
      const zoom = Math.min(1, frame.contentWindow.innerWidth / ((width - 2 * margin) * PIXELS_PER_POINT));
      frame.contentDocument.styleSheets[0].insertRule(`@media screen { html { zoom: ${zoom} } }`);
    });
    dialog.querySelector('[name=print]').addEventListener('click', () => frame.contentWindow.print());
    dialog.addEventListener('close', () => resolve(dialog.remove()));
    document.body.append(dialog);
    dialog.showModal();
  });
