/** What a handler returns to answer with a file instead of JSON. `name` is the server's own. */
export class Download {
  constructor({ bytes, type, name }) {
    Object.assign(this, { bytes, type, name });
  }
}
