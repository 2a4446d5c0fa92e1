import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/layout/Row';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { Touchable } from '../../components/Touchable';
import type { Tone } from '../../design/colors';
import { SIZE, SPACING } from '../../design/tokens';
import { translate } from '../../i18n/translate';

type TrendCardProps = {
  title: string;
  icon: IconName;
  tone: Tone;
  /** With two or more actions, the title opens a sheet that changes what the card shows. */
  menu?: { title: string; actions: SheetAction[] };
  children: ReactNode;
};

export function TrendCard({ title, icon, tone, menu, children }: TrendCardProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Card role="group" aria-label={title}>
      {menu && menu.actions.length > 1 ? (
        <Touchable
          aria-label={translate('trends.changeChoice', { label: title })}
          onPress={() => setIsMenuOpen(true)}
          style={styles.menuButton}
        >
          <Icon name={icon} size={16} color={tone} />
          <AppText variant="cardLabel">{title}</AppText>
          <Icon name="chevron-down" size={16} color="secondaryText" />
        </Touchable>
      ) : (
        <Row>
          <Icon name={icon} size={16} color={tone} />
          <AppText variant="cardLabel" role="heading" aria-level={2}>
            {title}
          </AppText>
        </Row>
      )}
      {children}
      {menu && isMenuOpen && <ActionSheet {...menu} onClose={() => setIsMenuOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  menuButton: {
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
