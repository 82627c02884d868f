import { createContext, useContext } from 'react';

/** What a part is drawn on, so that it can stand out from it: 'page', 'card' or 'night'. */
export const Surface = createContext('page');

export const useSurface = () => useContext(Surface);

const ON_NIGHT = { ink: 'on-night', muted: 'on-night-muted' };

/** The token that a tone stands for on the current surface. */
export const useTone = (tone) => (useSurface() === 'night' && ON_NIGHT[tone]) || tone;
