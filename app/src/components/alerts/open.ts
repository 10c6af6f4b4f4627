import type { Alert, Push, ReadMark } from '@chores/core';
import { edit } from '@/api';
import { showError } from '@/components/sync/showError';
import { selectChild } from '@/hooks/data';
import { navigationRef } from '@/navigation/params';
import { isAlertType } from './kinds';

export const markRead = (body: ReadMark): void =>
  void edit('markAlertsRead', { body }).catch(showError);

function showSubject({ kind, childId, refId }: Pick<Push, 'kind' | 'childId' | 'refId'>): void {
  const child = childId ? { childId } : {};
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
    case 'report_ready':
      return navigationRef.navigate('Report', { week: refId });
    case 'trial_ending':
      return navigationRef.navigate('Subscription');
    case 'caregiver_joined':
      return navigationRef.navigate('Settings');
  }
}

export function openAlert({ id, seq, type, childId, refId, read }: Alert): void {
  if (!read) markRead({ id, upTo: seq });
  showSubject({ kind: type, childId, refId });
}

export function openPush(push: Push): void {
  if (isAlertType(push.kind)) markRead({ id: push.id });
  showSubject(push);
}
