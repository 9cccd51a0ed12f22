import { EditProfileForm } from '@/components/profile/EditProfileForm';
import { ModalScreen } from '@/components/shell/ModalScreen';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { RowsPlaceholder } from '@/components/ui/Placeholder';
import { useAccount } from '@/hooks/account/useAccount';
import { isFullProfile, useProfile } from '@/hooks/queries/profiles';

export default function EditProfileRoute() {
  const query = useProfile(useAccount().userId);
  const fallback = query.error ? <LoadFailure state={query} /> : <RowsPlaceholder count={2} />;
  return (
    <ModalScreen title="Edit Profile">
      {isFullProfile(query.data) ? <EditProfileForm profile={query.data} /> : fallback}
    </ModalScreen>
  );
}
