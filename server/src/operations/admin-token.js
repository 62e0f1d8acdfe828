import { createContext } from '../core/context.js';
import { write } from '../core/write.js';
import { createServer } from '../server.js';
import { issueToken } from '../staff/tokens.js';

/** Whoever holds the database and its key is an admin already; this gives them a token. */
export async function issueAdminToken(name, env) {
  const server = await createServer({ mode: 'production', env });
  return write(createContext(server.services), async ctx => {
    const { id, token } = await issueToken(ctx, { name, roles: ['admin'] });
    ctx.audit('staffToken.issuedByCommand', { subjectId: id });
    return token;
  }).finally(server.close);
}
