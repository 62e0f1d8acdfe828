import { leftToRight } from '@rafiq/rules/common/input';
import { Linking } from 'react-native';
import Button from '../../../../components/common/Button';
import Card from '../../../../components/common/Card';
import Pairs from '../../../../components/common/Pairs';
import Pill from '../../../../components/common/Pill';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';
import Reason from '../components/Reason';

const TONES = { open: 'underway', upheld: 'done', declined: 'refused' };

const Regulator = ({ regulator }) => {
  const { t, local } = useText();
  return (
    <>
      <Text>{t('payout.regulator', { name: local(regulator) })}</Text>
      <Stack row wrap gap="sm">
        <Button
          small
          grow
          kind="tinted"
          icon="phone-outline"
          title={leftToRight(regulator.phone)}
          onPress={() => Linking.openURL(`tel:${regulator.phone}`)}
        />
        <Button
          small
          grow
          kind="tinted"
          icon="open-in-new"
          title={t('appeal.website')}
          onPress={() => Linking.openURL(regulator.url)}
        />
      </Stack>
    </>
  );
};

/** What a member who disagrees can do, or has done: the appeal, and then the regulator. */
const Recourse = ({ claim: { id, appeal, appealBy, regulator }, canAct }) => {
  const { t, date } = useText();
  if (!appeal && !regulator && !(appealBy && canAct)) return null;
  const outcome = appeal && (
    <Pill tone={TONES[appeal.status]} label={t(`appeal.status.${appeal.status}`)} />
  );
  return (
    <Card
      title={t(appeal ? 'appeal.yours' : 'appeal.disagree')}
      icon="scale-balance"
      trailing={outcome}
    >
      {appeal && (
        <Pairs items={[{ label: t('appeal.youWrote'), value: appeal.text, wide: true }]} />
      )}
      <Reason reason={appeal?.reason} brief />
      {Boolean(appealBy) && canAct && (
        <>
          <Text>{t('payout.appealBy', { date: date(appealBy) })}</Text>
          <Button
            kind="tinted"
            title={t('appeal.start')}
            onPress={() => openLink(`rafiq://claims/${id}/appeal`)}
          />
        </>
      )}
      {regulator && <Regulator regulator={regulator} />}
    </Card>
  );
};

export default Recourse;
