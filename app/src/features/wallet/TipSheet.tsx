import { parseYuan } from '@expat/contract/core/money';
import type { StorySummary } from '@expat/contract/stories';
import { tipAmountFen, tipRules } from '@expat/contract/wallet';
import { type ReactNode, useState } from 'react';
import { useCommonStrings, useFormat } from '../../i18n';
import { Avatar, Button, Column, Notice, Sheet, Text, TextField } from '../../ui';
import { useStrings } from './strings';
import { TipAmountPicker, type TipChoice } from './TipAmountPicker';
import { useTip } from './use-tip';

export function TipSheet({ story, onClose }: { story: StorySummary; onClose: () => void }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const { sendTip, isBusy, paidFen, unavailableReason } = useTip(story.id);
  const [choice, setChoice] = useState<TipChoice>(tipRules.presetsFen[1]);
  const [typedAmount, setTypedAmount] = useState('');
  const [showError, setShowError] = useState(false);

  const title = t('tipMember', { name: story.author.displayName });
  const range = { min: format.money(tipRules.minFen), max: format.money(tipRules.maxFen) };
  const parsedFen = choice === 'custom' ? parseYuan(typedAmount) : choice;
  const amountFen = tipAmountFen.safeParse(parsedFen).data;
  const errorText = parsedFen === undefined ? t('invalidAmount') : t('tipOutOfRange', range);

  if (paidFen !== undefined) {
    return (
      <Sheet title={title} onClose={onClose} footer={<Button label={common('done')} onPress={onClose} />}>
        <Column align="center" gap="sm" role="alert" aria-live="polite">
          <Avatar member={story.author} size={72} />
          <Text variant="section" tone="jade" isCentred>
            {t('tipSent', { amount: format.money(paidFen) })}
          </Text>
          <Text tone="muted" isCentred>
            {t('tipThanks')}
          </Text>
        </Column>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={amountFen ? t('payAmount', { amount: format.money(amountFen) }) : t('pay')}
          isBusy={isBusy}
          isDisabled={unavailableReason !== undefined}
          onPress={() => (amountFen ? sendTip(amountFen) : setShowError(true))}
        />
      }
    >
      <TipAmountPicker value={choice} onChange={setChoice} />
      {choice === 'custom' && (
        <TextField
          label={t('customAmount')}
          hint={t('tipRange', range)}
          error={showError && !amountFen ? errorText : undefined}
          value={typedAmount}
          onChangeText={setTypedAmount}
          inputMode="decimal"
          autoFocus
        />
      )}
      <Text variant="detail" tone="muted">
        {t('tipNote')}
      </Text>
      {unavailableReason ? <Notice text={unavailableReason} /> : null}
    </Sheet>
  );
}
