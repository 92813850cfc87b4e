import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../context/ServicesContext';

/** While `isActive`, Android's Back calls `onBack` and does not leave the screen. */
export const useBackButton = (isActive, onBack) => {
  const { systemUi } = useDevice();
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => (isActive ? systemUi.addBackListener(() => handleBack()) : undefined), [systemUi, isActive]);
};
