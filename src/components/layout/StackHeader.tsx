import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../design/tokens';
import { translate } from '../../i18n/translate';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import type { PressHandler } from '../usePressHandler';
import { Column } from './Column';
import { Row } from './Row';

export type StackHeaderProps = {
  title: string;
  /** On a form that writes to a profile: whose profile it is. */
  subtitle?: string;
  /** Makes the title a button that opens a choice. */
  onPressTitle?: PressHandler;
  action?: ReactNode;
};

export function StackHeader({
  title,
  subtitle,
  onPressTitle,
  action,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const titles = (
    <>
      <Row gap="xxs" justify="center">
        <AppText variant="header" align="center" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {onPressTitle && <Icon name="chevron-down" size={16} color="secondaryText" />}
      </Row>
      {subtitle ? (
        <AppText variant="caption" align="center" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
      ) : null}
    </>
  );

  return (
    <Row>
      <View style={styles.side}>
        {navigation.canGoBack() && (
          <IconButton
            icon="chevron-back"
            label={translate('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <Column fill>
        {onPressTitle ? (
          <Touchable onPress={onPressTitle} style={styles.titleButton}>
            {titles}
          </Touchable>
        ) : (
          titles
        )}
      </Column>
      <Row style={styles.side}>{action}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
  titleButton: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
