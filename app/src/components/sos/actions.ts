import { edit } from '@/api';
import { showError } from '@/components/sync/showError';
import { navigationRef } from '@/navigation/params';
import { useSheetStore } from '@/stores/sheetStore';
import type { SosCall } from './useSosCalls';

export function acknowledge({ unansweredIds }: SosCall): void {
  Promise.all(unansweredIds.map((id) => edit('acknowledgeSos', { id }))).catch(showError);
}

/** Without a position there is nothing to show, though one may arrive later. */
export const mapLabel = ({ sos }: SosCall) => (sos.positionAt ? 'Show on map' : 'Open the map');

export function showOnMap({ sos }: SosCall): void {
  // A question belongs to no screen, so it would stay on top of the map.
  useSheetStore.getState().question?.answer(null);
  navigationRef.navigate('Map', { childId: sos.childId, sosId: sos.id });
}
