import { api, type OrganiserTour } from '@/lib/api/generated';
import { formatCount, formatDateTime } from '@/lib/formatting';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export function describePublication(
  tour: Pick<OrganiserTour, 'title' | 'registrationClosesAt'>,
): Confirmation {
  return {
    title: `Publish ${tour.title}?`,
    message: `Every golfer sees it on Home and can register until ${formatDateTime(tour.registrationClosesAt)}. You can still edit it afterwards.`,
    confirmLabel: 'Publish now',
  };
}

function describeClosure({ draftCount }: OrganiserTour): Confirmation {
  const draftWarning =
    draftCount > 0
      ? ` ${formatCount(draftCount, 'golfer')} with a draft will not be able to submit.`
      : '';
  return {
    title: 'Close registration now?',
    message: `Golfers can no longer register, edit their choices or send requests.${draftWarning} You can reopen it later.`,
    confirmLabel: 'Close now',
  };
}

function describeReopening(tour: OrganiserTour): Confirmation {
  return {
    title: 'Reopen registration?',
    message: `Golfers can register and edit their choices until the deadline, ${formatDateTime(tour.registrationClosesAt)}. Free places go to the waitlist first.`,
    confirmLabel: 'Reopen now',
  };
}

function describeCancellation(tour: OrganiserTour): Confirmation {
  const golferCount = tour.submittedCount + tour.waitlistedCount + tour.draftCount;
  const consequence =
    golferCount > 0
      ? `${formatCount(golferCount, 'golfer is', 'golfers are')} notified, and anything paid shows as a refund due.`
      : 'Nobody has registered yet.';
  return {
    title: `Cancel ${tour.title}?`,
    message: `${consequence} This cannot be undone.`,
    confirmLabel: 'Cancel this tour',
    cancelLabel: 'Keep the tour',
    destructive: true,
  };
}

function describeDeletion(tour: OrganiserTour): Confirmation {
  return {
    title: `Delete ${tour.title}?`,
    message: 'No golfer has seen this draft. This cannot be undone.',
    confirmLabel: 'Delete this draft',
    cancelLabel: 'Keep the draft',
    destructive: true,
  };
}

/** Each action's endpoint, its confirmation and the toast that follows it. */
export const STATUS_ACTIONS = {
  publish: {
    endpoint: api.endpoints.publishTour,
    describe: describePublication,
    successMessage: 'Published. Golfers can register now.',
  },
  close: {
    endpoint: api.endpoints.closeTour,
    describe: describeClosure,
    successMessage: 'Registration is closed',
  },
  reopen: {
    endpoint: api.endpoints.reopenTour,
    describe: describeReopening,
    successMessage: 'Registration is open again',
  },
  cancel: {
    endpoint: api.endpoints.cancelTour,
    describe: describeCancellation,
    successMessage: 'Tour cancelled',
  },
  delete: {
    endpoint: api.endpoints.deleteDraftTour,
    describe: describeDeletion,
    successMessage: 'Draft deleted',
  },
};

export type StatusActionName = keyof typeof STATUS_ACTIONS;
