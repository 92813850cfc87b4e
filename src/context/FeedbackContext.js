import { createContext } from 'react';

/** Provided by FeedbackHost. Screens use it through useFeedback. */
export const FeedbackContext = createContext(null);
