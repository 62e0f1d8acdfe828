import { useNavigation } from '@react-navigation/native';
import { v4 as uuid } from 'uuid';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Screen from '../../../components/common/Screen';
import SubmitButton from '../../../components/form/SubmitButton';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { toast } from '../../../services/toast';

/** The page that adds a goal or a condition. `create(body)` submits it. */
const RecordForm = ({ name, form, create, children }) => {
  const { t } = useText();
  const { member } = useFamily();
  const navigation = useNavigation();
  useLeaveGuard(form);
  async function save(input) {
    toast.outcome(await create({ ...input, id: uuid(), memberId: member.id }), t(`${name}.saved`));
    navigation.goBack();
  }
  return (
    <Screen
      title={t(`${name}.add`)}
      switcher
      footer={
        !member.readOnly && <SubmitButton form={form} title={t(`${name}.save`)} onSubmit={save} />
      }
    >
      <ReadOnlyNotice member={member} />
      {children}
    </Screen>
  );
};

export default RecordForm;
