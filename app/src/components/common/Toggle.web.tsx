import { View } from 'react-native';
import { Transition } from './Transition';

/** Drawn, because the web's Switch is an input and could not sit inside a pressable row. */
export function Toggle({ on }: { on: boolean }) {
  return (
    <View className={`h-[30px] w-[50px] rounded-full p-[3px] ${on ? 'bg-brand' : 'bg-edge'}`}>
      <Transition property="marginLeft" duration={150} style={{ marginLeft: on ? 20 : 0 }}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </Transition>
    </View>
  );
}
