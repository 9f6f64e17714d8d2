/** Builds a set from white-space-separated words, which are written as `foldText` returns them. */
export function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

export const TITLES = createWordSet(`
  mr mrs ms miss mx mister messrs dr doctor prof sir dame lady lord rev
  m mm mme mmes mlle melle me monsieur madame mademoiselle messieurs maitre docteur
  epoux epouse veuve consorts famille societe
`);

export const PARTICLES = createWordSet(`
  the of and at on in upon for c o s a au aux d de des du en et l la le les sous sur
  da del der el van von
`);

export const LEGAL_FORMS = createWordSet(`
  ltd limited plc llp llc inc corp co company cie sa sarl sas sasu sci scp selarl snc eurl gmbh
`);

/** Words of a company's name that do not identify it on their own. */
export const COMPANY_WORDS = createWordSet(`
  association bank banque cabinet council estate estates ets family fils freres gestion group groupe
  holding holdings homes housing immobilier immobiliere insurance assurances lettings management
  partners properties property service services solicitors son sons syndic syndicat
  copropriete coproprietaires trading trust
`);

export const STREET_TYPES = createWordSet(`
  street st road rd avenue ave av lane ln drive dr close court ct crescent gardens grove mews park
  place pl row square sq terrace walk way yard estate industrial business
  rue boulevard bd blvd allee chemin cours faubourg impasse passage quai route voie zone lieu dit
`);

/** Other words of an address that do not identify it on their own. */
export const ADDRESS_WORDS = createWordSet(`
  flat apartment apt unit suite room house building block floor ground first second third top
  basement front rear left right door appartement appt batiment bat escalier etage porte residence
  rez chaussee gauche droite eme bis ter cedex saint sainte
`);

/** Maps each word that addresses abbreviate, and its longer abbreviations, to the shortest one. */
export const ABBREVIATIONS = new Map(
  Object.entries({
    all: 'allee',
    apt: 'apartment appartement appt app',
    av: 'avenue ave',
    bat: 'batiment',
    bd: 'boulevard blvd bld boul bvd',
    ch: 'chemin chem',
    cl: 'close',
    cres: 'crescent',
    ct: 'court',
    dr: 'drive docteur',
    fg: 'faubourg fbg',
    gal: 'general gen',
    gdns: 'gardens',
    imp: 'impasse',
    ln: 'lane',
    ltd: 'limited',
    pdt: 'president',
    pl: 'place',
    r: 'rue',
    rd: 'road',
    res: 'residence',
    rte: 'route',
    sq: 'square',
    st: 'street saint str',
    ste: 'sainte',
    ter: 'terrace terr',
  }).flatMap(([abbreviation, words]) =>
    words.split(' ').map(word => [word, abbreviation] as const),
  ),
);

/** Words that show the next word to be a person. */
export const WORDS_BEFORE_PERSON = createWordSet(`
  asked called met per phoned rang told client debtor tenant chez cliente debiteur locataire selon
`);

/** Two words that show the next word to be a person, such as "spoke to" and "remis à". */
export const PHRASES_BEFORE_PERSON = new Set(
  Object.entries({
    by: 'accompanied confirmed in instructed met opened shown signed told',
    from: 'call email instructions keys letter message',
    on: 'served',
    to: 'according explained given handed returned sent spoke talked',
    with: 'agreed left met spoke talked',
    a: 'parle remis remise remises signifie',
    avec: 'parle rdv',
    de: 'accompagne accompagnee appel demande presence requete',
    par: 'accueilli accueillie ouvert ouverte recu recue remis remise remises signe',
  }).flatMap(([preposition, words]) => words.split(' ').map(word => `${word} ${preposition}`)),
);

/** Words after which a new clause starts. */
export const CLAUSE_OPENERS = createWordSet('but then when mais puis vu');

/** Words that show the previous word to be a person. */
export const WORDS_AFTER_PERSON = createWordSet(`
  absent agreed answered arrived asked called came confirmed denied explained paid phoned present
  refused refuses replied said says signed stated states told
  absente affirme confirme declare demande dit explique indique paie precise refuse repond signe
`);

/** Words that are skipped to reach the word that describes a subject. */
export const AUXILIARY_WORDS = createWordSet('is are was were has had not a est etait m me nous');
