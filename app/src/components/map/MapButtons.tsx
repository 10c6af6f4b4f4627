import { View } from 'react-native';
import { Card, IconButton } from '@/components/common';

interface MapButtonsProps {
  onRecentre: () => void;
  onZoom?: (factor: number) => void;
}

export function MapButtons({ onRecentre, onZoom }: MapButtonsProps) {
  return (
    <View className="absolute bottom-2.5 right-2.5 flex-row gap-2">
      {onZoom && (
        <Card padded={false} className="flex-row">
          <IconButton icon="remove" label="Zoom out" repeats onPress={() => onZoom(0.5)} />
          <IconButton icon="add" label="Zoom in" repeats onPress={() => onZoom(2)} />
        </Card>
      )}
      <Card padded={false}>
        <IconButton icon="locate" tone="brand" label="Recentre the map" onPress={onRecentre} />
      </Card>
    </View>
  );
}
