import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionButton from '../../components/ActionButton/ActionButton';
import AppIcon from '../../components/AppIcon/AppIcon';
import CollectionBadge from '../../components/CollectionBadge/CollectionBadge';
import FieldFrame from '../../components/FieldFrame/FieldFrame';
import FormTextField from '../../components/FormTextField/FormTextField';
import Panel from '../../components/Panel/Panel';
import QueryResult from '../../components/QueryResult/QueryResult';
import ReorderableList from '../../components/ReorderableList/ReorderableList';
import BackAction from '../../components/ScreenFrame/BackAction';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import TitledText from '../../components/TitledText/TitledText';
import { AccentProvider } from '../../context/AccentContext';
import { useRouteCollection } from '../../context/CollectionContext';
import { useLocalization } from '../../context/PreferencesContext';
import { useCollectionEditor, useFieldUsage } from '../../hooks/useCollectionEditor';
import { spacing } from '../../theme';
import AppearanceSheet from './AppearanceSheet';
import FieldRow from './FieldRow';
import TemplateGrid from './TemplateGrid';

const CollectionEditorScreen = () => {
  const { t } = useLocalization();
  const collection = useRouteCollection();
  const { width, height } = useWindowDimensions();
  const usageQuery = useFieldUsage(collection);
  const editor = useCollectionEditor(collection, usageQuery.data);
  const { control, color, icon, fields } = editor;
  const [isAppearanceOpen, setIsAppearanceOpen] = useState(false);

  const header = (
    <View style={styles.header}>
      <FormTextField
        control={control}
        name="name"
        label={t('collectionEditor.name')}
        placeholder={t('collectionEditor.namePlaceholder')}
        isRequired
      />
      <FormTextField control={control} name="description" label={t('collectionEditor.description')} />
      <Panel variant="row" onPress={() => setIsAppearanceOpen(true)} style={styles.appearance}>
        <CollectionBadge collection={{ color, icon }} size={36} />
        <TitledText variant="body" title={t('collectionEditor.appearance')} />
        <AppIcon name="chevron-forward" />
      </Panel>
      <FieldFrame label={t('collectionEditor.fields')} hint={!fields.length && t('collectionEditor.fieldsHint')} />
    </View>
  );

  const footer = (
    <View style={styles.footer}>
      <ActionButton variant="outlined" icon="add" label={t('collectionEditor.addField')} onPress={editor.addField} />
      {!collection && !fields.length && <TemplateGrid onSelect={editor.applyTemplate} />}
      {editor.hasTemplate && fields.length > 0 && (
        <ActionButton variant="text" label={t('templates.change')} onPress={editor.clearTemplate} />
      )}
      {collection && (
        <ActionButton
          variant="dangerText"
          icon="trash-outline"
          label={t('collectionEditor.delete')}
          onPress={editor.deleteCollection}
        />
      )}
    </View>
  );

  const renderField = (field, dragProps) => (
    <FieldRow
      field={field}
      onEdit={() => editor.editField(field)}
      onDelete={() => editor.deleteField(field)}
      {...dragProps}
    />
  );

  return (
    <AccentProvider accent={color}>
      <ScreenFrame
        title={collection ? t('collectionEditor.editTitle') : t('collectionEditor.newTitle')}
        leading={<BackAction variant="close" />}
        // The drag list does not scroll its inputs clear of a footer above the keyboard.
        isFooterSticky={height > width}
        footer={<ActionButton label={t('common.save')} onPress={editor.saveCollection} />}
      >
        <QueryResult query={usageQuery}>
          {() => (
            <ReorderableList
              // Mounting again returns to the top after a template is chosen.
              key={editor.hasTemplate}
              data={fields}
              header={header}
              footer={footer}
              renderRow={renderField}
              onReorder={(reordered) => editor.updateForm({ fields: reordered })}
            />
          )}
        </QueryResult>
      </ScreenFrame>
      {isAppearanceOpen && (
        <AppearanceSheet
          appearance={{ color, icon }}
          onPick={editor.updateForm}
          onClose={() => setIsAppearanceOpen(false)}
        />
      )}
    </AccentProvider>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.regular, paddingBottom: spacing.small },
  appearance: { padding: spacing.compact },
  footer: { gap: spacing.regular, paddingTop: spacing.tiny },
});

export default CollectionEditorScreen;
