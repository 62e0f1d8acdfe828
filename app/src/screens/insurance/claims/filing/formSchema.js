import { coverOfService } from '@rafiq/rules/claims/filing';
import { cashClaimSchema, receiptsField } from '@rafiq/rules/claims/schemas';
import { field, joi } from '@rafiq/rules/common/schema';

/** The benefit of a member who leaves the choice to staff. */
export const UNSURE = 'unsure';

/** The server's schema, with the checks that the phone can make of the date, benefit and files. */
export const formSchema = ({ covers, benefits, today }) =>
  cashClaimSchema.keys({
    receipts: receiptsField(),
    benefitId: joi
      .string()
      .empty('')
      .presence(benefits.length ? 'required' : 'optional'),
    serviceDate: field
      .date()
      .required()
      .custom(serviceDate => {
        if (covers) coverOfService({ type: 'cash', serviceDate }, covers, today);
        return serviceDate;
      }),
  });
