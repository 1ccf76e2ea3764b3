import { soundOf, stemOf, wordsIn } from '../guidance/stems';

const MOST_TOPICS = 24;

// Words that name no subject: grammar, text-message spellings, and what any guidance question says.
const everydayWords = new Set(
  `ai alors as au aussi autre avant avec avez avoir beaucoup bien bon bonne ca ce cela ces cet
  cette chez combien comme comment dans de deja depuis des dire dis dit dois doit donc donne du elle
  en encore entre es est et etre faire fais fait faut ici il ils je la le les leur lui ma mais me
  meme mes mieux moi mon ne ni non nous on ont ou oui par parce parle pas passe peu peut plus pour
  pourquoi prend prendre quand que quel quelle qui quoi rien sais sans se ses si soit son sont suis
  sur ta tard te tes toi ton tous tout tres trop tu un une va vais veut veux vos votre voudrais vous
  vrai vraiment bonjour bonsoir salut merci adore aime aimerais kiffe reve cherche trouver savoir
  bcp bjr bsr cb cmb cmt ds eske kan mdr ok pa pk pq pr slt ss stp sui svp tt vs ya
  aider an ans annee apprend apprendre bosser cher choisir commence commencer conseil continuer cout
  coute date debouche devenir devient difference difficile diplome disponible dur dure duree durent ecole entrer
  etude etudier facile faudra fille fonctionne formation fort forte frais gagne garcon info
  information master meilleur mene mere niveau nom papier parent partir paye pere possible prive prix
  question salaire temps travail travailler ville
  about all also am and any are at be before best but by can could did do does dont for from
  get go good has have he her his how if im in into is it its just like love make many more much must
  my need no not now of or our out really she should so some tell than that the their them then there
  they this to too up us want was way we well what whats when where which who why will with would yes
  you your hello hey hi please thanks bye gonna lol luv pls plz ppl rn shud thx ur wanna wat wen
  advice available become choose cost course day degree diploma document earn easy expensive fee find
  hard help high learn long look looking near open pay pick price salary school start studies study studying
  subject take time work working year yrs`
    .split(/\s+/)
    .map(soundOf),
);

/** A word as typed, and as it would be had an apostrophe been left out: "linformatique". */
function readingsOf(word: string): string[] {
  return /^((?!lett)[dl][aeiouh]...|j...|[dl]un)/.test(word) ? [word, word.slice(1)] : [word];
}

const cues = {
  internship: /^(stages?|stagiaires?|intern(ship)?s?)$/,
  job: /^(emplois?|boulots?|jobs?|taf|embauch.*|recrut.*|hiring|vacanc(y|ies))$/,
  offer: /^(off?res?|offers?|opportunit.*)$/,
  BEPC: /^(bepc|brevet|bfem|3e|3i?eme|troisieme)$/,
  BAC: /^(bac|baccalaureate?|terminale|fac|uni|universit.*)$/,
  track: /^(filieres?|series?|orienter|options?|voies?|parcours|tracks?|streams?|paths?)$/,
  future: /^(apres|avenir|metiers?|carrieres?|after|future|careers?)$/,
};
type Cue = keyof typeof cues;

function namesSubject(word: string): boolean {
  const isCue = Object.values(cues).some(cue => cue.test(word));
  return !isCue && !/^(.|\d+)$/.test(word) && !everydayWords.has(soundOf(word));
}

export interface Reading {
  /** The stems of the words that say what the question is about. */
  topics: string[];
  /** The kinds of source that it asks for. */
  cues: Cue[];
  refersBack: boolean;
}

export function readQuestion(question: string): Reading {
  const words = wordsIn(question);
  const readings = words.map(readingsOf);
  const topics = readings
    .filter(each => each.every(namesSubject))
    .flat()
    .map(stemOf);
  return {
    // A long message tends to end with its question.
    topics: [...new Set(topics.reverse())].filter(Boolean).slice(0, MOST_TOPICS),
    cues: (Object.keys(cues) as Cue[]).filter(cue =>
      readings.flat().some(word => cues[cue].test(word)),
    ),
    refersBack: /\b([cs]a|cela|ce metier|cette|la bas|it|that|this)\b/.test(words.join(' ')),
  };
}
