import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useLocalization } from '../../context/PreferencesContext';
import { radii } from '../../theme';
import DelayedFade from '../DelayedFade/DelayedFade';
import DialogFrame from './DialogFrame';

/** Blocks input at once, and becomes visible only when the job is not instant. */
const JobDialog = ({ job }) => {
  const { t } = useLocalization();
  return (
    <DelayedFade style={StyleSheet.absoluteFill}>
      <DialogFrame
        title={job.title}
        buttons={[{ label: t('common.cancel'), variant: 'outlined', onPress: job.cancelJob }]}
      >
        <View style={styles.track}>
          <ProgressBar
            animatedValue={job.progress}
            progress={job.progress}
            aria-label={job.title}
            style={styles.track}
          />
        </View>
      </DialogFrame>
    </DelayedFade>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill },
});

export default JobDialog;
