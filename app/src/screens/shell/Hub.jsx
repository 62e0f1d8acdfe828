import Menu from '../../components/common/Menu';
import Screen from '../../components/common/Screen';
import Slot from '../../components/common/Slot';
import { useFamily } from '../../hooks/useFamily';
import { useText } from '../../hooks/useText';

/** A tab that leads to its features: their own sections first, then its menu. */
const Hub = ({ name, slot, groups, children }) => {
  const { t } = useText();
  const { member } = useFamily();
  return (
    <Screen title={t(`tabs.${name}`)} switcher>
      <Slot name={slot} member={member} />
      <Menu groups={groups} />
      {children}
    </Screen>
  );
};

export default Hub;
