import {
  type DocumentKind,
  emailDocumentSchema,
} from '@dueback/domain/api/documents';
import type {Order} from '@dueback/domain/api/orders';
import type {ReactElement} from 'react';

import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {useToast} from '../../../context/ToastContext';
import {useEmailDocumentMutation} from '../../../services/documentsApi';

interface EmailDocumentSheetProps {
  order: Order;
  kind: DocumentKind;
  onClose(): void;
}

export function EmailDocumentSheet({
  order,
  kind,
  onClose,
}: EmailDocumentSheetProps): ReactElement {
  const toast = useToast();
  const [emailDocument] = useEmailDocumentMutation();
  const customerEmail = order.customer?.email ?? '';
  const form = useApiForm({
    schema: emailDocumentSchema,
    defaultValues: {email: customerEmail},
    async onSubmit({email}) {
      await emailDocument({orderId: order.id, kind, email}).unwrap();
      toast.showSuccess(`The ${kind} is on its way to ${email}`);
      onClose();
    },
  });
  return (
    <FormSheet
      title={`E-mail ${kind}`}
      subtitle={`Order #${order.number}`}
      form={form}
      submitLabel="Send"
      onClose={onClose}>
      <TextField
        form={form}
        name="email"
        label="E-mail address"
        kind="email"
        autoFocus={customerEmail === ''}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
