import { leftToRight } from '@rafiq/rules/common/input';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApiList } from '../../../api/queries';
import Button from '../../../components/common/Button';
import LeadingDisc from '../../../components/common/LeadingDisc';
import ListScreen from '../../../components/common/ListScreen';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import Section from '../../../components/common/Section';
import Sheet from '../../../components/common/Sheet';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { copyText } from '../../../services/clipboard';
import { colors, radius, space } from '../../../styles/tokens';

const MARKS = {
  fitness: { icon: 'dumbbell', tone: 'underway' },
  nutrition: { icon: 'food-apple-outline', tone: 'done' },
  optical: { icon: 'glasses', tone: 'info' },
  pharmacy: { icon: 'pill', tone: 'waiting' },
  other: { icon: 'tag-outline' },
};

const Until = ({ offer }) => {
  const { t, date } = useText();
  const label = t('offers.until', { date: date(offer.validTo, 'shortDate') });
  return <Pill tone="neutral" icon="calendar-outline" label={label} />;
};

const OfferSheet = ({ offer, onClose }) => {
  const { t, local } = useText();
  const [copied, setCopied] = useState(false);
  function copy() {
    copyText(offer.code);
    setCopied(true);
  }
  return (
    <Sheet title={local(offer, 'title')} onClose={onClose}>
      <Text variant="strong">{local(offer, 'partner')}</Text>
      <Until offer={offer} />
      <Stack gap={0} accessible style={styles.coupon}>
        <Text variant="caption" center>
          {t('offers.code')}
        </Text>
        <Text variant="title" color="primary" center>
          {leftToRight(offer.code)}
        </Text>
      </Stack>
      <Section group title={t('offers.terms')}>
        <Text>{local(offer, 'terms')}</Text>
      </Section>
      <Button
        icon={copied ? 'check' : 'content-copy'}
        title={t(copied ? 'offers.copied' : 'offers.copy')}
        aria-live="polite"
        onPress={copy}
      />
    </Sheet>
  );
};

const OffersScreen = () => {
  const { t, local } = useText();
  const { today } = useFamily();
  const query = useApiList('/offers');
  const [open, setOpen] = useState();
  return (
    <>
      <ListScreen
        title={t('offers.title')}
        query={query}
        items={query.items?.filter(({ validTo }) => validTo >= today)}
        renderItem={offer => (
          <Row
            leading={<LeadingDisc {...MARKS[offer.category]} size={54} square />}
            title={local(offer, 'title')}
            subtitle={local(offer, 'partner')}
            onPress={() => setOpen(offer)}
          >
            <Until offer={offer} />
          </Row>
        )}
        empty={{ icon: 'tag-outline', title: t('offers.none'), hint: t('offers.noneHint') }}
      />
      {open && <OfferSheet offer={open} onClose={() => setOpen(undefined)} />}
    </>
  );
};

const styles = StyleSheet.create({
  coupon: {
    padding: space.md,
    borderRadius: radius.row,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
});

export default OffersScreen;
