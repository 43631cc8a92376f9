openapi: 3.0.3
info:
  title: Twinrail API
  version: 1.0.0
  description: Timetables, fares and live arrivals of Taiwan's two railways.
paths:
  /delays:
    get:
      operationId: getDelays
      description: Return the delays, cancellations, platforms and service alerts
        of the whole network.
      tags:
      - delays
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DelayReport'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Service Unavailable
  /health:
    get:
      operationId: getHealth
      description: Return the state of the database and the age of the timetable and
        of the delays.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Service Unavailable
  /internal/imports:
    get:
      operationId: listImports
      description: List the latest import runs.
      tags:
      - internal
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ImportRun'
          description: Newest first.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Unauthorized
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Forbidden
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Service Unavailable
    post:
      operationId: startImport
      description: Queue an import of the configured feed.
      tags:
      - internal
      security:
      - jwtAuth: []
      responses:
        '202':
          description: The run is listed once a worker starts it.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Unauthorized
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Forbidden
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Conflict
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Service Unavailable
  /internal/token:
    post:
      operationId: createToken
      description: Exchange a staff member's username and password for an access and
        a refresh token.
      tags:
      - internal
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffCredentials'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenObtainPair'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Unauthorized
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Service Unavailable
  /internal/token/refresh:
    post:
      operationId: refreshToken
      description: Exchange a refresh token for a new access token.
      tags:
      - internal
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TokenRefresh'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenRefresh'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Unauthorized
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Service Unavailable
  /live:
    get:
      operationId: getLiveBoard
      description: Return a station's trains of the next 120 minutes, by time and
        then train number.
      parameters:
      - in: query
        name: stationId
        schema:
          type: string
          minLength: 1
        description: A Station id.
        required: true
        examples:
          Taipei:
            value: TRA-1000
      tags:
      - live
      responses:
        '200':
          headers:
            X-Live-Socket:
              schema:
                type: string
              description: Path of the WebSocket that sends this body. Absent when
                it is off.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveBoard'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Bad Request
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Not Found
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Service Unavailable
  /timetable:
    get:
      operationId: getTimetable
      description: Return the stations, trains and fares for yesterday to today +
        29.
      parameters:
      - in: query
        name: since
        schema:
          type: string
        description: The version that the client holds.
      tags:
      - timetable
      responses:
        '200':
          headers:
            X-Uncompressed-Length:
              schema:
                type: integer
              description: Size of the decoded body in bytes, for download progress.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimetableSnapshot'
          description: The current snapshot.
        '204':
          description: '`since` is the current version.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: Service Unavailable
