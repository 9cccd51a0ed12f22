import { EditProfileForm, EditProfilePlaceholder } from '@/components/profile/EditProfileForm';
import { ModalScreen } from '@/components/shell/ModalScreen';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { useAccount } from '@/hooks/account/useAccount';
import { isFullProfile, useProfile } from '@/hooks/queries/profiles';

export default function EditProfileRoute() {
  const query = useProfile(useAccount().userId);
  const fallback = query.error ? <LoadFailure state={query} /> : <EditProfilePlaceholder />;
  return (
    <ModalScreen title="Edit Profile">
      {isFullProfile(query.data) ? <EditProfileForm profile={query.data} /> : fallback}
    </ModalScreen>
  );
}
