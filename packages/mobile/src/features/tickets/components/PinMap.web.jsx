// A map in a browser would need a tile service, so there a place is shown by its coordinates.

export const canShowMap = () => false;

export const PinMap = () => null;
