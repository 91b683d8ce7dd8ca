import { useRef, useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';

import type { Tag } from '@/domain/journal';
import { TAG_NAME_MAX_LENGTH, validateTagName, type TagNameError } from '@/domain/tags';
import { countCharacters, limitEdit } from '@/domain/text';
import { useJournalActions, useJournalStore } from '@/state/journalContext';
import { useServices } from '@/state/servicesContext';

import { BottomSheet } from './ui/BottomSheet';
import { Button } from './ui/Button';
import { ErrorMessage } from './ui/ErrorMessage';
import { playHaptic } from './ui/haptics';
import { TextField } from './ui/TextField';
import { useSubmission } from './ui/useSubmission';
import { getWriteErrorMessage } from './writeErrors';

const NAME_ERROR_MESSAGES: Record<TagNameError, string> = {
  empty: 'Enter a name',
  tooLong: `Use ${TAG_NAME_MAX_LENGTH} characters or fewer`,
  duplicate: 'Tag already exists',
};

interface TagNameSheetProps {
  isOpen: boolean;
  /** The tag to rename. Without it, the sheet creates a tag. */
  tag?: Tag;
  onSaved?: (tagId: string) => void;
  onClose: () => void;
}

function TagNameForm({
  tag,
  onSaved,
  onClose,
  inputRef,
}: Omit<TagNameSheetProps, 'isOpen'> & { inputRef: Ref<TextInput> }): ReactElement {
  const { idGenerator } = useServices();
  const { createTag, renameTag } = useJournalActions();
  // The tags at opening: the new tag must not show as its own duplicate while the sheet fades out.
  const [existingTags] = useState(useJournalStore().getState().journal.tags);
  const [name, setName] = useState(tag?.name ?? '');
  const nameError = validateTagName(name, existingTags, tag?.id);

  const { submit, errorMessage } = useSubmission(async () => {
    const tagId = tag?.id ?? idGenerator.generateId();
    const status = await (tag ? renameTag(tagId, name) : createTag(tagId, name));
    if (status === 'saved') {
      playHaptic('success');
      onSaved?.(tagId);
      onClose();
    }
    return getWriteErrorMessage(status);
  });

  return (
    <>
      <TextField
        ref={inputRef}
        label="Name"
        placeholder="Reading, Family, Outdoors"
        value={name}
        counter={{ length: countCharacters(name), maxLength: TAG_NAME_MAX_LENGTH }}
        errorMessage={nameError && name !== '' ? NAME_ERROR_MESSAGES[nameError] : null}
        submitBehavior="submit"
        onChangeText={(text) => setName(limitEdit(name, text, TAG_NAME_MAX_LENGTH))}
        onSubmitEditing={() => {
          if (nameError === null) submit();
        }}
      />
      <ErrorMessage message={errorMessage} />
      <Button
        label={tag ? 'Rename' : 'Create tag'}
        isDisabled={nameError !== null}
        onPress={submit}
      />
    </>
  );
}

export function TagNameSheet({ isOpen, ...formProps }: TagNameSheetProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  return (
    <BottomSheet
      title={formProps.tag ? 'Rename tag' : 'New tag'}
      isOpen={isOpen}
      onClose={formProps.onClose}
      // `autoFocus` runs before an Android modal's window exists, and opens no keyboard.
      onShow={() => inputRef.current?.focus()}
    >
      <TagNameForm {...formProps} inputRef={inputRef} />
    </BottomSheet>
  );
}
