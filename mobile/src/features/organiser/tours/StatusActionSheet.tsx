import { router } from 'expo-router';

import { ConfirmSheet, useToast } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import type { OrganiserTour } from '@/lib/api/generated';

import { findFirstSection, SECTION_LABELS } from '../editor/sections';
import { STATUS_ACTIONS, type StatusActionName } from './statusActions';

interface StatusActionSheetProps {
  tour: OrganiserTour;
  actionName: StatusActionName;
  onClose: () => void;
}

export function StatusActionSheet({ tour, actionName, onClose }: StatusActionSheetProps) {
  const { endpoint, describe, successMessage } = STATUS_ACTIONS[actionName];
  const [sendAction, { error }] = endpoint.useMutation();
  const showToast = useToast();
  const failure = error && toRequestError(error);
  const sectionToFix = findFirstSection(failure?.fieldErrors.map(({ field }) => field) ?? []);

  async function confirmAction(): Promise<void> {
    const result = await sendAction({ tourId: tour.id });
    if (result.error) return;
    onClose();
    showToast(successMessage);
    if (actionName === 'delete') router.dismissTo('/organise');
  }

  function openSectionToFix(): void {
    onClose();
    router.push(`/organiser/tours/${tour.id}/edit?section=${sectionToFix}`);
  }

  const sheetProps = { ...describe(tour), visible: true, error: failure?.message, onClose };
  if (!sectionToFix) return <ConfirmSheet {...sheetProps} onConfirm={confirmAction} />;
  return (
    <ConfirmSheet
      {...sheetProps}
      message={undefined}
      confirmLabel={`Edit the ${SECTION_LABELS[sectionToFix].toLowerCase()}`}
      onConfirm={openSectionToFix}
    />
  );
}
