import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../../context/PreferencesContext';
import { useSuggestions } from '../../hooks/useSearchQueries';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import AppText from '../AppText/AppText';
import Panel from '../Panel/Panel';
import TextBox from '../TextBox/TextBox';
import Touchable from '../Touchable/Touchable';

const SuggestionList = ({ field, prefix, onSelect }) => {
  const { t } = useLocalization();
  const { data: suggestions = [] } = useSuggestions(field, prefix);
  if (!suggestions.length) return null;

  return (
    <Panel variant="list">
      {suggestions.map(({ value, count }) => (
        <Touchable key={value} onPress={() => onSelect(value)} style={styles.suggestion}>
          <AppText numberOfLines={2} style={styles.value}>
            <AppText variant="strong">{value.slice(0, prefix.length)}</AppText>
            {value.slice(prefix.length)}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('counts.items', { count })}
          </AppText>
        </Touchable>
      ))}
    </Panel>
  );
};

const ChoiceInput = ({ field, value, onChange, textBoxProps }) => {
  const [isSuggesting, setIsSuggesting] = useState(false);

  const handleType = (text) => {
    setIsSuggesting(true);
    onChange(text);
  };
  const handleSelect = (suggestion) => {
    setIsSuggesting(false);
    onChange(suggestion);
  };

  return (
    <>
      <TextBox
        {...textBoxProps}
        autoCorrect={false}
        onChange={handleType}
        onFocus={() => setIsSuggesting(true)}
        onBlur={() => setIsSuggesting(false)}
      />
      {isSuggesting && <SuggestionList field={field} prefix={value.trim()} onSelect={handleSelect} />}
    </>
  );
};

const styles = StyleSheet.create({
  suggestion: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  value: { flex: 1 },
});

export default ChoiceInput;
