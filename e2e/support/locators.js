export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const press = (within, name) => button(within, name).click();

/** Screens lower in the stack stay in the page, hidden, and may hold the same text. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
