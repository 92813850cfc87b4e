import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { blendColors } from '../../theme/colors';
import Row from '../Row/Row';
import LegendEntry from './LegendEntry';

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

  return (
    <Row gap="large">
      <View aria-hidden>
        <PieChart
          radius={58}
          data={slices
            .filter(({ count }) => count > 0)
            .map(({ count, color, onPress }) => ({ value: count, color, onPress }))}
        />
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
  legend: { flex: 1 },
});

export default SplitChart;
