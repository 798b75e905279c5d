import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Screen, Skeleton, SkeletonBlock, SkeletonHeading } from '@/components';
import { NotRegisteredState } from '@/features/tours/NotRegisteredState';
import { useGetSummaryQuery, type Summary } from '@/lib/api/generated';
import { useQueryView } from '@/lib/query/useQueryView';

import { Confirmation } from './Confirmation';
import { STEPS } from './steps/stepRules';
import { Wizard } from './Wizard';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock className="h-1.5" />
    <SkeletonHeading />
    <SkeletonBlock className="h-24" />
    <SkeletonBlock className="h-24" />
    <SkeletonBlock className="h-24" />
  </Skeleton>
);

interface RegistrationFlowProps {
  summary: Summary;
  requestedStep: number | undefined;
  queryBanner: ReactNode;
}

function RegistrationFlow(props: RegistrationFlowProps) {
  const { tour, registration } = props.summary;
  // The confirmation follows the status, so it also shows when the response to Submit was lost.
  const [wasDraft] = useState(registration.status === 'draft');

  if (registration.notesAcceptedAt === null && tour.status === 'open') {
    return <Redirect href={`/tours/${tour.id}/notes`} />;
  }
  if (wasDraft && registration.status !== 'draft') return <Confirmation summary={props.summary} />;
  return <Wizard {...props} />;
}

/** The summary holds the tour, the registration and its arrangements, so one request is enough. */
export function WizardScreen() {
  const { tourId, step } = useLocalSearchParams<{ tourId: string; step?: string }>();
  const notRegisteredState = <NotRegisteredState tourId={tourId} />;
  const view = useQueryView({
    query: useGetSummaryQuery({ tourId }),
    skeleton: SKELETON,
    renderError: (error) => (error.status === 404 ? notRegisteredState : undefined),
  });
  const summary = view.data;

  if (!summary || summary.registration.status === 'cancelled') {
    return <Screen title="Registration">{summary ? notRegisteredState : view.placeholder}</Screen>;
  }
  return (
    <RegistrationFlow
      key={summary.registration.id}
      summary={summary}
      requestedStep={Object.values(STEPS).find((stepNumber) => String(stepNumber) === step)}
      queryBanner={view.banner}
    />
  );
}
