// Only a browser has a page with a title, a language and a history.
export function setPageTitle() {}
export function setPageLanguage() {}
export function guardPage() {}
