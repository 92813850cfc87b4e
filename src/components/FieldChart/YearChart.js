import ColumnChart from './ColumnChart';

const YearChart = ({ summary, getBucketProps }) => (
  <ColumnChart
    columns={summary.buckets.map((bucket) => ({
      count: bucket.count,
      label: String(bucket.value),
      bucketProps: getBucketProps(bucket, String(bucket.value)),
    }))}
  />
);

export default YearChart;
