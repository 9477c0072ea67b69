// The directory, the shelves of documents, the map, and what is saved offline.

import { router } from 'expo-router';
import { counted } from '@domain/rules/text';
import { SavedList } from '@/components/documents/SavedList';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Scroll, Tile, Tiles } from '@/components/ui';
import { useAllDocuments } from '@/hooks/useDocuments';
import { sectionLabels, shelves, type Shelf } from '@/lib/document-labels';

export default function ResourcesScreen() {
  const documents = useAllDocuments();

  function shelfTile({ title, sections }: Shelf, href: string, about: string) {
    const count = documents.data?.filter(item => sections.includes(item.section)).length;
    const { icon, tone } = sectionLabels[sections[0]];
    const caption = count ? counted(count, 'document') : about;
    return <Tile {...{ title, caption, icon, tone }} onPress={() => router.navigate(href)} />;
  }

  return (
    <TabScreen title="Resources" overline="Find people, places and papers">
      <Scroll onRefresh={documents.refetch}>
        <Tiles>
          <Tile
            title="Directory"
            caption="Residents and staff"
            icon="people-outline"
            tone="info"
            onPress={() => router.navigate('/directory')}
          />
          {shelfTile(shelves.handbook, '/documents?shelf=handbook', 'How the college works')}
          {shelfTile(shelves.safety, '/safety', 'For emergencies')}
          {shelfTile(shelves.key, '/documents', 'Key college papers')}
          {shelfTile(shelves.library, '/documents?shelf=library', 'Study and daily life')}
          <Tile
            title="Map"
            caption="Buildings and rooms"
            icon="map-outline"
            tone="success"
            onPress={() => router.navigate('/map')}
          />
        </Tiles>
        <SavedList />
      </Scroll>
    </TabScreen>
  );
}
