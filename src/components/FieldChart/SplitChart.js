import sumBy from 'lodash/sumBy';
import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { blendColors } from '../../theme/colors';
import Row from '../Row/Row';
import LegendEntry from './LegendEntry';

const RADIUS = 58;

/** Slices run clockwise from the top. The chart's own hit test can use a position from before the list scrolled. */
const findSliceAt = (slices, { locationX, locationY }) => {
  const turnFraction = (Math.atan2(locationX - RADIUS, RADIUS - locationY) / (2 * Math.PI) + 1) % 1;
  return slices.find(
    (slice, index) => turnFraction < sumBy(slices.slice(0, index + 1), 'count') / sumBy(slices, 'count'),
  );
};

const SplitChart = ({ summary, getBucketProps }) => {
  const palette = usePalette();
  const { t } = useLocalization();
  const labels = [t('values.yes'), t('values.no'), t('values.notSet')];
  const colors = [palette.accentText, blendColors(palette.accentText, palette.card, 0.45), palette.divider];
  const slices = summary.buckets.map((bucket, index) => ({
    count: bucket.count,
    label: labels[index],
    color: colors[index],
    ...getBucketProps(bucket, labels[index]),
  }));
  const touchedSlice = useRef(null);
  const handleTouchStart = ({ nativeEvent }) => {
    touchedSlice.current = findSliceAt(slices, nativeEvent);
    return false;
  };

  return (
    <Row gap="large">
      <View aria-hidden onStartShouldSetResponderCapture={handleTouchStart} style={styles.pie}>
        <PieChart
          radius={RADIUS}
          data={slices.filter(({ count }) => count > 0).map(({ count, color }) => ({ value: count, color }))}
        />
        <Pressable tabIndex={-1} onPress={() => touchedSlice.current?.onPress()} style={StyleSheet.absoluteFill} />
      </View>
      <View style={styles.legend}>
        {slices.map((slice) => (
          <LegendEntry key={slice.label} swatchSize={16} {...slice} />
        ))}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  pie: { width: 2 * RADIUS, height: 2 * RADIUS },
  legend: { flex: 1 },
});

export default SplitChart;
