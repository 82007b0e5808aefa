const DISCOUNT_BODY = {name: 'Spring', type: 'fixed', value: 500};
const COUPON_BODY = {code: 'SPRING', type: 'percent', value: 10};
const AFFILIATE_BODY = {name: 'Bay Hotel', code: 'HOTEL', commissionPct: 5};

const buildAdminCases = (path, id, body) => ({
  [`GET ${path}`]: {access: 'admin'},
  [`POST ${path}`]: {access: 'admin', body},
  [`PATCH ${path}/:id`]: {access: 'admin', params: {id}, body},
  [`DELETE ${path}/:id`]: {access: 'admin', params: {id}},
});

export const PROMOTION_CASES = {
  ...buildAdminCases('/discounts', '$discount.id', DISCOUNT_BODY),
  ...buildAdminCases('/coupons', '$coupon.id', COUPON_BODY),
  ...buildAdminCases('/affiliates', '$affiliate.id', AFFILIATE_BODY),
  'GET /cart/discounts': {access: 'staff'},
  'GET /cart/coupon': {access: 'staff', query: {couponCode: '$coupon.code'}},
  'GET /cart/affiliate': {
    access: 'staff',
    query: {affiliateCode: '$affiliate.code'},
  },
};
