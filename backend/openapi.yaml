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
  /documents:
    get:
      operationId: documents_retrieve
      description: The user's documents, each with its published revisions, latest
        effective date first.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - documents
      security:
      - tokenAuth: []
      responses:
        '200':
          headers:
            ETag:
              schema:
                type: string
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentCollection'
          description: ''
        '304':
          headers:
            ETag:
              schema:
                type: string
          description: The collection still has the given ETag.
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /revisions/{revision_id}/file:
    get:
      operationId: revisions_file_retrieve
      description: Return the manifest, which lists the outline, the page images and
        the text ranges.
      parameters:
      - in: path
        name: revision_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - revisions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                properties:
                  formatVersion:
                    type: integer
                  pageCount:
                    type: integer
                  outline:
                    type: array
                    items:
                      type: object
                      properties:
                        title:
                          type: string
                        level:
                          type: integer
                        page:
                          type: integer
                        top:
                          type: number
                          format: double
                      required:
                      - level
                      - page
                      - title
                      - top
                  textRanges:
                    type: array
                    items:
                      type: object
                      properties:
                        firstPage:
                          type: integer
                        lastPage:
                          type: integer
                        sha256:
                          type: string
                        byteCount:
                          type: integer
                      required:
                      - byteCount
                      - firstPage
                      - lastPage
                      - sha256
                  pages:
                    type: array
                    items:
                      type: object
                      properties:
                        page:
                          type: integer
                        width:
                          type: integer
                        height:
                          type: integer
                        sha256:
                          type: string
                        byteCount:
                          type: integer
                        highContrastPalette:
                          type: string
                        hasText:
                          type: boolean
                        label:
                          type: string
                      required:
                      - byteCount
                      - hasText
                      - height
                      - highContrastPalette
                      - label
                      - page
                      - sha256
                      - width
                required:
                - formatVersion
                - outline
                - pageCount
                - pages
                - textRanges
          description: ''
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /revisions/{revision_id}/pages/{sha256}:
    get:
      operationId: revisions_pages_retrieve
      description: Return the page image with the given hash.
      parameters:
      - in: path
        name: revision_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: sha256
        schema:
          type: string
          pattern: ^[0-9a-f]{64}$
        required: true
      tags:
      - revisions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /revisions/{revision_id}/text-index:
    get:
      operationId: revisions_text_index_retrieve
      description: Return the words, boxes and links of one text range.
      parameters:
      - in: query
        name: firstPage
        schema:
          type: integer
          maximum: 5000
          minimum: 1
        description: From an entry of the manifest's textRanges.
        required: true
      - in: path
        name: revision_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - revisions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                properties:
                  pages:
                    type: array
                    items:
                      type: object
                      properties:
                        page:
                          type: integer
                        text:
                          type: string
                        boxes:
                          type: array
                          items:
                            type: number
                            format: double
                        headingLines:
                          type: array
                          items:
                            type: integer
                        links:
                          type: array
                          items:
                            type: object
                            properties:
                              box:
                                type: array
                                items:
                                  type: number
                                  format: double
                              page:
                                type: integer
                              top:
                                type: number
                                format: double
                            required:
                            - box
                            - page
                            - top
                      required:
                      - boxes
                      - headingLines
                      - links
                      - page
                      - text
                required:
                - pages
          description: ''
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
    Document:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 120
        code:
          type: string
          description: A short name, such as OM-A.
          maxLength: 12
        type:
          $ref: '#/components/schemas/DocumentType'
        currentRevisionId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: The revision in force today in UTC. Null until the first one
            takes effect.
        revisions:
          type: array
          items:
            $ref: '#/components/schemas/Revision'
      required:
      - code
      - currentRevisionId
      - id
      - revisions
      - title
      - type
    DocumentCollection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Document'
      required:
      - items
    DocumentType:
      enum:
      - manual
      - sop
      - qrh
      type: string
      description: |-
        * `manual` - Manual
        * `sop` - SOP
        * `qrh` - QRH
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
    Revision:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        documentId:
          type: string
          format: uuid
        version:
          type: string
        effectiveDate:
          type: string
          format: date
        summary:
          type: string
        pageCount:
          type: integer
        byteCount:
          type: integer
          description: The size of the download.
        requiresAck:
          type: boolean
        publishedAt:
          type: string
          format: date-time
        contentHash:
          type: string
          description: The SHA-256 of the manifest.
      required:
      - byteCount
      - contentHash
      - documentId
      - effectiveDate
      - id
      - pageCount
      - publishedAt
      - requiresAck
      - summary
      - version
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
