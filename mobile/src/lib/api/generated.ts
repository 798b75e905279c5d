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
    acceptCarSeat: build.mutation<
      AcceptCarSeatApiResponse,
      AcceptCarSeatApiArg
    >({
      query: (queryArg) => ({
        url: `/car-seats/${encodeURIComponent(String(queryArg.requestId))}/accept`,
        method: "POST",
      }),
    }),
    cancelCarSeat: build.mutation<
      CancelCarSeatApiResponse,
      CancelCarSeatApiArg
    >({
      query: (queryArg) => ({
        url: `/car-seats/${encodeURIComponent(String(queryArg.requestId))}/cancel`,
        method: "POST",
      }),
    }),
    declineCarSeat: build.mutation<
      DeclineCarSeatApiResponse,
      DeclineCarSeatApiArg
    >({
      query: (queryArg) => ({
        url: `/car-seats/${encodeURIComponent(String(queryArg.requestId))}/decline`,
        method: "POST",
      }),
    }),
    updateCar: build.mutation<UpdateCarApiResponse, UpdateCarApiArg>({
      query: (queryArg) => ({
        url: `/cars/${encodeURIComponent(String(queryArg.carId))}`,
        method: "PATCH",
        body: queryArg.body,
      }),
    }),
    cancelCar: build.mutation<CancelCarApiResponse, CancelCarApiArg>({
      query: (queryArg) => ({
        url: `/cars/${encodeURIComponent(String(queryArg.carId))}/cancel`,
        method: "POST",
      }),
    }),
    createCarSeat: build.mutation<
      CreateCarSeatApiResponse,
      CreateCarSeatApiArg
    >({
      query: (queryArg) => ({
        url: `/cars/${encodeURIComponent(String(queryArg.carId))}/seats`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    acceptFlightMember: build.mutation<
      AcceptFlightMemberApiResponse,
      AcceptFlightMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/flight-members/${encodeURIComponent(String(queryArg.requestId))}/accept`,
        method: "POST",
      }),
    }),
    cancelFlightMember: build.mutation<
      CancelFlightMemberApiResponse,
      CancelFlightMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/flight-members/${encodeURIComponent(String(queryArg.requestId))}/cancel`,
        method: "POST",
      }),
    }),
    declineFlightMember: build.mutation<
      DeclineFlightMemberApiResponse,
      DeclineFlightMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/flight-members/${encodeURIComponent(String(queryArg.requestId))}/decline`,
        method: "POST",
      }),
    }),
    createFlightMember: build.mutation<
      CreateFlightMemberApiResponse,
      CreateFlightMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/flights/${encodeURIComponent(String(queryArg.flightId))}/members`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
      query: () => ({ url: `/home` }),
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
    deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
      query: () => ({ url: `/me`, method: "DELETE" }),
    }),
    getMyTours: build.query<GetMyToursApiResponse, GetMyToursApiArg>({
      query: () => ({ url: `/me/tours` }),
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
    voidPayment: build.mutation<VoidPaymentApiResponse, VoidPaymentApiArg>({
      query: (queryArg) => ({
        url: `/organiser/payments/${encodeURIComponent(String(queryArg.paymentId))}/void`,
        method: "POST",
      }),
    }),
    getOrganiserRegistration: build.query<
      GetOrganiserRegistrationApiResponse,
      GetOrganiserRegistrationApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/registrations/${encodeURIComponent(String(queryArg.registrationId))}`,
      }),
    }),
    listOrganiserTours: build.query<
      ListOrganiserToursApiResponse,
      ListOrganiserToursApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours`,
        params: {
          page: queryArg.page,
        },
      }),
    }),
    createTour: build.mutation<CreateTourApiResponse, CreateTourApiArg>({
      query: (queryArg) => ({
        url: `/organiser/tours`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getOrganiserTour: build.query<
      GetOrganiserTourApiResponse,
      GetOrganiserTourApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}`,
      }),
    }),
    updateTour: build.mutation<UpdateTourApiResponse, UpdateTourApiArg>({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}`,
        method: "PATCH",
        body: queryArg.body,
      }),
    }),
    deleteDraftTour: build.mutation<
      DeleteDraftTourApiResponse,
      DeleteDraftTourApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}`,
        method: "DELETE",
      }),
    }),
    listOrganiserAnnouncements: build.query<
      ListOrganiserAnnouncementsApiResponse,
      ListOrganiserAnnouncementsApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/announcements`,
        params: {
          page: queryArg.page,
        },
      }),
    }),
    sendAnnouncement: build.mutation<
      SendAnnouncementApiResponse,
      SendAnnouncementApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/announcements`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    assignGolferCar: build.mutation<
      AssignGolferCarApiResponse,
      AssignGolferCarApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/assign-car`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    assignGolferRoom: build.mutation<
      AssignGolferRoomApiResponse,
      AssignGolferRoomApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/assign-room`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    cancelTour: build.mutation<CancelTourApiResponse, CancelTourApiArg>({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/cancel`,
        method: "POST",
      }),
    }),
    closeTour: build.mutation<CloseTourApiResponse, CloseTourApiArg>({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/close`,
        method: "POST",
      }),
    }),
    getOrganiserDashboard: build.query<
      GetOrganiserDashboardApiResponse,
      GetOrganiserDashboardApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/dashboard`,
      }),
    }),
    applyDraw: build.mutation<ApplyDrawApiResponse, ApplyDrawApiArg>({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/draw`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getOrganiserDrawPreview: build.query<
      GetOrganiserDrawPreviewApiResponse,
      GetOrganiserDrawPreviewApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/draw/preview`,
        params: {
          seed: queryArg.seed,
        },
      }),
    }),
    duplicateTour: build.mutation<
      DuplicateTourApiResponse,
      DuplicateTourApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/duplicate`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    addGolfer: build.mutation<AddGolferApiResponse, AddGolferApiArg>({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/golfers`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    listGolferCars: build.query<
      ListGolferCarsApiResponse,
      ListGolferCarsApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/golfers/${encodeURIComponent(String(queryArg.userId))}/cars`,
        params: {
          limit: queryArg.limit,
          offset: queryArg.offset,
          search: queryArg.search,
        },
      }),
    }),
    getGolferRegistration: build.query<
      GetGolferRegistrationApiResponse,
      GetGolferRegistrationApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/golfers/${encodeURIComponent(String(queryArg.userId))}/registration`,
      }),
    }),
    updateGolferRegistration: build.mutation<
      UpdateGolferRegistrationApiResponse,
      UpdateGolferRegistrationApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/golfers/${encodeURIComponent(String(queryArg.userId))}/registration`,
        method: "PATCH",
        body: queryArg.body,
      }),
    }),
    cancelGolferRegistration: build.mutation<
      CancelGolferRegistrationApiResponse,
      CancelGolferRegistrationApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/golfers/${encodeURIComponent(String(queryArg.userId))}/registration/cancel`,
        method: "POST",
      }),
    }),
    promoteGolferRegistration: build.mutation<
      PromoteGolferRegistrationApiResponse,
      PromoteGolferRegistrationApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/golfers/${encodeURIComponent(String(queryArg.userId))}/registration/promote`,
        method: "POST",
      }),
    }),
    submitGolferRegistration: build.mutation<
      SubmitGolferRegistrationApiResponse,
      SubmitGolferRegistrationApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/golfers/${encodeURIComponent(String(queryArg.userId))}/registration/submit`,
        method: "POST",
      }),
    }),
    listGolferRoomMates: build.query<
      ListGolferRoomMatesApiResponse,
      ListGolferRoomMatesApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/golfers/${encodeURIComponent(String(queryArg.userId))}/room-mates`,
        params: {
          limit: queryArg.limit,
          offset: queryArg.offset,
          search: queryArg.search,
        },
      }),
    }),
    previewTourEdit: build.mutation<
      PreviewTourEditApiResponse,
      PreviewTourEditApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/impact`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getOrganiserLedger: build.query<
      GetOrganiserLedgerApiResponse,
      GetOrganiserLedgerApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/payments`,
        params: {
          page: queryArg.page,
          userId: queryArg.userId,
        },
      }),
    }),
    recordPayment: build.mutation<
      RecordPaymentApiResponse,
      RecordPaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/payments`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    publishTour: build.mutation<PublishTourApiResponse, PublishTourApiArg>({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/publish`,
        method: "POST",
      }),
    }),
    listOrganiserRegistrations: build.query<
      ListOrganiserRegistrationsApiResponse,
      ListOrganiserRegistrationsApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/registrations`,
        params: {
          filter: queryArg.filter,
          page: queryArg.page,
          search: queryArg.search,
        },
      }),
    }),
    exportOrganiserCsv: build.query<
      ExportOrganiserCsvApiResponse,
      ExportOrganiserCsvApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/registrations.csv`,
      }),
    }),
    exportOrganiserXlsx: build.query<
      ExportOrganiserXlsxApiResponse,
      ExportOrganiserXlsxApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/registrations.xlsx`,
      }),
    }),
    reopenTour: build.mutation<ReopenTourApiResponse, ReopenTourApiArg>({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/reopen`,
        method: "POST",
      }),
    }),
    getOrganiserSupplierLists: build.query<
      GetOrganiserSupplierListsApiResponse,
      GetOrganiserSupplierListsApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/supplier-lists`,
      }),
    }),
    getOrganiserTeeSheets: build.query<
      GetOrganiserTeeSheetsApiResponse,
      GetOrganiserTeeSheetsApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/tee-sheets`,
      }),
    }),
    moveFlight: build.mutation<MoveFlightApiResponse, MoveFlightApiArg>({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/tee-sheets/${encodeURIComponent(String(queryArg.stopId))}/flight-moves`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    moveGolfers: build.mutation<MoveGolfersApiResponse, MoveGolfersApiArg>({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/tee-sheets/${encodeURIComponent(String(queryArg.stopId))}/golfer-moves`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    setTeeTimes: build.mutation<SetTeeTimesApiResponse, SetTeeTimesApiArg>({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/tee-sheets/${encodeURIComponent(String(queryArg.stopId))}/times`,
        method: "PUT",
        body: queryArg.body,
      }),
    }),
    publishTeeSheets: build.mutation<
      PublishTeeSheetsApiResponse,
      PublishTeeSheetsApiArg
    >({
      query: (queryArg) => ({
        url: `/organiser/tours/${encodeURIComponent(String(queryArg.tourId))}/tee-sheets/publish`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    acceptRoomShare: build.mutation<
      AcceptRoomShareApiResponse,
      AcceptRoomShareApiArg
    >({
      query: (queryArg) => ({
        url: `/room-shares/${encodeURIComponent(String(queryArg.requestId))}/accept`,
        method: "POST",
      }),
    }),
    cancelRoomShare: build.mutation<
      CancelRoomShareApiResponse,
      CancelRoomShareApiArg
    >({
      query: (queryArg) => ({
        url: `/room-shares/${encodeURIComponent(String(queryArg.requestId))}/cancel`,
        method: "POST",
      }),
    }),
    declineRoomShare: build.mutation<
      DeclineRoomShareApiResponse,
      DeclineRoomShareApiArg
    >({
      query: (queryArg) => ({
        url: `/room-shares/${encodeURIComponent(String(queryArg.requestId))}/decline`,
        method: "POST",
      }),
    }),
    listTours: build.query<ListToursApiResponse, ListToursApiArg>({
      query: (queryArg) => ({
        url: `/tours`,
        params: {
          limit: queryArg.limit,
          offset: queryArg.offset,
        },
      }),
    }),
    getTour: build.query<GetTourApiResponse, GetTourApiArg>({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}`,
      }),
    }),
    getCarpoolBoard: build.query<
      GetCarpoolBoardApiResponse,
      GetCarpoolBoardApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/cars`,
        params: {
          limit: queryArg.limit,
          offset: queryArg.offset,
          search: queryArg.search,
        },
      }),
    }),
    createCar: build.mutation<CreateCarApiResponse, CreateCarApiArg>({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/cars`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getCarQuote: build.query<GetCarQuoteApiResponse, GetCarQuoteApiArg>({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/cars/quote`,
        params: {
          seatsTotal: queryArg.seatsTotal,
          totalCost: queryArg.totalCost,
        },
      }),
    }),
    getFlightBoard: build.query<
      GetFlightBoardApiResponse,
      GetFlightBoardApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/flights`,
        params: {
          limit: queryArg.limit,
          offset: queryArg.offset,
          search: queryArg.search,
          stopId: queryArg.stopId,
        },
      }),
    }),
    createFlight: build.mutation<CreateFlightApiResponse, CreateFlightApiArg>({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/flights`,
        method: "POST",
        body: queryArg.body,
      }),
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
    assignGroupCar: build.mutation<
      AssignGroupCarApiResponse,
      AssignGroupCarApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/group/assign-car`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    assignGroupFlights: build.mutation<
      AssignGroupFlightsApiResponse,
      AssignGroupFlightsApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/group/assign-flights`,
        method: "POST",
      }),
    }),
    assignGroupRoom: build.mutation<
      AssignGroupRoomApiResponse,
      AssignGroupRoomApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/group/assign-room`,
        method: "POST",
        body: queryArg.body,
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
    getGroupTravel: build.query<
      GetGroupTravelApiResponse,
      GetGroupTravelApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/group/travel`,
      }),
    }),
    getInvoice: build.query<GetInvoiceApiResponse, GetInvoiceApiArg>({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/invoice`,
      }),
    }),
    getRegistration: build.query<
      GetRegistrationApiResponse,
      GetRegistrationApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/registration`,
      }),
    }),
    startRegistration: build.mutation<
      StartRegistrationApiResponse,
      StartRegistrationApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/registration`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    updateRegistration: build.mutation<
      UpdateRegistrationApiResponse,
      UpdateRegistrationApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/registration`,
        method: "PATCH",
        body: queryArg.body,
        params: {
          sequenceNumber: queryArg.sequenceNumber,
        },
      }),
    }),
    cancelRegistration: build.mutation<
      CancelRegistrationApiResponse,
      CancelRegistrationApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/registration/cancel`,
        method: "POST",
      }),
    }),
    submitRegistration: build.mutation<
      SubmitRegistrationApiResponse,
      SubmitRegistrationApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/registration/submit`,
        method: "POST",
      }),
    }),
    getRoomBoard: build.query<GetRoomBoardApiResponse, GetRoomBoardApiArg>({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/room-shares`,
        params: {
          limit: queryArg.limit,
          offset: queryArg.offset,
          search: queryArg.search,
        },
      }),
    }),
    createRoomShare: build.mutation<
      CreateRoomShareApiResponse,
      CreateRoomShareApiArg
    >({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/room-shares`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getSummary: build.query<GetSummaryApiResponse, GetSummaryApiArg>({
      query: (queryArg) => ({
        url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/summary`,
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
export type AcceptCarSeatApiResponse = /** status 200  */ CarSeat;
export type AcceptCarSeatApiArg = {
  requestId: string;
};
export type CancelCarSeatApiResponse = /** status 200  */ CarSeat;
export type CancelCarSeatApiArg = {
  requestId: string;
};
export type DeclineCarSeatApiResponse = /** status 200  */ CarSeat;
export type DeclineCarSeatApiArg = {
  requestId: string;
};
export type UpdateCarApiResponse = /** status 200  */ Car;
export type UpdateCarApiArg = {
  carId: string;
  body: PatchedCarInputRequest;
};
export type CancelCarApiResponse = unknown;
export type CancelCarApiArg = {
  carId: string;
};
export type CreateCarSeatApiResponse = /** status 201  */ CarSeat;
export type CreateCarSeatApiArg = {
  carId: string;
  body: OfferInputRequest;
};
export type AcceptFlightMemberApiResponse = /** status 200  */ FlightMember;
export type AcceptFlightMemberApiArg = {
  requestId: string;
};
export type CancelFlightMemberApiResponse = /** status 200  */ FlightMember;
export type CancelFlightMemberApiArg = {
  requestId: string;
};
export type DeclineFlightMemberApiResponse = /** status 200  */ FlightMember;
export type DeclineFlightMemberApiArg = {
  requestId: string;
};
export type CreateFlightMemberApiResponse = /** status 201  */ FlightMember;
export type CreateFlightMemberApiArg = {
  flightId: string;
  body: OfferInputRequest;
};
export type GetHomeApiResponse = /** status 200  */ Home;
export type GetHomeApiArg = void;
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
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type GetMyToursApiResponse = /** status 200  */ MyTours;
export type GetMyToursApiArg = void;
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
export type VoidPaymentApiResponse = /** status 200  */ Payment;
export type VoidPaymentApiArg = {
  paymentId: string;
};
export type GetOrganiserRegistrationApiResponse =
  /** status 200  */ OrganiserRegistration;
export type GetOrganiserRegistrationApiArg = {
  registrationId: string;
};
export type ListOrganiserToursApiResponse =
  /** status 200  */ OrganiserTourPage;
export type ListOrganiserToursApiArg = {
  page?: number;
};
export type CreateTourApiResponse = /** status 201  */ OrganiserTour;
export type CreateTourApiArg = {
  body: TourInputRequest;
};
export type GetOrganiserTourApiResponse = /** status 200  */ OrganiserTour;
export type GetOrganiserTourApiArg = {
  tourId: string;
};
export type UpdateTourApiResponse = /** status 200  */ OrganiserTour;
export type UpdateTourApiArg = {
  tourId: string;
  body: PatchedTourEditInputRequest;
};
export type DeleteDraftTourApiResponse = unknown;
export type DeleteDraftTourApiArg = {
  tourId: string;
};
export type ListOrganiserAnnouncementsApiResponse =
  /** status 200  */ AnnouncementPage;
export type ListOrganiserAnnouncementsApiArg = {
  page?: number;
  tourId: string;
};
export type SendAnnouncementApiResponse = /** status 201  */ Announcement;
export type SendAnnouncementApiArg = {
  tourId: string;
  body: AnnouncementInputRequest;
};
export type AssignGolferCarApiResponse = unknown;
export type AssignGolferCarApiArg = {
  tourId: string;
  body: CarAssignmentRequest;
};
export type AssignGolferRoomApiResponse = unknown;
export type AssignGolferRoomApiArg = {
  tourId: string;
  body: RoomAssignmentRequest;
};
export type CancelTourApiResponse = /** status 200  */ OrganiserTour;
export type CancelTourApiArg = {
  tourId: string;
};
export type CloseTourApiResponse = /** status 200  */ OrganiserTour;
export type CloseTourApiArg = {
  tourId: string;
};
export type GetOrganiserDashboardApiResponse = /** status 200  */ Dashboard;
export type GetOrganiserDashboardApiArg = {
  tourId: string;
};
export type ApplyDrawApiResponse = /** status 200  */ TourTeeSheets;
export type ApplyDrawApiArg = {
  tourId: string;
  body: DrawInputRequest;
};
export type GetOrganiserDrawPreviewApiResponse = /** status 200  */ DrawPreview;
export type GetOrganiserDrawPreviewApiArg = {
  seed: number;
  tourId: string;
};
export type DuplicateTourApiResponse = /** status 201  */ OrganiserTour;
export type DuplicateTourApiArg = {
  tourId: string;
  body: TourCopyInputRequest;
};
export type AddGolferApiResponse = /** status 201  */ Registration;
export type AddGolferApiArg = {
  tourId: string;
  body: GolferInputRequest;
};
export type ListGolferCarsApiResponse = /** status 200  */ OptionPage;
export type ListGolferCarsApiArg = {
  limit?: number;
  offset?: number;
  /** Part of a golfer's name. */
  search?: string;
  tourId: string;
  userId: string;
};
export type GetGolferRegistrationApiResponse =
  /** status 200  */ GolferRegistration;
export type GetGolferRegistrationApiArg = {
  tourId: string;
  userId: string;
};
export type UpdateGolferRegistrationApiResponse =
  /** status 200  */ Registration;
export type UpdateGolferRegistrationApiArg = {
  tourId: string;
  userId: string;
  body: PatchedRegistrationChangeRequest;
};
export type CancelGolferRegistrationApiResponse =
  /** status 200  */ Registration;
export type CancelGolferRegistrationApiArg = {
  tourId: string;
  userId: string;
};
export type PromoteGolferRegistrationApiResponse =
  /** status 200  */ Registration;
export type PromoteGolferRegistrationApiArg = {
  tourId: string;
  userId: string;
};
export type SubmitGolferRegistrationApiResponse =
  /** status 200  */ Registration;
export type SubmitGolferRegistrationApiArg = {
  tourId: string;
  userId: string;
};
export type ListGolferRoomMatesApiResponse = /** status 200  */ OptionPage;
export type ListGolferRoomMatesApiArg = {
  limit?: number;
  offset?: number;
  /** Part of a golfer's name. */
  search?: string;
  tourId: string;
  userId: string;
};
export type PreviewTourEditApiResponse = /** status 200  */ TourEditImpact;
export type PreviewTourEditApiArg = {
  tourId: string;
  body: TourEditInputRequest;
};
export type GetOrganiserLedgerApiResponse = /** status 200  */ Ledger;
export type GetOrganiserLedgerApiArg = {
  page?: number;
  tourId: string;
  userId?: string;
};
export type RecordPaymentApiResponse = /** status 201  */ Payment;
export type RecordPaymentApiArg = {
  tourId: string;
  body: PaymentInputRequest;
};
export type PublishTourApiResponse = /** status 200  */ OrganiserTour;
export type PublishTourApiArg = {
  tourId: string;
};
export type ListOrganiserRegistrationsApiResponse =
  /** status 200  */ RegistrationPage;
export type ListOrganiserRegistrationsApiArg = {
  /** The default is all that are not cancelled. */
  filter?:
    | "submitted"
    | "draft"
    | "waitlisted"
    | "cancelled"
    | "needsSeat"
    | "needsRoomMate"
    | "needsFlight"
    | "unpaid"
    | "refundDue";
  page?: number;
  /** Words of a name, or part of a phone. */
  search?: string;
  tourId: string;
};
export type ExportOrganiserCsvApiResponse = /** status 200  */ Blob;
export type ExportOrganiserCsvApiArg = {
  tourId: string;
};
export type ExportOrganiserXlsxApiResponse = /** status 200  */ Blob;
export type ExportOrganiserXlsxApiArg = {
  tourId: string;
};
export type ReopenTourApiResponse = /** status 200  */ OrganiserTour;
export type ReopenTourApiArg = {
  tourId: string;
};
export type GetOrganiserSupplierListsApiResponse =
  /** status 200  */ SupplierLists;
export type GetOrganiserSupplierListsApiArg = {
  tourId: string;
};
export type GetOrganiserTeeSheetsApiResponse = /** status 200  */ TourTeeSheets;
export type GetOrganiserTeeSheetsApiArg = {
  tourId: string;
};
export type MoveFlightApiResponse = /** status 200  */ TourTeeSheets;
export type MoveFlightApiArg = {
  stopId: string;
  tourId: string;
  body: TeeSlotInputRequest;
};
export type MoveGolfersApiResponse = /** status 200  */ TourTeeSheets;
export type MoveGolfersApiArg = {
  stopId: string;
  tourId: string;
  body: GolferMovesInputRequest;
};
export type SetTeeTimesApiResponse = /** status 200  */ TourTeeSheets;
export type SetTeeTimesApiArg = {
  stopId: string;
  tourId: string;
  body: TeeTimesInputRequest;
};
export type PublishTeeSheetsApiResponse = /** status 200  */ TourTeeSheets;
export type PublishTeeSheetsApiArg = {
  tourId: string;
  body: TeeSheetPublicationInputRequest;
};
export type AcceptRoomShareApiResponse = /** status 200  */ RoomShare;
export type AcceptRoomShareApiArg = {
  requestId: string;
};
export type CancelRoomShareApiResponse = /** status 200  */ RoomShare;
export type CancelRoomShareApiArg = {
  requestId: string;
};
export type DeclineRoomShareApiResponse = /** status 200  */ RoomShare;
export type DeclineRoomShareApiArg = {
  requestId: string;
};
export type ListToursApiResponse = /** status 200  */ TourPage;
export type ListToursApiArg = {
  limit?: number;
  offset?: number;
};
export type GetTourApiResponse = /** status 200  */ TourDetails;
export type GetTourApiArg = {
  tourId: string;
};
export type GetCarpoolBoardApiResponse = /** status 200  */ CarpoolBoard;
export type GetCarpoolBoardApiArg = {
  limit?: number;
  offset?: number;
  /** Part of a golfer's name. */
  search?: string;
  tourId: string;
};
export type CreateCarApiResponse = /** status 201  */ Car;
export type CreateCarApiArg = {
  tourId: string;
  body: CarInputRequest;
};
export type GetCarQuoteApiResponse = /** status 200  */ CarQuote;
export type GetCarQuoteApiArg = {
  /** Passenger seats, without the driver's. */
  seatsTotal: number;
  totalCost: number;
  tourId: string;
};
export type GetFlightBoardApiResponse = /** status 200  */ FlightBoard;
export type GetFlightBoardApiArg = {
  limit?: number;
  offset?: number;
  /** Part of a golfer's name. */
  search?: string;
  stopId?: string;
  tourId: string;
};
export type CreateFlightApiResponse = /** status 201  */ Flight;
export type CreateFlightApiArg = {
  tourId: string;
  body: FlightInputRequest;
};
export type GetGroupApiResponse = /** status 200  */ Group;
export type GetGroupApiArg = {
  tourId: string;
};
export type CreateGroupApiResponse = /** status 201  */ Group;
export type CreateGroupApiArg = {
  tourId: string;
};
export type AssignGroupCarApiResponse = unknown;
export type AssignGroupCarApiArg = {
  tourId: string;
  body: CarAssignmentRequest;
};
export type AssignGroupFlightsApiResponse =
  /** status 200  */ GroupFlightResult;
export type AssignGroupFlightsApiArg = {
  tourId: string;
};
export type AssignGroupRoomApiResponse = unknown;
export type AssignGroupRoomApiArg = {
  tourId: string;
  body: RoomAssignmentRequest;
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
export type GetGroupTravelApiResponse = /** status 200  */ GroupTravel;
export type GetGroupTravelApiArg = {
  tourId: string;
};
export type GetInvoiceApiResponse = /** status 200  */ Invoice;
export type GetInvoiceApiArg = {
  tourId: string;
};
export type GetRegistrationApiResponse = /** status 200  */ Registration;
export type GetRegistrationApiArg = {
  tourId: string;
};
export type StartRegistrationApiResponse = /** status 201  */ Registration;
export type StartRegistrationApiArg = {
  tourId: string;
  body: NotesAcceptanceRequest;
};
export type UpdateRegistrationApiResponse = /** status 200  */ Registration;
export type UpdateRegistrationApiArg = {
  /** Increases with each request of a session. A request below a saved one is refused. */
  sequenceNumber?: number;
  tourId: string;
  body: PatchedRegistrationChangeRequest;
};
export type CancelRegistrationApiResponse = /** status 200  */ Registration;
export type CancelRegistrationApiArg = {
  tourId: string;
};
export type SubmitRegistrationApiResponse = /** status 200  */ Registration;
export type SubmitRegistrationApiArg = {
  tourId: string;
};
export type GetRoomBoardApiResponse = /** status 200  */ RoomBoard;
export type GetRoomBoardApiArg = {
  limit?: number;
  offset?: number;
  /** Part of a golfer's name. */
  search?: string;
  tourId: string;
};
export type CreateRoomShareApiResponse = /** status 201  */ RoomShare;
export type CreateRoomShareApiArg = {
  tourId: string;
  body: RoomShareInputRequest;
};
export type GetSummaryApiResponse = /** status 200  */ Summary;
export type GetSummaryApiArg = {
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
export type RequestStatus = "requested" | "accepted" | "declined" | "cancelled";
export type CarSeat = {
  id: string;
  carId: string;
  userId: string;
  status: RequestStatus;
};
export type Car = {
  id: string;
  driverId: string;
  seatsTotal: number;
  totalCost: number;
  departureCity: string;
  note: string;
};
export type PatchedCarInputRequest = {
  /** Passenger seats, without the driver's. */
  seatsTotal?: number;
  totalCost?: number;
  departureCity?: string;
  note?: string;
};
export type OfferInputRequest = {
  /** The golfer to invite. Without it, the caller asks. */
  userId?: string;
};
export type FlightMember = {
  id: string;
  flightId: string;
  userId: string;
  status: RequestStatus;
};
export type TourStatus =
  "draft" | "open" | "closed" | "completed" | "cancelled";
export type RegistrationStatus =
  "draft" | "submitted" | "waitlisted" | "cancelled";
export type RegistrationState = {
  status: RegistrationStatus;
  currentStep: number;
  /** Null until a golfer whom an organiser registered has read the notes. */
  notesAcceptedAt: string | null;
};
export type TourCard = {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  registrationClosesAt: string;
  status: TourStatus;
  cities: string[];
  placesLeft: number | null;
  registration: RegistrationState | null;
};
export type TourHeading = {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  registrationClosesAt: string;
  status: TourStatus;
};
export type PendingInvitation = {
  id: string;
  code: string;
  tour: TourHeading;
  leaderName: string;
};
export type OptionKind =
  "car" | "seatSeeker" | "flight" | "flightSeeker" | "roomMate";
export type Golfer = {
  id: string;
  name: string;
  clubName: string;
  handicap: number | null;
};
export type StopHeading = {
  id: string;
  courseName: string;
  date: string;
};
export type Player = {
  golfer: Golfer;
  holes: number;
};
export type BillEffect = {
  currentAmount: number;
  newAmount: number;
};
export type MatchOption = {
  id: string;
  kind: OptionKind;
  /** The driver, the flight's creator, or the golfer on offer. */
  golfer: Golfer;
  reason: string;
  carId: string | null;
  flightId: string | null;
  stop: StopHeading | null;
  openSpotCount: number | null;
  note: string;
  players: Player[];
  /** Null for flights, which cost nothing. */
  billEffect: BillEffect | null;
};
export type TourSuggestions = {
  tourId: string;
  tourTitle: string;
  options: MatchOption[];
};
export type MatchType = "carpool" | "flights" | "rooms";
export type RequestReference = {
  tourId: string;
  matchType: MatchType;
};
export type Home = {
  user: User;
  /** Upcoming and running tours, earliest first. */
  tours: TourCard[];
  invitations: PendingInvitation[];
  suggestions: TourSuggestions[];
  /** One per request that awaits an answer. */
  pendingRequests: RequestReference[];
  pendingRequestCount: number;
  unreadNotificationCount: number;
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
export type MyTours = {
  drafts: TourCard[];
  upcoming: TourCard[];
  past: TourCard[];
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
export type PaymentKind = "payment" | "refund";
export type PaymentMethod = "bank" | "cash" | "jazzCash" | "easypaisa";
export type Payment = {
  id: string;
  kind: PaymentKind;
  amount: number;
  date: string;
  method: PaymentMethod;
  reference: string;
  voidedAt: string | null;
  userId: string;
  golferName: string;
  golferPhone: string;
  recordedByName: string;
  voidedByName: string | null;
  createdAt: string;
};
export type TransportMode = "ownCar" | "needSeat" | "organiser";
export type RoomType = "single" | "shared";
export type Holes = 9 | 18;
export type Equipment = "none" | "trolley" | "cart";
export type RosterChoice = {
  stopId: string;
  holes: Holes;
  caddyCategoryId: string | null;
  equipment: Equipment;
  instructions: string;
  courseName: string;
  date: string;
  caddyName: string | null;
};
export type InvoiceLineKind = "stop" | "room" | "transport";
export type InvoiceItem = {
  name: string;
  amount: number;
};
export type InvoiceLine = {
  kind: InvoiceLineKind;
  title: string;
  amount: number;
  note: string;
  stopId: string | null;
  items: InvoiceItem[];
};
export type InvoicePayment = {
  id: string;
  kind: PaymentKind;
  amount: number;
  date: string;
  method: PaymentMethod;
  reference: string;
  voidedAt: string | null;
};
export type Invoice = {
  tourTitle: string;
  /** Empty once the registration or tour is cancelled. */
  lines: InvoiceLine[];
  totalAmount: number;
  /** The part of the total that goes to the organiser. */
  organiserAmount: number;
  carpoolAmount: number;
  /** Who receives `carpoolAmount`. Null for the driver. */
  carpoolDriverName: string | null;
  /** False for a draft, a waitlisted or a cancelled golfer. */
  isPayable: boolean;
  paidAmount: number;
  /** Due to the organiser. Negative when a refund is due. */
  balanceAmount: number;
  payments: InvoicePayment[];
  paymentInstructions: string;
};
export type RosterGroup = {
  id: string;
  leader: Golfer;
  members: Golfer[];
};
export type RosterCar = {
  id: string;
  driver: Golfer;
  passengers: Golfer[];
};
export type RosterFlight = {
  stopId: string;
  teeTime: string | null;
  members: Golfer[];
};
export type OrganiserRegistration = {
  id: string;
  status: RegistrationStatus;
  currentStep: number;
  departureCity: string;
  transportMode: TransportMode | null;
  roomType: RoomType | null;
  waitlistPosition: number | null;
  tour: TourHeading;
  user: User;
  submittedAt: string | null;
  notesAcceptedAt: string | null;
  stopChoices: RosterChoice[];
  invoice: Invoice;
  group: RosterGroup | null;
  car: RosterCar | null;
  roomMate: Golfer | null;
  flights: RosterFlight[];
};
export type OrganiserTourCard = {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  registrationClosesAt: string;
  status: TourStatus;
  submittedCount: number;
  waitlistedCount: number;
  draftCount: number;
  capacity: number | null;
  cities: string[];
};
export type OrganiserTourPage = {
  /** Null on the last page. */
  nextPage: number | null;
  results: OrganiserTourCard[];
};
export type Stop = {
  id: string;
  order: number;
  courseName: string;
  city: string;
  date: string;
  fee9: number;
  fee18: number;
  cartFee: number;
  lunchIncluded: boolean;
  lunchNote: string;
  hotelName: string;
};
export type CaddyCategory = {
  id: string;
  name: string;
  caddyName: string;
  feePerRound: number;
};
export type OrganiserTour = {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  registrationClosesAt: string;
  status: TourStatus;
  description: string;
  importantNotes: string;
  contactPhone: string;
  capacity: number | null;
  singleRoomFee: number;
  sharedRoomFee: number;
  accommodationNote: string;
  organiserTransportFee: number;
  transportNote: string;
  paymentInstructions: string;
  stops: Stop[];
  caddyCategories: CaddyCategory[];
  submittedCount: number;
  waitlistedCount: number;
  draftCount: number;
  version: number;
  placesLeft: number | null;
  startingAmount: number;
};
export type StopInputRequest = {
  /** An existing stop, or a client-made id for a new one. */
  id?: string;
  courseName: string;
  city: string;
  date: string;
  fee9: number;
  fee18: number;
  cartFee?: number;
  lunchIncluded?: boolean;
  lunchNote?: string;
  hotelName?: string;
};
export type CaddyCategoryInputRequest = {
  id?: string;
  name: string;
  feePerRound: number;
};
export type TourInputRequest = {
  description?: string;
  importantNotes?: string;
  contactPhone?: string;
  capacity?: number | null;
  singleRoomFee?: number;
  sharedRoomFee?: number;
  accommodationNote?: string;
  organiserTransportFee?: number;
  transportNote?: string;
  paymentInstructions?: string;
  /** The whole list, in order. A stop that is left out is removed. */
  stops?: StopInputRequest[];
  /** The whole list, in order. A category that is left out is removed. */
  caddyCategories?: CaddyCategoryInputRequest[];
  /** Client-made, so that a retry creates one tour. */
  id?: string;
  title: string;
  startDate: string;
  endDate: string;
  registrationClosesAt: string;
};
export type PatchedTourEditInputRequest = {
  description?: string;
  importantNotes?: string;
  contactPhone?: string;
  capacity?: number | null;
  singleRoomFee?: number;
  sharedRoomFee?: number;
  accommodationNote?: string;
  organiserTransportFee?: number;
  transportNote?: string;
  paymentInstructions?: string;
  /** The whole list, in order. A stop that is left out is removed. */
  stops?: StopInputRequest[];
  /** The whole list, in order. A category that is left out is removed. */
  caddyCategories?: CaddyCategoryInputRequest[];
  /** Required: the version of the tour that was edited. */
  version?: number;
  title?: string;
  startDate?: string;
  endDate?: string;
  registrationClosesAt?: string;
};
export type Announcement = {
  id: string;
  text: string;
  createdAt: string;
  authorName: string;
};
export type AnnouncementPage = {
  /** Null on the last page. */
  nextPage: number | null;
  tour: TourHeading;
  /** The registered and waitlisted golfers. */
  recipientCount: number;
  /** Newest first. */
  results: Announcement[];
};
export type AnnouncementInputRequest = {
  /** Made by the client, so that a retry sends one message. */
  id: string;
  text: string;
};
export type CarAssignmentRequest = {
  userId: string;
  /** Null takes the golfer out of their seat. */
  carId: string | null;
};
export type RoomAssignmentRequest = {
  userId: string;
  /** Null ends the golfer's share. */
  partnerId: string | null;
};
export type RegistrationCounts = {
  submitted: number;
  draft: number;
  waitlisted: number;
  cancelled: number;
};
export type ItemCount = {
  name: string;
  count: number;
};
export type CourseOrder = {
  stop: Stop;
  golferCount: number;
  counts: ItemCount[];
};
export type Dashboard = {
  counts: RegistrationCounts;
  placesLeft: number | null;
  needsSeatCount: number;
  needsRoomMateCount: number;
  needsFlightCount: number;
  unpaidCount: number;
  refundDueCount: number;
  paidAmount: number;
  unpaidAmount: number;
  refundDueAmount: number;
  courseOrders: CourseOrder[];
};
export type TeeSheetPlayer = {
  userId: string;
  name: string;
  handicap: number | null;
  holes: Holes;
  isInGroup: boolean;
  /** False for a golfer who chose this flight, or has none. */
  isDrawn: boolean;
  repeatedFlightmateNames: string[];
};
export type TeeSheetFlight = {
  id: string;
  slotIndex: number;
  /** Null when it would fall after midnight. */
  teeTime: string | null;
  /** Whether the flight's golfers see `teeTime`. */
  isPublished: boolean;
  /** Null when the players differ. */
  holes: Holes | null;
  openSpotCount: number;
  players: TeeSheetPlayer[];
};
export type TeeSheet = {
  stopId: string;
  courseName: string;
  city: string;
  date: string;
  firstTeeTime: string;
  intervalMinutes: number;
  isPublished: boolean;
  flights: TeeSheetFlight[];
  unplacedPlayers: TeeSheetPlayer[];
};
export type TourTeeSheets = {
  tourTitle: string;
  tourStatus: TourStatus;
  /** Golfers who lack a flight at a stop to come. */
  unplacedGolferCount: number;
  repeatedPairCount: number;
  sheets: TeeSheet[];
};
export type DrawInputRequest = {
  seed: number;
  fingerprint: string;
};
export type DrawChange = {
  stopId: string;
  userId: string;
  /** False when the golfer had no flight. */
  isMoved: boolean;
};
export type DrawPreview = {
  seed: number;
  fingerprint: string;
  placedGolferCount: number;
  movedGolferCount: number;
  changes: DrawChange[];
  result: TourTeeSheets;
};
export type TourCopyInputRequest = {
  /** Client-made, so that a retry creates one copy. */
  id?: string;
  startDate: string;
};
export type StopChoice = {
  stopId: string;
  holes: Holes;
  caddyCategoryId: string | null;
  equipment: Equipment;
  instructions: string;
};
export type Registration = {
  id: string;
  tourId: string;
  userId: string;
  groupId: string | null;
  status: RegistrationStatus;
  waitlistPosition: number | null;
  currentStep: number;
  departureCity: string;
  transportMode: TransportMode | null;
  roomType: RoomType | null;
  stopChoices: StopChoice[];
  notesAcceptedAt: string | null;
  updatedAt: string;
  invoice: Invoice;
};
export type GolferInputRequest = {
  phone: string;
  name: string;
  gender: Gender;
};
export type OptionPage = {
  results: MatchOption[];
  nextOffset: number | null;
};
export type Tour = {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  registrationClosesAt: string;
  status: TourStatus;
  description: string;
  importantNotes: string;
  contactPhone: string;
  capacity: number | null;
  singleRoomFee: number;
  sharedRoomFee: number;
  accommodationNote: string;
  organiserTransportFee: number;
  transportNote: string;
  paymentInstructions: string;
  stops: Stop[];
  caddyCategories: CaddyCategory[];
};
export type GolferRegistration = {
  golfer: Golfer;
  tour: Tour;
  registration: Registration;
};
export type StopChoiceChangeRequest = {
  stopId: string;
  holes?: Holes;
  caddyCategoryId?: string | null;
  equipment?: Equipment;
  instructions?: string;
};
export type PatchedRegistrationChangeRequest = {
  currentStep?: number;
  departureCity?: string;
  transportMode?: TransportMode;
  roomType?: RoomType;
  stopChoices?: StopChoiceChangeRequest[];
  /** The `conflicts` of a 409 `arrangement_conflict` that the golfer agreed to cancel. */
  confirmedCancellationIds?: string[];
};
export type TourEditImpact = {
  /** Each of these golfers is notified. */
  affectedGolferCount: number;
  changedTotalCount: number;
  /** Golfers who move up from the waitlist. */
  promotedGolferCount: number;
  scheduleChanges: string[];
};
export type TourEditInputRequest = {
  description?: string;
  importantNotes?: string;
  contactPhone?: string;
  capacity?: number | null;
  singleRoomFee?: number;
  sharedRoomFee?: number;
  accommodationNote?: string;
  organiserTransportFee?: number;
  transportNote?: string;
  paymentInstructions?: string;
  /** The whole list, in order. A stop that is left out is removed. */
  stops?: StopInputRequest[];
  /** The whole list, in order. A category that is left out is removed. */
  caddyCategories?: CaddyCategoryInputRequest[];
  /** Required: the version of the tour that was edited. */
  version: number;
  title?: string;
  startDate?: string;
  endDate?: string;
  registrationClosesAt?: string;
};
export type GolferAccount = {
  name: string;
  paidAmount: number;
  balanceAmount: number;
};
export type Ledger = {
  /** Null on the last page. */
  nextPage: number | null;
  tour: TourHeading;
  /** Null without `userId`. */
  account: GolferAccount | null;
  results: Payment[];
};
export type PaymentInputRequest = {
  /** Made by the client, so that a retry records one entry. */
  id: string;
  userId: string;
  kind: PaymentKind;
  amount: number;
  date: string;
  method: PaymentMethod;
  reference?: string;
};
export type RegistrationRow = {
  id: string;
  status: RegistrationStatus;
  currentStep: number;
  departureCity: string;
  transportMode: TransportMode | null;
  roomType: RoomType | null;
  waitlistPosition: number | null;
  user: Golfer;
  phone: string;
  totalAmount: number;
  balanceAmount: number;
};
export type RegistrationPage = {
  /** Null on the last page. */
  nextPage: number | null;
  tour: TourHeading;
  counts: RegistrationCounts;
  results: RegistrationRow[];
};
export type ListRow = {
  title: string;
  detail: string;
};
export type ListSection = {
  title: string;
  rows: ListRow[];
};
export type CourseList = {
  title: string;
  subtitle: string;
  counts: ItemCount[];
  sections: ListSection[];
  shareText: string;
  city: string;
};
export type SupplierList = {
  title: string;
  subtitle: string;
  counts: ItemCount[];
  sections: ListSection[];
  shareText: string;
};
export type SupplierLists = {
  tour: TourHeading;
  golferCount: number;
  courses: CourseList[];
  rooming: SupplierList;
  transport: SupplierList;
};
export type TeeSlotInputRequest = {
  flightId: string;
  slotIndex: number;
};
export type GolferMoveRequest = {
  userId: string;
  /** Null for a golfer without a flight. */
  fromFlightId: string | null;
  /** Null leaves the golfer without a flight. */
  toFlightId: string | null;
  /** Opens a flight with the id `toFlightId`. */
  isNewFlight?: boolean;
};
export type GolferMovesInputRequest = {
  moves: GolferMoveRequest[];
};
export type TeeTimesInputRequest = {
  firstTeeTime: string;
  intervalMinutes: number;
};
export type TeeSheetPublicationInputRequest = {
  stopIds: string[];
};
export type RoomShare = {
  id: string;
  requesterId: string;
  partnerId: string;
  status: RequestStatus;
};
export type TourPage = {
  results: TourCard[];
  nextOffset: number | null;
};
export type TourDetails = {
  id: string;
  title: string;
  startDate: string;
  endDate: string;
  registrationClosesAt: string;
  status: TourStatus;
  description: string;
  importantNotes: string;
  contactPhone: string;
  capacity: number | null;
  singleRoomFee: number;
  sharedRoomFee: number;
  accommodationNote: string;
  organiserTransportFee: number;
  transportNote: string;
  paymentInstructions: string;
  stops: Stop[];
  caddyCategories: CaddyCategory[];
  placesLeft: number | null;
  /** The lowest total that a golfer can reach. */
  startingAmount: number;
  registration: RegistrationState | null;
};
export type PendingRequest = {
  id: string;
  matchType: MatchType;
  /** The other party. */
  golfer: Golfer;
  description: string;
  stop: StopHeading | null;
  note: string;
  players: Player[];
  /** The effect of acceptance. */
  billEffect: BillEffect | null;
};
export type CarOccupant = {
  golfer: Golfer;
  /** Null where the viewer may not see it. */
  phone: string | null;
  isMe: boolean;
  seatId: string;
  isDriver: boolean;
};
export type MyCar = {
  car: Car;
  /** Cancelling it leaves the car, or for the driver cancels the car. */
  seatId: string;
  isDriver: boolean;
  shareAmount: number;
  freeSeatCount: number;
  /** The driver first. */
  occupants: CarOccupant[];
  cancellationEffect: BillEffect;
  /** For a driver who cancels a passenger's seat. */
  removalEffect: BillEffect | null;
};
export type CarpoolBoard = {
  tour: TourHeading;
  incoming: PendingRequest[];
  outgoing: PendingRequest[];
  /** Best first. Empty once registration is closed. */
  results: MatchOption[];
  nextOffset: number | null;
  departureCity: string;
  myCar: MyCar | null;
};
export type CarInputRequest = {
  /** Passenger seats, without the driver's. */
  seatsTotal: number;
  totalCost: number;
  departureCity: string;
  note?: string;
};
export type CarQuote = {
  billEffect: BillEffect;
  fullCarShareAmount: number;
};
export type Flightmate = {
  golfer: Golfer;
  /** Null where the viewer may not see it. */
  phone: string | null;
  isMe: boolean;
  memberId: string;
  holes: number;
  isCreator: boolean;
  /** Whether the viewer may cancel `memberId`. */
  isRemovable: boolean;
};
export type MyFlight = {
  id: string;
  stopId: string;
  teeTime: string | null;
  /** Cancelling it leaves the flight. */
  memberId: string;
  isCreator: boolean;
  openSpotCount: number;
  members: Flightmate[];
};
export type StopFlight = {
  stop: StopHeading;
  holes: number;
  myFlight: MyFlight | null;
};
export type FlightBoard = {
  tour: TourHeading;
  incoming: PendingRequest[];
  outgoing: PendingRequest[];
  /** Best first. Empty once registration is closed. */
  results: MatchOption[];
  nextOffset: number | null;
  stops: StopFlight[];
  /** The stop of `results`. The other fields cover every stop. */
  stopId: string;
};
export type Flight = {
  id: string;
  stopId: string;
  creatorId: string;
};
export type FlightInputRequest = {
  stopId: string;
};
export type GroupFlightResult = {
  /** Members who stay in a flight with someone outside the group at one stop or more. */
  keptGolfers: Golfer[];
};
export type InviteMemberInputRequest = {
  phone: string;
};
export type MemberTravel = {
  golfer: Golfer;
  isMe: boolean;
  /** Only a member with a place can be assigned. */
  isRegistered: boolean;
  transportMode: TransportMode | null;
  roomType: RoomType | null;
  carId: string | null;
  hasOutsideCar: boolean;
  roomMate: Golfer | null;
  hasOutsideRoom: boolean;
  /** Any other pair of members has to ask and accept. */
  assignableRoomMateIds: string[];
};
export type AssignableCar = {
  id: string;
  driver: Golfer;
  departureCity: string;
  totalCost: number;
  freeSeatCount: number;
  shareAmount: number;
  /** Each share with one more passenger. */
  nextShareAmount: number;
  /** Each share with one passenger fewer. */
  shareAmountAfterRemoval: number;
  passengers: Golfer[];
};
export type GroupTravel = {
  tour: TourHeading;
  singleRoomFee: number;
  sharedRoomFee: number;
  isLeader: boolean;
  /** The registered members share a flight at every stop. */
  playsTogether: boolean;
  members: MemberTravel[];
  /** The cars that members drive. */
  cars: AssignableCar[];
};
export type NotesAcceptanceRequest = {
  notesAccepted: boolean;
};
export type Companion = {
  golfer: Golfer;
  /** Null where the viewer may not see it. */
  phone: string | null;
  isMe: boolean;
};
export type MyRoom = {
  roomShareId: string;
  roomMate: Companion;
  cancellationEffect: BillEffect;
};
export type RoomBoard = {
  tour: TourHeading;
  incoming: PendingRequest[];
  outgoing: PendingRequest[];
  /** Best first. Empty once registration is closed. */
  results: MatchOption[];
  nextOffset: number | null;
  myRoom: MyRoom | null;
};
export type RoomShareInputRequest = {
  partnerId: string;
};
export type MyGroup = {
  id: string;
  leader: Golfer;
  isLeader: boolean;
  /** The joined members. */
  members: Companion[];
};
export type SummaryAnnouncement = {
  id: string;
  text: string;
  createdAt: string;
};
export type Summary = {
  tour: Tour;
  /** The golfer's newest, which may be cancelled. */
  registration: Registration;
  /** True for a draft of a tour that is full. */
  willBeWaitlisted: boolean;
  group: MyGroup | null;
  car: MyCar | null;
  room: MyRoom | null;
  flights: MyFlight[];
  /** Newest first. */
  announcements: SummaryAnnouncement[];
};
export const {
  useRequestCodeMutation,
  useSignOutMutation,
  useVerifyCodeMutation,
  useAcceptCarSeatMutation,
  useCancelCarSeatMutation,
  useDeclineCarSeatMutation,
  useUpdateCarMutation,
  useCancelCarMutation,
  useCreateCarSeatMutation,
  useAcceptFlightMemberMutation,
  useCancelFlightMemberMutation,
  useDeclineFlightMemberMutation,
  useCreateFlightMemberMutation,
  useGetHomeQuery,
  useLazyGetHomeQuery,
  useDeclineInvitationMutation,
  useGetInviteQuery,
  useLazyGetInviteQuery,
  useJoinGroupMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateMeMutation,
  useDeleteMeMutation,
  useGetMyToursQuery,
  useLazyGetMyToursQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
  useVoidPaymentMutation,
  useGetOrganiserRegistrationQuery,
  useLazyGetOrganiserRegistrationQuery,
  useListOrganiserToursQuery,
  useLazyListOrganiserToursQuery,
  useCreateTourMutation,
  useGetOrganiserTourQuery,
  useLazyGetOrganiserTourQuery,
  useUpdateTourMutation,
  useDeleteDraftTourMutation,
  useListOrganiserAnnouncementsQuery,
  useLazyListOrganiserAnnouncementsQuery,
  useSendAnnouncementMutation,
  useAssignGolferCarMutation,
  useAssignGolferRoomMutation,
  useCancelTourMutation,
  useCloseTourMutation,
  useGetOrganiserDashboardQuery,
  useLazyGetOrganiserDashboardQuery,
  useApplyDrawMutation,
  useGetOrganiserDrawPreviewQuery,
  useLazyGetOrganiserDrawPreviewQuery,
  useDuplicateTourMutation,
  useAddGolferMutation,
  useListGolferCarsQuery,
  useLazyListGolferCarsQuery,
  useGetGolferRegistrationQuery,
  useLazyGetGolferRegistrationQuery,
  useUpdateGolferRegistrationMutation,
  useCancelGolferRegistrationMutation,
  usePromoteGolferRegistrationMutation,
  useSubmitGolferRegistrationMutation,
  useListGolferRoomMatesQuery,
  useLazyListGolferRoomMatesQuery,
  usePreviewTourEditMutation,
  useGetOrganiserLedgerQuery,
  useLazyGetOrganiserLedgerQuery,
  useRecordPaymentMutation,
  usePublishTourMutation,
  useListOrganiserRegistrationsQuery,
  useLazyListOrganiserRegistrationsQuery,
  useExportOrganiserCsvQuery,
  useLazyExportOrganiserCsvQuery,
  useExportOrganiserXlsxQuery,
  useLazyExportOrganiserXlsxQuery,
  useReopenTourMutation,
  useGetOrganiserSupplierListsQuery,
  useLazyGetOrganiserSupplierListsQuery,
  useGetOrganiserTeeSheetsQuery,
  useLazyGetOrganiserTeeSheetsQuery,
  useMoveFlightMutation,
  useMoveGolfersMutation,
  useSetTeeTimesMutation,
  usePublishTeeSheetsMutation,
  useAcceptRoomShareMutation,
  useCancelRoomShareMutation,
  useDeclineRoomShareMutation,
  useListToursQuery,
  useLazyListToursQuery,
  useGetTourQuery,
  useLazyGetTourQuery,
  useGetCarpoolBoardQuery,
  useLazyGetCarpoolBoardQuery,
  useCreateCarMutation,
  useGetCarQuoteQuery,
  useLazyGetCarQuoteQuery,
  useGetFlightBoardQuery,
  useLazyGetFlightBoardQuery,
  useCreateFlightMutation,
  useGetGroupQuery,
  useLazyGetGroupQuery,
  useCreateGroupMutation,
  useAssignGroupCarMutation,
  useAssignGroupFlightsMutation,
  useAssignGroupRoomMutation,
  useLeaveGroupMutation,
  useInviteGroupMemberMutation,
  useRemoveGroupMemberMutation,
  useResetInviteCodeMutation,
  useGetGroupTravelQuery,
  useLazyGetGroupTravelQuery,
  useGetInvoiceQuery,
  useLazyGetInvoiceQuery,
  useGetRegistrationQuery,
  useLazyGetRegistrationQuery,
  useStartRegistrationMutation,
  useUpdateRegistrationMutation,
  useCancelRegistrationMutation,
  useSubmitRegistrationMutation,
  useGetRoomBoardQuery,
  useLazyGetRoomBoardQuery,
  useCreateRoomShareMutation,
  useGetSummaryQuery,
  useLazyGetSummaryQuery,
} = injectedRtkApi;
export const API_SCHEMA_VERSION = 0xab139304;
