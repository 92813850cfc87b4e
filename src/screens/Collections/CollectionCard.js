import { StyleSheet } from 'react-native';
import AppIcon from '../../components/AppIcon/AppIcon';
import AppText from '../../components/AppText/AppText';
import CollectionBadge from '../../components/CollectionBadge/CollectionBadge';
import Panel from '../../components/Panel/Panel';
import TitledText from '../../components/TitledText/TitledText';
import { useLocalization } from '../../context/PreferencesContext';
import { spacing } from '../../theme';

const LONG_PRESS_DELAY_MS = 300;

const CollectionCard = ({ collection, ...props }) => {
  const { t } = useLocalization();
  const title = (
    <>
      {collection.name}
      <AppText color="muted"> · {t('counts.items', { count: collection.itemCount })}</AppText>
    </>
  );
  return (
    <Panel variant="row" delayLongPress={LONG_PRESS_DELAY_MS} style={styles.card} {...props}>
      <CollectionBadge collection={collection} />
      <TitledText title={title} caption={collection.description} captionLines={2} />
      <AppIcon name="chevron-forward" />
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: spacing.compact },
});

export default CollectionCard;
