import { DEMO_PASSWORD } from '../../server/demo/people';
import { DEMO_SCHEMES } from '../../server/demo/schemes';
import { ApiClient, ok } from '../../server/testing/api-client';

export const DEMO_ROLES = ['client', 'advisor', 'execution', 'scheduling', 'admin'] as const;
type DemoRole = (typeof DEMO_ROLES)[number];

/** Where to find each screen, by the name that the navigation gives it. */
type Addresses = Record<string, string | string[]>;
/** The id of the first item in a list of the API, or of the first with these fields. */
type IdIn = (list: string, fields?: Record<string, unknown>, key?: string) => Promise<string>;

async function clientScreens(idIn: IdIn): Promise<Addresses> {
  const fund = await idIn('/holdings?type=mutual_fund');
  const sold = await idIn('/holdings', { schemeCode: DEMO_SCHEMES.kadamba.code });
  const advice = (fields: Record<string, unknown>): Promise<string> => idIn('/recommendations', fields);
  const types = ['mutual_fund', 'insurance', 'forex', 'real_estate', 'other', 'liability'];
  return {
    Dashboard: '/dashboard',
    Portfolio: '/portfolio',
    Fund: `/portfolio/funds/${fund}`,
    FundHistory: `/portfolio/funds/${fund}/transactions`,
    Changes: '/portfolio/changes',
    Comparison: '/portfolio/benchmark',
    Allocation: '/portfolio/allocation',
    Breakdown: '/portfolio/allocation/categories',
    Gains: '/portfolio/gains',
    FundSales: `/portfolio/gains/funds/${sold}`,
    Sale: `/portfolio/gains/sales/${await idIn(`/funds/${sold}/transactions`, { kind: 'sell' })}`,
    Dividends: '/portfolio/gains/dividends',
    Redeem: `/portfolio/funds/${sold}/redeem`,
    Statement: '/portfolio/statement',
    Holdings: ['/assets', '/assets?type=forex', '/assets?type=other'],
    Holding: await Promise.all(types.map(async (type) => `/assets/${await idIn('/holdings', { type })}`)),
    Recommendations: ['/advice', '/advice?tab=decided', '/advice?tab=actions'],
    Recommendation: [
      `/advice/${await advice({ status: 'pending', planId: null })}`,
      `/advice/${await advice({ actionStatus: 'failed' })}`,
    ],
    Plan: `/advice/plans/${await idIn('/recommendations', { planStep: 1 }, 'planId')}`,
    Sessions: '/sessions',
    RequestSession: '/sessions/request',
    Session: `/sessions/${await idIn('/sessions')}`,
    Reports: '/reports',
    Report: `/reports/${await idIn('/reports')}`,
    More: '/more',
    ChangePassword: '/more/password',
    ServiceRequests: '/requests',
    NewServiceRequest: '/requests/new',
    ServiceRequest: `/requests/${await idIn('/service-requests')}`,
    Todos: '/todos',
    Articles: '/articles',
    Article: `/articles/${await idIn('/articles')}`,
    Contacts: '/contacts',
  };
}

