import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../context/PreferencesContext';
import { getFieldType } from '../../fieldTypes';
import { spacing } from '../../theme';
import Pill from '../Pill/Pill';
import Row from '../Row/Row';
import ContainsFilter from './ContainsFilter';
import RangeFilter from './RangeFilter';
import ValuesFilter from './ValuesFilter';

const EDITORS = { values: ValuesFilter, range: RangeFilter, contains: ContainsFilter };

/** Edits the filter of `field`. `onChange` gets the filter without its `fieldUuid`, or null for none. */
const FieldFilter = ({ field, filter, onChange, onRename }) => {
  const { t } = useLocalization();
  // Changing the key empties the editor's inputs when "filled" or "empty" replaces its filter.
  const [editorKey, setEditorKey] = useState(0);
  const Editor = EDITORS[getFieldType(field).filterKind];

  const renderPresencePill = (kind, label) => {
    const isActive = filter?.kind === kind;
    const handlePress = () => {
      setEditorKey(editorKey + 1);
      onChange(isActive ? null : { kind });
    };
    return <Pill role="checkbox" aria-checked={isActive} isActive={isActive} label={label} onPress={handlePress} />;
  };

  return (
    <View style={styles.editor}>
      <Row isWrapping>
        {renderPresencePill('filled', t('filters.filled'))}
        {renderPresencePill('empty', t('filters.empty'))}
      </Row>
      {Editor && <Editor key={editorKey} field={field} filter={filter} onChange={onChange} onRename={onRename} />}
    </View>
  );
};

const styles = StyleSheet.create({
  editor: { gap: spacing.small, paddingBottom: spacing.regular },
});

export default FieldFilter;
