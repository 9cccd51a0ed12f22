import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/shell/Screen';
import { Icon } from '@/components/ui/Icon';
import { ScrollArea } from '@/components/ui/List';
import { MenuRow } from '@/components/ui/MenuRow';
import { RowGroup } from '@/components/ui/Panel';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { type Choice, SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { getLegalPageUrl, PODCAST_INDEX_URL } from '@/config/links';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useExport } from '@/hooks/queries/exports';
import { useDependencies } from '@/services/platform/dependencies';
import { openLink } from '@/services/platform/links';
import { usePreferencesStore } from '@/stores/preferencesStore';
import {
  BanIcon,
  DownloadIcon,
  ExternalLinkIcon,
  FileBracesIcon,
  FileSpreadsheetIcon,
  FileTextIcon,
  LogOutIcon,
  MoonIcon,
  PencilIcon,
  RssIcon,
  ShareIcon,
  ShieldIcon,
  SmartphoneIcon,
  SunIcon,
  TrashIcon,
  UserIcon,
} from '@/theme/icons';
import { GUTTER, spacing } from '@/theme/metrics';
import type { ColorScheme } from '@/theme/theme';

const THEME_OPTIONS: Choice<ColorScheme | null>[] = [
  { value: 'light', title: 'Light', icon: SunIcon },
  { value: 'dark', title: 'Dark', icon: MoonIcon },
  { value: null, title: 'Auto', icon: SmartphoneIcon },
];

const EXTERNAL_LINK_ICON = <Icon icon={ExternalLinkIcon} size="sm" color="textTertiary" />;
const SHARE_ICON = <Icon icon={ShareIcon} size="sm" color="textTertiary" />;

export function SettingsScreen() {
  const { apiUrl } = useDependencies();
  const { colorScheme } = usePreferencesStore();
  const csvExport = useExport('csv');
  const jsonExport = useExport('json');
  const signOut = useSignOut();
  return (
    <Screen title="Settings">
      <ScrollArea>
        <SettingsGroup title="Appearance">
          <View style={styles.theme}>
            <SegmentedControl
              label="Theme"
              options={THEME_OPTIONS}
              value={colorScheme}
              onChange={(value) => usePreferencesStore.setState({ colorScheme: value })}
            />
          </View>
        </SettingsGroup>
        <SettingsGroup title="Your data">
          <MenuRow
            icon={DownloadIcon}
            title="Import history"
            description="From Overcast, Spotify or a CSV file"
            onPress={() => router.navigate('/imports')}
          />
          <MenuRow
            icon={FileSpreadsheetIcon}
            title="Export logs"
            description="A CSV file for spreadsheets"
            trailing={SHARE_ICON}
            busy={csvExport.isExporting}
            onPress={csvExport.shareExport}
          />
          <MenuRow
            icon={FileBracesIcon}
            title="Export everything"
            description="All your account’s data as JSON"
            trailing={SHARE_ICON}
            busy={jsonExport.isExporting}
            onPress={jsonExport.shareExport}
          />
        </SettingsGroup>
        <SettingsGroup title="Account">
          <MenuRow
            icon={PencilIcon}
            title="Edit Profile"
            onPress={() => router.navigate('/edit-profile')}
          />
          <MenuRow
            icon={BanIcon}
            title="Blocked people"
            onPress={() => router.navigate('/settings/blocked')}
          />
          <MenuRow icon={LogOutIcon} title="Sign out" trailing={null} onPress={signOut} />
          <MenuRow
            icon={TrashIcon}
            title="Delete account"
            destructive
            onPress={() => router.navigate('/settings/delete-account')}
          />
        </SettingsGroup>
        <SettingsGroup title="About">
          <MenuRow
            icon={RssIcon}
            title="Catalog by Podcast Index"
            description="The open podcast directory"
            trailing={EXTERNAL_LINK_ICON}
            onPress={() => openLink(PODCAST_INDEX_URL)}
          />
          <MenuRow
            icon={FileTextIcon}
            title="Terms"
            trailing={EXTERNAL_LINK_ICON}
            onPress={() => openLink(getLegalPageUrl(apiUrl, 'terms'))}
          />
          <MenuRow
            icon={ShieldIcon}
            title="Privacy Policy"
            trailing={EXTERNAL_LINK_ICON}
            onPress={() => openLink(getLegalPageUrl(apiUrl, 'privacy'))}
          />
          <MenuRow
            icon={UserIcon}
            title="About account deletion"
            trailing={EXTERNAL_LINK_ICON}
            onPress={() => openLink(getLegalPageUrl(apiUrl, 'account-deletion'))}
          />
        </SettingsGroup>
        <Text
          variant="caption"
          color="textTertiary"
          centered
          style={styles.version}
        >{`Afterlisten ${Constants.expoConfig?.version}`}</Text>
      </ScrollArea>
    </Screen>
  );
}

function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <SectionLabel title={title} />
      <RowGroup style={styles.group}>{children}</RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: GUTTER, marginTop: spacing.xs },
  theme: { marginHorizontal: -spacing.sm, paddingVertical: spacing.xs },
  version: { marginTop: spacing.xl },
});
