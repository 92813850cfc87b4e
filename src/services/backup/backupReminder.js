import { differenceInDays } from 'date-fns/differenceInDays';

const REMINDER_ITEM_COUNT = 25;
const REMINDER_DAY_COUNT = 30;

/** Due after 25 changed items or 30 days without a backup. A dismissal restarts both counts. */
export const isReminderDue = ({ changedItemCount, oldestChangeAt }, dismissal, now) => {
  if (!oldestChangeAt) return false;
  const newChangeCount = changedItemCount - (dismissal?.changedItemCount ?? 0);
  const dayCount = differenceInDays(now, dismissal?.dismissedAt ?? oldestChangeAt);
  return newChangeCount >= REMINDER_ITEM_COUNT || dayCount >= REMINDER_DAY_COUNT;
};
