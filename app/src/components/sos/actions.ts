import { edit, messageOf } from '@/api';
import { toast } from '@/components/common';
import { navigationRef } from '@/navigation/params';
import type { SosCall } from './useSosCalls';

export function acknowledge({ unansweredIds }: SosCall): void {
  Promise.all(unansweredIds.map((id) => edit('acknowledgeSos', { id }))).catch((error: unknown) =>
    toast({ message: messageOf(error), tone: 'danger' }),
  );
}

export const showOnMap = ({ sos }: SosCall): void =>
  navigationRef.navigate('Map', { childId: sos.childId, sosId: sos.id });
