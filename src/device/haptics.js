import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { ignoreError } from '../utils/errors';

export const haptics = {
  playImpact: () => impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError),
};
