openapi: 3.1.0
info:
  title: Smart Camera API
  version: 0.2.0
  description: 'Errors are `{ "message": … }`, with `field` where one input is at fault.'
components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
    camera:
      type: apiKey
      in: header
      name: Authorization
      description: '`Camera <serial>:<secret>`'
  schemas: {}
paths:
  /health:
    get:
      summary: Whether the server is ready
      tags:
        - health
      description: Open to anyone.
      security: &a1 []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
                additionalProperties: false
  /info:
    get:
      summary: What this server offers
      tags:
        - info
      description: Open to anyone.
      security: *a1
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  name:
                    type: string
                    enum:
                      - smartcam
                  version:
                    type: string
                  demo:
                    type: boolean
                  practice:
                    type: boolean
                  mail:
                    type: boolean
                  retention:
                    type: object
                    properties:
                      days:
                        type: number
                      bytes:
                        type: number
                    required:
                      - days
                      - bytes
                    additionalProperties: false
                required:
                  - name
                  - version
                  - demo
                  - practice
                  - mail
                  - retention
                additionalProperties: false
  /auth/register:
    post:
      summary:
        Start an account and send its code; or, with an invitation's link, make
        it and sign in
      tags:
        - auth
      description: Open to anyone.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                contact:
                  type: string
                  maxLength: 254
                password:
                  type: string
                  maxLength: 256
                displayName:
                  type: string
                invitation:
                  type: string
                  maxLength: 100
                deviceLabel:
                  type: string
                  maxLength: 100
              required:
                - contact
                - password
      security: *a1
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                anyOf:
                  - type: object
                    properties:
                      attempt:
                        type: string
                        pattern: ^[\w-]{1,64}$
                      delivery:
                        type: string
                        enum:
                          - mail
                          - sms
                          - console
                      invitedOnly:
                        type: boolean
                    required:
                      - attempt
                      - delivery
                      - invitedOnly
                    additionalProperties: false
                  - type: object
                    properties:
                      token:
                        type: string
                    required:
                      - token
                    additionalProperties: false
  /auth/resend:
    post:
      summary: Replace a code with a new one
      tags:
        - auth
      description: Open to anyone.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                contact:
                  type: string
                  maxLength: 254
                attempt:
                  type: string
                  pattern: ^[\w-]{1,64}$
              required:
                - contact
      security: *a1
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  attempt:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  delivery:
                    type: string
                    enum:
                      - mail
                      - sms
                      - console
                  invitedOnly:
                    type: boolean
                required:
                  - attempt
                  - delivery
                  - invitedOnly
                additionalProperties: false
  /auth/verify:
    post:
      summary: Confirm a new account and sign in
      tags:
        - auth
      description: Open to anyone.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                contact:
                  type: string
                  maxLength: 254
                code:
                  type: string
                  maxLength: 32
                  pattern: ^\d{6}$
                attempt:
                  type: string
                  pattern: ^[\w-]{1,64}$
                deviceLabel:
                  type: string
                  maxLength: 100
              required:
                - contact
                - code
      security: *a1
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  token:
                    type: string
                required:
                  - token
                additionalProperties: false
  /auth/login:
    post:
      summary: Sign in
      tags:
        - auth
      description: Open to anyone.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                contact:
                  type: string
                  maxLength: 254
                password:
                  type: string
                  minLength: 1
                  maxLength: 256
                deviceLabel:
                  type: string
                  maxLength: 100
              required:
                - contact
                - password
      security: *a1
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  token:
                    type: string
                required:
                  - token
                additionalProperties: false
  /auth/forgot:
    post:
      summary: Send a code for setting a new password
      tags:
        - auth
      description: Open to anyone.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                contact:
                  type: string
                  maxLength: 254
              required:
                - contact
      security: *a1
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  attempt:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  delivery:
                    type: string
                    enum:
                      - mail
                      - sms
                      - console
                  invitedOnly:
                    type: boolean
                required:
                  - attempt
                  - delivery
                  - invitedOnly
                additionalProperties: false
  /auth/reset:
    post:
      summary: Set a new password with a code, ending every session
      tags:
        - auth
      description: Open to anyone.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                contact:
                  type: string
                  maxLength: 254
                code:
                  type: string
                  maxLength: 32
                  pattern: ^\d{6}$
                attempt:
                  type: string
                  pattern: ^[\w-]{1,64}$
                deviceLabel:
                  type: string
                  maxLength: 100
                newPassword:
                  type: string
                  maxLength: 256
              required:
                - contact
                - code
                - newPassword
      security: *a1
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  token:
                    type: string
                required:
                  - token
                additionalProperties: false
  /auth/logout:
    post:
      summary: Sign out
      tags:
        - auth
      description: For anyone who is signed in.
      security: &a2
        - session: []
      responses:
        '200':
          description: Default Response
  /auth/password:
    post:
      summary: Change the password, ending the other sessions
      tags:
        - auth
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                currentPassword:
                  type: string
                  minLength: 1
                  maxLength: 256
                newPassword:
                  type: string
                  maxLength: 256
              required:
                - currentPassword
                - newPassword
      security: *a2
      responses:
        '200':
          description: Default Response
  /sessions:
    get:
      summary: Where the account is signed in
      tags:
        - sessions
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    userId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    deviceLabel:
                      type: string
                    lastSeen:
                      type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    lastAlertAt:
                      default: null
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                    current:
                      type: boolean
                  required:
                    - id
                    - userId
                    - deviceLabel
                    - lastSeen
                    - lastAlertAt
                    - current
                  additionalProperties: false
  /sessions/{id}:
    delete:
      summary: Sign one session out
      tags:
        - sessions
      description: For anyone who is signed in.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
  /account:
    get:
      summary: The signed-in user
      tags:
        - account
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  phone:
                    type:
                      - string
                      - 'null'
                  email:
                    type:
                      - string
                      - 'null'
                  contactConfirmed:
                    default: true
                    type: boolean
                  displayName:
                    type: string
                  administrator:
                    default: false
                    type: boolean
                  emailAlerts:
                    default: false
                    type: boolean
                  mailPictures:
                    default: false
                    type: boolean
                  addressAlerts:
                    default: false
                    type: boolean
                  forwardAll:
                    default: false
                    type: boolean
                  createdAt:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                required:
                  - id
                  - phone
                  - email
                  - contactConfirmed
                  - displayName
                  - administrator
                  - emailAlerts
                  - mailPictures
                  - addressAlerts
                  - forwardAll
                  - createdAt
                additionalProperties: false
    patch:
      summary: Change the display name, or how alerts are forwarded
      tags:
        - account
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName:
                  type: string
                emailAlerts:
                  type: boolean
                mailPictures:
                  type: boolean
                addressAlerts:
                  type: boolean
                forwardAll:
                  type: boolean
              additionalProperties: false
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  phone:
                    type:
                      - string
                      - 'null'
                  email:
                    type:
                      - string
                      - 'null'
                  contactConfirmed:
                    default: true
                    type: boolean
                  displayName:
                    type: string
                  administrator:
                    default: false
                    type: boolean
                  emailAlerts:
                    default: false
                    type: boolean
                  mailPictures:
                    default: false
                    type: boolean
                  addressAlerts:
                    default: false
                    type: boolean
                  forwardAll:
                    default: false
                    type: boolean
                  createdAt:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                required:
                  - id
                  - phone
                  - email
                  - contactConfirmed
                  - displayName
                  - administrator
                  - emailAlerts
                  - mailPictures
                  - addressAlerts
                  - forwardAll
                  - createdAt
                additionalProperties: false
    delete:
      summary: Delete the account, its cameras and its clips
      tags:
        - account
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                password:
                  type: string
                  minLength: 1
                  maxLength: 256
              required:
                - password
      security: *a2
      responses:
        '200':
          description: Default Response
  /account/code:
    post:
      summary: Send a code with which an account made by a link proves its contact
      tags:
        - account
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  attempt:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  delivery:
                    type: string
                    enum:
                      - mail
                      - sms
                      - console
                  invitedOnly:
                    type: boolean
                required:
                  - attempt
                  - delivery
                  - invitedOnly
                additionalProperties: false
  /account/confirm:
    post:
      summary: Prove the contact with that code
      tags:
        - account
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                code:
                  type: string
                  maxLength: 32
                  pattern: ^\d{6}$
                attempt:
                  type: string
                  pattern: ^[\w-]{1,64}$
              required:
                - code
      security: *a2
      responses:
        '200':
          description: Default Response
  /diagnostics:
    post:
      summary: Store a crash report
      tags:
        - diagnostics
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                deviceId:
                  type: string
                  maxLength: 100
                platform:
                  type: string
                  maxLength: 100
                message:
                  type: string
                  maxLength: 2000
                stack:
                  type: string
                  maxLength: 16000
              required:
                - deviceId
                - platform
                - message
              additionalProperties: false
      security: *a2
      responses:
        '200':
          description: Default Response
  /enrolments/{token}:
    get:
      summary: The server's authority, sealed for a stock camera
      tags:
        - enrolments
      description: Open to anyone.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{16}$
          in: path
          name: token
          required: true
      security: *a1
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  sealed:
                    type: string
                required:
                  - sealed
                additionalProperties: false
  /enrolments:
    post:
      summary: Enrol and bind a stock camera, and seal its identity
      tags:
        - enrolments
      description: Open to anyone.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                token:
                  type: string
                  pattern: ^[0-9a-f]{16}$
                proof:
                  type: string
                  pattern: ^[0-9a-f]{64}$
                model:
                  type: string
                  maxLength: 60
              required:
                - token
                - proof
                - model
      security: *a1
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  sealed:
                    type: string
                required:
                  - sealed
                additionalProperties: false
  /enrolments/waiting:
    post:
      summary: List a stock camera on the home network for a moment
      tags:
        - enrolments
      description: Open to anyone.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                publicKey:
                  type: string
                  pattern: ^[0-9a-f]{64}$
                model:
                  type: string
                  maxLength: 60
              required:
                - publicKey
                - model
      security: *a1
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  offer:
                    anyOf:
                      - type: object
                        properties:
                          offerKey:
                            type: string
                            pattern: ^[0-9a-f]{64}$
                          signature:
                            type: string
                        required:
                          - offerKey
                          - signature
                        additionalProperties: false
                      - type: 'null'
                required:
                  - offer
                additionalProperties: false
  /pairings:
    post:
      summary: Start adding a camera, or giving cameras a new network
      tags:
        - pairings
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              anyOf:
                - type: object
                  properties:
                    newOnly:
                      type: boolean
                    cameraIds:
                      minItems: 1
                      maxItems: 500
                      type: array
                      items:
                        type: string
                        pattern: ^[\w-]{1,64}$
                    publicKey:
                      type: string
                      pattern: ^[0-9a-f]{64}$
                    setupCode:
                      type: string
                      maxLength: 64
                    timeZone:
                      type: string
                      maxLength: 64
                  additionalProperties: false
                - type: 'null'
      security: *a2
      responses:
        '201':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  token:
                    type: string
                    pattern: ^[0-9a-f]{16}$
                  key:
                    type: string
                    pattern: ^([0-9a-f]{2}){32,}$
                  expiresAt:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                  server:
                    type:
                      - string
                      - 'null'
                  serial:
                    type:
                      - string
                      - 'null'
                required:
                  - token
                  - key
                  - expiresAt
                  - server
                  - serial
                additionalProperties: false
  /pairings/{token}:
    get:
      summary: The cameras that have reported this token
      tags:
        - pairings
      description: For anyone who is signed in.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: token
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  cameras:
                    type: array
                    items:
                      type: object
                      properties:
                        serial:
                          type: string
                        model:
                          type: string
                        cameraId:
                          anyOf:
                            - type: string
                              pattern: ^[\w-]{1,64}$
                            - type: 'null'
                      required:
                        - serial
                        - model
                        - cameraId
                      additionalProperties: false
                required:
                  - cameras
                additionalProperties: false
    delete:
      summary: End a pairing; cameras that were not bound return to their former network
      tags:
        - pairings
      description: For anyone who is signed in.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: token
          required: true
      responses:
        '200':
          description: Default Response
  /cameras/nearby:
    get:
      summary: Connected cameras that nobody has added
      tags:
        - cameras
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    serial:
                      type: string
                    model:
                      type: string
                  required:
                    - serial
                    - model
                  additionalProperties: false
  /cameras/bind:
    post:
      summary: Add a camera, or approve new Wi-Fi for an owned one
      tags:
        - cameras
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                serial:
                  type: string
                  pattern: ^[A-Z0-9-]{4,32}$
                token:
                  type: string
                  minLength: 1
                  maxLength: 64
                timeZone:
                  type: string
                  maxLength: 64
              required:
                - serial
                - token
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  serial:
                    type: string
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerName:
                    type: string
                  shared:
                    type: boolean
                  role:
                    default: family
                    type: string
                    enum:
                      - owner
                      - family
                      - guest
                  keepPrivate:
                    default: false
                    type: boolean
                  name:
                    type: string
                  groupId:
                    anyOf:
                      - type: string
                        pattern: ^[\w-]{1,64}$
                      - type: 'null'
                  timeZone:
                    type: string
                  model:
                    type: string
                  firmwareVersion:
                    type: string
                  capabilities:
                    type: object
                    properties:
                      microphone:
                        default: false
                        type: boolean
                      speaker:
                        default: false
                        type: boolean
                      wifi:
                        default: false
                        type: boolean
                      light:
                        default: false
                        type: boolean
                      onServer:
                        default: false
                        type: boolean
                    required:
                      - microphone
                      - speaker
                      - wifi
                      - light
                      - onServer
                    additionalProperties: false
                  online:
                    type: boolean
                  revoked:
                    default: false
                    type: boolean
                  video:
                    type: boolean
                  videoLostAt:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  guard:
                    default: alert
                    type: string
                    enum:
                      - alert
                      - record
                      - live
                      - off
                  guardPending:
                    default: false
                    type: boolean
                  notDetecting:
                    anyOf:
                      - type: string
                        enum:
                          - no-kinds
                          - schedule
                      - type: 'null'
                  rotation:
                    default: 0
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  speakerSilent:
                    default: false
                    type: boolean
                  lastSeen:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                  status:
                    type: string
                    enum:
                      - pairing
                      - online
                      - offline
                      - updating
                      - unbound
                  latestEvent:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                            pattern: ^[\w-]{1,64}$
                          type:
                            type: string
                            enum:
                              - motion
                              - human
                              - sound
                          labels:
                            default: []
                            type: array
                            items:
                              type: string
                              enum:
                                - person
                                - vehicle
                                - animal
                                - sound
                          startedAt:
                            type: string
                            format: date-time
                            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                          thumbnailUrl:
                            type:
                              - string
                              - 'null'
                        required:
                          - id
                          - type
                          - labels
                          - startedAt
                          - thumbnailUrl
                        additionalProperties: false
                      - type: 'null'
                  unseenAlerts:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                required:
                  - id
                  - serial
                  - ownerId
                  - ownerName
                  - shared
                  - role
                  - keepPrivate
                  - name
                  - groupId
                  - timeZone
                  - model
                  - firmwareVersion
                  - capabilities
                  - online
                  - revoked
                  - video
                  - videoLostAt
                  - guard
                  - guardPending
                  - notDetecting
                  - rotation
                  - speakerSilent
                  - lastSeen
                  - status
                  - latestEvent
                  - unseenAlerts
                additionalProperties: false
        '201':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  serial:
                    type: string
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerName:
                    type: string
                  shared:
                    type: boolean
                  role:
                    default: family
                    type: string
                    enum:
                      - owner
                      - family
                      - guest
                  keepPrivate:
                    default: false
                    type: boolean
                  name:
                    type: string
                  groupId:
                    anyOf:
                      - type: string
                        pattern: ^[\w-]{1,64}$
                      - type: 'null'
                  timeZone:
                    type: string
                  model:
                    type: string
                  firmwareVersion:
                    type: string
                  capabilities:
                    type: object
                    properties:
                      microphone:
                        default: false
                        type: boolean
                      speaker:
                        default: false
                        type: boolean
                      wifi:
                        default: false
                        type: boolean
                      light:
                        default: false
                        type: boolean
                      onServer:
                        default: false
                        type: boolean
                    required:
                      - microphone
                      - speaker
                      - wifi
                      - light
                      - onServer
                    additionalProperties: false
                  online:
                    type: boolean
                  revoked:
                    default: false
                    type: boolean
                  video:
                    type: boolean
                  videoLostAt:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  guard:
                    default: alert
                    type: string
                    enum:
                      - alert
                      - record
                      - live
                      - off
                  guardPending:
                    default: false
                    type: boolean
                  notDetecting:
                    anyOf:
                      - type: string
                        enum:
                          - no-kinds
                          - schedule
                      - type: 'null'
                  rotation:
                    default: 0
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  speakerSilent:
                    default: false
                    type: boolean
                  lastSeen:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                  status:
                    type: string
                    enum:
                      - pairing
                      - online
                      - offline
                      - updating
                      - unbound
                  latestEvent:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                            pattern: ^[\w-]{1,64}$
                          type:
                            type: string
                            enum:
                              - motion
                              - human
                              - sound
                          labels:
                            default: []
                            type: array
                            items:
                              type: string
                              enum:
                                - person
                                - vehicle
                                - animal
                                - sound
                          startedAt:
                            type: string
                            format: date-time
                            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                          thumbnailUrl:
                            type:
                              - string
                              - 'null'
                        required:
                          - id
                          - type
                          - labels
                          - startedAt
                          - thumbnailUrl
                        additionalProperties: false
                      - type: 'null'
                  unseenAlerts:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                required:
                  - id
                  - serial
                  - ownerId
                  - ownerName
                  - shared
                  - role
                  - keepPrivate
                  - name
                  - groupId
                  - timeZone
                  - model
                  - firmwareVersion
                  - capabilities
                  - online
                  - revoked
                  - video
                  - videoLostAt
                  - guard
                  - guardPending
                  - notDetecting
                  - rotation
                  - speakerSilent
                  - lastSeen
                  - status
                  - latestEvent
                  - unseenAlerts
                additionalProperties: false
  /cameras/{id}/revoke:
    post:
      summary: Shut a stolen camera out for good; its events stay
      tags:
        - cameras
      description: For the camera's owner. A family member gets 403.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
  /cameras:
    get:
      summary: The caller's cameras, own and shared, in their order
      tags:
        - cameras
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    serial:
                      type: string
                    ownerId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    ownerName:
                      type: string
                    shared:
                      type: boolean
                    role:
                      default: family
                      type: string
                      enum:
                        - owner
                        - family
                        - guest
                    keepPrivate:
                      default: false
                      type: boolean
                    name:
                      type: string
                    groupId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                    timeZone:
                      type: string
                    model:
                      type: string
                    firmwareVersion:
                      type: string
                    capabilities:
                      type: object
                      properties:
                        microphone:
                          default: false
                          type: boolean
                        speaker:
                          default: false
                          type: boolean
                        wifi:
                          default: false
                          type: boolean
                        light:
                          default: false
                          type: boolean
                        onServer:
                          default: false
                          type: boolean
                      required:
                        - microphone
                        - speaker
                        - wifi
                        - light
                        - onServer
                      additionalProperties: false
                    online:
                      type: boolean
                    revoked:
                      default: false
                      type: boolean
                    video:
                      type: boolean
                    videoLostAt:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                    guard:
                      default: alert
                      type: string
                      enum:
                        - alert
                        - record
                        - live
                        - off
                    guardPending:
                      default: false
                      type: boolean
                    notDetecting:
                      anyOf:
                        - type: string
                          enum:
                            - no-kinds
                            - schedule
                        - type: 'null'
                    rotation:
                      default: 0
                      type: integer
                      minimum: -9007199254740991
                      maximum: 9007199254740991
                    speakerSilent:
                      default: false
                      type: boolean
                    lastSeen:
                      type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    status:
                      type: string
                      enum:
                        - pairing
                        - online
                        - offline
                        - updating
                        - unbound
                    latestEvent:
                      anyOf:
                        - type: object
                          properties:
                            id:
                              type: string
                              pattern: ^[\w-]{1,64}$
                            type:
                              type: string
                              enum:
                                - motion
                                - human
                                - sound
                            labels:
                              default: []
                              type: array
                              items:
                                type: string
                                enum:
                                  - person
                                  - vehicle
                                  - animal
                                  - sound
                            startedAt:
                              type: string
                              format: date-time
                              pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                            thumbnailUrl:
                              type:
                                - string
                                - 'null'
                          required:
                            - id
                            - type
                            - labels
                            - startedAt
                            - thumbnailUrl
                          additionalProperties: false
                        - type: 'null'
                    unseenAlerts:
                      type: integer
                      minimum: -9007199254740991
                      maximum: 9007199254740991
                  required:
                    - id
                    - serial
                    - ownerId
                    - ownerName
                    - shared
                    - role
                    - keepPrivate
                    - name
                    - groupId
                    - timeZone
                    - model
                    - firmwareVersion
                    - capabilities
                    - online
                    - revoked
                    - video
                    - videoLostAt
                    - guard
                    - guardPending
                    - notDetecting
                    - rotation
                    - speakerSilent
                    - lastSeen
                    - status
                    - latestEvent
                    - unseenAlerts
                  additionalProperties: false
  /cameras/{id}:
    get:
      summary: One camera
      tags:
        - cameras
      description: For the camera's owner and those with an accepted share.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  serial:
                    type: string
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerName:
                    type: string
                  shared:
                    type: boolean
                  role:
                    default: family
                    type: string
                    enum:
                      - owner
                      - family
                      - guest
                  keepPrivate:
                    default: false
                    type: boolean
                  name:
                    type: string
                  groupId:
                    anyOf:
                      - type: string
                        pattern: ^[\w-]{1,64}$
                      - type: 'null'
                  timeZone:
                    type: string
                  model:
                    type: string
                  firmwareVersion:
                    type: string
                  capabilities:
                    type: object
                    properties:
                      microphone:
                        default: false
                        type: boolean
                      speaker:
                        default: false
                        type: boolean
                      wifi:
                        default: false
                        type: boolean
                      light:
                        default: false
                        type: boolean
                      onServer:
                        default: false
                        type: boolean
                    required:
                      - microphone
                      - speaker
                      - wifi
                      - light
                      - onServer
                    additionalProperties: false
                  online:
                    type: boolean
                  revoked:
                    default: false
                    type: boolean
                  video:
                    type: boolean
                  videoLostAt:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  guard:
                    default: alert
                    type: string
                    enum:
                      - alert
                      - record
                      - live
                      - off
                  guardPending:
                    default: false
                    type: boolean
                  notDetecting:
                    anyOf:
                      - type: string
                        enum:
                          - no-kinds
                          - schedule
                      - type: 'null'
                  rotation:
                    default: 0
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  speakerSilent:
                    default: false
                    type: boolean
                  lastSeen:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                  status:
                    type: string
                    enum:
                      - pairing
                      - online
                      - offline
                      - updating
                      - unbound
                  latestEvent:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                            pattern: ^[\w-]{1,64}$
                          type:
                            type: string
                            enum:
                              - motion
                              - human
                              - sound
                          labels:
                            default: []
                            type: array
                            items:
                              type: string
                              enum:
                                - person
                                - vehicle
                                - animal
                                - sound
                          startedAt:
                            type: string
                            format: date-time
                            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                          thumbnailUrl:
                            type:
                              - string
                              - 'null'
                        required:
                          - id
                          - type
                          - labels
                          - startedAt
                          - thumbnailUrl
                        additionalProperties: false
                      - type: 'null'
                  unseenAlerts:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                required:
                  - id
                  - serial
                  - ownerId
                  - ownerName
                  - shared
                  - role
                  - keepPrivate
                  - name
                  - groupId
                  - timeZone
                  - model
                  - firmwareVersion
                  - capabilities
                  - online
                  - revoked
                  - video
                  - videoLostAt
                  - guard
                  - guardPending
                  - notDetecting
                  - rotation
                  - speakerSilent
                  - lastSeen
                  - status
                  - latestEvent
                  - unseenAlerts
                additionalProperties: false
    patch:
      summary:
        Rename a camera, set its time zone or keep it private (owner), or move
        it to one of the caller's groups
      tags:
        - cameras
      description: For the camera's owner and those with an accepted share.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                groupId:
                  anyOf:
                    - type: string
                      pattern: ^[\w-]{1,64}$
                    - type: 'null'
                timeZone:
                  type: string
                  maxLength: 64
                keepPrivate:
                  type: boolean
              additionalProperties: false
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  serial:
                    type: string
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerName:
                    type: string
                  shared:
                    type: boolean
                  role:
                    default: family
                    type: string
                    enum:
                      - owner
                      - family
                      - guest
                  keepPrivate:
                    default: false
                    type: boolean
                  name:
                    type: string
                  groupId:
                    anyOf:
                      - type: string
                        pattern: ^[\w-]{1,64}$
                      - type: 'null'
                  timeZone:
                    type: string
                  model:
                    type: string
                  firmwareVersion:
                    type: string
                  capabilities:
                    type: object
                    properties:
                      microphone:
                        default: false
                        type: boolean
                      speaker:
                        default: false
                        type: boolean
                      wifi:
                        default: false
                        type: boolean
                      light:
                        default: false
                        type: boolean
                      onServer:
                        default: false
                        type: boolean
                    required:
                      - microphone
                      - speaker
                      - wifi
                      - light
                      - onServer
                    additionalProperties: false
                  online:
                    type: boolean
                  revoked:
                    default: false
                    type: boolean
                  video:
                    type: boolean
                  videoLostAt:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  guard:
                    default: alert
                    type: string
                    enum:
                      - alert
                      - record
                      - live
                      - off
                  guardPending:
                    default: false
                    type: boolean
                  notDetecting:
                    anyOf:
                      - type: string
                        enum:
                          - no-kinds
                          - schedule
                      - type: 'null'
                  rotation:
                    default: 0
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  speakerSilent:
                    default: false
                    type: boolean
                  lastSeen:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                  status:
                    type: string
                    enum:
                      - pairing
                      - online
                      - offline
                      - updating
                      - unbound
                  latestEvent:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                            pattern: ^[\w-]{1,64}$
                          type:
                            type: string
                            enum:
                              - motion
                              - human
                              - sound
                          labels:
                            default: []
                            type: array
                            items:
                              type: string
                              enum:
                                - person
                                - vehicle
                                - animal
                                - sound
                          startedAt:
                            type: string
                            format: date-time
                            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                          thumbnailUrl:
                            type:
                              - string
                              - 'null'
                        required:
                          - id
                          - type
                          - labels
                          - startedAt
                          - thumbnailUrl
                        additionalProperties: false
                      - type: 'null'
                  unseenAlerts:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                required:
                  - id
                  - serial
                  - ownerId
                  - ownerName
                  - shared
                  - role
                  - keepPrivate
                  - name
                  - groupId
                  - timeZone
                  - model
                  - firmwareVersion
                  - capabilities
                  - online
                  - revoked
                  - video
                  - videoLostAt
                  - guard
                  - guardPending
                  - notDetecting
                  - rotation
                  - speakerSilent
                  - lastSeen
                  - status
                  - latestEvent
                  - unseenAlerts
                additionalProperties: false
    delete:
      summary: Unbind a camera
      tags:
        - cameras
      description: For the camera's owner. A family member gets 403.
      parameters:
        - schema:
            type: string
          in: query
          name: keepEvents
          required: true
        - schema:
            type: string
          in: path
          name: id
          required: true
      security: *a2
      responses:
        '200':
          description: Default Response
  /cameras/{id}/factory-reset:
    post:
      summary: Unbind a camera and make it forget its network
      tags:
        - cameras
      description: For the camera's owner. A family member gets 403.
      parameters:
        - schema:
            type: string
          in: query
          name: keepEvents
          required: true
        - schema:
            type: string
          in: path
          name: id
          required: true
      security: *a2
      responses:
        '200':
          description: Default Response
  /cameras/{id}/restart:
    post:
      summary: Restart a camera
      tags:
        - cameras
      description: For the camera's owner. A family member gets 403.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
  /cameras/{id}/settings:
    get:
      summary: A camera's settings
      tags:
        - cameras
      description: For the camera's owner. A family member gets 403.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  cameraId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  rotation:
                    type: number
                    enum:
                      - 0
                      - 180
                  nightVision:
                    type: string
                    enum:
                      - auto
                      - on
                      - off
                  volume:
                    type: integer
                    minimum: 0
                    maximum: 100
                  indicatorLight:
                    type: boolean
                  shape:
                    type: string
                    enum:
                      - auto
                      - 16:9
                      - 4:3
                      - 9:16
                required:
                  - cameraId
                  - rotation
                  - nightVision
                  - volume
                  - indicatorLight
                additionalProperties: false
    patch:
      summary: Change settings; an offline camera takes them when it returns
      tags:
        - cameras
      description: For the camera's owner. A family member gets 403.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                cameraId:
                  type: string
                  pattern: ^[\w-]{1,64}$
                rotation:
                  type: number
                  enum:
                    - 0
                    - 180
                nightVision:
                  type: string
                  enum:
                    - auto
                    - on
                    - off
                volume:
                  type: integer
                  minimum: 0
                  maximum: 100
                indicatorLight:
                  type: boolean
                shape:
                  type: string
                  enum:
                    - auto
                    - 16:9
                    - 4:3
                    - 9:16
              additionalProperties: false
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  cameraId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  rotation:
                    type: number
                    enum:
                      - 0
                      - 180
                  nightVision:
                    type: string
                    enum:
                      - auto
                      - on
                      - off
                  volume:
                    type: integer
                    minimum: 0
                    maximum: 100
                  indicatorLight:
                    type: boolean
                  shape:
                    type: string
                    enum:
                      - auto
                      - 16:9
                      - 4:3
                      - 9:16
                required:
                  - cameraId
                  - rotation
                  - nightVision
                  - volume
                  - indicatorLight
                additionalProperties: false
  /cameras/{id}/detection:
    get:
      summary: What a camera detects, and what of it alerts the caller
      tags:
        - cameras
      description: For the camera's owner and those with an accepted share.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  motion:
                    type: boolean
                  human:
                    type: boolean
                  sound:
                    type: boolean
                  sensitivity:
                    type: string
                    enum:
                      - low
                      - medium
                      - high
                  zones:
                    maxItems: 4
                    type: array
                    items:
                      type: object
                      properties:
                        x:
                          type: number
                          minimum: 0
                          maximum: 1
                        y:
                          type: number
                          minimum: 0
                          maximum: 1
                        w:
                          type: number
                          minimum: 0.02
                          maximum: 1
                        h:
                          type: number
                          minimum: 0.02
                          maximum: 1
                        ignore:
                          type: boolean
                      required:
                        - x
                        - y
                        - w
                        - h
                      additionalProperties: false
                  schedule:
                    type: object
                    properties:
                      mode:
                        type: string
                        enum:
                          - always
                          - custom
                      ranges:
                        default: []
                        maxItems: 50
                        type: array
                        items:
                          type: object
                          properties:
                            weekday:
                              type: integer
                              minimum: 0
                              maximum: 6
                            start:
                              type: string
                              pattern: ^([01]\d|2[0-3]):[0-5]\d$
                            end:
                              type: string
                              pattern: ^([01]\d|2[0-3]):[0-5]\d$
                          required:
                            - weekday
                            - start
                            - end
                          additionalProperties: false
                    required:
                      - mode
                      - ranges
                    additionalProperties: false
                  cameraId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  pushEnabled:
                    type: boolean
                  alertLabels:
                    anyOf:
                      - minItems: 1
                        maxItems: 20
                        type: array
                        items:
                          type: string
                          enum:
                            - person
                            - vehicle
                            - animal
                            - sound
                      - type: 'null'
                required:
                  - motion
                  - human
                  - sound
                  - sensitivity
                  - zones
                  - schedule
                  - cameraId
                  - pushEnabled
                  - alertLabels
                additionalProperties: false
    patch:
      summary: Change detection; a family member may change only pushEnabled and
        alertLabels
      tags:
        - cameras
      description: For the camera's owner and those with an accepted share.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                motion:
                  type: boolean
                human:
                  type: boolean
                sound:
                  type: boolean
                sensitivity:
                  type: string
                  enum:
                    - low
                    - medium
                    - high
                zones:
                  maxItems: 4
                  type: array
                  items:
                    type: object
                    properties:
                      x:
                        type: number
                        minimum: 0
                        maximum: 1
                      y:
                        type: number
                        minimum: 0
                        maximum: 1
                      w:
                        type: number
                        minimum: 0.02
                        maximum: 1
                      h:
                        type: number
                        minimum: 0.02
                        maximum: 1
                      ignore:
                        type: boolean
                    required:
                      - x
                      - y
                      - w
                      - h
                schedule:
                  type: object
                  properties:
                    mode:
                      type: string
                      enum:
                        - always
                        - custom
                    ranges:
                      default: []
                      maxItems: 50
                      type: array
                      items:
                        type: object
                        properties:
                          weekday:
                            type: integer
                            minimum: 0
                            maximum: 6
                          start:
                            type: string
                            pattern: ^([01]\d|2[0-3]):[0-5]\d$
                          end:
                            type: string
                            pattern: ^([01]\d|2[0-3]):[0-5]\d$
                        required:
                          - weekday
                          - start
                          - end
                  required:
                    - mode
                cameraId:
                  type: string
                  pattern: ^[\w-]{1,64}$
                pushEnabled:
                  type: boolean
                alertLabels:
                  anyOf:
                    - minItems: 1
                      maxItems: 20
                      type: array
                      items:
                        type: string
                        enum:
                          - person
                          - vehicle
                          - animal
                          - sound
                    - type: 'null'
              additionalProperties: false
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  motion:
                    type: boolean
                  human:
                    type: boolean
                  sound:
                    type: boolean
                  sensitivity:
                    type: string
                    enum:
                      - low
                      - medium
                      - high
                  zones:
                    maxItems: 4
                    type: array
                    items:
                      type: object
                      properties:
                        x:
                          type: number
                          minimum: 0
                          maximum: 1
                        y:
                          type: number
                          minimum: 0
                          maximum: 1
                        w:
                          type: number
                          minimum: 0.02
                          maximum: 1
                        h:
                          type: number
                          minimum: 0.02
                          maximum: 1
                        ignore:
                          type: boolean
                      required:
                        - x
                        - y
                        - w
                        - h
                      additionalProperties: false
                  schedule:
                    type: object
                    properties:
                      mode:
                        type: string
                        enum:
                          - always
                          - custom
                      ranges:
                        default: []
                        maxItems: 50
                        type: array
                        items:
                          type: object
                          properties:
                            weekday:
                              type: integer
                              minimum: 0
                              maximum: 6
                            start:
                              type: string
                              pattern: ^([01]\d|2[0-3]):[0-5]\d$
                            end:
                              type: string
                              pattern: ^([01]\d|2[0-3]):[0-5]\d$
                          required:
                            - weekday
                            - start
                            - end
                          additionalProperties: false
                    required:
                      - mode
                      - ranges
                    additionalProperties: false
                  cameraId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  pushEnabled:
                    type: boolean
                  alertLabels:
                    anyOf:
                      - minItems: 1
                        maxItems: 20
                        type: array
                        items:
                          type: string
                          enum:
                            - person
                            - vehicle
                            - animal
                            - sound
                      - type: 'null'
                required:
                  - motion
                  - human
                  - sound
                  - sensitivity
                  - zones
                  - schedule
                  - cameraId
                  - pushEnabled
                  - alertLabels
                additionalProperties: false
  /cameras/{id}/snapshot:
    get:
      summary: The picture now, as a JPEG
      tags:
        - cameras
      description: For the camera's owner and those with an accepted share.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
  /snapshots/{grant}/snapshot.jpg:
    get:
      summary: The picture now, as a JPEG
      tags:
        - snapshots
      description:
        The URL is the credential. It lasts 15 minutes, and no longer than
        the access behind it.
      security: &a4 []
      parameters:
        - schema:
            type: string
          in: path
          name: grant
          required: true
      responses:
        '200':
          description: Default Response
  /cameras/{id}/snapshot-url:
    get:
      summary: A URL for the snapshot that needs no header
      tags:
        - cameras
      description: For the camera's owner and those with an accepted share.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  url:
                    type: string
                required:
                  - url
                additionalProperties: false
  /cameras/{id}/firmware:
    get:
      summary: A camera's version, and its update if there is one
      tags:
        - cameras
      description: For the camera's owner. A family member gets 403.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  version:
                    type: string
                  job:
                    anyOf:
                      - type: object
                        properties:
                          cameraId:
                            type: string
                            pattern: ^[\w-]{1,64}$
                          targetVersion:
                            type: string
                          state:
                            type: string
                            enum:
                              - available
                              - downloading
                              - installing
                              - done
                              - failed
                          progress:
                            type: integer
                            minimum: 0
                            maximum: 100
                          reason:
                            type:
                              - string
                              - 'null'
                        required:
                          - cameraId
                          - targetVersion
                          - state
                          - progress
                          - reason
                        additionalProperties: false
                      - type: 'null'
                required:
                  - version
                  - job
                additionalProperties: false
    post:
      summary: Update an online camera, or try again
      tags:
        - cameras
      description: For the camera's owner. A family member gets 403.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  cameraId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  targetVersion:
                    type: string
                  state:
                    type: string
                    enum:
                      - available
                      - downloading
                      - installing
                      - done
                      - failed
                  progress:
                    type: integer
                    minimum: 0
                    maximum: 100
                  reason:
                    type:
                      - string
                      - 'null'
                required:
                  - cameraId
                  - targetVersion
                  - state
                  - progress
                  - reason
                additionalProperties: false
  /agent/firmware:
    get:
      summary: The archive of this camera's running update
      tags:
        - agent
      description: For camera agents.
      security: &a3
        - camera: []
      responses:
        '200':
          description: Default Response
  /ip-cameras/discovered:
    get:
      summary: The ONVIF cameras on the server's networks, and its webcams
      tags:
        - ip-cameras
      description: For the home's administrator. Anyone else gets 403.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    address:
                      type: string
                    name:
                      type: string
                    model:
                      type: string
                    added:
                      type: boolean
                  required:
                    - address
                    - name
                    - model
                    - added
                  additionalProperties: false
  /ip-cameras:
    get:
      summary: How the server reaches the caller's IP cameras
      tags:
        - ip-cameras
      description: For the home's administrator. Anyone else gets 403.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    cameraId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    address:
                      type: string
                    subAddress:
                      type: string
                    username:
                      type: string
                    hasPassword:
                      type: boolean
                  required:
                    - cameraId
                    - address
                    - subAddress
                    - username
                    - hasPassword
                  additionalProperties: false
    post:
      summary: Log in to an IP camera and add it
      tags:
        - ip-cameras
      description: For the home's administrator. Anyone else gets 403.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                address:
                  type: string
                  minLength: 1
                  maxLength: 1000
                subAddress:
                  type: string
                  maxLength: 1000
                username:
                  type: string
                password:
                  type: string
                  maxLength: 128
                  pattern: ^[^\p{Cc}\p{Cs}]*$
                timeZone:
                  type: string
                  maxLength: 64
              required:
                - address
              additionalProperties: false
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  serial:
                    type: string
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerName:
                    type: string
                  shared:
                    type: boolean
                  role:
                    default: family
                    type: string
                    enum:
                      - owner
                      - family
                      - guest
                  keepPrivate:
                    default: false
                    type: boolean
                  name:
                    type: string
                  groupId:
                    anyOf:
                      - type: string
                        pattern: ^[\w-]{1,64}$
                      - type: 'null'
                  timeZone:
                    type: string
                  model:
                    type: string
                  firmwareVersion:
                    type: string
                  capabilities:
                    type: object
                    properties:
                      microphone:
                        default: false
                        type: boolean
                      speaker:
                        default: false
                        type: boolean
                      wifi:
                        default: false
                        type: boolean
                      light:
                        default: false
                        type: boolean
                      onServer:
                        default: false
                        type: boolean
                    required:
                      - microphone
                      - speaker
                      - wifi
                      - light
                      - onServer
                    additionalProperties: false
                  online:
                    type: boolean
                  revoked:
                    default: false
                    type: boolean
                  video:
                    type: boolean
                  videoLostAt:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  guard:
                    default: alert
                    type: string
                    enum:
                      - alert
                      - record
                      - live
                      - off
                  guardPending:
                    default: false
                    type: boolean
                  notDetecting:
                    anyOf:
                      - type: string
                        enum:
                          - no-kinds
                          - schedule
                      - type: 'null'
                  rotation:
                    default: 0
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  speakerSilent:
                    default: false
                    type: boolean
                  lastSeen:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                  status:
                    type: string
                    enum:
                      - pairing
                      - online
                      - offline
                      - updating
                      - unbound
                  latestEvent:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                            pattern: ^[\w-]{1,64}$
                          type:
                            type: string
                            enum:
                              - motion
                              - human
                              - sound
                          labels:
                            default: []
                            type: array
                            items:
                              type: string
                              enum:
                                - person
                                - vehicle
                                - animal
                                - sound
                          startedAt:
                            type: string
                            format: date-time
                            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                          thumbnailUrl:
                            type:
                              - string
                              - 'null'
                        required:
                          - id
                          - type
                          - labels
                          - startedAt
                          - thumbnailUrl
                        additionalProperties: false
                      - type: 'null'
                  unseenAlerts:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                required:
                  - id
                  - serial
                  - ownerId
                  - ownerName
                  - shared
                  - role
                  - keepPrivate
                  - name
                  - groupId
                  - timeZone
                  - model
                  - firmwareVersion
                  - capabilities
                  - online
                  - revoked
                  - video
                  - videoLostAt
                  - guard
                  - guardPending
                  - notDetecting
                  - rotation
                  - speakerSilent
                  - lastSeen
                  - status
                  - latestEvent
                  - unseenAlerts
                additionalProperties: false
        '201':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  serial:
                    type: string
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerName:
                    type: string
                  shared:
                    type: boolean
                  role:
                    default: family
                    type: string
                    enum:
                      - owner
                      - family
                      - guest
                  keepPrivate:
                    default: false
                    type: boolean
                  name:
                    type: string
                  groupId:
                    anyOf:
                      - type: string
                        pattern: ^[\w-]{1,64}$
                      - type: 'null'
                  timeZone:
                    type: string
                  model:
                    type: string
                  firmwareVersion:
                    type: string
                  capabilities:
                    type: object
                    properties:
                      microphone:
                        default: false
                        type: boolean
                      speaker:
                        default: false
                        type: boolean
                      wifi:
                        default: false
                        type: boolean
                      light:
                        default: false
                        type: boolean
                      onServer:
                        default: false
                        type: boolean
                    required:
                      - microphone
                      - speaker
                      - wifi
                      - light
                      - onServer
                    additionalProperties: false
                  online:
                    type: boolean
                  revoked:
                    default: false
                    type: boolean
                  video:
                    type: boolean
                  videoLostAt:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  guard:
                    default: alert
                    type: string
                    enum:
                      - alert
                      - record
                      - live
                      - off
                  guardPending:
                    default: false
                    type: boolean
                  notDetecting:
                    anyOf:
                      - type: string
                        enum:
                          - no-kinds
                          - schedule
                      - type: 'null'
                  rotation:
                    default: 0
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  speakerSilent:
                    default: false
                    type: boolean
                  lastSeen:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                  status:
                    type: string
                    enum:
                      - pairing
                      - online
                      - offline
                      - updating
                      - unbound
                  latestEvent:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                            pattern: ^[\w-]{1,64}$
                          type:
                            type: string
                            enum:
                              - motion
                              - human
                              - sound
                          labels:
                            default: []
                            type: array
                            items:
                              type: string
                              enum:
                                - person
                                - vehicle
                                - animal
                                - sound
                          startedAt:
                            type: string
                            format: date-time
                            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                          thumbnailUrl:
                            type:
                              - string
                              - 'null'
                        required:
                          - id
                          - type
                          - labels
                          - startedAt
                          - thumbnailUrl
                        additionalProperties: false
                      - type: 'null'
                  unseenAlerts:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                required:
                  - id
                  - serial
                  - ownerId
                  - ownerName
                  - shared
                  - role
                  - keepPrivate
                  - name
                  - groupId
                  - timeZone
                  - model
                  - firmwareVersion
                  - capabilities
                  - online
                  - revoked
                  - video
                  - videoLostAt
                  - guard
                  - guardPending
                  - notDetecting
                  - rotation
                  - speakerSilent
                  - lastSeen
                  - status
                  - latestEvent
                  - unseenAlerts
                additionalProperties: false
  /ip-cameras/{cameraId}:
    patch:
      summary: Change an IP camera's address or login; its events stay
      tags:
        - ip-cameras
      description: For the home's administrator. Anyone else gets 403.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                address:
                  type: string
                  minLength: 1
                  maxLength: 1000
                subAddress:
                  type: string
                  maxLength: 1000
                username:
                  type: string
                password:
                  type: string
                  maxLength: 128
                  pattern: ^[^\p{Cc}\p{Cs}]*$
              additionalProperties: false
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: cameraId
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  serial:
                    type: string
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerName:
                    type: string
                  shared:
                    type: boolean
                  role:
                    default: family
                    type: string
                    enum:
                      - owner
                      - family
                      - guest
                  keepPrivate:
                    default: false
                    type: boolean
                  name:
                    type: string
                  groupId:
                    anyOf:
                      - type: string
                        pattern: ^[\w-]{1,64}$
                      - type: 'null'
                  timeZone:
                    type: string
                  model:
                    type: string
                  firmwareVersion:
                    type: string
                  capabilities:
                    type: object
                    properties:
                      microphone:
                        default: false
                        type: boolean
                      speaker:
                        default: false
                        type: boolean
                      wifi:
                        default: false
                        type: boolean
                      light:
                        default: false
                        type: boolean
                      onServer:
                        default: false
                        type: boolean
                    required:
                      - microphone
                      - speaker
                      - wifi
                      - light
                      - onServer
                    additionalProperties: false
                  online:
                    type: boolean
                  revoked:
                    default: false
                    type: boolean
                  video:
                    type: boolean
                  videoLostAt:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  guard:
                    default: alert
                    type: string
                    enum:
                      - alert
                      - record
                      - live
                      - off
                  guardPending:
                    default: false
                    type: boolean
                  notDetecting:
                    anyOf:
                      - type: string
                        enum:
                          - no-kinds
                          - schedule
                      - type: 'null'
                  rotation:
                    default: 0
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  speakerSilent:
                    default: false
                    type: boolean
                  lastSeen:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                  status:
                    type: string
                    enum:
                      - pairing
                      - online
                      - offline
                      - updating
                      - unbound
                  latestEvent:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                            pattern: ^[\w-]{1,64}$
                          type:
                            type: string
                            enum:
                              - motion
                              - human
                              - sound
                          labels:
                            default: []
                            type: array
                            items:
                              type: string
                              enum:
                                - person
                                - vehicle
                                - animal
                                - sound
                          startedAt:
                            type: string
                            format: date-time
                            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                          thumbnailUrl:
                            type:
                              - string
                              - 'null'
                        required:
                          - id
                          - type
                          - labels
                          - startedAt
                          - thumbnailUrl
                        additionalProperties: false
                      - type: 'null'
                  unseenAlerts:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                required:
                  - id
                  - serial
                  - ownerId
                  - ownerName
                  - shared
                  - role
                  - keepPrivate
                  - name
                  - groupId
                  - timeZone
                  - model
                  - firmwareVersion
                  - capabilities
                  - online
                  - revoked
                  - video
                  - videoLostAt
                  - guard
                  - guardPending
                  - notDetecting
                  - rotation
                  - speakerSilent
                  - lastSeen
                  - status
                  - latestEvent
                  - unseenAlerts
                additionalProperties: false
  /practice:
    get:
      summary: The practice camera that waits to be added
      tags:
        - practice
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  serial:
                    type: string
                  setupCode:
                    type: string
                required:
                  - serial
                  - setupCode
                additionalProperties: false
  /practice/picture:
    post:
      summary: Show a picture to the practice camera that waits
      tags:
        - practice
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
  /practice/sound:
    post:
      summary: Play a sound to the practice camera that waits
      tags:
        - practice
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
  /groups:
    get:
      summary: The caller's groups, in their order
      tags:
        - groups
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    ownerId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    name:
                      type: string
                    icon:
                      type: string
                    cameraIds:
                      type: array
                      items:
                        type: string
                        pattern: ^[\w-]{1,64}$
                    snoozedUntil:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                    modes:
                      default:
                        home: alert
                        away: alert
                        night: alert
                      type: object
                      properties:
                        home:
                          type: string
                          enum:
                            - alert
                            - record
                            - live
                            - off
                        away:
                          type: string
                          enum:
                            - alert
                            - record
                            - live
                            - off
                        night:
                          type: string
                          enum:
                            - alert
                            - record
                            - live
                            - off
                      required:
                        - home
                        - away
                        - night
                      additionalProperties: false
                    sourceId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                  required:
                    - id
                    - ownerId
                    - name
                    - icon
                    - cameraIds
                    - snoozedUntil
                    - modes
                    - sourceId
                  additionalProperties: false
    post:
      summary: Create a group, or put a deleted one back
      tags:
        - groups
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                name:
                  type: string
                icon:
                  type: string
                  enum:
                    - folder
                    - house
                    - door
                    - sofa
                    - kitchen
                    - bed
                    - baby
                    - garden
                    - car
                    - garage
                    - office
                    - pets
                    - gate
                    - shop
                    - farm
                    - building
                cameraIds:
                  maxItems: 500
                  type: array
                  items:
                    type: string
                    pattern: ^[\w-]{1,64}$
                snoozedUntil:
                  anyOf:
                    - type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    - type: 'null'
                modes:
                  type: object
                  properties:
                    home:
                      type: string
                      enum:
                        - alert
                        - record
                        - live
                        - off
                    away:
                      type: string
                      enum:
                        - alert
                        - record
                        - live
                        - off
                    night:
                      type: string
                      enum:
                        - alert
                        - record
                        - live
                        - off
                  additionalProperties: false
                sourceId:
                  anyOf:
                    - type: string
                      pattern: ^[\w-]{1,64}$
                    - type: 'null'
                position:
                  type: integer
                  minimum: 0
                  maximum: 9007199254740991
              required:
                - name
              additionalProperties: false
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  name:
                    type: string
                  icon:
                    type: string
                  cameraIds:
                    type: array
                    items:
                      type: string
                      pattern: ^[\w-]{1,64}$
                  snoozedUntil:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  modes:
                    default:
                      home: alert
                      away: alert
                      night: alert
                    type: object
                    properties:
                      home:
                        type: string
                        enum:
                          - alert
                          - record
                          - live
                          - off
                      away:
                        type: string
                        enum:
                          - alert
                          - record
                          - live
                          - off
                      night:
                        type: string
                        enum:
                          - alert
                          - record
                          - live
                          - off
                    required:
                      - home
                      - away
                      - night
                    additionalProperties: false
                  sourceId:
                    anyOf:
                      - type: string
                        pattern: ^[\w-]{1,64}$
                      - type: 'null'
                required:
                  - id
                  - ownerId
                  - name
                  - icon
                  - cameraIds
                  - snoozedUntil
                  - modes
                  - sourceId
                additionalProperties: false
  /groups/{id}:
    patch:
      summary: Change a group's name, icon, members or snooze
      tags:
        - groups
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                icon:
                  type: string
                  enum:
                    - folder
                    - house
                    - door
                    - sofa
                    - kitchen
                    - bed
                    - baby
                    - garden
                    - car
                    - garage
                    - office
                    - pets
                    - gate
                    - shop
                    - farm
                    - building
                cameraIds:
                  maxItems: 500
                  type: array
                  items:
                    type: string
                    pattern: ^[\w-]{1,64}$
                snoozedUntil:
                  anyOf:
                    - type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    - type: 'null'
                modes:
                  type: object
                  properties:
                    home:
                      type: string
                      enum:
                        - alert
                        - record
                        - live
                        - off
                    away:
                      type: string
                      enum:
                        - alert
                        - record
                        - live
                        - off
                    night:
                      type: string
                      enum:
                        - alert
                        - record
                        - live
                        - off
                  additionalProperties: false
              additionalProperties: false
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  name:
                    type: string
                  icon:
                    type: string
                  cameraIds:
                    type: array
                    items:
                      type: string
                      pattern: ^[\w-]{1,64}$
                  snoozedUntil:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  modes:
                    default:
                      home: alert
                      away: alert
                      night: alert
                    type: object
                    properties:
                      home:
                        type: string
                        enum:
                          - alert
                          - record
                          - live
                          - off
                      away:
                        type: string
                        enum:
                          - alert
                          - record
                          - live
                          - off
                      night:
                        type: string
                        enum:
                          - alert
                          - record
                          - live
                          - off
                    required:
                      - home
                      - away
                      - night
                    additionalProperties: false
                  sourceId:
                    anyOf:
                      - type: string
                        pattern: ^[\w-]{1,64}$
                      - type: 'null'
                required:
                  - id
                  - ownerId
                  - name
                  - icon
                  - cameraIds
                  - snoozedUntil
                  - modes
                  - sourceId
                additionalProperties: false
    delete:
      summary: Delete a group; its cameras move to no group
      tags:
        - groups
      description: For anyone who is signed in.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
  /groups/order:
    put:
      summary: Order the named groups among themselves
      tags:
        - groups
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                groupIds:
                  maxItems: 100
                  type: array
                  items:
                    type: string
                    pattern: ^[\w-]{1,64}$
              required:
                - groupIds
              additionalProperties: false
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    ownerId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    name:
                      type: string
                    icon:
                      type: string
                    cameraIds:
                      type: array
                      items:
                        type: string
                        pattern: ^[\w-]{1,64}$
                    snoozedUntil:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                    modes:
                      default:
                        home: alert
                        away: alert
                        night: alert
                      type: object
                      properties:
                        home:
                          type: string
                          enum:
                            - alert
                            - record
                            - live
                            - off
                        away:
                          type: string
                          enum:
                            - alert
                            - record
                            - live
                            - off
                        night:
                          type: string
                          enum:
                            - alert
                            - record
                            - live
                            - off
                      required:
                        - home
                        - away
                        - night
                      additionalProperties: false
                    sourceId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                  required:
                    - id
                    - ownerId
                    - name
                    - icon
                    - cameraIds
                    - snoozedUntil
                    - modes
                    - sourceId
                  additionalProperties: false
  /cameras/order:
    put:
      summary: Order the named cameras among themselves
      tags:
        - cameras
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                cameraIds:
                  maxItems: 500
                  type: array
                  items:
                    type: string
                    pattern: ^[\w-]{1,64}$
              required:
                - cameraIds
              additionalProperties: false
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    ownerId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    name:
                      type: string
                    icon:
                      type: string
                    cameraIds:
                      type: array
                      items:
                        type: string
                        pattern: ^[\w-]{1,64}$
                    snoozedUntil:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                    modes:
                      default:
                        home: alert
                        away: alert
                        night: alert
                      type: object
                      properties:
                        home:
                          type: string
                          enum:
                            - alert
                            - record
                            - live
                            - off
                        away:
                          type: string
                          enum:
                            - alert
                            - record
                            - live
                            - off
                        night:
                          type: string
                          enum:
                            - alert
                            - record
                            - live
                            - off
                      required:
                        - home
                        - away
                        - night
                      additionalProperties: false
                    sourceId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                  required:
                    - id
                    - ownerId
                    - name
                    - icon
                    - cameraIds
                    - snoozedUntil
                    - modes
                    - sourceId
                  additionalProperties: false
  /cameras/move:
    post:
      summary: Move cameras to a group, or to none; all of them or none
      tags:
        - cameras
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                cameraIds:
                  maxItems: 500
                  type: array
                  items:
                    type: string
                    pattern: ^[\w-]{1,64}$
                groupId:
                  anyOf:
                    - type: string
                      pattern: ^[\w-]{1,64}$
                    - type: 'null'
              required:
                - cameraIds
                - groupId
              additionalProperties: false
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    ownerId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    name:
                      type: string
                    icon:
                      type: string
                    cameraIds:
                      type: array
                      items:
                        type: string
                        pattern: ^[\w-]{1,64}$
                    snoozedUntil:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                    modes:
                      default:
                        home: alert
                        away: alert
                        night: alert
                      type: object
                      properties:
                        home:
                          type: string
                          enum:
                            - alert
                            - record
                            - live
                            - off
                        away:
                          type: string
                          enum:
                            - alert
                            - record
                            - live
                            - off
                        night:
                          type: string
                          enum:
                            - alert
                            - record
                            - live
                            - off
                      required:
                        - home
                        - away
                        - night
                      additionalProperties: false
                    sourceId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                  required:
                    - id
                    - ownerId
                    - name
                    - icon
                    - cameraIds
                    - snoozedUntil
                    - modes
                    - sourceId
                  additionalProperties: false
  /groups/{id}/detection:
    put:
      summary: Set a group to Alert or Live only in the present mode
      tags:
        - groups
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                enabled:
                  type: boolean
              required:
                - enabled
              additionalProperties: false
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    cameraId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    result:
                      type: string
                      enum:
                        - applied
                        - waiting
                        - not-owner
                  required:
                    - cameraId
                    - result
                  additionalProperties: false
  /snooze:
    get:
      summary: The snooze of all the caller's cameras
      tags:
        - snooze
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  snoozedUntil:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                required:
                  - snoozedUntil
                additionalProperties: false
    patch:
      summary: Snooze all the caller's cameras, or end that with null
      tags:
        - snooze
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                snoozedUntil:
                  anyOf:
                    - type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    - type: 'null'
              required:
                - snoozedUntil
              additionalProperties: false
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  snoozedUntil:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                required:
                  - snoozedUntil
                additionalProperties: false
  /mode:
    get:
      summary: The mode of the caller's own cameras
      tags:
        - mode
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  mode:
                    type: string
                    enum:
                      - home
                      - away
                      - night
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerName:
                    type: string
                  canSwitch:
                    type: boolean
                  setAt:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  setBy:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                            pattern: ^[\w-]{1,64}$
                          name:
                            type: string
                        required:
                          - id
                          - name
                        additionalProperties: false
                      - type: 'null'
                  setBySchedule:
                    type: boolean
                  next:
                    anyOf:
                      - type: object
                        properties:
                          mode:
                            type: string
                            enum:
                              - home
                              - away
                              - night
                          at:
                            type: string
                            format: date-time
                            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        required:
                          - mode
                          - at
                        additionalProperties: false
                      - type: 'null'
                required:
                  - mode
                  - ownerId
                  - ownerName
                  - canSwitch
                  - setAt
                  - setBy
                  - setBySchedule
                  - next
                additionalProperties: false
    put:
      summary: Switch the caller's mode, or that of an owner who allows it
      tags:
        - mode
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                mode:
                  type: string
                  enum:
                    - home
                    - away
                    - night
                ownerId:
                  type: string
                  pattern: ^[\w-]{1,64}$
              required:
                - mode
              additionalProperties: false
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  mode:
                    type: string
                    enum:
                      - home
                      - away
                      - night
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerName:
                    type: string
                  canSwitch:
                    type: boolean
                  setAt:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  setBy:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                            pattern: ^[\w-]{1,64}$
                          name:
                            type: string
                        required:
                          - id
                          - name
                        additionalProperties: false
                      - type: 'null'
                  setBySchedule:
                    type: boolean
                  next:
                    anyOf:
                      - type: object
                        properties:
                          mode:
                            type: string
                            enum:
                              - home
                              - away
                              - night
                          at:
                            type: string
                            format: date-time
                            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        required:
                          - mode
                          - at
                        additionalProperties: false
                      - type: 'null'
                required:
                  - mode
                  - ownerId
                  - ownerName
                  - canSwitch
                  - setAt
                  - setBy
                  - setBySchedule
                  - next
                additionalProperties: false
  /modes:
    get:
      summary: The caller's mode, then that of each owner whose family they are
      tags:
        - modes
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    mode:
                      type: string
                      enum:
                        - home
                        - away
                        - night
                    ownerId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    ownerName:
                      type: string
                    canSwitch:
                      type: boolean
                    setAt:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                    setBy:
                      anyOf:
                        - type: object
                          properties:
                            id:
                              type: string
                              pattern: ^[\w-]{1,64}$
                            name:
                              type: string
                          required:
                            - id
                            - name
                          additionalProperties: false
                        - type: 'null'
                    setBySchedule:
                      type: boolean
                    next:
                      anyOf:
                        - type: object
                          properties:
                            mode:
                              type: string
                              enum:
                                - home
                                - away
                                - night
                            at:
                              type: string
                              format: date-time
                              pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                          required:
                            - mode
                            - at
                          additionalProperties: false
                        - type: 'null'
                  required:
                    - mode
                    - ownerId
                    - ownerName
                    - canSwitch
                    - setAt
                    - setBy
                    - setBySchedule
                    - next
                  additionalProperties: false
  /mode/settings:
    get:
      summary: The caller's weekly schedule of modes, and who may switch
      tags:
        - mode
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  schedule:
                    anyOf:
                      - type: object
                        properties:
                          timeZone:
                            type: string
                            maxLength: 64
                          switches:
                            maxItems: 70
                            type: array
                            items:
                              type: object
                              properties:
                                weekday:
                                  type: integer
                                  minimum: 0
                                  maximum: 6
                                time:
                                  type: string
                                  pattern: ^([01]\d|2[0-3]):[0-5]\d$
                                mode:
                                  type: string
                                  enum:
                                    - home
                                    - away
                                    - night
                              required:
                                - weekday
                                - time
                                - mode
                              additionalProperties: false
                        required:
                          - timeZone
                          - switches
                        additionalProperties: false
                      - type: 'null'
                  family:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\w-]{1,64}$
                        name:
                          type: string
                        contact:
                          type: string
                      required:
                        - id
                        - name
                        - contact
                      additionalProperties: false
                  switcherIds:
                    maxItems: 500
                    type: array
                    items:
                      type: string
                      pattern: ^[\w-]{1,64}$
                required:
                  - schedule
                  - family
                  - switcherIds
                additionalProperties: false
    patch:
      summary: Change the weekly schedule, or who may switch
      tags:
        - mode
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                schedule:
                  anyOf:
                    - type: object
                      properties:
                        timeZone:
                          type: string
                          maxLength: 64
                        switches:
                          maxItems: 70
                          type: array
                          items:
                            type: object
                            properties:
                              weekday:
                                type: integer
                                minimum: 0
                                maximum: 6
                              time:
                                type: string
                                pattern: ^([01]\d|2[0-3]):[0-5]\d$
                              mode:
                                type: string
                                enum:
                                  - home
                                  - away
                                  - night
                            required:
                              - weekday
                              - time
                              - mode
                      required:
                        - timeZone
                        - switches
                    - type: 'null'
                switcherIds:
                  maxItems: 500
                  type: array
                  items:
                    type: string
                    pattern: ^[\w-]{1,64}$
              additionalProperties: false
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  schedule:
                    anyOf:
                      - type: object
                        properties:
                          timeZone:
                            type: string
                            maxLength: 64
                          switches:
                            maxItems: 70
                            type: array
                            items:
                              type: object
                              properties:
                                weekday:
                                  type: integer
                                  minimum: 0
                                  maximum: 6
                                time:
                                  type: string
                                  pattern: ^([01]\d|2[0-3]):[0-5]\d$
                                mode:
                                  type: string
                                  enum:
                                    - home
                                    - away
                                    - night
                              required:
                                - weekday
                                - time
                                - mode
                              additionalProperties: false
                        required:
                          - timeZone
                          - switches
                        additionalProperties: false
                      - type: 'null'
                  family:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\w-]{1,64}$
                        name:
                          type: string
                        contact:
                          type: string
                      required:
                        - id
                        - name
                        - contact
                      additionalProperties: false
                  switcherIds:
                    maxItems: 500
                    type: array
                    items:
                      type: string
                      pattern: ^[\w-]{1,64}$
                required:
                  - schedule
                  - family
                  - switcherIds
                additionalProperties: false
  /shares:
    get:
      summary: The shares of all the caller's own cameras
      tags:
        - shares
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    cameraId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    ownerId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    inviteeContact:
                      type: string
                    inviteeId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                    status:
                      type: string
                      enum:
                        - pending
                        - accepted
                        - declined
                        - revoked
                    role:
                      default: family
                      type: string
                      enum:
                        - family
                        - guest
                    until:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                    createdAt:
                      type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    groupId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                    inviteeName:
                      type:
                        - string
                        - 'null'
                    invitation:
                      type:
                        - string
                        - 'null'
                    invitationUrl:
                      type:
                        - string
                        - 'null'
                    invitationUntil:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                  required:
                    - id
                    - cameraId
                    - ownerId
                    - inviteeContact
                    - inviteeId
                    - status
                    - role
                    - until
                    - createdAt
                    - groupId
                    - inviteeName
                    - invitation
                    - invitationUrl
                    - invitationUntil
                  additionalProperties: false
  /cameras/{id}/shares:
    get:
      summary: A camera's shares
      tags:
        - cameras
      description: For the camera's owner. A family member gets 403.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    cameraId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    ownerId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    inviteeContact:
                      type: string
                    inviteeId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                    status:
                      type: string
                      enum:
                        - pending
                        - accepted
                        - declined
                        - revoked
                    role:
                      default: family
                      type: string
                      enum:
                        - family
                        - guest
                    until:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                    createdAt:
                      type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    groupId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                    inviteeName:
                      type:
                        - string
                        - 'null'
                    invitation:
                      type:
                        - string
                        - 'null'
                    invitationUrl:
                      type:
                        - string
                        - 'null'
                    invitationUntil:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                  required:
                    - id
                    - cameraId
                    - ownerId
                    - inviteeContact
                    - inviteeId
                    - status
                    - role
                    - until
                    - createdAt
                    - groupId
                    - inviteeName
                    - invitation
                    - invitationUrl
                    - invitationUntil
                  additionalProperties: false
    post:
      summary: Invite someone, with or without an account, to a camera
      tags:
        - cameras
      description: For the camera's owner. A family member gets 403.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                role:
                  type: string
                  enum:
                    - family
                    - guest
                until:
                  anyOf:
                    - type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    - type: 'null'
                inviteeContact:
                  type: string
                  maxLength: 254
                inviteeId:
                  type: string
                  pattern: ^[\w-]{1,64}$
              required:
                - inviteeContact
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  cameraId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  inviteeContact:
                    type: string
                  inviteeId:
                    anyOf:
                      - type: string
                        pattern: ^[\w-]{1,64}$
                      - type: 'null'
                  status:
                    type: string
                    enum:
                      - pending
                      - accepted
                      - declined
                      - revoked
                  role:
                    default: family
                    type: string
                    enum:
                      - family
                      - guest
                  until:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  createdAt:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                  groupId:
                    anyOf:
                      - type: string
                        pattern: ^[\w-]{1,64}$
                      - type: 'null'
                  inviteeName:
                    type:
                      - string
                      - 'null'
                  invitation:
                    type:
                      - string
                      - 'null'
                  invitationUrl:
                    type:
                      - string
                      - 'null'
                  invitationUntil:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                required:
                  - id
                  - cameraId
                  - ownerId
                  - inviteeContact
                  - inviteeId
                  - status
                  - role
                  - until
                  - createdAt
                  - groupId
                  - inviteeName
                  - invitation
                  - invitationUrl
                  - invitationUntil
                additionalProperties: false
  /groups/{id}/shares:
    post:
      summary: Invite someone to the caller's own cameras in a group
      tags:
        - groups
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                role:
                  type: string
                  enum:
                    - family
                    - guest
                until:
                  anyOf:
                    - type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    - type: 'null'
                inviteeContact:
                  type: string
                  maxLength: 254
                inviteeId:
                  type: string
                  pattern: ^[\w-]{1,64}$
                cameraIds:
                  minItems: 1
                  maxItems: 500
                  type: array
                  items:
                    type: string
                    pattern: ^[\w-]{1,64}$
              required:
                - inviteeContact
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    cameraId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    ownerId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    inviteeContact:
                      type: string
                    inviteeId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                    status:
                      type: string
                      enum:
                        - pending
                        - accepted
                        - declined
                        - revoked
                    role:
                      default: family
                      type: string
                      enum:
                        - family
                        - guest
                    until:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                    createdAt:
                      type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    groupId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                    inviteeName:
                      type:
                        - string
                        - 'null'
                    invitation:
                      type:
                        - string
                        - 'null'
                    invitationUrl:
                      type:
                        - string
                        - 'null'
                    invitationUntil:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                  required:
                    - id
                    - cameraId
                    - ownerId
                    - inviteeContact
                    - inviteeId
                    - status
                    - role
                    - until
                    - createdAt
                    - groupId
                    - inviteeName
                    - invitation
                    - invitationUrl
                    - invitationUntil
                  additionalProperties: false
  /shares/{id}:
    delete:
      summary: Revoke a share or an invitation
      tags:
        - shares
      description: For the camera's owner. A family member gets 403.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
  /shares/{id}/person:
    delete:
      summary: Remove this share's person from all of the caller's cameras
      tags:
        - shares
      description: For the camera's owner. A family member gets 403.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
    patch:
      summary:
        Change the role or end of this share's person, on all of the caller's
        cameras
      tags:
        - shares
      description: For the camera's owner. A family member gets 403.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                role:
                  type: string
                  enum:
                    - family
                    - guest
                until:
                  anyOf:
                    - type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    - type: 'null'
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    cameraId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    ownerId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    inviteeContact:
                      type: string
                    inviteeId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                    status:
                      type: string
                      enum:
                        - pending
                        - accepted
                        - declined
                        - revoked
                    role:
                      default: family
                      type: string
                      enum:
                        - family
                        - guest
                    until:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                    createdAt:
                      type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    groupId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                    inviteeName:
                      type:
                        - string
                        - 'null'
                    invitation:
                      type:
                        - string
                        - 'null'
                    invitationUrl:
                      type:
                        - string
                        - 'null'
                    invitationUntil:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                  required:
                    - id
                    - cameraId
                    - ownerId
                    - inviteeContact
                    - inviteeId
                    - status
                    - role
                    - until
                    - createdAt
                    - groupId
                    - inviteeName
                    - invitation
                    - invitationUrl
                    - invitationUntil
                  additionalProperties: false
  /cameras/{id}/leave:
    post:
      summary: Give up a camera that is shared with the caller
      tags:
        - cameras
      description: For the camera's owner and those with an accepted share.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
  /invites:
    get:
      summary: The caller's open invitations
      tags:
        - invites
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    cameraId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    ownerId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    inviteeContact:
                      type: string
                    inviteeId:
                      anyOf:
                        - type: string
                          pattern: ^[\w-]{1,64}$
                        - type: 'null'
                    status:
                      type: string
                      enum:
                        - pending
                        - accepted
                        - declined
                        - revoked
                    role:
                      default: family
                      type: string
                      enum:
                        - family
                        - guest
                    until:
                      anyOf:
                        - type: string
                          format: date-time
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - type: 'null'
                    createdAt:
                      type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    ownerName:
                      type: string
                    groupName:
                      type:
                        - string
                        - 'null'
                    cameras:
                      type: array
                      items:
                        type: object
                        properties:
                          id:
                            type: string
                            pattern: ^[\w-]{1,64}$
                          name:
                            type: string
                        required:
                          - id
                          - name
                        additionalProperties: false
                  required:
                    - id
                    - cameraId
                    - ownerId
                    - inviteeContact
                    - inviteeId
                    - status
                    - role
                    - until
                    - createdAt
                    - ownerName
                    - groupName
                    - cameras
                  additionalProperties: false
  /shares/{id}/accept:
    post:
      summary: 'Answer an invitation: accept all its cameras'
      tags:
        - shares
      description: For anyone who is signed in.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  cameraId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  inviteeContact:
                    type: string
                  inviteeId:
                    anyOf:
                      - type: string
                        pattern: ^[\w-]{1,64}$
                      - type: 'null'
                  status:
                    type: string
                    enum:
                      - pending
                      - accepted
                      - declined
                      - revoked
                  role:
                    default: family
                    type: string
                    enum:
                      - family
                      - guest
                  until:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  createdAt:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                required:
                  - id
                  - cameraId
                  - ownerId
                  - inviteeContact
                  - inviteeId
                  - status
                  - role
                  - until
                  - createdAt
                additionalProperties: false
  /shares/{id}/decline:
    post:
      summary: 'Answer an invitation: decline all its cameras'
      tags:
        - shares
      description: For anyone who is signed in.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  cameraId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  ownerId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  inviteeContact:
                    type: string
                  inviteeId:
                    anyOf:
                      - type: string
                        pattern: ^[\w-]{1,64}$
                      - type: 'null'
                  status:
                    type: string
                    enum:
                      - pending
                      - accepted
                      - declined
                      - revoked
                  role:
                    default: family
                    type: string
                    enum:
                      - family
                      - guest
                  until:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  createdAt:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                required:
                  - id
                  - cameraId
                  - ownerId
                  - inviteeContact
                  - inviteeId
                  - status
                  - role
                  - until
                  - createdAt
                additionalProperties: false
  /invitation/offer:
    post:
      summary: What an invitation's link offers
      tags:
        - invitation
      description: Open to anyone.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                invitation:
                  type: string
                  maxLength: 100
              required:
                - invitation
      security: *a1
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  ownerName:
                    type: string
                  groupName:
                    type:
                      - string
                      - 'null'
                  cameras:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          pattern: ^[\w-]{1,64}$
                        name:
                          type: string
                      required:
                        - id
                        - name
                      additionalProperties: false
                  role:
                    default: family
                    type: string
                    enum:
                      - family
                      - guest
                  until:
                    anyOf:
                      - type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                      - type: 'null'
                  inviteeContact:
                    type: string
                required:
                  - ownerName
                  - groupName
                  - cameras
                  - role
                  - until
                  - inviteeContact
                additionalProperties: false
  /invitation/join:
    post:
      summary: Use an invitation's link with the caller's account
      tags:
        - invitation
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                invitation:
                  type: string
                  maxLength: 100
              required:
                - invitation
      security: *a2
      responses:
        '200':
          description: Default Response
  /agent/events/{id}:
    put:
      summary: Report an event, or its growth. A repeat changes nothing
      tags:
        - agent
      description: For camera agents.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                cameraId:
                  type: string
                  pattern: ^[\w-]{1,64}$
                type:
                  type: string
                  enum:
                    - motion
                    - human
                    - sound
                labels:
                  maxItems: 32
                  type: array
                  items:
                    type: string
                startedAt:
                  type: integer
                  minimum: 0
                  maximum: 9007199254740991
                ageMs:
                  type: integer
                  minimum: 0
                  maximum: 1099511627776
                durationSec:
                  type: integer
                  minimum: 0
                  maximum: 300
                leadMs:
                  type: integer
                  minimum: 0
                  maximum: 3600000
                triggerMs:
                  type: integer
                  minimum: 0
                  maximum: 3600000
                thumbnailVersion:
                  type: integer
                  minimum: 0
                  maximum: 100
                thumbnail:
                  type: string
                  maxLength: 273068
                  format: byte
                  pattern: ^$|^(?:[0-9a-zA-Z+/]{4})*(?:(?:[0-9a-zA-Z+/]{2}==)|(?:[0-9a-zA-Z+/]{3}=))?$
                clipLost:
                  default: false
                  type: boolean
              required:
                - cameraId
                - type
                - startedAt
                - durationSec
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  thumbnailWanted:
                    type: boolean
                  videoBytes:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  clipVersion:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                required:
                  - thumbnailWanted
                  - videoBytes
                  - clipVersion
                additionalProperties: false
  /agent/events/{id}/video:
    put:
      summary: Add a piece to an event's recording, as application/octet-stream
      tags:
        - agent
      description: For camera agents.
      parameters:
        - schema:
            type: integer
            minimum: 0
            maximum: 9007199254740991
          in: query
          name: offset
          required: true
        - schema:
            type: integer
            minimum: 0
            maximum: 300
          in: query
          name: durationSec
          required: false
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  thumbnailWanted:
                    type: boolean
                  videoBytes:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  clipVersion:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                required:
                  - thumbnailWanted
                  - videoBytes
                  - clipVersion
                additionalProperties: false
  /agent/events/{id}/clip:
    put:
      summary: Upload a whole version of an event's clip, as video/mp4
      tags:
        - agent
      description: For camera agents.
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
          in: query
          name: version
          required: true
        - schema:
            type: integer
            minimum: 0
            maximum: 300
          in: query
          name: durationSec
          required: true
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          in: path
          name: id
          required: true
      security: *a3
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  thumbnailWanted:
                    type: boolean
                  videoBytes:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  clipVersion:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                required:
                  - thumbnailWanted
                  - videoBytes
                  - clipVersion
                additionalProperties: false
  /events/{id}:
    get:
      summary: One event
      tags:
        - events
      description: For the camera's owner and those with an accepted share.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  cameraId:
                    type: string
                    pattern: ^[\w-]{1,64}$
                  cameraName:
                    type: string
                  type:
                    type: string
                    enum:
                      - motion
                      - human
                      - sound
                  labels:
                    default: []
                    type: array
                    items:
                      type: string
                      enum:
                        - person
                        - vehicle
                        - animal
                        - sound
                  startedAt:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                  durationSec:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  thumbnailKey:
                    type: string
                  thumbnailUrl:
                    type:
                      - string
                      - 'null'
                  clipKey:
                    type:
                      - string
                      - 'null'
                  clipStatus:
                    type: string
                    enum:
                      - uploading
                      - ready
                      - failed
                  clipDamaged:
                    default: false
                    type: boolean
                required:
                  - id
                  - cameraId
                  - cameraName
                  - type
                  - labels
                  - startedAt
                  - durationSec
                  - thumbnailKey
                  - thumbnailUrl
                  - clipKey
                  - clipStatus
                  - clipDamaged
                additionalProperties: false
    delete:
      summary: Delete an event and its clip, for everyone
      tags:
        - events
      description: For the camera's owner. A family member gets 403.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
  /events/{id}/clip-url:
    get:
      summary: A URL of the event's clip, valid for 15 minutes; 409 until it is ready
      tags:
        - events
      description: For the camera's owner and those with an accepted share.
      parameters:
        - schema:
            type: string
          in: query
          name: prepare
          required: false
        - schema:
            type: string
          in: path
          name: id
          required: true
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  url:
                    type: string
                  downloadUrl:
                    type: string
                  fileName:
                    type: string
                  expiresAt:
                    type: string
                    format: date-time
                    pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                  preparing:
                    type: boolean
                required:
                  - url
                  - downloadUrl
                  - fileName
                  - expiresAt
                additionalProperties: false
  /events/{id}/watch-url:
    get:
      summary: A page that plays the event, also while it goes on; valid for 15 minutes
      tags:
        - events
      description: For the camera's owner and those with an accepted share.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  url:
                    type: string
                required:
                  - url
                additionalProperties: false
  /events:
    get:
      summary:
        Events, newest first, paged by a Link header. Without tz, day is in the
        zone of cameraId, or else UTC
      tags:
        - events
      description: For anyone who is signed in.
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          in: query
          name: cameraId
          required: false
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          in: query
          name: groupId
          required: false
        - schema:
            type: string
            enum:
              - motion
              - human
              - sound
          in: query
          name: type
          required: false
        - schema:
            type: string
            enum:
              - person
              - vehicle
              - animal
              - sound
          in: query
          name: label
          required: false
        - schema:
            type: string
            format: date
            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
          in: query
          name: day
          required: false
        - schema:
            type: string
            maxLength: 64
          in: query
          name: tz
          required: false
        - schema:
            type: string
            format: date-time
            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
          in: query
          name: until
          required: false
        - schema:
            type: string
            pattern: ^\d{1,15}\.[\w-]{1,64}$
          in: query
          name: cursor
          required: false
        - schema:
            default: 100
            type: integer
            minimum: 1
            maximum: 500
          in: query
          name: limit
          required: false
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    cameraId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    cameraName:
                      type: string
                    type:
                      type: string
                      enum:
                        - motion
                        - human
                        - sound
                    labels:
                      default: []
                      type: array
                      items:
                        type: string
                        enum:
                          - person
                          - vehicle
                          - animal
                          - sound
                    startedAt:
                      type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    durationSec:
                      type: integer
                      minimum: -9007199254740991
                      maximum: 9007199254740991
                    thumbnailKey:
                      type: string
                    thumbnailUrl:
                      type:
                        - string
                        - 'null'
                    clipKey:
                      type:
                        - string
                        - 'null'
                    clipStatus:
                      type: string
                      enum:
                        - uploading
                        - ready
                        - failed
                    clipDamaged:
                      default: false
                      type: boolean
                  required:
                    - id
                    - cameraId
                    - cameraName
                    - type
                    - labels
                    - startedAt
                    - durationSec
                    - thumbnailKey
                    - thumbnailUrl
                    - clipKey
                    - clipStatus
                    - clipDamaged
                  additionalProperties: false
  /events/markers:
    get:
      summary: The newest 5000 events in brief, for a timeline
      tags:
        - events
      description: For anyone who is signed in.
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          in: query
          name: cameraId
          required: false
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          in: query
          name: groupId
          required: false
        - schema:
            type: string
            enum:
              - motion
              - human
              - sound
          in: query
          name: type
          required: false
        - schema:
            type: string
            enum:
              - person
              - vehicle
              - animal
              - sound
          in: query
          name: label
          required: false
        - schema:
            type: string
            format: date
            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
          in: query
          name: day
          required: false
        - schema:
            type: string
            maxLength: 64
          in: query
          name: tz
          required: false
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    type:
                      type: string
                      enum:
                        - motion
                        - human
                        - sound
                    labels:
                      default: []
                      type: array
                      items:
                        type: string
                        enum:
                          - person
                          - vehicle
                          - animal
                          - sound
                    startedAt:
                      type: string
                      format: date-time
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    durationSec:
                      type: integer
                      minimum: -9007199254740991
                      maximum: 9007199254740991
                  required:
                    - id
                    - type
                    - labels
                    - startedAt
                    - durationSec
                  additionalProperties: false
  /events/kept:
    get:
      summary: The unbound cameras whose events the caller kept
      tags:
        - events
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    cameraId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    cameraName:
                      type: string
                    count:
                      type: integer
                      minimum: -9007199254740991
                      maximum: 9007199254740991
                  required:
                    - cameraId
                    - cameraName
                    - count
                  additionalProperties: false
  /cameras/{id}/events:
    delete:
      summary: Delete the kept events of an unbound camera
      tags:
        - cameras
      description: For the camera's owner. A family member gets 403.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
  /thumbnails/{grant}:
    get:
      summary: An event's thumbnail, as JPEG
      tags:
        - thumbnails
      description:
        The URL is the credential. It lasts 15 minutes, and no longer than
        the access behind it.
      security: *a4
      parameters:
        - schema:
            type: string
          in: path
          name: grant
          required: true
      responses:
        '200':
          description: Default Response
  /clips/{grant}/clip.mp4:
    get:
      summary: A clip, as MP4 with byte ranges
      tags:
        - clips
      description:
        The URL is the credential. It lasts 15 minutes, and no longer than
        the access behind it.
      parameters:
        - schema:
            type: string
          in: query
          name: download
          required: false
        - schema:
            type: string
          in: path
          name: grant
          required: true
      security: *a4
      responses:
        '200':
          description: Default Response
  /watch/{grant}/clips/{name}:
    get:
      summary: "A clip of the event's player, as MP4 with byte ranges: as it was
        recorded, unless `converted`"
      tags:
        - watch
      description:
        The URL is the credential. It lasts 15 minutes, and no longer than
        the access behind it.
      parameters:
        - schema:
            type: string
          in: query
          name: converted
          required: false
        - schema:
            type: string
          in: path
          name: grant
          required: true
        - schema:
            type: string
          in: path
          name: name
          required: true
      security: *a4
      responses:
        '200':
          description: Default Response
  /watch/{grant}:
    get:
      summary: An event's player
      tags:
        - watch
      description:
        The URL is the credential. It lasts 15 minutes, and no longer than
        the access behind it.
      security: *a4
      parameters:
        - schema:
            type: string
          in: path
          name: grant
          required: true
      responses:
        '200':
          description: Default Response
  /watch/{grant}/source:
    get:
      summary: What that player plays; 409 until some video has arrived
      tags:
        - watch
      description:
        The URL is the credential. It lasts 15 minutes, and no longer than
        the access behind it.
      security: *a4
      parameters:
        - schema:
            type: string
          in: path
          name: grant
          required: true
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  url:
                    type: string
                  streamType:
                    type:
                      - string
                      - 'null'
                  h265:
                    type: boolean
                  fallbacks:
                    type: array
                    items:
                      type: object
                      properties:
                        url:
                          type: string
                        streamType:
                          type:
                            - string
                            - 'null'
                      required:
                        - url
                        - streamType
                      additionalProperties: false
                  startSec:
                    type: number
                  clipKey:
                    type:
                      - string
                      - 'null'
                  durationSec:
                    type:
                      - number
                      - 'null'
                required:
                  - url
                  - streamType
                  - h265
                  - fallbacks
                  - startSec
                  - clipKey
                  - durationSec
                additionalProperties: false
  /watch/{grant}/stream:
    get:
      summary: An event that is going on, as fragmented MP4
      tags:
        - watch
      description:
        The URL is the credential. It lasts 15 minutes, and no longer than
        the access behind it.
      parameters:
        - schema:
            type: number
            minimum: 0
          in: query
          name: fromSec
          required: true
        - schema:
            type: string
          in: path
          name: grant
          required: true
      security: *a4
      responses:
        '200':
          description: Default Response
  /watch/{grant}/converted:
    get:
      summary: An event converted to H.264, as fragmented MP4; 503 while too many are
      tags:
        - watch
      description:
        The URL is the credential. It lasts 15 minutes, and no longer than
        the access behind it.
      parameters:
        - schema:
            type: number
            minimum: 0
          in: query
          name: fromSec
          required: true
        - schema:
            type: string
          in: path
          name: grant
          required: true
      security: *a4
      responses:
        '200':
          description: Default Response
  /events/seen:
    post:
      summary: "Clear the caller's unseen alerts: all, or those of a camera or group"
      tags:
        - events
      description: For anyone who is signed in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              anyOf:
                - type: object
                  properties:
                    cameraId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    groupId:
                      type: string
                      pattern: ^[\w-]{1,64}$
                - type: 'null'
      security: *a2
      responses:
        '200':
          description: Default Response
  /cameras/{id}/test-alert:
    post:
      summary:
        Send a test notice to the caller's devices, mail and alert address; 409
        with the reason if this camera would not alert them
      tags:
        - cameras
      description: For the camera's owner and those with an accepted share.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
  /account/forwarding:
    get:
      summary: The caller's alert address, and whether it or their mail is failing
      tags:
        - account
      description: For anyone who is signed in.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  mailProblem:
                    type:
                      - string
                      - 'null'
                  address:
                    anyOf:
                      - type: object
                        properties:
                          kind:
                            type: string
                            enum:
                              - ntfy
                              - gotify
                              - webhook
                          host:
                            type: string
                          problem:
                            type:
                              - string
                              - 'null'
                        required:
                          - kind
                          - host
                          - problem
                        additionalProperties: false
                      - type: 'null'
                required:
                  - mailProblem
                  - address
                additionalProperties: false
  /alert-addresses:
    get:
      summary: The home's alert addresses, without their paths and tokens
      tags:
        - alert-addresses
      description: For the home's administrator. Anyone else gets 403.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    kind:
                      type: string
                      enum:
                        - ntfy
                        - gotify
                        - webhook
                    host:
                      type: string
                    problem:
                      type:
                        - string
                        - 'null'
                    id:
                      type: string
                      pattern: ^[\w-]{1,64}$
                    contact:
                      type: string
                    enabled:
                      type: boolean
                  required:
                    - kind
                    - host
                    - problem
                    - id
                    - contact
                    - enabled
                  additionalProperties: false
    post:
      summary:
        Send a test message, and if that works make this the contact's alert
        address
      tags:
        - alert-addresses
      description: For the home's administrator. Anyone else gets 403.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                contact:
                  type: string
                  maxLength: 254
                kind:
                  type: string
                  enum:
                    - ntfy
                    - gotify
                    - webhook
                url:
                  type: string
                  maxLength: 2000
                token:
                  default: ''
                  type: string
                  maxLength: 500
                  pattern: ^[!-~]*$
              required:
                - contact
                - kind
                - url
              additionalProperties: false
      security: *a2
      responses:
        '200':
          description: Default Response
  /alert-addresses/{id}:
    delete:
      summary: Forget an alert address
      tags:
        - alert-addresses
      description: For the home's administrator. Anyone else gets 403.
      security: *a2
      parameters:
        - schema:
            type: string
          in: path
          name: id
          required: true
      responses:
        '200':
          description: Default Response
  /mail-server:
    get:
      summary: The mail server, without its password
      tags:
        - mail-server
      description: For the home's administrator. Anyone else gets 403.
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  source:
                    type: string
                    enum:
                      - none
                      - app
                      - option
                  host:
                    type: string
                  port:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  username:
                    type: string
                  from:
                    type: string
                  dailyLimit:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  problem:
                    type:
                      - string
                      - 'null'
                required:
                  - source
                  - host
                  - port
                  - username
                  - from
                  - dailyLimit
                  - problem
                additionalProperties: false
    put:
      summary: Send the caller a test mail, and keep these settings if that works
      tags:
        - mail-server
      description: For the home's administrator. Anyone else gets 403.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                host:
                  type: string
                  maxLength: 253
                  pattern: ^[\p{L}\p{N}][\p{L}\p{N}._-]*$
                port:
                  type: integer
                  minimum: 1
                  maximum: 65535
                username:
                  default: ''
                  type: string
                  maxLength: 254
                password:
                  default: ''
                  type: string
                  maxLength: 1024
                from:
                  default: ''
                  type: string
                  maxLength: 254
                dailyLimit:
                  default: 400
                  type: integer
                  minimum: 50
                  maximum: 100000
              required:
                - host
                - port
              additionalProperties: false
      security: *a2
      responses:
        '200':
          description: Default Response
    delete:
      summary: Forget the mail server
      tags:
        - mail-server
      description: For the home's administrator. Anyone else gets 403.
      security: *a2
      responses:
        '200':
          description: Default Response
  /mail-server/test:
    post:
      summary: Send the caller a test mail
      tags:
        - mail-server
      description: For the home's administrator. Anyone else gets 403.
      security: *a2
      responses:
        '200':
          description: Default Response
  /cameras/{id}/stream:
    get:
      summary: The URL of a page that plays the camera live
      tags:
        - cameras
      description: For the camera's owner and those with an accepted share.
      parameters:
        - schema:
            default: HD
            type: string
            enum:
              - SD
              - HD
          in: query
          name: quality
          required: false
        - schema:
            type: string
          in: path
          name: id
          required: true
      security: *a2
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  url:
                    type: string
                required:
                  - url
                additionalProperties: false
  /live/{grant}:
    get:
      summary: The live player
      tags:
        - live
      description:
        The URL is the credential. It lasts 15 minutes, and no longer than
        the access behind it.
      parameters:
        - schema:
            default: HD
            type: string
            enum:
              - SD
              - HD
          in: query
          name: quality
          required: false
        - schema:
            type: string
          in: query
          name: active
          required: false
        - schema:
            type: string
          in: path
          name: grant
          required: true
      security: *a4
      responses:
        '200':
          description: Default Response
  /live/{grant}/opening:
    get:
      summary: The first moments of the stream, from its last keyframe
      tags:
        - live
      description:
        The URL is the credential. It lasts 15 minutes, and no longer than
        the access behind it.
      parameters:
        - schema:
            default: HD
            type: string
            enum:
              - SD
              - HD
          in: query
          name: quality
          required: false
        - schema:
            type: string
          in: query
          name: h265
          required: false
        - schema:
            type: string
          in: path
          name: grant
          required: true
      security: *a4
      responses:
        '200':
          description: Default Response
  /live/{grant}/socket:
    get:
      summary: A viewer's video, sound and talk
      tags:
        - live
      description:
        The URL is the credential. It lasts 15 minutes, and no longer than
        the access behind it.
      security: *a4
      parameters:
        - schema:
            type: string
          in: path
          name: grant
          required: true
      responses:
        '200':
          description: Default Response
  /agent/live:
    get:
      summary: A watched camera's upload
      tags:
        - agent
      description: For camera agents.
      security: *a3
      responses:
        '200':
          description: Default Response
  /player/listen:
    get:
      summary: The page that listens for a camera's reply during setup
      tags:
        - player
      description: Open to anyone.
      security: *a1
      responses:
        '200':
          description: Default Response
