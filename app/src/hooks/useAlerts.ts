import {
  type Alert,
  type AlertType,
  EVERY_NOTIFICATION,
  isMarkedBy,
  LIMITS,
  type NotificationChange,
  type Push,
  type QuietHours,
  type ReadMark,
} from '@chores/core';
import { useMemo } from 'react';
import { ALERT_LOOKS } from '@/constants/looks';
import { currentFamily, edit } from '@/stores/family';
import { navigationRef } from '@/stores/navigation';
import { showError } from '@/stores/toastStore';
import { formatTime } from '@/utils/dates';
import { usePagedQuery } from './useApi';
import { selectChild, useFamily } from './useFamily';
import { useQueuedEdits } from './useSync';

export const ALERT_TYPES = Object.keys(ALERT_LOOKS) as AlertType[];

const isAlertType = (kind: Push['kind']): kind is AlertType => kind in ALERT_LOOKS;

export const newestFirst = (a: Alert, b: Alert): number =>
  b.at.localeCompare(a.at) || b.seq - a.seq;

/** The unread among the newest alerts. With older ones unseen, an unread oldest may not be the last. */
function countUnread(alerts: readonly Alert[], hasOlder: boolean) {
  const oldest = alerts
    .filter(({ undecided }) => !undecided)
    .sort(newestFirst)
    .at(-1);
  const count = alerts.filter(({ read }) => !read).length;
  return { count, orMore: hasOlder && oldest?.read === false };
}

const isFullPage = (alerts: readonly Alert[]) =>
  alerts.filter(({ undecided }) => !undecided).length >= LIMITS.pageSize;

export const useUnread = () => useFamily(({ alerts }) => countUnread(alerts, isFullPage(alerts)));

/** The snapshot's alerts and, where it may have left some out, older ones from the server. */
export function useAlerts() {
  const recent = useFamily(({ alerts }) => alerts);
  const hasOlder = isFullPage(recent);
  const pages = usePagedQuery('listAlerts', {}, { enabled: hasOlder });
  const queued = useQueuedEdits();

  const alerts = useMemo(() => {
    const known = new Set(recent.map(({ id }) => id));
    const marks = queued.flatMap((one) => (one.name === 'markAlertsRead' ? [one.input.body] : []));
    // The snapshot has every undecided alert, so one that only a stored page has was withdrawn.
    const older = (hasOlder ? (pages.items ?? []) : [])
      .filter(({ id, undecided }) => !undecided && !known.has(id))
      .map((one) => (marks.some((mark) => isMarkedBy(mark, one)) ? { ...one, read: true } : one));
    return [...recent, ...older].sort(newestFirst);
  }, [recent, hasOlder, pages.items, queued]);

  const incomplete = hasOlder && (pages.items === undefined || pages.hasMore);
  return {
    alerts,
    unread: countUnread(alerts, incomplete),
    loading: hasOlder && (pages.isPending || pages.isLoadingMore),
    loadMore: pages.loadMore,
    retry: incomplete && pages.error ? pages.refetch : undefined,
  };
}

export const markRead = (body: ReadMark): void =>
  void edit('markAlertsRead', { body }).catch(showError);

function showSubject({ kind, childId, refId, what }: Omit<Push, 'id' | 'title' | 'body'>): void {
  const child = childId ? { childId } : {};
  if (childId && what?.kind.startsWith('goal_'))
    return navigationRef.navigate('PiggyBank', { childId });
  switch (kind) {
    case 'approval':
      return navigationRef.navigate('Approve', { instanceId: refId });
    case 'sos':
    case 'sos_acknowledged':
      return navigationRef.navigate('Map', { ...child, sosId: refId });
    case 'zone_enter':
    case 'zone_exit':
      return navigationRef.navigate('Map', child);
    case 'care_link_ended':
      return childId ? navigationRef.navigate('CareApp', { childId }) : undefined;
    case 'proposal':
    case 'redemption':
      if (childId) selectChild(childId);
      return navigationRef.navigate('Rewards');
    case 'report_ready': {
      // The alert counts all the children's work, and so must the page that it opens.
      const isOneChild = currentFamily()?.children.length === 1;
      return navigationRef.navigate(isOneChild ? 'Report' : 'FamilyReport', { week: refId });
    }
    case 'trial_ending':
      return navigationRef.navigate('Subscription');
    case 'caregiver_joined':
      return navigationRef.navigate('Settings');
  }
}

export function openAlert({ id, seq, type, childId, refId, what, read }: Alert): void {
  if (!read) markRead({ id, upTo: seq });
  showSubject({ kind: type, childId, refId, what });
}

export function openPush(push: Push): void {
  if (isAlertType(push.kind)) markRead({ id: push.id });
  showSubject(push);
}

export const useNotificationSettings = () =>
  useFamily(({ me }) => me.notifications ?? EVERY_NOTIFICATION);

export const changeNotifications = (body: NotificationChange): void =>
  void edit('changeNotifications', { body }).catch(showError);

export const formatQuietHours = ({ from, to }: QuietHours): string =>
  `${formatTime(from)} – ${formatTime(to)}`;
