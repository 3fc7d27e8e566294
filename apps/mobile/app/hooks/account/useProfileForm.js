import { createProfileSchema } from '@mizalla/rules/schemas';
import { useMemo } from 'react';
import { getText } from '../../content';
import { api } from '../../store/api';
import { formatFieldValues } from '../../utils/fieldValues';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSchemaForm } from '../useSchemaForm';
import { useToday, useUser } from '../useStoreValues';
import { useToast } from '../useToast';

export function useProfileForm({ isSetup }) {
  const user = useUser();
  const today = useToday();
  const { showToast } = useToast();
  const [saveProfile] = api.useSaveProfileMutation();
  const schema = useMemo(() => createProfileSchema({ today }), [today]);
  const form = useSchemaForm(schema, formatFieldValues(Object.keys(schema.shape), user));
  const { leaveDialog, leaveAfterSave } = useLeaveGuard(form.isDirty && !isSetup);

  const submitProfile = form.createSubmitHandler(async (profile) => {
    await saveProfile(profile).unwrap();
    if (isSetup) return;
    showToast(getText('account.profileSaved'));
    leaveAfterSave();
  });

  return { form, leaveDialog, submitProfile };
}
