openapi: 3.0.3
info:
  title: Twinrail API
  version: 1.0.0
  description: Timetables, fares and live arrivals of Taiwan's two railways.
paths:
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
          description: ''
        '204':
          description: '`since` is current.'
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
          type: string
        message:
          type: string
      required:
      - code
      - message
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
