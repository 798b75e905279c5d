import { Redirect } from 'expo-router';

import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { TourEditorForm } from './TourEditorForm';

/** The only organiser screen that loads nothing, so the server cannot turn a golfer away from it. */
export function NewTourScreen() {
  const { role } = useCurrentUser();
  return role === 'organiser' ? <TourEditorForm /> : <Redirect href="/" />;
}
