import chunk from 'lodash/chunk';
import { useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useLocalization } from '../../context/PreferencesContext';
import ColumnGroup from './ColumnGroup';

const DIGIT_WIDTH = 7.6;
// Columns are drawn in groups as they scroll into view, since a field can have hundreds of different years.
const COLUMNS_PER_GROUP = 20;

/**
 * Vertical bars that scroll sideways when their labels do not fit. Each of `columns` is `{ count, label, bucketProps }`.
 * `footer` is for a chart of one group.
 */
const ColumnChart = ({ columns, footer }) => {
  const { formatNumber } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);

  const maxCount = Math.max(...columns.map(({ count }) => count));
  const longestText = Math.max(formatNumber(maxCount).length, ...columns.map(({ label = '' }) => label.length + 1));
  const columnWidth = Math.max(availableWidth / columns.length, longestText * DIGIT_WIDTH * fontScale);

  const renderGroup = ({ item: group }) => (
    <View style={{ width: columnWidth * group.length }}>
      <ColumnGroup columns={group} columnWidth={columnWidth} maxCount={maxCount} />
      {footer}
    </View>
  );

  return (
    <FlatList
      horizontal
      data={chunk(columns, COLUMNS_PER_GROUP)}
      renderItem={renderGroup}
      initialNumToRender={1}
      windowSize={5}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    />
  );
};

export default ColumnChart;
