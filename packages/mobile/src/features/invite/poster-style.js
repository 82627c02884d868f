import { html } from '../../lib/html';
import { PRINT_COLORS } from '../../theme';

const { ink, muted, accent, sunken } = PRINT_COLORS;

// Sizes are hundredths of the page's width (cqw), since a millimetre is not the same in each
// platform's print engine. Nothing rests on a background colour, which a printer may leave out.
export const posterStyle = (fontFaces) => html`
  <style>
    ${fontFaces}
  </style>
  <style>
    @page {
      size: A4;
      margin: 0;
    }
    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
    }
    body {
      container-type: inline-size;
    }
    main {
      display: flex;
      flex-direction: column;
      gap: 3cqw;
      height: 140cqw;
      padding: 7cqw 8cqw 5.5cqw;
      overflow: hidden;
      overflow-wrap: anywhere;
      font:
        500 2cqw / 1.35 Manrope,
        sans-serif;
      color: ${ink};
    }
    small {
      display: block;
      font-size: 1.8cqw;
      font-weight: 500;
      letter-spacing: 0;
      color: ${muted};
    }
    header {
      display: flex;
      align-items: center;
      gap: 1.4cqw;
    }
    header svg {
      flex: none;
      width: 5.4cqw;
      height: 5.4cqw;
    }
    header b {
      flex: none;
      font-size: 3.8cqw;
      letter-spacing: -0.02em;
    }
    header small {
      flex: 1;
      padding-left: 4cqw;
      text-align: right;
    }
    h1,
    h2 {
      line-height: 1.15;
      letter-spacing: -0.03em;
    }
    h2 {
      margin-top: 1cqw;
      font-size: 3.9cqw;
      font-weight: 300;
    }
    h2 small {
      margin-top: 1cqw;
      font-size: 2.3cqw;
    }
    figure {
      display: flex;
      flex: 1;
      flex-direction: column;
      min-height: 0;
      padding: 4.5cqw 4cqw 2cqw;
      border: 0.5cqw solid ${accent};
      border-radius: 5cqw;
      text-align: center;
    }
    figure div {
      position: relative;
      flex: 1;
    }
    figure svg {
      position: absolute;
      inset: 0;
      width: 100%;
      height: 100%;
    }
    figcaption {
      margin-top: 3.5cqw;
    }
    figcaption b {
      display: block;
      padding-left: 0.2em;
      font-size: 8.5cqw;
      line-height: 1.25;
      letter-spacing: 0.2em;
    }
    ol {
      display: flex;
      gap: 3cqw;
      list-style: none;
      counter-reset: step;
    }
    li {
      flex: 1;
      font-size: 2.1cqw;
      font-weight: 700;
      counter-increment: step;
    }
    li::before {
      content: counter(step);
      display: block;
      font-size: 4.4cqw;
      line-height: 1.2;
      color: ${accent};
    }
    li small {
      margin-top: 0.6cqw;
    }
    footer {
      display: flex;
      justify-content: space-between;
      gap: 4cqw;
      padding-top: 2cqw;
      border-top: 0.2cqw solid ${sunken};
    }
    footer b {
      color: ${accent};
    }
  </style>
`;
