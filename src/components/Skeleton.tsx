import type { ReactElement, ReactNode } from 'react';
import { translate } from '../i18n/translate';
import { Column } from './layout/Column';

/** Groups placeholder shapes, which a screen reader announces as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" accessible role="progressbar" aria-label={translate('common.loading')}>
      {children}
    </Column>
  );
}
