import { StyleSheet } from 'react-native';
import { useLocalization } from '../../context/PreferencesContext';
import { formatQuantity } from '../../fieldTypes/numericTypes';
import AppText from '../AppText/AppText';
import Row from '../Row/Row';
import ColumnChart from './ColumnChart';
import FigureRow from './FigureRow';

const FIGURE_NAMES = ['sum', 'mean', 'median', 'min', 'max'];

const DistributionChart = ({ summary, getBucketProps }) => {
  const localization = useLocalization();
  const { field, buckets, min, max } = summary;
  // A mean or a bin edge of whole numbers can have a fraction.
  const formatFigure = (number) =>
    formatQuantity(number, field, localization, field.options.decimals || (Number.isInteger(number) ? 0 : 1));

  const figures = FIGURE_NAMES.map((name) => ({
    label: localization.t(`statistics.figures.${name}`),
    text: formatFigure(summary[name]),
  }));
  const columns = buckets.map((bucket) => ({
    count: bucket.count,
    bucketProps: getBucketProps(
      bucket,
      min === max ? formatFigure(min) : `${formatFigure(bucket.start)} – ${formatFigure(bucket.end)}`,
    ),
  }));
  const axis = (
    <Row aria-hidden style={[styles.axis, min === max && styles.centered]}>
      {[...new Set([min, max])].map((number) => (
        <AppText key={number} variant="footnote" color="muted">
          {formatFigure(number)}
        </AppText>
      ))}
    </Row>
  );

  return (
    <>
      <FigureRow figures={figures} />
      <ColumnChart columns={columns} footer={axis} />
    </>
  );
};

const styles = StyleSheet.create({
  axis: { justifyContent: 'space-between', marginTop: 4 },
  centered: { justifyContent: 'center' },
});

export default DistributionChart;
