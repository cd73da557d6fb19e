openapi: 3.0.3
info:
  title: Inkroute API
  version: 1.0.0
  description: |
    Money is integer cents. A `date` is a calendar date, never an instant. The app makes every record id.
    A property marked `x-server-assigned` cannot appear in a change.

    `GET /sync/events` is a WebSocket and is not described below. The first frame from the client is its
    token. Each frame from the server is the text `changed` and means that there is something to pull.
security:
  - bearerToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports whether the server reaches its database.
      security: []
      responses:
        '204':
          description: Healthy.
        default: { $ref: '#/components/responses/Failure' }

  /auth/code:
    post:
      operationId: requestCode
      summary: Emails a 6-digit code. The reply does not reveal whether the account exists.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '204':
          description: The code was sent.
        default: { $ref: '#/components/responses/Failure' }

  /auth/session:
    post:
      operationId: createSession
      summary: Exchanges a code for a token, and creates the account at first sign-in.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SessionRequest' } } }
      responses:
        '200':
          description: Signed in.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteSession
      summary: Revokes the token.
      responses:
        '204':
          description: Signed out.
        default: { $ref: '#/components/responses/Failure' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Removes every row and file of the owner.
      responses:
        '204':
          description: Deleted.
        default: { $ref: '#/components/responses/Failure' }

  /sync:
    get:
      operationId: pullRecords
      summary: Returns the rows written after the cursor, deleted ones included.
      parameters:
        - { $ref: '#/components/parameters/Since' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncPage' } } }
        default: { $ref: '#/components/responses/Failure' }

  /sync/outbox:
    post:
      operationId: pushChangeset
      summary: Applies one changeset, or replies 422 and changes nothing. A replay changes nothing.
      parameters:
        - { $ref: '#/components/parameters/Since' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Changeset' } } }
      responses:
        '200':
          description: The resulting rows.
          content: { application/json: { schema: { $ref: '#/components/schemas/PushResult' } } }
        default: { $ref: '#/components/responses/Failure' }

  /journal/{id}/versions:
    get:
      operationId: getJournalChain
      summary: Returns the stored versions of an entry, in order.
      parameters:
        - { $ref: '#/components/parameters/RecordId' }
      responses:
        '200':
          description: The chain.
          content: { application/json: { schema: { $ref: '#/components/schemas/JournalChain' } } }
        default: { $ref: '#/components/responses/Failure' }

  /files:
    post:
      operationId: uploadFile
      summary: Stores the content of an accepted attachment, up to 50 MB. A retry is harmless.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              description: The file part comes last.
              required: [id, file]
              properties:
                id: { type: string, format: uuid }
                file: { type: string, format: binary }
      responses:
        '200':
          description: Stored.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoredFile' } } }
        default: { $ref: '#/components/responses/Failure' }

  /files/{id}:
    get:
      operationId: downloadFile
      summary: Returns the content of an attachment.
      parameters:
        - { $ref: '#/components/parameters/RecordId' }
      responses:
        '200':
          description: The content.
          content: { application/octet-stream: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }

  /invoices/{id}/send:
    post:
      operationId: sendInvoice
      summary: Emails the PDF and marks the invoice sent. A repeated sendId sends nothing.
      parameters:
        - { $ref: '#/components/parameters/RecordId' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              description: The file part comes last.
              required: [sendId, file]
              properties:
                sendId: { type: string, format: uuid }
                file: { type: string, format: binary }
      responses:
        '204':
          description: Sent.
        default: { $ref: '#/components/responses/Failure' }

  /ai/extract:
    post:
      operationId: extractOrder
      summary: Reads order fields from text, an email, a PDF or an image. Stores nothing.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              description: The file part comes last.
              required: [timezone, referenceTime]
              properties:
                timezone: { type: string, maxLength: 64 }
                referenceTime: { type: string, format: date-time }
                text: { type: string, maxLength: 100000 }
                file: { type: string, format: binary }
      responses:
        '200':
          description: The fields found.
          content: { application/json: { schema: { $ref: '#/components/schemas/Extraction' } } }
        default: { $ref: '#/components/responses/Failure' }

  /ai/assistant:
    post:
      operationId: askAssistant
      summary: Answers a question from the records of the owner.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssistantRequest' } } }
      responses:
        '200':
          description: The answer.
          content: { application/json: { schema: { $ref: '#/components/schemas/AssistantAnswer' } } }
        default: { $ref: '#/components/responses/Failure' }

  /route-estimate:
    get:
      operationId: estimateRoute
      summary: Estimates the one-way driving distance between two addresses.
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, maxLength: 300 } }
        - { name: to, in: query, required: true, schema: { type: string, maxLength: 300 } }
      responses:
        '200':
          description: The estimate.
          content: { application/json: { schema: { $ref: '#/components/schemas/RouteEstimate' } } }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    RecordId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Since:
      name: since
      in: query
      description: The cursor of the last page pulled; empty means none. A cursor ahead of the server gets 409.
      schema: { type: string, maxLength: 40 }
      allowEmptyValue: true
      x-go-type-skip-optional-pointer: true

  responses:
    Failure:
      description: The request failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }

  schemas:
    ThemePreference:
      type: string
      enum: [system, light, dark]

    CompanyKind:
      type: string
      enum: [title, signing_service, lender, other]

    BillingMethod:
      type: string
      enum: [email, portal]

    DocumentType:
      type: string
      enum: [refinance, purchase, seller, heloc, reverse_mortgage, loan_modification, general]

    OrderStatus:
      description: What happened to the appointment. "Paid" is derived from invoices and is not stored.
      type: string
      enum: [accepted, scheduled, completed, rescheduled, no_show, cancelled]

    OrderSource:
      type: string
      enum: [manual, text, email, pdf, image]

    DocumentsStatus:
      type: string
      enum: [unsigned, with_me, shipped, dropped_off, scanned, not_required]

    OrderEventKind:
      type: string
      enum: [created, moved, status_changed, checked_in, documents_returned]

    OrderFeeKind:
      type: string
      enum: [trip, print]

    AttachmentParentType:
      type: string
      enum: [order, journal, expense]

    PaymentMethod:
      type: string
      enum: [check, direct_deposit, zelle, cash, card, other]

    ExpenseCategory:
      type: string
      enum: [supplies, postage, printing, fees, phone, other]

    ActType:
      type: string
      enum: [acknowledgment, jurat, oath, copy_cert, other]

    IdType:
      type: string
      enum:
        [
          drivers_license,
          state_id,
          passport,
          military_id,
          other_document,
          personal_knowledge,
          credible_witness,
        ]

    RequirementAnswer:
      type: string
      enum: [unanswered, 'yes', 'no', not_sure]

    AssistantRole:
      type: string
      enum: [user, assistant]

    Profile:
      description: One per account. Its id is the owner id. The server creates it at first sign-in.
      type: object
      additionalProperties: false
      required:
        [
          id,
          authSubject,
          displayName,
          homeState,
          homeAddress,
          defaultFeeCents,
          theme,
          timezone,
          onboardedAt,
          businessName,
          businessPhone,
          businessAddress,
          paymentInstructions,
          minimumInvoiceNumber,
          appointmentRemindersEnabled,
          deadlineAlertsEnabled,
          checkInPromptsEnabled,
          createdAt,
          updatedAt,
          deletedAt,
          syncVersion,
        ]
      properties:
        id: { type: string, format: uuid }
        authSubject: { type: string, maxLength: 254, x-server-assigned: true }
        displayName: { type: string, maxLength: 120 }
        homeState: { type: string, pattern: '^([A-Z]{2})?$' }
        homeAddress: { type: string, maxLength: 300 }
        defaultFeeCents: { type: integer, minimum: 0, maximum: 100000000 }
        theme: { $ref: '#/components/schemas/ThemePreference' }
        timezone: { type: string, minLength: 1, maxLength: 64, description: 'IANA zone name.' }
        onboardedAt: { type: string, format: date-time, nullable: true }
        businessName: { type: string, maxLength: 120 }
        businessPhone: { type: string, maxLength: 40 }
        businessAddress: { type: string, maxLength: 300 }
        paymentInstructions: { type: string, maxLength: 1000 }
        minimumInvoiceNumber:
          {
            type: integer,
            minimum: 1,
            maximum: 99999999,
            description: 'Lower bound for the next invoice number.',
          }
        appointmentRemindersEnabled: { type: boolean }
        deadlineAlertsEnabled: { type: boolean }
        checkInPromptsEnabled: { type: boolean }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    Company:
      description: A client. The name is unique per owner, ignoring case.
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          kind,
          contactName,
          phone,
          billingEmail,
          billingMethod,
          termsDays,
          notes,
          createdAt,
          updatedAt,
          deletedAt,
          syncVersion,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 120 }
        kind: { $ref: '#/components/schemas/CompanyKind' }
        contactName: { type: string, maxLength: 120 }
        phone: { type: string, maxLength: 40 }
        billingEmail: { type: string, maxLength: 254 }
        billingMethod: { $ref: '#/components/schemas/BillingMethod' }
        termsDays: { type: integer, minimum: 0, maximum: 365 }
        notes: { type: string, maxLength: 5000 }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    ChecklistItem:
      type: object
      additionalProperties: false
      required: [label, done]
      properties:
        label: { type: string, minLength: 1, maxLength: 200 }
        done: { type: boolean }

    Order:
      description: One signing. status, startsAt and appointmentDate change together.
      type: object
      additionalProperties: false
      required:
        [
          id,
          companyId,
          fileNumber,
          signerNames,
          signerPhone,
          address,
          latitude,
          longitude,
          estimatedMiles,
          status,
          startsAt,
          appointmentDate,
          appointmentNumber,
          durationMinutes,
          feeCents,
          docType,
          dueBackAt,
          documentsStatus,
          trackingNumber,
          checklist,
          source,
          notes,
          createdAt,
          updatedAt,
          deletedAt,
          syncVersion,
        ]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        fileNumber: { type: string, maxLength: 60 }
        signerNames: { type: array, maxItems: 12, items: { type: string, minLength: 1, maxLength: 120 } }
        signerPhone: { type: string, maxLength: 40 }
        address: { type: string, maxLength: 300 }
        latitude: { type: number, minimum: -90, maximum: 90, nullable: true }
        longitude: { type: number, minimum: -180, maximum: 180, nullable: true }
        estimatedMiles:
          {
            type: number,
            minimum: 0,
            maximum: 20000,
            nullable: true,
            description: 'One way from the home address.',
          }
        status: { $ref: '#/components/schemas/OrderStatus' }
        startsAt: { type: string, format: date-time, nullable: true }
        appointmentDate:
          {
            type: string,
            format: date,
            nullable: true,
            description: 'The agreed day while startsAt is null.',
          }
        appointmentNumber:
          {
            type: integer,
            minimum: 1,
            maximum: 10000,
            description: 'Check-in row ids derive from it. A reschedule or an Undo increments it.',
          }
        durationMinutes: { type: integer, minimum: 5, maximum: 720 }
        feeCents: { type: integer, minimum: 0, maximum: 100000000 }
        docType: { $ref: '#/components/schemas/DocumentType' }
        dueBackAt: { type: string, format: date-time, nullable: true }
        documentsStatus: { $ref: '#/components/schemas/DocumentsStatus' }
        trackingNumber: { type: string, maxLength: 60 }
        checklist:
          {
            type: array,
            maxItems: 50,
            items: { $ref: '#/components/schemas/ChecklistItem' },
            description: 'Empty until first used; the template applies until then.',
          }
        source: { $ref: '#/components/schemas/OrderSource' }
        notes: { type: string, maxLength: 5000 }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    OrderEvent:
      description: One line of an order history. Invoiced and paid lines are derived.
      type: object
      additionalProperties: false
      required:
        [
          id,
          orderId,
          kind,
          occurredAt,
          status,
          appointmentNumber,
          previousStartsAt,
          actCount,
          detail,
          createdAt,
          updatedAt,
          deletedAt,
          syncVersion,
        ]
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/OrderEventKind' }
        occurredAt: { type: string, format: date-time }
        status:
          {
            allOf: [{ $ref: '#/components/schemas/OrderStatus' }],
            description: 'The order status after the event, or the outcome of a check-in.',
          }
        appointmentNumber: { type: integer, minimum: 1, maximum: 10000 }
        previousStartsAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: 'The startsAt of the order before the event.',
          }
        actCount: { type: integer, minimum: 0, maximum: 200, nullable: true }
        detail: { type: string, maxLength: 300 }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    OrderFee:
      description: A trip or print fee. Its id is the charge id on an invoice line.
      type: object
      additionalProperties: false
      required: [id, orderId, kind, amountCents, serviceDate, createdAt, updatedAt, deletedAt, syncVersion]
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/OrderFeeKind' }
        amountCents: { type: integer, minimum: 1, maximum: 100000000 }
        serviceDate: { type: string, format: date }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    Attachment:
      description: Metadata of a file. The content is at /files/{id}.
      type: object
      additionalProperties: false
      required:
        [
          id,
          parentType,
          parentId,
          fileName,
          mimeType,
          byteCount,
          sha256,
          uploadedAt,
          createdAt,
          updatedAt,
          deletedAt,
          syncVersion,
        ]
      properties:
        id: { type: string, format: uuid }
        parentType: { $ref: '#/components/schemas/AttachmentParentType' }
        parentId: { type: string, format: uuid }
        fileName: { type: string, minLength: 1, maxLength: 255 }
        mimeType: { type: string, minLength: 1, maxLength: 100 }
        byteCount: { type: integer, minimum: 1, maximum: 52428800 }
        sha256: { type: string, pattern: '^[0-9a-f]{64}$' }
        uploadedAt: { type: string, format: date-time, nullable: true, x-server-assigned: true }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    InvoiceLine:
      description: The amount is quantity times unitPriceCents, rounded half up to a cent.
      type: object
      additionalProperties: false
      required:
        [description, quantity, unitPriceCents, orderId, chargeId, serviceDate, signerNames, fileNumber]
      properties:
        description: { type: string, minLength: 1, maxLength: 300 }
        quantity: { type: number, minimum: 0.01, maximum: 10000, description: 'At most two decimals.' }
        unitPriceCents: { type: integer, minimum: 0, maximum: 100000000 }
        orderId: { type: string, format: uuid, nullable: true }
        chargeId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: 'The order id for a signing fee, or an order fee id.',
          }
        serviceDate: { type: string, format: date, nullable: true }
        signerNames: { type: array, maxItems: 12, items: { type: string, minLength: 1, maxLength: 120 } }
        fileNumber: { type: string, maxLength: 60 }

    Invoice:
      description: Total, due date, paid amount and status are derived. An invoice is voided, never deleted.
      type: object
      additionalProperties: false
      required:
        [
          id,
          companyId,
          number,
          issueDate,
          termsDays,
          lines,
          notes,
          recipientName,
          recipientEmail,
          sentAt,
          emailedAt,
          voidedAt,
          writeOffCents,
          writeOffReason,
          createdAt,
          updatedAt,
          deletedAt,
          syncVersion,
        ]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        number: { type: string, maxLength: 20, nullable: true, x-server-assigned: true }
        issueDate: { type: string, format: date }
        termsDays: { type: integer, minimum: 0, maximum: 365 }
        lines:
          { type: array, minItems: 1, maxItems: 200, items: { $ref: '#/components/schemas/InvoiceLine' } }
        notes: { type: string, maxLength: 2000 }
        recipientName:
          { type: string, maxLength: 120, description: 'Overrides the company name when not empty.' }
        recipientEmail:
          { type: string, maxLength: 254, description: 'Overrides the billing email when not empty.' }
        sentAt: { type: string, format: date-time, nullable: true }
        emailedAt: { type: string, format: date-time, nullable: true, x-server-assigned: true }
        voidedAt: { type: string, format: date-time, nullable: true }
        writeOffCents: { type: integer, minimum: 0, maximum: 100000000 }
        writeOffReason: { type: string, maxLength: 300 }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    Payment:
      description: The part of one deposit that is applied to one invoice.
      type: object
      additionalProperties: false
      required:
        [
          id,
          invoiceId,
          depositId,
          amountCents,
          receivedOn,
          method,
          reference,
          createdAt,
          updatedAt,
          deletedAt,
          syncVersion,
        ]
      properties:
        id: { type: string, format: uuid }
        invoiceId: { type: string, format: uuid }
        depositId: { type: string, format: uuid }
        amountCents: { type: integer, minimum: 1, maximum: 100000000 }
        receivedOn: { type: string, format: date }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        reference: { type: string, maxLength: 60 }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    Trip:
      type: object
      additionalProperties: false
      required:
        [
          id,
          orderId,
          date,
          origin,
          destination,
          miles,
          roundTrip,
          purpose,
          createdAt,
          updatedAt,
          deletedAt,
          syncVersion,
        ]
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid, nullable: true }
        date: { type: string, format: date }
        origin: { type: string, maxLength: 300 }
        destination: { type: string, maxLength: 300 }
        miles:
          {
            type: number,
            minimum: 0.1,
            maximum: 20000,
            description: 'Includes the return leg of a round trip. At most one decimal.',
          }
        roundTrip: { type: boolean }
        purpose: { type: string, maxLength: 300 }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    Expense:
      description: Its receipt is an attachment.
      type: object
      additionalProperties: false
      required:
        [
          id,
          orderId,
          date,
          category,
          amountCents,
          vendor,
          notes,
          createdAt,
          updatedAt,
          deletedAt,
          syncVersion,
        ]
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid, nullable: true }
        date: { type: string, format: date }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        amountCents: { type: integer, minimum: 1, maximum: 100000000 }
        vendor: { type: string, maxLength: 120 }
        notes: { type: string, maxLength: 2000 }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    MileageRate:
      description: Applies from effectiveFrom until the next rate. The earliest rate also covers earlier trips.
      type: object
      additionalProperties: false
      required: [id, effectiveFrom, centsPerMile, createdAt, updatedAt, deletedAt, syncVersion]
      properties:
        id: { type: string, format: uuid }
        effectiveFrom: { type: string, format: date }
        centsPerMile: { type: number, minimum: 0, maximum: 1000, description: 'At most one decimal.' }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    ChecklistTemplate:
      description: Replaces the built-in checklist of one document type.
      type: object
      additionalProperties: false
      required: [id, docType, labels, createdAt, updatedAt, deletedAt, syncVersion]
      properties:
        id: { type: string, format: uuid }
        docType: { $ref: '#/components/schemas/DocumentType' }
        labels: { type: array, maxItems: 50, items: { type: string, minLength: 1, maxLength: 200 } }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    JournalRequirements:
      description: The answers that the user gave for one state.
      type: object
      additionalProperties: false
      required:
        [
          id,
          stateCode,
          journalRequired,
          electronicOnlyAllowed,
          idDigitsAllowed,
          signatureRequired,
          thumbprintRequired,
          maximumFeeCents,
          retentionYears,
          notes,
          commissionNumber,
          commissionExpiresOn,
          confirmedOn,
          createdAt,
          updatedAt,
          deletedAt,
          syncVersion,
        ]
      properties:
        id: { type: string, format: uuid }
        stateCode: { type: string, pattern: '^[A-Z]{2}$' }
        journalRequired: { $ref: '#/components/schemas/RequirementAnswer' }
        electronicOnlyAllowed: { $ref: '#/components/schemas/RequirementAnswer' }
        idDigitsAllowed: { $ref: '#/components/schemas/RequirementAnswer' }
        signatureRequired: { $ref: '#/components/schemas/RequirementAnswer' }
        thumbprintRequired: { $ref: '#/components/schemas/RequirementAnswer' }
        maximumFeeCents: { type: integer, minimum: 0, maximum: 100000000, nullable: true }
        retentionYears: { type: integer, minimum: 0, maximum: 100, nullable: true }
        notes: { type: string, maxLength: 5000 }
        commissionNumber: { type: string, maxLength: 60 }
        commissionExpiresOn: { type: string, format: date, nullable: true }
        confirmedOn: { type: string, format: date, nullable: true }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    JournalDraft:
      description: An editable entry. Recording it creates a journal entry with the same id.
      type: object
      additionalProperties: false
      required:
        [
          id,
          orderId,
          performedAt,
          actType,
          signerName,
          signerAddress,
          idType,
          idLast4,
          idIssuedOn,
          idExpiresOn,
          docTitle,
          feeCents,
          address,
          notes,
          createdAt,
          updatedAt,
          deletedAt,
          syncVersion,
        ]
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid, nullable: true }
        performedAt: { type: string, format: date-time }
        actType: { $ref: '#/components/schemas/ActType' }
        signerName: { type: string, maxLength: 120 }
        signerAddress: { type: string, maxLength: 300 }
        idType: { $ref: '#/components/schemas/IdType' }
        idLast4: { type: string, minLength: 4, maxLength: 4, nullable: true }
        idIssuedOn: { type: string, format: date, nullable: true }
        idExpiresOn: { type: string, format: date, nullable: true }
        docTitle: { type: string, maxLength: 200 }
        feeCents: { type: integer, minimum: 0, maximum: 100000000 }
        address: { type: string, maxLength: 300 }
        notes: { type: string, maxLength: 2000 }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    JournalEntry:
      description: Append-only. The content is the payload of its latest version.
      type: object
      additionalProperties: false
      required: [id, orderId, seq, createdAt, updatedAt, deletedAt, syncVersion]
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid, nullable: true }
        seq: { type: integer, nullable: true, x-server-assigned: true }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    JournalPhoto:
      type: object
      additionalProperties: false
      required: [attachmentId, sha256]
      properties:
        attachmentId: { type: string, format: uuid }
        sha256: { type: string, pattern: '^[0-9a-f]{64}$' }

    JournalPayload:
      description: The hashed content of a journal version, serialized once with RFC 8785.
      type: object
      additionalProperties: false
      required:
        [
          entryId,
          version,
          recordedAt,
          reason,
          performedAt,
          actType,
          signerName,
          signerAddress,
          idType,
          idLast4,
          idIssuedOn,
          idExpiresOn,
          docTitle,
          feeCents,
          address,
          notes,
          paperReference,
          signature,
          photos,
        ]
      properties:
        entryId: { type: string, format: uuid }
        version: { type: integer, minimum: 1, maximum: 1000 }
        recordedAt: { type: string, format: date-time }
        reason: { type: string, minLength: 1, maxLength: 500, nullable: true }
        performedAt: { type: string, format: date-time }
        actType: { $ref: '#/components/schemas/ActType' }
        signerName: { type: string, minLength: 1, maxLength: 120 }
        signerAddress: { type: string, maxLength: 300 }
        idType: { $ref: '#/components/schemas/IdType' }
        idLast4: { type: string, minLength: 4, maxLength: 4, nullable: true }
        idIssuedOn: { type: string, format: date, nullable: true }
        idExpiresOn: { type: string, format: date, nullable: true }
        docTitle: { type: string, minLength: 1, maxLength: 200 }
        feeCents: { type: integer, minimum: 0, maximum: 100000000 }
        address: { type: string, maxLength: 300 }
        notes: { type: string, maxLength: 2000 }
        paperReference:
          { type: string, maxLength: 100, description: 'Book, page and line in the paper journal.' }
        signature:
          { type: string, minLength: 1, maxLength: 20000, nullable: true, description: 'SVG path data.' }
        photos: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/JournalPhoto' } }

    JournalVersion:
      description: Append-only. hash is the hex SHA-256 of prevHash + payload; prevHash of version 1 is GENESIS.
      type: object
      additionalProperties: false
      required:
        [id, entryId, version, payload, reason, prevHash, hash, createdAt, updatedAt, deletedAt, syncVersion]
      properties:
        id: { type: string, format: uuid }
        entryId: { type: string, format: uuid }
        version: { type: integer, minimum: 1, maximum: 1000 }
        payload: { type: string, minLength: 2, maxLength: 50000 }
        reason: { type: string, minLength: 1, maxLength: 500, nullable: true }
        prevHash: { type: string, minLength: 1, maxLength: 64 }
        hash: { type: string, pattern: '^[0-9a-f]{64}$' }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    AssistantMessage:
      type: object
      additionalProperties: false
      required: [id, role, text, citedIds, createdAt, updatedAt, deletedAt, syncVersion]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/AssistantRole' }
        text: { type: string, minLength: 1, maxLength: 5000 }
        citedIds: { type: array, maxItems: 500, items: { type: string, format: uuid } }
        createdAt: { type: string, format: date-time, x-server-assigned: true }
        updatedAt: { type: string, format: date-time, x-server-assigned: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        syncVersion: { type: integer, format: int64, x-server-assigned: true }

    RecordType:
      type: string
      enum:
        [
          profiles,
          companies,
          orders,
          orderEvents,
          orderFees,
          attachments,
          invoices,
          payments,
          trips,
          expenses,
          mileageRates,
          checklistTemplates,
          journalRequirements,
          journalDrafts,
          journalEntries,
          journalVersions,
          assistantMessages,
        ]

    RecordSet:
      description: One array for each record type. The table of a type is its name in snake case.
      type: object
      additionalProperties: false
      required:
        [
          profiles,
          companies,
          orders,
          orderEvents,
          orderFees,
          attachments,
          invoices,
          payments,
          trips,
          expenses,
          mileageRates,
          checklistTemplates,
          journalRequirements,
          journalDrafts,
          journalEntries,
          journalVersions,
          assistantMessages,
        ]
      properties:
        profiles: { type: array, items: { $ref: '#/components/schemas/Profile' } }
        companies: { type: array, items: { $ref: '#/components/schemas/Company' } }
        orders: { type: array, items: { $ref: '#/components/schemas/Order' } }
        orderEvents: { type: array, items: { $ref: '#/components/schemas/OrderEvent' } }
        orderFees: { type: array, items: { $ref: '#/components/schemas/OrderFee' } }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        invoices: { type: array, items: { $ref: '#/components/schemas/Invoice' } }
        payments: { type: array, items: { $ref: '#/components/schemas/Payment' } }
        trips: { type: array, items: { $ref: '#/components/schemas/Trip' } }
        expenses: { type: array, items: { $ref: '#/components/schemas/Expense' } }
        mileageRates: { type: array, items: { $ref: '#/components/schemas/MileageRate' } }
        checklistTemplates: { type: array, items: { $ref: '#/components/schemas/ChecklistTemplate' } }
        journalRequirements: { type: array, items: { $ref: '#/components/schemas/JournalRequirements' } }
        journalDrafts: { type: array, items: { $ref: '#/components/schemas/JournalDraft' } }
        journalEntries: { type: array, items: { $ref: '#/components/schemas/JournalEntry' } }
        journalVersions: { type: array, items: { $ref: '#/components/schemas/JournalVersion' } }
        assistantMessages: { type: array, items: { $ref: '#/components/schemas/AssistantMessage' } }

    ChangeOperation:
      type: string
      enum: [create, update]

    Change:
      type: object
      additionalProperties: false
      required: [type, id, operation, values]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { type: string, format: uuid }
        operation: { $ref: '#/components/schemas/ChangeOperation' }
        values:
          {
            type: object,
            additionalProperties: true,
            maxProperties: 60,
            description: 'The changed fields by name. The merged row must match the schema of its record type.',
          }

    Changeset:
      description: One user action, applied in one transaction.
      type: object
      additionalProperties: false
      required: [id, updatedAt, changes]
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        changes: { type: array, minItems: 1, maxItems: 1000, items: { $ref: '#/components/schemas/Change' } }

    PushResult:
      type: object
      additionalProperties: false
      required: [records, serverTime]
      properties:
        records: { $ref: '#/components/schemas/RecordSet' }
        serverTime: { type: string, format: date-time }

    SyncPage:
      type: object
      additionalProperties: false
      required: [records, cursor, hasMore, serverTime]
      properties:
        records: { $ref: '#/components/schemas/RecordSet' }
        cursor: { type: string }
        hasMore: { type: boolean }
        serverTime: { type: string, format: date-time }

    CodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, minLength: 3, maxLength: 254 }

    SessionRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { type: string, minLength: 3, maxLength: 254 }
        code: { type: string, pattern: '^[0-9]{6}$' }

    Session:
      type: object
      additionalProperties: false
      required: [token, ownerId, email]
      properties:
        token: { type: string }
        ownerId: { type: string, format: uuid }
        email: { type: string }

    JournalChain:
      type: object
      additionalProperties: false
      required: [versions]
      properties:
        versions: { type: array, items: { $ref: '#/components/schemas/JournalVersion' } }

    StoredFile:
      type: object
      additionalProperties: false
      required: [fileUrl]
      properties:
        fileUrl: { type: string }

    RouteEstimate:
      type: object
      additionalProperties: false
      required: [miles, latitude, longitude]
      properties:
        miles: { type: number, nullable: true, description: 'One way. Null when the distance is unknown.' }
        latitude: { type: number, nullable: true, description: 'Centroid of the destination area.' }
        longitude: { type: number, nullable: true }

    ExtractedFields:
      description: A field that the source does not state is null or empty.
      type: object
      additionalProperties: false
      required:
        [
          companyName,
          fileNumber,
          signerNames,
          signerPhone,
          address,
          startsAt,
          appointmentDate,
          feeCents,
          docType,
          dueBackAt,
        ]
      properties:
        companyName: { type: string, maxLength: 120, nullable: true }
        fileNumber: { type: string, maxLength: 60, nullable: true }
        signerNames: { type: array, maxItems: 12, items: { type: string, minLength: 1, maxLength: 120 } }
        signerPhone: { type: string, maxLength: 40, nullable: true }
        address: { type: string, maxLength: 300, nullable: true }
        startsAt: { type: string, format: date-time, nullable: true }
        appointmentDate:
          {
            type: string,
            format: date,
            nullable: true,
            description: 'Set when the source states a day without a time.',
          }
        feeCents: { type: integer, minimum: 0, maximum: 100000000, nullable: true }
        docType: { allOf: [{ $ref: '#/components/schemas/DocumentType' }], nullable: true }
        dueBackAt: { type: string, format: date-time, nullable: true }

    Extraction:
      type: object
      additionalProperties: false
      required: [fields]
      properties:
        fields: { $ref: '#/components/schemas/ExtractedFields' }

    AssistantQuery:
      description: The parsed question. Opaque to the app, which sends it back with a follow-up.
      type: object
      additionalProperties: true
      maxProperties: 30

    AssistantRequest:
      type: object
      additionalProperties: false
      required: [question]
      properties:
        question: { type: string, minLength: 1, maxLength: 500 }
        previousQuery: { $ref: '#/components/schemas/AssistantQuery' }

    AssistantAnswer:
      type: object
      additionalProperties: false
      required: [text, citedIds, declined]
      properties:
        text: { type: string, minLength: 1, maxLength: 5000 }
        citedIds: { type: array, maxItems: 500, items: { type: string, format: uuid } }
        declined: { type: boolean }
        query: { $ref: '#/components/schemas/AssistantQuery' }
        suggestions: { type: array, items: { type: string }, description: 'Questions to offer next.' }

    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          request_too_large,
          unauthorized,
          account_deleted,
          invalid_code,
          rate_limited,
          not_found,
          cursor_ahead,
          invalid_record,
          missing_reference,
          duplicate_company,
          company_in_use,
          invoice_locked,
          invoice_void,
          invoice_has_payments,
          charge_already_invoiced,
          payment_exceeds_balance,
          journal_immutable,
          journal_version_conflict,
          journal_chain_broken,
          file_empty,
          file_corrupt,
          file_encrypted,
          file_unsupported,
          image_too_large,
          missing_recipient,
          mail_failed,
          unavailable,
          internal,
        ]

    ErrorBody:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fields:
          {
            type: object,
            additionalProperties: { type: string },
            description: 'The reason for each invalid field.',
          }
        recordId: { type: string, format: uuid, description: 'The row that broke a rule.' }
        existingId: { type: string, format: uuid, description: 'The row that it conflicts with.' }
