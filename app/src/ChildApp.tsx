import { ChildNavigator } from '@/navigation/ChildNavigator';
import { UiProvider } from '@/providers/UiProvider';

export default function ChildApp() {
  return (
    <UiProvider>
      <ChildNavigator stage="unpaired" />
    </UiProvider>
  );
}
