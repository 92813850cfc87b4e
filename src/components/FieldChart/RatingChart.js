import { useLocalization } from '../../context/PreferencesContext';
import { formatValue } from '../../fieldTypes/values';
import ColumnChart from './ColumnChart';
import FigureRow from './FigureRow';

const RatingChart = ({ summary: { field, mean, buckets }, getBucketProps }) => {
  const localization = useLocalization();
  const columns = buckets.map((bucket) => ({
    count: bucket.count,
    label: buckets.length > 6 ? String(bucket.value) : `${bucket.value} ★`,
    bucketProps: getBucketProps(bucket, formatValue(bucket.value, field, localization)),
  }));
  return (
    <>
      <FigureRow
        figures={[{ label: localization.t('statistics.average'), text: localization.formatNumber(mean, 1) }]}
      />
      <ColumnChart columns={columns} />
    </>
  );
};

export default RatingChart;
