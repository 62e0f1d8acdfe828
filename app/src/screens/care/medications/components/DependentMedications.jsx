import Button from '../../../../components/common/Button';
import Card from '../../../../components/common/Card';
import Loaded from '../../../../components/common/Loaded';
import Row from '../../../../components/common/Row';
import Text from '../../../../components/common/Text';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';
import { useMedications } from '../useMedications';

const DependentMedications = ({ member }) => {
  const { t, local } = useText();
  const { query, medications } = useMedications(member.id);
  const rowOf = one => (
    <Row
      key={one.id}
      bare
      title={local(one)}
      subtitle={[local(one, 'dose'), ...one.times].join(' · ')}
    />
  );
  return (
    <Card icon="pill" title={t('medications.title')}>
      <Loaded query={query} rows={1}>
        {() =>
          medications.length ? (
            medications.map(rowOf)
          ) : (
            <Text color="label">{t('medications.none')}</Text>
          )
        }
      </Loaded>
      <Button
        small
        kind="tinted"
        title={t('medications.open')}
        onPress={() => openLink(`rafiq://medications?memberId=${member.id}`)}
      />
    </Card>
  );
};

export default DependentMedications;
