/** A function returns a clause without its full stop, which `joinSentences` adds if needed. */
export const englishPhrases = {
  roles: {
    addressee: 'addressee',
    debtor: 'debtor',
    occupant: 'occupant',
    witness: 'witness',
    other: 'other',
  },
  placeholders: {
    client: '[name of the client]',
    instruction: '[purpose of the instruction]',
    address: '[address]',
    date: '[date of the visit]',
    arrivalTime: '[time of arrival]',
    departureTime: '[time of departure]',
    presentParties: '[people present]',
    entry: '[who allowed entry, or the order relied on]',
    observations: '[what was observed]',
    statements: '[who said what, or that no statement was made]',
    servedDocuments: '[documents to be served]',
    addressee: '[name of the addressee]',
    attemptOutcome: '[outcome of the attempt]',
    recipient: '[name of the recipient]',
    recipientCapacity: '[capacity of the recipient]',
    addressChecks: '[checks made to confirm the address]',
    mannerOfService: '[how service was made, or why it was not]',
    noticeLeft: '[whether a notice was left]',
    debtor: '[name of the debtor]',
    judgment: '[court, date and reference of the judgment or warrant]',
    sumOwed: '[principal, interest, costs and total owed]',
    paymentDemand: '[demand made and the reply]',
    inventoryItems: '[goods listed, or that none were found]',
    value: '[estimated value]',
    outcome: '[outcome of the enforcement]',
  },
  imported: 'imported from the gallery',

  instructedBy: (client: string) => `I am instructed by ${client}`,
  instruction: (description: string) => `My instructions are as follows: ${description}`,
  partiesIntroduction: 'This matter concerns:',
  otherPeopleIntroduction: 'This matter also concerns:',
  partyWithAddress: (name: string, address: string) => `${name}, of ${address}`,
  addressees: (names: string) => `Service is to be made on ${names}`,
  debtors: (names: string) => `Enforcement is sought against ${names}`,

  arrival: (date: string, time: string, address: string) =>
    `On ${date} at ${time}, I attended at ${address}`,
  laterArrival: (date: string, time: string) =>
    `On ${date} at ${time}, I attended again at the same address`,
  presentParties: (names: string) => `I did so in the presence of ${names}`,
  departure: (time: string) => `I left at ${time}`,
  laterDayDeparture: (date: string, time: string) => `I left on ${date} at ${time}`,
  enteredAfterwards: 'The times of this visit were entered afterwards',
  recordedByColleague: 'Recorded by another member of the firm',

  attempt: (attemptNumber: number) => `Attempt ${attemptNumber}`,
  outcomes: {
    served_in_person: (recipient: string) => `I served the documents on ${recipient} in person`,
    left_with_person: (recipient: string, capacity: string) =>
      `I left the documents with ${recipient} (${capacity})`,
    notice_left: () => 'I left a notice',
    no_answer: () => 'There was no answer',
    refused: (recipient: string) => `The documents were refused by ${recipient}`,
    not_at_address: () => 'The addressee was not to be found at this address',
  },
  datedEvent: (event: string, date: string, time: string) =>
    `${event} during my visit of ${date} at ${time}`,

  notesIntroduction: 'I noted the following on site.',
  photosIntroduction: 'The photographs show the following:',

  inventoryIntroduction: 'I listed the following goods:',
  quantity: (quantity: number) => `quantity ${quantity}`,
  serialNumber: (serialNumber: string) => `serial number ${serialNumber}`,
  value: (value: string) => `estimated at ${value}`,
  unitAndItemValue: (unitValue: string, itemValue: string) =>
    `estimated at ${unitValue} each, ${itemValue} in all`,
  total: (total: string) => `The total estimated value is ${total}`,
  partialTotal: (total: string) =>
    `The goods that have been valued are estimated at ${total} in all`,

  documentsIntroduction: 'I hold the following on file:',
  closing: 'I have drawn up this report as a record of the above.',
};

export type TemplatePhrases = typeof englishPhrases;
