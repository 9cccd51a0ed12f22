import { router } from 'expo-router';

import { EpisodeRowsPlaceholder } from '@/components/catalog/EpisodeRow';
import { ModerationMenu } from '@/components/community/ModerationMenu';
import { Screen } from '@/components/shell/Screen';
import { AVATAR_SIZES } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollArea } from '@/components/ui/List';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { PanelsPlaceholder } from '@/components/ui/PanelsPlaceholder';
import { HeaderPlaceholder } from '@/components/ui/Placeholder';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAccount } from '@/hooks/account/useAccount';
import { useBlock } from '@/hooks/queries/blocks';
import { isFullProfile, useProfile } from '@/hooks/queries/profiles';
import { getErrorKind } from '@/services/api/errors';
import type { UserProfile } from '@/services/api/generated';
import { BanIcon, HistoryIcon, SettingsIcon } from '@/theme/icons';
import { radii, TOUCH_TARGET } from '@/theme/metrics';

import { ProfileHeader, ProfileIdentity } from './ProfileHeader';
import { ProfileTabs } from './ProfileTabs';

export function ProfileScreen({ userId, isTabRoot }: { userId: string; isTabRoot?: boolean }) {
  const isOwn = useAccount().userId === userId;
  const query = useProfile(userId);
  // A cached profile is not shown once its user is deleted or hidden.
  const profile = getErrorKind(query.error) === 'notFound' ? undefined : query.data;

  const actions = (
    <>
      {(isOwn || profile) && (
        <IconButton
          icon={HistoryIcon}
          label="History"
          onPress={() => router.navigate(`/user/${userId}/history`)}
        />
      )}
      {isOwn ? (
        <IconButton
          icon={SettingsIcon}
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      ) : (
        profile && <ModerationMenu user={profile} />
      )}
    </>
  );

  if (!profile || (query.error && !isFullProfile(profile))) {
    return (
      <Screen title="Profile" isTabRoot={isTabRoot} actions={actions}>
        <ScrollArea>
          {profile && <ProfileIdentity profile={profile} />}
          {query.error ? <LoadFailure state={query} /> : <ProfilePlaceholder />}
        </ScrollArea>
      </Screen>
    );
  }
  if (isFullProfile(profile) && profile.is_blocked)
    return <BlockedProfileScreen profile={profile} />;

  return (
    <Screen title="Profile" isTabRoot={isTabRoot} actions={actions}>
      <ProfileTabs
        userId={userId}
        isOwn={isOwn}
        header={<ProfileHeader profile={profile} isOwn={isOwn} />}
      />
    </Screen>
  );
}

function BlockedProfileScreen({ profile }: { profile: UserProfile }) {
  const { removeBlock, isPending } = useBlock(profile);
  return (
    <Screen title="Profile" actions={<ModerationMenu user={profile} isBlocked />}>
      <ScrollArea>
        <ProfileIdentity profile={profile} />
        <StateMessage
          icon={BanIcon}
          tone="neutral"
          title="You blocked this person"
          description="You can’t see each other’s logs or follow each other."
          action={{ title: 'Unblock', busy: isPending, onPress: removeBlock }}
        />
      </ScrollArea>
    </Screen>
  );
}

function ProfilePlaceholder() {
  return (
    <>
      <HeaderPlaceholder image={{ size: AVATAR_SIZES.large.diameter, radius: radii.full }} />
      <PanelsPlaceholder heights={[TOUCH_TARGET]} />
      <EpisodeRowsPlaceholder />
    </>
  );
}
