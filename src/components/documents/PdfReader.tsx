// A PDF, with its page number and zoom.

import { useRef, useState } from 'react';
import { View } from 'react-native';
import type { PdfRef } from 'react-native-pdf';
import { TextField } from '@/components/form';
import { Button, column, IconButton, Inline, Placeholder, Sheet, Text } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { fieldProblem } from '@/lib/failure';
import { size, themedStyles } from '@/theme';
import { PdfPages } from './PdfPages';

const ZOOM = { least: 1, most: 4, step: 0.5 };

function PageSheet({ pages, onChoose }: { pages: number; onChoose: (page?: number) => void }) {
  const { control, submitWith } = useEntryForm({ page: '' });
  const go = submitWith(async values => {
    const page = Number(values.page);
    if (!Number.isInteger(page) || page < 1 || page > pages)
      throw fieldProblem('page', `Enter a page from 1 to ${pages}`);
    onChoose(page);
  });
  return (
    <Sheet title="Go to a page" onClose={() => onChoose()}>
      <TextField
        control={control}
        name="page"
        label="Page number"
        hint={`From 1 to ${pages}`}
        inputMode="numeric"
        onSubmitEditing={go}
      />
      <Button label="Go" onPress={go} />
    </Sheet>
  );
}

export function PdfReader({ uri }: { uri: string }) {
  const styles = useStyles();
  const pdf = useRef<PdfRef>(null);
  const [place, setPlace] = useState<{ page: number; pages: number }>();
  const [zoom, setZoom] = useState(ZOOM.least);
  const [choosing, setChoosing] = useState(false);
  const [failed, setFailed] = useState(false);

  if (failed) {
    return (
      <Placeholder
        icon="alert-circle-outline"
        tone="danger"
        title="This PDF didn't open"
        message="It may be damaged or need a password. Share it to try another app."
        action={{ label: 'Try again', onPress: () => setFailed(false) }}
      />
    );
  }
  return (
    <>
      <Inline spread wrap style={column}>
        <Button
          variant="plain"
          label={place ? `Page ${place.page} of ${place.pages}` : 'Opening'}
          busy={!place}
          onPress={() => setChoosing(true)}
        />
        <Inline gap="none">
          <IconButton
            label="Zoom out"
            repeats
            icon="remove-circle-outline"
            variant="quiet"
            disabled={zoom <= ZOOM.least}
            onPress={() => setZoom(zoom - ZOOM.step)}
          />
          <Text variant="label" color="secondary">
            {zoom * 100}%
          </Text>
          <IconButton
            label="Zoom in"
            repeats
            icon="add-circle-outline"
            variant="quiet"
            disabled={zoom >= ZOOM.most}
            onPress={() => setZoom(zoom + ZOOM.step)}
          />
        </Inline>
      </Inline>
      <View style={styles.desk}>
        <View style={styles.pages}>
          <PdfPages
            ref={pdf}
            uri={uri}
            zoom={zoom}
            onPage={(page, pages) => setPlace({ page, pages })}
            onFailure={() => setFailed(true)}
          />
        </View>
      </View>
      {choosing && place && (
        <PageSheet
          pages={place.pages}
          onChoose={page => {
            setChoosing(false);
            if (page) pdf.current?.setPage(page);
          }}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  desk: { flex: 1, backgroundColor: colors.line },
  pages: { flex: 1, width: '100%', maxWidth: size.readingColumn, alignSelf: 'center' },
}));
