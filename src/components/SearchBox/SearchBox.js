import { StyleSheet, TextInput } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../constants/limits';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { fontFamilies, radii, shadows, spacing } from '../../theme';
import AppIcon from '../AppIcon/AppIcon';
import IconAction from '../IconAction/IconAction';
import Row from '../Row/Row';

const SearchBox = ({ placeholder, value, onChange }) => {
  const palette = usePalette();
  const { t } = useLocalization();
  return (
    <Row style={[styles.box, { backgroundColor: palette.card }]}>
      <AppIcon name="search" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <IconAction icon="close-circle" label={t('list.clearSearch')} size={20} onPress={() => onChange('')} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: {
    marginHorizontal: spacing.regular,
    marginTop: spacing.regular,
    paddingLeft: spacing.regular,
    paddingRight: spacing.tiny,
    borderRadius: radii.pill,
    ...shadows.card,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, fontFamily: fontFamilies.regular, fontSize: 16 },
});

export default SearchBox;
