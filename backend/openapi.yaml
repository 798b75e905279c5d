openapi: 3.0.3
info:
  title: Karwan API
  version: '1'
paths:
  /auth/request-code:
    post:
      operationId: requestCode
      description: 'Refusals: 429 `resend_too_soon`, `daily_code_limit`; 503 `code_not_sent`.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequestCodeInputRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentCode'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/verify:
    post:
      operationId: verifyCode
      description: 'Refusals: 400 `wrong_code`, `code_expired`; 429 `locked_out`.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeInputRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /car-seats/{requestId}/accept:
    post:
      operationId: acceptCarSeat
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - car-seats
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CarSeat'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /car-seats/{requestId}/cancel:
    post:
      operationId: cancelCarSeat
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - car-seats
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CarSeat'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /car-seats/{requestId}/decline:
    post:
      operationId: declineCarSeat
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - car-seats
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CarSeat'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /cars/{carId}:
    patch:
      operationId: updateCar
      parameters:
      - in: path
        name: carId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cars
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCarInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Car'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /cars/{carId}/cancel:
    post:
      operationId: cancelCar
      parameters:
      - in: path
        name: carId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cars
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /cars/{carId}/seats:
    post:
      operationId: createCarSeat
      parameters:
      - in: path
        name: carId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cars
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OfferInputRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CarSeat'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /flight-members/{requestId}/accept:
    post:
      operationId: acceptFlightMember
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - flight-members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlightMember'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /flight-members/{requestId}/cancel:
    post:
      operationId: cancelFlightMember
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - flight-members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlightMember'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /flight-members/{requestId}/decline:
    post:
      operationId: declineFlightMember
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - flight-members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlightMember'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /flights/{flightId}/members:
    post:
      operationId: createFlightMember
      parameters:
      - in: path
        name: flightId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - flights
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OfferInputRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlightMember'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /home:
    get:
      operationId: getHome
      tags:
      - home
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /invitations/{invitationId}/decline:
    post:
      operationId: declineInvitation
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /invites/{code}:
    get:
      operationId: getInvite
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      - in: query
        name: tourId
        schema:
          type: string
          format: uuid
        description: The tour from which the code was entered.
      tags:
      - invites
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /invites/{code}/join:
    post:
      operationId: joinGroup
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      - in: query
        name: tourId
        schema:
          type: string
          format: uuid
        description: The tour from which the code was entered.
      tags:
      - invites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me:
    get:
      operationId: getMe
      description: Adds deletion, which reaches into every app, to the profile route.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updateMe
      description: Adds deletion, which reaches into every app, to the profile route.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteMe
      description: Adds deletion, which reaches into every app, to the profile route.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/tours:
    get:
      operationId: getMyTours
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MyTours'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: The `nextCursor` of the previous page.
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /notifications/{notificationId}/read:
    post:
      operationId: markNotificationRead
      parameters:
      - in: path
        name: notificationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/payments/{paymentId}/void:
    post:
      operationId: voidPayment
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: paymentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/registrations/{registrationId}:
    get:
      operationId: getOrganiserRegistration
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: registrationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganiserRegistration'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours:
    get:
      operationId: listOrganiserTours
      description: The base of every route under `/organiser`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 10000
          minimum: 1
          default: 1
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganiserTourPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createTour
      description: The base of every route under `/organiser`.
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TourInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganiserTour'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}:
    get:
      operationId: getOrganiserTour
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganiserTour'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updateTour
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTourEditInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganiserTour'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteDraftTour
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/announcements:
    get:
      operationId: listOrganiserAnnouncements
      description: The base of every route under `/organiser`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 10000
          minimum: 1
          default: 1
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnnouncementPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: sendAnnouncement
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnnouncementInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/assign-car:
    post:
      operationId: assignGolferCar
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CarAssignmentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/assign-room:
    post:
      operationId: assignGolferRoom
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoomAssignmentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/cancel:
    post:
      operationId: cancelTour
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganiserTour'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/close:
    post:
      operationId: closeTour
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganiserTour'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/dashboard:
    get:
      operationId: getOrganiserDashboard
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/draw:
    post:
      operationId: applyDraw
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DrawInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TourTeeSheets'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/draw/preview:
    get:
      operationId: getOrganiserDrawPreview
      description: The base of every route under `/organiser`.
      parameters:
      - in: query
        name: seed
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        required: true
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DrawPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/duplicate:
    post:
      operationId: duplicateTour
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TourCopyInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganiserTour'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/golfers:
    post:
      operationId: addGolfer
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GolferInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/golfers/{userId}/cars:
    get:
      operationId: listGolferCars
      description: The base of every route under `/organiser`.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 100000
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
        description: Part of a golfer's name.
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OptionPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/golfers/{userId}/registration:
    get:
      operationId: getGolferRegistration
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GolferRegistration'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updateGolferRegistration
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRegistrationChangeRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/golfers/{userId}/registration/cancel:
    post:
      operationId: cancelGolferRegistration
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/golfers/{userId}/registration/promote:
    post:
      operationId: promoteGolferRegistration
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/golfers/{userId}/registration/submit:
    post:
      operationId: submitGolferRegistration
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/golfers/{userId}/room-mates:
    get:
      operationId: listGolferRoomMates
      description: The base of every route under `/organiser`.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 100000
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
        description: Part of a golfer's name.
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OptionPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/impact:
    post:
      operationId: previewTourEdit
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TourEditInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TourEditImpact'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/payments:
    get:
      operationId: getOrganiserLedger
      description: The base of every route under `/organiser`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 10000
          minimum: 1
          default: 1
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ledger'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: recordPayment
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/publish:
    post:
      operationId: publishTour
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganiserTour'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/registrations:
    get:
      operationId: listOrganiserRegistrations
      description: The base of every route under `/organiser`.
      parameters:
      - in: query
        name: filter
        schema:
          enum:
          - submitted
          - draft
          - waitlisted
          - cancelled
          - needsSeat
          - needsRoomMate
          - needsFlight
          - unpaid
          - refundDue
          type: string
          minLength: 1
        description: The default is all that are not cancelled.
      - in: query
        name: page
        schema:
          type: integer
          maximum: 10000
          minimum: 1
          default: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Words of a name, or part of a phone.
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegistrationPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/registrations.csv:
    get:
      operationId: exportOrganiserCsv
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/registrations.xlsx:
    get:
      operationId: exportOrganiserXlsx
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/reopen:
    post:
      operationId: reopenTour
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganiserTour'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/supplier-lists:
    get:
      operationId: getOrganiserSupplierLists
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupplierLists'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/tee-sheets:
    get:
      operationId: getOrganiserTeeSheets
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TourTeeSheets'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/tee-sheets/{stopId}/flight-moves:
    post:
      operationId: moveFlight
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: stopId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TeeSlotInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TourTeeSheets'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/tee-sheets/{stopId}/golfer-moves:
    post:
      operationId: moveGolfers
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: stopId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GolferMovesInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TourTeeSheets'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/tee-sheets/{stopId}/times:
    put:
      operationId: setTeeTimes
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: stopId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TeeTimesInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TourTeeSheets'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organiser/tours/{tourId}/tee-sheets/publish:
    post:
      operationId: publishTeeSheets
      description: The base of every route under `/organiser`.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organiser
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TeeSheetPublicationInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TourTeeSheets'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /room-shares/{requestId}/accept:
    post:
      operationId: acceptRoomShare
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - room-shares
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomShare'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /room-shares/{requestId}/cancel:
    post:
      operationId: cancelRoomShare
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - room-shares
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomShare'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /room-shares/{requestId}/decline:
    post:
      operationId: declineRoomShare
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - room-shares
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomShare'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours:
    get:
      operationId: listTours
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 100000
          minimum: 0
          default: 0
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TourPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}:
    get:
      operationId: getTour
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TourDetails'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/cars:
    get:
      operationId: getCarpoolBoard
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 100000
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
        description: Part of a golfer's name.
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CarpoolBoard'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createCar
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CarInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Car'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/cars/quote:
    get:
      operationId: getCarQuote
      parameters:
      - in: query
        name: seatsTotal
        schema:
          type: integer
          maximum: 6
          minimum: 1
        description: Passenger seats, without the driver's.
        required: true
      - in: query
        name: totalCost
        schema:
          type: integer
          maximum: 10000000
          minimum: 0
        required: true
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CarQuote'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/flights:
    get:
      operationId: getFlightBoard
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 100000
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
        description: Part of a golfer's name.
      - in: query
        name: stopId
        schema:
          type: string
          format: uuid
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlightBoard'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createFlight
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FlightInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Flight'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/group:
    get:
      operationId: getGroup
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createGroup
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/group/assign-car:
    post:
      operationId: assignGroupCar
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CarAssignmentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/group/assign-flights:
    post:
      operationId: assignGroupFlights
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupFlightResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/group/assign-room:
    post:
      operationId: assignGroupRoom
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoomAssignmentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/group/leave:
    post:
      operationId: leaveGroup
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/group/members:
    post:
      operationId: inviteGroupMember
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteMemberInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/group/members/{memberId}:
    delete:
      operationId: removeGroupMember
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/group/reset-code:
    post:
      operationId: resetInviteCode
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/group/travel:
    get:
      operationId: getGroupTravel
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupTravel'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/invoice:
    get:
      operationId: getInvoice
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/registration:
    get:
      operationId: getRegistration
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: startRegistration
      description: Records the acceptance of the notes. An existing registration keeps
        its choices.
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotesAcceptanceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updateRegistration
      description: 'Refusals: 409 `registration_closed`, `arrangement_conflict`, `outdated_edit`;
        400 `stop_not_found`.'
      parameters:
      - in: query
        name: sequenceNumber
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        description: Increases with each request of a session. A request below a saved
          one is refused.
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRegistrationChangeRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/registration/cancel:
    post:
      operationId: cancelRegistration
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/registration/submit:
    post:
      operationId: submitRegistration
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/room-shares:
    get:
      operationId: getRoomBoard
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 100000
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
        description: Part of a golfer's name.
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomBoard'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createRoomShare
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoomShareInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomShare'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tours/{tourId}/summary:
    get:
      operationId: getSummary
      parameters:
      - in: path
        name: tourId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tours
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Summary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    Announcement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        createdAt:
          type: string
          format: date-time
        authorName:
          type: string
      required:
      - authorName
      - createdAt
      - id
      - text
    AnnouncementInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Made by the client, so that a retry sends one message.
        text:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - id
      - text
    AnnouncementPage:
      type: object
      properties:
        nextPage:
          type: integer
          nullable: true
          description: Null on the last page.
        tour:
          $ref: '#/components/schemas/TourHeading'
        recipientCount:
          type: integer
          description: The registered and waitlisted golfers.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Announcement'
          description: Newest first.
      required:
      - nextPage
      - recipientCount
      - results
      - tour
    ApiError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/ArrangementConflict'
        retryAfterSeconds:
          type: integer
      required:
      - code
      - fieldErrors
      - message
    ArrangementConflict:
      type: object
      properties:
        id:
          type: string
          format: uuid
        message:
          type: string
      required:
      - id
      - message
    AssignableCar:
      type: object
      properties:
        id:
          type: string
          format: uuid
        driver:
          $ref: '#/components/schemas/Golfer'
        departureCity:
          type: string
        totalCost:
          type: integer
        freeSeatCount:
          type: integer
        shareAmount:
          type: integer
        nextShareAmount:
          type: integer
          description: Each share with one more passenger.
        shareAmountAfterRemoval:
          type: integer
          description: Each share with one passenger fewer.
        passengers:
          type: array
          items:
            $ref: '#/components/schemas/Golfer'
      required:
      - departureCity
      - driver
      - freeSeatCount
      - id
      - nextShareAmount
      - passengers
      - shareAmount
      - shareAmountAfterRemoval
      - totalCost
    BillEffect:
      type: object
      description: The viewer's transport or room line before and after an action.
      properties:
        currentAmount:
          type: integer
        newAmount:
          type: integer
      required:
      - currentAmount
      - newAmount
    CaddyCategory:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        caddyName:
          type: string
        feePerRound:
          type: integer
      required:
      - caddyName
      - feePerRound
      - id
      - name
    CaddyCategoryInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        feePerRound:
          type: integer
          maximum: 10000000
          minimum: 0
      required:
      - feePerRound
      - name
    Car:
      type: object
      properties:
        id:
          type: string
          format: uuid
        driverId:
          type: string
          format: uuid
        seatsTotal:
          type: integer
        totalCost:
          type: integer
        departureCity:
          type: string
        note:
          type: string
      required:
      - departureCity
      - driverId
      - id
      - note
      - seatsTotal
      - totalCost
    CarAssignmentRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        carId:
          type: string
          format: uuid
          nullable: true
          description: Null takes the golfer out of their seat.
      required:
      - carId
      - userId
    CarInputRequest:
      type: object
      properties:
        seatsTotal:
          type: integer
          maximum: 6
          minimum: 1
          description: Passenger seats, without the driver's.
        totalCost:
          type: integer
          maximum: 10000000
          minimum: 0
        departureCity:
          type: string
          minLength: 1
          maxLength: 100
        note:
          type: string
          maxLength: 5000
      required:
      - departureCity
      - seatsTotal
      - totalCost
    CarOccupant:
      type: object
      properties:
        golfer:
          $ref: '#/components/schemas/Golfer'
        phone:
          type: string
          nullable: true
          description: Null where the viewer may not see it.
        isMe:
          type: boolean
        seatId:
          type: string
          format: uuid
        isDriver:
          type: boolean
      required:
      - golfer
      - isDriver
      - isMe
      - phone
      - seatId
    CarQuote:
      type: object
      properties:
        billEffect:
          $ref: '#/components/schemas/BillEffect'
        fullCarShareAmount:
          type: integer
      required:
      - billEffect
      - fullCarShareAmount
    CarSeat:
      type: object
      properties:
        id:
          type: string
          format: uuid
        carId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/RequestStatus'
      required:
      - carId
      - id
      - status
      - userId
    CarpoolBoard:
      type: object
      properties:
        tour:
          $ref: '#/components/schemas/TourHeading'
        incoming:
          type: array
          items:
            $ref: '#/components/schemas/PendingRequest'
        outgoing:
          type: array
          items:
            $ref: '#/components/schemas/PendingRequest'
        results:
          type: array
          items:
            $ref: '#/components/schemas/MatchOption'
          description: Best first. Empty once registration is closed.
        nextOffset:
          type: integer
          nullable: true
        departureCity:
          type: string
        myCar:
          allOf:
          - $ref: '#/components/schemas/MyCar'
          nullable: true
      required:
      - departureCity
      - incoming
      - myCar
      - nextOffset
      - outgoing
      - results
      - tour
    Companion:
      type: object
      properties:
        golfer:
          $ref: '#/components/schemas/Golfer'
        phone:
          type: string
          nullable: true
          description: Null where the viewer may not see it.
        isMe:
          type: boolean
      required:
      - golfer
      - isMe
      - phone
    CourseList:
      type: object
      properties:
        title:
          type: string
        subtitle:
          type: string
        counts:
          type: array
          items:
            $ref: '#/components/schemas/ItemCount'
        sections:
          type: array
          items:
            $ref: '#/components/schemas/ListSection'
        shareText:
          type: string
        city:
          type: string
      required:
      - city
      - counts
      - sections
      - shareText
      - subtitle
      - title
    CourseOrder:
      type: object
      properties:
        stop:
          $ref: '#/components/schemas/Stop'
        golferCount:
          type: integer
        counts:
          type: array
          items:
            $ref: '#/components/schemas/ItemCount'
      required:
      - counts
      - golferCount
      - stop
    Dashboard:
      type: object
      description: Each `...Count` is the length of the registration list under the
        filter of the same name.
      properties:
        counts:
          $ref: '#/components/schemas/RegistrationCounts'
        placesLeft:
          type: integer
          nullable: true
        needsSeatCount:
          type: integer
        needsRoomMateCount:
          type: integer
        needsFlightCount:
          type: integer
        unpaidCount:
          type: integer
        refundDueCount:
          type: integer
        paidAmount:
          type: integer
        unpaidAmount:
          type: integer
        refundDueAmount:
          type: integer
        courseOrders:
          type: array
          items:
            $ref: '#/components/schemas/CourseOrder'
      required:
      - counts
      - courseOrders
      - needsFlightCount
      - needsRoomMateCount
      - needsSeatCount
      - paidAmount
      - placesLeft
      - refundDueAmount
      - refundDueCount
      - unpaidAmount
      - unpaidCount
    DrawChange:
      type: object
      properties:
        stopId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        isMoved:
          type: boolean
          description: False when the golfer had no flight.
      required:
      - isMoved
      - stopId
      - userId
    DrawInputRequest:
      type: object
      properties:
        seed:
          type: integer
          maximum: 2147483647
          minimum: 0
        fingerprint:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - fingerprint
      - seed
    DrawPreview:
      type: object
      properties:
        seed:
          type: integer
        fingerprint:
          type: string
        placedGolferCount:
          type: integer
        movedGolferCount:
          type: integer
        changes:
          type: array
          items:
            $ref: '#/components/schemas/DrawChange'
        result:
          $ref: '#/components/schemas/TourTeeSheets'
      required:
      - changes
      - fingerprint
      - movedGolferCount
      - placedGolferCount
      - result
      - seed
    Equipment:
      enum:
      - none
      - trolley
      - cart
      type: string
    FieldError:
      type: object
      properties:
        field:
          type: string
          description: Dotted path in the request body, such as `stops.0.date`.
        message:
          type: string
      required:
      - field
      - message
    Flight:
      type: object
      properties:
        id:
          type: string
          format: uuid
        stopId:
          type: string
          format: uuid
        creatorId:
          type: string
          format: uuid
      required:
      - creatorId
      - id
      - stopId
    FlightBoard:
      type: object
      properties:
        tour:
          $ref: '#/components/schemas/TourHeading'
        incoming:
          type: array
          items:
            $ref: '#/components/schemas/PendingRequest'
        outgoing:
          type: array
          items:
            $ref: '#/components/schemas/PendingRequest'
        results:
          type: array
          items:
            $ref: '#/components/schemas/MatchOption'
          description: Best first. Empty once registration is closed.
        nextOffset:
          type: integer
          nullable: true
        stops:
          type: array
          items:
            $ref: '#/components/schemas/StopFlight'
        stopId:
          type: string
          format: uuid
          description: The stop of `results`. The other fields cover every stop.
      required:
      - incoming
      - nextOffset
      - outgoing
      - results
      - stopId
      - stops
      - tour
    FlightInputRequest:
      type: object
      properties:
        stopId:
          type: string
          format: uuid
      required:
      - stopId
    FlightMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        flightId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/RequestStatus'
      required:
      - flightId
      - id
      - status
      - userId
    Flightmate:
      type: object
      properties:
        golfer:
          $ref: '#/components/schemas/Golfer'
        phone:
          type: string
          nullable: true
          description: Null where the viewer may not see it.
        isMe:
          type: boolean
        memberId:
          type: string
          format: uuid
        holes:
          type: integer
        isCreator:
          type: boolean
        isRemovable:
          type: boolean
          description: Whether the viewer may cancel `memberId`.
      required:
      - golfer
      - holes
      - isCreator
      - isMe
      - isRemovable
      - memberId
      - phone
    Gender:
      enum:
      - female
      - male
      - unspecified
      type: string
    Golfer:
      type: object
      description: An account as other golfers see it.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        clubName:
          type: string
        handicap:
          type: number
          format: double
          maximum: 54
          minimum: -10
          nullable: true
      required:
      - clubName
      - handicap
      - id
      - name
    GolferAccount:
      type: object
      properties:
        name:
          type: string
        paidAmount:
          type: integer
        balanceAmount:
          type: integer
      required:
      - balanceAmount
      - name
      - paidAmount
    GolferInputRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
        name:
          type: string
          minLength: 1
          maxLength: 100
        gender:
          $ref: '#/components/schemas/Gender'
      required:
      - gender
      - name
      - phone
    GolferMoveRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        fromFlightId:
          type: string
          format: uuid
          nullable: true
          description: Null for a golfer without a flight.
        toFlightId:
          type: string
          format: uuid
          nullable: true
          description: Null leaves the golfer without a flight.
        isNewFlight:
          type: boolean
          default: false
          description: Opens a flight with the id `toFlightId`.
      required:
      - fromFlightId
      - toFlightId
      - userId
    GolferMovesInputRequest:
      type: object
      properties:
        moves:
          type: array
          items:
            $ref: '#/components/schemas/GolferMoveRequest'
          maxItems: 2
          minItems: 1
      required:
      - moves
    GolferRegistration:
      type: object
      description: Everything that the wizard needs when an organiser fills it in.
      properties:
        golfer:
          $ref: '#/components/schemas/Golfer'
        tour:
          $ref: '#/components/schemas/Tour'
        registration:
          $ref: '#/components/schemas/Registration'
      required:
      - golfer
      - registration
      - tour
    Group:
      type: object
      description: A group as its joined members see it.
      properties:
        id:
          type: string
          format: uuid
        tour:
          $ref: '#/components/schemas/TourHeading'
        leaderId:
          type: string
          format: uuid
        inviteCode:
          type: string
        inviteUrl:
          type: string
          readOnly: true
        capacity:
          type: integer
        members:
          type: array
          items:
            $ref: '#/components/schemas/GroupMember'
      required:
      - capacity
      - id
      - inviteCode
      - inviteUrl
      - leaderId
      - members
      - tour
    GroupFlightResult:
      type: object
      properties:
        keptGolfers:
          type: array
          items:
            $ref: '#/components/schemas/Golfer'
          description: Members who stay in a flight with someone outside the group
            at one stop or more.
      required:
      - keptGolfers
    GroupMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/GroupMemberStatus'
        golfer:
          allOf:
          - $ref: '#/components/schemas/Golfer'
          nullable: true
          description: Null for an invitee.
        phone:
          type: string
          readOnly: true
        isLeader:
          type: boolean
        registration:
          allOf:
          - $ref: '#/components/schemas/RegistrationProgress'
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - golfer
      - id
      - isLeader
      - phone
      - registration
      - status
    GroupMemberStatus:
      enum:
      - invited
      - joined
      - removed
      type: string
    GroupTravel:
      type: object
      properties:
        tour:
          $ref: '#/components/schemas/TourHeading'
        singleRoomFee:
          type: integer
        sharedRoomFee:
          type: integer
        isLeader:
          type: boolean
        playsTogether:
          type: boolean
          description: The registered members share a flight at every stop.
        members:
          type: array
          items:
            $ref: '#/components/schemas/MemberTravel'
        cars:
          type: array
          items:
            $ref: '#/components/schemas/AssignableCar'
          description: The cars that members drive.
      required:
      - cars
      - isLeader
      - members
      - playsTogether
      - sharedRoomFee
      - singleRoomFee
      - tour
    Holes:
      enum:
      - 9
      - 18
      type: integer
    Home:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/User'
        tours:
          type: array
          items:
            $ref: '#/components/schemas/TourCard'
          description: Upcoming and running tours, earliest first.
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/PendingInvitation'
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/TourSuggestions'
        pendingRequests:
          type: array
          items:
            $ref: '#/components/schemas/RequestReference'
          description: One per request that awaits an answer.
        pendingRequestCount:
          type: integer
        unreadNotificationCount:
          type: integer
      required:
      - invitations
      - pendingRequestCount
      - pendingRequests
      - suggestions
      - tours
      - unreadNotificationCount
      - user
    Invite:
      type: object
      description: A group as anyone with its code sees it.
      properties:
        code:
          type: string
        tour:
          $ref: '#/components/schemas/TourHeading'
        leaderName:
          type: string
        memberCount:
          type: integer
          description: Joined and invited members, the leader included.
        capacity:
          type: integer
        relation:
          $ref: '#/components/schemas/InviteRelation'
      required:
      - capacity
      - code
      - leaderName
      - memberCount
      - relation
      - tour
    InviteMemberInputRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - phone
    InviteRelation:
      enum:
      - none
      - invited
      - joined
      - removed
      - inOtherGroup
      type: string
    Invoice:
      type: object
      description: An estimate in whole PKR at the tour's current fees.
      properties:
        tourTitle:
          type: string
        lines:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceLine'
          description: Empty once the registration or tour is cancelled.
        totalAmount:
          type: integer
        organiserAmount:
          type: integer
          description: The part of the total that goes to the organiser.
        carpoolAmount:
          type: integer
        carpoolDriverName:
          type: string
          nullable: true
          description: Who receives `carpoolAmount`. Null for the driver.
        isPayable:
          type: boolean
          description: False for a draft, a waitlisted or a cancelled golfer.
        paidAmount:
          type: integer
        balanceAmount:
          type: integer
          description: Due to the organiser. Negative when a refund is due.
        payments:
          type: array
          items:
            $ref: '#/components/schemas/InvoicePayment'
        paymentInstructions:
          type: string
      required:
      - balanceAmount
      - carpoolAmount
      - carpoolDriverName
      - isPayable
      - lines
      - organiserAmount
      - paidAmount
      - paymentInstructions
      - payments
      - totalAmount
      - tourTitle
    InvoiceItem:
      type: object
      properties:
        name:
          type: string
        amount:
          type: integer
      required:
      - amount
      - name
    InvoiceLine:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/InvoiceLineKind'
        title:
          type: string
        amount:
          type: integer
        note:
          type: string
        stopId:
          type: string
          format: uuid
          nullable: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceItem'
      required:
      - amount
      - items
      - kind
      - note
      - stopId
      - title
    InvoiceLineKind:
      enum:
      - stop
      - room
      - transport
      type: string
    InvoicePayment:
      type: object
      description: An entry as its payer sees it.
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PaymentKind'
        amount:
          type: integer
        date:
          type: string
          format: date
        method:
          $ref: '#/components/schemas/PaymentMethod'
        reference:
          type: string
        voidedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - amount
      - date
      - id
      - kind
      - method
      - reference
      - voidedAt
    ItemCount:
      type: object
      properties:
        name:
          type: string
        count:
          type: integer
      required:
      - count
      - name
    Ledger:
      type: object
      properties:
        nextPage:
          type: integer
          nullable: true
          description: Null on the last page.
        tour:
          $ref: '#/components/schemas/TourHeading'
        account:
          allOf:
          - $ref: '#/components/schemas/GolferAccount'
          nullable: true
          description: Null without `userId`.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
      required:
      - account
      - nextPage
      - results
      - tour
    ListRow:
      type: object
      properties:
        title:
          type: string
        detail:
          type: string
      required:
      - detail
      - title
    ListSection:
      type: object
      properties:
        title:
          type: string
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ListRow'
      required:
      - rows
      - title
    MatchOption:
      type: object
      description: A car or flight that the viewer can ask to join, or a golfer whom
        they can invite or ask.
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/OptionKind'
        golfer:
          allOf:
          - $ref: '#/components/schemas/Golfer'
          description: The driver, the flight's creator, or the golfer on offer.
        reason:
          type: string
        carId:
          type: string
          format: uuid
          nullable: true
        flightId:
          type: string
          format: uuid
          nullable: true
        stop:
          allOf:
          - $ref: '#/components/schemas/StopHeading'
          nullable: true
        openSpotCount:
          type: integer
          nullable: true
        note:
          type: string
        players:
          type: array
          items:
            $ref: '#/components/schemas/Player'
        billEffect:
          allOf:
          - $ref: '#/components/schemas/BillEffect'
          nullable: true
          description: Null for flights, which cost nothing.
      required:
      - billEffect
      - carId
      - flightId
      - golfer
      - id
      - kind
      - note
      - openSpotCount
      - players
      - reason
      - stop
    MatchType:
      enum:
      - carpool
      - flights
      - rooms
      type: string
    MemberTravel:
      type: object
      properties:
        golfer:
          $ref: '#/components/schemas/Golfer'
        isMe:
          type: boolean
        isRegistered:
          type: boolean
          description: Only a member with a place can be assigned.
        transportMode:
          allOf:
          - $ref: '#/components/schemas/TransportMode'
          nullable: true
        roomType:
          allOf:
          - $ref: '#/components/schemas/RoomType'
          nullable: true
        carId:
          type: string
          format: uuid
          nullable: true
        hasOutsideCar:
          type: boolean
        roomMate:
          allOf:
          - $ref: '#/components/schemas/Golfer'
          nullable: true
        hasOutsideRoom:
          type: boolean
        assignableRoomMateIds:
          type: array
          items:
            type: string
            format: uuid
          description: Any other pair of members has to ask and accept.
      required:
      - assignableRoomMateIds
      - carId
      - golfer
      - hasOutsideCar
      - hasOutsideRoom
      - isMe
      - isRegistered
      - roomMate
      - roomType
      - transportMode
    MyCar:
      type: object
      properties:
        car:
          $ref: '#/components/schemas/Car'
        seatId:
          type: string
          format: uuid
          description: Cancelling it leaves the car, or for the driver cancels the
            car.
        isDriver:
          type: boolean
        shareAmount:
          type: integer
        freeSeatCount:
          type: integer
        occupants:
          type: array
          items:
            $ref: '#/components/schemas/CarOccupant'
          description: The driver first.
        cancellationEffect:
          $ref: '#/components/schemas/BillEffect'
        removalEffect:
          allOf:
          - $ref: '#/components/schemas/BillEffect'
          nullable: true
          description: For a driver who cancels a passenger's seat.
      required:
      - cancellationEffect
      - car
      - freeSeatCount
      - isDriver
      - occupants
      - removalEffect
      - seatId
      - shareAmount
    MyFlight:
      type: object
      properties:
        id:
          type: string
          format: uuid
        stopId:
          type: string
          format: uuid
        teeTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          nullable: true
        memberId:
          type: string
          format: uuid
          description: Cancelling it leaves the flight.
        isCreator:
          type: boolean
        openSpotCount:
          type: integer
        members:
          type: array
          items:
            $ref: '#/components/schemas/Flightmate'
      required:
      - id
      - isCreator
      - memberId
      - members
      - openSpotCount
      - stopId
      - teeTime
    MyGroup:
      type: object
      properties:
        id:
          type: string
          format: uuid
        leader:
          $ref: '#/components/schemas/Golfer'
        isLeader:
          type: boolean
        members:
          type: array
          items:
            $ref: '#/components/schemas/Companion'
          description: The joined members.
      required:
      - id
      - isLeader
      - leader
      - members
    MyRoom:
      type: object
      properties:
        roomShareId:
          type: string
          format: uuid
        roomMate:
          $ref: '#/components/schemas/Companion'
        cancellationEffect:
          $ref: '#/components/schemas/BillEffect'
      required:
      - cancellationEffect
      - roomMate
      - roomShareId
    MyTours:
      type: object
      properties:
        drafts:
          type: array
          items:
            $ref: '#/components/schemas/TourCard'
        upcoming:
          type: array
          items:
            $ref: '#/components/schemas/TourCard'
        past:
          type: array
          items:
            $ref: '#/components/schemas/TourCard'
      required:
      - drafts
      - past
      - upcoming
    NotesAcceptanceRequest:
      type: object
      properties:
        notesAccepted:
          type: boolean
      required:
      - notesAccepted
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/NotificationType'
        screen:
          $ref: '#/components/schemas/NotificationScreen'
        tourId:
          type: string
          format: uuid
        refId:
          type: string
        text:
          type: string
        read:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - read
      - refId
      - screen
      - text
      - tourId
      - type
    NotificationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
          nullable: true
        unreadCount:
          type: integer
      required:
      - nextCursor
      - results
      - unreadCount
    NotificationScreen:
      enum:
      - tour
      - wizard
      - summary
      - invoice
      - group
      - invite
      - carpool
      - flights
      - rooms
      - organiserRegistration
      type: string
    NotificationType:
      enum:
      - invite
      - request
      - accepted
      - declined
      - cancelled
      - groupChange
      - flightChange
      - carChange
      - tourChange
      - registrationChange
      - payment
      - announcement
      - reminder
      type: string
    OfferInputRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
          description: The golfer to invite. Without it, the caller asks.
    OptionKind:
      enum:
      - car
      - seatSeeker
      - flight
      - flightSeeker
      - roomMate
      type: string
    OptionPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MatchOption'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    OrganiserRegistration:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/RegistrationStatus'
        currentStep:
          type: integer
        departureCity:
          type: string
        transportMode:
          allOf:
          - $ref: '#/components/schemas/TransportMode'
          nullable: true
        roomType:
          allOf:
          - $ref: '#/components/schemas/RoomType'
          nullable: true
        waitlistPosition:
          type: integer
          nullable: true
        tour:
          $ref: '#/components/schemas/TourHeading'
        user:
          $ref: '#/components/schemas/User'
        submittedAt:
          type: string
          format: date-time
          nullable: true
        notesAcceptedAt:
          type: string
          format: date-time
          nullable: true
        stopChoices:
          type: array
          items:
            $ref: '#/components/schemas/RosterChoice'
        invoice:
          $ref: '#/components/schemas/Invoice'
        group:
          allOf:
          - $ref: '#/components/schemas/RosterGroup'
          nullable: true
        car:
          allOf:
          - $ref: '#/components/schemas/RosterCar'
          nullable: true
        roomMate:
          allOf:
          - $ref: '#/components/schemas/Golfer'
          nullable: true
        flights:
          type: array
          items:
            $ref: '#/components/schemas/RosterFlight'
      required:
      - car
      - currentStep
      - departureCity
      - flights
      - group
      - id
      - invoice
      - notesAcceptedAt
      - roomMate
      - roomType
      - status
      - stopChoices
      - submittedAt
      - tour
      - transportMode
      - user
      - waitlistPosition
    OrganiserTour:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        registrationClosesAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/TourStatus'
        description:
          type: string
        importantNotes:
          type: string
        contactPhone:
          type: string
        capacity:
          type: integer
          nullable: true
        singleRoomFee:
          type: integer
        sharedRoomFee:
          type: integer
        accommodationNote:
          type: string
        organiserTransportFee:
          type: integer
        transportNote:
          type: string
        paymentInstructions:
          type: string
        stops:
          type: array
          items:
            $ref: '#/components/schemas/Stop'
        caddyCategories:
          type: array
          items:
            $ref: '#/components/schemas/CaddyCategory'
        submittedCount:
          type: integer
        waitlistedCount:
          type: integer
        draftCount:
          type: integer
        version:
          type: integer
        placesLeft:
          type: integer
          nullable: true
          readOnly: true
        startingAmount:
          type: integer
          readOnly: true
      required:
      - accommodationNote
      - caddyCategories
      - capacity
      - contactPhone
      - description
      - draftCount
      - endDate
      - id
      - importantNotes
      - organiserTransportFee
      - paymentInstructions
      - placesLeft
      - registrationClosesAt
      - sharedRoomFee
      - singleRoomFee
      - startDate
      - startingAmount
      - status
      - stops
      - submittedCount
      - title
      - transportNote
      - version
      - waitlistedCount
    OrganiserTourCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        registrationClosesAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/TourStatus'
        submittedCount:
          type: integer
        waitlistedCount:
          type: integer
        draftCount:
          type: integer
        capacity:
          type: integer
          nullable: true
        cities:
          type: array
          items:
            type: string
          readOnly: true
      required:
      - capacity
      - cities
      - draftCount
      - endDate
      - id
      - registrationClosesAt
      - startDate
      - status
      - submittedCount
      - title
      - waitlistedCount
    OrganiserTourPage:
      type: object
      properties:
        nextPage:
          type: integer
          nullable: true
          description: Null on the last page.
        results:
          type: array
          items:
            $ref: '#/components/schemas/OrganiserTourCard'
      required:
      - nextPage
      - results
    PatchedCarInputRequest:
      type: object
      properties:
        seatsTotal:
          type: integer
          maximum: 6
          minimum: 1
          description: Passenger seats, without the driver's.
        totalCost:
          type: integer
          maximum: 10000000
          minimum: 0
        departureCity:
          type: string
          minLength: 1
          maxLength: 100
        note:
          type: string
          maxLength: 5000
    PatchedProfileInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        gender:
          $ref: '#/components/schemas/Gender'
        isClubMember:
          type: boolean
        clubName:
          type: string
          description: Required of a club member, and cleared otherwise.
          maxLength: 100
        handicap:
          type: number
          format: double
          maximum: 54
          minimum: -10
          nullable: true
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        emergencyContactName:
          type: string
          maxLength: 100
        emergencyContactPhone:
          type: string
          maxLength: 40
        pushToken:
          type: string
          maxLength: 512
    PatchedRegistrationChangeRequest:
      type: object
      description: Only the fields that are present change, also within a stop choice.
      properties:
        currentStep:
          type: integer
          maximum: 5
          minimum: 1
        departureCity:
          type: string
          maxLength: 100
        transportMode:
          $ref: '#/components/schemas/TransportMode'
        roomType:
          $ref: '#/components/schemas/RoomType'
        stopChoices:
          type: array
          items:
            $ref: '#/components/schemas/StopChoiceChangeRequest'
          maxItems: 30
        confirmedCancellationIds:
          type: array
          items:
            type: string
            format: uuid
          description: The `conflicts` of a 409 `arrangement_conflict` that the golfer
            agreed to cancel.
          maxItems: 10
    PatchedTourEditInputRequest:
      type: object
      properties:
        description:
          type: string
          maxLength: 5000
        importantNotes:
          type: string
          maxLength: 5000
        contactPhone:
          type: string
          maxLength: 40
        capacity:
          type: integer
          maximum: 10000
          minimum: 1
          nullable: true
        singleRoomFee:
          type: integer
          maximum: 10000000
          minimum: 0
        sharedRoomFee:
          type: integer
          maximum: 10000000
          minimum: 0
        accommodationNote:
          type: string
          maxLength: 5000
        organiserTransportFee:
          type: integer
          maximum: 10000000
          minimum: 0
        transportNote:
          type: string
          maxLength: 5000
        paymentInstructions:
          type: string
          maxLength: 5000
        stops:
          type: array
          items:
            $ref: '#/components/schemas/StopInputRequest'
          description: The whole list, in order. A stop that is left out is removed.
          maxItems: 30
        caddyCategories:
          type: array
          items:
            $ref: '#/components/schemas/CaddyCategoryInputRequest'
          description: The whole list, in order. A category that is left out is removed.
          maxItems: 10
        version:
          type: integer
          description: 'Required: the version of the tour that was edited.'
        title:
          type: string
          minLength: 1
          maxLength: 100
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        registrationClosesAt:
          type: string
          format: date-time
    Payment:
      type: object
      description: An entry as the organisers see it.
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PaymentKind'
        amount:
          type: integer
        date:
          type: string
          format: date
        method:
          $ref: '#/components/schemas/PaymentMethod'
        reference:
          type: string
        voidedAt:
          type: string
          format: date-time
          nullable: true
        userId:
          type: string
          format: uuid
        golferName:
          type: string
        golferPhone:
          type: string
        recordedByName:
          type: string
        voidedByName:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - amount
      - createdAt
      - date
      - golferName
      - golferPhone
      - id
      - kind
      - method
      - recordedByName
      - reference
      - userId
      - voidedAt
      - voidedByName
    PaymentInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Made by the client, so that a retry records one entry.
        userId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PaymentKind'
        amount:
          type: integer
          maximum: 10000000
          minimum: 1
        date:
          type: string
          format: date
        method:
          $ref: '#/components/schemas/PaymentMethod'
        reference:
          type: string
          maxLength: 100
      required:
      - amount
      - date
      - id
      - kind
      - method
      - userId
    PaymentKind:
      enum:
      - payment
      - refund
      type: string
    PaymentMethod:
      enum:
      - bank
      - cash
      - jazzCash
      - easypaisa
      type: string
    PendingInvitation:
      type: object
      description: An invitation by phone as its invitee sees it.
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        tour:
          $ref: '#/components/schemas/TourHeading'
        leaderName:
          type: string
      required:
      - code
      - id
      - leaderName
      - tour
    PendingRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        matchType:
          $ref: '#/components/schemas/MatchType'
        golfer:
          allOf:
          - $ref: '#/components/schemas/Golfer'
          description: The other party.
        description:
          type: string
        stop:
          allOf:
          - $ref: '#/components/schemas/StopHeading'
          nullable: true
        note:
          type: string
        players:
          type: array
          items:
            $ref: '#/components/schemas/Player'
        billEffect:
          allOf:
          - $ref: '#/components/schemas/BillEffect'
          nullable: true
          description: The effect of acceptance.
      required:
      - billEffect
      - description
      - golfer
      - id
      - matchType
      - note
      - players
      - stop
    Player:
      type: object
      properties:
        golfer:
          $ref: '#/components/schemas/Golfer'
        holes:
          type: integer
      required:
      - golfer
      - holes
    Registration:
      type: object
      description: A registration with its running estimate.
      properties:
        id:
          type: string
          format: uuid
        tourId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        groupId:
          type: string
          format: uuid
          nullable: true
        status:
          $ref: '#/components/schemas/RegistrationStatus'
        waitlistPosition:
          type: integer
          nullable: true
        currentStep:
          type: integer
        departureCity:
          type: string
        transportMode:
          allOf:
          - $ref: '#/components/schemas/TransportMode'
          nullable: true
        roomType:
          allOf:
          - $ref: '#/components/schemas/RoomType'
          nullable: true
        stopChoices:
          type: array
          items:
            $ref: '#/components/schemas/StopChoice'
        notesAcceptedAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
        invoice:
          $ref: '#/components/schemas/Invoice'
      required:
      - currentStep
      - departureCity
      - groupId
      - id
      - invoice
      - notesAcceptedAt
      - roomType
      - status
      - stopChoices
      - tourId
      - transportMode
      - updatedAt
      - userId
      - waitlistPosition
    RegistrationCounts:
      type: object
      properties:
        submitted:
          type: integer
        draft:
          type: integer
        waitlisted:
          type: integer
        cancelled:
          type: integer
      required:
      - cancelled
      - draft
      - submitted
      - waitlisted
    RegistrationPage:
      type: object
      properties:
        nextPage:
          type: integer
          nullable: true
          description: Null on the last page.
        tour:
          $ref: '#/components/schemas/TourHeading'
        counts:
          $ref: '#/components/schemas/RegistrationCounts'
        results:
          type: array
          items:
            $ref: '#/components/schemas/RegistrationRow'
      required:
      - counts
      - nextPage
      - results
      - tour
    RegistrationProgress:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/RegistrationStatus'
        currentStep:
          type: integer
      required:
      - currentStep
      - status
    RegistrationRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/RegistrationStatus'
        currentStep:
          type: integer
        departureCity:
          type: string
        transportMode:
          allOf:
          - $ref: '#/components/schemas/TransportMode'
          nullable: true
        roomType:
          allOf:
          - $ref: '#/components/schemas/RoomType'
          nullable: true
        waitlistPosition:
          type: integer
          nullable: true
        user:
          $ref: '#/components/schemas/Golfer'
        phone:
          type: string
        totalAmount:
          type: integer
        balanceAmount:
          type: integer
      required:
      - balanceAmount
      - currentStep
      - departureCity
      - id
      - phone
      - roomType
      - status
      - totalAmount
      - transportMode
      - user
      - waitlistPosition
    RegistrationState:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/RegistrationStatus'
        currentStep:
          type: integer
        notesAcceptedAt:
          type: string
          format: date-time
          nullable: true
          description: Null until a golfer whom an organiser registered has read the
            notes.
      required:
      - currentStep
      - notesAcceptedAt
      - status
    RegistrationStatus:
      enum:
      - draft
      - submitted
      - waitlisted
      - cancelled
      type: string
    RequestCodeInputRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - phone
    RequestReference:
      type: object
      properties:
        tourId:
          type: string
          format: uuid
        matchType:
          $ref: '#/components/schemas/MatchType'
      required:
      - matchType
      - tourId
    RequestStatus:
      enum:
      - requested
      - accepted
      - declined
      - cancelled
      type: string
    Role:
      enum:
      - golfer
      - organiser
      type: string
    RoomAssignmentRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        partnerId:
          type: string
          format: uuid
          nullable: true
          description: Null ends the golfer's share.
      required:
      - partnerId
      - userId
    RoomBoard:
      type: object
      properties:
        tour:
          $ref: '#/components/schemas/TourHeading'
        incoming:
          type: array
          items:
            $ref: '#/components/schemas/PendingRequest'
        outgoing:
          type: array
          items:
            $ref: '#/components/schemas/PendingRequest'
        results:
          type: array
          items:
            $ref: '#/components/schemas/MatchOption'
          description: Best first. Empty once registration is closed.
        nextOffset:
          type: integer
          nullable: true
        myRoom:
          allOf:
          - $ref: '#/components/schemas/MyRoom'
          nullable: true
      required:
      - incoming
      - myRoom
      - nextOffset
      - outgoing
      - results
      - tour
    RoomShare:
      type: object
      properties:
        id:
          type: string
          format: uuid
        requesterId:
          type: string
          format: uuid
        partnerId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/RequestStatus'
      required:
      - id
      - partnerId
      - requesterId
      - status
    RoomShareInputRequest:
      type: object
      properties:
        partnerId:
          type: string
          format: uuid
      required:
      - partnerId
    RoomType:
      enum:
      - single
      - shared
      type: string
    RosterCar:
      type: object
      properties:
        id:
          type: string
          format: uuid
        driver:
          $ref: '#/components/schemas/Golfer'
        passengers:
          type: array
          items:
            $ref: '#/components/schemas/Golfer'
      required:
      - driver
      - id
      - passengers
    RosterChoice:
      type: object
      properties:
        stopId:
          type: string
          format: uuid
        holes:
          $ref: '#/components/schemas/Holes'
        caddyCategoryId:
          type: string
          format: uuid
          nullable: true
        equipment:
          $ref: '#/components/schemas/Equipment'
        instructions:
          type: string
        courseName:
          type: string
        date:
          type: string
          format: date
        caddyName:
          type: string
          nullable: true
      required:
      - caddyCategoryId
      - caddyName
      - courseName
      - date
      - equipment
      - holes
      - instructions
      - stopId
    RosterFlight:
      type: object
      properties:
        stopId:
          type: string
          format: uuid
        teeTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          nullable: true
        members:
          type: array
          items:
            $ref: '#/components/schemas/Golfer'
      required:
      - members
      - stopId
      - teeTime
    RosterGroup:
      type: object
      properties:
        id:
          type: string
          format: uuid
        leader:
          $ref: '#/components/schemas/Golfer'
        members:
          type: array
          items:
            $ref: '#/components/schemas/Golfer'
      required:
      - id
      - leader
      - members
    SentCode:
      type: object
      properties:
        phone:
          type: string
          description: The number in E.164.
        resendAfterSeconds:
          type: integer
      required:
      - phone
      - resendAfterSeconds
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    Stop:
      type: object
      properties:
        id:
          type: string
          format: uuid
        order:
          type: integer
        courseName:
          type: string
        city:
          type: string
        date:
          type: string
          format: date
        fee9:
          type: integer
        fee18:
          type: integer
        cartFee:
          type: integer
        lunchIncluded:
          type: boolean
        lunchNote:
          type: string
        hotelName:
          type: string
      required:
      - cartFee
      - city
      - courseName
      - date
      - fee18
      - fee9
      - hotelName
      - id
      - lunchIncluded
      - lunchNote
      - order
    StopChoice:
      type: object
      properties:
        stopId:
          type: string
          format: uuid
        holes:
          $ref: '#/components/schemas/Holes'
        caddyCategoryId:
          type: string
          format: uuid
          nullable: true
        equipment:
          $ref: '#/components/schemas/Equipment'
        instructions:
          type: string
      required:
      - caddyCategoryId
      - equipment
      - holes
      - instructions
      - stopId
    StopChoiceChangeRequest:
      type: object
      properties:
        stopId:
          type: string
          format: uuid
        holes:
          $ref: '#/components/schemas/Holes'
        caddyCategoryId:
          type: string
          format: uuid
          nullable: true
        equipment:
          $ref: '#/components/schemas/Equipment'
        instructions:
          type: string
          maxLength: 300
      required:
      - stopId
    StopFlight:
      type: object
      properties:
        stop:
          $ref: '#/components/schemas/StopHeading'
        holes:
          type: integer
        myFlight:
          allOf:
          - $ref: '#/components/schemas/MyFlight'
          nullable: true
      required:
      - holes
      - myFlight
      - stop
    StopHeading:
      type: object
      properties:
        id:
          type: string
          format: uuid
        courseName:
          type: string
        date:
          type: string
          format: date
      required:
      - courseName
      - date
      - id
    StopInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: An existing stop, or a client-made id for a new one.
        courseName:
          type: string
          minLength: 1
          maxLength: 100
        city:
          type: string
          minLength: 1
          maxLength: 100
        date:
          type: string
          format: date
        fee9:
          type: integer
          maximum: 10000000
          minimum: 0
        fee18:
          type: integer
          maximum: 10000000
          minimum: 0
        cartFee:
          type: integer
          maximum: 10000000
          minimum: 0
        lunchIncluded:
          type: boolean
        lunchNote:
          type: string
          maxLength: 5000
        hotelName:
          type: string
          maxLength: 100
      required:
      - city
      - courseName
      - date
      - fee18
      - fee9
    Summary:
      type: object
      properties:
        tour:
          $ref: '#/components/schemas/Tour'
        registration:
          allOf:
          - $ref: '#/components/schemas/Registration'
          description: The golfer's newest, which may be cancelled.
        willBeWaitlisted:
          type: boolean
          description: True for a draft of a tour that is full.
        group:
          allOf:
          - $ref: '#/components/schemas/MyGroup'
          nullable: true
        car:
          allOf:
          - $ref: '#/components/schemas/MyCar'
          nullable: true
        room:
          allOf:
          - $ref: '#/components/schemas/MyRoom'
          nullable: true
        flights:
          type: array
          items:
            $ref: '#/components/schemas/MyFlight'
        announcements:
          type: array
          items:
            $ref: '#/components/schemas/SummaryAnnouncement'
          description: Newest first.
      required:
      - announcements
      - car
      - flights
      - group
      - registration
      - room
      - tour
      - willBeWaitlisted
    SummaryAnnouncement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - text
    SupplierList:
      type: object
      properties:
        title:
          type: string
        subtitle:
          type: string
        counts:
          type: array
          items:
            $ref: '#/components/schemas/ItemCount'
        sections:
          type: array
          items:
            $ref: '#/components/schemas/ListSection'
        shareText:
          type: string
      required:
      - counts
      - sections
      - shareText
      - subtitle
      - title
    SupplierLists:
      type: object
      properties:
        tour:
          $ref: '#/components/schemas/TourHeading'
        golferCount:
          type: integer
        courses:
          type: array
          items:
            $ref: '#/components/schemas/CourseList'
        rooming:
          $ref: '#/components/schemas/SupplierList'
        transport:
          $ref: '#/components/schemas/SupplierList'
      required:
      - courses
      - golferCount
      - rooming
      - tour
      - transport
    TeeSheet:
      type: object
      properties:
        stopId:
          type: string
          format: uuid
        courseName:
          type: string
        city:
          type: string
        date:
          type: string
          format: date
        firstTeeTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
        intervalMinutes:
          type: integer
        isPublished:
          type: boolean
        flights:
          type: array
          items:
            $ref: '#/components/schemas/TeeSheetFlight'
        unplacedPlayers:
          type: array
          items:
            $ref: '#/components/schemas/TeeSheetPlayer'
      required:
      - city
      - courseName
      - date
      - firstTeeTime
      - flights
      - intervalMinutes
      - isPublished
      - stopId
      - unplacedPlayers
    TeeSheetFlight:
      type: object
      properties:
        id:
          type: string
          format: uuid
        slotIndex:
          type: integer
        teeTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          nullable: true
          description: Null when it would fall after midnight.
        isPublished:
          type: boolean
          description: Whether the flight's golfers see `teeTime`.
        holes:
          allOf:
          - $ref: '#/components/schemas/Holes'
          nullable: true
          description: Null when the players differ.
        openSpotCount:
          type: integer
        players:
          type: array
          items:
            $ref: '#/components/schemas/TeeSheetPlayer'
      required:
      - holes
      - id
      - isPublished
      - openSpotCount
      - players
      - slotIndex
      - teeTime
    TeeSheetPlayer:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        name:
          type: string
        handicap:
          type: number
          format: double
          maximum: 54
          minimum: -10
          nullable: true
        holes:
          $ref: '#/components/schemas/Holes'
        isInGroup:
          type: boolean
        isDrawn:
          type: boolean
          description: False for a golfer who chose this flight, or has none.
        repeatedFlightmateNames:
          type: array
          items:
            type: string
      required:
      - handicap
      - holes
      - isDrawn
      - isInGroup
      - name
      - repeatedFlightmateNames
      - userId
    TeeSheetPublicationInputRequest:
      type: object
      properties:
        stopIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 30
          minItems: 1
      required:
      - stopIds
    TeeSlotInputRequest:
      type: object
      properties:
        flightId:
          type: string
          format: uuid
        slotIndex:
          type: integer
          minimum: 0
      required:
      - flightId
      - slotIndex
    TeeTimesInputRequest:
      type: object
      properties:
        firstTeeTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
        intervalMinutes:
          type: integer
          maximum: 30
          minimum: 5
      required:
      - firstTeeTime
      - intervalMinutes
    Tour:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        registrationClosesAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/TourStatus'
        description:
          type: string
        importantNotes:
          type: string
        contactPhone:
          type: string
        capacity:
          type: integer
          nullable: true
        singleRoomFee:
          type: integer
        sharedRoomFee:
          type: integer
        accommodationNote:
          type: string
        organiserTransportFee:
          type: integer
        transportNote:
          type: string
        paymentInstructions:
          type: string
        stops:
          type: array
          items:
            $ref: '#/components/schemas/Stop'
        caddyCategories:
          type: array
          items:
            $ref: '#/components/schemas/CaddyCategory'
      required:
      - accommodationNote
      - caddyCategories
      - capacity
      - contactPhone
      - description
      - endDate
      - id
      - importantNotes
      - organiserTransportFee
      - paymentInstructions
      - registrationClosesAt
      - sharedRoomFee
      - singleRoomFee
      - startDate
      - status
      - stops
      - title
      - transportNote
    TourCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        registrationClosesAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/TourStatus'
        cities:
          type: array
          items:
            type: string
        placesLeft:
          type: integer
          nullable: true
        registration:
          allOf:
          - $ref: '#/components/schemas/RegistrationState'
          nullable: true
      required:
      - cities
      - endDate
      - id
      - placesLeft
      - registration
      - registrationClosesAt
      - startDate
      - status
      - title
    TourCopyInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Client-made, so that a retry creates one copy.
        startDate:
          type: string
          format: date
      required:
      - startDate
    TourDetails:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        registrationClosesAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/TourStatus'
        description:
          type: string
        importantNotes:
          type: string
        contactPhone:
          type: string
        capacity:
          type: integer
          nullable: true
        singleRoomFee:
          type: integer
        sharedRoomFee:
          type: integer
        accommodationNote:
          type: string
        organiserTransportFee:
          type: integer
        transportNote:
          type: string
        paymentInstructions:
          type: string
        stops:
          type: array
          items:
            $ref: '#/components/schemas/Stop'
        caddyCategories:
          type: array
          items:
            $ref: '#/components/schemas/CaddyCategory'
        placesLeft:
          type: integer
          nullable: true
        startingAmount:
          type: integer
          description: The lowest total that a golfer can reach.
        registration:
          allOf:
          - $ref: '#/components/schemas/RegistrationState'
          nullable: true
      required:
      - accommodationNote
      - caddyCategories
      - capacity
      - contactPhone
      - description
      - endDate
      - id
      - importantNotes
      - organiserTransportFee
      - paymentInstructions
      - placesLeft
      - registration
      - registrationClosesAt
      - sharedRoomFee
      - singleRoomFee
      - startDate
      - startingAmount
      - status
      - stops
      - title
      - transportNote
    TourEditImpact:
      type: object
      properties:
        affectedGolferCount:
          type: integer
          description: Each of these golfers is notified.
        changedTotalCount:
          type: integer
        promotedGolferCount:
          type: integer
          description: Golfers who move up from the waitlist.
        scheduleChanges:
          type: array
          items:
            type: string
      required:
      - affectedGolferCount
      - changedTotalCount
      - promotedGolferCount
      - scheduleChanges
    TourEditInputRequest:
      type: object
      properties:
        description:
          type: string
          maxLength: 5000
        importantNotes:
          type: string
          maxLength: 5000
        contactPhone:
          type: string
          maxLength: 40
        capacity:
          type: integer
          maximum: 10000
          minimum: 1
          nullable: true
        singleRoomFee:
          type: integer
          maximum: 10000000
          minimum: 0
        sharedRoomFee:
          type: integer
          maximum: 10000000
          minimum: 0
        accommodationNote:
          type: string
          maxLength: 5000
        organiserTransportFee:
          type: integer
          maximum: 10000000
          minimum: 0
        transportNote:
          type: string
          maxLength: 5000
        paymentInstructions:
          type: string
          maxLength: 5000
        stops:
          type: array
          items:
            $ref: '#/components/schemas/StopInputRequest'
          description: The whole list, in order. A stop that is left out is removed.
          maxItems: 30
        caddyCategories:
          type: array
          items:
            $ref: '#/components/schemas/CaddyCategoryInputRequest'
          description: The whole list, in order. A category that is left out is removed.
          maxItems: 10
        version:
          type: integer
          description: 'Required: the version of the tour that was edited.'
        title:
          type: string
          minLength: 1
          maxLength: 100
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        registrationClosesAt:
          type: string
          format: date-time
      required:
      - version
    TourHeading:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        registrationClosesAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/TourStatus'
      required:
      - endDate
      - id
      - registrationClosesAt
      - startDate
      - status
      - title
    TourInputRequest:
      type: object
      properties:
        description:
          type: string
          maxLength: 5000
        importantNotes:
          type: string
          maxLength: 5000
        contactPhone:
          type: string
          maxLength: 40
        capacity:
          type: integer
          maximum: 10000
          minimum: 1
          nullable: true
        singleRoomFee:
          type: integer
          maximum: 10000000
          minimum: 0
        sharedRoomFee:
          type: integer
          maximum: 10000000
          minimum: 0
        accommodationNote:
          type: string
          maxLength: 5000
        organiserTransportFee:
          type: integer
          maximum: 10000000
          minimum: 0
        transportNote:
          type: string
          maxLength: 5000
        paymentInstructions:
          type: string
          maxLength: 5000
        stops:
          type: array
          items:
            $ref: '#/components/schemas/StopInputRequest'
          description: The whole list, in order. A stop that is left out is removed.
          maxItems: 30
        caddyCategories:
          type: array
          items:
            $ref: '#/components/schemas/CaddyCategoryInputRequest'
          description: The whole list, in order. A category that is left out is removed.
          maxItems: 10
        id:
          type: string
          format: uuid
          description: Client-made, so that a retry creates one tour.
        title:
          type: string
          minLength: 1
          maxLength: 100
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        registrationClosesAt:
          type: string
          format: date-time
      required:
      - endDate
      - registrationClosesAt
      - startDate
      - title
    TourPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TourCard'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    TourStatus:
      enum:
      - draft
      - open
      - closed
      - completed
      - cancelled
      type: string
    TourSuggestions:
      type: object
      properties:
        tourId:
          type: string
          format: uuid
        tourTitle:
          type: string
        options:
          type: array
          items:
            $ref: '#/components/schemas/MatchOption'
      required:
      - options
      - tourId
      - tourTitle
    TourTeeSheets:
      type: object
      properties:
        tourTitle:
          type: string
        tourStatus:
          $ref: '#/components/schemas/TourStatus'
        unplacedGolferCount:
          type: integer
          description: Golfers who lack a flight at a stop to come.
        repeatedPairCount:
          type: integer
        sheets:
          type: array
          items:
            $ref: '#/components/schemas/TeeSheet'
      required:
      - repeatedPairCount
      - sheets
      - tourStatus
      - tourTitle
      - unplacedGolferCount
    TransportMode:
      enum:
      - ownCar
      - needSeat
      - organiser
      type: string
    User:
      type: object
      description: An account as its owner and the organisers see it.
      properties:
        id:
          type: string
          format: uuid
        phone:
          type: string
        name:
          type: string
        gender:
          $ref: '#/components/schemas/Gender'
        isClubMember:
          type: boolean
        clubName:
          type: string
        handicap:
          type: number
          format: double
          maximum: 54
          minimum: -10
          nullable: true
        email:
          type: string
        emergencyContactName:
          type: string
        emergencyContactPhone:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        isProfileComplete:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - clubName
      - createdAt
      - email
      - emergencyContactName
      - emergencyContactPhone
      - gender
      - handicap
      - id
      - isClubMember
      - isProfileComplete
      - name
      - phone
      - role
    VerifyCodeInputRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        requestId:
          type: string
          minLength: 1
          description: A retry with the same value and code succeeds again.
          maxLength: 64
      required:
      - code
      - phone
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
servers:
- url: /api/v1
