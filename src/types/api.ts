// This file is auto-generated from server/api/openapi.yaml by `npm run generate`.

export interface paths {
  '/healthz': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Reports whether the server reaches its database. */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Emails a 6-digit code. The reply does not reveal whether the account exists. */
    post: operations['requestCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/session': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchanges a code for a token, and creates the account at first sign-in. */
    post: operations['createSession'];
    /** Revokes the token. */
    delete: operations['deleteSession'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Removes every row and file of the owner. */
    delete: operations['deleteAccount'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the rows written after the cursor, deleted ones included. */
    get: operations['pullRecords'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/outbox': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Applies one changeset, or replies 422 and changes nothing. A replay changes nothing. */
    post: operations['pushChangeset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/journal/{id}/versions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the stored versions of an entry, in order. */
    get: operations['getJournalChain'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/files': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Stores the content of an accepted attachment, up to 50 MB. A retry is harmless. */
    post: operations['uploadFile'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/files/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the content of an attachment. */
    get: operations['downloadFile'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices/{id}/send': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Emails the PDF and marks the invoice sent. A repeated sendId sends nothing. */
    post: operations['sendInvoice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/ai/extract': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Reads order fields from text, an email, a PDF or an image. Stores nothing. */
    post: operations['extractOrder'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/ai/assistant': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Answers a question from the records of the owner. */
    post: operations['askAssistant'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/route-estimate': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Estimates the one-way driving distance between two addresses. */
    get: operations['estimateRoute'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** @enum {string} */
    ThemePreference: 'system' | 'light' | 'dark';
    /** @enum {string} */
    CompanyKind: 'title' | 'signing_service' | 'lender' | 'other';
    /** @enum {string} */
    BillingMethod: 'email' | 'portal';
    /** @enum {string} */
    DocumentType:
      'refinance' | 'purchase' | 'seller' | 'heloc' | 'reverse_mortgage' | 'loan_modification' | 'general';
    /**
     * @description What happened to the appointment. "Paid" is derived from invoices and is not stored.
     * @enum {string}
     */
    OrderStatus: 'accepted' | 'scheduled' | 'completed' | 'rescheduled' | 'no_show' | 'cancelled';
    /** @enum {string} */
    OrderSource: 'manual' | 'text' | 'email' | 'pdf' | 'image';
    /** @enum {string} */
    DocumentsStatus: 'unsigned' | 'with_me' | 'shipped' | 'dropped_off' | 'scanned' | 'not_required';
    /** @enum {string} */
    OrderEventKind: 'created' | 'moved' | 'status_changed' | 'checked_in' | 'documents_returned';
    /** @enum {string} */
    OrderFeeKind: 'trip' | 'print';
    /** @enum {string} */
    AttachmentParentType: 'order' | 'journal' | 'expense';
    /** @enum {string} */
    PaymentMethod: 'check' | 'direct_deposit' | 'zelle' | 'cash' | 'card' | 'other';
    /** @enum {string} */
    ExpenseCategory: 'supplies' | 'postage' | 'printing' | 'fees' | 'phone' | 'other';
    /** @enum {string} */
    ActType: 'acknowledgment' | 'jurat' | 'oath' | 'copy_cert' | 'other';
    /** @enum {string} */
    IdType:
      | 'drivers_license'
      | 'state_id'
      | 'passport'
      | 'military_id'
      | 'other_document'
      | 'personal_knowledge'
      | 'credible_witness';
    /** @enum {string} */
    RequirementAnswer: 'unanswered' | 'yes' | 'no' | 'not_sure';
    /** @enum {string} */
    AssistantRole: 'user' | 'assistant';
    /** @description One per account. Its id is the owner id. The server creates it at first sign-in. */
    Profile: {
      /** Format: uuid */
      id: string;
      authSubject: string;
      displayName: string;
      homeState: string;
      homeAddress: string;
      defaultFeeCents: number;
      theme: components['schemas']['ThemePreference'];
      /** @description IANA zone name. */
      timezone: string;
      /** Format: date-time */
      onboardedAt: string | null;
      businessName: string;
      businessPhone: string;
      businessAddress: string;
      paymentInstructions: string;
      /** @description Lower bound for the next invoice number. */
      minimumInvoiceNumber: number;
      appointmentRemindersEnabled: boolean;
      deadlineAlertsEnabled: boolean;
      checkInPromptsEnabled: boolean;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    /** @description A client. The name is unique per owner, ignoring case. */
    Company: {
      /** Format: uuid */
      id: string;
      name: string;
      kind: components['schemas']['CompanyKind'];
      contactName: string;
      phone: string;
      billingEmail: string;
      billingMethod: components['schemas']['BillingMethod'];
      termsDays: number;
      notes: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    ChecklistItem: {
      label: string;
      done: boolean;
    };
    /** @description One signing. status, startsAt and appointmentDate change together. */
    Order: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      companyId: string;
      fileNumber: string;
      signerNames: string[];
      signerPhone: string;
      address: string;
      latitude: number | null;
      longitude: number | null;
      /** @description One way from the home address. */
      estimatedMiles: number | null;
      status: components['schemas']['OrderStatus'];
      /** Format: date-time */
      startsAt: string | null;
      /**
       * Format: date
       * @description The agreed day while startsAt is null.
       */
      appointmentDate: string | null;
      /** @description Check-in row ids derive from it. A reschedule or an Undo increments it. */
      appointmentNumber: number;
      durationMinutes: number;
      feeCents: number;
      docType: components['schemas']['DocumentType'];
      /** Format: date-time */
      dueBackAt: string | null;
      documentsStatus: components['schemas']['DocumentsStatus'];
      trackingNumber: string;
      /** @description Empty until first used; the template applies until then. */
      checklist: components['schemas']['ChecklistItem'][];
      source: components['schemas']['OrderSource'];
      notes: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    /** @description One line of an order history. Invoiced and paid lines are derived. */
    OrderEvent: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      orderId: string;
      kind: components['schemas']['OrderEventKind'];
      /** Format: date-time */
      occurredAt: string;
      /** @description The order status after the event, or the outcome of a check-in. */
      status: components['schemas']['OrderStatus'];
      appointmentNumber: number;
      /**
       * Format: date-time
       * @description The startsAt of the order before the event.
       */
      previousStartsAt: string | null;
      actCount: number | null;
      detail: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    /** @description A trip or print fee. Its id is the charge id on an invoice line. */
    OrderFee: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      orderId: string;
      kind: components['schemas']['OrderFeeKind'];
      amountCents: number;
      /** Format: date */
      serviceDate: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    /** @description Metadata of a file. The content is at /files/{id}. */
    Attachment: {
      /** Format: uuid */
      id: string;
      parentType: components['schemas']['AttachmentParentType'];
      /** Format: uuid */
      parentId: string;
      fileName: string;
      mimeType: string;
      byteCount: number;
      sha256: string;
      /** Format: date-time */
      uploadedAt: string | null;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    /** @description The amount is quantity times unitPriceCents, rounded half up to a cent. */
    InvoiceLine: {
      description: string;
      /** @description At most two decimals. */
      quantity: number;
      unitPriceCents: number;
      /** Format: uuid */
      orderId: string | null;
      /**
       * Format: uuid
       * @description The order id for a signing fee, or an order fee id.
       */
      chargeId: string | null;
      /** Format: date */
      serviceDate: string | null;
      signerNames: string[];
      fileNumber: string;
    };
    /** @description Total, due date, paid amount and status are derived. An invoice is voided, never deleted. */
    Invoice: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      companyId: string;
      number: string | null;
      /** Format: date */
      issueDate: string;
      termsDays: number;
      lines: components['schemas']['InvoiceLine'][];
      notes: string;
      /** @description Overrides the company name when not empty. */
      recipientName: string;
      /** @description Overrides the billing email when not empty. */
      recipientEmail: string;
      /** Format: date-time */
      sentAt: string | null;
      /** Format: date-time */
      emailedAt: string | null;
      /** Format: date-time */
      voidedAt: string | null;
      writeOffCents: number;
      writeOffReason: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    /** @description The part of one deposit that is applied to one invoice. */
    Payment: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      invoiceId: string;
      /** Format: uuid */
      depositId: string;
      amountCents: number;
      /** Format: date */
      receivedOn: string;
      method: components['schemas']['PaymentMethod'];
      reference: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    Trip: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      orderId: string | null;
      /** Format: date */
      date: string;
      origin: string;
      destination: string;
      /** @description Includes the return leg of a round trip. At most one decimal. */
      miles: number;
      roundTrip: boolean;
      purpose: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    /** @description Its receipt is an attachment. */
    Expense: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      orderId: string | null;
      /** Format: date */
      date: string;
      category: components['schemas']['ExpenseCategory'];
      amountCents: number;
      vendor: string;
      notes: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    /** @description Applies from effectiveFrom until the next rate. The earliest rate also covers earlier trips. */
    MileageRate: {
      /** Format: uuid */
      id: string;
      /** Format: date */
      effectiveFrom: string;
      /** @description At most one decimal. */
      centsPerMile: number;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    /** @description Replaces the built-in checklist of one document type. */
    ChecklistTemplate: {
      /** Format: uuid */
      id: string;
      docType: components['schemas']['DocumentType'];
      labels: string[];
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    /** @description The answers that the user gave for one state. */
    JournalRequirements: {
      /** Format: uuid */
      id: string;
      stateCode: string;
      journalRequired: components['schemas']['RequirementAnswer'];
      electronicOnlyAllowed: components['schemas']['RequirementAnswer'];
      idDigitsAllowed: components['schemas']['RequirementAnswer'];
      signatureRequired: components['schemas']['RequirementAnswer'];
      thumbprintRequired: components['schemas']['RequirementAnswer'];
      maximumFeeCents: number | null;
      retentionYears: number | null;
      notes: string;
      commissionNumber: string;
      /** Format: date */
      commissionExpiresOn: string | null;
      /** Format: date */
      confirmedOn: string | null;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    /** @description An editable entry. Recording it creates a journal entry with the same id. */
    JournalDraft: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      orderId: string | null;
      /** Format: date-time */
      performedAt: string;
      actType: components['schemas']['ActType'];
      signerName: string;
      signerAddress: string;
      idType: components['schemas']['IdType'];
      idLast4: string | null;
      /** Format: date */
      idIssuedOn: string | null;
      /** Format: date */
      idExpiresOn: string | null;
      docTitle: string;
      feeCents: number;
      address: string;
      notes: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    /** @description Append-only. The content is the payload of its latest version. */
    JournalEntry: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      orderId: string | null;
      seq: number | null;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    JournalPhoto: {
      /** Format: uuid */
      attachmentId: string;
      sha256: string;
    };
    /** @description The hashed content of a journal version, serialized once with RFC 8785. */
    JournalPayload: {
      /** Format: uuid */
      entryId: string;
      version: number;
      /** Format: date-time */
      recordedAt: string;
      reason: string | null;
      /** Format: date-time */
      performedAt: string;
      actType: components['schemas']['ActType'];
      signerName: string;
      signerAddress: string;
      idType: components['schemas']['IdType'];
      idLast4: string | null;
      /** Format: date */
      idIssuedOn: string | null;
      /** Format: date */
      idExpiresOn: string | null;
      docTitle: string;
      feeCents: number;
      address: string;
      notes: string;
      /** @description Book, page and line in the paper journal. */
      paperReference: string;
      /** @description SVG path data. */
      signature: string | null;
      photos: components['schemas']['JournalPhoto'][];
    };
    /** @description Append-only. hash is the hex SHA-256 of prevHash + payload; prevHash of version 1 is GENESIS. */
    JournalVersion: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      entryId: string;
      version: number;
      payload: string;
      reason: string | null;
      prevHash: string;
      hash: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    AssistantMessage: {
      /** Format: uuid */
      id: string;
      role: components['schemas']['AssistantRole'];
      text: string;
      citedIds: string[];
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
      /** Format: int64 */
      syncVersion: number;
    };
    /** @enum {string} */
    RecordType:
      | 'profiles'
      | 'companies'
      | 'orders'
      | 'orderEvents'
      | 'orderFees'
      | 'attachments'
      | 'invoices'
      | 'payments'
      | 'trips'
      | 'expenses'
      | 'mileageRates'
      | 'checklistTemplates'
      | 'journalRequirements'
      | 'journalDrafts'
      | 'journalEntries'
      | 'journalVersions'
      | 'assistantMessages';
    /** @description One array for each record type. The table of a type is its name in snake case. */
    RecordSet: {
      profiles: components['schemas']['Profile'][];
      companies: components['schemas']['Company'][];
      orders: components['schemas']['Order'][];
      orderEvents: components['schemas']['OrderEvent'][];
      orderFees: components['schemas']['OrderFee'][];
      attachments: components['schemas']['Attachment'][];
      invoices: components['schemas']['Invoice'][];
      payments: components['schemas']['Payment'][];
      trips: components['schemas']['Trip'][];
      expenses: components['schemas']['Expense'][];
      mileageRates: components['schemas']['MileageRate'][];
      checklistTemplates: components['schemas']['ChecklistTemplate'][];
      journalRequirements: components['schemas']['JournalRequirements'][];
      journalDrafts: components['schemas']['JournalDraft'][];
      journalEntries: components['schemas']['JournalEntry'][];
      journalVersions: components['schemas']['JournalVersion'][];
      assistantMessages: components['schemas']['AssistantMessage'][];
    };
    /** @enum {string} */
    ChangeOperation: 'create' | 'update';
    Change: {
      type: components['schemas']['RecordType'];
      /** Format: uuid */
      id: string;
      operation: components['schemas']['ChangeOperation'];
      /** @description The changed fields by name. The merged row must match the schema of its record type. */
      values: {
        [key: string]: unknown;
      };
    };
    /** @description One user action, applied in one transaction. */
    Changeset: {
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      updatedAt: string;
      changes: components['schemas']['Change'][];
    };
    PushResult: {
      records: components['schemas']['RecordSet'];
      /** Format: date-time */
      serverTime: string;
    };
    SyncPage: {
      records: components['schemas']['RecordSet'];
      cursor: string;
      hasMore: boolean;
      /** Format: date-time */
      serverTime: string;
    };
    CodeRequest: {
      email: string;
    };
    SessionRequest: {
      email: string;
      code: string;
    };
    Session: {
      token: string;
      /** Format: uuid */
      ownerId: string;
      email: string;
    };
    JournalChain: {
      versions: components['schemas']['JournalVersion'][];
    };
    StoredFile: {
      fileUrl: string;
    };
    RouteEstimate: {
      /** @description One way. Null when the distance is unknown. */
      miles: number | null;
      /** @description Centroid of the destination area. */
      latitude: number | null;
      longitude: number | null;
    };
    /** @description A field that the source does not state is null or empty. */
    ExtractedFields: {
      companyName: string | null;
      fileNumber: string | null;
      signerNames: string[];
      signerPhone: string | null;
      address: string | null;
      /** Format: date-time */
      startsAt: string | null;
      /**
       * Format: date
       * @description Set when the source states a day without a time.
       */
      appointmentDate: string | null;
      feeCents: number | null;
      docType: components['schemas']['DocumentType'] | null;
      /** Format: date-time */
      dueBackAt: string | null;
    };
    Extraction: {
      fields: components['schemas']['ExtractedFields'];
    };
    /** @description The parsed question. Opaque to the app, which sends it back with a follow-up. */
    AssistantQuery: {
      [key: string]: unknown;
    };
    AssistantRequest: {
      question: string;
      previousQuery?: components['schemas']['AssistantQuery'];
    };
    AssistantAnswer: {
      text: string;
      citedIds: string[];
      declined: boolean;
      query?: components['schemas']['AssistantQuery'];
      /** @description Questions to offer next. */
      suggestions?: string[];
    };
    /** @enum {string} */
    ErrorCode:
      | 'invalid_request'
      | 'request_too_large'
      | 'unauthorized'
      | 'account_deleted'
      | 'invalid_code'
      | 'rate_limited'
      | 'not_found'
      | 'cursor_ahead'
      | 'invalid_record'
      | 'missing_reference'
      | 'duplicate_company'
      | 'company_in_use'
      | 'invoice_locked'
      | 'invoice_void'
      | 'invoice_has_payments'
      | 'charge_already_invoiced'
      | 'payment_exceeds_balance'
      | 'journal_immutable'
      | 'journal_version_conflict'
      | 'journal_chain_broken'
      | 'file_empty'
      | 'file_corrupt'
      | 'file_encrypted'
      | 'file_unsupported'
      | 'image_too_large'
      | 'missing_recipient'
      | 'mail_failed'
      | 'unavailable'
      | 'internal';
    ErrorBody: {
      code: components['schemas']['ErrorCode'];
      message: string;
      /** @description The reason for each invalid field. */
      fields?: {
        [key: string]: string;
      };
      /**
       * Format: uuid
       * @description The row that broke a rule.
       */
      recordId?: string;
      /**
       * Format: uuid
       * @description The row that it conflicts with.
       */
      existingId?: string;
    };
  };
  responses: {
    /** @description The request failed. */
    Failure: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['ErrorBody'];
      };
    };
  };
  parameters: {
    RecordId: string;
    /** @description The cursor of the last page pulled; empty means none. A cursor ahead of the server gets 409. */
    Since: string;
  };
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type ThemePreference = components['schemas']['ThemePreference'];
export type CompanyKind = components['schemas']['CompanyKind'];
export type BillingMethod = components['schemas']['BillingMethod'];
export type DocumentType = components['schemas']['DocumentType'];
export type OrderStatus = components['schemas']['OrderStatus'];
export type OrderSource = components['schemas']['OrderSource'];
export type DocumentsStatus = components['schemas']['DocumentsStatus'];
export type OrderEventKind = components['schemas']['OrderEventKind'];
export type OrderFeeKind = components['schemas']['OrderFeeKind'];
export type AttachmentParentType = components['schemas']['AttachmentParentType'];
export type PaymentMethod = components['schemas']['PaymentMethod'];
export type ExpenseCategory = components['schemas']['ExpenseCategory'];
export type ActType = components['schemas']['ActType'];
export type IdType = components['schemas']['IdType'];
export type RequirementAnswer = components['schemas']['RequirementAnswer'];
export type AssistantRole = components['schemas']['AssistantRole'];
export type Profile = components['schemas']['Profile'];
export type Company = components['schemas']['Company'];
export type ChecklistItem = components['schemas']['ChecklistItem'];
export type Order = components['schemas']['Order'];
export type OrderEvent = components['schemas']['OrderEvent'];
export type OrderFee = components['schemas']['OrderFee'];
export type Attachment = components['schemas']['Attachment'];
export type InvoiceLine = components['schemas']['InvoiceLine'];
export type Invoice = components['schemas']['Invoice'];
export type Payment = components['schemas']['Payment'];
export type Trip = components['schemas']['Trip'];
export type Expense = components['schemas']['Expense'];
export type MileageRate = components['schemas']['MileageRate'];
export type ChecklistTemplate = components['schemas']['ChecklistTemplate'];
export type JournalRequirements = components['schemas']['JournalRequirements'];
export type JournalDraft = components['schemas']['JournalDraft'];
export type JournalEntry = components['schemas']['JournalEntry'];
export type JournalPhoto = components['schemas']['JournalPhoto'];
export type JournalPayload = components['schemas']['JournalPayload'];
export type JournalVersion = components['schemas']['JournalVersion'];
export type AssistantMessage = components['schemas']['AssistantMessage'];
export type RecordType = components['schemas']['RecordType'];
export type RecordSet = components['schemas']['RecordSet'];
export type ChangeOperation = components['schemas']['ChangeOperation'];
export type Change = components['schemas']['Change'];
export type Changeset = components['schemas']['Changeset'];
export type PushResult = components['schemas']['PushResult'];
export type SyncPage = components['schemas']['SyncPage'];
export type CodeRequest = components['schemas']['CodeRequest'];
export type SessionRequest = components['schemas']['SessionRequest'];
export type Session = components['schemas']['Session'];
export type JournalChain = components['schemas']['JournalChain'];
export type StoredFile = components['schemas']['StoredFile'];
export type RouteEstimate = components['schemas']['RouteEstimate'];
export type ExtractedFields = components['schemas']['ExtractedFields'];
export type Extraction = components['schemas']['Extraction'];
export type AssistantQuery = components['schemas']['AssistantQuery'];
export type AssistantRequest = components['schemas']['AssistantRequest'];
export type AssistantAnswer = components['schemas']['AssistantAnswer'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type ErrorBody = components['schemas']['ErrorBody'];
export type ResponseFailure = components['responses']['Failure'];
export type ParameterRecordId = components['parameters']['RecordId'];
export type ParameterSince = components['parameters']['Since'];
export type $defs = Record<string, never>;
export interface operations {
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Healthy. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Failure'];
    };
  };
  requestCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeRequest'];
      };
    };
    responses: {
      /** @description The code was sent. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Failure'];
    };
  };
  createSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SessionRequest'];
      };
    };
    responses: {
      /** @description Signed in. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  deleteSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Signed out. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Failure'];
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Deleted. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Failure'];
    };
  };
  pullRecords: {
    parameters: {
      query?: {
        /** @description The cursor of the last page pulled; empty means none. A cursor ahead of the server gets 409. */
        since?: components['parameters']['Since'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SyncPage'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  pushChangeset: {
    parameters: {
      query?: {
        /** @description The cursor of the last page pulled; empty means none. A cursor ahead of the server gets 409. */
        since?: components['parameters']['Since'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['Changeset'];
      };
    };
    responses: {
      /** @description The resulting rows. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PushResult'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  getJournalChain: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['RecordId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The chain. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['JournalChain'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  uploadFile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** Format: uuid */
          id: string;
          /** Format: binary */
          file: string;
        };
      };
    };
    responses: {
      /** @description Stored. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StoredFile'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  downloadFile: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['RecordId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The content. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/octet-stream': string;
        };
      };
      default: components['responses']['Failure'];
    };
  };
  sendInvoice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['RecordId'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** Format: uuid */
          sendId: string;
          /** Format: binary */
          file: string;
        };
      };
    };
    responses: {
      /** @description Sent. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Failure'];
    };
  };
  extractOrder: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          timezone: string;
          /** Format: date-time */
          referenceTime: string;
          text?: string;
          /** Format: binary */
          file?: string;
        };
      };
    };
    responses: {
      /** @description The fields found. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Extraction'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  askAssistant: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AssistantRequest'];
      };
    };
    responses: {
      /** @description The answer. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AssistantAnswer'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  estimateRoute: {
    parameters: {
      query: {
        from: string;
        to: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The estimate. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RouteEstimate'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
}
