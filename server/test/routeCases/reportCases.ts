const RANGE = {from: '2000-01-01', to: '2199-12-31'};
const QUERY = {...RANGE, locationId: '$location.id'};

const buildReportCases = (path, query, idsWithout404) => ({
  [`GET ${path}`]: {access: 'admin', query, idsWithout404},
  [`GET ${path}.csv`]: {access: 'admin', query, idsWithout404},
});

export const REPORT_CASES = {
  ...buildReportCases('/reports', {...QUERY, groupBy: 'affiliate'}),
  ...buildReportCases('/reports/items', {...QUERY, groupBy: 'item'}),
  ...buildReportCases('/reports/tax', QUERY),
  ...buildReportCases('/reports/payments', QUERY),
  ...buildReportCases('/reports/deposits', QUERY),
  ...buildReportCases('/reports/held-deposits', {locationId: '$location.id'}),
  ...buildReportCases('/reports/employees', QUERY),
  ...buildReportCases(
    '/reports/commissions',
    {...QUERY, affiliateId: '$affiliate.id'},
    ['query.affiliateId'],
  ),
  ...buildReportCases('/reports/ledger', QUERY),
  ...buildReportCases('/reports/tenders', QUERY),
};
