import { isCut } from '@rafiq/rules/preApprovals/lines';
import { isActive } from '@rafiq/rules/preApprovals/state';
import { explainReason } from '@rafiq/rules/reasons/explain';
import { summaryOf } from '../preApprovals/present.js';
import { recordsAsked } from './records.js';
import { joined, lines, sentences } from './wording.js';

function describeLine({ say, local, name }, line) {
  const service = name(local(line, 'service'));
  if (line.approvedQty === null) return `• ${service}`;
  const reason = explainReason(line.reason);
  return sentences(
    `• ${say(line.approvedQty ? 'preApproval.granted' : 'preApproval.refused', { ...line, service })}`,
    line.usedQty && say('preApproval.usedSoFar', line),
    reason && local(reason, 'text'),
    reason && local(reason, 'action'),
  );
}

function describe(talk, row) {
  const { say, link, code, local, name, date, instant } = talk;
  const { id, memberId, stage, dueAt, validFrom, validTo } = summaryOf(talk, row);
  const reference = code(row.reference);
  const cancellation = explainReason(row.cancelReason);
  return {
    text: lines(
      sentences(
        say('preApproval.summary', { reference, provider: name(local(row, 'providerName')) }),
        say(`preApproval.${stage}`, {
          due: instant(dueAt, 'dateTime'),
          from: validFrom && date(validFrom),
          to: validTo && date(validTo),
        }),
        cancellation && local(cancellation, 'text'),
      ),
      talk.whose(memberId),
      row.lines.map(line => describeLine(talk, line)),
    ),
    links: [link('preApproval', `pre-approvals/${id}`, { reference, memberId })],
  };
}

export default async function preApprovals(talk) {
  const { records, lead } = await recordsAsked(talk, 'preApproval', {
    isOpen: row => isActive(summaryOf(talk, row).stage),
    isRefused: row => row.lines.some(isCut),
    benefitsOf: row => row.lines.map(({ benefitId }) => benefitId),
  });
  const all = talk.link('preApprovals', 'pre-approvals', { memberId: talk.people[0].id });
  return joined([lead, ...records.map(row => describe(talk, row)), { links: [all] }]);
}
