import { useApi, useApiList } from '../../../api/queries';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Empty from '../../../components/common/Empty';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import Pill from '../../../components/common/Pill';
import Screen from '../../../components/common/Screen';
import Section from '../../../components/common/Section';
import Slot from '../../../components/common/Slot';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import ProfileSummary from '../../more/profile/ProfileSummary';
import InsuranceCard from '../cards/InsuranceCard';
import Consent from './Consent';

const Conditions = ({ memberId }) => {
  const { t, local } = useText();
  const seeAll = () => openLink('rafiq://conditions', { memberId });
  const query = useApiList('/conditions', { memberId });
  const tags = () => {
    const active = query.items.filter(({ status }) => status === 'active');
    if (!active.length) return <Text>{t('dependents.noConditions')}</Text>;
    return active.map(condition => <Pill key={condition.id} label={local(condition)} />);
  };
  return (
    <Section
      title={t('dependents.conditions')}
      action={{ title: t('common.seeAll'), onPress: seeAll }}
    >
      <Loaded query={query} rows={1}>
        {() => (
          <Card>
            <Stack row wrap gap="sm">
              {tags()}
            </Stack>
          </Card>
        )}
      </Loaded>
    </Section>
  );
};

const Details = ({ member }) => {
  const { t, date, local } = useText();
  const memberId = member.id;
  const card = useApi('/cards').data?.items.find(one => one.memberId === memberId);
  return (
    <>
      <ProfileSummary member={member}>
        {member.readOnly && <Consent member={member} />}
        {member.consentAt && (
          <Notice tone="success" message={t('consent.since', { date: date(member.consentAt) })} />
        )}
      </ProfileSummary>
      {card && (
        <InsuranceCard card={card}>
          <Button
            kind="ghost"
            small
            icon="fullscreen"
            title={t('cards.fullScreen')}
            onPress={() => openLink(`rafiq://cards/${memberId}`)}
          />
        </InsuranceCard>
      )}
      <Conditions memberId={memberId} />
      <Slot name="dependent" member={member} />
      <Button
        kind="tinted"
        icon="account-switch-outline"
        title={t('dependents.show', { name: local(member, 'fullName') })}
        onPress={() => openLink('rafiq://home', { memberId })}
      />
    </>
  );
};

const DependentScreen = ({ route: { params } }) => {
  const { t } = useText();
  const member = useFamily().memberOf(params.id);
  return (
    <Screen title={t('dependents.one')} query={useApi('/me')}>
      {member ? (
        <Details member={member} />
      ) : (
        <Empty icon="account-off-outline" title={t('dependents.missing')} />
      )}
    </Screen>
  );
};

export default DependentScreen;
