import { Card, SectionLabel } from '@/components';
import type { DrawChange } from '@/lib/api/generated';

import { FlightCard } from './FlightCard';
import { PlayerRow } from './PlayerRow';
import type { SheetItem } from './sheetItems';
import type { SheetEditor } from './useSheetEditor';

interface SheetListItemProps {
  item: SheetItem;
  editor?: SheetEditor;
  /** The changes of a previewed draw at this stop. */
  changes?: readonly DrawChange[];
}

export function SheetListItem({ item, editor, changes }: SheetListItemProps) {
  if (item.kind === 'flight') {
    return <FlightCard flight={item.flight} editor={editor} changes={changes} />;
  }
  return (
    <>
      {item.index === 0 && <SectionLabel title={`Without a flight · ${item.count}`} />}
      <Card flush className="p-2">
        <PlayerRow player={item.player} editor={editor} />
      </Card>
    </>
  );
}
