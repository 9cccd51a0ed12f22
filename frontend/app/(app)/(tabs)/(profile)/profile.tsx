import { ProfileScreen } from '@/components/profile/ProfileScreen';
import { useAccount } from '@/hooks/account/useAccount';

export default function MyProfileRoute() {
  return <ProfileScreen userId={useAccount().userId} isTabRoot />;
}
