import { View } from 'react-native';

export default function ParentApp() {
  return <View className="flex-1 bg-page" />;
}
