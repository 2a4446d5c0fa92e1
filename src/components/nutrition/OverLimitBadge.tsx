import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import { Badge } from '../Badge';

export function OverLimitBadge(): ReactElement {
  return (
    <Badge label={translate('nutrition.assessments.over')} tone="overLimit" icon="alert-circle" />
  );
}
