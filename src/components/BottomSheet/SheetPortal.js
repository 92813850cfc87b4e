import { useContext, useEffect } from 'react';
import { Portal } from 'react-native-paper';
import { FeedbackContext } from '../../context/FeedbackContext';

/**
 * Shows a sheet over the current screen, and hides that screen from screen readers.
 * The sheet is outside the navigator and the route's collection context, so it takes both as props.
 */
const SheetPortal = ({ children }) => {
  const { registerSheet } = useContext(FeedbackContext);
  useEffect(() => registerSheet(), [registerSheet]);
  return <Portal>{children}</Portal>;
};

export default SheetPortal;
