const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.toString = () => source;
  }
}

function asMarkup(value) {
  if (value instanceof Markup) return String(value);
  if (Array.isArray(value)) return value.map(asMarkup).join('');
  if (value == null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag in which every value stays text, but for other `html` templates. */
export const html = (parts, ...values) =>
  new Markup(parts.map((part, index) => part + asMarkup(values[index])).join(''));
