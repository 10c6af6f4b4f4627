import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { THEMES } from '@/constants/tokens';

const SIDE = 232;

/** Dark on white in both themes, since many scanners read no other. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { size, path } = useMemo(() => {
    const { size, data } = encode(text, { border: 4 });
    const squares = data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size, path: squares.join('') };
  }, [text]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-2xl border border-line bg-white"
    >
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={THEMES.light.ink} />
      </Svg>
    </View>
  );
}
