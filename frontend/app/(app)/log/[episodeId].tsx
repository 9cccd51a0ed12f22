import { useLocalSearchParams } from 'expo-router';

import { LogEditor } from '@/components/editor/LogEditor';
import { ModalScreen } from '@/components/shell/ModalScreen';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { PanelsPlaceholder } from '@/components/ui/PanelsPlaceholder';
import { useEpisode } from '@/hooks/queries/episodes';

const FIELD_HEIGHTS = [52, 176, 132];

export default function LogEditorRoute() {
  const { episodeId } = useLocalSearchParams<{ episodeId: string }>();
  // The episode carries the viewer's log, so the form never opens blank over an existing one.
  const query = useEpisode(Number(episodeId));
  if (query.data) return <LogEditor key={episodeId} episode={query.data} />;
  return (
    <ModalScreen title="Log episode">
      {query.error ? (
        <LoadFailure state={query} isCatalog />
      ) : (
        <PanelsPlaceholder heights={FIELD_HEIGHTS} />
      )}
    </ModalScreen>
  );
}
