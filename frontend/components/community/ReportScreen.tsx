import { FormLayout } from '@/components/shell/FormLayout';
import { ModalScreen } from '@/components/shell/ModalScreen';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { RowGroup } from '@/components/ui/Panel';
import type { Choice } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { type ReportReason, useReportForm } from '@/hooks/forms/useReportForm';
import { goBack } from '@/hooks/useAppNavigation';
import { MAX_REPORT_DETAILS_LENGTH } from '@/services/api/limits';
import { CircleCheckIcon } from '@/theme/icons';

function getReasonOptions(isReview: boolean): Choice<ReportReason>[] {
  return [
    { value: 'spam', title: 'Spam' },
    { value: 'harassment', title: 'Harassment or bullying' },
    { value: 'hate', title: 'Hate speech' },
    { value: 'sexual', title: 'Sexual content' },
    isReview
      ? { value: 'spoiler', title: 'Unmarked spoilers' }
      : { value: 'impersonation', title: 'Impersonation' },
    { value: 'other', title: 'Something else' },
  ];
}

export function ReportScreen({ userId, logId }: { userId: string; logId?: string }) {
  const { reason, setReason, details, setDetails, sendReport, isSending, isSent } = useReportForm(
    userId,
    logId,
  );
  const isReview = logId !== undefined;
  return (
    <ModalScreen
      title={isReview ? 'Report review' : 'Report person'}
      closeTitle={isSent ? 'Close' : undefined}
    >
      {isSent ? (
        <StateMessage
          icon={CircleCheckIcon}
          title="Report sent"
          description="Thank you. We’ll look into it."
          action={{ title: 'Done', onPress: goBack }}
        />
      ) : (
        <FormLayout
          submitButton={
            <Button title="Send report" disabled={!reason} busy={isSending} onPress={sendReport} />
          }
        >
          <Text color="textSecondary">What’s wrong? They won’t know who reported it.</Text>
          <RowGroup role="radiogroup" aria-label="Reason">
            {getReasonOptions(isReview).map(({ value, title }) => (
              <CheckRow
                key={value}
                role="radio"
                title={title}
                checked={value === reason}
                onPress={() => setReason(value)}
              />
            ))}
          </RowGroup>
          <TextField
            label="Details (optional)"
            value={details}
            onChangeText={setDetails}
            maxLength={MAX_REPORT_DETAILS_LENGTH}
            multiline
          />
        </FormLayout>
      )}
    </ModalScreen>
  );
}
