import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIssueSignInCodeMutation } from '@/api/signInCodes';
import { useLatestUser, type SchoolUser } from '@/api/users';
import { StatusPill } from '@/components/feedback/StatusPill';
import { useToast } from '@/components/feedback/useToast';
import { Sheet } from '@/components/layout/Sheet';
import { getRoleLabel } from '@/lib/roleLabels';

import { AccountStatePill } from './AccountStatePill';
import { PersonActions } from './PersonActions';
import { PersonForm } from './PersonForm';
import { usesSignInCode } from './personRules';
import { SignInCodeSection } from './SignInCodeSection';
import { usePersonForm } from './usePersonForm';

interface PersonSheetProps {
  /** `null` starts with the form that adds a person, and then shows that person. */
  initialUser: SchoolUser | null;
  onClose: () => void;
}

/** Open while mounted. */
export function PersonSheet({ initialUser, onClose }: PersonSheetProps): ReactElement {
  const showToast = useToast();
  const [shownUser, setShownUser] = useState(initialUser);
  const [isEditing, setIsEditing] = useState(false);
  const user = useLatestUser(shownUser);
  // The code cannot be fetched again, so it must outlive its section while the form is shown.
  const codeMutation = useIssueSignInCodeMutation();
  const form = usePersonForm({
    user,
    onSaved: (savedUser) => {
      if (user) showToast('Saved');
      // A role change revokes the code.
      if (savedUser.role !== user?.role) codeMutation.reset();
      setShownUser(savedUser);
      setIsEditing(false);
    },
    onClose: user ? () => setIsEditing(false) : onClose,
  });

  function startEditing(): void {
    form.reset();
    setIsEditing(true);
  }

  if (!user || isEditing) {
    return (
      <Sheet isOpen onClose={form.requestClose} title={user ? 'Edit person' : 'Add a person'}>
        <PersonForm form={form} submitLabel={user ? 'Save' : 'Add to school'} />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen onClose={onClose} title={user.name} subtitle={user.email ?? undefined}>
      <View className="flex-row flex-wrap gap-2 pb-1">
        <StatusPill label={getRoleLabel(user)} tone="primary" />
        <AccountStatePill user={user} />
      </View>
      {usesSignInCode(user.role) && user.state !== 'deactivated' && (
        <SignInCodeSection user={user} mutation={codeMutation} />
      )}
      <PersonActions user={user} onEdit={startEditing} onDeactivated={codeMutation.reset} />
    </Sheet>
  );
}
