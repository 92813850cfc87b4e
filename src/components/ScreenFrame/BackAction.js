import { useNavigation } from '@react-navigation/native';
import { useLocalization } from '../../context/PreferencesContext';
import IconAction from '../IconAction/IconAction';

/** `variant` is "back", or "close" on a form. */
const BackAction = ({ variant = 'back' }) => {
  const navigation = useNavigation();
  const { t } = useLocalization();
  // Without the check, a double tap would also leave the screen beneath.
  const handlePress = () => navigation.isFocused() && navigation.goBack();
  const appearance =
    variant === 'close' ? { icon: 'close', label: t('common.close') } : { icon: 'arrow-back', label: t('common.back') };
  return <IconAction {...appearance} color="onHeader" size={24} onPress={handlePress} />;
};

export default BackAction;
