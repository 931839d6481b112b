import type { OutputOf } from '@expat/contract/core/endpoint';
import { reportTargetLabels } from '@expat/contract/labels/reports';
import { maxReportNoteLength, safety } from '@expat/contract/safety';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { newId, useAction } from '../../data';
import { useCommonStrings, useLocale } from '../../i18n';
import { type ScreenProps, useNavigation } from '../../navigation';
import {
  Button,
  EmptyState,
  ErrorLine,
  FormText,
  Notice,
  RowGroup,
  Screen,
  Scroll,
  SwitchRow,
  useConfirmLeave,
  useSchemaForm,
} from '../../ui';
import { ReasonPicker } from './ReasonPicker';
import { useStrings } from './strings';
import { useBlockMember } from './use-block-member';

type ReportResult = OutputOf<typeof safety.createReport>;

interface ReportFormProps {
  target: ScreenProps<'Report'>['route']['params'];
  onSent: (result: ReportResult) => void;
}

function ReportForm({ target, onSent }: ReportFormProps): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const canIncludeChat = target.targetType === 'profile' || target.targetType === 'message';
  const { control, handleSubmit, watch, formState } = useSchemaForm(safety.createReport.input, {
    ...target,
    id: newId(),
    note: '',
    includesChat: canIncludeChat,
  });
  const createReport = useAction(safety.createReport, { onSuccess: onSent });

  useConfirmLeave(watch('note') !== '');

  return (
    <Screen
      title={t('reportTitle', { target: reportTargetLabels[target.targetType][locale] })}
      footer={
        <>
          {formState.errors.reason && <ErrorLine text={t('reasonRequired')} />}
          {watch('reason') === 'violence' && <Notice text={t('emergency')} />}
          <Button
            label={t('sendReport')}
            isBusy={createReport.isRunning}
            onPress={() => void handleSubmit((input) => createReport.run(input))()}
          />
        </>
      }
    >
      <Scroll gap="lg">
        <Notice tone="muted" icon={Lock} text={t('anonymous')} />
        {canIncludeChat && (
          <RowGroup>
            <Controller
              control={control}
              name="includesChat"
              render={({ field }) => (
                <SwitchRow
                  title={t('includeChat')}
                  detail={t('includeChatDetail')}
                  value={field.value === true}
                  onChange={field.onChange}
                />
              )}
            />
          </RowGroup>
        )}
        <Controller
          control={control}
          name="reason"
          render={({ field }) => <ReasonPicker value={field.value} onChange={field.onChange} />}
        />
        <FormText
          control={control}
          name="note"
          label={t('note')}
          isOptional
          multiline
          limit={maxReportNoteLength}
        />
      </Scroll>
    </Screen>
  );
}

function ReportConfirmation({ author }: ReportResult): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  // The screens beneath this one show the blocked member's content.
  const blockMember = useBlockMember(() => navigation.popToTop());

  return (
    <Screen
      footer={
        <>
          {author && (
            <Button
              variant="secondary"
              icon={Ban}
              label={t('blockAuthor', { name: author.displayName })}
              onPress={() => blockMember(author)}
            />
          )}
          <Button label={common('done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <Scroll>
        <EmptyState icon={ShieldCheck} title={t('reportSent')} detail={t('reportSentDetail')} />
      </Scroll>
    </Screen>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const [result, setResult] = useState<ReportResult>();
  return result ? (
    <ReportConfirmation {...result} />
  ) : (
    <ReportForm target={route.params} onSent={setResult} />
  );
}
