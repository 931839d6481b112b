import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../ui';

const skyline =
  'M14 150v-34h20v-16h18v50zM58 150V84h24v66zM226 150V58l11-20 11 20v92zM254 150l4-112 16-10 6 122zM286 150V96h20v54z';

/** Two cups on a café table, before the Shanghai skyline. */
export function WelcomeArt(): ReactNode {
  const { brand, jade, gold, ink, surface, brandTint, goldTint, hairline } = usePalette();
  return (
    <View aria-hidden style={styles.art}>
      <Svg width="100%" height="100%" viewBox="0 0 320 190">
        <Circle cx={168} cy={88} r={76} fill={goldTint} />
        <Circle cx={204} cy={46} r={17} fill={brand} />
        <G fill={hairline}>
          <Path d={skyline} />
          <Path d="M103 14h2l3 84 14 52h-9l-9-34-9 34h-9l14-52z" />
          <Circle cx={104} cy={54} r={8} />
          <Circle cx={104} cy={98} r={13} />
        </G>
        <G stroke={ink} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d="M106 118h-6a9 9 0 0 0 0 18h8" />
          <Path d="M106 110h44v18a20 20 0 0 1-20 20h-4a20 20 0 0 1-20-20z" fill={brandTint} />
          <Path d="M174 116h52c0 16-8 32-26 32s-26-16-26-32z" fill={jade} />
          <Path d="M180 116c4-9 12-12 20-12s16 3 20 12zM195 99h10" fill={surface} />
          <Path d="M120 98c-7-8 7-12 0-22M135 98c-7-8 7-12 0-22" stroke={gold} />
          <Rect x={62} y={149} width={200} height={9} rx={4.5} fill={surface} />
          <Path d="M162 158v24M138 184h48" />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ art: { width: '100%', aspectRatio: 320 / 190 } });
