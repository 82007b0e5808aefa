import type {ServerContext} from '../../server/src/context';
import {connectMerchantAccount} from '../../server/src/modules/merchantAccount/merchantAccountService';
import type {TerminalSimulator} from '../terminal/simulator';
import {SAMPLE_MERCHANT_ACCOUNT_ID} from './sampleData';

/** Points the sample business at `simulator`, unless someone has given it another merchant account ID. */
export async function connectSampleBusiness(
  server: ServerContext,
  simulator: TerminalSimulator,
): Promise<void> {
  const businesses = await server.database
    .selectFrom('businesses')
    .select('id')
    .where('merchantAccountId', '=', SAMPLE_MERCHANT_ACCOUNT_ID)
    .execute();
  for (const {id} of businesses) {
    await connectMerchantAccount(
      {...server, businessId: id, user: null},
      {
        type: 'nexo',
        merchantAccountId: SAMPLE_MERCHANT_ACCOUNT_ID,
        ...simulator.credentials,
      },
    );
  }
}
