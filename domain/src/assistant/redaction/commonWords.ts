import { VALUES_BY_NUMBER_WORD } from '../facts/numberVocabulary';
import { createWordSet } from './vocabulary';

/**
 * The vocabulary of describing premises and goods. Many of these words are also names, and the
 * context decides which is meant. A name that is in neither list here is always redacted, so an
 * omission hides a word from the model, which is restored afterwards, and leaks nothing.
 */
export const DESCRIPTIVE_WORDS = createWordSet(`
  attic balcony banks barn basin bath bathroom beam bed bedroom bell bin board boiler bolt book box
  branch brick bridge brook bush cable car carpet castle ceiling cellar chair chapel chimney church
  clay corner cottage counter crack cupboard desk ditch door drain farm fence field fields flood
  floor forest frame frost garage garden gas gate gates glass grass gutter hall hedge hill hole home
  hood hook house key keys kitchen lake lamp land landing lane lawn lead leak light lock lounge mark
  market marks meter mill mould oak office paint panel park path pipe plant plaster pond pool porch
  post power rail rain river road rock roof room sand school shed shop sill sink slate snow sofa
  spring stain stairs station steel step steps stone street table tap tile tiles tower tree van wall
  walls water well wells window wood woods yard
  construction electrical energy flooring glazing heating plumbing repairs roofing security view
  black blue brown gold gray green grey orange red silver white yellow
  north south east west upper lower left right front back rear side main middle
  above behind below beside between near under
  big high large little long low new old sharp short small
  broken bulging clean cold cracked cracks damaged damp dark dirty dry intact loose mounted ok painted
  patch peeling scuffed stained stains wet

  arbre baie balcon barriere bois boite bureau cave carreau carrelage chaise chambre champ champs
  chateau chaudiere chemin cheminee chene cle cloison cloture compteur couloir cour cuisine eau ecole
  eglise entree escalier evier facade fenetre ferme fissure fontaine foret fosse four fuite gare
  grange grenier grille haie jardin lit mairie maison marche meuble moulin mur parc parquet peinture
  pierre placard plafond pont port portail porte poteau poutre puits riviere roche salle salon
  sejour serrure sol tache terrasse toit tour trou tuyau vitre volet
  chauffage electricite maconnerie menuiserie plomberie renovation toiture travaux vue
  blanc blanche bleu brun brune gris grise jaune noir noire rose rouge roux vert verte
  nord sud ouest bas basse haut haute droit droite gauche cote derriere devant
  beau belle carre court fort grand grande gros grosse leger neuf petit petite rond vieux
  abime casse eclat fissuree humide impact sale sec trace
`);

/** Names that are also words with which any clause can start, as in "will return tomorrow". */
const FUNCTION_WORDS = createWordSet(`
  an are as be can do he in is just may more no said see so still to will
  car est juste ma non on par pas sa son ton
`);

/** Other everyday words that are also names. */
const HOMONYMS = createWordSet(`
  bill bird case cash child cook cross day early fine free good grant guest law list march
  neighbour page price read rent rich strong ward way winter young
  avril bon bonne cher client cousin jeune janvier juge mai mars voisin
`);

/** Everyday words that are one edit from a frequent name, as "durant" is from Durand. */
export const NEAR_NAME_WORDS = createWordSet(`
  across again alike alive alley alone armed barrel began blank blown bone bright burnt butter
  button candle cannot career carry cell chamber charge clerk collect cooker copper crown date
  element fallen farmer faster file flower former game gather glove grade grave grown handy harder
  hardly hurry july june line lunch many margin marine marshal matches matter media model monday
  motel name night normal opens parked part party pattern person piece plain prime reward serve
  shape share shine stole store sunday tank tells tennis them then they toward turn turned walked
  wants warned weight while word write

  aile aller allez barbe base baton cadre canon carte carton centaine changer chantier chaude clair
  colis colle coller colline couper cousine dans depuis donner durant elle faire faute fermer fleche
  fleur fournir foyer francais francaise france gagner garder glace homme jambe jeter jolie loyer
  maire mariee marin matin matinee meler mener mille mine morceau noyer panne parler parti patron
  paye payee poche portee preter prise prive proche regard rendez retard serie serre sinon sonner
  terre tourner
`);

/** Abbreviations and short words that are more often meant than a person with these initials. */
export const COMMON_ACRONYMS = createWordSet(`
  ac ai am bmw bt cc ccj cd cm dc dob dvd eg epc eu gb gp gps hp id ie kg km lcd led lg lh mb mdf
  mot nb ok pc pdf pm ps pvc rh sms sn tv uk us usb vat vin vw wc
  cb cf ch cp cpc edf hs ht pj pv ras rc rdc rdv rib sam sdb ttc tva vmc
  ne nw se sw
`);

export function isCommonNounOrAdjective(foldedWord: string): boolean {
  return DESCRIPTIVE_WORDS.has(foldedWord) || HOMONYMS.has(foldedWord);
}

export function isCommonWord(foldedWord: string): boolean {
  return (
    isCommonNounOrAdjective(foldedWord) ||
    FUNCTION_WORDS.has(foldedWord) ||
    VALUES_BY_NUMBER_WORD.has(foldedWord)
  );
}
