import { ScrollView, StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import AppText from '../AppText/AppText';
import ButtonRow from '../ButtonRow/ButtonRow';
import ModalLayer from '../ModalLayer/ModalLayer';
import Panel from '../Panel/Panel';

const DialogFrame = ({ title, buttons, onDismiss, children }) => (
  <ModalLayer title={title} onDismiss={onDismiss} style={styles.layer}>
    <Panel style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading" numberOfLines={6}>
          {title}
        </AppText>
        {children}
      </ScrollView>
      <ButtonRow buttons={buttons} />
    </Panel>
  </ModalLayer>
);

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', padding: spacing.large },
  dialog: { width: '100%', maxWidth: 420, maxHeight: '90%', gap: 20, padding: 20, borderRadius: radii.sheet },
  content: { gap: spacing.compact },
});

export default DialogFrame;
