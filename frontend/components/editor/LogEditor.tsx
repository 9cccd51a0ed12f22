import { Controller, useWatch } from 'react-hook-form';

import { EpisodeHeading } from '@/components/catalog/EpisodeTitles';
import { FormLayout } from '@/components/shell/FormLayout';
import { ModalScreen } from '@/components/shell/ModalScreen';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Panel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLogEditor } from '@/hooks/forms/useLogEditor';
import type { EpisodeListItem } from '@/services/api/generated';
import { MAX_REVIEW_LENGTH } from '@/services/api/limits';
import { EyeOffIcon, HeartIcon, PencilIcon, TrashIcon } from '@/theme/icons';

import { ListenedDateField } from './ListenedDateField';
import { RatingField } from './RatingField';

export function LogEditor({ episode }: { episode: EpisodeListItem }) {
  const { control, hasLog, isDraftRestored, saveLog, confirmDeletion } = useLogEditor(episode);
  const hasReview = useWatch({ control, name: 'review' }).trim() !== '';
  return (
    <ModalScreen title={hasLog ? 'Edit log' : 'Log episode'}>
      <FormLayout submitButton={<Button title="Save" onPress={saveLog} />}>
        <EpisodeHeading episode={episode} />
        {isDraftRestored && (
          <Notice icon={PencilIcon} tone="accent" message="Your unsaved draft was restored." />
        )}
        <Controller
          control={control}
          name="rating"
          render={({ field }) => <RatingField value={field.value} onChange={field.onChange} />}
        />
        <FormTextField
          control={control}
          name="review"
          label="Review"
          placeholder="What did you think?"
          maxLength={MAX_REVIEW_LENGTH}
          multiline
        />
        <RowGroup>
          <Controller
            control={control}
            name="listened_on"
            render={({ field }) => (
              <ListenedDateField value={field.value} onChange={field.onChange} hasLog={hasLog} />
            )}
          />
          <Controller
            control={control}
            name="favorite"
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                icon={HeartIcon}
                color={value ? 'favorite' : 'textSecondary'}
                filled={value}
                title="Favorite"
                value={value}
                onChange={onChange}
              />
            )}
          />
          {hasReview && (
            <Controller
              control={control}
              name="spoiler"
              render={({ field }) => (
                <SwitchRow
                  icon={EyeOffIcon}
                  title="Contains spoilers"
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          )}
        </RowGroup>
        {hasLog && (
          <Button
            title="Delete log"
            variant="destructive"
            icon={TrashIcon}
            onPress={confirmDeletion}
          />
        )}
      </FormLayout>
    </ModalScreen>
  );
}
