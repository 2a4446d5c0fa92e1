import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { PageHeader } from '../../components/layout/PageHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatConditionShortName } from '../../i18n/formatProfile';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useSyncNow } from '../../services/sync/useSyncNow';
import { DiagnosesPane } from '../diagnoses/DiagnosesPane';
import { LabsPane } from '../labs/LabsPane';
import { MedicationsPane } from '../medications/MedicationsPane';
import { SyncBanner } from '../shared/SyncBanner';

const PANES = {
  medications: { Pane: MedicationsPane, editorRoute: 'MedicationEditor' },
  labs: { Pane: LabsPane, editorRoute: 'LabEditor' },
  diagnoses: { Pane: DiagnosesPane, editorRoute: 'DiagnosisEditor' },
} as const;

type PaneName = keyof typeof PANES;

const PANE_NAMES = Object.keys(PANES) as PaneName[];

export function RecordsScreen(): ReactElement {
  const navigation = useNavigation();
  const profile = useCurrentProfile();
  const syncNow = useSyncNow();
  const [paneName, setPaneName] = useState<PaneName>('medications');
  const { Pane, editorRoute } = PANES[paneName];

  return (
    <ScreenLayout
      key={paneName}
      onRefresh={syncNow}
      header={
        <>
          <PageHeader
            title={translate('records.title')}
            subtitle={joinDetails(profile.name, formatConditionShortName(profile.condition))}
            action={
              <IconButton
                icon="add"
                label={translate(`records.add.${paneName}`)}
                onPress={() => navigation.navigate(editorRoute)}
              />
            }
          />
          <SegmentedControl
            label={translate('records.paneLabel')}
            options={PANE_NAMES.map((value) => ({
              value,
              label: translate(`records.panes.${value}`),
            }))}
            value={paneName}
            onChange={setPaneName}
          />
        </>
      }
    >
      <SyncBanner />
      <Pane />
    </ScreenLayout>
  );
}
