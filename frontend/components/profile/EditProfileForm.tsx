import { FormLayout } from '@/components/shell/FormLayout';
import { Avatar, AVATAR_SIZES } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { PanelsPlaceholder } from '@/components/ui/PanelsPlaceholder';
import { PlaceholderBlock } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { useProfileForm } from '@/hooks/forms/useProfileForm';
import type { UserProfile } from '@/services/api/generated';
import { MAX_BIO_LENGTH, MAX_DISPLAY_NAME_LENGTH } from '@/services/api/limits';
import { useIsOffline } from '@/stores/connectivityStore';
import { CloudOffIcon } from '@/theme/icons';
import { radii } from '@/theme/metrics';

const FIELD_HEIGHTS = [76, 160];

export function EditProfileForm({ profile }: { profile: UserProfile }) {
  const { control, canSave, isSaving, saveProfile } = useProfileForm(profile);
  const isOffline = useIsOffline();
  return (
    <FormLayout
      submitButton={
        <Button title="Save" disabled={!canSave} busy={isSaving} onPress={saveProfile} />
      }
    >
      {isOffline && (
        <Notice
          icon={CloudOffIcon}
          tone="neutral"
          message="Saving your profile needs a connection."
        />
      )}
      <Column align="center" gap="sm">
        <Avatar user={profile} size="large" />
        <Text color="textTertiary">{`@${profile.handle}`}</Text>
      </Column>
      <FormTextField
        control={control}
        name="display_name"
        label="Display name"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        placeholder="What do you listen to?"
        maxLength={MAX_BIO_LENGTH}
        multiline
      />
    </FormLayout>
  );
}

export function EditProfilePlaceholder() {
  const { diameter } = AVATAR_SIZES.large;
  return (
    <PanelsPlaceholder
      heights={FIELD_HEIGHTS}
      header={
        <Column align="center" gap="lg">
          <PlaceholderBlock width={diameter} height={diameter} radius={radii.full} />
          <PlaceholderBlock width="25%" />
        </Column>
      }
    />
  );
}
