import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import AppText from '../AppText/AppText';
import Row from '../Row/Row';
import Touchable from '../Touchable/Touchable';

/** Horizontal bars under their labels, which leaves a long label the full width. */
const RowChart = ({ buckets, labels, maxCount, getBucketProps }) => {
  const palette = usePalette();
  const { formatNumber } = useLocalization();
  return (
    <View>
      {buckets.map((bucket, index) => (
        <Touchable key={index} style={styles.bucket} {...getBucketProps(bucket, labels[index])}>
          <Row>
            <AppText variant="caption" numberOfLines={2} style={styles.label}>
              {labels[index]}
            </AppText>
            <AppText variant="caption" color="muted">
              {formatNumber(bucket.count)}
            </AppText>
          </Row>
          <View style={[styles.bar, { backgroundColor: palette.input }]}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * bucket.count) / maxCount}%`, backgroundColor: palette.accentText },
              ]}
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
};

export const FrequencyChart = ({ summary: { buckets }, getBucketProps }) => (
  <RowChart
    buckets={buckets}
    labels={buckets.map(({ value }) => value)}
    maxCount={buckets[0].count}
    getBucketProps={getBucketProps}
  />
);

export const PresenceChart = ({ summary, itemCount, getBucketProps }) => {
  const { t } = useLocalization();
  return (
    <RowChart
      buckets={summary.buckets}
      labels={[t('filters.filled'), t('filters.empty')]}
      maxCount={itemCount}
      getBucketProps={getBucketProps}
    />
  );
};

const styles = StyleSheet.create({
  bucket: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: spacing.tiny, paddingVertical: spacing.tiny },
  label: { flex: 1 },
  bar: { height: 8, borderRadius: radii.pill },
});
