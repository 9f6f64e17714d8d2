import type { TemplatePhrases } from './englishPhrases';

/** "de Paul", "d’Alice". */
function prefixWithDe(name: string): string {
  return /^[aeiouàâéèêîôœ]/i.test(name) ? `d’${name}` : `de ${name}`;
}

/** Written in the present tense, as French records are, which also needs no gender agreement. */
export const frenchPhrases: TemplatePhrases = {
  roles: {
    addressee: 'destinataire',
    debtor: 'débiteur',
    occupant: 'occupant',
    witness: 'témoin',
    other: 'autre',
  },
  placeholders: {
    client: '[nom du requérant]',
    instruction: '[objet de la mission]',
    address: '[adresse]',
    date: '[date du passage]',
    arrivalTime: '[heure d’arrivée]',
    departureTime: '[heure de départ]',
    presentParties: '[personnes présentes]',
    entry: '[personne ayant autorisé l’accès, ou ordonnance invoquée]',
    observations: '[constatations]',
    statements: '[déclarations et leurs auteurs, ou absence de déclaration]',
    servedDocuments: '[acte à signifier]',
    addressee: '[nom du destinataire]',
    attemptOutcome: '[résultat du passage]',
    recipient: '[nom de la personne ayant reçu l’acte]',
    recipientCapacity: '[qualité de cette personne]',
    addressChecks: '[vérifications faites pour confirmer le domicile]',
    mannerOfService: '[mode de remise, ou motif de l’absence de remise]',
    noticeLeft: '[avis de passage laissé ou non]',
    debtor: '[nom du débiteur]',
    judgment: '[juridiction, date et référence du titre exécutoire]',
    sumOwed: '[principal, intérêts, frais et total dû]',
    paymentDemand: '[demande de paiement et réponse reçue]',
    inventoryItems: '[biens inventoriés, ou absence de biens]',
    value: '[valeur estimée]',
    outcome: '[issue des opérations]',
  },
  imported: 'import depuis la galerie',

  instructedBy: client => `J’agis à la requête ${prefixWithDe(client)}`,
  instruction: description => `La mission qui m’est confiée est la suivante\u00A0: ${description}`,
  partiesIntroduction: 'L’affaire concerne\u00A0:',
  otherPeopleIntroduction: 'L’affaire concerne également\u00A0:',
  partyWithAddress: (name, address) => `${name}, demeurant ${address}`,
  addressees: names => `L’acte est destiné à ${names}`,
  debtors: names => `L’exécution est poursuivie à l’encontre ${prefixWithDe(names)}`,

  arrival: (date, time, address) =>
    `Le ${date} à ${time}, je me présente à l’adresse suivante\u00A0: ${address}`,
  laterArrival: (date, time) => `Le ${date} à ${time}, je me présente de nouveau à la même adresse`,
  presentParties: names => `Je procède en présence ${prefixWithDe(names)}`,
  departure: time => `Je quitte les lieux à ${time}`,
  laterDayDeparture: (date, time) => `Je quitte les lieux le ${date} à ${time}`,
  enteredAfterwards: 'Les horaires de ce passage ont été saisis a posteriori',
  recordedByColleague: 'Consigné par un autre membre de l’étude',

  attempt: attemptNumber => `Passage n°\u00A0${attemptNumber}`,
  outcomes: {
    served_in_person: recipient => `Je remets l’acte à ${recipient} en personne`,
    left_with_person: (recipient, capacity) => `Je remets l’acte à ${recipient} (${capacity})`,
    notice_left: () => 'Je laisse un avis de passage',
    no_answer: () => 'Personne ne répond',
    refused: recipient => `L’acte est refusé par ${recipient}`,
    not_at_address: () => 'Le destinataire est introuvable à cette adresse',
  },
  datedEvent: (event, date, time) => `${event} lors de mon passage du ${date} à ${time}`,

  notesIntroduction: 'Sur place, je constate ce qui suit.',
  photosIntroduction: 'Les photographies montrent ce qui suit\u00A0:',

  inventoryIntroduction: 'Je dresse l’inventaire des biens suivants\u00A0:',
  quantity: quantity => `quantité ${quantity}`,
  serialNumber: serialNumber => `numéro de série ${serialNumber}`,
  value: value => `d’une valeur estimée à ${value}`,
  unitAndItemValue: (unitValue, itemValue) =>
    `d’une valeur estimée à ${unitValue} l’unité, soit ${itemValue}`,
  total: total => `La valeur totale estimée s’élève à ${total}`,
  partialTotal: total => `La valeur totale des seuls biens estimés s’élève à ${total}`,

  documentsIntroduction: 'Je conserve au dossier\u00A0:',
  closing: 'De tout ce qui précède, je dresse le présent acte.',
};
