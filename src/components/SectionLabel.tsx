import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Row } from './layout/Row';

type SectionLabelProps = { label: string; detail?: string; trailing?: ReactNode };

/** The heading of a card or of a group of cards. */
export function SectionLabel({ label, detail, trailing }: SectionLabelProps): ReactElement {
  return (
    <Row justify="space-between" wrap>
      <AppText variant="cardLabel" role="heading" aria-level={2}>
        {label}
      </AppText>
      {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      {trailing}
    </Row>
  );
}
