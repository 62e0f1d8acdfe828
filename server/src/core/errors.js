import { Problem } from '@rafiq/rules/common/problem';

/** A reason not to start, written for the operator. */
export class StartError extends Error {}

/** An answer other than success. `fields` maps a field's name to its `Problem`. */
export class Refusal extends Problem {
  constructor(status, code, params, fields) {
    super(code, params);
    this.status = status;
    this.fields = fields;
  }
}

export function badFields(problems, status = 400) {
  const [{ code, params }] = Object.values(problems);
  return new Refusal(status, code, params, problems);
}
export const badField = (name, code, params, status) =>
  badFields({ [name]: new Problem(code, params) }, status);
export const conflict = (code, params) => new Refusal(409, code, params);
export const notFound = () => new Refusal(404, 'notFound');
export const signInRequired = () => new Refusal(401, 'signInRequired');

const UNAVAILABLE = /^(08|53|57P|58|40P01|40001|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|ENOSPC|EDQUOT)/;
const LOST_CONNECTION = /^Connection terminated|timeout exceeded|connection error/;
const HTTP_CODES = {
  404: 'notFound',
  413: 'tooBig',
  415: 'wrongContentType',
  429: 'tooManyRequests',
};

/** What the caller is told about any error. */
export function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error instanceof Problem) return new Refusal(400, error.code, error.params);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, HTTP_CODES[error.statusCode] ?? 'unreadable');
  }
  if (UNAVAILABLE.test(error.code) || LOST_CONNECTION.test(error.message)) {
    return new Refusal(503, 'unavailable');
  }
  return new Refusal(500, 'internal');
}

/** The body of an error answer, in `t`'s language. */
export function errorBody(refusal, t) {
  const say = ({ code, params }) => t(`errors.${code}`, params);
  const fields =
    refusal.fields &&
    Object.fromEntries(
      Object.entries(refusal.fields).map(([name, problem]) => [name, say(problem)]),
    );
  return { error: { code: refusal.code, message: say(refusal), fields } };
}

/** An error as logs may hold it. Messages are left out, since they can quote what was sent. */
export const loggable = error => ({
  type: error.constructor.name,
  code: error.code,
  constraint: error.constraint,
  frames: error.stack?.split('\n').filter(line => /^\s+at .*:\d+:\d+\)?$/.test(line)),
});
