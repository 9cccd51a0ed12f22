import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { getPlayerLinks } from '@/config/links';
import { openLink } from '@/services/platform/links';

export function PlayerLinks({ itunesId }: { itunesId: number }) {
  return (
    <>
      <SectionLabel title="Open in" />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row gap="sm" gutter>
          {getPlayerLinks(itunesId).map(({ name, url }) => (
            <Chip
              key={name}
              role="link"
              title={name}
              label={`Open in ${name}`}
              onPress={() => openLink(url)}
            />
          ))}
        </Row>
      </ScrollView>
    </>
  );
}
