import AppIcon from '../../components/AppIcon/AppIcon';
import AppText from '../../components/AppText/AppText';
import Panel from '../../components/Panel/Panel';
import ScrollContent from '../../components/ScrollContent/ScrollContent';
import TitledText from '../../components/TitledText/TitledText';
import { useLocalization } from '../../context/PreferencesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeQuestion } from '../../services/spreadsheet/importNotices';

const ImportQuestion = ({ question, onAnswer }) => {
  const { t } = useLocalization();
  const { title, message, choices } = describeQuestion(question, t);
  useAnnouncement(title);
  return (
    <ScrollContent>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText color="muted">{message}</AppText>
      {choices.map(({ value, reading, caption }) => (
        <Panel key={value} variant="row" onPress={() => onAnswer(value)}>
          <TitledText title={reading} caption={caption} />
          <AppIcon name="chevron-forward" />
        </Panel>
      ))}
    </ScrollContent>
  );
};

export default ImportQuestion;
