import xorBy from 'lodash/xorBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../context/PreferencesContext';
import { getFieldType } from '../../fieldTypes';
import { useValueCounts } from '../../hooks/useSearchQueries';
import FieldValue from '../FieldValue/FieldValue';
import IconAction from '../IconAction/IconAction';
import OptionRow from '../OptionRow/OptionRow';
import QueryResult from '../QueryResult/QueryResult';
import Row from '../Row/Row';
import TextBox from '../TextBox/TextBox';

const MAX_VALUE_COUNT = 50;
const SEARCHABLE_VALUE_COUNT = 10;

const ValuesFilter = ({ field, filter, onChange, onRename }) => {
  const { t, formatNumber } = useLocalization();
  const { toKey, isChoice } = getFieldType(field);
  const [prefix, setPrefix] = useState('');
  const query = useValueCounts(field, prefix, MAX_VALUE_COUNT);
  const chosenValues = filter?.values ?? [];
  const chosenKeys = chosenValues.map((value) => toKey(value));

  const handleToggle = (value) => {
    const values = xorBy(chosenValues, [value], toKey);
    onChange(values.length ? { kind: 'values', values } : null);
  };

  const renderGroup = ({ value, count }) => (
    <Row key={toKey(value)} gap="tiny">
      <OptionRow
        role="checkbox"
        label={<FieldValue field={field} value={value} />}
        detail={formatNumber(count)}
        isChecked={chosenKeys.includes(toKey(value))}
        onPress={() => handleToggle(value)}
        style={styles.option}
      />
      {isChoice && (
        <IconAction
          icon="create-outline"
          size={18}
          label={t('rename.title', { value })}
          onPress={() => onRename(value)}
        />
      )}
    </Row>
  );

  return (
    <View>
      {isChoice && (prefix !== '' || query.data?.length > SEARCHABLE_VALUE_COUNT) && (
        <TextBox
          label={t('filters.findValue')}
          placeholder={t('filters.findValue')}
          value={prefix}
          onChange={setPrefix}
          autoCorrect={false}
        />
      )}
      <QueryResult query={query}>{(groups) => groups.map(renderGroup)}</QueryResult>
    </View>
  );
};

const styles = StyleSheet.create({
  option: { flex: 1 },
});

export default ValuesFilter;
