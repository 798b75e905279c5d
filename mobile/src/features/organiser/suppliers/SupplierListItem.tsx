import { View } from 'react-native';

import { ListCardItem, ListRow, SectionLabel } from '@/components';
import type { ListSection, ListRow as Row } from '@/lib/api/generated';

interface Item {
  key: string;
  section: ListSection;
  row: Row;
  rowIndex: number;
}

export function flattenSections(sections: ListSection[]): Item[] {
  return sections.flatMap((section) =>
    section.rows.map((row, rowIndex) => ({
      key: `${section.title}.${rowIndex}`,
      section,
      row,
      rowIndex,
    })),
  );
}

/** One row of its section's card. The first row also carries the section's label. */
export function SupplierListItem({ item: { section, row, rowIndex } }: { item: Item }) {
  const rowCount = section.rows.length;
  const isLastRow = rowIndex === rowCount - 1;

  return (
    <>
      {rowIndex === 0 && <SectionLabel title={`${section.title} · ${rowCount}`} />}
      {/* The negative margin cancels the list's gap between items. */}
      <View className={isLastRow ? undefined : '-mb-3'}>
        <ListCardItem index={rowIndex} itemCount={rowCount}>
          <ListRow title={row.title} subtitle={row.detail} />
        </ListCardItem>
      </View>
    </>
  );
}
