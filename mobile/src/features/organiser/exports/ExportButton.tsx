import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, FooterNote, IconButton, Sheet, Text } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import type { TourHeading } from '@/lib/api/generated';
import { useShareServerFileMutation } from '@/lib/api/shareServerFile';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { buildExportFileName } from './buildExportFileName';

const FORMATS = [
  {
    extension: 'xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    title: 'Excel workbook',
    description:
      'Every golfer’s choices and total, with the tour’s other lists on their own sheets.',
    buttonProps: { label: 'Share XLSX', variant: 'primary' },
  },
  {
    extension: 'csv',
    mimeType: 'text/csv',
    title: 'Plain table',
    description: 'One row for each golfer, to import into other software.',
    buttonProps: { label: 'Share CSV', variant: 'outline' },
  },
] as const;

export function ExportButton({ tour }: { tour: TourHeading }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton icon="share-outline" label="Export" onPress={() => setIsSheetVisible(true)} />
      {isSheetVisible && <ExportSheet tour={tour} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}

function ExportSheet({ tour, onClose }: { tour: TourHeading; onClose: () => void }) {
  const [shareServerFile, { error }] = useShareServerFileMutation();
  const isOnline = useIsOnline();

  async function shareExport({ extension, mimeType }: (typeof FORMATS)[number]): Promise<void> {
    const result = await shareServerFile({
      url: `/organiser/tours/${tour.id}/registrations.${extension}`,
      fileName: buildExportFileName(tour.title, extension),
      mimeType,
    });
    if (!result.error) onClose();
  }

  return (
    <Sheet
      visible
      title="Export registrations"
      error={error && toRequestError(error).message}
      onClose={onClose}
    >
      {FORMATS.map((format) => (
        <Card key={format.extension}>
          <View>
            <Text variant="strong">{format.title}</Text>
            <Text variant="secondary">{format.description}</Text>
          </View>
          <Button
            compact
            icon="share-outline"
            disabled={!isOnline}
            onPress={() => shareExport(format)}
            {...format.buttonProps}
          />
        </Card>
      ))}
      <FooterNote
        text={
          isOnline
            ? 'These files hold phone numbers and emergency contacts.'
            : 'You can export once you are back online.'
        }
      />
    </Sheet>
  );
}
