import { yupResolver } from '@hookform/resolvers/yup';
import compact from 'lodash/compact';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton/ActionButton';
import BottomSheet from '../../components/BottomSheet/BottomSheet';
import FormTextField from '../../components/FormTextField/FormTextField';
import IconAction from '../../components/IconAction/IconAction';
import Notice from '../../components/Notice/Notice';
import OptionRow from '../../components/OptionRow/OptionRow';
import Row from '../../components/Row/Row';
import { useLocalization } from '../../context/PreferencesContext';
import { useSavedViews } from '../../hooks/useSavedViews';
import { collectionSchema } from '../../services/structureSchemas';
import { describeCriteria, describeSort } from '../../services/views/viewDescription';
import { findActiveSavedView } from '../../services/views/viewModel';

const resolver = yupResolver(collectionSchema.pick(['name']));

const SavedViewsSheet = ({ collection, view, onChange, onClose }) => {
  const localization = useLocalization();
  const { t } = localization;
  const { savedViews, saveView, deleteView } = useSavedViews(collection);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: '' } });
  const activeName = findActiveSavedView(collection, view)?.name;

  const handleSave = handleSubmit(async ({ name }) => (await saveView(name, view)) && onClose());

  const renderSavedView = ({ name, ...savedParts }) => {
    const savedView = { ...savedParts, search: '' };
    const caption = compact([
      describeCriteria(savedView, collection.fields, localization),
      describeSort(savedView.sort, collection.fields, t),
    ]).join(' · ');
    const handleApply = () => {
      onChange(savedView);
      onClose();
    };
    return (
      <Row key={name}>
        <OptionRow
          label={name}
          caption={caption}
          isChecked={name === activeName}
          onPress={handleApply}
          style={styles.option}
        />
        <IconAction
          icon="trash-outline"
          size={20}
          label={t('common.deleteLabel', { label: name })}
          onPress={() => deleteView(name)}
        />
      </Row>
    );
  };

  return (
    <BottomSheet
      title={t('views.title')}
      onClose={onClose}
      footer={<ActionButton label={t('views.save')} onPress={handleSave} />}
    >
      {savedViews.length > 0 && <View>{savedViews.map(renderSavedView)}</View>}
      <FormTextField control={control} name="name" label={t('views.name')} placeholder={t('views.namePlaceholder')} />
      <Notice>{t('views.hint')}</Notice>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  option: { flex: 1 },
});

export default SavedViewsSheet;
