import type {MerchantAccountType} from '@dueback/domain/api/businesses';

import type {Option} from '../../components/options';

export const OPTION_BY_ACCOUNT_TYPE: Record<
  MerchantAccountType,
  Option<MerchantAccountType>
> = {
  standalone: {
    value: 'standalone',
    label: 'Card machine',
    description:
      'Staff key the amount into your bank’s own card machine. Works with any provider.',
  },
  nexo: {
    value: 'nexo',
    label: 'Connected reader',
    description:
      'Dueback sends the amount to the reader. For providers that use Adyen’s Terminal API (nexo).',
  },
};
