import { STATUSES } from '@rafiq/rules/claims/moves';
import { billFields, rateField } from '@rafiq/rules/claims/schemas';
import { field, joi } from '@rafiq/rules/common/schema';
import { reasonField } from '@rafiq/rules/reasons/explain';
import { createProviderClaim } from '../../claims/filing.js';
import { badField } from '../../core/errors.js';
import { memberNamed } from '../../members/queries.js';
import { cell } from '../read/cells.js';
import { settleClaim } from '../settle.js';

const IMPORTED_STATUSES = STATUSES.filter(status => !['draft', 'info_needed'].includes(status));

/** Our columns, by the fields that the claims feature names in its refusals. */
const COLUMNS = { memberId: 'memberNo', benefitId: 'benefit' };

export const roles = ['claims'];

/** Every row is filed by the same rules as a single claim, all in one write. */
export const maxRows = 10_000;

export const row = joi.object({
  externalId: field.text(120).required(),
  memberNo: field.identifier().required(),
  ...billFields(),
  benefit: field.text(),
  status: field.oneOf(IMPORTED_STATUSES),
  eligibleAmount: field.money({ allowZero: true }),
  approvedAmount: field.money({ allowZero: true }),
  rate: rateField(),
  reason: reasonField(),
  paymentRef: field.text(80),
});

export const cells = {
  externalId: cell.code,
  memberNo: cell.code,
  serviceDate: cell.date,
  amount: cell.amount,
  status: cell.choice(Object.fromEntries(IMPORTED_STATUSES.map(status => [status, []]))),
  eligibleAmount: cell.amount,
  approvedAmount: cell.amount,
  rate: cell.decimal,
  paymentRef: cell.code,
};

export const stage = (_, values) => values;

async function fileAndSettle(ctx, value) {
  const { externalId, serviceDate, providerName, amount, currency, benefit: benefitId } = value;
  const { id: memberId } = await memberNamed(ctx.db, value.memberNo);
  const bill = { memberId, serviceDate, amount, currency };
  const stored = await ctx.db
    .selectFrom('claims')
    .selectAll()
    .where('externalId', '=', externalId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (stored && Object.keys(bill).some(name => stored[name] !== bill[name])) {
    throw badField('externalId', 'importOtherBill', { reference: stored.reference });
  }
  const filed =
    stored ?? (await createProviderClaim(ctx, { ...bill, externalId, providerName, benefitId }));
  const wanted = {
    ...value,
    benefitId,
    eligible: value.eligibleAmount,
    payable: value.approvedAmount,
  };
  const claim = await settleClaim(ctx, filed, wanted);
  const action = stored ? (claim === stored ? 'none' : 'update') : 'create';
  return { name: externalId, action, status: claim.status };
}

export const applyRow = (ctx, value) =>
  fileAndSettle(ctx, value).catch(error => {
    error.fields &&= Object.fromEntries(
      Object.entries(error.fields).map(([name, problem]) => [COLUMNS[name] ?? name, problem]),
    );
    throw error;
  });
