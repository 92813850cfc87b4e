import { View } from 'react-native';
import BottomSheet from '../../components/BottomSheet/BottomSheet';
import OptionRow from '../../components/OptionRow/OptionRow';
import PillGroup from '../../components/PillGroup/PillGroup';
import { useLocalization } from '../../context/PreferencesContext';

const SortSheet = ({ collection, view: { sort }, onChange, onClose }) => {
  const { t } = useLocalization();
  const directions = [
    { value: 'asc', label: t('sort.ascending'), icon: 'arrow-up' },
    { value: 'desc', label: t('sort.descending'), icon: 'arrow-down' },
  ];

  const applySort = (fieldUuid, direction) => {
    onChange({ sort: { fieldUuid, direction } });
    onClose();
  };

  return (
    <BottomSheet title={t('sort.title')} onClose={onClose}>
      <PillGroup
        label={t('sort.order')}
        options={directions}
        value={sort.direction}
        onChange={(direction) => applySort(sort.fieldUuid, direction)}
      />
      <View role="radiogroup" aria-label={t('sort.title')}>
        <OptionRow
          label={t('sort.dateAdded')}
          isChecked={sort.fieldUuid === null}
          onPress={() => applySort(null, 'desc')}
        />
        {collection.fields.map(({ uuid, label }) => (
          <OptionRow
            key={uuid}
            label={label}
            isChecked={uuid === sort.fieldUuid}
            onPress={() => applySort(uuid, 'asc')}
          />
        ))}
      </View>
    </BottomSheet>
  );
};

export default SortSheet;
