import { withdrawalRules } from '@expat/contract/wallet';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Button, Card, Column, Pill, ProgressBar, Row, Text } from '../../ui';
import { useStrings } from './strings';

export function BalanceCard({
  availableFen,
  reservedFen,
}: {
  availableFen: number;
  reservedFen: number;
}): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const navigation = useNavigation();
  const min = format.money(withdrawalRules.minFen);
  const shortfallFen = withdrawalRules.minFen - availableFen;

  return (
    <Card>
      <Column accessible role="group" aria-label={`${t('available')} ${format.money(availableFen)}`}>
        <Text variant="detail" tone="muted">
          {t('available')}
        </Text>
        <Text variant="display">{format.money(availableFen)}</Text>
      </Column>
      {reservedFen > 0 && (
        <Row>
          <Pill label={t('reserved', { amount: format.money(reservedFen) })} tone="gold" icon={Clock} />
        </Row>
      )}
      {shortfallFen > 0 && (
        <Column gap="sm">
          <ProgressBar
            label={t('withdrawalProgress', { min })}
            fraction={availableFen / withdrawalRules.minFen}
            tone="jade"
          />
          <Text variant="detail" tone="muted">
            {t('belowMinimum', { amount: format.money(shortfallFen), min })}
          </Text>
        </Column>
      )}
      <Button
        label={t('withdraw')}
        isCompact
        isDisabled={shortfallFen > 0}
        onPress={() => navigation.navigate('Withdraw')}
      />
    </Card>
  );
}
