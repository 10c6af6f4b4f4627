import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { toast } from '@/stores/toastStore';
import { Button } from './Button';
import { Text } from './Text';

/** Copies text and says so, or says that it could not. */
export async function copyText(text: string, message = 'Copied'): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  toast(copied ? { message } : { message: 'That could not be copied.', tone: 'danger' });
}

/** A one-time code in large tiles, read aloud digit by digit, with a Copy button. */
export function CodeDisplay({ code, expired = false }: { code: string; expired?: boolean }) {
  const digits = [...code];
  return (
    <View className="w-full items-center gap-2">
      <View
        accessible
        role="img"
        aria-label={`${expired ? 'Expired code' : 'Code'} ${digits.join(' ')}`}
        testID="code"
        className="w-full max-w-[340px] flex-row gap-1.5"
      >
        {digits.map((digit, index) => (
          <View
            key={index}
            className={`flex-1 items-center rounded-xl py-2.5 ${expired ? 'bg-well' : 'bg-brand-tint'} ${index === digits.length / 2 ? 'ml-2' : ''}`}
          >
            <Text
              variant="display"
              tone={expired ? 'muted' : 'brand'}
              className={expired ? 'line-through' : ''}
            >
              {digit}
            </Text>
          </View>
        ))}
      </View>
      {!expired && (
        <Button
          label="Copy code"
          icon="copy-outline"
          variant="ghost"
          size="small"
          onPress={() => copyText(code, 'Code copied')}
        />
      )}
    </View>
  );
}
