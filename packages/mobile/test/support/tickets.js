import { fireEvent, screen, settle } from './app';

export const TICKETS = '/associations/association-1/tickets';

// Like React Native's, it keeps a file given as `{ uri, name, type }`. Node's would make it text.
globalThis.FormData = class extends FormData {
  parts = [];
  append = (name, value) => this.parts.push([name, value]);
  getAll = (wanted) => this.parts.flatMap(([name, value]) => (name === wanted ? [value] : []));
};

export async function press(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settle();
}

export async function sendForm() {
  await press('Send ticket');
  await settle();
}

/** Each form that was posted as a ticket: its text fields, and its files as `photos`. */
export const ticketsPosted = ({ requests }) =>
  requests
    .filter(({ route }) => route === `POST ${TICKETS}`)
    .map(({ body }) => ({ ...Object.fromEntries(body.parts), photos: body.getAll('photos') }));
