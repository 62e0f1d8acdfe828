/** The preview talks to the server that it came from. */
export const settings = { serverUrl: globalThis.location.origin };
