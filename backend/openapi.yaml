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
      parameters:
      - in: query
        name: omitIds
        schema:
          type: boolean
          default: false
        description: Leave out `assignments`, which grows with the content.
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
      description: Change the listed ticks, and keep the earliest `readAt`. Works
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
        required: true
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
  /change-lists:
    get:
      operationId: change_lists_retrieve
      description: One entry for each of the user's revisions that has been compared
        with the one before it.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - change-lists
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
                $ref: '#/components/schemas/ChangeListCollection'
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
  /courses:
    get:
      operationId: courses_retrieve
      description: The courses assigned to the user, by due date. A withdrawn one
        is absent.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - courses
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
                $ref: '#/components/schemas/CourseCollection'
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
  /courses/{course_id}/media/{sha256}:
    get:
      operationId: courses_media_retrieve
      description: Return one part of an image or video of a course that is assigned
        to the user.
      parameters:
      - in: path
        name: course_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: part
        schema:
          type: integer
          minimum: 0
        description: An index of the file's `parts`.
        required: true
      - in: path
        name: sha256
        schema:
          type: string
          pattern: ^[0-9a-f]{64}$
        required: true
      tags:
      - courses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/octet-stream:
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
  /device-status:
    put:
      operationId: device_status_update
      description: Report that this device synced today, and which revisions it holds.
      tags:
      - device-status
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceStatusRequest'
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
  /newsletter-reads:
    get:
      operationId: newsletter_reads_retrieve
      description: The newsletters that the user has opened.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - newsletter-reads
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
                $ref: '#/components/schemas/NewsletterReadCollection'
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
  /newsletters:
    get:
      operationId: newsletters_retrieve
      description: The newsletters assigned to the user, newest first. A withdrawn
        one is absent.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - newsletters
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
                $ref: '#/components/schemas/NewsletterCollection'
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
  /newsletters/{newsletter_id}/read:
    put:
      operationId: newsletters_read_update
      description: Keep the earliest `readAt`. Works after a withdrawal.
      parameters:
      - in: path
        name: newsletter_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - newsletters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewsletterReadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsletterRead'
          description: ''
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /progress:
    get:
      operationId: progress_retrieve
      description: The user's progress in each course that they have started.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - progress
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
                $ref: '#/components/schemas/CourseProgressCollection'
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
      operationId: progress_create
      description: |-
        Add completed lessons and quiz attempts. The server scores each attempt itself.

        Errors: 400 `invalid_attempt`, 400 `duplicate_id`, 404 `not_found`.
      tags:
      - progress
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CourseProgressUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CourseProgress'
          description: ''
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
  /reports:
    get:
      operationId: reports_retrieve
      description: The user's reports with their photos, thread and reveal log, and
        tombstones of drafts.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - reports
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
                $ref: '#/components/schemas/ReportCollection'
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
  /reports/{report_id}:
    put:
      operationId: reports_update
      description: |-
        Save a draft, or save and submit it. A replayed `mutationId` changes nothing.

        Conflicts: `version_conflict`, `report_submitted`, `report_deleted`.
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportSaveRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedReport'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportConflict'
          description: ''
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: reports_destroy
      description: 'Replace a draft with a tombstone. Conflicts: `version_conflict`,
        `report_submitted`.'
      parameters:
      - in: query
        name: baseVersion
        schema:
          type: integer
          maximum: 2147483648
          minimum: 0
          format: int64
        description: The version that was edited. 0 if new.
        required: true
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportConflict'
          description: ''
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/{report_id}/attachments:
    post:
      operationId: reports_attachments_create
      description: |-
        Add a photo to a draft. A known `key` answers 200 and changes nothing.

        Errors: 400 `too_many_photos`, `photo_too_large`, `unsupported_photo`.
        Conflicts: `report_submitted`, `report_deleted`.
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AttachmentUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttachmentUpload'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttachmentUpload'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportConflict'
          description: ''
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/{report_id}/attachments/{key}:
    get:
      operationId: reports_attachments_retrieve
      description: 'The stored photo: upright, scaled down and without metadata.'
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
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
    delete:
      operationId: reports_attachments_destroy
      description: 'Remove a photo from a draft, for good. Conflict: `report_submitted`.'
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportConflict'
          description: ''
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/{report_id}/messages:
    post:
      operationId: reports_messages_create
      description: |-
        Reply to the Safety Department. A known `id` answers 200, also after closure.

        Conflicts: `report_closed`, `report_not_submitted`.
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportMessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportMessage'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportMessage'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportConflict'
          description: ''
        default:
          description: An error. `code` is stable; `message` is for the user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /revisions/{revision_id}/changes:
    get:
      operationId: revisions_changes_retrieve
      description: Return the changes of a revision by section, changed numbers first.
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
                  changedPageCount:
                    type: integer
                  isRewritten:
                    type: boolean
                  sections:
                    type: array
                    items:
                      type: object
                      properties:
                        title:
                          type: string
                          nullable: true
                        changes:
                          type: array
                          items:
                            type: object
                            properties:
                              kind:
                                enum:
                                - text
                                - figure
                                - removedFigure
                                type: string
                              label:
                                type: string
                              hasNumberChange:
                                type: boolean
                              segments:
                                type: array
                                items:
                                  type: object
                                  properties:
                                    kind:
                                      enum:
                                      - same
                                      - removed
                                      - added
                                      type: string
                                    text:
                                      type: string
                                  required:
                                  - kind
                                  - text
                              spans:
                                type: array
                                items:
                                  type: object
                                  description: An inclusive word range of one page.
                                    `lastWord` is `firstWord - 1` if it holds no word.
                                  properties:
                                    page:
                                      type: integer
                                    firstWord:
                                      type: integer
                                    lastWord:
                                      type: integer
                                    top:
                                      type: number
                                      format: double
                                    bottom:
                                      type: number
                                      format: double
                                  required:
                                  - bottom
                                  - firstWord
                                  - lastWord
                                  - page
                                  - top
                              oldSpans:
                                type: array
                                items:
                                  type: object
                                  description: An inclusive word range of one page.
                                    `lastWord` is `firstWord - 1` if it holds no word.
                                  properties:
                                    page:
                                      type: integer
                                    firstWord:
                                      type: integer
                                    lastWord:
                                      type: integer
                                    top:
                                      type: number
                                      format: double
                                    bottom:
                                      type: number
                                      format: double
                                  required:
                                  - bottom
                                  - firstWord
                                  - lastWord
                                  - page
                                  - top
                            required:
                            - hasNumberChange
                            - kind
                            - label
                            - oldSpans
                            - segments
                            - spans
                      required:
                      - changes
                      - title
                required:
                - changedPageCount
                - formatVersion
                - isRewritten
                - sections
          description: ''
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
                        isOcr:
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
        pageValues:
          $ref: '#/components/schemas/PageValues'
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
        pageValues:
          $ref: '#/components/schemas/PageValuesRequest'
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
    Answer:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        questionId:
          type: string
          format: uuid
        optionIndex:
          type: integer
          minimum: 0
          nullable: true
          description: An index of the unshuffled options.
      required:
      - optionIndex
      - questionId
    AnswerRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        questionId:
          type: string
          format: uuid
        optionIndex:
          type: integer
          minimum: 0
          nullable: true
          description: An index of the unshuffled options.
      required:
      - optionIndex
      - questionId
    Article:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        heading:
          type: string
        body:
          type: string
          description: Sanitized HTML.
      required:
      - body
      - heading
      - id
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
        courseIds:
          type: array
          items:
            type: string
            format: uuid
        newsletterIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - bulletinIds
      - courseIds
      - documentIds
      - newsletterIds
    Attachment:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        key:
          type: string
          format: uuid
        width:
          type: integer
        height:
          type: integer
        byteCount:
          type: integer
        sha256:
          type: string
      required:
      - byteCount
      - height
      - key
      - sha256
      - width
    AttachmentUpload:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        key:
          type: string
          format: uuid
      required:
      - key
    AttachmentUploadRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        key:
          type: string
          format: uuid
        file:
          type: string
          format: binary
          writeOnly: true
      required:
      - file
      - key
    Attempt:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        editionId:
          type: string
          format: uuid
          description: The edition that the questions were drawn from.
        finishedAt:
          type: string
          format: date-time
        score:
          type: integer
          readOnly: true
        passed:
          type: boolean
          readOnly: true
      required:
      - editionId
      - finishedAt
      - id
      - passed
      - score
    AttemptRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        editionId:
          type: string
          format: uuid
          description: The edition that the questions were drawn from.
        finishedAt:
          type: string
          format: date-time
        answers:
          type: array
          items:
            $ref: '#/components/schemas/AnswerRequest'
          writeOnly: true
      required:
      - answers
      - editionId
      - finishedAt
      - id
    AuthorEnum:
      enum:
      - reporter
      - safety
      type: string
      description: |-
        * `reporter` - Reporter
        * `safety` - Safety
    BlankEnum:
      enum:
      - ''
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
    ChangeList:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        revisionId:
          type: string
          format: uuid
        baseRevisionId:
          type: string
          format: uuid
          description: The revision that it is compared with.
        changedPageCount:
          type: integer
        sha256:
          type: string
          description: Of the file.
        byteCount:
          type: integer
          description: Of the file.
      required:
      - baseRevisionId
      - byteCount
      - changedPageCount
      - revisionId
      - sha256
    ChangeListCollection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChangeList'
      required:
      - items
    CheckContent:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        prompt:
          type: string
        options:
          type: array
          items:
            type: string
        correctIndex:
          type: integer
        explanation:
          type: string
      required:
      - correctIndex
      - explanation
      - options
      - prompt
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
    CompletedLessonRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        lessonId:
          type: string
          format: uuid
        completedAt:
          type: string
          format: date-time
      required:
      - completedAt
      - lessonId
    Course:
      type: object
      description: The current edition of a course.
      properties:
        title:
          type: string
        description:
          type: string
        dueDate:
          type: string
          format: date
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/Lesson'
        quiz:
          $ref: '#/components/schemas/Quiz'
        id:
          type: string
          format: uuid
        editionId:
          type: string
          format: uuid
        publishedAt:
          type: string
          format: date-time
        media:
          type: array
          items:
            $ref: '#/components/schemas/Media'
      required:
      - description
      - dueDate
      - editionId
      - id
      - lessons
      - media
      - publishedAt
      - quiz
      - title
    CourseCollection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Course'
      required:
      - items
    CourseProgress:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        courseId:
          type: string
          format: uuid
        completedLessonIds:
          type: array
          items:
            type: string
            format: uuid
        lastScore:
          type: integer
          nullable: true
        bestScore:
          type: integer
          nullable: true
        passed:
          type: boolean
        completedAt:
          type: string
          format: date-time
          nullable: true
        attempts:
          type: array
          items:
            $ref: '#/components/schemas/Attempt'
      required:
      - attempts
      - bestScore
      - completedAt
      - completedLessonIds
      - courseId
      - lastScore
      - passed
    CourseProgressCollection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/CourseProgress'
      required:
      - items
    CourseProgressUpdateRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        courseId:
          type: string
          format: uuid
        editionId:
          type: string
          format: uuid
          description: The edition that the device holds.
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/CompletedLessonRequest'
          maxItems: 500
        attempts:
          type: array
          items:
            $ref: '#/components/schemas/AttemptRequest'
          maxItems: 500
      required:
      - courseId
      - editionId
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
    DeviceStatusRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        revisionIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10000
      required:
      - revisionIds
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
    FlightRoleEnum:
      enum:
      - pilot_flying
      - pilot_monitoring
      - other
      type: string
      description: |-
        * `pilot_flying` - Pilot flying
        * `pilot_monitoring` - Pilot monitoring
        * `other` - Other
    GalleryContent:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        images:
          type: array
          items:
            $ref: '#/components/schemas/ImageContent'
      required:
      - images
    IdentityReveal:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        revealedBy:
          type: string
        revealedAt:
          type: string
          format: date-time
        reason:
          type: string
      required:
      - id
      - reason
      - revealedAt
      - revealedBy
    ImageContent:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        media:
          $ref: '#/components/schemas/Media'
        caption:
          type: string
      required:
      - caption
      - media
    Lesson:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        slides:
          type: array
          items:
            $ref: '#/components/schemas/Slide'
      required:
      - id
      - slides
      - title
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
    Media:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        sha256:
          type: string
        byteCount:
          type: integer
        parts:
          type: array
          items:
            $ref: '#/components/schemas/MediaPart'
        contentType:
          type: string
          description: image/png, image/jpeg or video/mp4.
        width:
          type: integer
        height:
          type: integer
        durationSeconds:
          type: number
          format: double
          nullable: true
      required:
      - byteCount
      - contentType
      - durationSeconds
      - height
      - parts
      - sha256
      - width
    MediaPart:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        sha256:
          type: string
        byteCount:
          type: integer
      required:
      - byteCount
      - sha256
    Metric:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
        value:
          type: number
          format: double
        unit:
          type: string
      required:
      - id
      - label
      - unit
      - value
    Newsletter:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        subtitle:
          type: string
        publishedAt:
          type: string
          format: date-time
        articles:
          type: array
          items:
            $ref: '#/components/schemas/Article'
        metrics:
          type: array
          items:
            $ref: '#/components/schemas/Metric'
        series:
          type: array
          items:
            $ref: '#/components/schemas/Series'
        featuredBulletinIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
      required:
      - articles
      - featuredBulletinIds
      - id
      - metrics
      - publishedAt
      - series
      - subtitle
      - title
    NewsletterCollection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Newsletter'
      required:
      - items
    NewsletterRead:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        newsletterId:
          type: string
          format: uuid
          readOnly: true
        readAt:
          type: string
          format: date-time
      required:
      - newsletterId
      - readAt
    NewsletterReadCollection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/NewsletterRead'
      required:
      - items
    NewsletterReadRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        readAt:
          type: string
          format: date-time
      required:
      - readAt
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
    PageValues:
      type: object
      description: The numbers and units of a noted page on each side of its passage,
        nearest first.
      properties:
        before:
          type: array
          items:
            type: string
        after:
          type: array
          items:
            type: string
      required:
      - after
      - before
    PageValuesRequest:
      type: object
      description: The numbers and units of a noted page on each side of its passage,
        nearest first.
      properties:
        before:
          type: array
          items:
            type: string
        after:
          type: array
          items:
            type: string
      required:
      - after
      - before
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
    Point:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        date:
          type: string
          format: date
        value:
          type: number
          format: double
      required:
      - date
      - value
    ProgressUpdateRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        mutationId:
          type: string
          format: uuid
        checkedItemIds:
          type: array
          items:
            type: string
            format: uuid
        uncheckedItemIds:
          type: array
          items:
            type: string
            format: uuid
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - mutationId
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
    Question:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        prompt:
          type: string
        options:
          type: array
          items:
            type: string
        correctIndex:
          type: integer
        explanation:
          type: string
        id:
          type: string
          format: uuid
      required:
      - correctIndex
      - explanation
      - id
      - options
      - prompt
    Quiz:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        questionPool:
          type: array
          items:
            $ref: '#/components/schemas/Question'
        drawCount:
          type: integer
        passMark:
          type: integer
      required:
      - drawCount
      - passMark
      - questionPool
    Report:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        type:
          $ref: '#/components/schemas/ReportType'
        eventAt:
          type: string
          format: date-time
          nullable: true
        location:
          type: string
        narrative:
          type: string
        dutyHoursText:
          type: string
        crewRole:
          oneOf:
          - $ref: '#/components/schemas/CrewRole'
          - $ref: '#/components/schemas/BlankEnum'
        flightRole:
          oneOf:
          - $ref: '#/components/schemas/FlightRoleEnum'
          - $ref: '#/components/schemas/BlankEnum'
        tripNumber:
          type: string
        weatherCategory:
          oneOf:
          - $ref: '#/components/schemas/WeatherCategoryEnum'
          - $ref: '#/components/schemas/BlankEnum'
        emergency:
          type: boolean
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ReportStatus'
        isDeleted:
          type: boolean
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        updatedFrom:
          $ref: '#/components/schemas/UpdatedFromEnum'
        dutyHours:
          type: number
          format: double
          nullable: true
        reference:
          type: string
        outcome:
          type: string
        submittedAt:
          type: string
          format: date-time
          nullable: true
        receivedAt:
          type: string
          format: date-time
          nullable: true
        reviewStartedAt:
          type: string
          format: date-time
          nullable: true
        closedAt:
          type: string
          format: date-time
          nullable: true
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        messages:
          type: array
          items:
            $ref: '#/components/schemas/ReportMessage'
        identityReveals:
          type: array
          items:
            $ref: '#/components/schemas/IdentityReveal'
      required:
      - attachments
      - closedAt
      - crewRole
      - dutyHours
      - dutyHoursText
      - emergency
      - eventAt
      - flightRole
      - id
      - identityReveals
      - isDeleted
      - location
      - messages
      - narrative
      - outcome
      - receivedAt
      - reference
      - reviewStartedAt
      - status
      - submittedAt
      - tripNumber
      - type
      - updatedAt
      - updatedFrom
      - userId
      - version
      - weatherCategory
    ReportCollection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Report'
      required:
      - items
    ReportConflict:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        code:
          type: string
        message:
          type: string
        report:
          $ref: '#/components/schemas/Report'
      required:
      - code
      - message
      - report
    ReportMessage:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        reportId:
          type: string
          format: uuid
          readOnly: true
        author:
          allOf:
          - $ref: '#/components/schemas/AuthorEnum'
          readOnly: true
        body:
          type: string
          maxLength: 4000
        sentAt:
          type: string
          format: date-time
          description: The sender's time.
        receivedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - author
      - body
      - id
      - receivedAt
      - reportId
      - sentAt
    ReportMessageRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
          minLength: 1
          maxLength: 4000
        sentAt:
          type: string
          format: date-time
          description: The sender's time.
      required:
      - body
      - id
      - sentAt
    ReportSaveRequest:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        type:
          $ref: '#/components/schemas/ReportType'
        eventAt:
          type: string
          format: date-time
          nullable: true
        location:
          type: string
        narrative:
          type: string
        dutyHoursText:
          type: string
        crewRole:
          oneOf:
          - $ref: '#/components/schemas/CrewRole'
          - $ref: '#/components/schemas/BlankEnum'
        flightRole:
          oneOf:
          - $ref: '#/components/schemas/FlightRoleEnum'
          - $ref: '#/components/schemas/BlankEnum'
        tripNumber:
          type: string
        weatherCategory:
          oneOf:
          - $ref: '#/components/schemas/WeatherCategoryEnum'
          - $ref: '#/components/schemas/BlankEnum'
        emergency:
          type: boolean
        baseVersion:
          type: integer
          maximum: 2147483648
          minimum: 0
          format: int64
          description: The version that was edited. 0 if new.
        mutationId:
          type: string
          format: uuid
        submittedAt:
          type: string
          format: date-time
          nullable: true
          description: The device's time. If given, it submits.
      required:
      - baseVersion
      - crewRole
      - dutyHoursText
      - emergency
      - eventAt
      - flightRole
      - location
      - mutationId
      - narrative
      - tripNumber
      - type
      - weatherCategory
    ReportStatus:
      enum:
      - draft
      - submitted
      - under_review
      - closed
      type: string
      description: |-
        * `draft` - Draft
        * `submitted` - Submitted
        * `under_review` - Under review
        * `closed` - Closed
    ReportType:
      enum:
      - safety
      - hazard
      - confidential
      type: string
      description: |-
        * `safety` - Safety report
        * `hazard` - Hazard report
        * `confidential` - Confidential report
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
    SavedReport:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        type:
          $ref: '#/components/schemas/ReportType'
        eventAt:
          type: string
          format: date-time
          nullable: true
        location:
          type: string
        narrative:
          type: string
        dutyHoursText:
          type: string
        crewRole:
          oneOf:
          - $ref: '#/components/schemas/CrewRole'
          - $ref: '#/components/schemas/BlankEnum'
        flightRole:
          oneOf:
          - $ref: '#/components/schemas/FlightRoleEnum'
          - $ref: '#/components/schemas/BlankEnum'
        tripNumber:
          type: string
        weatherCategory:
          oneOf:
          - $ref: '#/components/schemas/WeatherCategoryEnum'
          - $ref: '#/components/schemas/BlankEnum'
        emergency:
          type: boolean
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ReportStatus'
        isDeleted:
          type: boolean
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        updatedFrom:
          $ref: '#/components/schemas/UpdatedFromEnum'
        dutyHours:
          type: number
          format: double
          nullable: true
        reference:
          type: string
        outcome:
          type: string
        submittedAt:
          type: string
          format: date-time
          nullable: true
        receivedAt:
          type: string
          format: date-time
          nullable: true
        reviewStartedAt:
          type: string
          format: date-time
          nullable: true
        closedAt:
          type: string
          format: date-time
          nullable: true
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        messages:
          type: array
          items:
            $ref: '#/components/schemas/ReportMessage'
        identityReveals:
          type: array
          items:
            $ref: '#/components/schemas/IdentityReveal'
        savedVersion:
          type: integer
          readOnly: true
          description: The version that this mutation produced, and the base of the
            next one.
      required:
      - attachments
      - closedAt
      - crewRole
      - dutyHours
      - dutyHoursText
      - emergency
      - eventAt
      - flightRole
      - id
      - identityReveals
      - isDeleted
      - location
      - messages
      - narrative
      - outcome
      - receivedAt
      - reference
      - reviewStartedAt
      - savedVersion
      - status
      - submittedAt
      - tripNumber
      - type
      - updatedAt
      - updatedFrom
      - userId
      - version
      - weatherCategory
    Series:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        chartTitle:
          type: string
          description: Series with the same title share a chart.
        points:
          type: array
          items:
            $ref: '#/components/schemas/Point'
      required:
      - chartTitle
      - id
      - name
      - points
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
    Slide:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/SlideKind'
        title:
          type: string
        content:
          allOf:
          - $ref: '#/components/schemas/SlideContent'
          readOnly: true
      required:
      - content
      - id
      - kind
      - title
    SlideContent:
      oneOf:
      - $ref: '#/components/schemas/TextContent'
      - $ref: '#/components/schemas/ImageContent'
      - $ref: '#/components/schemas/GalleryContent'
      - $ref: '#/components/schemas/VideoContent'
      - $ref: '#/components/schemas/CheckContent'
    SlideKind:
      enum:
      - text
      - image
      - gallery
      - video
      - check
      type: string
      description: |-
        * `text` - Text
        * `image` - Image
        * `gallery` - Gallery
        * `video` - Video
        * `check` - Knowledge check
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
        * `revision` - revision
        * `bulletin` - bulletin
    TextContent:
      type: object
      description: |-
        Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

        `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
      properties:
        html:
          type: string
      required:
      - html
    UpdatedFromEnum:
      enum:
      - mobile
      - console
      type: string
      description: |-
        * `mobile` - Mobile
        * `console` - Console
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
    VideoContent:
      type: object
      description: Exactly one of `media` and `url` is null.
      properties:
        media:
          allOf:
          - $ref: '#/components/schemas/Media'
          nullable: true
        url:
          type: string
          nullable: true
          readOnly: true
        caption:
          type: string
      required:
      - caption
      - media
      - url
    WeatherCategoryEnum:
      enum:
      - vmc
      - imc
      - icing
      - convective
      - wind
      - other
      type: string
      description: |-
        * `vmc` - VMC
        * `imc` - IMC
        * `icing` - Icing
        * `convective` - Convective
        * `wind` - Wind
        * `other` - Other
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
