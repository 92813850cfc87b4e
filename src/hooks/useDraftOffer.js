import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { ROUTES } from '../constants/routes';
import { useLocalization } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { useFeedback } from './useFeedback';

/** At launch, offers back the Item Form that was open when the process ended. */
export const useDraftOffer = () => {
  const navigation = useNavigation();
  const { drafts } = useServices();
  const { t } = useLocalization();
  const { askUser, runAction } = useFeedback();

  const offerDraft = async () => {
    const draft = await drafts.recoverDraft();
    if (!draft) return;
    const shouldContinue = await askUser({
      title: t('draft.title'),
      message: t('draft.message', { name: draft.collection.name }),
      // There is one draft, and the next form would overwrite it.
      isDismissable: false,
      actions: [
        { label: t('common.discard'), value: false, variant: 'text' },
        { label: t('common.continue'), value: true, variant: 'filled' },
      ],
    });
    if (!shouldContinue) {
      await drafts.discardDraft();
      return;
    }
    const collectionId = draft.collection.id;
    navigation.navigate(ROUTES.ITEM_LIST, { collectionId });
    navigation.navigate(ROUTES.ITEM_FORM, { collectionId, itemId: draft.itemId, prefilledInputs: draft.inputs });
  };

  const handleLaunch = useEffectEvent(() => runAction(t('errors.title'), offerDraft));
  useEffect(() => {
    handleLaunch();
  }, []);
};
