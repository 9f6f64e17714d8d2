export const camera = {
  savedCount_one: '{{count, number}} photo saved',
  savedCount_other: '{{count, number}} photos saved',
  saving: 'Saving…',
  takePhoto: 'Take photo',
  pickFromGallery: 'Pick from gallery',
  tryAgain: 'Try again',
  viewLastPhoto: 'View the last photo',
  captionLabel: 'Caption of the last photo',
  captionPlaceholder: 'Caption the last photo',
  firstPhotoHint: 'One tap for each photo. Add captions now or later.',
  flash: { auto: 'Flash: automatic', on: 'Flash: on', off: 'Flash: off' },
  zoom: 'Zoom',
  location: {
    searching: 'Finding location…',
    located: 'Location {{accuracy}} · {{time}}',
    turnOn: 'No location · Turn on',
    help: {
      denied: 'Jurat is not allowed to use your location. Allow it in the phone’s settings.',
      unavailable:
        'Check that location is switched on in the phone’s settings. Indoors or underground, there may be no signal.',
    },
    consequence: 'You can keep taking photos. They are saved without coordinates.',
  },
  denied: {
    title: 'Camera access is off',
    message:
      'Jurat needs the camera to take photos for this case. They stay out of your phone’s gallery.',
  },
  unavailable: {
    title: 'Camera unavailable',
    message: 'The camera did not start. Close any other app that is using it, and try again.',
  },
  archived: {
    title: 'This case is archived',
    message: 'Photos can no longer be added to it.',
  },
  failure: {
    notTaken: 'The photo was not taken.',
    captions_one: '{{count, number}} caption not saved.',
    captions_other: '{{count, number}} captions not saved.',
    discardTitle: 'Leave without saving?',
    discardMessage: '{{summary}} If you leave, that text is lost. Your photos are kept.',
    stay: 'Stay',
  },
  unsaved: {
    photoCount_one: '{{count, number}} photo is waiting to be saved.',
    photoCount_other: '{{count, number}} photos are waiting to be saved.',
    storageFull: 'Free some space on this phone.',
    retrying: 'Jurat keeps trying.',
    view: 'View',
    title: 'Waiting to be saved',
    explanation:
      'Each photo is kept on this phone with its time and location, and is added to its case as soon as possible.',
    discardLabel: 'Delete photo, {{dateTime}}',
    discardTitle: 'Delete this photo?',
    discardMessage: 'It was never added to its case, and this is the only copy.',
  },
  import: {
    title: 'Adding photos',
    progress: '{{processedCount, number}} of {{totalCount, number}}',
    addedCount_one: '{{count, number}} photo added',
    addedCount_other: '{{count, number}} photos added',
    failedCount_one: '{{count, number}} photo could not be added',
    failedCount_other: '{{count, number}} photos could not be added',
    unnamedFile: 'Picture {{ordinalNumber, number}} of your selection',
    unsupportedType: 'This file is not a picture that this phone can read.',
  },
} as const;
