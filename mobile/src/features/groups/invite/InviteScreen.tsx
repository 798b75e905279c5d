import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { CoverScreen, Screen, Skeleton, SkeletonCard, SkeletonRows } from '@/components';
import { useGetInviteQuery } from '@/lib/api/generated';
import { useQueryView } from '@/lib/query/useQueryView';
import { selectUser } from '@/lib/session/sessionSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { deferredInviteCleared, inviteDeferred } from './deferredInviteSlice';
import { InviteAction } from './InviteAction';
import { InviteDetails } from './InviteDetails';
import { FullGroupState, InvalidInviteState } from './InviteRefusalStates';
import { openFirstScreen } from './navigation';

const SKELETON = (
  <Skeleton>
    <SkeletonCard withCover />
    <SkeletonRows rowCount={2} />
  </Skeleton>
);

/** The public screen behind an invite link. */
export function InviteScreen() {
  const { code } = useLocalSearchParams<{ code: string }>();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const canJoin = user?.isProfileComplete === true;

  useEffect(() => {
    dispatch(canJoin ? deferredInviteCleared() : inviteDeferred(code));
  }, [canJoin, code, dispatch]);

  function closeInvite() {
    dispatch(deferredInviteCleared());
    if (router.canGoBack()) router.back();
    else openFirstScreen(user);
  }

  const {
    data: invite,
    placeholder,
    banner,
    onRefresh,
  } = useQueryView({
    query: useGetInviteQuery({ code }),
    skeleton: SKELETON,
    renderError: (error) => {
      if (error.code === 'invite_invalid') return <InvalidInviteState onClose={closeInvite} />;
      if (error.code === 'group_full') return <FullGroupState user={user} onClose={closeInvite} />;
      return undefined;
    },
  });
  const frameProps = { title: 'Invitation', onBack: closeInvite, onRefresh };

  if (!invite) return <Screen {...frameProps}>{placeholder}</Screen>;
  return (
    <CoverScreen
      {...frameProps}
      coverSeed={invite.tour.id}
      banner={banner}
      footer={<InviteAction invite={invite} user={user} />}
    >
      <InviteDetails invite={invite} />
    </CoverScreen>
  );
}
