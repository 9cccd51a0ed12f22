import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { InlineLink } from '@/components/ui/InlineLink';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getLegalPageUrl } from '@/config/links';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useDependencies } from '@/services/platform/dependencies';
import { BanIcon } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

import { AppLogo } from './AppLogo';
import { CoverCollage } from './CoverCollage';

export function SignInScreen() {
  const { apiUrl } = useDependencies();
  const insets = useSafeAreaInsets();
  const { signIn, isSigningIn, isSuspended } = useSignIn();
  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <CoverCollage />
      <Column gap="lg" style={styles.body}>
        <AppLogo />
        <Column gap="sm" style={styles.introduction}>
          <Text role="heading" variant="display" compact>
            Afterlisten
          </Text>
          <Text variant="large" color="textSecondary">
            {'Rate the episodes you hear.\nSee what your friends loved.'}
          </Text>
        </Column>
        {isSuspended && (
          <Notice
            icon={BanIcon}
            tone="error"
            message="This account is suspended. The Terms say how to reach us."
          />
        )}
        <Button title="Continue with Google" busy={isSigningIn} onPress={signIn} />
        <Text variant="caption" color="textTertiary" centered>
          By continuing you accept the{' '}
          <InlineLink
            variant="caption"
            color="textSecondary"
            title="Terms"
            url={getLegalPageUrl(apiUrl, 'terms')}
          />{' '}
          and{' '}
          <InlineLink
            variant="caption"
            color="textSecondary"
            title="Privacy Policy"
            url={getLegalPageUrl(apiUrl, 'privacy')}
          />
          . You can{' '}
          <InlineLink
            variant="caption"
            color="textSecondary"
            title="delete your account"
            url={getLegalPageUrl(apiUrl, 'account-deletion')}
          />{' '}
          at any time.
        </Text>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { padding: spacing.xl, paddingTop: spacing.sm },
  introduction: { marginBottom: spacing.md },
});
