import {
  type CreateCustomerInput,
  createCustomerSchema,
  type Customer,
} from '@dueback/domain/api/customers';
import {getSearchedField} from '@dueback/domain/customers/prefill';
import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {FormSheet} from '../../../components/form/FormSheet';
import {useApiForm} from '../../../components/form/useApiForm';
import {Sheet} from '../../../components/Sheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {
  useCreateCustomerMutation,
  useLazyFindCustomerMatchesQuery,
} from '../../../services/customersApi';
import {CustomerFields} from './CustomerFields';
import {CustomerRow} from './CustomerRow';

interface NewCustomerSheetProps {
  /** Prefills the name, e-mail address or phone number. */
  search: string;
  /** Receives the new customer, or the existing one that the user chose instead. */
  onSelect(customer: Customer): void;
  onClose(): void;
}

interface PossibleDuplicate {
  input: CreateCustomerInput;
  matches: Customer[];
}

export function NewCustomerSheet({
  search,
  onSelect,
  onClose,
}: NewCustomerSheetProps): ReactElement {
  const [findMatches] = useLazyFindCustomerMatchesQuery();
  const [createCustomer] = useCreateCustomerMutation();
  const [duplicate, setDuplicate] = useState<PossibleDuplicate | null>(null);

  async function saveCustomer(input: CreateCustomerInput): Promise<void> {
    onSelect(await createCustomer(input).unwrap());
  }

  const saveDuplicate = useAsyncAction(saveCustomer);
  const form = useApiForm({
    schema: createCustomerSchema,
    defaultValues: {
      name: '',
      email: '',
      phone: '',
      notes: '',
      [getSearchedField(search)]: search.trim(),
    },
    async onSubmit(input) {
      const {email, phone} = input;
      const matches =
        email || phone ? (await findMatches({email, phone}).unwrap()).data : [];
      if (matches.length > 0) {
        setDuplicate({input, matches});
      } else {
        await saveCustomer(input);
      }
    },
  });

  return (
    <>
      <FormSheet title="New customer" form={form} onClose={onClose}>
        <CustomerFields form={form} autoFocus />
      </FormSheet>
      {duplicate && (
        <Sheet
          title="Already a customer?"
          subtitle="This e-mail or phone is on file. Tap the customer to use their record."
          onClose={() => setDuplicate(null)}
          footer={
            <Button
              label="Add as a different person"
              variant="outline"
              isLoading={saveDuplicate.isRunning}
              onPress={() => saveDuplicate.run(duplicate.input)}
            />
          }>
          {duplicate.matches.map(match => (
            <CustomerRow
              key={match.id}
              customer={match}
              hasChevron
              onPress={() => onSelect(match)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
