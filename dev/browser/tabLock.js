const LOCK_TIMEOUT_MS = 3000;

/** SQLite's files can be open in one page only. Resolves to whether this page got the lock, which it then keeps. */
export const acquireTabLock = () =>
  new Promise((resolve) => {
    const holdLock = () => {
      resolve(true);
      return new Promise(() => {});
    };
    navigator.locks
      .request('curiary-database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, holdLock)
      .catch(() => resolve(false));
  });

export const showOtherTabNotice = () => {
  const notice = document.createElement('p');
  notice.textContent = 'Curiary is open in another tab. Close that tab, then reload this one.';
  notice.style.cssText = 'margin: auto; padding: 24px; font: 18px system-ui; text-align: center';
  document.getElementById('root').append(notice);
};
