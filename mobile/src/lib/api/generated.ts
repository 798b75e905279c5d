// Generated from backend/openapi.yaml by `npm run generate:api`. Do not edit.
import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/request-code`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: "POST" }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    declineInvitation: build.mutation<
      DeclineInvitationApiResponse,
      DeclineInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/invitations/${encodeURIComponent(String(queryArg.invitationId))}/decline`,
        method: "POST",
      }),
    }),
    getInvite: build.query<GetInviteApiResponse, GetInviteApiArg>({
      query: (queryArg) => ({
        url: `/invites/${encodeURIComponent(String(queryArg.code))}`,
        params: {
          tourId: queryArg.tourId,
        },
      }),
    }),
    joinGroup: build.mutation<JoinGroupApiResponse, JoinGroupApiArg>({
      query: (queryArg) => ({
        url: `/invites/${encodeURIComponent(String(queryArg.code))}/join`,
        method: "POST",
        params: {
          tourId: queryArg.tourId,
        },
      }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.body,
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    markNotificationRead: build.mutation<
      MarkNotificationReadApiResponse,
      MarkNotificationReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
        method: "POST",
      }),
    }),
    markAllNotificationsRead: build.mutation<
      MarkAllNotificationsReadApiResponse,
      MarkAllNotificationsReadApiArg
    >({
      query: () => ({ url: `/notifications/read-all`, method: "POST" }),
    }),
    getGroup: build.query<GetGroupApiResponse, GetGroupApiArg>({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/group`,
      }),
    }),
    createGroup: build.mutation<CreateGroupApiResponse, CreateGroupApiArg>({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/group`,
        method: "POST",
      }),
    }),
    leaveGroup: build.mutation<LeaveGroupApiResponse, LeaveGroupApiArg>({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/group/leave`,
        method: "POST",
      }),
    }),
    inviteGroupMember: build.mutation<
      InviteGroupMemberApiResponse,
      InviteGroupMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/group/members`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    removeGroupMember: build.mutation<
      RemoveGroupMemberApiResponse,
      RemoveGroupMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/group/members/${encodeURIComponent(String(queryArg.memberId))}`,
        method: "DELETE",
      }),
    }),
    resetInviteCode: build.mutation<
      ResetInviteCodeApiResponse,
      ResetInviteCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/group/reset-code`,
        method: "POST",
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type RequestCodeApiResponse = /** status 200  */ SentCode;
export type RequestCodeApiArg = {
  body: RequestCodeInputRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type VerifyCodeApiResponse = /** status 200  */ Session;
export type VerifyCodeApiArg = {
  body: VerifyCodeInputRequest;
};
export type DeclineInvitationApiResponse = unknown;
export type DeclineInvitationApiArg = {
  invitationId: string;
};
export type GetInviteApiResponse = /** status 200  */ Invite;
export type GetInviteApiArg = {
  code: string;
  /** The tour from which the code was entered. */
  tourId?: string;
};
export type JoinGroupApiResponse = /** status 200  */ Group;
export type JoinGroupApiArg = {
  code: string;
  /** The tour from which the code was entered. */
  tourId?: string;
};
export type GetMeApiResponse = /** status 200  */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200  */ User;
export type UpdateMeApiArg = {
  body: PatchedProfileInputRequest;
};
export type ListNotificationsApiResponse = /** status 200  */ NotificationPage;
export type ListNotificationsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type GetGroupApiResponse = /** status 200  */ Group;
export type GetGroupApiArg = {
  tourId: string;
};
export type CreateGroupApiResponse = /** status 201  */ Group;
export type CreateGroupApiArg = {
  tourId: string;
};
export type LeaveGroupApiResponse = unknown;
export type LeaveGroupApiArg = {
  tourId: string;
};
export type InviteGroupMemberApiResponse = /** status 201  */ Group;
export type InviteGroupMemberApiArg = {
  tourId: string;
  body: InviteMemberInputRequest;
};
export type RemoveGroupMemberApiResponse = /** status 200  */ Group;
export type RemoveGroupMemberApiArg = {
  memberId: string;
  tourId: string;
};
export type ResetInviteCodeApiResponse = /** status 200  */ Group;
export type ResetInviteCodeApiArg = {
  tourId: string;
};
export type SentCode = {
  /** The number in E.164. */
  phone: string;
  resendAfterSeconds: number;
};
export type FieldError = {
  /** Dotted path in the request body, such as `stops.0.date`. */
  field: string;
  message: string;
};
export type ArrangementConflict = {
  id: string;
  message: string;
};
export type ApiError = {
  code: string;
  message: string;
  fieldErrors: FieldError[];
  conflicts?: ArrangementConflict[];
  retryAfterSeconds?: number;
};
export type RequestCodeInputRequest = {
  phone: string;
};
export type Gender = "female" | "male" | "unspecified";
export type Role = "golfer" | "organiser";
export type User = {
  id: string;
  phone: string;
  name: string;
  gender: Gender;
  isClubMember: boolean;
  clubName: string;
  handicap: number | null;
  email: string;
  emergencyContactName: string;
  emergencyContactPhone: string;
  role: Role;
  isProfileComplete: boolean;
  createdAt: string;
};
export type Session = {
  token: string;
  user: User;
};
export type VerifyCodeInputRequest = {
  phone: string;
  code: string;
  /** A retry with the same value and code succeeds again. */
  requestId?: string;
};
export type TourStatus =
  "draft" | "open" | "closed" | "completed" | "cancelled";
export type TourHeading = {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  registrationClosesAt: string;
  status: TourStatus;
};
export type InviteRelation =
  "none" | "invited" | "joined" | "removed" | "inOtherGroup";
export type Invite = {
  code: string;
  tour: TourHeading;
  leaderName: string;
  /** Joined and invited members, the leader included. */
  memberCount: number;
  capacity: number;
  relation: InviteRelation;
};
export type GroupMemberStatus = "invited" | "joined" | "removed";
export type Golfer = {
  id: string;
  name: string;
  clubName: string;
  handicap: number | null;
};
export type RegistrationStatus =
  "draft" | "submitted" | "waitlisted" | "cancelled";
export type RegistrationProgress = {
  status: RegistrationStatus;
  currentStep: number;
};
export type GroupMember = {
  id: string;
  status: GroupMemberStatus;
  /** Null for an invitee. */
  golfer: Golfer | null;
  phone: string;
  isLeader: boolean;
  registration: RegistrationProgress | null;
  createdAt: string;
};
export type Group = {
  id: string;
  tour: TourHeading;
  leaderId: string;
  inviteCode: string;
  inviteUrl: string;
  capacity: number;
  members: GroupMember[];
};
export type PatchedProfileInputRequest = {
  name?: string;
  gender?: Gender;
  isClubMember?: boolean;
  /** Required of a club member, and cleared otherwise. */
  clubName?: string;
  handicap?: number | null;
  email?: string;
  emergencyContactName?: string;
  emergencyContactPhone?: string;
  pushToken?: string;
};
export type NotificationType =
  | "invite"
  | "request"
  | "accepted"
  | "declined"
  | "cancelled"
  | "groupChange"
  | "flightChange"
  | "carChange"
  | "tourChange"
  | "registrationChange"
  | "payment"
  | "announcement"
  | "reminder";
export type NotificationScreen =
  | "tour"
  | "wizard"
  | "summary"
  | "invoice"
  | "group"
  | "invite"
  | "carpool"
  | "flights"
  | "rooms"
  | "organiserRegistration";
export type Notification = {
  id: string;
  type: NotificationType;
  screen: NotificationScreen;
  tourId: string;
  refId: string;
  text: string;
  read: boolean;
  createdAt: string;
};
export type NotificationPage = {
  results: Notification[];
  nextCursor: string | null;
  unreadCount: number;
};
export type InviteMemberInputRequest = {
  phone: string;
};
export const {
  useRequestCodeMutation,
  useSignOutMutation,
  useVerifyCodeMutation,
  useDeclineInvitationMutation,
  useGetInviteQuery,
  useLazyGetInviteQuery,
  useJoinGroupMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateMeMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
  useGetGroupQuery,
  useLazyGetGroupQuery,
  useCreateGroupMutation,
  useLeaveGroupMutation,
  useInviteGroupMemberMutation,
  useRemoveGroupMemberMutation,
  useResetInviteCodeMutation,
} = injectedRtkApi;
export const API_SCHEMA_VERSION = 0x958ca1fe;
