import { Banner, Button, Card, ConfirmSheet, IconText, Sheet, Text } from '@/components';
import type { OrganiserTour, TourEditImpact } from '@/lib/api/generated';
import { formatCount, formatList } from '@/lib/formatting';

import { describePublication } from '../tours/statusActions';
import { TOUR_FIELDS } from './sections';
import type { TourFieldName } from './tourFormSchema';
import { listChangedFields, toTourFormValues } from './tourFormValues';
import type { TourEditor } from './useTourEditor';

export function EditorPromptSheet({ editor }: { editor: TourEditor }) {
  const { prompt, saveTour, dismissPrompt } = editor;

  switch (prompt?.kind) {
    case 'publish':
      return (
        <ConfirmSheet
          visible
          {...describePublication(prompt.body)}
          onConfirm={() => saveTour(prompt.body, { shouldPublish: true })}
          onClose={dismissPrompt}
        />
      );
    case 'impact':
      return (
        <ImpactSheet
          impact={prompt.impact}
          onConfirm={() => saveTour(prompt.body)}
          onClose={dismissPrompt}
        />
      );
    case 'conflict':
      return <ConflictSheet editor={editor} remoteTour={prompt.remoteTour} />;
    default:
      return null;
  }
}

interface ImpactSheetProps {
  impact: TourEditImpact;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

function ImpactSheet({ impact, ...sheetProps }: ImpactSheetProps) {
  const { affectedGolferCount, changedTotalCount, promotedGolferCount, scheduleChanges } = impact;

  return (
    <ConfirmSheet
      visible
      title={`This affects ${formatCount(affectedGolferCount || promotedGolferCount, 'golfer')}`}
      message="They are notified when you save. Their choices at the stops that remain are kept."
      confirmLabel="Save and notify"
      cancelLabel="Keep editing"
      {...sheetProps}
    >
      <Card>
        {scheduleChanges.map((change, index) => (
          <IconText key={index} color="text" icon="calendar-outline" text={change} />
        ))}
        {changedTotalCount > 0 && (
          <IconText
            icon="receipt-outline"
            color="text"
            text={`The total changes for ${formatCount(changedTotalCount, 'golfer')}.`}
          />
        )}
        {promotedGolferCount > 0 && (
          <IconText
            icon="person-add-outline"
            color="text"
            text={`${formatCount(promotedGolferCount, 'golfer moves', 'golfers move')} from the waitlist to a place.`}
          />
        )}
      </Card>
    </ConfirmSheet>
  );
}

function describeFields(names: TourFieldName[]): string {
  return formatList(names.map((name) => TOUR_FIELDS[name].noun));
}

function ConflictSheet({ editor, remoteTour }: { editor: TourEditor; remoteTour: OrganiserTour }) {
  const remoteFields = listChangedFields(editor.baseValues, toTourFormValues(remoteTour));
  const localFields = listChangedFields(editor.baseValues, editor.form.getValues());
  const overlappingFields = remoteFields.filter((name) => localFields.includes(name));
  const footer = (
    <>
      <Button
        label="Combine with my changes"
        onPress={() => editor.resolveConflict(remoteTour, { keepLocalChanges: true })}
      />
      <Button
        compact
        label="Discard my changes"
        variant="dangerText"
        onPress={() => editor.resolveConflict(remoteTour, { keepLocalChanges: false })}
      />
    </>
  );

  return (
    <Sheet visible title="Someone else saved first" footer={footer} onClose={editor.dismissPrompt}>
      <Text>
        Another organiser changed {describeFields(remoteFields) || 'this tour'} while you were
        editing. Combine the two, check the result, then save again.
      </Text>
      {overlappingFields.length > 0 && (
        <Banner
          tone="accent"
          icon="git-merge-outline"
          message={`You both changed ${describeFields(overlappingFields)}. Combining keeps yours.`}
        />
      )}
    </Sheet>
  );
}
