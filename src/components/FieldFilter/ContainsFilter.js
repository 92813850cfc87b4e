import { MAX_SEARCH_LENGTH } from '../../constants/limits';
import { useLocalization } from '../../context/PreferencesContext';
import FieldFrame from '../FieldFrame/FieldFrame';
import TextBox from '../TextBox/TextBox';

const ContainsFilter = ({ filter, onChange }) => {
  const { t } = useLocalization();
  const handleChange = (text) => onChange(text.trim() ? { kind: 'contains', text } : null);
  return (
    <FieldFrame label={t('filters.contains')}>
      <TextBox
        label={t('filters.contains')}
        value={filter?.text ?? ''}
        onChange={handleChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FieldFrame>
  );
};

export default ContainsFilter;
