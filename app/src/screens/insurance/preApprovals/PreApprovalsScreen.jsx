import { useState } from 'react';
import ListScreen from '../../../components/common/ListScreen';
import Row from '../../../components/common/Row';
import Segmented from '../../../components/common/Segmented';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { LISTS } from './lists';
import PreApprovalCard from './PreApprovalCard';
import { usePreApprovals } from './queries';

const PreApprovalsScreen = () => {
  const { t } = useText();
  const [view, setView] = useState('active');
  const query = usePreApprovals(view);
  return (
    <ListScreen
      title={t('preApprovals.title')}
      switcher
      query={query}
      renderItem={preApproval => <PreApprovalCard preApproval={preApproval} />}
      empty={{
        icon: 'clipboard-check-outline',
        title: t(`preApprovals.none.${view}`),
        hint: t('preApprovals.noneHint'),
      }}
      header={
        <>
          <Row
            icon="text-box-search-outline"
            title={t('preApprovals.check.title')}
            subtitle={t('preApprovals.check.hint')}
            onPress={() => openLink('rafiq://pre-approvals/check')}
          />
          <Segmented
            label={t('preApprovals.title')}
            options={Object.keys(LISTS).map(value => ({
              value,
              label: t(`preApprovals.view.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
        </>
      }
    />
  );
};

export default PreApprovalsScreen;
