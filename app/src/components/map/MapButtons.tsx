import { View } from 'react-native';
import { Card, Divider, IconButton } from '@/components/common';

interface MapButtonsProps {
  onRecentre: () => void;
  onZoom?: (factor: number) => void;
}

export function MapButtons({ onRecentre, onZoom }: MapButtonsProps) {
  return (
    <View className="absolute bottom-2.5 right-2.5 gap-2">
      {onZoom && (
        <Card padded={false}>
          <IconButton icon="add" label="Zoom in" onPress={() => onZoom(2)} />
          <Divider />
          <IconButton icon="remove" label="Zoom out" onPress={() => onZoom(0.5)} />
        </Card>
      )}
      <Card padded={false}>
        <IconButton icon="locate" tone="brand" label="Recentre the map" onPress={onRecentre} />
      </Card>
    </View>
  );
}
