import { type ChildRequest, isUndecided, memberName } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, ListCard, Section, TapGuard } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { declineProposal, declineRedemption, handOver } from './actions';
import { RequestRow } from './RequestRow';
import { isRedemption, newestFirst, titleOf } from './selectors';

const FIRST_ROWS = 3;

function WaitingRequest({ request }: { request: ChildRequest }) {
  const navigation = useNavigation();
  const childName = useFamily((family) => memberName(family, request.childId));
  const about = `${titleOf(request)} for ${childName}`;
  const { label, agree, decline } = isRedemption(request)
    ? {
        label: 'Mark handed over',
        agree: () => handOver(request),
        decline: () => declineRedemption(request, childName),
      }
    : {
        label: 'Accept',
        agree: () => navigation.navigate('RewardEditor', { proposalId: request.id }),
        decline: () => declineProposal(request, childName),
      };
  return (
    <View>
      <RequestRow request={request} hideStatus />
      <View className="flex-row gap-2 px-4 pb-3">
        <Button
          label="Decline"
          edits
          aria-label={`Decline: ${about}`}
          size="small"
          variant="secondary"
          tone="neutral"
          onPress={() => void decline()}
        />
        <Button
          label={label}
          edits
          aria-label={`${label}: ${about}`}
          size="small"
          className="flex-1"
          onPress={() => void agree()}
        />
      </View>
    </View>
  );
}

interface WaitingRequestsProps {
  title: string;
  list: 'redemptions' | 'proposals';
}

/** What every child waits for an answer to, longest wait first. Nothing while nobody waits. */
export function WaitingRequests({ title, list }: WaitingRequestsProps) {
  const waiting = useFamily((family) =>
    newestFirst<ChildRequest>(family[list]).filter(isUndecided).reverse(),
  );
  const [rows, setRows] = useState(FIRST_ROWS);
  if (waiting.length === 0) return null;
  return (
    <Section title={title} count={waiting.length} countTone="points">
      <TapGuard showing={waiting.length}>
        <ListCard>
          {waiting.slice(0, rows).map((request) => (
            <WaitingRequest key={request.id} request={request} />
          ))}
        </ListCard>
      </TapGuard>
      {waiting.length > rows && (
        <Button label="Show more" variant="ghost" onPress={() => setRows(rows * 3)} />
      )}
    </Section>
  );
}
