import { StyleSheet } from 'react-native';
import { useLocalization } from '../../context/PreferencesContext';
import { getFieldType } from '../../fieldTypes';
import AppText from '../AppText/AppText';
import Panel from '../Panel/Panel';
import Row from '../Row/Row';
import DistributionChart from './DistributionChart';
import RatingChart from './RatingChart';
import { FrequencyChart, PresenceChart } from './RowCharts';
import SplitChart from './SplitChart';
import SwatchChart from './SwatchChart';
import YearChart from './YearChart';

const CHARTS = {
  distribution: DistributionChart,
  rating: RatingChart,
  split: SplitChart,
  frequency: FrequencyChart,
  years: YearChart,
  swatches: SwatchChart,
  presence: PresenceChart,
};

/** The statistics card of one field. `onSelect(filter)` is called with the filter of the tapped bar, slice or swatch. */
const FieldChart = ({ summary, itemCount, onSelect }) => {
  const { t } = useLocalization();
  const { field, filledCount } = summary;
  const Chart = CHARTS[getFieldType(field).summaryKind];

  /** The props that make a bucket's control readable and pressable. */
  const getBucketProps = ({ count, filter }, label) => ({
    'aria-label': t('common.labelled', { label, value: t('counts.items', { count }) }),
    'aria-disabled': count === 0,
    onPress: () => count > 0 && onSelect(filter),
  });

  return (
    <Panel role="group" aria-label={field.label}>
      <Row isWrapping style={styles.header}>
        <AppText role="heading" variant="strong" style={styles.title}>
          {field.label}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('statistics.filled', { filled: filledCount, total: itemCount })}
        </AppText>
      </Row>
      {filledCount > 0 && <Chart summary={summary} itemCount={itemCount} getBucketProps={getBucketProps} />}
    </Panel>
  );
};

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1 },
});

export default FieldChart;
