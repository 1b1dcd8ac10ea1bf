import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { EventDetail } from '@/api/events';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { useToast } from '@/components/feedback/useToast';
import { FormScreen } from '@/components/layout/FormScreen';
import { useSystemBack } from '@/components/navigation/useSystemBack';
import { Text } from '@/components/text/Text';
import { useDeviceServices } from '@/device';
import { getAdjacentStep } from '@/lib/organize/steps';
import { hasUnsavedInput } from '@/stores/editorDrafts';

import { DetailsStep } from './DetailsStep';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { EditorNotice } from './EditorNotice';
import { ExitSheet } from './ExitSheet';
import { RegistrationStep } from './RegistrationStep';
import { ReviewStep } from './ReviewStep';
import { SessionsStep } from './SessionsStep';
import { useEventEditor } from './useEventEditor';
import { VenueStep } from './VenueStep';

const STEPS = {
  details: { heading: 'What’s happening?', Content: DetailsStep },
  venue: { heading: 'Where, and for whom?', Content: VenueStep },
  sessions: { heading: 'When is it?', Content: SessionsStep },
  registration: { heading: 'Registration', Content: RegistrationStep },
  review: { heading: 'Check and finish', Content: ReviewStep },
};

interface EditorWizardProps {
  eventId: string;
  loadedEvent?: EventDetail;
}

export function EditorWizard({ eventId, loadedEvent }: EditorWizardProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const { playHaptic } = useDeviceServices();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isExitSheetOpen, setIsExitSheetOpen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  const editor = useEventEditor({
    eventId,
    loadedEvent,
    onSaved: ({ status }, intent) => {
      const savedMessage = status === 'draft' ? 'Draft saved' : 'Changes saved';
      showToast(intent === 'publish' ? 'Event published' : savedMessage);
      playHaptic('success');
      setIsFinished(true);
    },
    onProblem: () => {
      scrollRef.current?.scrollTo({ y: 0 });
      playHaptic('error');
    },
  });
  const { draft, event, setStepName } = editor;
  const previousStepName = getAdjacentStep(draft.stepName, -1);
  const isDirty = hasUnsavedInput(draft);
  const isSaving = editor.saveState.status === 'saving';

  function requestExit(): void {
    Keyboard.dismiss();
    if (isDirty) setIsExitSheetOpen(true);
    else setIsFinished(true);
  }

  function goBack(): void {
    if (previousStepName) setStepName(previousStepName);
    else requestExit();
  }

  useSystemBack(!isFinished && (previousStepName || isDirty) ? goBack : null);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [draft.stepName]);

  const { heading, Content } = STEPS[draft.stepName];
  useAnnouncement(heading);
  return (
    <FormScreen
      scrollRef={scrollRef}
      header={
        <EditorHeader
          title={loadedEvent ? 'Edit event' : 'New event'}
          stepName={draft.stepName}
          onBack={goBack}
          onClose={requestExit}
        />
      }
      footer={<EditorFooter editor={editor} />}
    >
      <EditorNotice editor={editor} />
      <Text role="heading" variant="title">
        {heading}
      </Text>
      <View className="gap-3" style={{ pointerEvents: isSaving ? 'none' : 'auto' }}>
        <Content
          eventId={eventId}
          event={event}
          form={draft.form}
          errors={editor.errors}
          onChange={editor.updateForm}
          onOpenStep={setStepName}
        />
      </View>
      <ExitSheet
        editor={editor}
        isOpen={isExitSheetOpen}
        onClose={() => setIsExitSheetOpen(false)}
        onExit={() => setIsFinished(true)}
      />
    </FormScreen>
  );
}
