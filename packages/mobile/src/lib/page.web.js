export function setPageTitle(title) {
  document.title = title ? `${title} · Ograda` : 'Ograda';
}

export function setPageLanguage(language) {
  document.documentElement.lang = language;
}
