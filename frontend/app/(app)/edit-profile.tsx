import { EditProfileForm } from '@/components/profile/EditProfileForm';
import { ModalScreen } from '@/components/shell/ModalScreen';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { PanelsPlaceholder } from '@/components/ui/PanelsPlaceholder';
import { useAccount } from '@/hooks/account/useAccount';
import { isFullProfile, useProfile } from '@/hooks/queries/profiles';

const FIELD_HEIGHTS = [88, 76, 160];

export default function EditProfileRoute() {
  const query = useProfile(useAccount().userId);
  const fallback = query.error ? (
    <LoadFailure state={query} />
  ) : (
    <PanelsPlaceholder heights={FIELD_HEIGHTS} />
  );
  return (
    <ModalScreen title="Edit Profile">
      {isFullProfile(query.data) ? <EditProfileForm profile={query.data} /> : fallback}
    </ModalScreen>
  );
}
