import Image from 'lucide-react-native/icons/image';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { ExportControl } from '@/components/account/ExportControl';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

export default function DownloadDataScreen(): ReactNode {
  return (
    <Screen title="Your data" footer={<ExportControl variant="primary" />}>
      <Section
        label="In one zip"
        note="Routes are whole in it, with their real start and end. Only you can download it."
      >
        <Card variant="rows">
          <ListRow
            icon={Route}
            title="Every run as GPX"
            detail="With heart rate and cadence, for other running apps"
          />
          <ListRow icon={Image} title="Your pictures" detail="Your photo and your run cards" />
          <ListRow
            icon={NotebookText}
            title="Everything else"
            detail="Profile, follows, cheers, comments and stations, as JSON"
          />
        </Card>
      </Section>
    </Screen>
  );
}
