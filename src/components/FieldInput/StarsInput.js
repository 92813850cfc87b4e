import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../context/PreferencesContext';
import { formatValue } from '../../fieldTypes/values';
import IconAction from '../IconAction/IconAction';
import Row from '../Row/Row';
import ClearAction from './ClearAction';

// Ten stars of 44 pt do not fit one line on a phone, so they wrap in groups.
const STARS_PER_GROUP = 5;

const StarsInput = (props) => {
  const { field, label, value, onChange } = props;
  const localization = useLocalization();
  const rating = Number(value);

  return (
    <Row isWrapping style={styles.row}>
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {chunk(range(1, field.options.maxStars + 1), STARS_PER_GROUP).map((group) => (
          <View key={group[0]} style={styles.group}>
            {group.map((star) => (
              <IconAction
                key={star}
                role="radio"
                aria-checked={star === rating}
                label={formatValue(star, field, localization)}
                icon={star <= rating ? 'star' : 'star-outline'}
                color={star <= rating ? 'star' : 'muted'}
                size={30}
                onPress={() => onChange(String(star))}
              />
            ))}
          </View>
        ))}
      </View>
      <ClearAction {...props} />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  stars: { marginLeft: -6 },
  group: { flexDirection: 'row' },
});

export default StarsInput;
