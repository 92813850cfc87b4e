import { Mutex } from 'async-mutex';
import { PAGE_MARGIN } from './pageLayout';

// Neither platform reports a crashed renderer, so the call could otherwise stay pending forever.
const RENDER_TIMEOUT_MS = 5 * 60 * 1000;

/** Returns `renderPdf(html, page)`, which resolves to a file URI. Calls run singly: concurrent ones hang on Android. */
export const createPdfRenderer = (printing) => {
  const mutex = new Mutex();
  return (html, page) =>
    mutex.runExclusive(() => {
      let timer;
      const timeout = new Promise((resolve, reject) => {
        timer = setTimeout(
          () => reject(new Error(`PDF rendering exceeded ${RENDER_TIMEOUT_MS} ms`)),
          RENDER_TIMEOUT_MS,
        );
      });
      return Promise.race([printing.createPdf({ html, ...page, margin: PAGE_MARGIN }), timeout]).finally(() =>
        clearTimeout(timer),
      );
    });
};
