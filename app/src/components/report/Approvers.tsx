import { byApprover, memberName, type WeeklyReport } from '@chores/core';
import { useState } from 'react';
import { Avatar, IconCircle, ListCard, ListRow, Section, Sheet } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { plural } from '@/utils/text';
import { WorkBehind, workOf } from './WorkBehind';

/** Who approved the week's work. The lines add up to the tasks done. */
export function Approvers({ reports }: { reports: WeeklyReport[] }) {
  const family = useFamily((view) => view);
  const [opened, setOpened] = useState<{ id: string | null } | null>(null);
  const approved = byApprover(workOf(reports), family.today);
  if (approved.size === 0) return null;

  const ids = new Set([...family.caregivers.map(({ id }) => id), ...approved.keys()]);
  const nameOf = (id: string | null) => (id ? memberName(family, id) : 'Needed no approval');
  const close = () => setOpened(null);
  return (
    <Section title="Who approved">
      <ListCard>
        {[...ids].map((id) => {
          const count = approved.get(id)?.length ?? 0;
          return (
            <ListRow
              key={id ?? ''}
              title={nameOf(id)}
              subtitle={plural(count, id ? 'approval' : 'task')}
              leading={id ? <Avatar name={nameOf(id)} /> : <IconCircle icon="flash" />}
              onPress={count > 0 ? () => setOpened({ id }) : undefined}
            />
          );
        })}
      </ListCard>
      {opened && (
        <Sheet title={nameOf(opened.id)} onClose={close}>
          <WorkBehind work={approved.get(opened.id) ?? []} groupBy="childId" onLeave={close} />
        </Sheet>
      )}
    </Section>
  );
}
