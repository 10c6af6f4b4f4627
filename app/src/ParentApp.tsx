import { ParentNavigator } from '@/navigation/ParentNavigator';
import { UiProvider } from '@/providers/UiProvider';

export default function ParentApp() {
  return (
    <UiProvider>
      <ParentNavigator stage="signedOut" />
    </UiProvider>
  );
}
