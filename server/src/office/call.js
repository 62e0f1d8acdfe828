import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { access } from 'node:fs/promises';

async function reach(url, options) {
  try {
    return await fetch(url, options);
  } catch (error) {
    const { origin } = new URL(url);
    const neverSent =
      ['connect', 'getaddrinfo'].includes(error.cause?.syscall) || error.cause?.errors;
    throw new Error(
      neverSent
        ? `No Rafiq server answers at ${origin}. Start one, or pass --url.`
        : `No answer came from ${origin} (${error.cause?.code ?? error.cause?.message ?? error.message}). The command may still take effect, so look before repeating it.`,
      { cause: error },
    );
  }
}

async function demoToken(url) {
  const response = await reach(new URL('/demo', url));
  if (!response.ok) throw new Error('Pass a staff token with --token or RAFIQ_TOKEN.');
  return (await response.json()).staffToken;
}

async function payloadOf(route, body, path) {
  if (route.file) {
    await access(path).catch(() => {
      throw new Error(`There is no file at ${path}.`);
    });
    return openAsBlob(path, { type: route.file.types[0] });
  }
  return route.body ? new Blob([JSON.stringify(body)], { type: 'application/json' }) : undefined;
}

/** Calls a staff route. Gives its JSON, or a Blob for a file; throws the server's message. */
export async function call(route, { args, query, body }, { url, token, lang }) {
  const rest = [...args];
  const address = new URL(
    route.url.replace(/:\w+/g, () => encodeURIComponent(rest.shift())),
    url,
  );
  address.search = new URLSearchParams(query);
  const response = await reach(address, {
    method: route.method,
    body: await payloadOf(route, body, rest[0]),
    headers: {
      authorization: `Bearer ${token ?? (await demoToken(url))}`,
      'accept-language': lang,
      'idempotency-key': randomUUID(),
    },
  });
  // A file is saved or passed on as it is, even if it holds JSON.
  const isFile = response.headers.has('content-disposition');
  const isJson = !isFile && response.headers.get('content-type')?.includes('json');
  if (!isJson && !response.ok) throw new Error(`The server answered ${response.status}.`);
  const answer = await (isJson ? response.json() : response.blob());
  if (response.ok || !answer.error) return answer;
  const fields = Object.entries(answer.error.fields ?? {}).map(
    ([name, message]) => `${name}: ${message}`,
  );
  throw new Error(fields.join('\n') || answer.error.message);
}
