openapi: 3.0.3
info:
  title: Crewbinder API
  version: '1'
paths:
  /acks:
    get:
      operationId: acks_retrieve
      description: The user's acknowledgements.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - acks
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
                $ref: '#/components/schemas/AcknowledgementCollection'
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
    post:
      operationId: acks_create
      description: |-
        Record an acknowledgement. A duplicate for the same target returns the first, with 200.

        Errors: 400 `checklist_incomplete`, 400 `acknowledgement_not_required`, 404 `not_found`.
      tags:
      - acks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcknowledgementRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Acknowledgement'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Acknowledgement'
          description: ''
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /annotations:
    get:
      operationId: annotations_retrieve
      description: The user's highlights and notes, with a tombstone for each deleted
        one.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - annotations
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
                $ref: '#/components/schemas/AnnotationCollection'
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
    post:
      operationId: annotations_create
      description: Create or replace an annotation. Concurrent edits of the body keep
        both texts.
      tags:
      - annotations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnnotationUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Annotation'
          description: ''
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /annotations/{item_id}:
    delete:
      operationId: annotations_destroy
      description: Delete an annotation for good, even if the server has not received
        it yet.
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - annotations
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
  /bulletin-progress:
    get:
      operationId: bulletin_progress_retrieve
      description: What the user has read and ticked in each bulletin.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - bulletin-progress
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
                $ref: '#/components/schemas/BulletinProgressCollection'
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
  /bulletins:
    get:
      operationId: bulletins_retrieve
      description: The bulletins assigned to the user, newest first. A withdrawn one
        is absent.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - bulletins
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
                $ref: '#/components/schemas/BulletinCollection'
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
  /bulletins/{bulletin_id}/progress:
    put:
      operationId: bulletins_progress_update
      description: Replace the ticks, if given, and keep the earliest `readAt`. Works
        after a withdrawal.
      parameters:
      - in: path
        name: bulletin_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bulletins
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProgressUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulletinProgress'
          description: ''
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
  /push-token:
    put:
      operationId: push_token_update
      description: Store the push token of this device.
      tags:
      - push-token
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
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
                        isBlank:
                          type: boolean
                        label:
                          type: string
                      required:
                      - byteCount
                      - hasText
                      - height
                      - highContrastPalette
                      - isBlank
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
  /tabs:
    get:
      operationId: tabs_retrieve
      description: The user's binder tabs, with a tombstone for each deleted one.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - tabs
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
                $ref: '#/components/schemas/TabCollection'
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
    post:
      operationId: tabs_create
      description: Create or replace a tab.
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TabUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tab'
          description: ''
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{item_id}:
    delete:
      operationId: tabs_destroy
      description: Delete a tab for good, even if the server has not received it yet.
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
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
    Acknowledgement:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        targetType:
          $ref: '#/components/schemas/TargetTypeEnum'
        targetId:
          type: string
          format: uuid
        ackedAt:
          type: string
          format: date-time
          description: The device's time when the user acknowledged.
        syncedAt:
          type: string
          format: date-time
          readOnly: true
          description: The server's receipt time.
        contentHash:
          type: string
          readOnly: true
        checkedItemIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - ackedAt
      - contentHash
      - id
      - syncedAt
      - targetId
      - targetType
    AcknowledgementCollection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Acknowledgement'
      required:
      - items
    AcknowledgementRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        targetType:
          $ref: '#/components/schemas/TargetTypeEnum'
        targetId:
          type: string
          format: uuid
        ackedAt:
          type: string
          format: date-time
          description: The device's time when the user acknowledged.
        checkedItemIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - ackedAt
      - id
      - targetId
      - targetType
    Anchor:
      type: object
      description: '`ranges` is empty for a whole page, and `passage` is null for
        a page without text.'
      properties:
        ranges:
          type: array
          items:
            $ref: '#/components/schemas/WordRange'
        imageSha256:
          type: string
          pattern: ^[0-9a-f]{64}$
        passage:
          allOf:
          - $ref: '#/components/schemas/Passage'
          nullable: true
      required:
      - imageSha256
      - passage
      - ranges
    AnchorRequest:
      type: object
      description: '`ranges` is empty for a whole page, and `passage` is null for
        a page without text.'
      properties:
        ranges:
          type: array
          items:
            $ref: '#/components/schemas/WordRangeRequest'
        imageSha256:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        passage:
          allOf:
          - $ref: '#/components/schemas/PassageRequest'
          nullable: true
      required:
      - imageSha256
      - passage
      - ranges
    Annotation:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        isDeleted:
          type: boolean
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        documentId:
          type: string
          format: uuid
          nullable: true
        revisionId:
          type: string
          format: uuid
          nullable: true
        page:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        anchorText:
          type: string
          maxLength: 200
        anchor:
          allOf:
          - $ref: '#/components/schemas/Anchor'
          nullable: true
        kind:
          $ref: '#/components/schemas/AnnotationKind'
        body:
          type: string
      required:
      - anchor
      - id
      - updatedAt
    AnnotationCollection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Annotation'
      required:
      - items
    AnnotationKind:
      enum:
      - highlight
      - note
      type: string
      description: |-
        * `highlight` - Highlight
        * `note` - Note
    AnnotationUpdateRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        mutationId:
          type: string
          format: uuid
          description: The same for every attempt of one write.
        documentId:
          type: string
          format: uuid
        revisionId:
          type: string
          format: uuid
        page:
          type: integer
          maximum: 2147483647
          minimum: 1
        anchorText:
          type: string
          maxLength: 200
        anchor:
          $ref: '#/components/schemas/AnchorRequest'
        kind:
          $ref: '#/components/schemas/AnnotationKind'
        body:
          type: string
          maxLength: 4000
        baseBody:
          type: string
          description: The body that this edit started from.
      required:
      - anchor
      - anchorText
      - baseBody
      - body
      - documentId
      - id
      - kind
      - mutationId
      - page
      - revisionId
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
        bulletinIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - bulletinIds
      - documentIds
    Bulletin:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        level:
          allOf:
          - $ref: '#/components/schemas/Level'
          description: |-
            A critical bulletin is also announced by e-mail.

            * `caution` - Caution
            * `warning` - Warning
            * `critical` - Critical
        title:
          type: string
          maxLength: 120
        publishedAt:
          type: string
          format: date-time
        requiresAck:
          type: boolean
          readOnly: true
          title: Crew must acknowledge it
        contentHash:
          type: string
          readOnly: true
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/BulletinBlock'
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
      required:
      - blocks
      - checklist
      - contentHash
      - id
      - level
      - publishedAt
      - requiresAck
      - title
    BulletinBlock:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/BulletinBlockKindEnum'
          readOnly: true
        level:
          nullable: true
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Level'
          - $ref: '#/components/schemas/NullEnum'
        html:
          type: string
          title: Text
          maxLength: 20000
      required:
      - html
      - id
      - kind
      - level
    BulletinBlockKindEnum:
      type: string
      enum:
      - text
      - callout
    BulletinCollection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Bulletin'
      required:
      - items
    BulletinProgress:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        bulletinId:
          type: string
          format: uuid
        checkedItemIds:
          type: array
          items:
            type: string
            format: uuid
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - bulletinId
      - checkedItemIds
      - readAt
    BulletinProgressCollection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/BulletinProgress'
      required:
      - items
    ChecklistItem:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        text:
          type: string
          readOnly: true
        required:
          type: boolean
          readOnly: true
      required:
      - id
      - required
      - text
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
    Level:
      enum:
      - caution
      - warning
      - critical
      type: string
      description: |-
        * `caution` - Caution
        * `warning` - Warning
        * `critical` - Critical
    NullEnum:
      enum:
      - null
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
    Passage:
      type: object
      description: The anchored text with its context, as the device's matcher describes
        it.
      properties:
        text:
          type: string
        before:
          type: string
        after:
          type: string
        heading:
          type: string
        isHeading:
          type: boolean
        isInMargin:
          type: boolean
        skippedPartCount:
          type: integer
          minimum: 0
        rivalScore:
          type: number
          format: double
          nullable: true
        rivalDifferences:
          type: array
          items:
            type: string
      required:
      - after
      - before
      - heading
      - isHeading
      - isInMargin
      - rivalDifferences
      - rivalScore
      - skippedPartCount
      - text
    PassageRequest:
      type: object
      description: The anchored text with its context, as the device's matcher describes
        it.
      properties:
        text:
          type: string
          minLength: 1
        before:
          type: string
        after:
          type: string
        heading:
          type: string
        isHeading:
          type: boolean
        isInMargin:
          type: boolean
        skippedPartCount:
          type: integer
          minimum: 0
        rivalScore:
          type: number
          format: double
          nullable: true
        rivalDifferences:
          type: array
          items:
            type: string
      required:
      - after
      - before
      - heading
      - isHeading
      - isInMargin
      - rivalDifferences
      - rivalScore
      - skippedPartCount
      - text
    ProgressUpdateRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        checkedItemIds:
          type: array
          items:
            type: string
            format: uuid
        readAt:
          type: string
          format: date-time
          nullable: true
    PushTokenRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        pushToken:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - pushToken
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
    Tab:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        isDeleted:
          type: boolean
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        documentId:
          type: string
          format: uuid
          nullable: true
        revisionId:
          type: string
          format: uuid
          nullable: true
        page:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        anchorText:
          type: string
          maxLength: 200
        anchor:
          allOf:
          - $ref: '#/components/schemas/Anchor'
          nullable: true
        label:
          type: string
          maxLength: 24
        color:
          $ref: '#/components/schemas/TabColor'
        order:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - anchor
      - id
      - updatedAt
    TabCollection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Tab'
      required:
      - items
    TabColor:
      enum:
      - blue
      - violet
      - teal
      - green
      - sky
      - indigo
      - slate
      type: string
      description: |-
        * `blue` - Blue
        * `violet` - Violet
        * `teal` - Teal
        * `green` - Green
        * `sky` - Sky
        * `indigo` - Indigo
        * `slate` - Slate
    TabUpdateRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        mutationId:
          type: string
          format: uuid
          description: The same for every attempt of one write.
        documentId:
          type: string
          format: uuid
        revisionId:
          type: string
          format: uuid
        page:
          type: integer
          maximum: 2147483647
          minimum: 1
        anchorText:
          type: string
          maxLength: 200
        anchor:
          $ref: '#/components/schemas/AnchorRequest'
        label:
          type: string
          minLength: 1
          maxLength: 24
        color:
          $ref: '#/components/schemas/TabColor'
        order:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - anchor
      - anchorText
      - color
      - documentId
      - id
      - label
      - mutationId
      - order
      - page
      - revisionId
    TargetTypeEnum:
      enum:
      - revision
      - bulletin
      type: string
      description: |-
        * `revision` - Revision
        * `bulletin` - Bulletin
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
    WordRange:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        page:
          type: integer
          minimum: 1
        firstWord:
          type: integer
          minimum: 0
        lastWord:
          type: integer
          minimum: 0
      required:
      - firstWord
      - lastWord
      - page
    WordRangeRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        page:
          type: integer
          minimum: 1
        firstWord:
          type: integer
          minimum: 0
        lastWord:
          type: integer
          minimum: 0
      required:
      - firstWord
      - lastWord
      - page
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
servers:
- url: /api/v1
