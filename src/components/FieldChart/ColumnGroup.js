import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { textStyles } from '../../theme';
import AppText from '../AppText/AppText';
import Touchable from '../Touchable/Touchable';

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 64;
const BAR_GAP = 4;

/** Full-height buttons over the bars carry the text, so that a short bar is as easy to tap as a tall one. */
const ColumnGroup = ({ columns, columnWidth, maxCount }) => {
  const palette = usePalette();
  const { formatNumber } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const barWidth = Math.min(columnWidth - BAR_GAP, MAX_BAR_WIDTH);
  const countHeight = textStyles.footnote.lineHeight * fontScale;
  const getBarHeight = (count) => (count ? Math.max((count / maxCount) * PLOT_HEIGHT, MIN_BAR_HEIGHT) : 0);

  return (
    <View style={styles.columns}>
      <View aria-hidden style={[styles.plot, { top: countHeight, left: (columnWidth - barWidth) / 2 }]}>
        <BarChart
          data={columns.map(({ count }) => ({ value: getBarHeight(count) }))}
          maxValue={PLOT_HEIGHT}
          height={PLOT_HEIGHT}
          width={columnWidth * columns.length}
          barWidth={barWidth}
          spacing={columnWidth - barWidth}
          initialSpacing={0}
          endSpacing={0}
          frontColor={palette.accentText}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
          yAxisLabelWidth={0}
          yAxisExtraHeight={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideAxesAndRules
          disableScroll
          disablePress
        />
      </View>
      {columns.map(({ count, label, bucketProps }, index) => (
        <Touchable key={index} style={{ width: columnWidth }} {...bucketProps}>
          <View
            style={[
              styles.barArea,
              {
                height: countHeight + PLOT_HEIGHT + 1,
                paddingBottom: getBarHeight(count),
                borderColor: palette.divider,
              },
            ]}
          >
            {count > 0 && (
              <AppText variant="footnote" color="muted" numberOfLines={1} style={styles.text}>
                {formatNumber(count)}
              </AppText>
            )}
          </View>
          {label && (
            <AppText variant="footnote" color="muted" numberOfLines={1} style={[styles.text, styles.label]}>
              {label}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { position: 'absolute', right: 0, height: PLOT_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  columns: { flexDirection: 'row' },
  barArea: { justifyContent: 'flex-end', borderBottomWidth: 1 },
  text: { textAlign: 'center' },
  label: { marginVertical: 4 },
});

export default ColumnGroup;
