import { hasRegionLabel, type RegionCode, regionNames } from '@expat/contract/labels/regions';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n';
import { type Accent, Button, Column, Row, space, Text, usePalette } from '../../ui';
import { useStrings } from './strings';

// The lengths have no common factor, so neighbouring stamps differ.
const tones: Accent[] = ['brand', 'jade', 'gold', 'plum'];
const cornerRadii = [6, 26, 14];
const rotations = [-3, 2, -1, 3, -2];
const collapsedCount = 12;

function PassportStamp({ code, index }: { code: RegionCode; index: number }): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const tone = tones[index % tones.length] ?? 'brand';
  const borderColor = usePalette()[tone];
  const borderRadius = cornerRadii[index % cornerRadii.length] ?? 0;
  const transform = [{ rotate: `${rotations[index % rotations.length]}deg` }];
  const otherName = regionNames[code][locale === 'en' ? 'zh' : 'en'];

  return (
    <View accessible role="listitem" style={[styles.outerBorder, { borderColor, borderRadius, transform }]}>
      <View style={[styles.innerBorder, { borderColor, borderRadius: borderRadius - 3 }]}>
        <Text variant="label" tone={tone} isCentred>
          {regionNames[code][locale]}
        </Text>
        <Text variant="detail" tone={tone} isCentred>
          {hasRegionLabel(code) ? `${otherName} · ${t('region')}` : otherName}
        </Text>
      </View>
    </View>
  );
}

export function PassportStamps({ codes }: { codes: RegionCode[] }): ReactNode {
  const t = useStrings();
  const [isExpanded, setExpanded] = useState(false);
  const visibleCodes = isExpanded ? codes : codes.slice(0, collapsedCount);
  return (
    <Column gap="sm">
      <Row wraps gap="md" role="list" aria-label={t('regions')}>
        {visibleCodes.map((code, index) => (
          <PassportStamp key={code} code={code} index={index} />
        ))}
      </Row>
      {visibleCodes.length < codes.length && (
        <Button
          variant="plain"
          label={t('showAll', { count: codes.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  outerBorder: { maxWidth: '100%', padding: 2, borderWidth: 1.5 },
  innerBorder: {
    minWidth: 72,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
