// Only a browser has a page with a title and a language.
export function setPageTitle() {}
export function setPageLanguage() {}
