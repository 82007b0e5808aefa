import type {Page} from '@dueback/domain/api/pagination';
import type {
  RejectedOnlineOrder,
  StorefrontRequestType,
} from '@dueback/domain/api/storefront';
import {externalRefSchema} from '@dueback/domain/api/storefrontInputs';
import {MAX_REASON_LENGTH} from '@dueback/domain/limits';
import {truncateText} from '@dueback/domain/text';

import type {BusinessContext, BusinessScope} from '../../context';
import type {Refusal} from '../../http/route';
import {
  deleteRejection,
  findRejections,
  upsertRejection,
} from './rejectionRepository';

const MAX_REJECTION_COUNT = 50;

/** Stores the reference and the reason, but not the body, which holds customer data. */
export async function recordRejection(
  requestType: StorefrontRequestType,
  {context, request, error}: Refusal<BusinessContext>,
): Promise<void> {
  const externalRef = externalRefSchema.safeParse(
    request.params.externalRef ?? request.body?.externalRef,
  );
  await upsertRejection(context, {
    requestType,
    externalRef: externalRef.data ?? '',
    reason: truncateText(error.message, MAX_REASON_LENGTH),
    isPaid: requestType === 'payment' || Boolean(request.body?.payment),
    rejectedAt: context.getCurrentTime().toISOString(),
  });
  const rejections = await findRejections(context);
  for (const rejection of rejections.slice(MAX_REJECTION_COUNT)) {
    await deleteRejection(context, rejection);
  }
}

export async function listRejections(
  scope: BusinessScope,
): Promise<Page<RejectedOnlineOrder>> {
  return {data: await findRejections(scope), nextCursor: null};
}
