import { codeField } from '@rafiq/rules/auth/schemas';
import { field, joi } from '@rafiq/rules/common/schema';
import { ofMember, staff } from '../core/access.js';
import { memberNamed } from '../members/queries.js';
import {
  consentByCode,
  presentStanding,
  recordConsent,
  sendConsentCode,
  standingOf,
} from './service.js';
import texts from './texts.js';

const routes = [
  {
    method: 'GET',
    url: '/members/:memberId/consent',
    summary: 'Whether a dependent’s consent is needed or given, and where a code would go',
    access: ofMember(),
    handler: async ctx => presentStanding(await standingOf(ctx, ctx.member)),
  },
  {
    method: 'POST',
    url: '/members/:memberId/consent/code',
    summary: 'Send a consent code to an adult dependent’s own phone',
    access: ofMember({ consentFree: true }),
    status: 202,
    handler: sendConsentCode,
  },
  {
    method: 'POST',
    url: '/members/:memberId/consent',
    summary: 'Give an adult dependent’s consent with the code that they were sent',
    access: ofMember({ consentFree: true }),
    body: joi.object({ code: codeField().required() }),
    handler: consentByCode,
  },
  {
    method: 'POST',
    url: '/staff/consents',
    summary: 'Record an adult dependent’s signed consent, or its withdrawal',
    office: [
      { command: 'consent record', preset: { status: 'given' } },
      { command: 'consent withdraw', preset: { status: 'withdrawn' } },
    ],
    access: staff(['support']),
    body: joi.object({
      memberId: field.text(64).required().description('An id or a membership number'),
      status: field.oneOf(['given', 'withdrawn']).required(),
      document: field
        .text(100)
        .when('status', { is: 'given', then: joi.required() })
        .description('Where the signed paper is filed; needed to record a consent'),
    }),
    handler: async ctx =>
      recordConsent(ctx, await memberNamed(ctx.db, ctx.body.memberId), ctx.body),
  },
];

export default { routes, texts: [texts] };
