// Browsers offer service workers and locks on secure origins only.
if ('serviceWorker' in navigator && 'locks' in navigator) {
  const { serviceWorker, locks } = navigator;
  const { scope } = document.currentScript.dataset;
  const openTabs = `open tabs of ${scope}`;

  // A new release takes over only as a page opens, and only if no other tab runs the old one:
  // nothing typed is lost, and no running page loses the chunks that it has yet to load.
  const switchToWaitingRelease = async (onlyTab) => {
    const waiting = onlyTab && (await serviceWorker.getRegistration(scope))?.waiting;
    if (!waiting) return;
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  };

  locks
    .request(openTabs, { ifAvailable: true }, switchToWaitingRelease)
    .then(() => locks.request(openTabs, { mode: 'shared' }, () => new Promise(() => {})));
  serviceWorker.register(`${scope}/worker.js`, { scope }).catch(console.warn);
}
