import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout/Row';
import { SPACING } from '../../../design/tokens';
import { translate } from '../../../i18n/translate';
import type { LogTarget } from '../routes';

type ManualEntryButtonsProps = { target: LogTarget; query: string };

/** `query` becomes the name of the quick add or the custom food. */
export function ManualEntryButtons({ target, query }: ManualEntryButtonsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row wrap>
      <Button
        variant="secondary"
        isCompact
        icon="flash-outline"
        label={translate('logging.quickAdd.title')}
        onPress={() => navigation.navigate('QuickAdd', { ...target, name: query })}
        style={styles.button}
      />
      <Button
        variant="secondary"
        isCompact
        icon="create-outline"
        label={translate('logging.search.customFood')}
        onPress={() => navigation.navigate('CustomFoodEditor', { name: query, logTarget: target })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.sm } });
