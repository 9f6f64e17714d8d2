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
