import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { SectionLabel } from '../../../components/SectionLabel';
import { useClampedFontScale } from '../../../components/useClampedFontScale';
import { getTintColor } from '../../../design/colors';
import { createThemedStyles } from '../../../design/theme';
import { RADIUS } from '../../../design/tokens';
import { formatNumber } from '../../../i18n/formatNumber';
import { translate } from '../../../i18n/translate';

const NUMBER_SIZE = 26;

export function StepsCard({ steps }: { steps: string[] }): ReactElement {
  const styles = useStyles();
  const numberSize = NUMBER_SIZE * useClampedFontScale();
  return (
    <Card>
      <SectionLabel label={translate('discover.recipe.steps')} />
      {steps.map((step, index) => (
        <Row key={index} accessible gap="sm" align="flex-start">
          <View style={[styles.number, { minWidth: numberSize, minHeight: numberSize }]}>
            <AppText variant="secondaryStrong" color="accent" align="center">
              {formatNumber(index + 1)}
            </AppText>
          </View>
          <Column fill style={styles.text}>
            <AppText>{step}</AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  number: {
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: getTintColor(colors, 'accent'),
  },
  text: { paddingTop: 3 },
}));
