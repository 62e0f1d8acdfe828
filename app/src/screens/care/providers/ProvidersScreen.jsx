import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApiList } from '../../../api/queries';
import Button from '../../../components/common/Button';
import Empty from '../../../components/common/Empty';
import ListScreen from '../../../components/common/ListScreen';
import Loaded from '../../../components/common/Loaded';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import { useSettled } from '../../../hooks/useSettled';
import { useText } from '../../../hooks/useText';
import PinMap, { hasMap } from '../../../services/PinMap';
import { space } from '../../../styles/tokens';
import Filters from './components/Filters';
import ProviderRow from './components/ProviderRow';
import { describeProvider } from './describe';
import { usePosition } from './usePosition';

const MAP_PINS = 100;
const NEAREST_IN_VIEW = 6;

const ProvidersScreen = ({ navigation }) => {
  const text = useText();
  const { t, local } = text;
  const found = usePosition();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState({});
  const [onMap, setOnMap] = useState(false);
  const q = useSettled(search);
  const query = useApiList(
    '/providers',
    { q, ...filters, ...found.position, limit: onMap ? MAP_PINS : undefined },
    { keep: false, placeholderData: keepPreviousData },
  );

  const open = id => navigation.navigate('Provider', { id });
  function clear() {
    setSearch('');
    setFilters({});
  }
  const screen = {
    title: t('providers.title'),
    query,
    actions: hasMap() && (
      <Button
        small
        kind="plain"
        icon={onMap ? 'format-list-bulleted' : 'map-outline'}
        title={t(onMap ? 'providers.list' : 'providers.map')}
        onPress={() => setOnMap(!onMap)}
      />
    ),
  };
  const header = (
    <Filters
      search={search}
      onSearch={setSearch}
      filters={filters}
      onChange={setFilters}
      found={found}
    />
  );
  const empty = {
    icon: 'map-search-outline',
    title: t('providers.none'),
    hint: t('providers.noneHint'),
    action: { title: t('providers.clear'), onPress: clear },
  };

  if (!onMap) {
    const renderItem = provider => (
      <ProviderRow provider={provider} onPress={() => open(provider.id)} />
    );
    return <ListScreen {...screen} header={header} empty={empty} renderItem={renderItem} />;
  }
  const pins = query.items?.map(provider => ({
    ...provider,
    title: local(provider),
    description: describeProvider(provider, text),
  }));
  return (
    <Screen {...screen} scroll={false}>
      <Stack style={styles.filters}>{header}</Stack>
      <Loaded query={query}>
        {() =>
          pins.length ? (
            <PinMap
              pins={pins}
              focus={found.position ? pins.slice(0, NEAREST_IN_VIEW) : pins}
              showsUser={Boolean(found.position)}
              onOpen={open}
            />
          ) : (
            <Empty {...empty} />
          )
        }
      </Loaded>
    </Screen>
  );
};

const styles = StyleSheet.create({ filters: { padding: space.lg } });

export default ProvidersScreen;
