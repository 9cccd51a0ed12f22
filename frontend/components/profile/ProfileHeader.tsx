import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { FollowButton } from '@/components/people/FollowButton';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Placeholder, PlaceholderBlock } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/account/useSignOut';
import { isFullProfile, type ProfileData } from '@/hooks/queries/profiles';
import { LogOutIcon } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { collapseBlankLines, limitLineCount } from '@/utils/text';

import { ProfileCounts } from './ProfileCounts';
import { TasteMatchButton } from './TasteMatchButton';

const LONG_NAME_LENGTH = 24;
const MAX_BIO_LINE_COUNT = 4;

export function ProfileIdentity({ profile }: { profile: ProfileData }) {
  return (
    <Row gap="lg" gutter>
      <Avatar user={profile} size="large" />
      <Column fill>
        <Text
          role="heading"
          variant={profile.display_name.length > LONG_NAME_LENGTH ? 'rowTitle' : 'heading'}
        >
          {profile.display_name}
        </Text>
        <Row gap="sm" wrap>
          <Text color="textTertiary" numberOfLines={1}>{`@${profile.handle}`}</Text>
          {isFullProfile(profile) && profile.follows_viewer && (
            <Badge title="Follows you" tone="neutral" />
          )}
        </Row>
      </Column>
    </Row>
  );
}

type Props = { profile: ProfileData; isOwn: boolean };

export function ProfileHeader({ profile, isOwn }: Props) {
  return (
    <>
      <ProfileIdentity profile={profile} />
      {isFullProfile(profile) ? (
        <Column gutter style={styles.details}>
          {profile.bio !== null && (
            <Text color="textSecondary" paragraph style={styles.bio}>
              {limitLineCount(collapseBlankLines(profile.bio), MAX_BIO_LINE_COUNT)}
            </Text>
          )}
          <ProfileCounts profile={profile} />
          <Row wrap style={styles.actions}>
            {isOwn ? (
              <OwnActions />
            ) : (
              <>
                <FollowButton user={profile} style={styles.action} />
                <TasteMatchButton userId={profile.id} style={styles.action} />
              </>
            )}
          </Row>
        </Column>
      ) : (
        <DetailsPlaceholder />
      )}
    </>
  );
}

function OwnActions() {
  const signOut = useSignOut();
  return (
    <>
      <Button
        title="Edit Profile"
        size="small"
        variant="secondary"
        onPress={() => router.navigate('/edit-profile')}
        style={styles.action}
      />
      <Button
        title="Listen later"
        size="small"
        variant="secondary"
        onPress={() => router.navigate('/listen-later')}
        style={styles.action}
      />
      <View style={styles.signOut}>
        <IconButton
          icon={LogOutIcon}
          background="raised"
          label="Sign out"
          isAtEnd
          onPress={signOut}
        />
      </View>
    </>
  );
}

function DetailsPlaceholder() {
  return (
    <Placeholder>
      <Column gap="lg" gutter style={styles.placeholder}>
        <PlaceholderBlock width="70%" />
        <PlaceholderBlock height={spacing.xxl} radius={radii.full} />
      </Column>
    </Placeholder>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: spacing.xs },
  bio: { marginTop: spacing.sm },
  actions: { columnGap: spacing.sm },
  action: { flexGrow: 1 },
  // The circle is inset in its touch target.
  signOut: { marginLeft: -spacing.xs },
  placeholder: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
