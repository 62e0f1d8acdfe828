import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';

/** Asks which unit a glucose is in. The typed one is offered only if it is `possible`. */
const UnitQuestion = ({ problem: { params }, value, possible, resolve }) => {
  const { t } = useText();
  const [unit, meant] = [params.unit, params.meant].map(each => t(`twin.units.${each}`));
  const quantity = name => t('twin.quantity', { number: value, unit: name });
  const mend = () => resolve(undefined);
  return (
    <Sheet title={t('health.add.whichUnit')} onClose={mend}>
      <Text>{t('errors.glucoseUnit', { unit, meant })}</Text>
      <Button
        title={t('health.add.saveAs', { value: quantity(meant) })}
        onPress={() => resolve(params.meant)}
      />
      {possible && (
        <Button
          kind="tinted"
          title={t('health.add.saveAs', { value: quantity(unit) })}
          onPress={() => resolve(params.unit)}
        />
      )}
      <Button kind="plain" title={t('health.add.mend')} onPress={mend} />
    </Sheet>
  );
};

export default UnitQuestion;