async function advisorScreens(idIn: IdIn): Promise<Addresses> {
  const clientId = await idIn('/clients');
  const at = `/clients/${clientId}`;
  const their = (list: string, fields?: Record<string, unknown>): Promise<string> =>
    idIn(`${list}?clientId=${clientId}`, fields);
  const fund = await their('/holdings', { type: 'mutual_fund' });
  const pending = await their('/recommendations', { status: 'pending' });
  const report = await their('/reports');
  return {
    Clients: '/clients',
    Workspace: at,
    NavLeaps: '/clients/nav-leaps',
    Portfolio: `${at}/portfolio`,
    NewHolding: [`${at}/holdings/new`, `${at}/holdings/new?type=other`],
    EditHolding: `${at}/holdings/${await their('/holdings', { type: 'insurance' })}`,
    FundLedger: `${at}/funds/${fund}`,
    NavPoints: `${at}/funds/${fund}/navs`,
    NewLedgerEvent: `${at}/funds/${fund}/new`,
    EditLedgerEvent: `${at}/transactions/${await idIn(`/funds/${fund}/transactions`)}`,
    NewSip: `${at}/sips/new`,
    EditSip: `${at}/sips/${await their('/sips')}`,
    StatementImport: `${at}/import`,
    ClientRecommendations: `${at}/recommendations`,
    NewRecommendation: `${at}/recommendations/new`,
    NewPlan: `${at}/recommendations/plans/new`,
    StaffPlan: `${at}/recommendations/plans/${await idIn('/recommendations', { clientId, planStep: 1 }, 'planId')}`,
    StaffRecommendation: `${at}/recommendations/${pending}`,
    EditRecommendation: `${at}/recommendations/${pending}/edit`,
    ReissueRecommendation: `${at}/recommendations/${await their('/recommendations', { status: 'rejected' })}/reissue`,
    ClientSessions: `${at}/sessions`,
    NewSession: `${at}/sessions/new`,
    ClientSession: `${at}/sessions/${await their('/sessions')}`,
    ClientReports: `${at}/reports`,
    NewReport: `${at}/reports/new`,
    NewReview: `${at}/reports/review`,
    PublishReviews: '/clients/reviews',
    ClientReport: `${at}/reports/${report}`,
    EditReport: `${at}/reports/${report}/edit`,
    ClientTodos: `${at}/todos`,
    Target: `${at}/target`,
    ClientBenchmark: `${at}/benchmark`,
    ClientInterests: `${at}/interests`,
    ClientLog: `${at}/log`,
    StaffRecommendations: '/advice',
    SchemeHolders: `/advice/schemes/${DEMO_SCHEMES.neem.code}`,
    StaffArticles: '/articles',
    NewArticle: '/articles/new',
    EditArticle: `/articles/${await idIn('/articles')}`,
    Feeds: '/files',
    FeedImports: '/files/uploads',
    IgnoredFolios: '/files/ignored',
    Differences: '/files/differences',
    SipSuggestions: '/files/sips',
    Navs: '/market',
    NavImports: '/market/uploads',
    Scheme: `/market/schemes/${DEMO_SCHEMES.neem.code}`,
    FxRates: '/market/fx',
    Benchmark: '/market/benchmark',
    RatesLog: '/market/log',
    More: '/more',
  };
}

async function executionScreens(idIn: IdIn): Promise<Addresses> {
  const action = await idIn('/actions', { actionStatus: 'in_progress', isFund: true });
  return {
    Actions: ['/board', '/board?layout=table'],
    Action: `/board/${action}`,
    RecordTransaction: `/board/${action}/transaction`,
    ServiceRequestQueue: '/requests',
    ServiceRequest: `/requests/${await idIn('/service-requests')}`,
  };
}

async function schedulingScreens(idIn: IdIn): Promise<Addresses> {
  return { SessionQueue: '/sessions', QueuedSession: `/sessions/${await idIn('/sessions', { status: 'requested' })}` };
}

async function adminScreens(idIn: IdIn): Promise<Addresses> {
  return {
    Clients: '/clients',
    NewClient: '/clients/new',
    ClientUser: `/clients/${await idIn('/clients')}/account`,
    Directory: '/directory',
    NewStaff: '/directory/new',
    StaffUser: `/directory/${await idIn('/staff')}`,
    FirmLog: '/audit',
    Feeds: '/files',
    MoveIn: '/files/new-clients',
    Backups: '/backups',
    Firm: '/firm',
  };
}

const SCREENS = {
  client: clientScreens,
  advisor: advisorScreens,
  execution: executionScreens,
  scheduling: schedulingScreens,
  admin: adminScreens,
};

export const demoUser = (role: DemoRole): { email: string; password: string } => ({
  email: `${role}@demo.example`,
  password: DEMO_PASSWORD,
});

/** The screens that a role is shown in the demo at `url`. One that roles share is listed for its main user. */
export async function demoScreens(url: string, role: DemoRole): Promise<{ name: string; path: string }[]> {
  const { accessToken } = await ok(new ApiClient(url).post('/auth/login', demoUser(role)));
  const api = new ApiClient(url, accessToken);
  const addresses = await SCREENS[role](async (list, fields = {}, key = 'id') => {
    const { items }: { items: Record<string, unknown>[] } = await ok(api.get(list));
    const found = items.find((item) => Object.entries(fields).every(([key, value]) => item[key] === value));
    if (!found) throw new Error(`The demo has nothing like ${JSON.stringify(fields)} in ${list}`);
    return String(found[key]);
  });
  return Object.entries(addresses).flatMap(([name, paths]) => [paths].flat().map((path) => ({ name, path })));
}