components:
  schemas:
    AlertSeverity:
      enum:
      - disrupted
      - stopped
      type: string
    ApiError:
      type: object
      properties:
        code:
          type: string
          description: A stable identifier, such as unknown_station.
        message:
          type: string
          description: The cause, in English, for developers.
      required:
      - code
      - message
    DelayReport:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
          nullable: true
          description: Null when delays are absent or more than 5 minutes old.
        trains:
          type: array
          items:
            $ref: '#/components/schemas/TrainStatus'
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/ServiceAlert'
      required:
      - alerts
      - trains
      - updatedAt
    Direction:
      enum:
      - N
      - S
      type: string
    FareRow:
      type: object
      description: Adult fares from one station, for one train type and fare direction.
      properties:
        type:
          type: string
          description: A TrainType id.
        fareDirection:
          type: integer
          maximum: 1
          minimum: 0
        fromIndex:
          type: integer
          minimum: 0
        toIndexes:
          type: array
          items:
            type: integer
            minimum: 0
        adultNtd:
          type: array
          items:
            type: integer
            minimum: 0
          description: Parallel to toIndexes.
      required:
      - adultNtd
      - fareDirection
      - fromIndex
      - toIndexes
      - type
    Health:
      type: object
      properties:
        database:
          type: string
          description: '"ok". An unavailable database gives status 503.'
        timetableVersion:
          type: string
          nullable: true
        timetableAgeSeconds:
          type: integer
          nullable: true
          description: Since the last successful import.
        delaysAgeSeconds:
          type: integer
          nullable: true
      required:
      - database
      - delaysAgeSeconds
      - timetableAgeSeconds
      - timetableVersion
    ImportRun:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ImportStatus'
          readOnly: true
        version:
          type: string
          readOnly: true
          description: The version that was current afterwards.
        warnings:
          type: array
          items:
            type: string
          readOnly: true
        error:
          type: string
          readOnly: true
        isSample:
          type: boolean
        startedAt:
          type: string
          format: date-time
        finishedAt:
          type: string
          format: date-time
          nullable: true
        rowCounts:
          type: object
          additionalProperties:
            type: integer
      required:
      - error
      - finishedAt
      - id
      - isSample
      - rowCounts
      - startedAt
      - status
      - version
      - warnings
    ImportStatus:
      enum:
      - running
      - succeeded
      - failed
      type: string
    Line:
      type: object
      properties:
        id:
          type: string
        operator:
          $ref: '#/components/schemas/Operator'
        nameZh:
          type: string
        nameEn:
          type: string
        stationIds:
          type: array
          items:
            type: string
          description: In line order.
      required:
      - id
      - nameEn
      - nameZh
      - operator
      - stationIds
    LiveArrival:
      type: object
      properties:
        stationId:
          type: string
        trainNumber:
          type: string
        type:
          type: string
          description: A TrainType id.
        direction:
          $ref: '#/components/schemas/Direction'
        scheduledAt:
          type: string
          format: date-time
          description: The arrival, or the departure at the first stop.
        delayMinutes:
          type: integer
          minimum: 0
          nullable: true
          description: Null when unknown or stale, which does not mean on time.
        terminusId:
          type: string
        serviceDate:
          type: string
          format: date
        isCancelled:
          type: boolean
          description: The train does not serve this stop.
        platform:
          type: string
          nullable: true
      required:
      - delayMinutes
      - direction
      - isCancelled
      - platform
      - scheduledAt
      - serviceDate
      - stationId
      - terminusId
      - trainNumber
      - type
    LiveBoard:
      type: object
      properties:
        arrivals:
          type: array
          items:
            $ref: '#/components/schemas/LiveArrival'
        delaysUpdatedAt:
          type: string
          format: date-time
          nullable: true
          description: Null when delays are absent or more than 5 minutes old.
      required:
      - arrivals
      - delaysUpdatedAt
    Operator:
      enum:
      - TRA
      - HSR
      type: string
    OperatorInfo:
      type: object
      properties:
        id:
          $ref: '#/components/schemas/Operator'
        coveredDates:
          type: array
          items:
            type: string
            format: date
        bookingUrlZh:
          type: string
          format: uri
        bookingUrlEn:
          type: string
          format: uri
      required:
      - bookingUrlEn
      - bookingUrlZh
      - coveredDates
      - id
    ServiceAlert:
      type: object
      properties:
        id:
          type: string
          description: Changes only when the alert does.
        operator:
          $ref: '#/components/schemas/Operator'
        severity:
          $ref: '#/components/schemas/AlertSeverity'
        title:
          type: string
        description:
          type: string
      required:
      - description
      - id
      - operator
      - severity
      - title
    StaffCredentials:
      type: object
      properties:
        username:
          type: string
          writeOnly: true
        password:
          type: string
          writeOnly: true
      required:
      - password
      - username
    Station:
      type: object
      properties:
        id:
          type: string
        operator:
          $ref: '#/components/schemas/Operator'
        code:
          type: string
        nameZh:
          type: string
        nameEn:
          type: string
        cityZh:
          type: string
        cityEn:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        lineIds:
          type: array
          items:
            type: string
      required:
      - cityEn
      - cityZh
      - code
      - id
      - lat
      - lineIds
      - lng
      - nameEn
      - nameZh
      - operator
    StationPair:
      type: object
      properties:
        traId:
          type: string
        hsrId:
          type: string
        walkMinutes:
          type: integer
          minimum: 0
      required:
      - hsrId
      - traId
      - walkMinutes
    StationPlatform:
      type: object
      properties:
        stationId:
          type: string
        platform:
          type: string
      required:
      - platform
      - stationId
    TimetableSnapshot:
      type: object
      properties:
        formatVersion:
          type: integer
          description: Rises when older apps cannot read it.
        version:
          type: string
          description: Changes only when the content does.
        isSample:
          type: boolean
        startDate:
          type: string
          format: date
        operators:
          type: array
          items:
            $ref: '#/components/schemas/OperatorInfo'
        stations:
          type: array
          items:
            $ref: '#/components/schemas/Station'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        stationPairs:
          type: array
          items:
            $ref: '#/components/schemas/StationPair'
        trainTypes:
          type: array
          items:
            $ref: '#/components/schemas/TrainType'
        trains:
          type: array
          items:
            $ref: '#/components/schemas/Train'
        fares:
          type: array
          items:
            $ref: '#/components/schemas/FareRow'
      required:
      - fares
      - formatVersion
      - isSample
      - lines
      - operators
      - startDate
      - stationPairs
      - stations
      - trainTypes
      - trains
      - version
    TokenObtainPair:
      type: object
      properties:
        username:
          type: string
          writeOnly: true
        password:
          type: string
          writeOnly: true
        access:
          type: string
          readOnly: true
        refresh:
          type: string
          readOnly: true
      required:
      - access
      - password
      - refresh
      - username
    TokenRefresh:
      type: object
      properties:
        access:
          type: string
          readOnly: true
        refresh:
          type: string
          writeOnly: true
      required:
      - access
      - refresh
    Train:
      type: object
      description: One distinct train, with every service date on which it runs unchanged.
      properties:
        operator:
          $ref: '#/components/schemas/Operator'
        number:
          type: string
          description: Keeps leading zeros.
        type:
          type: string
          description: A TrainType id.
        fareDirection:
          type: integer
          maximum: 1
          minimum: 0
        dayOffsets:
          type: array
          items:
            type: integer
            minimum: 0
          description: Service dates, as days after startDate.
        stationIndexes:
          type: array
          items:
            type: integer
            minimum: 0
          description: Indexes into stations, one per stop.
        arrivalMinutes:
          type: array
          items:
            type: integer
            minimum: 0
          description: Minutes after midnight of the service date.
        departureMinutes:
          type: array
          items:
            type: integer
            minimum: 0
          description: Minutes after midnight of the service date.
        directions:
          type: string
          description: One character per stop.
          pattern: ^[NS]+$
        cancelledStopIndexes:
          type: array
          items:
            type: integer
            minimum: 0
          description: A cancelled train lists all of its stops.
        hasWheelchairSeats:
          type: boolean
        allowsBicycles:
          type: boolean
      required:
      - allowsBicycles
      - arrivalMinutes
      - cancelledStopIndexes
      - dayOffsets
      - departureMinutes
      - directions
      - fareDirection
      - hasWheelchairSeats
      - number
      - operator
      - stationIndexes
      - type
    TrainCategory:
      enum:
      - highSpeed
      - express
      - local
      type: string
    TrainStatus:
      type: object
      properties:
        operator:
          $ref: '#/components/schemas/Operator'
        trainNumber:
          type: string
        serviceDate:
          type: string
          format: date
        delayMinutes:
          type: integer
          minimum: 0
          nullable: true
          description: Null when unknown or stale, which does not mean on time.
        isCancelled:
          type: boolean
          description: Every stop is cancelled.
        cancelledStationIds:
          type: array
          items:
            type: string
        platforms:
          type: array
          items:
            $ref: '#/components/schemas/StationPlatform'
      required:
      - cancelledStationIds
      - delayMinutes
      - isCancelled
      - operator
      - platforms
      - serviceDate
      - trainNumber
    TrainType:
      type: object
      properties:
        id:
          type: string
        nameZh:
          type: string
        nameEn:
          type: string
        category:
          $ref: '#/components/schemas/TrainCategory'
        isBookable:
          type: boolean
        acceptsIcCard:
          type: boolean
      required:
      - acceptsIcCard
      - category
      - id
      - isBookable
      - nameEn
      - nameZh
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
