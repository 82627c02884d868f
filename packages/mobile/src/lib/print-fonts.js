import { FONT_FILES } from '../theme';
import { html } from './html';
import { inlineFont } from './inline-font';

const WEIGHTS = { 300: 'Manrope-Light', 500: 'Manrope-Medium', 700: 'Manrope-Bold' };

/** The CSS that gives a printed page the family Manrope. A page printed on iOS can load no file. */
export const printFontFaces = () =>
  Promise.all(
    Object.entries(WEIGHTS).map(async ([weight, name]) => {
      const source = await inlineFont(FONT_FILES[name]);
      return html`@font-face { font-family: Manrope; font-weight: ${weight}; src: url(${source}); }`;
    }),
  );
