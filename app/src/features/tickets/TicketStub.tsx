import type { Ticket } from '@expat/contract/tickets';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useFormat, useLocale } from '../../i18n';
import {
  BilingualName,
  Column,
  Icon,
  QrCode,
  radius,
  Row,
  space,
  Text,
  themedStyles,
  usePalette,
} from '../../ui';
import { formatReadableName } from '../venues';
import { Caption } from './Caption';
import { useStrings } from './strings';
import { TicketPills } from './TicketPills';

const qrSize = 240;
const notchSize = 24;

/** The dashes are SVG, because iOS cannot draw a dashed border on one side only. */
function Perforation(): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden style={styles.perforation}>
      <View style={[styles.notch, styles.leftNotch]} />
      <Column isFlexible>
        <Svg width="100%" height={2}>
          <Line x1={0} x2="100%" y1={1} y2={1} stroke={usePalette().outline} strokeDasharray="5 5" />
        </Svg>
      </Column>
      <View style={[styles.notch, styles.rightNotch]} />
    </Row>
  );
}

function AdmissionCode({ qrContent, shortCode }: NonNullable<Ticket['admission']>): ReactNode {
  const t = useStrings();
  const styles = useStyles();

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('qrCode')}
        accessibilityIgnoresInvertColors
        style={styles.qrFrame}
      >
        <QrCode value={qrContent} size={qrSize} />
      </View>
      <Text variant="display" selectable style={styles.shortCode}>
        {`${shortCode.slice(0, 3)} ${shortCode.slice(3)}`}
      </Text>
    </>
  );
}

function useExplanation({ state, priceFen, checkedInAt, event }: Ticket): string {
  const t = useStrings();
  const format = useFormat();
  if (checkedInAt) return t('checkedInAt', { time: format.time(checkedInAt, event.timeZone) });
  if (state === 'paid') return t('showAtDoor');
  if (state === 'pending') return t('pendingExplanation');
  if (state === 'refunding' || state === 'refunded')
    return t(`${state}Explanation`, { price: format.money(priceFen) });
  return t('invalidExplanation');
}

export function TicketStub({ ticket }: { ticket: Ticket }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const locale = useLocale();
  const explanation = useExplanation(ticket);
  const { event, admission } = ticket;

  return (
    <View style={styles.stub}>
      <Column gap="sm" style={styles.details}>
        <TicketPills ticket={ticket} />
        <BilingualName name={event.title} variant="section" numberOfLines={2} />
        <Row>
          <Icon shape={Clock} size={17} tone="muted" />
          <Text variant="label">{format.dateTime(event.startsAt, event.timeZone)}</Text>
        </Row>
        <Row>
          <Icon shape={MapPin} size={17} tone="muted" />
          <Text variant="label" numberOfLines={2}>
            {formatReadableName(event.venue, locale)}
          </Text>
        </Row>
      </Column>
      <Perforation />
      <Column align="center" gap="xs" style={styles.admission}>
        {admission && <AdmissionCode {...admission} />}
        <Caption text={explanation} />
      </Column>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stub: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  details: { padding: space.lg, paddingBottom: space.xs },
  // Overlaps the stub's border and clips each notch to its inner half.
  perforation: { marginHorizontal: -1, overflow: 'hidden' },
  notch: {
    width: notchSize,
    height: notchSize,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.background,
  },
  leftNotch: { marginLeft: -notchSize / 2 },
  rightNotch: { marginRight: -notchSize / 2 },
  admission: { padding: space.lg, paddingTop: space.xs },
  qrFrame: { padding: space.lg, borderRadius: radius.field, backgroundColor: palette.white },
  shortCode: { letterSpacing: 3, fontVariant: ['tabular-nums'] },
}));
