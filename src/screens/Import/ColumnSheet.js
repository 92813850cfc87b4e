import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import ActionButton from '../../components/ActionButton/ActionButton';
import BottomSheet from '../../components/BottomSheet/BottomSheet';
import FormTextField from '../../components/FormTextField/FormTextField';
import PillGroup from '../../components/PillGroup/PillGroup';
import SwitchRow from '../../components/SwitchRow/SwitchRow';
import TypePicker from '../../components/TypePicker/TypePicker';
import { useLocalization } from '../../context/PreferencesContext';
import { FIELD_TYPE_NAMES, FIELD_TYPES, getFieldType } from '../../fieldTypes';
import { isPhotoField } from '../../fieldTypes/fieldRoles';
import { labelSchema } from '../../services/structureSchemas';

const IMPORTABLE_TYPE_NAMES = FIELD_TYPE_NAMES.filter((name) => !FIELD_TYPES[name].isPhoto);
const resolver = yupResolver(object({ label: labelSchema }));

/** Renames, retypes, remaps or skips one column of `plan`. */
const ColumnSheet = ({ column, plan, collection, onSubmit, onClose }) => {
  const { t } = useLocalization();
  const existingFields = collection?.fields ?? [];
  const otherNewColumns = plan.columns.filter(
    (other) => other.index !== column.index && !other.isSkipped && !other.fieldUuid,
  );
  const { control, getValues, setValue, handleSubmit } = useForm({
    resolver,
    context: { otherLabels: [...existingFields, ...otherNewColumns].map(({ label }) => label) },
    defaultValues: { ...column, isTitle: column.index === plan.titleIndex },
  });
  const { type, fieldUuid, isSkipped, isTitle } = useWatch({ control });
  const createsField = !isSkipped && !fieldUuid;

  const targetOptions = [
    { value: null, label: t('import.newField'), icon: 'add' },
    ...existingFields
      .filter((field) => !isPhotoField(field))
      .map((field) => ({ value: field.uuid, label: field.label, icon: getFieldType(field).icon })),
  ];

  const handleTypeChange = (newType) => {
    setValue('type', newType);
    if (!FIELD_TYPES[newType].isTitle) setValue('isTitle', false);
  };
  const handleTitleChange = (value) => {
    setValue('isTitle', value);
    if (value) setValue('type', 'text');
  };
  // The label matters only for a field that the import creates.
  const handleDone = createsField
    ? handleSubmit((values) => onSubmit(values))
    : () => onSubmit({ ...getValues(), label: column.label });

  return (
    <BottomSheet
      title={column.label}
      onClose={onClose}
      footer={<ActionButton label={t('common.done')} onPress={handleDone} />}
    >
      <SwitchRow
        label={t('import.includeColumn')}
        value={!isSkipped}
        onChange={(value) => setValue('isSkipped', !value)}
      />
      {!isSkipped && collection && (
        <PillGroup
          label={t('import.target')}
          options={targetOptions}
          value={fieldUuid}
          onChange={(value) => setValue('fieldUuid', value)}
        />
      )}
      {createsField && <FormTextField control={control} name="label" label={t('fieldEditor.label')} isRequired />}
      {createsField && <TypePicker value={type} onChange={handleTypeChange} typeNames={IMPORTABLE_TYPE_NAMES} />}
      {createsField && !collection && (
        <SwitchRow label={t('import.useAsTitle')} value={isTitle} onChange={handleTitleChange} />
      )}
    </BottomSheet>
  );
};

export default ColumnSheet;
