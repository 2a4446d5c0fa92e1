import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../AppText';
import { Column } from './Column';
import { Row } from './Row';

type PageHeaderProps = { title: string; subtitle?: string; action?: ReactNode };

/** The large, left-aligned title of a tab or of a page's content. */
export function PageHeader({ title, subtitle, action }: PageHeaderProps): ReactElement {
  return (
    <Row>
      <Column fill>
        <AppText variant="pageTitle" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {action}
    </Row>
  );
}
