import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { translate } from '../../i18n/translate';
import type { LocalProfile } from '../../storage/recordTypes';
import { useDataExport } from './useDataExport';

export function SoleProfileRow({ profile: { id, name } }: { profile: LocalProfile }): ReactElement {
  const { startExport, isExporting } = useDataExport(id, name);
  return (
    <ListRow
      avatarName={name}
      title={name}
      subtitle={translate(isExporting ? 'settings.export.preparing' : 'settings.deletion.export')}
      onPress={startExport}
    />
  );
}
