import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { DEFAULT_ACCENT, DEFAULT_ICON } from '../constants/appearance';
import { MAX_FIELD_COUNT } from '../constants/limits';
import { ROUTES } from '../constants/routes';
import { useLocalization } from '../context/PreferencesContext';
import { useDevice, useServices } from '../context/ServicesContext';
import { findFieldByUuid } from '../fieldTypes/fieldRoles';
import { collectionSchema } from '../services/structureSchemas';
import { useFieldEditorStore } from '../store/fieldEditorStore';
import { useDeleteCollection } from './useCollections';
import { useExclusiveHandler } from './useExclusiveHandler';
import { useFeedback } from './useFeedback';
import { useInvalidation } from './useInvalidation';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

// Fields are validated by the Field Editor, and again by the service, whose error is shown in a dialog.
const resolver = yupResolver(collectionSchema.omit(['fields']), undefined, { raw: true });

/** `data` holds `{ uuid, valueCount, maxKey }` for each stored field. */
export const useFieldUsage = (collection) => {
  const { collections } = useServices();
  return useQuery({
    queryKey: ['fieldUsage', collection?.id],
    queryFn: () => collections.getFieldUsage(collection.id),
    initialData: collection ? undefined : [],
  });
};

/** The Collection Editor's state. Nothing is written before `saveCollection`. `collection` is undefined for a new one. */
export const useCollectionEditor = (collection, fieldUsage) => {
  const navigation = useNavigation();
  const { createUuid } = useDevice();
  const { collections } = useServices();
  const { t } = useLocalization();
  const { askConfirmation, showMessage, runAction, runJob } = useFeedback();
  const { invalidateCatalogue } = useInvalidation();
  const setFieldEditorRequest = useFieldEditorStore((state) => state.setRequest);

  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver,
    defaultValues: {
      name: collection?.name ?? '',
      description: collection?.description ?? '',
      color: collection?.color ?? DEFAULT_ACCENT,
      icon: collection?.icon ?? DEFAULT_ICON,
      fields: collection?.fields ?? [],
      templateName: null,
    },
  });
  const [color, icon, fields, templateName] = useWatch({ control, name: ['color', 'icon', 'fields', 'templateName'] });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);

  const deleteCollection = useDeleteCollection(collection, disableGuard);

  const updateForm = (changes) => {
    for (const [name, value] of Object.entries(changes))
      setValue(name, value, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  };

  const openFieldEditor = (field, onSubmit) => {
    const otherFields = fields.filter(({ uuid }) => uuid !== field?.uuid);
    setFieldEditorRequest({
      field,
      otherFields,
      usage: findFieldByUuid(fieldUsage, field?.uuid),
      accent: color,
      onSubmit,
    });
    navigation.navigate(ROUTES.FIELD_EDITOR);
  };

  const addField = () => {
    if (fields.length >= MAX_FIELD_COUNT)
      showMessage({ title: t('collectionEditor.addField'), message: t('validation.tooManyFields') });
    else openFieldEditor(undefined, (field) => updateForm({ fields: [...fields, { ...field, uuid: createUuid() }] }));
  };

  const editField = (field) =>
    openFieldEditor(field, (edited) =>
      updateForm({ fields: fields.map((other) => (other.uuid === field.uuid ? { ...field, ...edited } : other)) }),
    );

  const deleteField = async ({ uuid, label }) => {
    const count = findFieldByUuid(fieldUsage, uuid)?.valueCount;
    const isConfirmed = await askConfirmation({
      title: t('common.deleteNamed', { name: label }),
      message: count
        ? t('collectionEditor.deleteFieldMessage', { count })
        : t('collectionEditor.deleteEmptyFieldMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) updateForm({ fields: fields.filter((field) => field.uuid !== uuid) });
  };

  const applyTemplate = (template) =>
    updateForm({
      name: getValues('name').trim() || template.name,
      color: template.color,
      icon: template.icon,
      fields: template.fields.map((field) => ({ ...field, uuid: createUuid() })),
      templateName: template.name,
    });

  const clearTemplate = async () => {
    const isConfirmed = await askConfirmation({
      title: t('templates.change'),
      message: t('templates.changeMessage'),
      confirmLabel: t('common.continue'),
      variant: 'filled',
    });
    if (isConfirmed)
      updateForm({ fields: [], templateName: null, name: getValues('name') === templateName ? '' : getValues('name') });
  };

  const submitStructure = (structure) =>
    runAction(t('errors.saveFailed'), async () => {
      await runJob(t('jobs.saving'), (job) => collections.saveCollection({ ...structure, id: collection?.id }, job));
      await invalidateCatalogue();
      disableGuard();
      navigation.goBack();
    });
  const saveCollection = useExclusiveHandler(handleSubmit(submitStructure));

  return {
    control,
    color,
    icon,
    fields,
    hasTemplate: templateName !== null,
    updateForm,
    addField,
    editField,
    deleteField,
    applyTemplate,
    clearTemplate,
    saveCollection,
    deleteCollection,
  };
};
