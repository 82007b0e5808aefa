import type {CategoryIcon, Item} from '@dueback/domain/api/catalogue';
import type {CreateCustomerInput} from '@dueback/domain/api/customers';
import {
  type CreateLocationInput,
  createLocationSchema,
} from '@dueback/domain/api/locations';
import type {PriceTier} from '@dueback/domain/pricing/unitPrice';
import {foldText} from '@dueback/domain/text';
import {
  addDaysToBusinessDate,
  getBusinessDate,
  getBusinessDateStart,
} from '@dueback/domain/time/zones';

export interface SampleCategory {
  name: string;
  icon: CategoryIcon;
  hasHourlyRate: boolean;
  bufferMinutes: number;
  items: [
    name: string,
    sku: string,
    dayPrice: number,
    depositAmount: number,
    units: number,
  ][];
}

export const SAMPLE_MERCHANT_ACCOUNT_ID = 'TidewaterPOS';
export const SAMPLE_BUSINESS_NAME = 'Tidewater Rentals';
const SAMPLE_TIMEZONE = 'America/New_York';

export const SAMPLE_CODES = {
  percentCoupon: 'WELCOME10',
  fixedCoupon: 'LOCAL5',
  expiredCoupon: 'FLASH20',
  singleUseCoupon: 'SAVE10',
  hotelAffiliate: 'HARBORVIEW',
  blogAffiliate: 'TRAILTIDE',
};
export const COUPON_EXPIRY_DAY_OFFSET = -30;

export const SAMPLE_LOCATIONS: CreateLocationInput[] = [
  {
    name: 'Harbor Street',
    address: '12 Harbor Street\n(202) 555-0140',
    taxRatePct: 8.25,
    readerId: 'READER-HARBOR',
  },
  {
    name: 'Lakeside',
    address: '3 Boathouse Lane\n(202) 555-0141',
    taxRatePct: 7,
    readerId: 'READER-LAKESIDE',
  },
  {
    name: 'Summit Lodge',
    address: '1 Summit Road\n(202) 555-0142',
    taxRatePct: 6.5,
    readerId: 'READER-SUMMIT',
  },
].map(location =>
  createLocationSchema.parse({...location, timezone: SAMPLE_TIMEZONE}),
);

export const SAMPLE_CATEGORIES: SampleCategory[] = [
  {
    name: 'Bikes',
    icon: 'bicycle',
    hasHourlyRate: true,
    bufferMinutes: 15,
    items: [
      ['City bike M', 'BIKE-CM', 2000, 5000, 8],
      ['City bike L', 'BIKE-CL', 2000, 5000, 9],
      ['E-bike', 'BIKE-E', 5500, 15000, 4],
      ['Cargo bike', 'BIKE-CARGO', 6500, 20000, 1],
      ['Mountain bike M', 'BIKE-MM', 4500, 10000, 5],
      ['Mountain bike L', 'BIKE-ML', 4500, 10000, 5],
      ['Kids’ bike 20″', 'BIKE-K20', 1200, 0, 6],
      ['Child trailer', 'BIKE-TRL', 1500, 0, 3],
    ],
  },
  {
    name: 'Water',
    icon: 'boat',
    hasHourlyRate: true,
    bufferMinutes: 30,
    items: [
      ['Single kayak', 'WAT-K1', 4500, 5000, 8],
      ['Tandem kayak', 'WAT-K2', 7000, 7500, 3],
      ['Paddle board', 'WAT-SUP', 3500, 5000, 12],
      ['Canoe', 'WAT-CAN', 6000, 7500, 4],
      ['Surfboard', 'WAT-SURF', 3000, 5000, 6],
      ['Wetsuit', 'WAT-SUIT', 1500, 0, 14],
      ['Snorkel set', 'WAT-SNK', 1000, 0, 10],
    ],
  },
  {
    name: 'Camping',
    icon: 'bonfire',
    hasHourlyRate: false,
    bufferMinutes: 120,
    items: [
      ['2-person tent', 'CMP-T2', 2500, 5000, 8],
      ['6-person family tent', 'CMP-T6', 4500, 10000, 3],
      ['Sleeping bag', 'CMP-BAG', 1000, 0, 16],
      ['Sleeping pad', 'CMP-PAD', 600, 0, 16],
      ['Camp stove', 'CMP-STV', 800, 0, 14],
      ['Backpack 65 L', 'CMP-P65', 1400, 2500, 9],
      ['Cooler', 'CMP-COOL', 900, 0, 7],
    ],
  },
  {
    name: 'Cameras',
    icon: 'camera',
    hasHourlyRate: false,
    bufferMinutes: 60,
    items: [
      ['Action camera', 'CAM-ACT', 2200, 10000, 6],
      ['Mirrorless camera', 'CAM-MIR', 7500, 40000, 2],
      ['Telephoto lens', 'CAM-TEL', 4800, 30000, 2],
      ['Tripod', 'CAM-TRI', 900, 0, 5],
      ['Binoculars', 'CAM-BIN', 1200, 5000, 6],
    ],
  },
  {
    name: 'Winter',
    icon: 'snow',
    hasHourlyRate: false,
    bufferMinutes: 30,
    items: [
      ['Snowshoes', 'WIN-SHOE', 1500, 0, 18],
      ['Downhill ski set', 'WIN-SKI', 4200, 10000, 12],
      ['Cross-country ski set', 'WIN-XC', 2800, 5000, 10],
      ['Snowboard', 'WIN-BRD', 4000, 10000, 8],
      ['Ice skates', 'WIN-ICE', 1000, 0, 20],
      ['Sled', 'WIN-SLED', 800, 0, 10],
    ],
  },
  {
    name: 'Safety',
    icon: 'shield-checkmark',
    hasHourlyRate: false,
    bufferMinutes: 0,
    items: [
      ['Helmet', 'SAF-HLM', 500, 0, 24],
      ['Kids’ helmet', 'SAF-HLK', 300, 0, 10],
      ['Life jacket', 'SAF-PFD', 500, 0, 30],
      ['Bike lock', 'SAF-LCK', 200, 0, 20],
      ['Headlamp', 'SAF-LAMP', 400, 0, 15],
      ['Avalanche beacon', 'SAF-AVA', 1800, 10000, 4],
      ['Satellite messenger', 'SAF-SAT', 1600, 15000, 3],
    ],
  },
];

