/** A broken rule. `code` names the text at `errors.<code>`, and `params` fill it. */
export class Problem extends Error {
  constructor(code, params = {}) {
    super(code);
    this.code = code;
    this.params = params;
  }
}
