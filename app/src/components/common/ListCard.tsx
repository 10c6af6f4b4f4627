import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

export function Divider() {
  return <View className="h-px bg-line" />;
}

/** A card of rows, with a hairline between each two. */
export function ListCard({ children, className }: { children: ReactNode; className?: string }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card padded={false} className={className}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
