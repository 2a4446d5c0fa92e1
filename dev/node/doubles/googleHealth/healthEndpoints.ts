import { countDaysBetween } from '../../../../domain/dates/localDate.ts';
import {
  buildRestingHeartRatePoint,
  buildSleepPoint,
  buildStepsPoint,
  fromCivilTime,
  type CivilTime,
} from './dataPoints.ts';
import {
  findAccountByToken,
  SCOPE_PREFIX,
  type DoubleRequest,
  type DoubleResponse,
  type DoubleState,
  type GoogleAccount,
} from './doubleState.ts';

export const HEALTH_API_PATH = '/v4/users/me/';
const PAGE_SIZE = 25;
const MAX_ROLL_UP_DAY_COUNT = 90;

type DataEndpoint = {
  scope: string;
  respond: (account: GoogleAccount, request: DoubleRequest) => DoubleResponse;
};
type RollUpBody = {
  range: { start: CivilTime; end: CivilTime };
  windowSizeDays?: number;
  pageSize?: number;
  pageToken?: string;
};
type DayEntry = Parameters<GoogleAccount['days']['set']>;

function createErrorResponse(status: number, reason?: string): DoubleResponse {
  const details = reason && [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason }];
  const body = { error: { code: status, message: 'The double refused the request', details } };
  return { status, body, headers: { 'Retry-After': '0' } };
}

/** The first page is empty but has a token, and a result without points is `{}`. */
function createPage(field: string, points: object[], pageToken?: string | null): DoubleResponse {
  if (points.length === 0) return { status: 200, body: {} };
  if (!pageToken) return { status: 200, body: { nextPageToken: '0' } };

  const endIndex = Number(pageToken) + PAGE_SIZE;
  const nextPageToken = endIndex < points.length ? String(endIndex) : undefined;
  return {
    status: 200,
    body: { [field]: points.slice(Number(pageToken), endIndex), nextPageToken },
  };
}

function listDays({ days }: GoogleAccount, start: string, exclusiveEnd: string): DayEntry[] {
  return [...days].filter(([date]) => start <= date && date < exclusiveEnd).reverse();
}

function rollUpSteps(account: GoogleAccount, request: DoubleRequest): DoubleResponse {
  const { range, windowSizeDays, pageSize, pageToken }: RollUpBody = JSON.parse(request.body);
  const [start, end] = [fromCivilTime(range.start), fromCivilTime(range.end)];
  const isRangeTooLong = countDaysBetween(start, end) > MAX_ROLL_UP_DAY_COUNT;
  if (windowSizeDays !== 1 || pageSize || isRangeTooLong) return createErrorResponse(400);

  const points = listDays(account, start, end).map(([date, day]) =>
    buildStepsPoint(date, day.steps),
  );
  return createPage('rollupDataPoints', points, pageToken);
}

function createReconcileResponder(
  field: string,
  listPoints: (day: DayEntry) => object[],
): DataEndpoint['respond'] {
  const filterPattern = new RegExp(`^${field} >= "([\\d-]{10})" AND ${field} < "([\\d-]{10})"$`);
  return (account, { url: { searchParams } }) => {
    const [, start, end] = filterPattern.exec(searchParams.get('filter') ?? '') ?? [];
    if (!start || !end) return createErrorResponse(400);
    const points = listDays(account, start, end).flatMap(listPoints);
    return createPage('dataPoints', points, searchParams.get('pageToken'));
  };
}

const DATA_ENDPOINTS: Record<string, DataEndpoint> = {
  'POST dataTypes/steps/dataPoints:dailyRollUp': {
    scope: 'activity_and_fitness.readonly',
    respond: rollUpSteps,
  },
  'GET dataTypes/daily-resting-heart-rate/dataPoints:reconcile': {
    scope: 'health_metrics_and_measurements.readonly',
    respond: createReconcileResponder('daily_resting_heart_rate.date', ([date, { restingHr }]) =>
      restingHr ? [buildRestingHeartRatePoint(date, restingHr)] : [],
    ),
  },
  'GET dataTypes/sleep/dataPoints:reconcile': {
    scope: 'sleep.readonly',
    respond: createReconcileResponder('sleep.interval.civil_end_time', ([date, day]) => [
      ...(day.napMinutes ? [buildSleepPoint(date, '14:00', day.napMinutes)] : []),
      ...(day.sleepMinutes ? [buildSleepPoint(date, '07:00', day.sleepMinutes)] : []),
    ]),
  },
};

export function handleHealthRequest(state: DoubleState, request: DoubleRequest): DoubleResponse {
  const account = findAccountByToken(state, 'accessTokens', request.accessToken);
  if (!account) return createErrorResponse(401);
  if (!account.hasHealthProfile) return createErrorResponse(400, 'ACCOUNT_NOT_LINKED');

  const route = `${request.method} ${request.url.pathname.slice(HEALTH_API_PATH.length)}`;
  if (route === 'GET identity') {
    return { status: 200, body: { name: 'users/me/identity', healthUserId: account.id } };
  }
  const endpoint = DATA_ENDPOINTS[route];
  if (!endpoint) return createErrorResponse(404);
  const failureStatus = account.failureStatuses.shift();
  if (failureStatus) return createErrorResponse(failureStatus);
  if (!account.scopes.includes(SCOPE_PREFIX + endpoint.scope)) {
    return createErrorResponse(403, 'MISSING_OAUTH_SCOPE');
  }
  return endpoint.respond(account, request);
}
