import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useCommonStrings, useErrorText, useFormat, useLocale } from '../../../i18n';
import { Button, Column, Icon, radius, Row, space, Text, tintOf, usePalette } from '../../../ui';
import { useStrings } from './strings';
import type { CheckInStatus } from './use-check-in';

const toneIcons = { muted: ScanLine, jade: CircleCheck, gold: TriangleAlert, brand: CircleX };

interface BannerContent {
  tone: keyof typeof toneIcons;
  title: string;
  detail?: string;
}

function useBannerContent(status: CheckInStatus, timeZone: string | undefined): BannerContent {
  const t = useStrings();
  const common = useCommonStrings();
  const errorText = useErrorText();
  const format = useFormat();
  const locale = useLocale();

  if ('guest' in status) {
    const { member, checkedInAt } = status.guest;
    const detail = member?.displayName ?? common('formerMember');
    if (status.outcome !== 'alreadyUsed') {
      return { tone: status.outcome === 'valid' ? 'jade' : 'brand', title: t(status.outcome), detail };
    }
    return {
      tone: 'gold',
      title: t('alreadyUsed', { time: format.time(checkedInAt ?? '', timeZone) }),
      detail,
    };
  }

  switch (status.outcome) {
    case 'ready':
      return { tone: 'muted', title: t('ready'), detail: t('readyDetail') };
    case 'checking':
      return { tone: 'muted', title: t('checking') };
    case 'requestFailed':
      return { tone: 'gold', title: t('requestFailed'), detail: errorText(status.error) };
    case 'unknown':
      return { tone: 'brand', title: t('unknown'), detail: t('unknownDetail') };
    case 'wrongEvent': {
      const { event } = status;
      const detail = `${event.title[locale]} · ${format.dateTime(event.startsAt, event.timeZone)}`;
      return { tone: 'brand', title: t('wrongEvent'), detail };
    }
  }
}

interface CheckInBannerProps {
  status: CheckInStatus;
  timeZone: string | undefined;
  onUndo: (ticketId: string) => void;
}

export function CheckInBanner({ status, timeZone, onUndo }: CheckInBannerProps): ReactNode {
  const t = useStrings();
  const { tone, title, detail } = useBannerContent(status, timeZone);
  const backgroundColor = usePalette()[tintOf(tone)];

  useEffect(() => {
    if (tone !== 'muted') AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
  }, [tone, title, detail]);

  return (
    <Row gap="md" testID="check-in-result" style={[styles.banner, { backgroundColor }]}>
      <Icon shape={toneIcons[tone]} size={40} tone={tone} />
      <Column isFlexible>
        <Text variant={tone === 'jade' ? 'display' : 'section'} tone={tone}>
          {title}
        </Text>
        {detail ? <Text tone={tone === 'muted' ? 'muted' : 'ink'}>{detail}</Text> : null}
      </Column>
      {status.outcome === 'valid' && (
        <Button label={t('undo')} variant="plain" tone="jade" onPress={() => onUndo(status.guest.ticketId)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 100, padding: space.lg, borderRadius: radius.card },
});
