import { type ReactNode, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { usePalette } from '../theme/styles';

function buildModulePath(modules: boolean[][]): string {
  return modules.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
}

/** Black on white in both themes. The parent supplies the white margin and the accessibility label. */
export function QrCode({ value, size }: { value: string; size: number }): ReactNode {
  const { black, white } = usePalette();
  const code = useMemo(() => encode(value, { ecc: 'M', border: 0 }), [value]);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
      <Rect width={code.size} height={code.size} fill={white} />
      <Path d={buildModulePath(code.data)} fill={black} />
    </Svg>
  );
}
