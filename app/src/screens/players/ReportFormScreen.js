import { zodResolver } from '@hookform/resolvers/zod';
import { LENGTHS, paragraph } from '@local-chess/domain';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import FieldNote from '../../components/common/FieldNote';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import SwitchRow from '../../components/common/SwitchRow';
import OfflineNotice from '../../components/players/OfflineNotice';
import RadioRows from '../../components/players/RadioRows';
import { BLOCK_WORDS, REPORT_REASONS, REPORT_WORDS as words } from '../../constants/safetyWords';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOnline } from '../../hooks/useOnline';
import { useBlock, useReport, useReportedText } from '../../hooks/useSafety';
import { toast } from '../../stores/overlays';

// The chosen reason is sent in front of the details, and the two share one limit.
const DETAILS_LENGTH = { min: 0, max: LENGTHS.reportReason.max - 100 };

const reportForm = z
  .object({
    reason: z.string().min(1, words.chooseReason),
    details: paragraph(DETAILS_LENGTH),
    alsoBlock: z.boolean(),
  })
  .refine(({ reason, details }) => reason !== words.otherReason || details !== '', {
    path: ['details'],
    error: words.explain,
  });

export default function ReportFormScreen({ route, navigation }) {
  const { targetType, targetId, name, userId } = route.params;
  const blockableId = targetType === 'user' ? targetId : userId;
  const reportedText = useReportedText(route.params);
  const report = useReport();
  const block = useBlock();
  const isOnline = useOnline();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportForm),
    defaultValues: { reason: '', details: '', alsoBlock: false },
  });
  const markSaved = useDiscardGuard(useWatch({ control, name: 'details' }).trim() !== '');

  async function send({ reason, details, alsoBlock }) {
    try {
      // A retry after a failed block must not file the report twice.
      if (!report.isSuccess) {
        const text = [reason, details].filter(Boolean).join(': ');
        await report.mutateAsync({ targetType, targetId, reason: text });
      }
      if (alsoBlock) await block.mutateAsync(blockableId);
    } catch {
      // The footer shows the failed mutation's error.
      return;
    }
    markSaved();
    toast(alsoBlock ? words.sentAndBlocked : words.sent);
    // After a block, the screen beneath shows what is no longer visible.
    if (alsoBlock) navigation.popToTop();
    else navigation.goBack();
  }

  const failure = report.error?.message ?? (block.error && words.blockFailed(block.error.message));
  const footer = (
    <>
      <OfflineNotice />
      <Banner tone="error" message={failure} />
      <FieldNote error={formState.errors.reason?.message} />
      <Button
        label={failure ? words.retry : words.send}
        busy={formState.isSubmitting}
        disabled={!isOnline}
        onPress={handleSubmit(send)}
      />
    </>
  );

  return (
    <Screen
      back
      scroll
      title={words.heading(targetType === 'message' ? words.message : name)}
      footer={footer}
    >
      {reportedText ? (
        <Banner
          icon="chatbubble-outline"
          title={words.quote(reportedText)}
          message={words.onlyThisMessage}
        />
      ) : null}
      <Section flush title={words.reason}>
        <Controller
          control={control}
          name="reason"
          render={({ field }) => (
            <RadioRows
              label={words.reason}
              options={REPORT_REASONS[targetType].map((label) => ({ value: label, label }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <Card>
        <FormField
          multiline
          control={control}
          name="details"
          label={words.details}
          limit={DETAILS_LENGTH.max}
        />
      </Card>
      {blockableId ? (
        <Card flush>
          <Controller
            control={control}
            name="alsoBlock"
            render={({ field }) => (
              <SwitchRow
                label={words.alsoBlock(targetType, name)}
                hint={BLOCK_WORDS.effect}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      ) : null}
      <AppText variant="small" tone="muted">
        {words.next}
      </AppText>
    </Screen>
  );
}
