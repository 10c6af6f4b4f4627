import { type Alert, memberName, type Snapshot } from '@chores/core';
import { memo } from 'react';
import { View } from 'react-native';
import { IconCircle, ListRow, Text } from '@/components/common';
import { ALERT_LOOKS, NEWS_LOOKS } from '@/constants/looks';
import { openAlert } from '@/hooks/useAlerts';
import { useFamily } from '@/hooks/useFamily';
import { useFamilyMoment, useZoneLabel } from '@/hooks/useTime';
import { wordsFor } from '@/utils/messages';

function sosStatus(view: Snapshot, { refId, undecided }: Alert): string | null {
  if (undecided) return 'Nobody has answered';
  const ackBy = view.sosEvents.find(({ id }) => id === refId)?.ackBy;
  return ackBy ? `${memberName(view, ackBy)} answered` : null;
}

export const AlertRow = memo(function AlertRow({ alert }: { alert: Alert }) {
  const { type, what, at, read, undecided } = alert;
  const { title, body } = useFamily(({ me }) => wordsFor(me.id, alert));
  const { icon, tone } = NEWS_LOOKS[what?.kind ?? ''] ?? ALERT_LOOKS[type];
  const when = [useFamilyMoment(at), useZoneLabel(at)].filter(Boolean).join(' ');
  const unanswered = type === 'sos' && undecided;
  const status = useFamily((view) => (type === 'sos' ? sosStatus(view, alert) : null));
  return (
    <ListRow
      testID="alert"
      title={title}
      titleTone={unanswered ? 'danger' : undefined}
      subtitle={
        <>
          {body ? (
            <Text variant="caption" tone={read ? 'muted' : 'ink'}>
              {body}
            </Text>
          ) : null}
          <Text variant="tiny" tone={unanswered ? 'danger' : 'muted'}>
            {[when, status].filter(Boolean).join(' · ')}
          </Text>
        </>
      }
      leading={<IconCircle icon={icon} tone={tone} solid={unanswered} />}
      trailing={<View className={`h-2.5 w-2.5 rounded-full ${read ? '' : 'bg-info-fill'}`} />}
      aria-label={[!read && 'Unread', title, body, when, status].filter(Boolean).join(', ')}
      onPress={() => openAlert(alert)}
    />
  );
});
