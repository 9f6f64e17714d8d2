export const notes = {
  add: 'Add note',
  siteObservation: 'Site observation',
  retracted: 'Entered in error',
  actions: 'Note actions',
  empty: {
    title: 'No notes yet',
    message: 'Write down what you see and hear. Notes are the material for the report.',
    archivedTitle: 'No notes',
    archivedMessage: 'This case was archived without any notes.',
  },
  draft: { title: 'Unsaved note', subtitle: 'Only on this phone. Tap to finish it.' },
  retract: {
    action: 'Mark as entered in error',
    description: 'Notes cannot be edited or deleted',
    title: 'Mark as entered in error?',
    message:
      'The note stays visible, struck through, and is left out of report drafting. This cannot be undone.',
    confirm: 'Strike through',
  },
  editor: {
    title: 'New note',
    label: 'Note',
    placeholder: 'What did you see, hear or do?',
    hint: 'A saved note cannot be edited.',
    draftHint: 'Draft kept. Once saved, a note cannot be edited.',
    siteObservationHint: 'You saw or heard it yourself',
    save: 'Save note',
    saved: 'Note saved',
    accessRemoved:
      'You no longer have access to this case. Save the note and it is still sent to your firm.',
    draftFailed: 'Your text is not being kept as you type.',
  },
} as const;
