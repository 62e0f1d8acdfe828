import { foldSearch } from '../common/input.js';
import { Problem } from '../common/problem.js';

// A line is `{ service, requestedQty, approvedQty, usedQty, reason, benefitId, unitPrice }`, with
// `approvedQty` null until it is decided.

export const lineNamed = (lines, service) =>
  lines.find(line => foldSearch(line.service) === foldSearch(service));

export const leftOf = line => (line.approvedQty ?? 0) - line.usedQty;
export const isCut = line => line.approvedQty !== null && line.approvedQty < line.requestedQty;
export const isUsedUp = lines => lines.some(line => line.usedQty) && !lines.some(leftOf);

const listed = lines => lines.map(({ service }) => service).join(', ');

function problemOf(lines, { service, approvedQty }) {
  const line = lineNamed(lines, service);
  if (!line) return ['service', new Problem('serviceUnknown', { services: listed(lines) })];
  return approvedQty > line.requestedQty
    ? ['approvedQty', new Problem('aboveRequested', { limit: line.requestedQty })]
    : undefined;
}

/** Applies a decision on every service. Gives `{ lines }`, or `{ problems }` by field. */
export function decideLines(lines, decisions) {
  const problems = {};
  decisions.forEach((decision, index) => {
    const [name, problem] = problemOf(lines, decision) ?? [];
    if (problem) problems[`lines.${index}.${name}`] = problem;
  });
  const undecided = lines.filter(({ service }) => !lineNamed(decisions, service));
  if (undecided.length) {
    problems.lines = new Problem('servicesUndecided', { services: listed(undecided) });
  }
  if (Object.keys(problems).length) return { problems };
  return {
    lines: lines.map(line => {
      const { approvedQty, reason: given } = lineNamed(decisions, line.service);
      const reason = given ?? (approvedQty ? 'quantity_reduced' : 'not_accepted');
      return { ...line, approvedQty, reason: approvedQty < line.requestedQty ? reason : null };
    }),
  };
}

/**
 * The services that a claim uses: those that it names, or else one of the only service that it can
 * mean. Throws if there is not enough left, or if it could mean several.
 */
export function drawnBy(lines, { preApprovalLines, benefitId }) {
  if (preApprovalLines) {
    return preApprovalLines.map(({ service, qty }) => {
      const line = lineNamed(lines, service);
      if (!line) throw new Problem('serviceUnknown', { services: listed(lines) });
      if (qty > leftOf(line)) {
        throw new Problem('notEnoughLeft', { service: line.service, left: leftOf(line) });
      }
      return { service: line.service, qty };
    });
  }
  const granted = lines.filter(line => line.approvedQty);
  const fitting = granted.filter(
    line => !benefitId || !line.benefitId || line.benefitId === benefitId,
  );
  const open = fitting.filter(leftOf);
  if (fitting.length && !open.length) {
    throw new Problem('notEnoughLeft', { service: listed(fitting), left: 0 });
  }
  if (open.length !== 1) throw new Problem('servicesUnclear', { services: listed(granted) });
  return [{ service: open[0].service, qty: 1 }];
}

/** The lines once `drawn` is used (`sign` 1) or given back (`sign` −1). */
export const withUse = (lines, drawn, sign) =>
  lines.map(line => ({
    ...line,
    usedQty: line.usedQty + sign * (lineNamed(drawn, line.service)?.qty ?? 0),
  }));
