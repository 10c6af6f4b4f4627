import { EVERY_NOTIFICATION, type NotificationChange, type QuietHours } from '@chores/core';
import { edit } from '@/api';
import { showError } from '@/components/sync/showError';
import { useFamily } from '@/hooks/data';
import { formatTime } from '@/utils/dates';

export const useNotificationSettings = () =>
  useFamily(({ me }) => me.notifications ?? EVERY_NOTIFICATION);

export const changeNotifications = (body: NotificationChange): void =>
  void edit('changeNotifications', { body }).catch(showError);

export const formatQuietHours = ({ from, to }: QuietHours): string =>
  `${formatTime(from)} – ${formatTime(to)}`;
