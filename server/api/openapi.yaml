openapi: 3.0.3
info:
  title: Floorsight API
  version: 1.0.0
  description: |
    Instants are RFC 3339, dates are `YYYY-MM-DD` in the store's time zone, and a figure
    without data is `null`. A store outside the member's access answers 404, like an
    unknown id; an operation that the role lacks answers 403.

    A request body may hold 256 KiB, or the operation's `x-max-body-bytes`. An operation
    marked `x-validated-by-handler` has a large body that its handler validates.
security:
  - memberToken: []

paths:
  # Health

  /healthz:
    get:
      operationId: getLiveness
      summary: Check that the process is up
      security: []
      responses:
        '200': { description: The process is up. }
  /readyz:
    get:
      operationId: getReadiness
      summary: Check that PostgreSQL and Redis answer
      security: []
      responses:
        '200': { description: Both answer. }
        default: { $ref: '#/components/responses/Error' }

  # Accounts

  /auth/lookup:
    post:
      operationId: lookUpOrganisation
      summary: Find an organisation by its hostname
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [hostname]
              properties:
                hostname: { type: string }
      responses:
        '200':
          description: The organisation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrganisationLookup' }
        default: { $ref: '#/components/responses/Error' }
  /orgs:
    post:
      operationId: createOrganisation
      summary: Create an organisation and sign its first admin in
      security: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganisationInput' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: signIn
      summary: Start a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the current session
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /auth/redeem:
    post:
      operationId: redeemInvitation
      summary: Set the first password with an invitation code, and start a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRedemption' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset code that lasts one hour
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [hostname, email]
              properties:
                hostname: { type: string }
                email: { type: string }
      responses:
        '204': { description: The same whether or not the member exists. }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Set a password with a reset code, and replace every session with a new one
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRedemption' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getAccount
      summary: Get the signed-in member and their organisation
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      summary: Change the password and revoke the other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion:
    post:
      operationId: deleteAccount
      summary: Delete the signed-in member, unless they are the last admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword]
              properties:
                currentPassword: { type: string }
      responses:
        '204': { description: The member is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/organisation/deletion:
    post:
      operationId: deleteOrganisation
      summary: Delete the organisation with all its members, stores and files (admin)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [hostname, currentPassword]
              properties:
                hostname: { type: string }
                currentPassword: { type: string }
      responses:
        '204': { description: The organisation is deleted. }
        default: { $ref: '#/components/responses/Error' }

  # Members

  /members:
    get:
      operationId: listMembers
      summary: List active members, then invited ones, by e-mail address (admin)
      responses:
        '200':
          description: The members.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: inviteMember
      summary: Add a member and mail an invitation code that lasts 7 days (admin)
      description: The `Accept-Language` header selects the language of the mail.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberInput' }
      responses:
        '201':
          description: The invited member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getMember
      summary: Get a member (admin)
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateMember
      summary: Replace a member's role, stores and video permission (admin)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberInput' }
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeMember
      summary: Remove a member or revoke an invitation (admin)
      responses:
        '204': { description: The member is removed. }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}/invitation:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: resendInvitation
      summary: Replace an invited member's code and mail the new one (admin)
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Error' }

  # Stores

  /stores:
    get:
      operationId: listStores
      summary: List stores by name, with today's figures against a week earlier
      parameters:
        - $ref: '#/components/parameters/StoreIds'
        - $ref: '#/components/parameters/Currency'
      responses:
        '200':
          description: The stores and their sum.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoreList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStore
      summary: Create a store (admin)
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoreInput' }
      responses:
        '201':
          description: The store.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Store' }
        default: { $ref: '#/components/responses/Error' }
  /store-directory:
    get:
      operationId: getStoreDirectory
      summary: List the member's stores by name, without figures
      responses:
        '200':
          description: The stores.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Store' }
        default: { $ref: '#/components/responses/Error' }
  /stores/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getStore
      summary: Get a store
      responses:
        '200':
          description: The store.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Store' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateStore
      summary: Update a store (admin)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoreInput' }
      responses:
        '200':
          description: The store.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Store' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStore
      summary: Delete a store with its areas, records, clips and files (admin)
      responses:
        '204': { description: The store is deleted. }
        default: { $ref: '#/components/responses/Error' }

  # Store groups

  /store-groups:
    get:
      operationId: listStoreGroups
      summary: List the store groups, with the stores that the member may see
      responses:
        '200':
          description: The store groups.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/StoreGroup' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStoreGroup
      summary: Create a store group (admin)
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoreGroupInput' }
      responses:
        '201':
          description: The store group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoreGroup' }
        default: { $ref: '#/components/responses/Error' }
  /store-groups/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateStoreGroup
      summary: Update a store group (admin)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoreGroupInput' }
      responses:
        '200':
          description: The store group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoreGroup' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStoreGroup
      summary: Delete a store group and keep its stores (admin)
      responses:
        '204': { description: The store group is deleted. }
        default: { $ref: '#/components/responses/Error' }

  # Areas

  /stores/{id}/areas:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listAreas
      summary: List a store's areas by name
      responses:
        '200':
          description: The areas.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AreaList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createArea
      summary: Create an area (admin)
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AreaInput' }
      responses:
        '201':
          description: The area.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Area' }
        default: { $ref: '#/components/responses/Error' }
  /stores/{id}/area-changes:
    post:
      operationId: applyAreaChanges
      summary: Save and delete several areas of a store in one transaction (admin)
      description: |
        Areas that the request does not name stay as they are. Names must be unique only after
        all changes, so two areas can swap theirs. Repeating the request changes nothing.

        Refusals: 409 `areaNameTaken`; 422 `areaTooSmall`, `areaOutsidePlan` or `duplicateAreaId`.
      x-max-body-bytes: 1048576
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AreaChanges' }
      responses:
        '200':
          description: The store's areas by name, after the changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AreaList' }
        default: { $ref: '#/components/responses/Error' }
  /areas/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getArea
      summary: Get an area
      responses:
        '200':
          description: The area.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Area' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateArea
      summary: Update an area (admin)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AreaInput' }
      responses:
        '200':
          description: The area.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Area' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteArea
      summary: Delete an area with its traffic; its receipts lose the tag (admin)
      responses:
        '204': { description: The area is deleted. }
        default: { $ref: '#/components/responses/Error' }

  # Metrics

  /stores/{id}/dashboard:
    get:
      operationId: getDashboard
      summary: Get a store's figures for one day
      parameters:
        - $ref: '#/components/parameters/PathId'
        - name: date
          in: query
          description: Defaults to the store's today.
          schema: { $ref: '#/components/schemas/Date' }
        - name: compare
          in: query
          schema:
            type: string
            enum: [previousWeek, previousYearSameWeekday]
            default: previousWeek
      responses:
        '200':
          description: The day's figures.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/Error' }
  /stores/{id}/heat-map:
    get:
      operationId: getHeatMap
      summary: Get the figures of a store's areas against the previous period
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The areas by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HeatMap' }
        default: { $ref: '#/components/responses/Error' }
  /metrics:
    get:
      operationId: getMetrics
      summary: Get all totals and one metric's series, for a range and its comparison
      parameters:
        - $ref: '#/components/parameters/StoreIds'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Compare'
        - $ref: '#/components/parameters/Currency'
        - name: granularity
          in: query
          schema: { type: string, enum: [day, week, month, year], default: day }
        - name: metric
          in: query
          description: Defaults to `traffic`.
          schema: { $ref: '#/components/schemas/Metric' }
      responses:
        '200':
          description: Both periods.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trend' }
        default: { $ref: '#/components/responses/Error' }
  /incomplete-days:
    get:
      operationId: listIncompleteDays
      summary: List the store-days that conversion leaves out
      parameters:
        - $ref: '#/components/parameters/StoreIds'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The store-days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IncompleteDayList' }
        default: { $ref: '#/components/responses/Error' }

  # Ranking, peak hours and forecast

  /ranking:
    get:
      operationId: getRanking
      summary: Get each store's totals and their change
      parameters:
        - $ref: '#/components/parameters/StoreIds'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Compare'
        - $ref: '#/components/parameters/Currency'
        - name: likeForLike
          in: query
          description: Keeps the stores with data on 90% of their open days in both periods.
          schema: { type: boolean, default: false }
      responses:
        '200':
          description: The stores by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ranking' }
        default: { $ref: '#/components/responses/Error' }
  /peak-hours:
    get:
      operationId: getPeakHours
      summary: Get traffic, sales and conversion by weekday and hour
      parameters:
        - $ref: '#/components/parameters/StoreIds'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Currency'
      responses:
        '200':
          description: The grid and the hours that lose most sales.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PeakHours' }
        default: { $ref: '#/components/responses/Error' }

  /forecast:
    get:
      operationId: getForecast
      summary: Forecast daily traffic for 14 days
      parameters:
        - $ref: '#/components/parameters/StoreIds'
        - name: from
          in: query
          description: |
            The first forecast day; only earlier days that have ended are used. Defaults to
            the earliest tomorrow among the stores.
          schema: { $ref: '#/components/schemas/Date' }
      responses:
        '200':
          description: The forecast.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Forecast' }
        default: { $ref: '#/components/responses/Error' }

  # Imports, ingest and data health

  /imports:
    get:
      operationId: listImports
      summary: List the import jobs of all stores, newest first (admin)
      parameters:
        - name: cursor
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
      responses:
        '200':
          description: A page of jobs.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/ImportJob' }
                  nextCursor: { $ref: '#/components/schemas/Id' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createImport
      summary: Import the rows of a file (admin)
      description: |
        Stores the job, queues it and waits up to 10 seconds. A job with more than 50%
        rejected rows fails and writes nothing.
      x-max-body-bytes: 33554432
      x-validated-by-handler: true
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportInput' }
      responses:
        '200':
          description: The finished job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportJob' }
        '202':
          description: The job, which is still running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportJob' }
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getImport
      summary: Get an import job with its row errors (admin)
      responses:
        '200':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportJob' }
        default: { $ref: '#/components/responses/Error' }
  /stores/{id}/records:
    parameters:
      - $ref: '#/components/parameters/PathId'
      - name: from
        in: query
        required: true
        schema: { $ref: '#/components/schemas/Date' }
      - name: to
        in: query
        required: true
        schema: { $ref: '#/components/schemas/Date' }
    get:
      operationId: getRecordSummary
      summary: Count a store's traffic records and receipts in a date range (admin)
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                type: object
                required: [traffic, pos]
                properties:
                  traffic: { $ref: '#/components/schemas/RecordSummary' }
                  pos: { $ref: '#/components/schemas/RecordSummary' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRecords
      summary: Delete a store's traffic records or receipts in a date range (admin)
      parameters:
        - name: kind
          in: query
          required: true
          schema: { $ref: '#/components/schemas/RecordKind' }
      responses:
        '204': { description: The records are deleted. }
        default: { $ref: '#/components/responses/Error' }
  /api-keys:
    get:
      operationId: listApiKeys
      summary: List the API keys, newest first (admin)
      responses:
        '200':
          description: The keys, without their secrets.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/ApiKey' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createApiKey
      summary: Create an API key (admin)
      description: A retry with the same `Idempotency-Key` replaces the secret.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApiKeyInput' }
      responses:
        '201':
          description: The key. No other response holds its secret.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApiKey' }
        default: { $ref: '#/components/responses/Error' }
  /api-keys/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    delete:
      operationId: revokeApiKey
      summary: Revoke an API key (admin)
      responses:
        '204': { description: The key is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /ingest:
    post:
      operationId: ingestRows
      summary: Write rows from a sensor or a POS system
      description: Writes every valid row, whatever share of the rows is rejected.
      x-max-body-bytes: 33554432
      x-validated-by-handler: true
      security:
        - apiKey: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IngestInput' }
      responses:
        '200':
          description: The valid rows are written.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IngestResult' }
        default: { $ref: '#/components/responses/Error' }
  /data-health:
    get:
      operationId: listDataHealth
      summary: List each store's data coverage of the last 28 days, worst first (admin)
      responses:
        '200':
          description: The stores.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/StoreHealth' }
        default: { $ref: '#/components/responses/Error' }
  /live:
    get:
      operationId: connectLiveUpdates
      summary: Open a WebSocket that announces changed stores
      description: The first message carries the member's token; see docs/api.md.
      tags: [streaming]
      security: []
      responses:
        '101': { description: The connection is upgraded. }
        default: { $ref: '#/components/responses/Error' }

  # Transactions

  /transactions:
    get:
      operationId: listTransactions
      summary: List a store's receipts, newest first
      parameters:
        - $ref: '#/components/parameters/TransactionStoreId'
        - $ref: '#/components/parameters/TransactionFrom'
        - $ref: '#/components/parameters/TransactionTo'
        - $ref: '#/components/parameters/TransactionRegister'
        - $ref: '#/components/parameters/TransactionSearch'
        - $ref: '#/components/parameters/TransactionClipId'
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: { type: string, maxLength: 64 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 1000, default: 50 }
      responses:
        '200':
          description: A page of receipts.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Transaction' }
                  nextCursor:
                    { type: string, description: Absent on the last page. }
        default: { $ref: '#/components/responses/Error' }
  /transactions/summary:
    get:
      operationId: getTransactionSummary
      summary: Total the receipts that a filter selects
      parameters:
        - $ref: '#/components/parameters/TransactionStoreId'
        - $ref: '#/components/parameters/TransactionFrom'
        - $ref: '#/components/parameters/TransactionTo'
        - $ref: '#/components/parameters/TransactionRegister'
        - $ref: '#/components/parameters/TransactionSearch'
        - $ref: '#/components/parameters/TransactionClipId'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionSummary' }
        default: { $ref: '#/components/responses/Error' }

  # Files and clips

  /files:
    post:
      operationId: uploadFile
      summary: Upload a floor plan or a clip (admin)
      description: |
        The body is either multipart, with `kind` and `storeId` before `file`, or the file's
        bytes, with `kind` and `storeId` in the query. The server detects the type from the
        bytes. It deletes a file that is not attached to its store or a clip within an hour.

        Refusals: 413 `fileTooLarge` or `bodyTooLarge`; 422 `unsupportedImage`,
        `unsupportedVideo` or `clipTooLong`; 503 `storageFull`.
      tags: [streaming]
      # The largest file, with a margin for multipart framing.
      x-max-body-bytes: 500100000
      x-validated-by-handler: true
      parameters:
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/FileKind' }
        - name: storeId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [kind, storeId, file]
              properties:
                kind: { $ref: '#/components/schemas/FileKind' }
                storeId: { $ref: '#/components/schemas/Id' }
                file: { type: string, format: binary }
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '201':
          description: The file is stored.
          content:
            application/json:
              schema:
                type: object
                required: [fileId]
                properties:
                  fileId: { $ref: '#/components/schemas/Id' }
        default: { $ref: '#/components/responses/Error' }
  /files/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getFile
      summary: Download a file or a `Range` of it
      description: A clip requires the video permission.
      tags: [streaming]
      responses:
        '200': { $ref: '#/components/responses/FileContent' }
        '206': { $ref: '#/components/responses/FileContent' }
        default: { $ref: '#/components/responses/Error' }
  /files/{id}/{fileName}:
    parameters:
      - $ref: '#/components/parameters/PathId'
      - { name: fileName, in: path, required: true, schema: { type: string } }
    get:
      operationId: getNamedFile
      summary: Download a file under any name
      description: The same as `getFile`, for players that need an extension in the URL.
      tags: [streaming]
      responses:
        '200': { $ref: '#/components/responses/FileContent' }
        '206': { $ref: '#/components/responses/FileContent' }
        default: { $ref: '#/components/responses/Error' }
  /stores/{id}/clips:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listClips
      summary: List a store's clips, newest first (video permission)
      parameters:
        - name: date
          in: query
          description: Only clips that start on this date.
          schema: { $ref: '#/components/schemas/Date' }
      responses:
        '200':
          description: The clips.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/MediaClip' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createClip
      summary: Create a clip from an uploaded file (admin)
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClipInput' }
      responses:
        '201':
          description: The clip.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaClip' }
        default: { $ref: '#/components/responses/Error' }
  /stores/{id}/clip-index:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getClipIndex
      summary: List the cameras and dates that have clips (video permission)
      responses:
        '200':
          description: Both lists, ascending.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClipIndex' }
        default: { $ref: '#/components/responses/Error' }
  /clips/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getClip
      summary: Get a clip (video permission)
      responses:
        '200':
          description: The clip.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaClip' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateClip
      summary: Update a clip's camera and recording time (admin)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClipDetails' }
      responses:
        '200':
          description: The clip.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaClip' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteClip
      summary: Delete a clip and its file (admin)
      responses:
        '204': { description: The clip is deleted. }
        default: { $ref: '#/components/responses/Error' }

  # Events

  /events:
    get:
      operationId: listEvents
      summary: List the events of the member's stores, latest start first
      responses:
        '200':
          description: The events.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEvent
      summary: Create an event for stores that the member may see
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventInput' }
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getEvent
      summary: Get an event
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateEvent
      summary: Update an event (a member who may see all its stores)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventInput' }
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteEvent
      summary: Delete an event (a member who may see all its stores)
      responses:
        '204': { description: The event is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/effect:
    get:
      operationId: getEventEffect
      summary: Compare an event's traffic and sales with the 4-week baseline
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/Currency'
      responses:
        '200':
          description: The effect on the member's stores.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventEffect' }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/control-effect:
    get:
      operationId: getControlEffect
      summary: Get the lift of the member's other stores over an event's hours
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/Currency'
      responses:
        '200':
          description: The lift of the stores outside the event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ControlEffect' }
        default: { $ref: '#/components/responses/Error' }
  /event-lifts:
    get:
      operationId: listEventLifts
      summary: Get the lifts of several events
      parameters:
        - name: eventIds
          in: query
          required: true
          explode: false
          schema:
            type: array
            maxItems: 20
            items: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The lifts, without events that the member may not see.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/EventLift' }
        default: { $ref: '#/components/responses/Error' }
  /event-markers:
    get:
      operationId: listEventMarkers
      summary: List the events that overlap a store selection and range
      parameters:
        - $ref: '#/components/parameters/StoreIds'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The events, latest start first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/EventMarker' }
        default: { $ref: '#/components/responses/Error' }

  # Recommendations

  /recommendations:
    get:
      operationId: listRecommendations
      summary: Evaluate the enabled rules for a store selection and range
      parameters:
        - $ref: '#/components/parameters/StoreIds'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The recommendations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecommendationList' }
        default: { $ref: '#/components/responses/Error' }
  /rules:
    get:
      operationId: listRules
      summary: List the recommendation rules (admin)
      responses:
        '200':
          description: The rules.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Rule' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRule
      summary: Create the rule of a kind that has none (admin)
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RuleInput' }
      responses:
        '201':
          description: The rule.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Rule' }
        default: { $ref: '#/components/responses/Error' }
  /rules/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getRule
      summary: Get a rule (admin)
      responses:
        '200':
          description: The rule.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Rule' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateRule
      summary: Update a rule (admin)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RuleInput' }
      responses:
        '200':
          description: The rule.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Rule' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRule
      summary: Delete a rule, which stops its recommendations (admin)
      responses:
        '204': { description: The rule is deleted. }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    memberToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    apiKey:
      type: http
      scheme: bearer

  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    TransactionStoreId:
      name: storeId
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    TransactionFrom:
      name: from
      in: query
      schema: { $ref: '#/components/schemas/Date' }
    TransactionTo:
      name: to
      in: query
      schema: { $ref: '#/components/schemas/Date' }
    TransactionRegister:
      name: register
      in: query
      schema: { type: string, maxLength: 200 }
    TransactionSearch:
      name: search
      in: query
      description: A part of the receipt number, in any case.
      schema: { type: string, maxLength: 200 }
    TransactionClipId:
      name: clipId
      in: query
      description: Only receipts during this clip (video permission).
      schema: { $ref: '#/components/schemas/Id' }
    StoreIds:
      name: storeIds
      in: query
      description: Store ids, or one store group's id. Defaults to all of the member's stores.
      explode: false
      schema:
        type: array
        items: { $ref: '#/components/schemas/Id' }
    From:
      name: from
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Date' }
    To:
      name: to
      in: query
      required: true
      description: Inclusive. A reversed range, or one over 10 years, answers 422.
      schema: { $ref: '#/components/schemas/Date' }
    Currency:
      name: currency
      in: query
      description: |
        Amounts cover the selected stores of this currency. Defaults to the currency with
        most stores, also when no selected store has the given one.
      schema: { type: string, maxLength: 3 }
    Compare:
      name: compare
      in: query
      schema:
        type: string
        enum: [none, previousPeriod, previousYear, previousYearSameWeekday]
        default: none
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: |
        A random value that the client repeats when it retries a create. Requests with the
        same key address the same entity, so a retry makes no duplicate.
      schema: { type: string, minLength: 16, maxLength: 128 }

  responses:
    FileContent:
      description: The file's bytes, or the requested range of them.
      content:
        '*/*':
          schema: { type: string, format: binary }
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Id:
      type: string
      description: An opaque identifier.
      x-go-type: uuid.UUID
      x-go-type-import: { path: github.com/google/uuid }
    Date:
      type: string
      format: date
      x-go-type: calendar.Date
      x-go-type-import: { path: floorsight/server/internal/calendar }
    Name:
      type: string
      maxLength: 100
      pattern: '[^\p{Z}\p{Cc}]'
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: A stable identifier of the cause. }
        message: { type: string, description: Technical English. }
        fields:
          type: object
          description: The error code of each invalid request field.
          additionalProperties: { type: string }
        retryAfterSec:
          type: integer
          description: With status 429, the seconds until the limit resets.

    # Accounts

    Role:
      type: string
      enum: [admin, analyst, storeManager]
    Credentials:
      type: object
      required: [hostname, email, password]
      properties:
        hostname: { type: string }
        email: { type: string }
        password: { type: string }
    NewPassword:
      type: string
      description: 8 to 72 bytes of UTF-8.
    CodeRedemption:
      type: object
      required: [hostname, email, code, password]
      properties:
        hostname: { type: string }
        email: { type: string }
        code:
          type: string
          description: The mailed code. Case, spaces and hyphens are ignored.
        password: { $ref: '#/components/schemas/NewPassword' }
    PasswordChange:
      type: object
      required: [currentPassword, password]
      properties:
        currentPassword: { type: string }
        password: { $ref: '#/components/schemas/NewPassword' }
    OrganisationInput:
      type: object
      required: [hostname, name, email, password]
      properties:
        hostname:
          type: string
          description: 3 to 40 of a-z, 0-9 and hyphen, after trimming and lower-casing.
        name: { $ref: '#/components/schemas/Name' }
        email: { type: string }
        password: { $ref: '#/components/schemas/NewPassword' }
    OrganisationLookup:
      type: object
      required: [orgId, name]
      properties:
        orgId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
    Organisation:
      type: object
      required: [id, hostname, name, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        hostname: { type: string }
        name: { type: string }
        createdAt: { type: string, format: date-time }
    Account:
      type: object
      required: [member, organisation]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        organisation: { $ref: '#/components/schemas/Organisation' }
    Session:
      type: object
      required: [token, member, organisation]
      properties:
        token: { type: string, description: A bearer token that lasts 90 days. }
        member: { $ref: '#/components/schemas/Member' }
        organisation: { $ref: '#/components/schemas/Organisation' }

    # Members

    MemberInput:
      type: object
      required: [role]
      properties:
        email:
          type: string
          description: Required for an invitation. An update cannot change it.
        role: { $ref: '#/components/schemas/Role' }
        storeIds:
          type: array
          description: Empty or absent means no store. Ignored for an admin.
          items: { $ref: '#/components/schemas/Id' }
        canViewVideo:
          type: boolean
          description: Absent means false. Always true for an admin.
    Member:
      type: object
      required: [id, orgId, userId, email, role, storeIds, canViewVideo, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        storeIds:
          type: array
          description: The assigned stores; empty means none. An admin sees every store.
          items: { $ref: '#/components/schemas/Id' }
        canViewVideo: { type: boolean }
        status: { type: string, enum: [active, invited] }
        invitationExpiresAt:
          type: string
          format: date-time
          description: Present once the SMTP server has accepted an invited member's mail.

    # Stores

    ClockTime:
      type: string
      pattern: '^([01]\d|2[0-3]):[0-5]\d$'
    OpeningHours:
      type: object
      description: A `close` at or before `open` falls on the next day.
      required: [weekday, open, close]
      properties:
        weekday:
          { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
        open: { $ref: '#/components/schemas/ClockTime' }
        close: { $ref: '#/components/schemas/ClockTime' }
    StoreInput:
      type: object
      required: [name, timeZone, currency]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        timeZone: { type: string, maxLength: 64, description: An IANA name. }
        currency: { type: string, maxLength: 3, description: An ISO 4217 code. }
        openingHours:
          type: array
          description: One entry per open weekday.
          maxItems: 7
          items: { $ref: '#/components/schemas/OpeningHours' }
        floorPlanFileId:
          type: string
          nullable: true
          description: |
            A `floorPlan` upload of this store, which replaces and deletes the current plan.
            Omitted or null, the current plan stays.
          x-go-type: uuid.UUID
    Store:
      type: object
      required: [id, orgId, name, timeZone, currency, openingHours, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        timeZone: { type: string }
        currency: { type: string }
        openingHours:
          type: array
          items: { $ref: '#/components/schemas/OpeningHours' }
        floorPlanFileId: { $ref: '#/components/schemas/Id' }
        floorPlanWidth:
          type: integer
          description: In pixels, after EXIF orientation. Absent without a plan.
        floorPlanHeight: { type: integer }
        createdAt: { type: string, format: date-time }

    # Store groups

    StoreGroupInput:
      type: object
      required: [name, storeIds]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        storeIds:
          type: array
          minItems: 1
          items: { $ref: '#/components/schemas/Id' }
    StoreGroup:
      type: object
      required: [id, name, storeIds]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        storeIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }

    # Areas

    AreaInput:
      type: object
      description: The rectangle lies inside the plan and is at least 0.02 wide and high.
      required: [name, type, rect]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/AreaType' }
        rect: { $ref: '#/components/schemas/Rect' }
    Area:
      type: object
      required: [id, storeId, name, type, rect]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        storeId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        type: { $ref: '#/components/schemas/AreaType' }
        rect: { $ref: '#/components/schemas/Rect' }

    AreaList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Area' }
    SavedArea:
      description: An unknown `id` creates the area. The client chooses a random UUID for it.
      allOf:
        - $ref: '#/components/schemas/AreaInput'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
    AreaChanges:
      type: object
      required: [saved, deletedIds]
      properties:
        saved:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/SavedArea' }
        deletedIds:
          type: array
          description: An id that the store does not have is ignored.
          maxItems: 1000
          items: { $ref: '#/components/schemas/Id' }
    AreaType:
      type: string
      enum: [department, aisle, display]
    Rect:
      type: object
      description: Fractions of the floor plan's width and height.
      required: [x, y, w, h]
      properties:
        x: { type: number, format: double }
        y: { type: number, format: double }
        w: { type: number, format: double }
        h: { type: number, format: double }

    # Metrics

    Figure:
      type: number
      format: double
      nullable: true
    Metric:
      type: string
      enum: [traffic, sales, transactions, conversion, avgDwellSec, avgBasket]
    Totals:
      type: object
      required:
        [traffic, sales, transactions, conversion, avgDwellSec, avgBasket]
      properties:
        traffic: { $ref: '#/components/schemas/Figure' }
        sales: { $ref: '#/components/schemas/Figure' }
        transactions: { $ref: '#/components/schemas/Figure' }
        conversion: { $ref: '#/components/schemas/Figure' }
        avgDwellSec: { $ref: '#/components/schemas/Figure' }
        avgBasket: { $ref: '#/components/schemas/Figure' }
    ComparedTotals:
      type: object
      required:
        [
          totals,
          comparisonTotals,
          changePercent,
          conversionChangePoints,
          incompleteDayCount,
        ]
      properties:
        totals: { $ref: '#/components/schemas/Totals' }
        comparisonTotals: { $ref: '#/components/schemas/Totals' }
        changePercent: { $ref: '#/components/schemas/Totals' }
        conversionChangePoints: { $ref: '#/components/schemas/Figure' }
        incompleteDayCount:
          type: integer
          description: The days of the current period that conversion leaves out.
    CurrencyOption:
      type: object
      required: [code, storeCount]
      properties:
        code: { type: string }
        storeCount: { type: integer }
    CurrencySelection:
      type: object
      required: [currency, currencies]
      properties:
        currency:
          type: string
          nullable: true
          description: The currency of the amounts; null without stores.
        currencies:
          type: array
          items: { $ref: '#/components/schemas/CurrencyOption' }
    Cutoff:
      type: object
      required: [date, time]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        time:
          type: string
          description: Wall-clock HH:mm, exclusive; 24:00 includes the whole date.
    Cutoffs:
      type: object
      description: Where the comparison totals stop. Present only while the period is running.
      required: [traffic, receipts]
      properties:
        traffic: { $ref: '#/components/schemas/Cutoff' }
        receipts: { $ref: '#/components/schemas/Cutoff' }
    Opening:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [open, opensLater, closed, closedToday]
        time:
          type: string
          description: The opening time for `opensLater`, else the closing time.
    StoreStatus:
      type: object
      description: The store now, whichever date is requested.
      required:
        [
          today,
          opening,
          lastTrafficAt,
          lastReceiptAt,
          latestDataDate,
          isTrafficSilent,
          isPosSilent,
        ]
      properties:
        today: { $ref: '#/components/schemas/Date' }
        opening: { $ref: '#/components/schemas/Opening' }
        lastTrafficAt: { type: string, format: date-time, nullable: true }
        lastReceiptAt: { type: string, format: date-time, nullable: true }
        latestDataDate:
          allOf: [{ $ref: '#/components/schemas/Date' }]
          nullable: true
        isTrafficSilent:
          type: boolean
          description: Traffic has stopped arriving during opening hours.
        isPosSilent:
          type: boolean
          description: Receipts have stopped arriving during opening hours.
    SparklinePoint:
      type: object
      description: An hour's traffic. An `hour` is missing or repeated on a DST day.
      required: [hour, value, comparisonValue]
      properties:
        hour: { type: integer }
        value: { $ref: '#/components/schemas/Figure' }
        comparisonValue: { $ref: '#/components/schemas/Figure' }
    HourlyPoint:
      allOf:
        - $ref: '#/components/schemas/SparklinePoint'
        - type: object
          required: [changePercent, isPartial]
          properties:
            changePercent: { $ref: '#/components/schemas/Figure' }
            isPartial:
              type: boolean
              description: The hour is running, so it has no change.
    StoreListItem:
      allOf:
        - $ref: '#/components/schemas/Store'
        - $ref: '#/components/schemas/StoreStatus'
        - type: object
          required:
            [
              todayTotals,
              comparisonDate,
              comparisonTotals,
              changePercent,
              conversionChangePoints,
              incompleteDayCount,
              cutoffs,
              hasDailyTotalsOnly,
              hourlyPoints,
            ]
          properties:
            todayTotals: { $ref: '#/components/schemas/Totals' }
            comparisonDate: { $ref: '#/components/schemas/Date' }
            comparisonTotals: { $ref: '#/components/schemas/Totals' }
            changePercent: { $ref: '#/components/schemas/Totals' }
            conversionChangePoints: { $ref: '#/components/schemas/Figure' }
            incompleteDayCount: { type: integer }
            cutoffs: { $ref: '#/components/schemas/Cutoffs' }
            hasDailyTotalsOnly: { type: boolean }
            hourlyPoints:
              type: array
              items: { $ref: '#/components/schemas/SparklinePoint' }
    ChainSummary:
      allOf:
        - $ref: '#/components/schemas/ComparedTotals'
        - $ref: '#/components/schemas/CurrencySelection'
    StoreList:
      type: object
      required: [items, summary]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/StoreListItem' }
        summary: { $ref: '#/components/schemas/ChainSummary' }
    AreaTotals:
      type: object
      required: [id, name, type, rect, totals, incompleteDayCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        type: { $ref: '#/components/schemas/AreaType' }
        rect: { $ref: '#/components/schemas/Rect' }
        totals: { $ref: '#/components/schemas/Totals' }
        incompleteDayCount: { type: integer }
    DashboardArea:
      allOf:
        - $ref: '#/components/schemas/AreaTotals'
        - type: object
          required: [conversionGapPoints]
          properties:
            conversionGapPoints:
              type: number
              format: double
              nullable: true
              description: The area's conversion minus the store's.
    Dashboard:
      allOf:
        - $ref: '#/components/schemas/ComparedTotals'
        - $ref: '#/components/schemas/StoreStatus'
        - type: object
          required:
            [
              date,
              comparisonDate,
              currency,
              hasData,
              hasDailyTotalsOnly,
              hasOnlyAreaTraffic,
              hourlyPoints,
              areas,
            ]
          properties:
            date: { $ref: '#/components/schemas/Date' }
            comparisonDate: { $ref: '#/components/schemas/Date' }
            currency: { type: string }
            cutoffs: { $ref: '#/components/schemas/Cutoffs' }
            hasData: { type: boolean }
            hasDailyTotalsOnly:
              type: boolean
              description: Traffic has no times of day, so `hourlyPoints` is empty.
            hasOnlyAreaTraffic: { type: boolean }
            hourlyPoints:
              type: array
              items: { $ref: '#/components/schemas/HourlyPoint' }
              description: The opening hours, widened to every hour with visitors.
            areas:
              type: array
              items: { $ref: '#/components/schemas/DashboardArea' }
    HeatMapArea:
      allOf:
        - $ref: '#/components/schemas/AreaTotals'
        - type: object
          required:
            [
              comparisonTotals,
              changePercent,
              conversionChangePoints,
              trafficDensity,
              dwellDensity,
            ]
          properties:
            comparisonTotals: { $ref: '#/components/schemas/Totals' }
            changePercent: { $ref: '#/components/schemas/Totals' }
            conversionChangePoints: { $ref: '#/components/schemas/Figure' }
            trafficDensity:
              type: number
              format: double
              nullable: true
              description: Visitors per 1% of the floor plan.
            dwellDensity:
              type: number
              format: double
              nullable: true
              description: Average dwell in seconds per 1% of the floor plan.
    HeatMap:
      type: object
      required:
        [
          currency,
          comparisonFrom,
          comparisonTo,
          storeTotals,
          incompleteDayCount,
          latestDataDate,
          areas,
        ]
      properties:
        currency: { type: string }
        comparisonFrom: { $ref: '#/components/schemas/Date' }
        comparisonTo: { $ref: '#/components/schemas/Date' }
        cutoffs: { $ref: '#/components/schemas/Cutoffs' }
        storeTotals: { $ref: '#/components/schemas/Totals' }
        incompleteDayCount: { type: integer }
        latestDataDate:
          allOf: [{ $ref: '#/components/schemas/Date' }]
          nullable: true
          description: The last date with area traffic, given only when the range has none.
        areas:
          type: array
          items: { $ref: '#/components/schemas/HeatMapArea' }
    TrendPoint:
      type: object
      description: A bucket. Only a finished bucket of the current period has a change.
      required: [date, endDate, value, isPartial, changePercent, changePoints]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        value: { $ref: '#/components/schemas/Figure' }
        isPartial:
          type: boolean
          description: The bucket is clipped by the range, or running.
        changePercent: { $ref: '#/components/schemas/Figure' }
        changePoints:
          type: number
          format: double
          nullable: true
          description: Only for conversion.
    TrendPeriod:
      type: object
      required: [from, to, totals, incompleteDayCount, points]
      properties:
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
        totals: { $ref: '#/components/schemas/Totals' }
        incompleteDayCount: { type: integer }
        points:
          type: array
          items: { $ref: '#/components/schemas/TrendPoint' }
    SalesDriver:
      type: object
      description: A factor of sales over complete store-days, and the `amount` that its change moved.
      required: [value, comparisonValue, changePercent, amount]
      properties:
        value: { $ref: '#/components/schemas/Figure' }
        comparisonValue: { $ref: '#/components/schemas/Figure' }
        changePercent: { $ref: '#/components/schemas/Figure' }
        amount: { type: number, format: double }
    SalesDrivers:
      type: object
      description: The three amounts and `otherAmount` add up to `totalAmount`.
      required:
        [
          traffic,
          conversion,
          avgBasket,
          conversionChangePoints,
          otherAmount,
          totalAmount,
        ]
      properties:
        traffic: { $ref: '#/components/schemas/SalesDriver' }
        conversion: { $ref: '#/components/schemas/SalesDriver' }
        avgBasket: { $ref: '#/components/schemas/SalesDriver' }
        conversionChangePoints: { $ref: '#/components/schemas/Figure' }
        otherAmount:
          type: number
          format: double
          nullable: true
          description: The change in sales without a visitor count; null when there are none.
        totalAmount: { type: number, format: double }
    Trend:
      allOf:
        - $ref: '#/components/schemas/CurrencySelection'
        - type: object
          required:
            [
              current,
              comparison,
              changePercent,
              conversionChangePoints,
              salesDrivers,
            ]
          properties:
            current: { $ref: '#/components/schemas/TrendPeriod' }
            comparison:
              allOf: [{ $ref: '#/components/schemas/TrendPeriod' }]
              nullable: true
            changePercent: { $ref: '#/components/schemas/Totals' }
            conversionChangePoints: { $ref: '#/components/schemas/Figure' }
            cutoffs: { $ref: '#/components/schemas/Cutoffs' }
            salesDrivers:
              allOf: [{ $ref: '#/components/schemas/SalesDrivers' }]
              nullable: true
              description: Null unless both periods have a complete store-day.
    IncompleteDay:
      type: object
      required: [storeId, storeName, date, missing]
      properties:
        storeId: { $ref: '#/components/schemas/Id' }
        storeName: { type: string }
        date: { $ref: '#/components/schemas/Date' }
        missing:
          type: string
          enum: [traffic, receipts]
    IncompleteDayList:
      type: object
      required: [items, totalCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/IncompleteDay' }
          description: The newest 1,000.
        totalCount: { type: integer }

    # Ranking, peak hours and forecast

    RankingItem:
      allOf:
        - $ref: '#/components/schemas/ComparedTotals'
        - type: object
          description: Amounts are in the store's own currency.
          required: [storeId, name, currency]
          properties:
            storeId: { $ref: '#/components/schemas/Id' }
            name: { type: string }
            currency: { type: string }
            exclusion: { $ref: '#/components/schemas/RankingExclusion' }
    RankingExclusion:
      type: object
      description: Why like-for-like leaves a store out.
      required: [period, dataDayCount, openDayCount, firstDataDate]
      properties:
        period:
          type: string
          enum: [current, comparison]
        dataDayCount: { type: integer }
        openDayCount: { type: integer }
        firstDataDate:
          allOf: [{ $ref: '#/components/schemas/Date' }]
          nullable: true
    RankingHighlight:
      type: object
      required: [kind, storeId, name, metric, value]
      properties:
        kind:
          type: string
          enum: [fastestGrowth, largestBasket, steepestDecline]
        storeId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        metric: { $ref: '#/components/schemas/Metric' }
        value:
          type: number
          format: double
          description: An amount for `largestBasket`, else a change in percent.
    Ranking:
      allOf:
        - $ref: '#/components/schemas/CurrencySelection'
        - type: object
          required: [items, excludedItems, summary, highlights]
          properties:
            items:
              type: array
              items: { $ref: '#/components/schemas/RankingItem' }
            excludedItems:
              type: array
              items: { $ref: '#/components/schemas/RankingItem' }
              description: The stores that like-for-like leaves out.
            summary: { $ref: '#/components/schemas/ComparedTotals' }
            highlights:
              type: array
              items: { $ref: '#/components/schemas/RankingHighlight' }
            comparisonFrom: { $ref: '#/components/schemas/Date' }
            comparisonTo: { $ref: '#/components/schemas/Date' }
            cutoffs: { $ref: '#/components/schemas/Cutoffs' }
    PeakHourCell:
      type: object
      description: Traffic and sales are averages per store-day with data.
      required: [weekday, hour, isOpen, traffic, sales, conversion]
      properties:
        weekday:
          type: integer
          description: 0 is Sunday.
        hour: { type: integer }
        isOpen:
          type: boolean
          description: A selected store is open during the hour.
        traffic: { $ref: '#/components/schemas/Figure' }
        sales: { $ref: '#/components/schemas/Figure' }
        conversion: { $ref: '#/components/schemas/Figure' }
    LostSalesHour:
      type: object
      description: Totals over the range. `amount` is an estimate.
      required:
        [weekday, hour, visitors, conversion, conversionGapPoints, amount]
      properties:
        weekday: { type: integer }
        hour: { type: integer }
        visitors: { type: integer }
        conversion: { type: number, format: double }
        conversionGapPoints: { type: number, format: double }
        amount: { type: number, format: double }
    LostSales:
      type: object
      description: The five hours that lose most in the stores of `currency`, against their `conversion`.
      required: [conversion, avgBasket, totalAmount, hours]
      properties:
        conversion: { $ref: '#/components/schemas/Figure' }
        avgBasket: { $ref: '#/components/schemas/Figure' }
        totalAmount: { $ref: '#/components/schemas/Figure' }
        hours:
          type: array
          items: { $ref: '#/components/schemas/LostSalesHour' }
    PeakHours:
      allOf:
        - $ref: '#/components/schemas/CurrencySelection'
        - type: object
          required:
            [hours, cells, lostSales, incompleteDayCount, dailyTotalStoreIds]
          properties:
            hours:
              type: array
              items: { type: integer }
              description: The columns of the grid; empty without hourly data.
            cells:
              type: array
              items: { $ref: '#/components/schemas/PeakHourCell' }
              description: Each weekday from Monday, with each of `hours`.
            lostSales: { $ref: '#/components/schemas/LostSales' }
            incompleteDayCount: { type: integer }
            dailyTotalStoreIds:
              type: array
              items: { $ref: '#/components/schemas/Id' }
              description: The stores whose records without a time of day are left out.

    Forecast:
      type: object
      description: |
        The figures cover the stores that have enough history. When none has, `status` is
        `insufficientHistory`, and `points` and `actuals` are empty.
      required:
        - status
        - requiredHistoryDayCount
        - storeCount
        - excludedStores
        - points
        - totalVisitors
        - actuals
        - recentErrorPercent
      properties:
        status: { type: string, enum: [ready, insufficientHistory] }
        requiredHistoryDayCount:
          type: integer
          description: The days that a store needs within the 13 weeks before `from`.
        storeCount: { type: integer, description: The stores that are covered. }
        excludedStores:
          type: array
          items: { $ref: '#/components/schemas/ForecastExcludedStore' }
        points:
          type: array
          items: { $ref: '#/components/schemas/ForecastPoint' }
        totalVisitors:
          type: integer
          format: int64
          description: The sum of the values of `points`.
        actuals:
          type: array
          description: The last 28 days before `from` that have ended in every store.
          items: { $ref: '#/components/schemas/ForecastActual' }
        recentErrorPercent:
          type: number
          format: double
          nullable: true
          description: |
            Sum of absolute daily errors ÷ sum of actuals × 100, for forecasts from each of
            the 12 weeks before `from`.
    ForecastPoint:
      type: object
      description: A day's predicted visitors, with an 80% band.
      required: [date, value, lowerBound, upperBound]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        value: { type: integer, format: int64 }
        lowerBound: { type: integer, format: int64 }
        upperBound: { type: integer, format: int64 }
    ForecastActual:
      type: object
      required: [date, value, missingStoreCount]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        value: { type: integer, format: int64, nullable: true }
        missingStoreCount:
          type: integer
          description: The covered stores that were open and have no data.
    ForecastExcludedStore:
      type: object
      required: [storeId, name, historyDayCount]
      properties:
        storeId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        historyDayCount: { type: integer }

    # Imports, ingest and data health

    RecordKind:
      type: string
      enum: [traffic, pos]
    Cell:
      description: A string or a number. `null` and `""` mean that the value is absent.
      nullable: true
    Rows:
      type: array
      description: |
        Traffic rows need `periodStart` and `visitorsIn`. POS rows need `receiptNo`, `time`,
        and `total` or `amount`. An invalid cell rejects its row, not the request.
      minItems: 1
      maxItems: 50000
      x-go-type: json.RawMessage
      items:
        type: object
        properties:
          row:
            type: integer
            description: The number that errors name; by default the 1-based index.
          parseError:
            type: string
            description: Rejects the row, and the rest of its receipt, with this code.
          parseErrorField: { type: string }
          area: { $ref: '#/components/schemas/Cell' }
          periodStart: { $ref: '#/components/schemas/Cell' }
          visitorsIn: { $ref: '#/components/schemas/Cell' }
          avgDwellSec: { $ref: '#/components/schemas/Cell' }
          sensor: { $ref: '#/components/schemas/Cell' }
          receiptNo: { $ref: '#/components/schemas/Cell' }
          time: { $ref: '#/components/schemas/Cell' }
          total: { $ref: '#/components/schemas/Cell' }
          itemCount: { $ref: '#/components/schemas/Cell' }
          register: { $ref: '#/components/schemas/Cell' }
          sku: { $ref: '#/components/schemas/Cell' }
          name: { $ref: '#/components/schemas/Cell' }
          qty: { $ref: '#/components/schemas/Cell' }
          amount: { $ref: '#/components/schemas/Cell' }
    RowError:
      type: object
      required: [row, index, reason, code, params]
      properties:
        row: { type: integer }
        index: { type: integer, description: The 0-based index in `rows`. }
        reason: { type: string, description: Technical English. }
        code: { type: string, description: One of the codes in docs/api.md. }
        params: { $ref: '#/components/schemas/RowErrorParams' }
    RowErrorParams:
      type: object
      properties:
        field: { type: string }
        value: { type: string }
        otherRow:
          type: integer
          description: The row that this one conflicts with.
    IngestInput:
      type: object
      required: [storeId, kind, rows]
      properties:
        storeId: { type: string }
        kind: { $ref: '#/components/schemas/RecordKind' }
        rows: { $ref: '#/components/schemas/Rows' }
    IngestResult:
      type: object
      required: [accepted, rejected, errors]
      properties:
        accepted: { type: integer }
        rejected: { type: integer }
        errors:
          type: array
          items: { $ref: '#/components/schemas/RowError' }
    ImportInput:
      allOf:
        - $ref: '#/components/schemas/IngestInput'
        - type: object
          required: [fileName]
          properties:
            fileName: { type: string, maxLength: 255 }
            replaceExisting:
              type: boolean
              description: |
                First deletes the stored traffic of each area and date that the accepted
                rows cover. It has no effect on receipts.
    ImportStatus:
      type: string
      enum: [parsing, validating, writing, done, failed]
    ImportJob:
      type: object
      required:
        - id
        - storeId
        - kind
        - fileName
        - status
        - rowCount
        - accepted
        - rejected
        - refundCount
        - hasOnlyAreaTraffic
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        storeId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/RecordKind' }
        fileName: { type: string }
        status: { $ref: '#/components/schemas/ImportStatus' }
        failureCode:
          type: string
          description: '`tooManyRejected` or `internalError`, in a failed job.'
        rowCount: { type: integer }
        accepted: { type: integer }
        rejected: { type: integer }
        refundCount:
          type: integer
          description: The rows that were rejected as refunds.
        firstDate: { $ref: '#/components/schemas/Date' }
        lastDate: { $ref: '#/components/schemas/Date' }
        hasOnlyAreaTraffic:
          type: boolean
          description: Every accepted row names an area, so none adds to store traffic.
        createdAt: { type: string, format: date-time }
        errors:
          type: array
          description: One entry per rejected row. The list of jobs omits it.
          x-omitempty: false
          x-omitzero: true
          items: { $ref: '#/components/schemas/RowError' }
    RecordSummary:
      type: object
      required: [count, dates]
      properties:
        count: { type: integer }
        dates:
          type: array
          description: The dates that have a record, in ascending order.
          items: { $ref: '#/components/schemas/Date' }
    CoverageStatus:
      type: string
      description: |
        A day is `complete` with a daily total, or with records in 90% (traffic) or 60%
        (receipts) of its opening hours. Today is `pending` until it has a record.
      enum: [complete, partial, missing, closed, pending]
    PartialDay:
      type: object
      required: [date, coveredHourCount, openHourCount]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        coveredHourCount: { type: integer }
        openHourCount: { type: integer }
    FeedHealth:
      type: object
      required: [lastRecordAt, isSilent, days, partialDays]
      properties:
        lastRecordAt: { type: string, format: date-time, nullable: true }
        isSilent: { type: boolean }
        days:
          type: array
          description: One status per date, oldest first.
          items: { $ref: '#/components/schemas/CoverageStatus' }
        partialDays:
          type: array
          items: { $ref: '#/components/schemas/PartialDay' }
    StoreHealth:
      type: object
      required: [id, name, status, gapDayCount, from, to, traffic, pos]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        status:
          type: string
          enum: [silent, noData, gaps, noOpeningHours, complete]
        gapDayCount:
          type: integer
          description: The days on which either feed is missing or partial.
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
        traffic: { $ref: '#/components/schemas/FeedHealth' }
        pos: { $ref: '#/components/schemas/FeedHealth' }
    ApiKeyInput:
      type: object
      required: [name, storeIds]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        storeIds:
          type: array
          minItems: 1
          items: { $ref: '#/components/schemas/Id' }
    ApiKey:
      type: object
      required: [id, name, storeIds, keySuffix, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        storeIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }
        key: { type: string, description: 'The secret, only on creation.' }
        keySuffix: { type: string, description: The end of the secret. }
        createdAt: { type: string, format: date-time }
        lastUsedAt:
          type: string
          format: date-time
          description: Accurate to a minute; absent until the first use.

    # Transactions

    Transaction:
      type: object
      required:
        [id, storeId, receiptNo, register, time, total, itemCount, lines, clips]
      properties:
        id: { type: string }
        storeId: { $ref: '#/components/schemas/Id' }
        areaId: { $ref: '#/components/schemas/Id' }
        areaName: { type: string }
        receiptNo: { type: string }
        register: { type: string, description: Empty when unknown. }
        time: { type: string, format: date-time }
        total: { type: number, format: double }
        itemCount: { type: integer, nullable: true }
        lines:
          type: array
          items: { $ref: '#/components/schemas/TransactionLine' }
        clips:
          type: array
          description: The clips that cover `time`; none without the video permission.
          items: { $ref: '#/components/schemas/MediaClip' }
    TransactionLine:
      type: object
      required: [sku, name, qty, amount, unitPrice]
      properties:
        sku: { type: string }
        name: { type: string }
        qty: { type: integer, format: int64 }
        amount: { type: number, format: double, nullable: true }
        unitPrice: { type: number, format: double, nullable: true }
    TransactionSummary:
      type: object
      required: [transactions, sales, avgBasket, registers]
      properties:
        transactions: { type: number, format: double, nullable: true }
        sales: { type: number, format: double, nullable: true }
        avgBasket: { type: number, format: double, nullable: true }
        registers:
          type: array
          description: The registers of the receipts that the other filters select.
          items: { type: string }

    # Files and clips

    FileKind:
      type: string
      enum: [floorPlan, clip]
      description: |
        A floor plan is a PNG, JPEG or WebP image of up to 20 MB. A clip is an MP4 or MOV
        video of up to 500 MB and 10 minutes.
      # Tests hold the server's and the app's limits against these.
      x-max-file-bytes: { floorPlan: 20000000, clip: 500000000 }
    ClipDetails:
      type: object
      required: [camera, recordedAt]
      properties:
        camera: { $ref: '#/components/schemas/Name' }
        recordedAt:
          type: string
          format: date-time
          description: The instant of the first frame.
    ClipInput:
      allOf:
        - $ref: '#/components/schemas/ClipDetails'
        - type: object
          required: [fileId]
          properties:
            fileId: { $ref: '#/components/schemas/Id' }
    MediaClip:
      allOf:
        - $ref: '#/components/schemas/ClipInput'
        - type: object
          required: [id, storeId, durationSec, sizeBytes]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            storeId: { $ref: '#/components/schemas/Id' }
            durationSec: { type: integer }
            sizeBytes: { type: integer, format: int64 }
    ClipIndex:
      type: object
      required: [cameras, dates]
      properties:
        cameras:
          type: array
          items: { type: string }
        dates:
          type: array
          items: { $ref: '#/components/schemas/Date' }

    # Events

    EventType:
      type: string
      enum: [promotion, weather, local, holiday, other]
    EventStatus:
      type: string
      enum: [upcoming, running, ended]
    EventInput:
      type: object
      required: [name, type, start, end, storeIds]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/EventType' }
        start:
          type: string
          format: date-time
          description: In the years 2000 to 2100.
        end:
          type: string
          format: date-time
          description: Exclusive; after `start`, by at most 366 days.
        timeZone:
          type: string
          maxLength: 64
          description: |
            The IANA zone in which the times are shown; it affects no figure. The default
            is the zone of the first store by name.
        storeIds:
          type: array
          minItems: 1
          items: { $ref: '#/components/schemas/Id' }
    Event:
      type: object
      required:
        [id, orgId, name, type, start, end, timeZone, storeIds, status, canEdit]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        type: { $ref: '#/components/schemas/EventType' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        timeZone: { type: string }
        storeIds:
          type: array
          description: The event's stores that the member may see.
          items: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/EventStatus' }
        canEdit:
          type: boolean
          description: Whether the member may update and delete the event.
    EventMarker:
      type: object
      description: '`from` and `to` are the first and last date in the time zone of the event.'
      required: [id, name, type, from, to]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        type: { $ref: '#/components/schemas/EventType' }
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
    EventLift:
      type: object
      required: [eventId, trafficLiftPercent, salesLiftPercent]
      properties:
        eventId: { $ref: '#/components/schemas/Id' }
        trafficLiftPercent: { type: number, format: double, nullable: true }
        salesLiftPercent: { type: number, format: double, nullable: true }
    Effect:
      type: object
      description: The figures are null when no store-day has both data and a baseline day.
      required:
        [
          actual,
          baseline,
          difference,
          liftPercent,
          baselineWeekCount,
          noDataDayCount,
          noHistoryDayCount,
          dailyTotalDayCount,
        ]
      properties:
        actual: { type: number, format: double, nullable: true }
        baseline: { type: number, format: double, nullable: true }
        difference: { type: number, format: double, nullable: true }
        liftPercent: { type: number, format: double, nullable: true }
        baselineWeekCount:
          type: integer
          description: How many of the 4 weeks contribute a day to the baseline.
        noDataDayCount:
          type: integer
          description: Store-days of the event that are left out because they have no data.
        noHistoryDayCount:
          type: integer
          description: Store-days that are left out because they have no baseline day.
        dailyTotalDayCount:
          type: integer
          description: |
            Store-days that are left out because the event covers a part of them and the
            data has only daily totals.
    EffectPoint:
      type: object
      required: [date, actual, baseline, liftPercent]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        hour:
          type: integer
          description: |
            In the time zone of the event. Absent when the points are whole days: for an
            event over 4 days, or with daily totals.
        actual: { type: number, format: double, nullable: true }
        baseline: { type: number, format: double, nullable: true }
        liftPercent: { type: number, format: double, nullable: true }
    StoreEffect:
      type: object
      required: [storeId, name, currency, traffic, sales]
      properties:
        storeId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        currency: { type: string }
        traffic: { $ref: '#/components/schemas/Effect' }
        sales: { $ref: '#/components/schemas/Effect' }
    EventEffect:
      allOf:
        - $ref: '#/components/schemas/CurrencySelection'
        - type: object
          required:
            [
              event,
              traffic,
              sales,
              trafficPoints,
              salesPoints,
              stores,
              baselineEvents,
            ]
          properties:
            event: { $ref: '#/components/schemas/Event' }
            traffic: { $ref: '#/components/schemas/Effect' }
            sales: { $ref: '#/components/schemas/Effect' }
            trafficPoints:
              type: array
              items: { $ref: '#/components/schemas/EffectPoint' }
            salesPoints:
              type: array
              items: { $ref: '#/components/schemas/EffectPoint' }
            stores:
              type: array
              items: { $ref: '#/components/schemas/StoreEffect' }
            baselineEvents:
              type: array
              description: Other events of the same stores that touch a baseline day.
              items: { $ref: '#/components/schemas/EventMarker' }
    ControlLift:
      type: object
      required: [liftPercent, differencePoints]
      properties:
        liftPercent: { type: number, format: double, nullable: true }
        differencePoints:
          {
            type: number,
            format: double,
            nullable: true,
            description: 'The lift of the event minus `liftPercent`.',
          }
    ControlEffect:
      type: object
      required: [storeCount, traffic, sales]
      properties:
        storeCount: { type: integer }
        traffic: { $ref: '#/components/schemas/ControlLift' }
        sales: { $ref: '#/components/schemas/ControlLift' }

    # Recommendations

    RecommendationParams:
      type: object
      description: |
        The numbers behind a recommendation; one without data is absent.

        - `highTrafficLowConversion`: `gapPoints`, `conversion`, `storeConversion`, `traffic`,
          `trafficChangePercent`, `medianTraffic`, `transactions`.
        - `dwellDrop`: `dropPercent`, `avgDwellSec`, `priorAvgDwellSec`, `traffic`,
          `trafficChangePercent`, `conversion`.
        - `eventLift`: `liftPercent`, `actual`, `baseline` and `baselineWeekCount` for the
          `metric` with the larger lift; `traffic`, `trafficChangePercent`,
          `salesLiftPercent`, `extraSales`.
      properties:
        actual: { type: number, format: double }
        avgDwellSec: { type: number, format: double }
        baseline: { type: number, format: double }
        baselineWeekCount: { type: integer }
        conversion: { type: number, format: double }
        dropPercent: { type: number, format: double }
        extraSales: { type: number, format: double }
        gapPoints: { type: number, format: double }
        liftPercent: { type: number, format: double }
        medianTraffic: { type: number, format: double }
        priorAvgDwellSec: { type: number, format: double }
        salesLiftPercent: { type: number, format: double }
        storeConversion: { type: number, format: double }
        traffic: { type: number, format: double }
        trafficChangePercent: { type: number, format: double }
        transactions: { type: number, format: double }
    Recommendation:
      type: object
      required: [kind, storeId, storeName, currency, threshold, params]
      properties:
        kind: { $ref: '#/components/schemas/RuleKind' }
        storeId: { $ref: '#/components/schemas/Id' }
        storeName: { type: string }
        currency: { type: string }
        areaId: { $ref: '#/components/schemas/Id' }
        areaName: { type: string }
        eventId: { $ref: '#/components/schemas/Id' }
        eventName: { type: string }
        metric: { type: string, enum: [traffic, sales] }
        threshold: { type: number, format: double }
        params: { $ref: '#/components/schemas/RecommendationParams' }
    RecommendationList:
      type: object
      required:
        [
          items,
          totalCount,
          requiredDayCount,
          evaluatedStoreCount,
          skippedStoreCount,
        ]
      properties:
        items:
          type: array
          description: The largest of each kind, then the second largest, up to 500 of a kind.
          items: { $ref: '#/components/schemas/Recommendation' }
        totalCount: { type: integer }
        requiredDayCount:
          type: integer
          description: The days with traffic that a store needs in the range.
        evaluatedStoreCount: { type: integer }
        skippedStoreCount:
          type: integer
          description: The selected stores with fewer than `requiredDayCount` such days.
    RuleKind:
      type: string
      enum: [highTrafficLowConversion, dwellDrop, eventLift]
    RuleInput:
      type: object
      required: [kind, threshold, enabled]
      properties:
        kind: { $ref: '#/components/schemas/RuleKind' }
        threshold:
          type: number
          format: double
          minimum: 0
          description: |
            Points for `highTrafficLowConversion`, otherwise percent. At most 1,000 for
            `eventLift`, otherwise 100.
        enabled: { type: boolean }
    Rule:
      type: object
      required: [id, orgId, kind, threshold, enabled]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/RuleKind' }
        threshold: { type: number, format: double }
        enabled: { type: boolean }
