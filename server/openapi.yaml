openapi: 3.0.3
info:
  title: Takhti API
  version: 1.0.0
  description: Urdu news, Urdu to English translation and Easy Paisa payments.
paths:
  /health:
    get:
      operationId: getHealth
      description: Report whether this process can query the database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /news:
    get:
      operationId: listNews
      description: List the newest 100 stories of a category, newest first.
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - national
          - international
          - sports
          type: string
          minLength: 1
        description: |-
          * `national` - National
          * `international` - International
          * `sports` - Sports
        required: true
      tags:
      - news
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/NewsItem'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /pay/easypaisa:
    get:
      operationId: findPayment
      description: Find the payment of a POST whose response was lost, without starting
        a new one.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[!-~]{32,128}$
        description: A random value, such as a UUID, that identifies one payment attempt.
        required: true
      tags:
      - pay
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    post:
      operationId: createPayment
      description: Queue a pending payment. A repeated key returns that payment with
        its current status.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[!-~]{1,128}$
        description: A random value, such as a UUID, that identifies one payment attempt.
      tags:
      - pay
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /pay/easypaisa/{ref}:
    get:
      operationId: getPaymentStatus
      description: Return a payment's status. Case, spaces and hyphens in `ref` are
        ignored.
      parameters:
      - in: path
        name: ref
        schema:
          type: string
        required: true
      tags:
      - pay
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentResult'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /pay/price:
    get:
      operationId: getPrice
      description: Return the price of removing ads, and whether Easy Paisa accepts
        new payments.
      tags:
      - pay
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Price'
          description: ''
  /translate:
    post:
      operationId: translateText
      description: Translate Urdu text to English. The text is neither stored nor
        logged.
      tags:
      - translate
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TranslationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Translation'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical English, not for display in the app.
        details:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: The messages of each invalid field.
      required:
      - code
      - message
    Currency:
      enum:
      - PKR
      type: string
      description: '* `PKR` - Pakistani rupee'
    ErrorCode:
      enum:
      - invalid_request
      - price_mismatch
      - not_found
      - idempotency_conflict
      - request_too_large
      - rate_limited
      - server_error
      - unavailable
      type: string
      description: |-
        * `invalid_request` - Invalid Request
        * `price_mismatch` - Price Mismatch
        * `not_found` - Not Found
        * `idempotency_conflict` - Idempotency Conflict
        * `request_too_large` - Request Too Large
        * `rate_limited` - Rate Limited
        * `server_error` - Server Error
        * `unavailable` - Unavailable
    FailureReason:
      enum:
      - low_balance
      - no_account
      - declined
      - expired
      - timeout
      - reversed
      - amount_mismatch
      - unavailable
      type: string
      description: |-
        * `low_balance` - The account's balance is too low
        * `no_account` - The number has no Easypaisa account
        * `declined` - The customer or the provider declined the payment
        * `expired` - The customer did not approve the payment in time
        * `timeout` - The outcome is unknown, and the payment may still become paid
        * `reversed` - The payment was refunded
        * `amount_mismatch` - The provider reports a different amount
        * `unavailable` - The payment could not be started, and nothing was charged
    Health:
      type: object
      properties:
        status:
          type: string
          description: Always "ok".
      required:
      - status
    NewsItem:
      type: object
      properties:
        title:
          type: string
          maxLength: 500
        link:
          type: string
          format: uri
          maxLength: 2000
        publishedAt:
          type: string
          format: date-time
        source:
          type: string
      required:
      - link
      - publishedAt
      - source
      - title
    Payment:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/PaymentStatus'
        reason:
          allOf:
          - $ref: '#/components/schemas/FailureReason'
          description: |-
            Present only when status is failed.

            * `low_balance` - The account's balance is too low
            * `no_account` - The number has no Easypaisa account
            * `declined` - The customer or the provider declined the payment
            * `expired` - The customer did not approve the payment in time
            * `timeout` - The outcome is unknown, and the payment may still become paid
            * `reversed` - The payment was refunded
            * `amount_mismatch` - The provider reports a different amount
            * `unavailable` - The payment could not be started, and nothing was charged
        ref:
          type: string
          description: 20 letters and digits; also the user's receipt code.
      required:
      - ref
      - status
    PaymentRequest:
      type: object
      properties:
        account:
          type: string
          description: The customer's mobile account number.
          pattern: ^03[0-9]{9}$
        amount:
          type: integer
          maximum: 1000000
          minimum: 1
          description: Must equal the amount from GET /pay/price.
        currency:
          $ref: '#/components/schemas/Currency'
      required:
      - account
      - amount
      - currency
    PaymentResult:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/PaymentStatus'
        reason:
          allOf:
          - $ref: '#/components/schemas/FailureReason'
          description: |-
            Present only when status is failed.

            * `low_balance` - The account's balance is too low
            * `no_account` - The number has no Easypaisa account
            * `declined` - The customer or the provider declined the payment
            * `expired` - The customer did not approve the payment in time
            * `timeout` - The outcome is unknown, and the payment may still become paid
            * `reversed` - The payment was refunded
            * `amount_mismatch` - The provider reports a different amount
            * `unavailable` - The payment could not be started, and nothing was charged
      required:
      - status
    PaymentStatus:
      enum:
      - pending
      - paid
      - failed
      type: string
      description: |-
        * `pending` - Pending
        * `paid` - Paid
        * `failed` - Failed
    Price:
      type: object
      properties:
        amount:
          type: integer
          description: Whole rupees.
        currency:
          $ref: '#/components/schemas/Currency'
        easypaisaAvailable:
          type: boolean
      required:
      - amount
      - currency
      - easypaisaAvailable
    SourceLanguage:
      enum:
      - ur
      type: string
      description: '* `ur` - Urdu'
    TargetLanguage:
      enum:
      - en
      type: string
      description: '* `en` - English'
    Translation:
      type: object
      properties:
        english:
          type: string
      required:
      - english
    TranslationRequest:
      type: object
      properties:
        text:
          type: string
          maxLength: 1000
          minLength: 1
        from:
          $ref: '#/components/schemas/SourceLanguage'
        to:
          $ref: '#/components/schemas/TargetLanguage'
      required:
      - from
      - text
      - to
