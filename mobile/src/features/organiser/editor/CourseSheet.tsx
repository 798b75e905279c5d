import { SuggestionSheet } from '@/components';

import { WELL_KNOWN_COURSES, type Course } from './courses';

const SUGGESTIONS = WELL_KNOWN_COURSES.map(({ name, city }) => ({
  label: name,
  description: city,
}));

interface CourseSheetProps {
  visible: boolean;
  selectedName?: string;
  onSelect: (course: Course) => void;
  onClose: () => void;
}

export function CourseSheet({ selectedName, onSelect, ...sheetProps }: CourseSheetProps) {
  return (
    <SuggestionSheet
      title="Which course?"
      searchLabel="Search or type a course"
      suggestions={SUGGESTIONS}
      selectedLabel={selectedName}
      onSelect={({ label, description }) => onSelect({ name: label, city: description })}
      {...sheetProps}
    />
  );
}
