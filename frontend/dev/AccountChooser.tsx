import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { REQUEST_TIMEOUT_MS } from '@/services/api/client';
import { UserIcon, UserPlusIcon } from '@/theme/icons';
import axios from 'axios';
import { ScrollView } from 'react-native';

import { API_URL } from './apiUrl';
import { showDialog } from './DialogHost';

type TestAccount = { subject: string; handle: string; display_name: string };

const REQUEST_OPTIONS = { baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS };

/** Replaces Google's page. The dev server's fake issuer signs the ID token. */
export async function requestTestIdToken(): Promise<string | null> {
  const accounts = (await axios.get<TestAccount[]>('/dev/accounts', REQUEST_OPTIONS)).data;
  const subject = await showDialog<string>('Choose a test account', (closeDialog) => (
    <>
      <ScrollView>
        <MenuRow
          icon={UserPlusIcon}
          title="New account"
          description="Starts at Onboarding"
          onPress={() => closeDialog(`new-${Date.now()}`)}
        />
        {accounts.map((account) => (
          <MenuRow
            key={account.subject}
            icon={UserIcon}
            title={account.display_name}
            description={`@${account.handle}`}
            onPress={() => closeDialog(account.subject)}
          />
        ))}
      </ScrollView>
      <Button title="Cancel" variant="secondary" onPress={() => closeDialog(null)} />
    </>
  ));
  if (subject === null) return null;
  return (await axios.post<{ id_token: string }>('/dev/id-token', { subject }, REQUEST_OPTIONS))
    .data.id_token;
}