const FIRST_NAMES = [
  'Maya',
  'Liam',
  'Sofía',
  'Ethan',
  'Amara',
  'Jonas',
  'Mei',
  'Diego',
  'Hannah',
  'Tariq',
  'Zoë',
];
const LAST_NAMES = [
  'Chen',
  'O’Brien',
  'Alvarez',
  'Novak',
  'Mensah',
  'Lindqvist',
  'Haddad',
  'Walker',
  'Kowalski',
];

const CUSTOMER_NOTES = [
  'Rides a medium frame. Brings her own pedals.',
  'Leads a scout group. Ask about group dates for next season.',
  'Prefers a text message to a call.',
  'Returned late twice. Confirm the due time at pickup.',
  'Ski boot size 8, intermediate.',
  'Photographer. Needs an itemized receipt by e-mail.',
];

/** The two name lists have coprime lengths, so every combination is distinct. */
export const SAMPLE_CUSTOMERS: CreateCustomerInput[] = Array.from(
  {length: 60},
  (_value, index) => {
    const name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
    return {
      name,
      email: `${foldText(name).replace('’', '').replace(' ', '.')}@example.com`,
      phone: `(212) 555-01${String(index).padStart(2, '0')}`,
      notes: CUSTOMER_NOTES[index] ?? null,
    };
  },
);

export function buildSamplePriceTiers(
  category: SampleCategory,
  dayPrice: number,
): PriceTier[] {
  const tiers: PriceTier[] = [
    {locationId: null, unit: 'hour', amount: dayPrice / 4},
    {locationId: null, unit: 'day', amount: dayPrice},
    {locationId: null, unit: 'week', amount: dayPrice * 5},
  ];
  return tiers.filter(tier => category.hasHourlyRate || tier.unit !== 'hour');
}

/** The first location has `units`, and each later one has a quarter fewer. */
export function buildSampleStock(
  locations: {id: string}[],
  units: number,
): Item['stock'] {
  return locations.map((location, index) => ({
    locationId: location.id,
    units: Math.ceil(units * (1 - index / 4)),
  }));
}

/** Returns midnight at the sample locations, `dayOffset` days after the business date of `now`. */
export function getSampleDayStart(now: Date, dayOffset: number): Date {
  const today = getBusinessDate(now, SAMPLE_TIMEZONE);
  return getBusinessDateStart(
    addDaysToBusinessDate(today, dayOffset),
    SAMPLE_TIMEZONE,
  );
}
