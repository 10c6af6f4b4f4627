import { Gone } from '@/components/editor/Gone';

export function ChildGone({ title }: { title: string }) {
  return (
    <Gone
      screen={title}
      icon="person-outline"
      title="This child isn’t in your family"
      text="They may have been removed, or could not be saved."
    />
  );
}
