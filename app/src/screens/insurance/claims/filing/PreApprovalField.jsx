import { leftToRight } from '@rafiq/rules/common/input';
import { coversDate } from '@rafiq/rules/preApprovals/state';
import { useWatch } from 'react-hook-form';
import { useApiList } from '../../../../api/queries';
import Notice from '../../../../components/common/Notice';
import ControlField from '../../../../components/form/ControlField';
import Select from '../../../../components/form/Select';
import { useText } from '../../../../hooks/useText';
import { LISTS } from '../../preApprovals/lists';

/** Offers the patient's pre-approvals that were valid on the service date, and warns without one. */
const PreApprovalField = ({ form, name, label, needed }) => {
  const { t, local, list } = useText();
  const [memberId, serviceDate, linked] = useWatch({
    control: form.control,
    name: ['memberId', 'serviceDate', name],
  });
  const known = [
    useApiList('/pre-approvals', { memberId, ...LISTS.active }),
    useApiList('/pre-approvals', { memberId, ...LISTS.past }),
  ].flatMap(({ items = [] }) => items);
  const options = known
    .filter(one => one.id === linked || coversDate(one, serviceDate))
    .map(one => ({
      value: one.id,
      label: `${local(one, 'providerName')} · ${leftToRight(one.reference)}`,
      hint: list(one.lines.map(line => local(line, 'service'))),
    }));
  return (
    <>
      {(options.length > 0 || Boolean(linked)) && (
        <ControlField
          as={Select}
          form={form}
          name={name}
          label={label}
          icon="clipboard-check-outline"
          options={[...options, { value: '', label: t('filing.noApproval') }]}
        />
      )}
      {needed && !linked && (
        <Notice
          tone="warning"
          title={t('filing.needsApproval')}
          message={t('filing.needsApprovalHint')}
        />
      )}
    </>
  );
};

export default PreApprovalField;
