openapi: 3.0.3
info:
  title: Crewbinder API
  version: '1'
paths:
  /assignments:
    get:
      operationId: assignments_retrieve
      description: Return the user, their organization and the ids of the content
        assigned to them.
      tags:
      - assignments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: auth_login_create
      description: 'Sign a device in. Errors: 401 `invalid_credentials`, 403 `disabled`,
        429 `locked_out`.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: auth_logout_create
      description: Delete this device's token. The user's other devices stay signed
        in.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Account:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        user:
          $ref: '#/components/schemas/User'
        organization:
          $ref: '#/components/schemas/Organization'
        assignments:
          $ref: '#/components/schemas/Assignments'
      required:
      - assignments
      - organization
      - user
    AccountStatus:
      enum:
      - active
      - disabled
      type: string
      description: |-
        * `active` - Active
        * `disabled` - Disabled
    Assignments:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        documentIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - documentIds
    CredentialsRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        organizationCode:
          type: string
          minLength: 1
          maxLength: 50
        username:
          type: string
          minLength: 1
          maxLength: 150
        password:
          type: string
          minLength: 1
          maxLength: 1000
        deviceName:
          type: string
          default: ''
          description: The first 100 characters are kept.
      required:
      - organizationCode
      - password
      - username
    CrewRole:
      enum:
      - captain
      - first_officer
      - cabin
      - dispatch
      - other
      type: string
      description: |-
        * `captain` - Captain
        * `first_officer` - First officer
        * `cabin` - Cabin crew
        * `dispatch` - Dispatcher
        * `other` - Other
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    Organization:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        code:
          type: string
          readOnly: true
          description: Crew type this when they sign in.
        dutyPhone:
          type: string
          readOnly: true
          description: The app shows it while an emergency report is waiting to be
            sent.
      required:
      - code
      - dutyPhone
      - id
      - name
    Session:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        user:
          $ref: '#/components/schemas/User'
        organization:
          $ref: '#/components/schemas/Organization'
        assignments:
          $ref: '#/components/schemas/Assignments'
        token:
          type: string
      required:
      - assignments
      - organization
      - token
      - user
    User:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
        name:
          type: string
          title: Full name
          maxLength: 150
        username:
          type: string
          maxLength: 150
        crewRole:
          $ref: '#/components/schemas/CrewRole'
        status:
          $ref: '#/components/schemas/AccountStatus'
      required:
      - crewRole
      - id
      - name
      - orgId
      - status
      - username
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
servers:
- url: /api/v1
