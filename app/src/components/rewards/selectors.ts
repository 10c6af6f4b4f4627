import {
  alphabetically,
  type ChildRequest,
  isUndecided,
  type Redemption,
  type Snapshot,
} from '@chores/core';
import { useFamily } from '@/hooks/data';

export const isRedemption = (request: ChildRequest): request is Redemption => 'cost' in request;

export const titleOf = (request: ChildRequest): string =>
  isRedemption(request) ? request.name : request.text;

export const newestFirst = <Request extends ChildRequest>(requests: readonly Request[]) =>
  [...requests].sort((a, b) => b.at.localeCompare(a.at));

export const allRequests = ({ redemptions, proposals }: Snapshot): ChildRequest[] =>
  newestFirst([...redemptions, ...proposals]);

export const useWaitingRequestCount = (): number =>
  useFamily(
    ({ redemptions, proposals }) => [...redemptions, ...proposals].filter(isUndecided).length,
  );

/** The store, cheapest first. */
export const useRewards = () =>
  useFamily(({ rewards }) =>
    [...rewards].sort((a, b) => a.cost - b.cost || alphabetically(a.name, b.name)),
  );
