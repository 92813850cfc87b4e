import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import LegendEntry from './LegendEntry';

const SwatchChart = ({ summary, getBucketProps }) => (
  <View style={styles.grid}>
    {summary.buckets.map((bucket) => (
      <LegendEntry
        key={bucket.value}
        color={bucket.value}
        swatchSize={30}
        count={bucket.count}
        style={styles.swatch}
        {...getBucketProps(bucket, bucket.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: { minWidth: '25%', paddingRight: spacing.small },
});

export default SwatchChart;
