export function setPageTitle(title) {
  document.title = title ? `${title} · Ograda` : 'Ograda';
}

export function setPageLanguage(language) {
  document.documentElement.lang = language;
}

let guard = null;

window.addEventListener('beforeunload', (event) => guard && event.preventDefault());

// The router cannot refuse the browser's Back, so this listener, which is added before the
// router's, holds the event until the user has answered.
window.addEventListener('popstate', async (event) => {
  if (!guard || guard.path === window.location.pathname || !event.isTrusted) return;
  event.stopImmediatePropagation();
  if (await guard.mayLeave()) window.dispatchEvent(new PopStateEvent('popstate'));
  else window.history.forward();
});

/** Asks before the page at `path` is closed, reloaded or left by Back. Returns what ends that. */
export function guardPage(path, mayLeave) {
  const own = (guard = { path, mayLeave });
  return () => {
    if (guard === own) guard = null;
  };
}
