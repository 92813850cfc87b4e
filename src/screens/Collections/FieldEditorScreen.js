import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import ActionButton from '../../components/ActionButton/ActionButton';
import BottomSheet from '../../components/BottomSheet/BottomSheet';
import FeedbackHost from '../../components/FeedbackHost/FeedbackHost';
import FormTextField from '../../components/FormTextField/FormTextField';
import Notice from '../../components/Notice/Notice';
import SwitchRow from '../../components/SwitchRow/SwitchRow';
import TypePicker from '../../components/TypePicker/TypePicker';
import { MAX_LIST_FIELD_COUNT } from '../../constants/limits';
import { AccentProvider } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { applyDefaultOptions, pickTypeOptions } from '../../fieldTypes';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { countListFields, fieldSchema } from '../../services/structureSchemas';
import { useFieldEditorStore } from '../../store/fieldEditorStore';
import FieldOptions from './FieldOptions';

const NEW_FIELD = { label: '', type: 'text', required: false, showInList: false, options: {} };
const resolver = yupResolver(fieldSchema);

const FieldForm = ({ request: { field, otherFields, usage, onSubmit }, onClose }) => {
  const { t } = useLocalization();
  const { control, formState, setValue, handleSubmit } = useForm({
    resolver,
    context: { otherLabels: otherFields.map(({ label }) => label) },
    defaultValues: field ?? NEW_FIELD,
  });
  const [type, required, showInList] = useWatch({ control, name: ['type', 'required', 'showInList'] });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);
  const isTypeLocked = usage?.valueCount > 0;
  const otherListCount = countListFields(otherFields);
  const isListFull = !showInList && otherListCount >= MAX_LIST_FIELD_COUNT;

  const updateValue = (name, value) => setValue(name, value, { shouldDirty: true });

  const handleTypeChange = (newType) => {
    if (newType === type) return;
    updateValue('options', applyDefaultOptions(newType));
    updateValue('type', newType);
  };

  const handleValid = (edited) => {
    onSubmit({ ...edited, options: applyDefaultOptions(type, pickTypeOptions(type, edited.options)) });
    disableGuard();
    onClose();
  };

  return (
    <BottomSheet
      title={field ? t('fieldEditor.editTitle') : t('collectionEditor.addField')}
      onClose={onClose}
      footer={
        <ActionButton
          label={field ? t('common.done') : t('collectionEditor.addField')}
          onPress={handleSubmit(handleValid)}
        />
      }
    >
      <FormTextField
        control={control}
        name="label"
        label={t('fieldEditor.label')}
        placeholder={t('fieldEditor.labelPlaceholder')}
        isRequired
      />
      <TypePicker value={type} onChange={handleTypeChange} typeNames={isTypeLocked ? [type] : undefined} />
      {isTypeLocked && (
        <Notice icon="lock-closed-outline">{t('fieldEditor.typeLocked', { count: usage.valueCount })}</Notice>
      )}
      <FieldOptions control={control} type={type} usage={usage} />
      <SwitchRow
        label={t('fieldEditor.required')}
        value={required}
        onChange={(value) => updateValue('required', value)}
      />
      <SwitchRow
        label={t('fieldEditor.showInList')}
        caption={
          isListFull
            ? t('validation.tooManyListFields')
            : t('common.position', { position: otherListCount + Number(showInList), total: MAX_LIST_FIELD_COUNT })
        }
        value={showInList}
        disabled={isListFull}
        onChange={(value) => updateValue('showInList', value)}
      />
    </BottomSheet>
  );
};

const FieldEditorScreen = ({ navigation }) => {
  const request = useFieldEditorStore((state) => state.request);
  return (
    <AccentProvider accent={request.accent}>
      <FeedbackHost>
        <FieldForm request={request} onClose={() => navigation.isFocused() && navigation.goBack()} />
      </FeedbackHost>
    </AccentProvider>
  );
};

export default FieldEditorScreen;
