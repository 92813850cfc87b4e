import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText/AppText';
import IconAction from '../../components/IconAction/IconAction';
import Row from '../../components/Row/Row';
import { useLocalization } from '../../context/PreferencesContext';
import { spacing } from '../../theme';

const ItemPager = ({ index, count, onChange }) => {
  const { t } = useLocalization();
  return (
    <Row style={styles.pager}>
      <IconAction
        icon="chevron-back"
        label={t('item.previous')}
        color="accentText"
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <AppText variant="caption" color="muted" aria-live="polite">
        {t('common.position', { position: index + 1, total: count })}
      </AppText>
      <IconAction
        icon="chevron-forward"
        label={t('item.next')}
        color="accentText"
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  pager: { justifyContent: 'space-between', marginVertical: -spacing.small },
});

export default ItemPager;
