import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { translate } from '../../i18n/translate';
import { useDataExport } from './useDataExport';

type ExportRowProps = { title: string; profileId: string; profileName: string };

export function ExportRow({ title, profileId, profileName }: ExportRowProps): ReactElement {
  const { startExport, isExporting } = useDataExport(profileId, profileName);
  return (
    <ListRow
      icon="download-outline"
      tone="blue"
      title={title}
      subtitle={translate(isExporting ? 'settings.export.preparing' : 'settings.export.detail')}
      onPress={startExport}
    />
  );
}
