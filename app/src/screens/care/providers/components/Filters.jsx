import { PROVIDER_TYPES, SERVICES } from '@rafiq/rules/providers/provider';
import { useState } from 'react';
import { useApi } from '../../../../api/queries';
import Button from '../../../../components/common/Button';
import Chips from '../../../../components/common/Chips';
import Notice from '../../../../components/common/Notice';
import PermissionNotice from '../../../../components/common/PermissionNotice';
import Sheet from '../../../../components/common/Sheet';
import Stack from '../../../../components/common/Stack';
import Field from '../../../../components/form/Field';
import SearchField from '../../../../components/form/SearchField';
import Select from '../../../../components/form/Select';
import { tierName } from '../../../../components/records/tierName';
import { useText } from '../../../../hooks/useText';

const DISTANCES = [2, 5, 10, 25, 50];

/** The search field and its filters. Without a position, the city is asked for in plain view. */
const Filters = ({ search, onSearch, filters, onChange, found }) => {
  const { t, local } = useText();
  const [open, setOpen] = useState(false);
  const { cities = [], tiers = [] } = useApi('/providers/filters').data ?? {};

  const filter = (Control, name, options) => (
    <Field label={t(`providers.filters.${name}`)}>
      <Control
        label={t(`providers.filters.${name}`)}
        options={[{ value: undefined, label: t('common.all') }, ...options]}
        value={filters[name]}
        onChange={value => onChange({ ...filters, [name]: value })}
      />
    </Field>
  );
  const labelled = (values, labelOf) => values.map(value => ({ value, label: labelOf(value) }));
  const city = filter(
    Select,
    'city',
    cities.map(one => ({ value: one.city, label: local(one, 'city') })),
  );
  const count = Object.values(filters).filter(Boolean).length;

  return (
    <>
      <Stack row gap="sm">
        <Stack grow>
          <SearchField label={t('providers.search')} value={search} onChange={onSearch} />
        </Stack>
        <Button
          small
          kind={count ? 'solid' : 'tinted'}
          icon="tune-variant"
          title={count ? t('providers.filtersOn', { number: count }) : t('providers.filter')}
          onPress={() => setOpen(true)}
        />
      </Stack>
      {found.problem === 'denied' && <PermissionNotice message={t('providers.locationDenied')} />}
      {found.problem === 'unavailable' && <Notice message={t('providers.locationUnavailable')} />}
      {found.problem && city}
      {open && (
        <Sheet title={t('providers.filter')} onClose={() => setOpen(false)}>
          {filter(
            Chips,
            'type',
            labelled(PROVIDER_TYPES, type => t(`providerTypes.${type}`)),
          )}
          {filter(
            Select,
            'specialty',
            labelled(SERVICES, service => t(`services.${service}`)),
          )}
          {tiers.length > 0 &&
            filter(
              Chips,
              'tier',
              labelled(tiers, tier => tierName(t, tier)),
            )}
          {found.position &&
            filter(
              Chips,
              'withinKm',
              labelled(DISTANCES, km => t('providers.km', { km })),
            )}
          {!found.problem && city}
          <Button title={t('common.done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
};

export default Filters;
