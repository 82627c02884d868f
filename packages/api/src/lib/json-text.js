/** JSON that PostgreSQL built. It goes to the client as it is, without being parsed. */
export class JsonText {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }

  toJSON() {
    return JSON.parse(this.text);
  }
}

export const writeJson = (value) =>
  value instanceof JsonText ? value.text : JSON.stringify(value);
