import { StyleSheet, useWindowDimensions, View } from 'react-native';
import CollectionBadge from '../../components/CollectionBadge/CollectionBadge';
import FieldFrame from '../../components/FieldFrame/FieldFrame';
import Panel from '../../components/Panel/Panel';
import TitledText from '../../components/TitledText/TitledText';
import { useLocalization } from '../../context/PreferencesContext';
import { useDevice } from '../../context/ServicesContext';
import { useCollections } from '../../hooks/useCollections';
import { createTemplateFromCollection, listBuiltInTemplates } from '../../services/templateService';
import { spacing } from '../../theme';

const MIN_TILE_WIDTH = 160;

const TemplateSection = ({ label, templates, onSelect }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <FieldFrame label={label}>
      <View style={styles.grid}>
        {templates.map((template) => (
          <Panel
            key={template.key}
            variant="row"
            onPress={() => onSelect(template)}
            style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          >
            <CollectionBadge collection={template} size={36} />
            <TitledText variant="label" title={template.title} />
          </Panel>
        ))}
      </View>
    </FieldFrame>
  );
};

const TemplateGrid = ({ onSelect }) => {
  const { t } = useLocalization();
  const { currencySymbol } = useDevice().getLocale();
  const { data: collections = [] } = useCollections();
  const ownTemplates = collections.filter(({ fields }) => fields.length > 0).map(createTemplateFromCollection);

  return (
    <>
      <TemplateSection
        label={t('templates.title')}
        templates={listBuiltInTemplates(t, currencySymbol)}
        onSelect={onSelect}
      />
      {ownTemplates.length > 0 && (
        <TemplateSection label={t('templates.ownTitle')} templates={ownTemplates} onSelect={onSelect} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  tile: { flexGrow: 1, flexShrink: 1, gap: spacing.small, padding: spacing.small },
});

export default TemplateGrid;
