import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useLocalization } from '../context/PreferencesContext';
import { useFeedback } from './useFeedback';

/**
 * Asks before the screen is left with unsaved changes. `onDiscard` runs when it is left with those discarded, or with
 * none. Returns `disableGuard`, to call after saving.
 */
export const useUnsavedChangesGuard = (hasChanges, onDiscard) => {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { askConfirmation } = useFeedback();
  const isDisabled = useRef(false);

  useEffect(
    () => (hasChanges ? undefined : navigation.addListener('beforeRemove', () => onDiscard?.())),
    [navigation, hasChanges, onDiscard],
  );

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isDisabled.current) {
      const isConfirmed = await askConfirmation({
        title: t('unsaved.title'),
        message: t('unsaved.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('unsaved.keepEditing'),
      });
      if (!isConfirmed) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isDisabled.current = true;
  };
};
