import pick from 'lodash/pick';
import { DEFAULT_ICON } from '../constants/appearance';
import { TEMPLATES } from '../constants/templates';
import { applyDefaultOptions } from '../fieldTypes';

// A template is `{ key, title, name, icon, color, fields }`. Its fields have no ids, and `name` is the name it proposes.

export const listBuiltInTemplates = (t, currencySymbol) =>
  Object.entries(TEMPLATES).map(([key, { icon, color, fields }]) => ({
    key,
    title: t(`templates.names.${key}`),
    name: t(`templates.names.${key}`),
    icon,
    color,
    fields: fields.map(({ key: labelKey, type, required = false, showInList = false, isMoney, options }) => ({
      label: t(`templates.labels.${labelKey}`),
      type,
      required,
      showInList,
      options: applyDefaultOptions(type, isMoney ? { unit: currencySymbol ?? '' } : options),
    })),
  }));

export const createTemplateFromCollection = (collection) => ({
  key: collection.uuid,
  title: collection.name,
  name: '',
  icon: collection.icon ?? DEFAULT_ICON,
  color: collection.color,
  fields: collection.fields.map((field) => pick(field, 'label', 'type', 'required', 'showInList', 'options')),
});
