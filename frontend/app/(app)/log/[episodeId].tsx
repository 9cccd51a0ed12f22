import { useLocalSearchParams } from 'expo-router';

import { LogEditor } from '@/components/editor/LogEditor';
import { ModalScreen } from '@/components/shell/ModalScreen';
import { FormPlaceholder } from '@/components/ui/FormPlaceholder';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { useEpisode } from '@/hooks/queries/episodes';

export default function LogEditorRoute() {
  const { episodeId } = useLocalSearchParams<{ episodeId: string }>();
  // The episode carries the viewer's log, so the form never opens blank over an existing one.
  const query = useEpisode(Number(episodeId));
  if (query.data) return <LogEditor key={episodeId} episode={query.data} />;
  return (
    <ModalScreen title="Log episode">
      {query.error ? <LoadFailure state={query} isCatalog /> : <FormPlaceholder />}
    </ModalScreen>
  );
}
