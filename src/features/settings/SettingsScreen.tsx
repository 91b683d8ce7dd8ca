import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { BackHeader } from '@/components/ui/headers';
import { InfoCard } from '@/components/ui/InfoCard';
import { ActionRow } from '@/components/ui/ListRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { getCustomTags } from '@/domain/tags';
import { useJournal } from '@/state/journalContext';

import appConfig from '../../../app.json';
import { DeleteAllEntriesCard } from './DeleteAllEntriesCard';
import { ThemeSection } from './ThemeSection';

const ABOUT_DATA = [
  'Your journal is stored on this device and included in its system backup. There is no account, and no server receives it.',
  'Dayhue saves a copy elsewhere only when you ask, in a folder that you pick.',
].join('\n\n');

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const tags = useJournal((journal) => journal.tags);
  const customTagCount = getCustomTags(tags).length;

  return (
    <Screen>
      <BackHeader title="Settings" />
      <ScrollContent>
        <ThemeSection />
        <Section variant="label" title="Journal">
          <ListCard>
            <ActionRow
              icon="pricetag-outline"
              title="Manage tags"
              description={`${tags.length - customTagCount} built in, ${customTagCount} of your own`}
              onPress={() => navigation.navigate('ManageTags')}
            />
            <ActionRow
              icon="download-outline"
              title="Save a copy"
              description="Backup file or spreadsheet"
              onPress={() => navigation.navigate('SaveCopy')}
            />
            <ActionRow
              icon="folder-open-outline"
              title="Import"
              description="From a backup or another mood app"
              onPress={() => navigation.navigate('Import')}
            />
          </ListCard>
        </Section>
        <Section variant="label" title="About data">
          <InfoCard icon="shield-checkmark-outline" tone="primary" message={ABOUT_DATA} />
        </Section>
        <DeleteAllEntriesCard />
        <AppText variant="caption" color="textMuted" className="text-center">
          {`Dayhue ${appConfig.expo.version}`}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
