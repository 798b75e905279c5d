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
components:
  schemas:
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
    Role:
      enum:
      - golfer
      - organiser
      type: string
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
    TourStatus:
      enum:
      - draft
      - open
      - closed
      - completed
      - cancelled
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
