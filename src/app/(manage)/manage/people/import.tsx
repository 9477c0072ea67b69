// Enrols a whole college from its spreadsheet.

import { mostRosterRows } from '@domain/rules/roster';
import { RosterReview } from '@/components/people/RosterReview';
import { Button, Group, Notice, Row, Screen, Scroll, Section, Text } from '@/components/ui';
import { offerTemplate, useRosterImport } from '@/hooks/useRosterImport';

export default function RosterImportScreen() {
  const { roster, failure, reading, choose, apply } = useRosterImport();
  if (roster && !failure) {
    const { file, report, applied } = roster;
    return (
      <RosterReview
        key={String(applied)}
        fileName={file.name}
        report={report}
        applied={applied}
        onApply={() => apply(file)}
        onChooseAnother={choose}
      />
    );
  }
  return (
    <Screen
      title="Import a roster"
      parent="/manage/people"
      footer={
        <Button label="Choose a file" icon="cloud-upload-outline" busy={reading} onPress={choose} />
      }
    >
      <Scroll>
        {failure ? <Notice tone="danger" message={failure} /> : null}
        <Text variant="reading">
          Choose an Excel workbook (.xlsx) or a CSV file of up to{' '}
          {mostRosterRows.toLocaleString('en-AU')} people. You will see a preview before anything
          changes.
        </Text>
        <Section title="Columns">
          <Group>
            <Row icon="person-outline" title="Name" caption="Or First name and Last name" />
            <Row
              icon="mail-outline"
              title="Email"
              caption="Their college address, which matches them to any account that they have"
            />
            <Row
              icon="key-outline"
              tone="neutral"
              title="Role (optional)"
              caption="Resident, staff, counsellor or admin. Resident if left out."
            />
            <Row
              icon="bed-outline"
              tone="neutral"
              title="Room and Department (optional)"
              caption="A blank cell changes nothing"
            />
          </Group>
        </Section>
        <Button
          variant="secondary"
          icon="download-outline"
          label="Get the template"
          onPress={offerTemplate}
        />
      </Scroll>
    </Screen>
  );
}
