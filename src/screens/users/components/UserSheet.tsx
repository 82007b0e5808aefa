import {updateUserSchema, type User} from '@dueback/domain/api/users';
import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {FormSheet} from '../../../components/form/FormSheet';
import {pickChangedFields} from '../../../components/form/pickChangedFields';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {Notice} from '../../../components/Notice';
import {useToast} from '../../../context/ToastContext';
import {useUpdateUserMutation} from '../../../services/usersApi';
import {useMemberRemoval} from '../useMemberRemoval';
import {AccessFields} from './AccessFields';

interface UserSheetProps {
  user: User;
  onClose(): void;
}

/** For a deactivated user, saving reactivates them with the access shown. */
export function UserSheet({user, onClose}: UserSheetProps): ReactElement {
  const {id, businessId, email, active, ...editableFields} = user;
  const toast = useToast();
  const removal = useMemberRemoval(onClose);
  const [updateUser] = useUpdateUserMutation();
  const form = useApiForm({
    schema: updateUserSchema,
    defaultValues: active ? editableFields : {...editableFields, active: true},
    async onSubmit(values) {
      const changes = pickChangedFields(values, user);
      const {displayName} = await updateUser({id, ...changes}).unwrap();
      toast.showSuccess(`${displayName} ${active ? 'saved' : 'reactivated'}`);
      onClose();
    },
  });
  return (
    <FormSheet
      title={user.displayName}
      subtitle={email}
      submitLabel={active ? 'Save' : 'Reactivate'}
      form={form}
      onClose={onClose}>
      {!active && (
        <Notice
          tone="warning"
          message="This user is deactivated and cannot sign in."
        />
      )}
      <TextField form={form} name="displayName" label="Name" kind="name" />
      <AccessFields form={form} />
      {active && (
        <Button
          label="Deactivate user"
          icon="person-remove-outline"
          variant="dangerOutline"
          size="small"
          isLoading={removal.isRunning}
          onPress={() => removal.run(user)}
        />
      )}
    </FormSheet>
  );
}
