import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FormLayout } from '@/components/shell/FormLayout';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { endSession } from '@/hooks/account/useSignOut';
import { useOnboardingForm } from '@/hooks/forms/useOnboardingForm';
import { MAX_DISPLAY_NAME_LENGTH } from '@/services/api/limits';
import { CircleCheckIcon, UsersIcon } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

import { AppLogo } from './AppLogo';

const HANDLE_INDICATORS = {
  unknown: null,
  taken: null,
  checking: <Spinner color="textTertiary" />,
  available: <Icon icon={CircleCheckIcon} size="md" color="accentText" />,
};

export function OnboardingScreen() {
  const { control, handleStatus, handleError, canSave, isSaving, focusDisplayName, saveProfile } =
    useOnboardingForm();
  const { confirmDeletion } = useDeleteAccount();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <FormLayout
        submitButton={
          <Button title="Save" disabled={!canSave} busy={isSaving} onPress={saveProfile} />
        }
      >
        <Row spaceBetween style={styles.topRow}>
          <AppLogo />
          <TextButton title="Sign out" color="textSecondary" onPress={endSession} />
        </Row>
        <Column gap="xs" style={styles.introduction}>
          <Text role="heading" variant="title">
            Set up your profile
          </Text>
          <Text variant="large" color="textSecondary">
            This is how friends find you.
          </Text>
        </Column>
        <FormTextField
          control={control}
          name="handle"
          label="Handle"
          placeholder="your_handle"
          hint={
            handleStatus === 'available'
              ? 'Available. You can’t change it later.'
              : 'You can’t change it later.'
          }
          error={handleError}
          leading={
            <Text variant="large" color="textTertiary" aria-hidden>
              @
            </Text>
          }
          trailing={HANDLE_INDICATORS[handleStatus]}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={focusDisplayName}
        />
        <FormTextField
          control={control}
          name="display_name"
          label="Display name"
          placeholder="Your name"
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          selectTextOnFocus
        />
        <Notice
          icon={UsersIcon}
          tone="accent"
          message="Your logs are visible to everyone signed in."
        />
        <TextButton
          title="Delete account"
          variant="caption"
          color="textTertiary"
          onPress={confirmDeletion}
          style={styles.deleteButton}
        />
      </FormLayout>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  deleteButton: { alignSelf: 'center' },
  topRow: { marginTop: spacing.xl },
  introduction: { marginVertical: spacing.sm },
});
