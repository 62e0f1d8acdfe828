import vitalsTexts from '@rafiq/rules/vitals/texts';
import { i18n } from '../../../i18n';
import { rememberAlerts, twinParams } from '../../../services/healthRecord';
import { toast } from '../../../services/toast';
import texts from './texts';
import twinTexts from './twinTexts';

function onReadingsSent({ body }, { alerts, rejected }) {
  rememberAlerts(alerts);
  const typed = rejected.find(({ index }) => body.readings[index].source === 'manual');
  if (typed) toast.error(i18n.t('health.add.refused'), typed.message);
}

export default {
  texts: [vitalsTexts, texts, twinTexts],
  screens: {
    Health: { tab: true, path: 'health', load: () => import('./HealthScreen') },
    Vital: { path: 'vitals/:kind', load: () => import('./VitalScreen') },
    AddReading: { path: 'readings/new', load: () => import('./AddReadingScreen') },
    Risk: { path: 'risk', load: () => import('./RiskScreen') },
  },
  slots: { slot: 'homeStats', order: 30, load: () => import('./RiskTile') },
  sent: { readings: onReadingsSent },
  offline: ({ member, load, loadList }) =>
    Promise.all([
      load('/twin', twinParams(member.id)).then(({ vitals }) =>
        Promise.all(
          vitals
            .filter(vital => vital.latest)
            .map(({ kind }) => loadList('/vitals', { memberId: member.id, kind })),
        ),
      ),
      load('/twin', twinParams(member.id, 7)),
    ]),
};
