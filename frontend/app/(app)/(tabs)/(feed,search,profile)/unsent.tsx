import { EpisodeHeading } from '@/components/catalog/EpisodeTitles';
import { UnsentLogCard } from '@/components/logs/UnsentLogCard';
import { Screen } from '@/components/shell/Screen';
import { Column } from '@/components/ui/Layout';
import { ScrollArea } from '@/components/ui/List';
import { StateMessage } from '@/components/ui/StateMessage';
import { useOutboxEntries } from '@/hooks/account/useOutbox';
import { goBack } from '@/hooks/useAppNavigation';
import { CircleCheckIcon } from '@/theme/icons';

export default function UnsentLogsRoute() {
  const entries = useOutboxEntries();
  return (
    <Screen title="Unsent logs">
      <ScrollArea>
        <Column gap="md" gutter>
          {entries.map((entry) => (
            <UnsentLogCard key={entry.episode.id} entry={entry}>
              <EpisodeHeading episode={entry.episode} />
            </UnsentLogCard>
          ))}
        </Column>
        {entries.length === 0 && (
          <StateMessage
            icon={CircleCheckIcon}
            title="Nothing left to send"
            description="All your logs are saved to your account."
            action={{ title: 'Done', onPress: goBack }}
          />
        )}
      </ScrollArea>
    </Screen>
  );
}
