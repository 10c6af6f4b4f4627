import { View } from 'react-native';

export default function ChildApp() {
  return <View className="flex-1 bg-page" />;
}
