import { useAnnouncement } from '../../hooks/useAnnouncement';
import Notice from '../Notice/Notice';

/** An inline error, which screen readers announce. */
const ErrorNotice = ({ message }) => {
  useAnnouncement(message);
  return (
    <Notice icon="alert-circle" color="error" role="alert">
      {message}
    </Notice>
  );
};

export default ErrorNotice;
