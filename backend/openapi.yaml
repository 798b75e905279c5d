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
